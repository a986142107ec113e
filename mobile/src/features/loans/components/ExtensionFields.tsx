import type { Loan } from '@folds/contract';
import { useController } from 'react-hook-form';

import { Chips } from '@/components/Chips';
import { FormDateField } from '@/components/FormDateField';
import { today } from '@/services/dates';

import type { StepControl } from '../hooks/useStepForm';
import { earliestExtension, extensionsFor } from '../periods';

export function ExtensionFields({ loan, control }: { loan: Loan; control: StepControl }) {
  const { field } = useController({ control, name: 'untilDate' });
  return (
    <>
      <Chips
        label="How much longer?"
        options={extensionsFor(loan.untilDate, today())}
        value={field.value}
        onChange={field.onChange}
      />
      <FormDateField
        control={control}
        name="untilDate"
        label="Keep it until"
        min={earliestExtension(loan.untilDate, today())}
      />
    </>
  );
}
