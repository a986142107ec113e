import { api, tripInput, type Trip } from '@folds/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { useChange } from '@/hooks/useChange';
import { today } from '@/services/dates';

/** Edits `trip`, or without one plans a new trip. It starts afresh each time it is opened. */
export function useTripForm(
  trip: Trip | undefined,
  open: boolean,
  onSuccess: (trip: Trip) => void
) {
  const form = useForm({ resolver: zodResolver(tripInput) });
  const plan = useChange(api.createTrip, { updates: api.getTrip, form });
  const edit = useChange(api.updateTrip, { updates: api.getTrip, form });

  const { reset, setValue, getValues } = form;
  const { name = '', startDate = today(), endDate = startDate } = trip ?? {};
  useEffect(() => {
    if (open) reset({ name, startDate, endDate });
  }, [open, name, startDate, endDate, reset]);

  /** A start that passes the end takes the end along. */
  function setStart(date: string) {
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    setValue('startDate', date, options);
    if (getValues('endDate') < date) setValue('endDate', date, options);
  }

  const save = form.handleSubmit((body) =>
    trip
      ? edit.mutate({ params: { id: trip.id }, body }, { onSuccess })
      : plan.mutate({ body }, { onSuccess })
  );

  return { form, setStart, saving: plan.isPending || edit.isPending, save: () => save() };
}
