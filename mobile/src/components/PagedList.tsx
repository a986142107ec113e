import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import type { PagedQuery } from '@/hooks/usePages';

import { Button } from './Button';
import { LoadingState } from './LoadingState';
import { QueryView } from './QueryView';
import { useRefreshControl } from './useRefreshControl';
import { useScreenPadding } from './useScreenPadding';

const gap = 12;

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
  const { data: rows = [], hasNextPage, isFetching, isError, fetchNextPage } = query;
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));

  // The end can be reached during a refetch, and the next page must then wait for that to finish.
  const [endSeenAt, setEndSeenAt] = useState<number>();
  const wantsMore = endSeenAt === rows.length && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (wantsMore) void fetchNextPage();
  }, [wantsMore, fetchNextPage]);

  const footer =
    isError && !isFetching ? (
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
      data={rows}
      keyExtractor={(row) => ('id' in row ? row.id : row.userId)}
      numColumns={columns}
      renderItem={({ item, index }) => (
        <View style={columns > 1 && { width: `${100 / columns}%`, paddingHorizontal: gap / 2 }}>
          {renderRow(item, index)}
        </View>
      )}
      columnWrapperStyle={columns > 1 ? { marginHorizontal: -gap / 2 } : undefined}
      contentContainerStyle={{ flexGrow: 1, gap, ...useScreenPadding() }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryView query={query} gone={gone}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={hasNextPage ? footer : null}
      onEndReached={() => setEndSeenAt(rows.length)}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
    />
  );
}
