import { defineScreen } from '../../navigation/defineScreen';
import { EnterCodeScreen } from './EnterCodeScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export const authScreens = [
  defineScreen('SignIn', SignInScreen, 'signedOut'),
  defineScreen('SignUp', SignUpScreen, 'signedOut'),
  defineScreen('EnterCode', EnterCodeScreen, 'signedOut'),
  defineScreen('ResetPassword', ResetPasswordScreen, 'signedOut'),
];
