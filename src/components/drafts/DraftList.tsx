import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { DraftItem } from '../../services/drafts/draftItem';
import { spacing } from '../../theme';
import { Section, Text } from '../ui';
import { DraftCard } from './DraftCard';
import { DraftThumbnail } from './DraftThumbnail';

const MAX_QUEUED_THUMBNAILS = 12;
/** Lets the last card's buttons scroll clear of a toast. */
const BOTTOM_PADDING = 88;

interface DraftListProps {
  cards: DraftItem[];
  queuedItems: DraftItem[];
}

function renderCard({ item }: { item: DraftItem }) {
  return <DraftCard item={item} />;
}

/** A FlatList, because each card has state of its own, which a recycling list would reuse. */
export function DraftList({ cards, queuedItems }: DraftListProps) {
  const { t } = useTranslation('drafts');
  const footer =
    queuedItems.length > 0 ? (
      <Section title={t('progress.queued')}>
        <View style={styles.thumbnails}>
          {queuedItems.slice(0, MAX_QUEUED_THUMBNAILS).map(item => (
            <DraftThumbnail key={item.id} item={item} />
          ))}
        </View>
      </Section>
    ) : (
      <Text variant="caption" tone="secondary" align="center">
        {t('progress.running')}
      </Text>
    );

  return (
    <FlatList
      data={cards}
      renderItem={renderCard}
      initialNumToRender={3}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: BOTTOM_PADDING,
  },
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
