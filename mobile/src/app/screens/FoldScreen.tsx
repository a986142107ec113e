import type { Fold } from '@folds/contract';
import { useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { LoadingState } from '@/components/LoadingState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Segmented } from '@/components/Segmented';
import { FirstSteps } from '@/features/folds/components/FirstSteps';
import { FoldSummary } from '@/features/folds/components/FoldSummary';
import { MemberList } from '@/features/folds/components/MemberList';
import { useFold } from '@/features/folds/hooks/useFold';
import { useHasItems } from '@/features/folds/hooks/useHasItems';
import { useMembers } from '@/features/folds/hooks/useMembers';
import { FoldItems } from '@/features/items/components/FoldItems';
import type { ScreenProps } from '@/services/routes';

const tabsOf = (fold?: Fold) =>
  [
    { value: 'items', label: fold ? `Items (${fold.itemCount})` : 'Items' },
    { value: 'members', label: fold ? `Members (${fold.memberCount})` : 'Members' },
  ] as const;

export function FoldScreen({ navigation, route }: ScreenProps<'Fold'>) {
  const { id } = route.params;
  const [tab, setTab] = useState<'items' | 'members'>('items');
  // Nothing here waits for the Fold itself, so every read sets out at once.
  const { data: fold, refetch } = useFold(id);
  const members = useMembers(id);
  const { hasItems } = useHasItems(!fold?.itemCount);
  const summary = <>{fold && <FoldSummary fold={fold} />}</>;
  const addItem = () => navigation.navigate('NewItem', { foldId: id });

  return (
    <Screen
      title={fold?.name ?? 'Fold'}
      scroll={false}
      pinned={
        <Segmented label="In this Fold" options={tabsOf(fold)} value={tab} onChange={setTab} />
      }
      add={tab === 'items' ? { label: 'Add an item', changes: true, onPress: addItem } : undefined}
      actions={
        <IconButton
          icon="settings-outline"
          label="Fold settings"
          color="onPrimary"
          onPress={() => navigation.navigate('FoldSettings', { id })}
        />
      }>
      {tab === 'items' ? (
        <FoldItems
          foldId={id}
          // The photos come first, unless there is nobody yet to see them.
          header={fold?.memberCount === 1 ? summary : undefined}
          onRefresh={refetch}
          empty={fold ? <FirstSteps fold={fold} hasItems={hasItems} /> : <LoadingState />}
        />
      ) : (
        <ScreenScroll onRefresh={() => Promise.all([refetch(), members.refetch()])}>
          {summary}
          <QueryView query={members}>
            {(all) => fold && <MemberList fold={fold} members={all} />}
          </QueryView>
        </ScreenScroll>
      )}
    </Screen>
  );
}
