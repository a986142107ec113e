import { clsx } from 'clsx';
import { useId } from 'react';

import type { DateFieldProps } from './DateField';
import { Field, fieldBox } from './Field';

/** The browser's own date input. Without a `max` it would accept years of six digits. */
export function DateField({ value, onChange, min, max = '9999-12-31', ...field }: DateFieldProps) {
  const noteId = useId();
  return (
    <Field noteId={noteId} {...field}>
      <input
        type="date"
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        aria-describedby={field.error || field.hint ? noteId : undefined}
        value={value}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        className={clsx(fieldBox(field.error), 'w-full appearance-none')}
      />
    </Field>
  );
}
