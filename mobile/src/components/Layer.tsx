import { Overlay } from '@gluestack-ui/overlay';
import {
  NavigationContainerRefContext,
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { QueryClientContext } from '@tanstack/react-query';
import { type PropsWithChildren, use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';

import { useLayerCovered } from '@/stores/layers';

export interface LayerProps extends PropsWithChildren {
  label: string;
  /** Called on Android's Back, the screen reader's escape gesture, or the Escape key. */
  onRequestClose: () => void;
}

/**
 * Covers the app while mounted. It is a portal and not a Modal, because iOS cannot show a second
 * Modal or the photo picker while one is closing. A portal drops contexts, so they are carried over.
 */
export function Layer({ label, onRequestClose, children }: LayerProps) {
  const covered = useLayerCovered();
  const requestClose = useEffectEvent(onRequestClose);

  useEffect(() => {
    Keyboard.dismiss();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <Overlay isOpen isKeyboardDismissable={false}>
      <QueryClientContext value={use(QueryClientContext)}>
        <NavigationContainerRefContext value={use(NavigationContainerRefContext)}>
          <NavigationContext value={use(NavigationContext)}>
            <NavigationRouteContext value={use(NavigationRouteContext)}>
              <View
                role="dialog"
                aria-label={label}
                aria-hidden={covered}
                // A view that only lays others out is left out of the native tree, gesture and all.
                collapsable={false}
                onAccessibilityEscape={onRequestClose}
                className="flex-1">
                {children}
              </View>
            </NavigationRouteContext>
          </NavigationContext>
        </NavigationContainerRefContext>
      </QueryClientContext>
    </Overlay>
  );
}
