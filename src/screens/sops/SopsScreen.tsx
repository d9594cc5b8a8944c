import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { RecordListView } from '../../components/site/RecordListView';
import { SearchableListScreen } from '../../components/site/SearchableListScreen';
import { SopCard } from '../../components/sops/SopCard';
import { useAddAction } from '../../hooks/sites/useAddAction';
import { useSopList } from '../../hooks/sops/useSops';
import type { ScreenProps } from '../../navigation/routes';

export function SopsScreen({ navigation }: ScreenProps<'Sops'>) {
  const { t } = useTranslation('sops');
  const list = useSopList();
  const addAction = useAddAction('sops', t('add'), () =>
    navigation.navigate('SopCreate'),
  );

  return (
    <SearchableListScreen
      title={t('title')}
      searchLabel={t('search')}
      items={list.items}
      getSearchFields={sop => [sop.title, ...sop.steps.map(step => step.text)]}
      addAction={addAction}
      emptyStateProps={{
        icon: ClipboardList,
        title: t('empty.title'),
        message: t('empty.message'),
      }}
      renderList={(sops, emptyState) => (
        <RecordListView
          isBelowFilters
          list={list}
          data={sops}
          renderItem={({ item }) => <SopCard sop={item} />}
          emptyState={emptyState}
        />
      )}
    />
  );
}
