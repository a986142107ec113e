import type { Fold } from '@folds/contract';

import { CheckboxRow } from '@/components/CheckboxRow';
import { Field } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { FoldIcon } from '@/features/folds/components/FoldIcon';
import { countOf } from '@/services/words';

import { whoWillSee } from '../audience';

interface FoldCheckboxesProps {
  /** From `useMyFolds`. */
  folds: Fold[];
  value: string[];
  onChange: (foldIds: string[]) => void;
  error?: string;
}

/** Picks the Folds that see an item, and says who that is. */
export function FoldCheckboxes({ folds, value, onChange, error }: FoldCheckboxesProps) {
  const ticked = folds.filter(({ id }) => value.includes(id));
  return (
    <Field label="Who can see it" error={error}>
      <RowGroup>
        {folds.map(({ id, name, kind, memberCount }) => {
          const people = countOf(memberCount, 'person', 'people');
          return (
            <CheckboxRow
              key={id}
              title={name}
              subtitle={people}
              aria-label={`${name}, ${people}`}
              leading={<FoldIcon kind={kind} size={36} />}
              checked={value.includes(id)}
              onChange={(on) => onChange(on ? [...value, id] : value.filter((kept) => kept !== id))}
            />
          );
        })}
      </RowGroup>
      {!error && (
        <Notice
          tone={ticked.length > 0 ? 'brand' : 'neutral'}
          icon={ticked.length > 0 ? 'eye-outline' : 'lock-closed-outline'}
          message={whoWillSee(ticked)}
        />
      )}
    </Field>
  );
}
