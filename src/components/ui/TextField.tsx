import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { spacing } from '../../theme';
import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { InputFrame, type InputStateProps } from './InputFrame';
import { Text } from './Text';

export interface TextFieldProps
  extends FieldProps, InputStateProps, Omit<BaseTextInputProps, 'style'> {
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  /** A unit before or after the text, such as "$" or "days". */
  prefix?: string;
  suffix?: string;
  inputStyle?: StyleProp<TextStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  isHighlighted,
  isDisabled,
  isPassword,
  prefix,
  suffix,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const passwordProps: BaseTextInputProps = isPassword
    ? {
        secureTextEntry: !isRevealed,
        autoCapitalize: 'none',
        autoCorrect: false,
      }
    : {};

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      style={style}
    >
      <InputFrame
        isFocused={isFocused}
        isHighlighted={isHighlighted}
        isDisabled={isDisabled}
        hasError={Boolean(error)}
      >
        {prefix ? (
          <Text tone="secondary" style={styles.prefix}>
            {prefix}
          </Text>
        ) : null}
        <BaseTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          readOnly={isDisabled}
          {...passwordProps}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            inputStyle,
          ]}
        />
        {suffix ? (
          <Text tone="secondary" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            tone="neutral"
            label={
              isRevealed ? t('fields.hidePassword') : t('fields.showPassword')
            }
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, paddingHorizontal: spacing.md },
  multiline: { minHeight: 108, maxHeight: 240 },
  prefix: { marginLeft: spacing.md, marginRight: -spacing.sm },
  suffix: { marginRight: spacing.md },
});
