import { clsx } from 'clsx';
import { View } from 'react-native';

import { CheckMark } from './CheckMark';
import type { ChoiceProps } from './choices';
import { Field, type FieldProps } from './Field';
import { IconSquare } from './IconSquare';
import { Row } from './Row';

/** Picks one of a few options that need a row each. For short labels, use Chips. */
export function ChoiceList<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value> & FieldProps) {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="gap-2">
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <View
              key={option.value}
              className={clsx(
                'rounded-card border bg-card',
                chosen ? 'border-brand' : 'border-line'
              )}>
              <Row
                role="radio"
                aria-checked={chosen}
                title={option.label}
                subtitle={option.description}
                leading={option.icon && <IconSquare icon={option.icon} size={36} />}
                mark={<CheckMark round checked={chosen} />}
                onPress={() => onChange(option.value)}
              />
            </View>
          );
        })}
      </View>
    </Field>
  );
}
