import { limits } from '@folds/contract';
import { clsx } from 'clsx';
import { useId } from 'react';
import { View } from 'react-native';
import { CodeField, type RenderCellOptions } from 'react-native-confirmation-code-field';

import { Field } from '@/components/Field';
import { Text } from '@/components/Text';

const label = 'Invite code';

interface CodeInputProps {
  value: string;
  hint?: string;
  error?: string;
  onChangeText: (text: string) => void;
  onSubmitEditing: () => void;
}

export function CodeInput({ hint, error, ...input }: CodeInputProps) {
  const noteId = useId();

  const renderCell = ({ index, symbol, isFocused }: RenderCellOptions) => (
    <View
      key={index}
      aria-hidden
      className={clsx(
        'min-h-14 flex-1 items-center justify-center rounded-lg bg-card',
        isFocused ? 'border-2 border-brand' : ['border', error ? 'border-danger' : 'border-edge'],
        index === limits.inviteCodeLength / 2 && 'ml-2'
      )}>
      <Text variant="snug">{symbol}</Text>
    </View>
  );

  return (
    <Field {...{ label, hint, error, noteId }}>
      <CodeField
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={noteId}
        accessibilityHint={error ?? hint}
        cellCount={limits.inviteCodeLength}
        renderCell={renderCell}
        rootStyle={{ gap: 4 }}
        // The library's own limit would cut a pasted message short of its code.
        maxLength={undefined}
        // Android offers no paste menu while the caret is hidden.
        caretHidden={false}
        autoFocus={input.value === ''}
        autoComplete="off"
        keyboardType="ascii-capable"
        returnKeyType="join"
        {...input}
      />
    </Field>
  );
}
