import type { Loan } from '@folds/contract';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSettled } from '@/hooks/useSettled';

import { useStepForm } from '../hooks/useStepForm';
import { stepsOn, wordsFor, type Step } from '../steps';

import { NoteField } from './NoteField';
import type { PickedStep } from './StepSheet';

interface NextStepProps {
  loan: Loan;
  step: Step;
  otherwise?: Step;
  /** A note that was already typed goes along with the other answer. */
  onPick: (picked: PickedStep) => void;
}

/** The one large button. A note is there for whoever wants one, and in nobody else's way. */
export function NextStep({ loan, step, otherwise, onPick }: NextStepProps) {
  const [noting, setNoting] = useState(false);
  const { control, typedNote, hasNote, clear, sending, send } = useStepForm(loan, step, () =>
    setNoting(false)
  );
  useLeaveGuard(hasNote);

  const settled = useSettled(step);

  function dropNote() {
    clear();
    setNoting(false);
  }

  const allowed = stepsOn(loan).includes(step);
  const { label, icon } = wordsFor(step, loan);
  return (
    <View className="gap-2">
      {loan.acceptBlocked && (
        <Notice tone="warning" icon="time-outline" message={loan.acceptBlocked} />
      )}
      {noting && <NoteField loan={loan} control={control} autoFocus />}
      <Button
        label={label}
        icon={icon}
        size="large"
        changes
        disabled={!allowed || !settled}
        loading={sending}
        onPress={send}
      />
      {otherwise && (
        <Button
          label={wordsFor(otherwise, loan).label}
          variant="secondary"
          changes
          onPress={() => onPick({ step: otherwise, note: typedNote(), onTaken: dropNote })}
        />
      )}
      {allowed && !noting && (
        <Button
          label="Add a note"
          icon="create-outline"
          variant="quiet"
          size="small"
          className="-mb-2"
          onPress={() => setNoting(true)}
        />
      )}
    </View>
  );
}
