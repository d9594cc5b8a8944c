import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon, Text } from '../ui';

export function TodoListHeader({ openCount }: { openCount: number }) {
  const { t } = useTranslation('todos');
  return (
    <View style={styles.header}>
      <View style={styles.line}>
        <Text variant="display">
          {openCount > 0 ? t('remaining', { count: openCount }) : t('allDone')}
        </Text>
        {openCount === 0 && <Icon icon={CircleCheck} size="lg" tone="brand" />}
      </View>
      <View style={styles.line}>
        <Icon icon={Lock} size="xs" tone="neutral" />
        <Text variant="caption" tone="secondary" style={styles.caption}>
          {t('privacy')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1 },
});
