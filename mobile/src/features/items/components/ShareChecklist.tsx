import { api } from '@folds/contract';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CheckboxRow } from '@/components/CheckboxRow';
import { PagedList } from '@/components/PagedList';
import { Photo } from '@/components/Photo';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { usePages } from '@/hooks/usePages';
import { useRead } from '@/hooks/useRead';
import { countOf } from '@/services/words';
import { showSuccess } from '@/stores/toasts';

import { isPrivate, seenBy } from '../audience';
import { useShareItems } from '../hooks/useShareItems';

import { NoItems } from './NoItems';

interface ShareChecklistProps {
  foldId: string;
  onDone: () => void;
  onAdd: () => void;
}

/** Offers to show a Fold the items that I already have. Nothing is ticked for me. */
export function ShareChecklist({ foldId, onDone, onAdd }: ShareChecklistProps) {
  const params = { id: foldId };
  const fold = useRead(api.getFold, { params });
  const items = usePages(api.listMyItems, { query: { archived: 'false' } });
  const share = useShareItems();
  const [ticked, setTicked] = useState<string[]>([]);
  const itemIds = ticked.filter((id) => items.data?.some((item) => item.id === id));
  const things = countOf(itemIds.length, 'item');

  const save = () =>
    share.mutate(
      { params, body: { itemIds } },
      {
        onSuccess({ name }) {
          showSuccess(`${things} shared with ${name}.`);
          onDone();
        },
      }
    );

  const footer =
    itemIds.length > 0 ? (
      <Button label={`Share ${things}`} changes loading={share.isPending} onPress={save} />
    ) : (
      <Button label="Not now" variant="secondary" onPress={onDone} />
    );

  return (
    <Screen title="Share my items" scroll={false} footer={fold.data && footer}>
      <QueryView query={fold} gone="This Fold was deleted, or you are no longer in it.">
        {({ name, memberCount }) => (
          <PagedList
            query={items}
            header={
              <View className="gap-1 pb-1">
                <Text variant="heading" level={2}>
                  What should {name} see?
                </Text>
                <Text color="muted">
                  Whatever you don’t tick stays out of this Fold, which has{' '}
                  {countOf(memberCount, 'member')}.
                </Text>
              </View>
            }
            renderRow={(item) => {
              const shared = item.foldIds.includes(foldId);
              return (
                <Card padded={false}>
                  <CheckboxRow
                    title={item.name}
                    subtitle={
                      shared
                        ? 'Already shared here'
                        : isPrivate(item)
                          ? 'Only you see it'
                          : `Shared with ${seenBy(item)}`
                    }
                    leading={
                      <Photo
                        path={item.photoPath}
                        size="thumb"
                        className="h-12 w-12 rounded-control"
                      />
                    }
                    disabled={shared}
                    checked={shared || ticked.includes(item.id)}
                    onChange={(on) =>
                      setTicked(on ? [...ticked, item.id] : ticked.filter((id) => id !== item.id))
                    }
                  />
                </Card>
              );
            }}
            empty={<NoItems onAdd={onAdd} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
