import { Pressable, StyleSheet } from 'react-native';
import { maxFontScales, spacing } from '../../theme';
import { getFeedbackStyle, IconWell, Text, type Action } from '../ui';

interface ToolButtonProps extends Required<Action> {
  /** Makes the control a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function ToolButton({
  label,
  icon,
  isSelected,
  isDisabled,
  onPress,
}: ToolButtonProps) {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        getFeedbackStyle(pressed, isDisabled),
      ]}
    >
      <IconWell icon={icon} tone={isSelected ? 'brand' : 'neutral'} />
      <Text
        variant="small"
        tone={isSelected ? 'brand' : 'secondary'}
        weight={isSelected ? 'bold' : 'regular'}
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
