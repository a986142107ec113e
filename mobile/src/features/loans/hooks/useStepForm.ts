import { api, calendarDate, stepInput, type Loan } from '@folds/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { tray } from '@/features/notifications/tray';
import { useChange } from '@/hooks/useChange';
import { today } from '@/services/dates';

import { extensionsFor } from '../periods';
import { endpoints, type Step } from '../steps';

const stepForm = stepInput.extend({ untilDate: calendarDate.optional() });

const outcomes: Partial<Record<Step, 'back' | 'lost'>> = {
  'close-back': 'back',
  'close-lost': 'lost',
};

/** Takes one step, with its optional note and, for an extension, its date. */
export function useStepForm(loan: Loan, step: Step, onTaken: () => void, note = '') {
  const [soonest] = extensionsFor(loan.untilDate, today());
  const form = useForm({
    resolver: zodResolver(stepForm),
    defaultValues: { note, ...(step === 'ask-extension' && { untilDate: soonest?.value }) },
  });
  const change = useChange(endpoints[step], { updates: api.getLoan, form });

  function onSuccess() {
    form.reset();
    onTaken();
    if (step === 'accept') void tray.offer();
  }

  return {
    control: form.control,
    typedNote: () => form.getValues('note') ?? '',
    clear: () => form.reset(),
    hasNote: Boolean(form.formState.dirtyFields.note),
    sending: change.isPending,
    send: form.handleSubmit((values) => {
      const body = { ...values, outcome: outcomes[step] };
      change.mutate({ params: { id: loan.id }, body }, { onSuccess });
    }),
  };
}

export type StepControl = ReturnType<typeof useStepForm>['control'];
