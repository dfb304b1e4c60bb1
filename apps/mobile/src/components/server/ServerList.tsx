import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { SCREEN_PADDING } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { spacing } from '@/constants/layout';
import { useServerError } from '@/hooks/use-server-error';
import { useTheme } from '@/hooks/use-theme';
import { useTranslation } from '@/hooks/use-translation';
import { describeApiError } from '@/i18n/describe-api-error';

import { isAccessError, ServerErrorState } from './ServerErrorState';

interface ServerListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  emptyState: ReactElement;
}

/** A paged list with pull-to-refresh. Loaded items stay while the server is unreachable. */
export function ServerList<Item>({
  query,
  getKey,
  renderItem,
  header,
  emptyState,
}: ServerListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const error = useServerError(query);
  // Not `query.isRefetching`: a background refetch would pull the list down on iOS.
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = isAccessError(error) ? [] : (query.data ?? []);

  const refreshItems = (): void => {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  };
  const loadNextPage = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };
  const renderErrorNotice = (onRetry: () => void): ReactNode =>
    error &&
    items.length > 0 &&
    !query.isFetching && (
      <Notice
        tone="error"
        message={describeApiError(error)}
        action={{ label: t('retry'), onPress: onRetry }}
      />
    );
  const renderPlaceholder = (): ReactElement => {
    if (error && !query.isFetching)
      return <ServerErrorState error={error} onRetry={query.refetch} />;
    return query.isSuccess ? emptyState : <Spinner />;
  };

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      contentContainerStyle={SCREEN_PADDING}
      // FlashList would otherwise insert a new first item above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshItems}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      ListHeaderComponent={
        <View style={styles.row}>
          {!query.isFetchNextPageError && renderErrorNotice(refreshItems)}
          {!isAccessError(error) && header}
        </View>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <Spinner />}
          {query.isFetchNextPageError && renderErrorNotice(loadNextPage)}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingBottom: spacing.md },
});
