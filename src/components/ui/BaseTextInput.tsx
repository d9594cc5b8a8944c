import { useEffect, useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import {
  maxFontScales,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../../theme';

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input with no frame or label. The parent draws those, and the focus indicator. */
export function BaseTextInput({
  value,
  onChangeText,
  style,
  ...inputProps
}: BaseTextInputProps) {
  const { colors, scheme } = useTheme();
  // In a sheet, `value` arrives one commit after the keystroke. Rendering the stale
  // value would make the native input revert the text and move the caret.
  const [pendingText, setPendingText] = useState<string>();
  useEffect(() => setPendingText(undefined), [pendingText]);

  function handleChangeText(text: string) {
    setPendingText(text);
    onChangeText?.(text);
  }

  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.brand}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={maxFontScales.content}
      {...inputProps}
      value={value === undefined ? undefined : (pendingText ?? value)}
      onChangeText={handleChangeText}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        { color: colors.text },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // iOS misaligns a single-line input that has a line height.
  multiline: {
    lineHeight: typography.body.lineHeight,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
