import { matchesSearch } from '@siteroll/core/lists/matchesSearch';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Button, EmptyState, SearchField, type Action } from '../ui';
import type { EmptyStateProps } from '../ui/EmptyState';
import { SiteScreen } from './SiteScreen';

interface SearchableListScreenProps<Item> {
  title: string;
  searchLabel: string;
  items: readonly Item[];
  getSearchFields(item: Item): readonly (string | null)[];
  addAction: Action | undefined;
  emptyStateProps: EmptyStateProps;
  renderList(matchingItems: Item[], emptyState: ReactNode): ReactNode;
  /** Sheets. */
  children?: ReactNode;
}

/** A fully loaded list that is searched on the phone, with its Add button in the footer. */
export function SearchableListScreen<Item>({
  title,
  searchLabel,
  items,
  getSearchFields,
  addAction,
  emptyStateProps,
  renderList,
  children,
}: SearchableListScreenProps<Item>) {
  const { t } = useTranslation(['records', 'common']);
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const hasItems = items.length > 0;
  const matchingItems = items.filter(
    item => query === '' || matchesSearch(query, getSearchFields(item)),
  );
  const emptyState = hasItems ? (
    <EmptyState
      icon={SearchX}
      title={t('noMatches')}
      message={t('common:states.noMatches', { query })}
    />
  ) : (
    <EmptyState {...emptyStateProps} action={addAction} />
  );

  function handleAdd() {
    // The search could hide the new record.
    setSearchText('');
    addAction?.onPress();
  }

  return (
    <SiteScreen
      title={title}
      layout="fixed"
      footer={
        hasItems && addAction && <Button {...addAction} onPress={handleAdd} />
      }
    >
      {hasItems && (
        <SearchField
          label={searchLabel}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
      )}
      {renderList(matchingItems, emptyState)}
      {children}
    </SiteScreen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
});
