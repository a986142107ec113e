import type { Loan } from '@folds/contract';
import { useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { FormDateField } from '@/components/FormDateField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

import { useStepForm } from '../hooks/useStepForm';
import { wordsFor, type Step } from '../steps';

import { NoteField } from './NoteField';

interface StepProps {
  loan: Loan;
  step: Step;
  note?: string;
  onClose: () => void;
}

function StepForm({
  loan,
  step,
  note,
  onClose,
  onDirty,
}: StepProps & { onDirty(dirty: boolean): void }) {
  const { control, earliestExtension, hasNote, sending, send } = useStepForm(
    loan,
    step,
    onClose,
    note
  );
  useEffect(() => onDirty(hasNote), [onDirty, hasNote]);
  const { label, effect, submit = label, destructive } = wordsFor(step, loan);
  return (
    <>
      <Text color="muted">{effect}</Text>
      {step === 'ask-extension' && (
        <FormDateField
          control={control}
          name="untilDate"
          label="Keep it until"
          min={earliestExtension}
        />
      )}
      <NoteField loan={loan} control={control} />
      <Button
        label={submit}
        variant={destructive ? 'danger' : 'primary'}
        size="large"
        changes
        loading={sending}
        onPress={send}
      />
    </>
  );
}

/** Says what a lesser step will do, and takes it. */
export function StepSheet({ open, ...props }: StepProps & { open: boolean }) {
  const [dirty, setDirty] = useState(false);
  const title = wordsFor(props.step, props.loan).label;
  return (
    <Sheet open={open} onClose={props.onClose} title={title} dirty={dirty}>
      <StepForm {...props} onDirty={setDirty} />
    </Sheet>
  );
}
