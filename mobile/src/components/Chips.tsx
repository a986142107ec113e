import { clsx } from 'clsx';
import { View } from 'react-native';

import type { ChoiceProps } from './choices';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipsProps<Value> extends ChoiceProps<Value>, FieldProps {
  /** Keeps the label for screen readers only, as on a filter above a list. */
  hideLabel?: boolean;
}

/** Picks one of several short options. */
export function Chips<Value extends string>({
  options,
  value,
  onChange,
  hideLabel,
  ...field
}: ChipsProps<Value>) {
  const chips = (
    <View role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const chosen = option.value === value;
        const color = chosen ? 'onPrimary' : 'neutral';
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={clsx(
              'max-w-full flex-row items-center justify-center gap-1.5 rounded-full px-4 py-2',
              chosen ? 'bg-primary' : 'bg-neutral-tint'
            )}>
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <Text variant="label" color={color} numberOfLines={1} className="shrink">
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
  return hideLabel ? chips : <Field {...field}>{chips}</Field>;
}
