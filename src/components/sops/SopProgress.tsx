import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ProgressBar, Text } from '../ui';

interface SopProgressProps {
  checkedCount: number;
  stepCount: number;
}

export function SopProgress({ checkedCount, stepCount }: SopProgressProps) {
  const { t } = useTranslation('sops');
  const isComplete = checkedCount === stepCount;
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar
          label={t('progress.label')}
          value={checkedCount}
          maximum={stepCount}
        />
      </View>
      <Text variant="label" tone={isComplete ? 'brand' : 'secondary'} isTabular>
        {isComplete
          ? t('progress.complete')
          : t('progress.partial', { checkedCount, stepCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
});
