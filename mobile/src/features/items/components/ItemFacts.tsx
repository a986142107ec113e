import type { Item } from '@folds/contract';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { listed } from '@/services/words';

/** Whose the item is, unless it is mine, and how to look after it. */
export function ItemFacts({ item, mine }: { item: Item; mine: boolean }) {
  const { owner, folds, careNote } = item;
  return (
    <>
      {!mine && (
        <Card padded={false}>
          <Row
            leading={<Avatar name={owner.displayName} path={owner.avatarPath} />}
            title={owner.displayName}
            subtitle={`Shares this with ${listed(folds.map(({ name }) => name))}`}
          />
        </Card>
      )}
      {careNote && (
        <Card className="gap-1">
          <Text variant="label" color="muted" level={3}>
            Care note
          </Text>
          <Text selectable>{careNote}</Text>
        </Card>
      )}
    </>
  );
}
