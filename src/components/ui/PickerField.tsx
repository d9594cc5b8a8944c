import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { getFeedbackStyle } from './feedback';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputFrame, type InputStateProps } from './InputFrame';
import { Text } from './Text';
import type { IconComponent } from './types';

export interface PickerAppearanceProps extends FieldProps, InputStateProps {
  placeholder?: string;
}

interface PickerFieldProps extends PickerAppearanceProps {
  valueLabel?: string;
  icon?: IconComponent;
  onPress(): void;
  /** Adds a clear button while the field has a value. */
  onClear?(): void;
}

/** A field that shows a value and opens a picker when pressed. */
export function PickerField({
  valueLabel,
  placeholder,
  icon = ChevronDown,
  onPress,
  onClear,
  isHighlighted,
  isDisabled,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const { label, hint, error } = fieldProps;
  const text = valueLabel ?? placeholder ?? t('fields.choose');
  const canClear =
    onClear !== undefined && valueLabel !== undefined && !isDisabled;

  return (
    <Field {...fieldProps}>
      <InputFrame
        isHighlighted={isHighlighted}
        isDisabled={isDisabled}
        hasError={Boolean(error)}
      >
        <Pressable
          role="button"
          aria-label={t('fields.labelWithValue', { label, value: text })}
          accessibilityHint={error ?? hint}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={({ pressed }) => [styles.button, getFeedbackStyle(pressed)]}
        >
          <Text
            tone={valueLabel === undefined ? 'secondary' : undefined}
            numberOfLines={2}
            style={styles.value}
          >
            {text}
          </Text>
          {!canClear && !isDisabled && (
            <Icon icon={icon} size="button" tone="neutral" />
          )}
        </Pressable>
        {canClear && (
          <IconButton
            icon={X}
            tone="neutral"
            label={t('fields.clear', { label })}
            onPress={onClear}
          />
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
