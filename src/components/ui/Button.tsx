import { useContext } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { IsInButtonRowContext } from './ButtonRow';
import { getFeedbackStyle } from './feedback';
import { Icon } from './Icon';
import { Text } from './Text';
import type { Action } from './types';

/** In a narrower window, buttons that share a row drop their icons to fit their labels. */
const MIN_WINDOW_WIDTH_FOR_ROW_ICONS = 375;

export interface ButtonProps extends Action {
  variant?: 'primary' | 'secondary' | 'danger';
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps) {
  const { colors, tints } = useTheme();
  const isFlexible = useContext(IsInButtonRowContext) && !isCompact;
  const isNarrow = useWindowDimensions().width < MIN_WINDOW_WIDTH_FOR_ROW_ICONS;
  const visibleIcon = isFlexible && isNarrow ? undefined : icon;
  const { backgroundColor, color } = {
    primary: { backgroundColor: colors.brand, color: colors.onBrand },
    secondary: { backgroundColor: colors.field, color: colors.text },
    danger: { backgroundColor: tints.danger, color: colors.danger },
  }[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        isFlexible && styles.flexibleTarget,
        getFeedbackStyle(pressed, isDisabled),
        style,
      ]}
    >
      <View
        style={[
          styles.pill,
          isCompact && styles.compactPill,
          isFlexible && styles.flexiblePill,
          { backgroundColor },
        ]}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          visibleIcon && (
            <Icon
              icon={visibleIcon}
              size={isCompact ? 'sm' : 'button'}
              color={color}
            />
          )
        )}
        <Text
          variant={isCompact ? 'label' : 'button'}
          align="center"
          style={[styles.label, { color }]}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  flexibleTarget: { flex: 1 },
  pill: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  compactPill: { minHeight: sizes.compactControl, paddingHorizontal: 14 },
  flexiblePill: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
