import type { ReactElement, ReactNode } from 'react';
import { isDenied } from '@/lib/cache';
import { useOnline } from '@/lib/online';
import type { PagedQuery } from '@/lib/queries';
import { space } from '@/lib/theme';
import { Column } from './layout';
import { ListView } from './list-view';
import { NotLoaded } from './loaded';
import { Prompt, type PromptProps } from './notice';

const NO_ROWS: never[] = [];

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
    <ListView
      rows={rows ?? NO_ROWS}
      renderRow={children}
      onNearEnd={query.hasNextPage && !query.isFetching && !query.isError ? query.fetchNextPage : undefined}
      header={header ? <Column style={{ paddingBottom: space.gap }}>{header}</Column> : null}
      footer={
        !rows || failed || query.isFetchingNextPage ? (
          <NotLoaded query={query} />
        ) : rows.length === 0 ? (
          <Prompt {...empty} />
        ) : null
      }
    />
  );
}
