import type { Issue } from '@siteroll/core/contracts/issues';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IssueCard } from '../../components/issues/IssueCard';
import { RecordListView } from '../../components/site/RecordListView';
import { SiteScreen } from '../../components/site/SiteScreen';
import { Button, ChipGroup, EmptyState } from '../../components/ui';
import { useIssueList } from '../../hooks/issues/useIssues';
import { useAddAction } from '../../hooks/sites/useAddAction';
import type { ScreenProps } from '../../navigation/routes';

export function IssuesScreen({ navigation }: ScreenProps<'Issues'>) {
  const { t } = useTranslation('issues');
  const [status, setStatus] = useState<Issue['status']>('open');
  // Both lists load at once, so that either is available offline.
  const lists = {
    open: useIssueList('open'),
    resolved: useIssueList('resolved'),
  };
  const list = lists[status];
  const openCount = lists.open.items.length;
  const hasOpenCount = openCount > 0 && !lists.open.hasMore;
  const addAction = useAddAction('issues', t('add'), () => {
    setStatus('open');
    navigation.navigate('IssueCreate');
  });
  const isEmptyStateVisible =
    list.items.length === 0 && !list.isLoading && !list.error;

  return (
    <SiteScreen
      title={t('title')}
      layout="fixed"
      footer={addAction && !isEmptyStateVisible && <Button {...addAction} />}
    >
      <ChipGroup
        label={t('filterLabel')}
        options={[
          {
            value: 'open',
            label: hasOpenCount
              ? t('openWithCount', { count: openCount })
              : t('status.open'),
          },
          { value: 'resolved', label: t('status.resolved') },
        ]}
        value={status}
        onChange={setStatus}
      />
      <RecordListView
        key={status}
        isBelowFilters
        list={list}
        data={list.items}
        renderItem={({ item }) => <IssueCard issue={item} />}
        emptyState={
          <EmptyState
            icon={status === 'open' ? TriangleAlert : CircleCheck}
            title={t(`empty.${status}.title`)}
            message={t(`empty.${status}.message`)}
            action={addAction}
          />
        }
      />
    </SiteScreen>
  );
}
