import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QueryStatus } from '../../hooks/data/queryStatus';
import { spacing } from '../../theme';
import { Banner } from '../ui';
import { QueryFallback } from './QueryFallback';

export interface RecordListViewProps<Row> extends FlashListProps<Row> {
  list: QueryStatus & { loadMore?(): void };
  /** The list's items, or rows built from them, such as section headers. */
  data: readonly Row[];
  emptyState: ReactNode;
  /** Reduces the top padding, because a `ChipGroup` has its own. */
  isBelowFilters?: boolean;
}

/** A virtualized list with paging, pull to refresh, and the loading, failed and empty states. */
export function RecordListView<Row extends { id: string }>({
  list,
  emptyState,
  isBelowFilters,
  ...listProps
}: RecordListViewProps<Row>) {
  const { t } = useTranslation(['sync', 'common']);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await list.refetch();
    setIsRefreshing(false);
  }

  if (listProps.data.length === 0) {
    return <QueryFallback query={list}>{emptyState}</QueryFallback>;
  }
  const partialListNotice = list.error && (
    <View style={styles.notice}>
      <Banner
        isInline
        tone="info"
        message={t('partialList')}
        action={{
          label: t('common:actions.retry'),
          onPress: () => list.refetch(),
        }}
      />
    </View>
  );
  return (
    <FlashList
      keyExtractor={row => row.id}
      contentContainerStyle={
        isBelowFilters ? styles.contentBelowFilters : styles.content
      }
      keyboardShouldPersistTaps="handled"
      // Otherwise a record added at the top appears above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      ListHeaderComponent={partialListNotice}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  content: { padding: spacing.lg },
  contentBelowFilters: { padding: spacing.lg, paddingTop: spacing.xs },
});
