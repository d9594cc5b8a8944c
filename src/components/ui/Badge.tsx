import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  overlayColors,
  radii,
  spacing,
  useTheme,
  type Tone,
} from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import type { IconComponent } from './types';

interface BadgeProps {
  label: string;
  /** `overlay` is for a badge on a photo. */
  tone?: Tone | 'overlay';
  icon?: IconComponent;
  /** Keeps the width constant while the digits of a timer change. */
  isTabular?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  isTabular,
  style,
}: BadgeProps) {
  const { colors, tints } = useTheme();
  const isOverlay = tone === 'overlay';
  const color = isOverlay ? overlayColors.text : colors[tone];
  const backgroundColor = isOverlay ? overlayColors.background : tints[tone];
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon icon={icon} size="xs" color={color} />}
        <Text
          variant="small"
          weight="semibold"
          isTabular={isTabular}
          numberOfLines={isOverlay ? 1 : 2}
          style={[styles.label, { color }]}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill at its content width inside a column.
  container: { flexDirection: 'row' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
});
