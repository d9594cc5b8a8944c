import { passwordSignInSchema } from '@siteroll/core/contracts/auth';
import { emailSchema } from '@siteroll/core/contracts/fields';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usernameInputProps } from '../../components/auth/inputProps';
import { SignInHero } from '../../components/auth/SignInHero';
import {
  ControlledTextField,
  setSubmitError,
  SubmitButton,
  useSubmitHandler,
  useZodForm,
} from '../../components/form';
import { Button, Screen, TextButton } from '../../components/ui';
import { useDescribeError } from '../../hooks/app/useErrorToast';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import type { ScreenProps } from '../../navigation/routes';
import { spacing, useTheme } from '../../theme';

const codeScreens = {
  signIn: 'EnterCode',
  passwordReset: 'ResetPassword',
} as const;

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const describeError = useDescribeError();
  const { signIn, requestCode } = useAuthActions();
  const form = useZodForm(passwordSignInSchema, { email: '', password: '' });
  const handleSubmit = useSubmitHandler(form, signIn);
  const [isRequestingCode, setIsRequestingCode] = useState(false);

  const suggestedEmail = route.params?.email;
  useEffect(() => {
    if (suggestedEmail) {
      form.setValue('email', suggestedEmail);
    }
  }, [form, suggestedEmail]);

  async function handleCodeRequest(purpose: keyof typeof codeScreens) {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) {
      return;
    }
    const email = emailSchema.parse(form.getValues('email'));
    setIsRequestingCode(true);
    try {
      await requestCode({ email, purpose });
      navigation.navigate(codeScreens[purpose], { email });
    } catch (error) {
      setSubmitError(form, describeError(error));
    }
    setIsRequestingCode(false);
  }

  return (
    <Screen header={null}>
      <SignInHero />
      <ControlledTextField
        {...usernameInputProps}
        control={form.control}
        name="email"
        label={t('email')}
        placeholder={t('emailPlaceholder')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View style={styles.actions}>
        <ControlledTextField
          control={form.control}
          name="password"
          label={t('password')}
          isPassword
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={handleSubmit}
        />
        <View style={styles.links}>
          <TextButton
            isCompact
            label={t('signIn.useCode')}
            isDisabled={isRequestingCode}
            onPress={() => handleCodeRequest('signIn')}
          />
          {isRequestingCode && (
            <ActivityIndicator
              aria-label={t('signIn.sendingCode')}
              color={colors.brand}
            />
          )}
          <TextButton
            isCompact
            label={t('signIn.forgotPassword')}
            isDisabled={isRequestingCode}
            onPress={() => handleCodeRequest('passwordReset')}
          />
        </View>
        <SubmitButton
          form={form}
          submitLabel={t('signIn.submit')}
          onSubmit={signIn}
        />
        <Button
          variant="secondary"
          label={t('signIn.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.sm,
  },
});
