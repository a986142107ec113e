import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clsx } from 'clsx';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { formatDate, fromCalendarDate, toCalendarDate, today } from '@/services/dates';
import { usePalette } from '@/theme/usePalette';

import { Field, fieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Dates are calendar days such as `2027-04-17`, and the empty string is none. */
export interface DateFieldProps extends FieldProps {
  value: string;
  onChange: (date: string) => void;
  min?: string;
  max?: string;
}

/** Android opens its date dialog, and iOS unfolds its calendar under the field. */
export function DateField({ value, onChange, min, max, ...field }: DateFieldProps) {
  const palette = usePalette();
  const [unfolded, setUnfolded] = useState(false);
  const shown = value ? formatDate(value) : 'Pick a date';

  // The pickers cannot show a day that is out of range, so they start on the nearest one.
  let start = value || today();
  if (min && start < min) start = min;
  if (max && start > max) start = max;

  const picker = {
    mode: 'date',
    value: fromCalendarDate(start),
    minimumDate: min ? dayjs(min).toDate() : undefined,
    maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
    onValueChange: (_: unknown, date: Date) => onChange(toCalendarDate(date)),
  } as const;

  const open = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // The calendar reports no tap on the day that it opens with, so that day is taken now.
    if (!unfolded && start !== value) onChange(start);
    setUnfolded(!unfolded);
  };

  return (
    <Field {...field}>
      <Tappable
        aria-label={field.label}
        aria-valuetext={shown}
        aria-expanded={unfolded}
        onPress={open}
        className={clsx(fieldBox(field.error), 'flex-row items-center gap-2')}>
        <Text color={value ? 'ink' : 'muted'} className="flex-1">
          {shown}
        </Text>
        <Icon name="calendar-outline" color="muted" />
      </Tappable>
      {unfolded && <DateTimePicker {...picker} display="inline" accentColor={palette.brand} />}
    </Field>
  );
}
