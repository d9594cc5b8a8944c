import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';

export const BUBBLE_MAX_WIDTH = '90%';

interface BubbleProps {
  author: 'user' | 'assistant';
  children: ReactNode;
}

export function Bubble({ author, children }: BubbleProps) {
  const { colors } = useTheme();
  const backgroundColor = author === 'user' ? colors.info : colors.card;
  return (
    <View style={[styles.bubble, styles[author], { backgroundColor }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: BUBBLE_MAX_WIDTH,
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.sheet,
  },
  user: {
    alignSelf: 'flex-end',
    paddingVertical: spacing.sm,
    borderBottomRightRadius: spacing.xs,
  },
  assistant: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
});
