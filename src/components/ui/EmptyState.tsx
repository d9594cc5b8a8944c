import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme, type Tone } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import type { Action, IconComponent } from './types';

export interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
  /** Further controls under the action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'neutral',
  title,
  message,
  action,
  children,
}: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={[styles.circle, { backgroundColor: colors.card }]}>
        <Icon icon={icon} size="xl" tone={tone} />
      </View>
      <Text role="heading" aria-level={2} variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
    paddingBottom: spacing.xxl * 2,
  },
  circle: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.round,
  },
  message: { maxWidth: 340 },
  action: { minWidth: 160, marginTop: spacing.lg },
});
