import { countCharacters } from '@folds/contract';
import { clsx } from 'clsx';
import { type Ref, useId } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { usePalette } from '@/theme/usePalette';

import { Field, fieldBox, type FieldProps } from './Field';
import { Input } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'maxLength'> {
  value: string;
  /** Shows a counter. Typing past it is allowed, so that pasted text is never cut short. */
  maxCharacters?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  maxCharacters,
  className,
  ...input
}: TextFieldProps) {
  const palette = usePalette();
  const noteId = useId();
  const count = countCharacters(input.value);
  const counter = maxCharacters !== undefined && count > 0 && (
    <Text variant="caption" color={count > maxCharacters ? 'danger' : 'muted'}>
      {count}/{maxCharacters}
    </Text>
  );

  return (
    <Field {...{ label, hint, error, noteId, className }} aside={counter}>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? noteId : undefined}
        accessibilityHint={error ?? hint}
        placeholderTextColor={palette.muted}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={clsx(
          fieldBox(error),
          input.multiline && 'max-h-48 min-h-24 web:leading-normal web:[field-sizing:content]'
        )}
        {...input}
      />
    </Field>
  );
}
