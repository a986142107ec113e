import { View } from 'react-native';

/** Dims the app behind a sheet or dialog. It takes taps but never focus: each has its own button. */
export function Scrim({ onPress }: { onPress: () => void }) {
  return (
    <View
      aria-hidden
      className="absolute inset-0 bg-scrim/40"
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
    />
  );
}
