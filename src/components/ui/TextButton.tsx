import {
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { maxFontScales, sizes, spacing, type Tone } from '../../theme';
import { getFeedbackStyle } from './feedback';
import { Icon } from './Icon';
import { Text } from './Text';
import type { Action, IconComponent } from './types';

interface TextButtonProps extends Action {
  tone?: Tone;
  trailingIcon?: IconComponent;
  isCompact?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  icon,
  trailingIcon,
  onPress,
  tone = 'brand',
  isCompact,
  isDisabled,
  'aria-label': accessibleName = label,
  style,
}: TextButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        getFeedbackStyle(pressed, isDisabled),
        style,
      ]}
    >
      {icon && <Icon icon={icon} size="sm" tone={tone} />}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        tone={tone}
        weight={tone === 'neutral' ? 'medium' : 'semibold'}
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size="sm" tone={tone} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  label: { flexShrink: 1 },
});
