import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { fontFamilies, spacing, typography } from '../../theme';
import type { ControlledProps } from '../form';
import { TextButton, TextField, useToast } from '../ui';

const CODE_LENGTH = 6;

interface CodeFieldProps {
  /** Called when the last digit is typed, pasted or autofilled. */
  onComplete(): void;
  onResend(): Promise<void>;
}

export function CodeField<Values extends FieldValues, Output>({
  control,
  name,
  onComplete,
  onResend,
}: ControlledProps<CodeFieldProps, Values, Output>) {
  const { t } = useTranslation('auth');
  const showToast = useToast();
  const showError = useErrorToast();
  const { field, fieldState } = useController({ control, name });
  const [isResending, setIsResending] = useState(false);

  async function handleResend() {
    setIsResending(true);
    try {
      await onResend();
      showToast({ message: t('code.resent') });
      field.onChange('');
    } catch (error) {
      showError(error);
    }
    setIsResending(false);
  }

  // `maxLength` would cut a pasted "123 456" before the space is removed.
  function handleChangeText(text: string) {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    const isNewCode = code.length === CODE_LENGTH && code !== field.value;
    field.onChange(code);
    if (isNewCode) {
      onComplete();
    }
  }

  return (
    <View>
      <TextField
        ref={field.ref}
        label={t('code.label')}
        value={field.value}
        onChangeText={handleChangeText}
        error={fieldState.error?.message}
        autoFocus
        autoComplete="one-time-code"
        keyboardType="number-pad"
        inputStyle={styles.input}
      />
      <TextButton
        isCompact
        label={t('code.resend')}
        isDisabled={isResending}
        onPress={handleResend}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 64,
    fontFamily: fontFamilies.bold,
    fontSize: typography.display.fontSize,
    fontVariant: ['tabular-nums'],
    letterSpacing: spacing.md,
    textAlign: 'center',
  },
});
