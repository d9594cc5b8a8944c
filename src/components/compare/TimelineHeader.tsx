import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pairSides, type PairSide } from '../../services/compare/photoPair';
import { spacing } from '../../theme';
import { Text } from '../ui';
import { RadioChips } from '../ui/RadioChips';

interface TimelineHeaderProps {
  dayCount: number;
  /** The photo that a choice in the timeline replaces. */
  activeSide: PairSide;
  onSideChange(side: PairSide): void;
}

export function TimelineHeader({
  dayCount,
  activeSide,
  onSideChange,
}: TimelineHeaderProps) {
  const { t } = useTranslation('compare');
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" aria-level={2} variant="bodyStrong">
          {t('daysApart', { count: dayCount })}
        </Text>
        <Text variant="caption" tone="secondary">
          {t(`pickHints.${activeSide}`)}
        </Text>
      </View>
      <RadioChips
        label={t('activeSide')}
        options={pairSides.map(side => ({
          value: side,
          label: t(`sides.${side}`),
        }))}
        value={activeSide}
        onChange={onSideChange}
        style={styles.chips}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flexGrow: 1 },
  chips: { columnGap: spacing.xs },
});
