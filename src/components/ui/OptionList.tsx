import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { RadioRow } from './RadioRow';
import { SearchField } from './SearchField';
import { Separator } from './Separator';
import { Text } from './Text';
import type { Option, OptionValue } from './types';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;
const INITIAL_ROW_COUNT = 20;

interface OptionListProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value?: Value;
  onSelect(value: Value): void;
}

/** A virtualized single-choice list that adds a search field when it is long. */
export function OptionList<Value extends OptionValue>({
  options,
  value,
  onSelect,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const normalizedQuery = query.trim().toLowerCase();
  const matchingOptions = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(normalizedQuery),
  );

  return (
    <>
      {isSearchable && (
        <SearchField
          label={t('actions.search')}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <FlatList
        data={matchingOptions}
        keyExtractor={option => JSON.stringify(option.value)}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={[styles.list, isSearchable && styles.searchableList]}
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={
          <Text tone="secondary" align="center" style={styles.empty}>
            {query ? t('states.noMatches', { query }) : t('states.noOptions')}
          </Text>
        }
        renderItem={({ item: option }) => (
          <RadioRow
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            tone={option.tone}
            leading={option.leading}
            isSelected={option.value === value}
            onPress={() => onSelect(option.value)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { flexGrow: 0 },
  // A fixed height keeps the search field still while the results change.
  searchableList: { height: 450 },
  content: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  empty: { padding: spacing.xxl },
});
