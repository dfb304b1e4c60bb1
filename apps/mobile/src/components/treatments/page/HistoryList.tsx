import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SCREEN_PADDING } from '@/components/ui/Screen';
import { spacing } from '@/constants/layout';

type HistoryListProps<Item> = Pick<
  FlashListProps<Item>,
  'data' | 'keyExtractor' | 'ListEmptyComponent' | 'ListFooterComponent' | 'onEndReached'
> & { renderRow: (item: Item) => ReactNode };

/** A virtualized list of cards, for a history that can span years. */
export function HistoryList<Item>({ renderRow, ...listProps }: HistoryListProps<Item>): ReactNode {
  return (
    <FlashList
      {...listProps}
      contentContainerStyle={SCREEN_PADDING}
      renderItem={({ item }) => <Card style={styles.card}>{renderRow(item)}</Card>}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingVertical: spacing.md },
});
