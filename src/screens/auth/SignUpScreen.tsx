import { signUpSchema, type SignUp } from '@siteroll/core/contracts/auth';
import { useEffect } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountTypeField } from '../../components/auth/AccountTypeField';
import { AuthHeading } from '../../components/auth/AuthHeading';
import {
  newPasswordInputProps,
  usernameInputProps,
} from '../../components/auth/inputProps';
import {
  ControlledTextField,
  SubmitButton,
  useSubmitHandler,
  useZodForm,
} from '../../components/form';
import { Screen, TextButton } from '../../components/ui';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import type { ScreenProps } from '../../navigation/routes';

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation(['auth', 'common']);
  const { signUp } = useAuthActions();
  const form = useZodForm(signUpSchema, {
    accountType: 'owner',
    displayName: '',
    email: '',
    password: '',
  });

  // An invite link can also arrive while this screen is open.
  const invitedEmail = route.params?.email;
  useEffect(() => {
    if (invitedEmail) {
      form.setValue('email', invitedEmail);
      form.setValue('accountType', 'member');
    }
  }, [form, invitedEmail]);

  async function startSignUp(values: SignUp) {
    await signUp(values);
    navigation.navigate('EnterCode', {
      email: values.email,
      signUpValues: values,
    });
  }
  const handleSubmit = useSubmitHandler(form, startSignUp);

  return (
    <Screen
      footer={
        <SubmitButton
          form={form}
          submitLabel={t('common:actions.continue')}
          onSubmit={startSignUp}
        />
      }
    >
      <AuthHeading title={t('signUp.title')} />
      <Controller
        control={form.control}
        name="accountType"
        render={({ field }) => (
          <AccountTypeField value={field.value} onChange={field.onChange} />
        )}
      />
      <ControlledTextField
        control={form.control}
        name="displayName"
        label={t('signUp.name')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <ControlledTextField
        {...usernameInputProps}
        control={form.control}
        name="email"
        label={t('email')}
        placeholder={t('emailPlaceholder')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <ControlledTextField
        {...newPasswordInputProps}
        control={form.control}
        name="password"
        label={t('password')}
        hint={t('passwordHint')}
        isPassword
        onSubmitEditing={handleSubmit}
      />
      <TextButton
        isCompact
        label={t('signUp.signIn')}
        onPress={() =>
          navigation.popTo('SignIn', { email: form.getValues('email') })
        }
      />
    </Screen>
  );
}
