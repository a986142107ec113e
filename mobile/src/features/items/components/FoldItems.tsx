import { type ItemCard } from '@folds/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { SearchField } from '@/components/SearchField';
import { useMe } from '@/hooks/useMe';

import { useFoldItems } from '../hooks/useFoldItems';
import { useSearch } from '../hooks/useSearch';

import { ItemTile } from './ItemTile';
import { NoMatches } from './NoMatches';

const filters = [
  { value: 'all', label: 'Everything' },
  { value: 'available', label: 'Available now' },
] as const;

interface FoldItemsProps {
  foldId: string;
  /** Scrolls with the grid, above its search. */
  header?: ReactElement;
  /** Shown when nothing at all is shared in the Fold. */
  empty: ReactElement;
  onRefresh?: () => Promise<unknown>;
  /** Takes the place of opening the item. */
  onPick?: (item: ItemCard) => void;
}

/** A Fold's grid, with its search and filter. Put it in a `<Screen scroll={false}>`. */
export function FoldItems({ foldId, header, empty, onRefresh, onPick }: FoldItemsProps) {
  const myId = useMe().data?.id;
  const search = useSearch();
  const [filter, setFilter] = useState<(typeof filters)[number]['value']>('all');
  const available = filter === 'available';
  const items = useFoldItems(foldId, search.q, available);
  const narrowed = Boolean(search.q || available);
  const nothingToSearch = items.error?.gone || (items.data?.length === 0 && !narrowed);

  function showEverything() {
    search.clear();
    setFilter('all');
  }

  const noneLeft = search.q ? (
    <NoMatches
      q={search.q}
      where={available ? 'available now' : 'in this Fold'}
      onClear={showEverything}
    />
  ) : (
    <EmptyState
      icon="time-outline"
      tone="neutral"
      title="Nothing is free right now"
      message="You can still ask for something that is out, for when it’s back.">
      <Button label="Show everything" variant="secondary" onPress={showEverything} />
    </EmptyState>
  );

  return (
    <PagedList
      query={items}
      columns={2}
      renderRow={(item) => <ItemTile item={item} mine={item.ownerId === myId} onPick={onPick} />}
      header={
        <View className="gap-3">
          {header}
          {!nothingToSearch && (
            <>
              <SearchField label="Search this Fold" {...search.field} />
              <Chips label="Show" hideLabel options={filters} value={filter} onChange={setFilter} />
            </>
          )}
        </View>
      }
      empty={narrowed ? noneLeft : empty}
      gone="This Fold was deleted, or you are no longer in it."
      onRefresh={onRefresh}
    />
  );
}
