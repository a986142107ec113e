import { limits } from '@folds/contract';
import { useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { DateField } from '@/components/DateField';
import { FormDateField } from '@/components/FormDateField';
import { FormTextField } from '@/components/FormTextField';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { today } from '@/services/dates';

import { useAskForm, type AskOptions } from '../hooks/useAskForm';
import { absenceOf, presetsFor } from '../periods';

function AskForm({ onDirty, ...options }: AskOptions & { onDirty: (dirty: boolean) => void }) {
  const { control, period, fromDateError, hasMessage, setPeriod, sending, send } =
    useAskForm(options);
  useEffect(() => onDirty(hasMessage), [onDirty, hasMessage]);

  const [tapped, setTapped] = useState('');
  const absence = absenceOf(options.item, today());
  const presets = presetsFor(options.item, today());
  const labels = Object.keys(presets);
  // On a Sunday, "Today" and "This weekend" are the same dates.
  const chosen = [tapped, ...labels].find(
    (label) =>
      presets[label]?.fromDate === period.fromDate && presets[label].untilDate === period.untilDate
  );

  return (
    <>
      {absence && <Notice tone="warning" icon="time-outline" message={absence} />}
      <Chips
        label="When do you need it?"
        options={labels.map((label) => ({ label, value: label }))}
        value={chosen}
        onChange={(label) => {
          setTapped(label);
          setPeriod(presets[label] ?? period);
        }}
      />
      <DateField
        label="From"
        value={period.fromDate}
        min={today()}
        error={fromDateError}
        onChange={(fromDate) => setPeriod({ ...period, fromDate })}
      />
      <FormDateField
        control={control}
        name="untilDate"
        label="Until"
        min={period.fromDate || today()}
      />
      <FormTextField
        control={control}
        name="message"
        label="Message (optional)"
        placeholder="What it’s for, or when you could collect it"
        maxCharacters={limits.loanMessage}
        multiline
      />
      <Button label="Send request" size="large" changes loading={sending} onPress={send} />
    </>
  );
}

interface AskSheetProps extends AskOptions {
  open: boolean;
  onClose: () => void;
}

/** Asks to borrow an item. It closes itself before it calls `onAsked`. */
export function AskSheet({ open, onClose, onAsked, ...options }: AskSheetProps) {
  const [dirty, setDirty] = useState(false);
  return (
    <Sheet open={open} onClose={onClose} title={`Borrow ${options.item.name}`} dirty={dirty}>
      <AskForm
        {...options}
        onDirty={setDirty}
        onAsked={(loan) => {
          onClose();
          onAsked(loan);
        }}
      />
    </Sheet>
  );
}
