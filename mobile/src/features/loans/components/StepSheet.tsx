import type { Loan } from '@folds/contract';
import { useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

import { useStepForm } from '../hooks/useStepForm';
import { wordsFor, type Step } from '../steps';

import { ExtensionFields } from './ExtensionFields';
import { NoteField } from './NoteField';

export interface PickedStep {
  step: Step;
  note?: string;
  onTaken?: () => void;
}

interface StepProps extends PickedStep {
  loan: Loan;
  onClose: () => void;
}

function StepForm(props: StepProps & { onDirty(dirty: boolean): void }) {
  const { loan, step, note, onTaken, onClose, onDirty } = props;
  const finish = () => {
    onTaken?.();
    onClose();
  };
  const { control, hasNote, sending, send } = useStepForm(loan, step, finish, note);
  useEffect(() => onDirty(hasNote), [onDirty, hasNote]);
  const { label, effect, submit = label, destructive } = wordsFor(step, loan);
  return (
    <>
      <Text color="muted">{effect}</Text>
      {step === 'ask-extension' && <ExtensionFields loan={loan} control={control} />}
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
