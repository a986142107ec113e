import { clsx } from 'clsx';
import { View } from 'react-native';

/** Drawn by hand, because the web's Switch holds an input and the row is already the control. */
export function SwitchMark({ on }: { on: boolean }) {
  return (
    <View className={clsx('h-7 w-12 rounded-full p-0.5', on ? 'bg-primary' : 'bg-edge')}>
      <View
        className={clsx(
          'h-6 w-6 rounded-full bg-on-primary motion-safe:transition-transform',
          on && 'translate-x-5'
        )}
      />
    </View>
  );
}
