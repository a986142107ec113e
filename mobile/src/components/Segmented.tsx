import { clsx } from 'clsx';
import { View } from 'react-native';

import type { ChoiceProps } from './choices';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Tabs within a screen. `label` names the set for screen readers. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { label: string }) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className="flex-row flex-wrap rounded-card bg-neutral-tint p-1">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            className={clsx(
              'max-w-full grow items-center justify-center rounded-control px-2',
              chosen ? 'bg-primary' : 'bg-transparent'
            )}>
            <Text variant="label" color={chosen ? 'onPrimary' : 'neutral'}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
