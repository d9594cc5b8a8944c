import type { RecordType } from '@siteroll/core/contracts/recordLink';
import { MAX_RESULTS_PER_TYPE } from '@siteroll/core/contracts/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecentSearches } from '../../hooks/search/useRecentSearches';
import type { useSearch } from '../../hooks/search/useSearch';
import { spacing } from '../../theme';
import { SectionListView } from '../site/SectionListView';
import { ChipGroup, EmptyState, Text } from '../ui';
import { RecordSummaryRow } from './RecordSummaryRow';

interface SearchResultsProps {
  search: ReturnType<typeof useSearch>;
  type: RecordType | null;
  onChangeType(type: RecordType | null): void;
}

export function SearchResults({
  search: { text, overview, results },
  type,
  onChangeType,
}: SearchResultsProps) {
  const { t } = useTranslation(['search', 'common']);
  const { addRecentSearch } = useRecentSearches();
  const groups = results.data?.groups ?? [];
  const typeOptions = (overview.data?.groups ?? []).map(group => ({
    value: group.type,
    label: t(`groups.${group.type}`),
  }));
  const sections = groups.map(group => ({
    items: group.items,
    title: type ? undefined : t(`groups.${group.type}`),
    action: group.hasMore
      ? {
          label: t('common:actions.seeAll'),
          onPress: () => onChangeType(group.type),
        }
      : undefined,
  }));

  return (
    <>
      {(typeOptions.length > 1 || type !== null) && (
        <ChipGroup<RecordType | null>
          label={t('filter')}
          options={[{ value: null, label: t('all') }, ...typeOptions]}
          value={type}
          onChange={onChangeType}
        />
      )}
      {results.data?.isApproximate && (
        <Text variant="caption" tone="secondary" style={styles.note}>
          {t('approximate')}
        </Text>
      )}
      <SectionListView
        // A new list starts at its top.
        key={`${type} ${text}`}
        list={results}
        sections={sections}
        isBelowFilters
        keyboardDismissMode="on-drag"
        renderRow={result => (
          <RecordSummaryRow
            record={result}
            excerpt={result.excerpt}
            onOpen={() => addRecentSearch(text)}
          />
        )}
        ListFooterComponent={
          type && groups[0]?.hasMore ? (
            <Text
              variant="caption"
              tone="secondary"
              align="center"
              style={styles.note}
            >
              {t('truncated', { count: MAX_RESULTS_PER_TYPE })}
            </Text>
          ) : null
        }
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t('empty.title')}
            message={t('empty.message', { text })}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
