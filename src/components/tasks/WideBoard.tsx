import { taskStates } from '@siteroll/core/tasks/states';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon, Text } from '../ui';
import { stateAppearances } from './appearance';
import type { BoardLayoutProps } from './boardLayout';

/** All columns side by side. */
export function WideBoard({
  filterBar,
  countTasks,
  renderColumn,
}: BoardLayoutProps) {
  const { t, i18n } = useTranslation('tasks');
  return (
    <>
      {filterBar}
      <View style={styles.columns}>
        {taskStates.map(state => (
          <View key={state} style={styles.column}>
            <View style={styles.header}>
              <Icon {...stateAppearances[state]} size="sm" />
              <Text
                role="heading"
                aria-level={2}
                variant="label"
                style={styles.title}
              >
                {t(`states.${state}`)}
              </Text>
              <Text variant="label" tone="secondary" isTabular>
                {countTasks(state)?.toLocaleString(i18n.language)}
              </Text>
            </View>
            {renderColumn(state)}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  column: { flex: 1, gap: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
  },
  title: { flexShrink: 1 },
});
