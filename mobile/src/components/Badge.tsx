import { Text, View } from 'react-native';

/** A count on a control. Screen readers skip it, so put the count in the control's name too. */
export function Badge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View aria-hidden className="min-w-5 items-center rounded-full bg-destructive px-1.5 py-0.5">
      {/* A fixed size, or large text would hide the icon beneath. */}
      <Text
        allowFontScaling={false}
        className="font-strong text-[12px] leading-[16px] text-on-primary">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
