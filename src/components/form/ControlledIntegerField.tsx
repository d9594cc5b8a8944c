import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../ui';
import { parseIntegerInput } from './parseIntegerInput';
import type { ControlledProps } from './types';

/** Binds a numeric form value, so the contract's number schema validates it directly. */
export function ControlledIntegerField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: ControlledProps<TextFieldProps, Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [typedText, setTypedText] = useState('');
  // The two differ after the form sets the value itself, as on a reset.
  const isTypedTextCurrent = Object.is(
    parseIntegerInput(typedText),
    field.value,
  );
  const isTypeError = fieldState.error?.type === 'invalid_type';

  function handleChangeText(text: string) {
    setTypedText(text);
    field.onChange(parseIntegerInput(text));
  }

  return (
    <TextField
      inputMode="numeric"
      {...inputProps}
      ref={field.ref}
      value={isTypedTextCurrent ? typedText : String(field.value ?? '')}
      onChangeText={handleChangeText}
      onBlur={field.onBlur}
      error={isTypeError ? t('fields.enterInteger') : fieldState.error?.message}
    />
  );
}
