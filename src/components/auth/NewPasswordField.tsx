import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledTextField, type ControlledProps } from '../form';
import { newPasswordInputProps } from './inputProps';

export function NewPasswordField<Values extends FieldValues, Output>(
  props: ControlledProps<{ onSubmitEditing?(): void }, Values, Output>,
) {
  const { t } = useTranslation('auth');
  return (
    <ControlledTextField
      {...newPasswordInputProps}
      {...props}
      label={t('reset.newPassword')}
      hint={t('passwordHint')}
      isPassword
    />
  );
}
