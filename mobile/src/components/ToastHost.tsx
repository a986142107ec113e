import { createToastHook } from '@gluestack-ui/toast';
import { type PropsWithChildren, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToasts } from '@/stores/toasts';
import { columnWidth } from '@/theme/tokens';

import { Toast } from './Toast';

const styles = StyleSheet.create({
  tappable: { pointerEvents: 'box-none' },
  seeThrough: { pointerEvents: 'none' },
});

/** Long enough to read, and longer when there is something to tap. */
const duration = (message: string, tappable: boolean) =>
  Math.max(tappable ? 8000 : 4000, message.length * 70);

/**
 * A live region, which stays mounted so that changes are read out. It lies over the title and
 * between the header's buttons, where it hides nothing that a person is about to read or tap.
 */
function ToastRegion({ children }: PropsWithChildren) {
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  // The library steps around the status bar everywhere but on Android.
  const statusBar = Platform.OS === 'android' ? top : 0;
  const tappable = useToasts(({ current }) => Boolean(current?.onPress));
  return (
    <View
      id="toasts"
      role="status"
      className="px-14"
      style={[
        tappable ? styles.tappable : styles.seeThrough,
        { width: Math.min(width, columnWidth), paddingTop: statusBar + 12 },
      ]}>
      {children}
    </View>
  );
}

// With no presence animation the library keeps our one slot mounted, and the store says what is in it.
const useToast = createToastHook(ToastRegion, null);

/** Draws the toast that `showToast` last asked for. */
export function ToastHost() {
  const { show } = useToast();
  const toast = useToasts((state) => state.current);

  useEffect(() => {
    show({
      id: 'toast',
      placement: 'top',
      duration: null,
      render: () => toast && <Toast {...toast} />,
    });
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, duration(toast.message, Boolean(toast.onPress)));
    return () => clearTimeout(timer);
  }, [show, toast]);

  return null;
}
