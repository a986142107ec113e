import { OverlayProvider } from '@gluestack-ui/overlay';
import { ToastProvider } from '@gluestack-ui/toast';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useAppCovered } from '@/stores/layers';
import { ThemeRoot } from '@/theme/ThemeRoot';

import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

/** Everything that the kit needs around it. Mount it once, outside the navigator. */
export function KitProvider({ children }: PropsWithChildren) {
  const covered = useAppCovered();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeRoot>
          {/* The outer overlay holds toasts, which keeps them above the inner one's sheets. */}
          <OverlayProvider>
            <ToastProvider>
              <OverlayProvider>
                <View
                  aria-hidden={covered}
                  className="w-full max-w-column flex-1 self-center overflow-hidden bg-page">
                  {children}
                </View>
                <DialogHost />
              </OverlayProvider>
              <ToastHost />
            </ToastProvider>
          </OverlayProvider>
        </ThemeRoot>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
