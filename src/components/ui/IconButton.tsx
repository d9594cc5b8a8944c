import {
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { overlayColors, radii, sizes, useTheme, type Tone } from '../../theme';
import { getFeedbackStyle } from './feedback';
import { Icon } from './Icon';
import type { Action } from './types';

interface IconButtonProps extends Required<Action> {
  variant?: 'plain' | 'primary' | 'secondary' | 'overlay';
  tone?: Tone;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  isDisabled,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  const toneColor = colors[tone ?? 'text'];
  const { backgroundColor, color } = {
    plain: { backgroundColor: undefined, color: toneColor },
    primary: { backgroundColor: colors.brand, color: colors.onBrand },
    secondary: { backgroundColor: colors.field, color: toneColor },
    overlay: {
      backgroundColor: overlayColors.background,
      color: overlayColors.text,
    },
  }[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        { backgroundColor },
        getFeedbackStyle(pressed, isDisabled),
        style,
      ]}
    >
      <Icon
        icon={icon}
        size={variant === 'plain' ? 'lg' : 'md'}
        color={color}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
