import { useRef } from 'react';
import {
  Platform,
  TextInput,
  type ScrollViewProps,
  type View,
  type ScrollView,
} from 'react-native';

/** Room for the hint or error under a field. */
const margin = 40;

/**
 * Props for a ScrollView that shrinks for the keyboard, which keep the focused field in sight.
 * Android and browsers do so by themselves, but iOS leaves a field of several lines hidden.
 */
export function useFocusInView() {
  const ref = useRef<ScrollView>(null);
  const innerViewRef = useRef<View>(null as never);
  const offset = useRef(0);
  const viewHeight = useRef(0);
  const fieldHeight = useRef(0);
  if (Platform.OS !== 'ios') return {};

  function revealField({ onlyIfGrown }: { onlyIfGrown: boolean }) {
    // A field that is in another scroll view cannot be measured from here and is left alone.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      innerViewRef.current,
      (_left, top, _width, height) => {
        const grown = height > fieldHeight.current;
        fieldHeight.current = height;
        const y = Math.min(top, top + height + margin - viewHeight.current);
        if (y > offset.current && (grown || !onlyIfGrown)) ref.current?.scrollTo({ y });
      },
      () => {}
    );
  }

  const listeners = {
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      viewHeight.current = layout.height;
      revealField({ onlyIfGrown: false });
    },
    // Someone who has scrolled away to tick a box must not be pulled back.
    onContentSizeChange: () => revealField({ onlyIfGrown: true }),
  } satisfies ScrollViewProps;
  return { ref, innerViewRef, ...listeners };
}
