import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes, spacing } from '../../theme';
import { CheckMark } from './CheckMark';
import { getFeedbackStyle } from './feedback';

interface CheckboxProps {
  /** The accessible name. Visible text goes in `children`. */
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  isDisabled?: boolean;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isDisabled,
  children,
  style,
}: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={({ pressed }) => [styles.target, getFeedbackStyle(pressed), style]}
    >
      <View style={getFeedbackStyle(false, isDisabled)}>
        <CheckMark isChecked={isChecked} />
      </View>
      {children ? <View style={styles.content}>{children}</View> : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  content: { flex: 1 },
});
