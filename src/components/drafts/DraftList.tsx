import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import type { DraftItem } from '../../services/drafts/draftItem';
import { radii, spacing, useTheme } from '../../theme';
import { Card } from '../ui';
import { DraftCard } from './DraftCard';
import { THUMBNAIL_SIZE } from './DraftCardHeader';

interface DraftListProps {
  cards: DraftItem[];
  isRunning: boolean;
}

function SkeletonCard() {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.field };
  return (
    <Card aria-hidden style={styles.skeleton}>
      <View style={[styles.thumbnail, fill]}>
        <ActivityIndicator color={colors.textSecondary} />
      </View>
      <View style={styles.lines}>
        <View style={[styles.line, fill]} />
        <View style={[styles.line, styles.shortLine, fill]} />
      </View>
    </Card>
  );
}

function renderCard({ item }: { item: DraftItem }) {
  return <DraftCard item={item} />;
}

/** A FlatList, because each card has state of its own, which a recycling list would reuse. */
export function DraftList({ cards, isRunning }: DraftListProps) {
  return (
    <FlatList
      data={cards}
      renderItem={renderCard}
      initialNumToRender={3}
      ListFooterComponent={isRunning ? SkeletonCard : null}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
  },
  skeleton: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  lines: { flex: 1, gap: spacing.md },
  line: { height: spacing.lg, borderRadius: radii.round },
  shortLine: { width: '40%' },
});
