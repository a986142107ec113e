import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from './Icon';

/** A checkbox's square, or with `round` a radio's circle. The row around it is the control. */
export function CheckMark({ checked, round }: { checked: boolean; round?: boolean }) {
  const sign = round ? (
    <View className="h-2.5 w-2.5 rounded-full bg-on-primary" />
  ) : (
    <Icon name="checkmark-sharp" size={18} color="onPrimary" />
  );
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center',
        round ? 'rounded-full' : 'rounded-[7px]',
        checked ? 'bg-primary' : 'border-2 border-edge'
      )}>
      {checked && sign}
    </View>
  );
}
