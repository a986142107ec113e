import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gutter } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { InSheet } from './InSheet';
import { Scrim } from './Scrim';
import { Text } from './Text';
import { useFocusInView } from './useFocusInView';

export const slide = { duration: 220 };

const styles = StyleSheet.create({ seeThrough: { pointerEvents: 'box-none' } });

/** The library's own background tells screen readers that it is a slider. */
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="pointer-events-none rounded-t-sheet bg-card" />;
}

interface SheetPanelProps extends PropsWithChildren {
  title: string;
  open: boolean;
  canSwipeAway: boolean;
  onRequestClose: () => void;
}

/** The part of a Sheet that slides, and the backdrop that fades with it. */
export function SheetPanel({
  title,
  open,
  canSwipeAway,
  onRequestClose,
  children,
}: SheetPanelProps) {
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const index = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: Math.min(1, index.get() + 1) }));

  useEffect(() => {
    if (open) return;
    Keyboard.dismiss();
    sheet.current?.forceClose();
  }, [open]);

  return (
    <View className={open ? 'flex-1' : 'pointer-events-none flex-1'}>
      <Animated.View style={[StyleSheet.absoluteFill, fade]}>
        <Scrim onPress={onRequestClose} />
      </Animated.View>
      <View
        // Unless it is clipped, a browser scrolls the frame to the focus while the sheet is rising.
        className="w-full max-w-column flex-1 self-center web:[&>div]:!overflow-clip"
        style={styles.seeThrough}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={index}
          animationConfigs={slide}
          backgroundComponent={Background}
          handleComponent={null}
          topInset={insets.top + gutter}
          enablePanDownToClose={canSwipeAway}
          keyboardBlurBehavior="restore"
          onClose={() => open && onRequestClose()}>
          <BottomSheetScrollView
            {...useFocusInView()}
            keyboardShouldPersistTaps="handled"
            stickyHeaderIndices={[0]}>
            <View className="rounded-t-sheet bg-card px-2 pb-1 pt-2">
              <View className="h-1 w-9 self-center rounded-full bg-line" />
              <View className="flex-row items-center pl-11">
                <Text
                  variant="heading"
                  level={2}
                  numberOfLines={2}
                  className="my-2 flex-1 text-center">
                  {title}
                </Text>
                <IconButton icon="close" label="Close" onPress={onRequestClose} />
              </View>
            </View>
            <View className="gap-4 px-4 pt-2" style={{ paddingBottom: insets.bottom + gutter }}>
              <InSheet value>{children}</InSheet>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </View>
  );
}
