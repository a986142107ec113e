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
  if (Platform.OS !== 'ios') return {};

  const listeners: ScrollViewProps = {
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      // A field that is elsewhere, as in a sheet, cannot be measured from here and is left alone.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        innerViewRef.current,
        (_left, top, _width, height) => {
          const y = Math.min(top, top + height + margin - layout.height);
          if (y > offset.current) ref.current?.scrollTo({ y });
        },
        () => {}
      );
    },
  };
  return { ref, innerViewRef, ...listeners };
}
