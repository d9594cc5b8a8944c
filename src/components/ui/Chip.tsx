import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { getFeedbackStyle } from './feedback';
import { Icon } from './Icon';
import { Text } from './Text';
import type { Action } from './types';

interface ChipProps extends Action, Pick<ViewProps, 'onLayout'> {
  /** Omit for a chip that acts as a plain button. */
  isSelected?: boolean;
  selectionRole?: 'checkbox' | 'radio';
  isDisabled?: boolean;
}

export function Chip({
  label,
  icon,
  onPress,
  isSelected,
  selectionRole = 'checkbox',
  isDisabled,
  onLayout,
}: ChipProps) {
  const { colors } = useTheme();
  const color = isSelected ? colors.textInverse : colors.text;
  const backgroundColor = isSelected ? colors.text : colors.field;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={({ pressed }) => [
        styles.target,
        getFeedbackStyle(pressed, isDisabled),
      ]}
    >
      <View style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon icon={icon} size="sm" color={color} />}
        <Text variant="label" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  pill: {
    minHeight: sizes.compactControl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
