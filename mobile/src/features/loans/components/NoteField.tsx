import { limits, type Loan } from '@folds/contract';

import { FormTextField } from '@/components/FormTextField';

import type { StepControl } from '../hooks/useStepForm';
import { partnerIn } from '../status';

interface NoteFieldProps {
  loan: Loan;
  control: StepControl;
  autoFocus?: boolean;
}

export function NoteField({ loan, ...field }: NoteFieldProps) {
  return (
    <FormTextField
      name="note"
      label={`Note for ${partnerIn(loan).displayName} (optional)`}
      maxCharacters={limits.loanMessage}
      multiline
      {...field}
    />
  );
}
