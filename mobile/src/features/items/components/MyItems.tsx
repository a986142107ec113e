import { api, type Item } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { usePages } from '@/hooks/usePages';

import { useSearch } from '../hooks/useSearch';
import { useShelving } from '../hooks/useShelving';

import { MyItemRow } from './MyItemRow';
import { NoItems } from './NoItems';
import { NoMatches } from './NoMatches';
import { ShelvingRows } from './ShelvingRows';

const shelves = [
  { value: 'listed', label: 'Listed' },
  { value: 'archived', label: 'Archived' },
] as const;

/** The things that I own. Put it in a `<Screen scroll={false}>`. */
export function MyItems() {
  const navigation = useNavigation();
  const search = useSearch();
  const shelving = useShelving();
  const [shelf, setShelf] = useState<(typeof shelves)[number]['value']>('listed');
  const archived = shelf === 'archived';
  const items = usePages(api.listMyItems, { query: { q: search.q, archived: String(archived) } });

  // The item outlasts `open`, so that the menu keeps its rows as it slides away.
  const [menu, setMenu] = useState<{ item: Item; open: boolean }>();
  const closeMenu = () => setMenu((last) => last && { ...last, open: false });

  const empty = search.q ? (
    <NoMatches q={search.q} where={archived ? 'archived' : 'of yours'} onClear={search.clear} />
  ) : archived ? (
    <EmptyState
      icon="archive-outline"
      tone="neutral"
      title="Nothing archived"
      message="Archive an item to hide it from everyone else without deleting it."
    />
  ) : (
    <NoItems onAdd={() => navigation.navigate('NewItem')} />
  );

  return (
    <>
      <PagedList
        query={items}
        renderRow={(item) => <MyItemRow item={item} onMenu={() => setMenu({ item, open: true })} />}
        header={
          <View className="gap-3">
            <SearchField label="Search my items" {...search.field} />
            <Chips label="Show" hideLabel options={shelves} value={shelf} onChange={setShelf} />
          </View>
        }
        empty={empty}
      />
      {menu && (
        <Sheet title={menu.item.name} open={menu.open} onClose={closeMenu}>
          <ShelvingRows item={menu.item} shelving={shelving} onPick={closeMenu} />
          <Button
            label="Edit"
            icon="create-outline"
            onPress={() => navigation.navigate('EditItem', { id: menu.item.id })}
          />
        </Sheet>
      )}
    </>
  );
}
