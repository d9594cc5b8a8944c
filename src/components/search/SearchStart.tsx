import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useRecentSearches } from '../../hooks/search/useRecentSearches';
import { spacing } from '../../theme';
import { EmptyState, Row, RowGroup, Section } from '../ui';

/** What the search screen shows while its field is empty. */
export function SearchStart({ onSelect }: { onSelect(text: string): void }) {
  const { t } = useTranslation(['search', 'common']);
  const { recentSearches, clearRecentSearches } = useRecentSearches();

  if (recentSearches.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title={t('start.title')}
        message={t('start.message')}
      />
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Section
        title={t('recent')}
        action={{
          label: t('common:actions.clear'),
          onPress: clearRecentSearches,
        }}
      >
        <RowGroup>
          {recentSearches.map(text => (
            <Row
              key={text}
              icon={Clock}
              tone="neutral"
              title={text}
              onPress={() => onSelect(text)}
            />
          ))}
        </RowGroup>
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg } });
