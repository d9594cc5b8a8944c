import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';
import { Text } from './Text';
import { TextButton } from './TextButton';
import type { Action } from './types';

interface SectionProps {
  title: string;
  action?: Action;
  /** Omit to use the title alone as a list's section header. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Section({ title, action, children, style }: SectionProps) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.header}>
        <Text
          role="heading"
          aria-level={2}
          variant="overline"
          tone="secondary"
          style={styles.title}
        >
          {title}
        </Text>
        {action && <TextButton {...action} isCompact style={styles.action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
  },
  title: { flex: 1 },
  // The touch target overflows, so headers have the same height with or without an action.
  action: { marginVertical: -spacing.lg, marginRight: -spacing.sm },
});
