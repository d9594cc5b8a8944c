import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState, type Action } from '../ui';

interface InventoryEmptyStateProps {
  /** Whether the site has items that the filters hide. */
  hasItems: boolean;
  searchText: string;
  addAction: Action | undefined;
}

export function InventoryEmptyState({
  hasItems,
  searchText,
  addAction,
}: InventoryEmptyStateProps) {
  const { t } = useTranslation(['inventory', 'common']);
  const query = searchText.trim();
  if (!hasItems) {
    return (
      <EmptyState
        icon={Package}
        title={t('empty.title')}
        message={t('empty.message')}
        action={addAction}
      />
    );
  }
  return query ? (
    <EmptyState
      icon={SearchX}
      title={t('noMatches')}
      message={t('common:states.noMatches', { query })}
    />
  ) : (
    <EmptyState
      icon={PackageCheck}
      tone="brand"
      title={t('emptyReorder.title')}
      message={t('emptyReorder.message')}
    />
  );
}
