import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PreparationState } from '../../services/photos/preparePhotos';
import { sizes, spacing } from '../../theme';
import { ProgressBar, Text } from '../ui';

export function PreparationProgress({
  progress,
}: {
  progress: PreparationState | null;
}) {
  const { t } = useTranslation('photos');
  if (!progress) {
    return null;
  }
  const label = t('picking.progress', {
    number: progress.index + 1,
    total: progress.count,
  });
  return (
    <View style={styles.container}>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <ProgressBar
        label={label}
        value={progress.index}
        maximum={progress.count}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: sizes.control,
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
