import {
  passwordChangeSchema,
  type PasswordChange,
} from '@siteroll/core/contracts/account';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/app/useAccount';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import { useAccountActions } from '../../hooks/settings/useAccountActions';
import { NewPasswordField } from '../auth/NewPasswordField';
import { ControlledTextField, FormSheet, useZodForm } from '../form';
import { TextButton, useToast } from '../ui';

interface PasswordSheetProps {
  onCodeSent(): void;
  onClose(): void;
}

export function PasswordSheet({ onCodeSent, onClose }: PasswordSheetProps) {
  const { t } = useTranslation('settings');
  const { email } = useAccount().user;
  const { changePassword } = useAccountActions();
  const { requestCode } = useAuthActions();
  const showToast = useToast();
  const form = useZodForm(passwordChangeSchema, {
    currentPassword: '',
    newPassword: '',
  });
  const codeRequest = useMutation({
    mutationFn: requestCode,
    onError: useErrorToast(),
  });

  async function handleSubmit(passwords: PasswordChange) {
    await changePassword(passwords);
    showToast({ message: t('password.saved') });
  }

  return (
    <FormSheet
      form={form}
      title={t('password.sheetTitle')}
      submitLabel={t('password.submit')}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <ControlledTextField
        control={form.control}
        name="currentPassword"
        label={t('password.current')}
        autoComplete="current-password"
        isPassword
      />
      <NewPasswordField control={form.control} name="newPassword" />
      <TextButton
        label={t('password.useCode')}
        isDisabled={codeRequest.isPending}
        onPress={() =>
          codeRequest.mutate(
            { email, purpose: 'passwordReset' },
            { onSuccess: onCodeSent },
          )
        }
      />
    </FormSheet>
  );
}
