import type { TextInputProps } from 'react-native';

export const emailInputProps = {
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

/** iOS pairs a saved password with the `username` field, not with an `emailAddress` field. */
export const usernameInputProps = {
  ...emailInputProps,
  autoComplete: 'email',
  textContentType: 'username',
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies TextInputProps;

export const newPasswordInputProps = {
  autoComplete: 'new-password',
  passwordRules: 'minlength: 8;',
  returnKeyType: 'go',
} satisfies TextInputProps;
