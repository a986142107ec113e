import { type FieldValues, useController } from 'react-hook-form';

import { DateField, type DateFieldProps } from './DateField';
import type { FormBinding } from './FormTextField';

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & Omit<DateFieldProps, 'value' | 'onChange' | 'error'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
