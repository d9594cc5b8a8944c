import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { pairSides, type PhotoPair } from '../../services/compare/photoPair';
import { spacing } from '../../theme';
import { Card, Text } from '../ui';

/** At the default font scale. A shorter window gives the space to the photos. */
const MIN_WINDOW_HEIGHT = 740;

export function PairCaptions({ pair }: { pair: PhotoPair }) {
  const { t } = useTranslation(['compare', 'photos']);
  const { height, fontScale } = useWindowDimensions();
  if (height < MIN_WINDOW_HEIGHT * fontScale) {
    return null;
  }
  return (
    <View style={styles.row}>
      {pairSides.map(side => (
        <Card key={side} style={styles.card}>
          <Text variant="overline" tone="secondary">
            {t(`sides.${side}`)}
          </Text>
          <Text variant="label" numberOfLines={2}>
            {pair[side].caption || t('photos:viewer.noCaption')}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {pair[side].uploaderName}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  card: { flex: 1, gap: 2 },
});
