import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, typography, useTheme } from '../../theme';
import { RowGroup } from '../ui';

/** Reserves the height of two-line rows while they load. */
export function SkeletonRows({ rowCount }: { rowCount: number }) {
  const { t } = useTranslation();
  const fillStyle = { backgroundColor: useTheme().colors.field };
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_value, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.icon, fillStyle]} />
            <View style={styles.lines}>
              <View style={[styles.title, fillStyle]} />
              <View style={[styles.subtitle, fillStyle]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  icon: {
    width: sizes.iconWell,
    height: sizes.iconWell,
    borderRadius: radii.field,
  },
  lines: {
    flex: 1,
    height: typography.bodyStrong.lineHeight + typography.caption.lineHeight,
    justifyContent: 'space-around',
  },
  title: { width: '70%', height: spacing.md, borderRadius: radii.round },
  subtitle: { width: '40%', height: spacing.sm, borderRadius: radii.round },
});
