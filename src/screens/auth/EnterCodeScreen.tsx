import { oneTimeCodeSchema } from '@siteroll/core/contracts/auth';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { CodeField } from '../../components/auth/CodeField';
import {
  SubmitButton,
  useSubmitHandler,
  useZodForm,
} from '../../components/form';
import { Screen } from '../../components/ui';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import type { ScreenProps } from '../../navigation/routes';

const codeFormSchema = z.object({ code: oneTimeCodeSchema });

/** Finishes a sign-up when the route has `signUpValues`, and otherwise a sign-in. */
export function EnterCodeScreen({ route }: ScreenProps<'EnterCode'>) {
  const { t } = useTranslation(['auth', 'common']);
  const { email, signUpValues } = route.params;
  const { signUp, signIn, requestCode } = useAuthActions();
  const form = useZodForm(codeFormSchema, { code: '' });

  const resendCode = () =>
    signUpValues ? signUp(signUpValues) : requestCode({ email });
  const submitCode = ({ code }: { code: string }) =>
    signUpValues ? signUp({ ...signUpValues, code }) : signIn({ email, code });
  const handleSubmit = useSubmitHandler(form, submitCode);

  return (
    <Screen
      footer={
        <SubmitButton
          form={form}
          submitLabel={t('common:actions.continue')}
          onSubmit={submitCode}
        />
      }
    >
      <AuthHeading
        title={t('code.title')}
        message={t('code.message', { email })}
      />
      <CodeField
        control={form.control}
        name="code"
        onComplete={handleSubmit}
        onResend={resendCode}
      />
    </Screen>
  );
}
