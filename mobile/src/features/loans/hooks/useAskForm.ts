import { api, loanInput, type Loan } from '@folds/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { tray } from '@/features/notifications/tray';
import { useChange } from '@/hooks/useChange';
import { today } from '@/services/dates';

import { suggestedPeriod, type AskedItem, type Period } from '../periods';

export interface AskOptions {
  item: AskedItem;
  /** A Fold through which the caller sees the item. */
  foldId: string;
  /** The dates to start from, such as a trip's. Days that have passed are left out. */
  dates?: Period;
  onAsked: (loan: Loan) => void;
}

const notBefore = (first: string, date: string) => (date < first ? first : date);

export function useAskForm({ item, foldId, dates, onAsked }: AskOptions) {
  const start = dates ?? suggestedPeriod(item, today());
  const form = useForm({
    resolver: zodResolver(loanInput),
    defaultValues: {
      itemId: item.id,
      foldId,
      fromDate: notBefore(today(), start.fromDate),
      untilDate: notBefore(today(), start.untilDate),
      message: '',
    },
  });
  const { control, setValue, formState } = form;
  const [fromDate, untilDate] = useWatch({ control, name: ['fromDate', 'untilDate'] });
  const request = useChange(api.requestLoan, { updates: api.getLoan, form });

  function setPeriod(period: Period) {
    setValue('fromDate', period.fromDate);
    setValue('untilDate', notBefore(period.fromDate, period.untilDate));
    form.clearErrors(['fromDate', 'untilDate']);
  }

  function onSuccess(loan: Loan) {
    onAsked(loan);
    // Now that an answer is awaited, the reason for notifications is plain.
    void tray.offer();
  }

  return {
    control,
    period: { fromDate, untilDate },
    fromDateError: formState.errors.fromDate?.message,
    hasMessage: Boolean(formState.dirtyFields.message),
    setPeriod,
    sending: request.isPending,
    send: form.handleSubmit((body) => request.mutate({ body }, { onSuccess })),
  };
}
