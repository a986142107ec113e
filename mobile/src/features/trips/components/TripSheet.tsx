import { limits, type Trip } from '@folds/contract';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { FormDateField } from '@/components/FormDateField';
import { FormTextField } from '@/components/FormTextField';
import { Sheet } from '@/components/Sheet';

import { useTripForm } from '../hooks/useTripForm';

interface TripSheetProps {
  open: boolean;
  onClose: () => void;
  /** The trip to edit. Without one, the sheet plans a trip. */
  trip?: Trip;
  onSaved?: (trip: Trip) => void;
}

export function TripSheet({ open, onClose, trip, onSaved }: TripSheetProps) {
  const { form, setStart, saving, save } = useTripForm(trip, open, (saved) => {
    onClose();
    onSaved?.(saved);
  });
  const { control, formState } = form;
  const startDate = useWatch({ control, name: 'startDate' }) ?? '';

  return (
    <Sheet
      title={trip ? 'Edit trip' : 'New trip'}
      open={open}
      onClose={onClose}
      dirty={formState.isDirty}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="For example, Camping by the lake"
        maxCharacters={limits.tripName}
        autoComplete="off"
        returnKeyType="done"
      />
      <DateField
        label="Start date"
        value={startDate}
        onChange={setStart}
        error={formState.errors.startDate?.message}
      />
      <FormDateField
        control={control}
        name="endDate"
        label="End date"
        min={startDate || undefined}
      />
      <Button label={trip ? 'Save' : 'Create trip'} changes loading={saving} onPress={save} />
    </Sheet>
  );
}
