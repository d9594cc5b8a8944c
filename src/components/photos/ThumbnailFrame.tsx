import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radii, useTheme } from '../../theme';
import { getFeedbackStyle } from '../ui';

export interface ThumbnailFrameProps {
  /** The side of a square. Without it, `style` sets the size. */
  size?: number;
  /** The accessible name. Required with `onPress`. */
  label?: string;
  /** Makes the frame a checkbox instead of a button. */
  isChecked?: boolean;
  onPress?(): void;
  onLongPress?(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function ThumbnailFrame({
  size,
  label,
  isChecked,
  onPress,
  onLongPress,
  style,
  children,
}: ThumbnailFrameProps) {
  const { colors } = useTheme();
  const frameStyle = [
    styles.frame,
    { width: size, height: size, backgroundColor: colors.field },
    style,
  ];
  if (!onPress) {
    return (
      <View
        accessible={label !== undefined}
        role={label ? 'img' : undefined}
        aria-label={label}
        style={frameStyle}
      >
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={({ pressed }) => [frameStyle, getFeedbackStyle(pressed)]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.field, overflow: 'hidden' },
});
