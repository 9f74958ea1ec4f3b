import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';
import { showErrorToast } from '@/lib/toast';

import { ErrorState, ListSkeleton } from './list-states';

interface QueryListProps<Item> {
  query: UseQueryResult<Item[]>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  /** Shown above a list that has items. */
  header?: ReactElement;
  /** Items that only this device has. They come first, whatever the state of the query. */
  localContent?: ReactElement;
  /** On a tab screen the tab bar takes the bottom inset. */
  isInTab?: boolean;
}

/** A query's items with its loading, error and empty states, and pull to refresh. */
export function QueryList<Item>({
  query,
  getKey,
  renderItem,
  emptyState,
  header,
  localContent,
  isInTab,
}: QueryListProps<Item>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // `isRefetching` would also show the spinner for every background refetch.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    const { error } = await query.refetch();
    setIsRefreshing(false);
    if (error) showErrorToast(error);
  }

  function renderPlaceholder(): ReactElement | null {
    if (query.isPending) return <ListSkeleton />;
    if (query.isError) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
    return localContent ? null : emptyState;
  }

  const itemHeader = query.data?.length ? header : null;
  const listHeader = localContent ? (
    <View style={styles.header}>
      {localContent}
      {itemHeader}
    </View>
  ) : (
    itemHeader
  );

  return (
    <FlatList
      data={query.data}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      windowSize={5}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={renderPlaceholder()}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          colors={[colors.primary]}
          tintColor={colors.primary}
        />
      }
      contentContainerStyle={[styles.content, !isInTab && { paddingBottom: spacing.lg + bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  header: { gap: spacing.md },
});
