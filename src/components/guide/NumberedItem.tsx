import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { maxFontScales, radii, spacing, useTheme } from '../../theme';
import { Text } from '../ui';

interface NumberedItemProps {
  position: number;
  children: ReactNode;
}

export function NumberedItem({ position, children }: NumberedItemProps) {
  const { tints } = useTheme();
  return (
    <View style={styles.item}>
      <View style={[styles.marker, { backgroundColor: tints.brand }]}>
        <Text
          variant="label"
          tone="brand"
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {position}
        </Text>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md },
  marker: {
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  content: { flex: 1, gap: spacing.xs, paddingTop: 1 },
});
