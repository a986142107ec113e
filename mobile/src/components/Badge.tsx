import { View } from 'react-native';

import { Text } from './Text';

/** A count on a control. Screen readers skip it, so put the count in the control's name too. */
export function Badge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View aria-hidden className="min-w-5 items-center rounded-full bg-destructive px-1.5 py-0.5">
      <Text variant="tag" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
