import { passwordResetSchema } from '@siteroll/core/contracts/auth';
import { useTranslation } from 'react-i18next';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { CodeField } from '../../components/auth/CodeField';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
import {
  SubmitButton,
  useSubmitHandler,
  useZodForm,
} from '../../components/form';
import { Screen } from '../../components/ui';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import type { ScreenProps } from '../../navigation/routes';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation('auth');
  const { email } = route.params;
  const { resetPassword, requestCode } = useAuthActions();
  const form = useZodForm(passwordResetSchema, {
    email,
    code: '',
    password: '',
  });
  const handleSubmit = useSubmitHandler(form, resetPassword);

  return (
    <Screen
      footer={
        <SubmitButton
          form={form}
          submitLabel={t('reset.submit')}
          onSubmit={resetPassword}
        />
      }
    >
      <AuthHeading
        title={t('reset.title')}
        message={t('code.message', { email })}
      />
      <CodeField
        control={form.control}
        name="code"
        onComplete={() => form.setFocus('password')}
        onResend={() => requestCode({ email, purpose: 'passwordReset' })}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        onSubmitEditing={handleSubmit}
      />
    </Screen>
  );
}
