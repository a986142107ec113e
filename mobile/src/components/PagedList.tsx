import type { ReactElement, ReactNode } from 'react';
import { FlatList, View, type ViewToken } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { PagedQuery } from '@/hooks/usePages';
import { idOf } from '@/services/paging';

import { Button } from './Button';
import { keepingPlace } from './keepingPlace';
import { LoadingState } from './LoadingState';
import { QueryView } from './QueryView';
import { useRefreshControl } from './useRefreshControl';
import { useScreenPadding } from './useScreenPadding';

const gap = 12;
/** Only what is on screen is drawn at first, and two screens' worth either side of it after. */
const firstLines = { list: 7, grid: 3 };
const windowSize = 5;

interface PagedListProps<Row> {
  query: PagedQuery<Row>;
  renderRow: (row: Row, index: number) => ReactNode;
  /** Shown when the list has loaded and holds nothing. */
  empty: ReactElement;
  /** Scrolls with the rows, and stays up while they load, so a search field keeps its focus. */
  header?: ReactElement;
  columns?: number;
  gone?: string;
  /** Pull to refresh refetches the list, and also runs this. */
  onRefresh?: () => Promise<unknown>;
}

/** A virtualised list in every state that it can be in. Put it in a `<Screen scroll={false}>`. */
export function PagedList<Row extends { id: string } | { userId: string }>({
  query,
  renderRow,
  empty,
  header,
  columns = 1,
  gone,
  onRefresh,
}: PagedListProps<Row>) {
  const { data: rows = [], error, hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));

  const report = useLatestCallback(({ viewableItems }: { viewableItems: ViewToken<Row>[] }) => {
    const [first, last] = [viewableItems[0]?.index, viewableItems.at(-1)?.index];
    if (typeof first === 'number' && typeof last === 'number') query.show({ first, last });
  });

  const footer =
    error && !isFetchingNextPage ? (
      <Button
        label="Load more"
        variant="secondary"
        icon="refresh"
        onPress={() => fetchNextPage()}
      />
    ) : (
      <LoadingState label="Loading more" />
    );

  return (
    <FlatList
      key={columns}
      // A browser would keep the footer in view as rows arrive above it, and scroll on for ever.
      className="web:[overflow-anchor:none]"
      data={rows}
      keyExtractor={idOf}
      numColumns={columns}
      renderItem={({ item, index }) => (
        <View
          style={[
            // The list works out where rows are from their heights, so the gap must be part of those.
            { paddingBottom: gap },
            columns > 1 && { width: `${100 / columns}%`, paddingHorizontal: gap / 2 },
            query.isPlaceholderData && { opacity: 0.5 },
          ]}>
          {renderRow(item, index)}
        </View>
      )}
      {...keepingPlace}
      columnWrapperStyle={columns > 1 ? { marginHorizontal: -gap / 2 } : undefined}
      contentContainerStyle={{ flexGrow: 1, ...useScreenPadding() }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ paddingBottom: gap }}
      ListEmptyComponent={
        <QueryView query={query} gone={gone}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={hasNextPage ? footer : null}
      onViewableItemsChanged={report}
      initialNumToRender={columns > 1 ? firstLines.grid : firstLines.list}
      maxToRenderPerBatch={4}
      windowSize={windowSize}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
    />
  );
}
