import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space } from '@/lib/theme';
import { usePullToRefresh } from './page';

export interface ListViewProps<Item> {
  rows: Item[];
  renderRow: (item: Item) => ReactElement;
  header: ReactElement | null;
  footer: ReactElement | null;
  /** Given while there is more to load. */
  onNearEnd?: () => unknown;
}

/** The scrolling part of a `PagedList`. */
export function ListView<Item extends { id: string }>({
  rows,
  renderRow,
  header,
  footer,
  onNearEnd,
}: ListViewProps<Item>): ReactElement {
  return (
    <FlashList
      {...usePullToRefresh()}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={{ paddingBottom: space.gap }}>{renderRow(item)}</View>}
      onEndReached={() => void onNearEnd?.()}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: space.md, paddingBottom: 96 }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
