import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { isDenied } from '@/lib/cache';
import { useOnline } from '@/lib/online';
import type { PagedQuery } from '@/lib/queries';
import { space } from '@/lib/theme';
import { Column } from './layout';
import { NotLoaded } from './loaded';
import { Prompt, type PromptProps } from './notice';
import { usePullToRefresh } from './page';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Scrolls away above the rows: the headline, search and filters. */
  header?: ReactNode;
  empty: PromptProps;
  children: (item: Item) => ReactElement;
}

/** A list that refreshes by pull and loads as it scrolls. Put it in a `<Page scroll={false}>`. */
export function PagedList<Item extends { id: string }>({
  query,
  header,
  empty,
  children,
}: PagedListProps<Item>): ReactElement {
  const rows = isDenied(query.error) ? undefined : query.data;
  // Offline, the banner already explains rows that could not be refreshed.
  const failed = useOnline() && query.isError;
  return (
    <FlashList
      {...usePullToRefresh()}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={{ paddingBottom: space.gap }}>{children(item)}</View>}
      onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: space.md, paddingBottom: 96 }}
      ListHeaderComponent={header ? <Column style={{ paddingBottom: space.gap }}>{header}</Column> : null}
      ListFooterComponent={
        !rows || failed || query.isFetchingNextPage ? (
          <NotLoaded query={query} />
        ) : rows.length === 0 ? (
          <Prompt {...empty} />
        ) : null
      }
    />
  );
}
