import type { Fold, Item } from '@folds/contract';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { SettingRow } from '@/components/SettingRow';
import { FoldIcon } from '@/features/folds/components/FoldIcon';
import { countOf } from '@/services/words';

import { isPrivate } from '../audience';

/** For the owner alone: the Folds that see the item. */
export function ItemAudience({ item, myFolds }: { item: Item; myFolds?: Fold[] }) {
  const peopleIn = (id: string) => {
    const fold = myFolds?.find((mine) => mine.id === id);
    return fold && countOf(fold.memberCount, 'person', 'people');
  };

  return (
    <Section title="Who can see it">
      <RowGroup>
        {isPrivate(item) ? (
          <SettingRow
            icon="lock-closed-outline"
            tone="neutral"
            title="Only you"
            subtitle={
              item.status === 'archived'
                ? 'It is hidden while it is archived.'
                : 'Edit it and tick a Fold to share it.'
            }
          />
        ) : (
          item.folds.map(({ id, name, kind }) => (
            <Row
              key={id}
              leading={<FoldIcon kind={kind} size={36} />}
              title={name}
              value={peopleIn(id)}
            />
          ))
        )}
      </RowGroup>
    </Section>
  );
}
