import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AttentionRow } from '../../components/home/AttentionRow';
import { SectionListView } from '../../components/site/SectionListView';
import { SyncBanner } from '../../components/site/SiteBanner';
import { EmptyState, Screen, Text } from '../../components/ui';
import { useAttentionList } from '../../hooks/home/useAttentionList';
import {
  attentionGroups,
  getAttentionGroup,
} from '../../services/home/attentionItems';
import { spacing } from '../../theme';

export function AttentionScreen() {
  const { t } = useTranslation('home');
  const list = useAttentionList({ loadsAllItems: true });
  const { entries, totalCount } = list;
  const sections = attentionGroups.map(group => ({
    title: t(`attention.groups.${group}`),
    items: entries.filter(
      ({ item, today }) => getAttentionGroup(item.dueDate, today) === group,
    ),
  }));

  return (
    <Screen
      layout="fixed"
      title={t('attention.title')}
      subtitle={t('attention.subtitle')}
      banner={<SyncBanner />}
    >
      <SectionListView
        list={list}
        sections={sections}
        renderRow={entry => <AttentionRow entry={entry} />}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            tone="brand"
            title={t('attention.emptyTitle')}
            message={t('attention.emptyMessage')}
          />
        }
        ListFooterComponent={
          totalCount > entries.length ? (
            <Text
              variant="caption"
              tone="secondary"
              align="center"
              style={styles.footnote}
            >
              {t('attention.truncated', { count: entries.length })}
            </Text>
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: spacing.lg },
});
