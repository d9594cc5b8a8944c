import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import type { AttentionList } from '../../hooks/home/useAttentionList';
import { useAppNavigation } from '../../navigation/routes';
import { Row, RowGroup, Section, TextButton } from '../ui';
import { AttentionRow } from './AttentionRow';
import { SkeletonRows } from './SkeletonRows';

const VISIBLE_ROW_COUNT = 3;

function AttentionRows({ list }: { list: AttentionList }) {
  const { t } = useTranslation(['home', 'common']);
  if (list.isLoading) {
    return <SkeletonRows rowCount={VISIBLE_ROW_COUNT} />;
  }
  if (list.error) {
    return (
      <RowGroup>
        <Row
          icon={CloudAlert}
          tone="neutral"
          title={t('common:states.errorTitle')}
          trailingControl={
            <TextButton
              label={t('common:actions.retry')}
              onPress={list.refetch}
            />
          }
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      {list.entries.length === 0 && (
        <Row
          icon={CircleCheck}
          title={t('attention.emptyTitle')}
          subtitle={t('attention.emptyMessage')}
        />
      )}
      {list.entries.slice(0, VISIBLE_ROW_COUNT).map(entry => (
        <AttentionRow key={entry.id} entry={entry} />
      ))}
    </RowGroup>
  );
}

export function AttentionSection({ list }: { list: AttentionList }) {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const seeAllAction = {
    label: t('attention.seeAll', { count: list.totalCount }),
    onPress: () => navigation.navigate('Attention'),
  };
  return (
    <Section
      title={t('attention.title')}
      action={list.totalCount > VISIBLE_ROW_COUNT ? seeAllAction : undefined}
    >
      <AttentionRows list={list} />
    </Section>
  );
}
