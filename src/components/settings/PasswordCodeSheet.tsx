import { passwordResetSchema } from '@siteroll/core/contracts/auth';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useAccount } from '../../hooks/app/useAccount';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import { CodeField } from '../auth/CodeField';
import { NewPasswordField } from '../auth/NewPasswordField';
import { FormSheet, useZodForm } from '../form';
import { Text, useToast } from '../ui';

/** Sets a password with a one-time code that has already been mailed. */
export function PasswordCodeSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation(['settings', 'auth']);
  const { email } = useAccount().user;
  const { resetPassword, requestCode } = useAuthActions();
  const showToast = useToast();
  const form = useZodForm(passwordResetSchema, {
    email,
    code: '',
    password: '',
  });

  async function handleSubmit(values: z.infer<typeof passwordResetSchema>) {
    await resetPassword(values);
    showToast({ message: t('password.saved') });
  }

  return (
    <FormSheet
      form={form}
      title={t('auth:code.title')}
      submitLabel={t('password.submit')}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <Text tone="secondary">{t('auth:code.message', { email })}</Text>
      <CodeField
        control={form.control}
        name="code"
        onComplete={() => form.setFocus('password')}
        onResend={() => requestCode({ email, purpose: 'passwordReset' })}
      />
      <NewPasswordField control={form.control} name="password" />
    </FormSheet>
  );
}
