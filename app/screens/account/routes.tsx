import { Stack, type ScreenPaths } from '@/app/navigation/stack';

import { AccountScreen } from './AccountScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

/** `email` carries what the learner has typed from one form to the next. */
export type AccountParamList = {
  Account: undefined;
  SignIn: { email?: string } | undefined;
  SignUp: { email?: string } | undefined;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { email: string };
  DeleteAccount: undefined;
};

export const accountPaths: ScreenPaths = {
  Account: 'account',
  SignIn: 'account/sign-in',
  SignUp: 'account/sign-up',
};

export const accountScreens = (
  <>
    <Stack.Screen name="Account" getComponent={() => AccountScreen} />
    <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
    <Stack.Screen name="SignUp" getComponent={() => SignUpScreen} />
    <Stack.Screen name="ForgotPassword" getComponent={() => ForgotPasswordScreen} />
    <Stack.Screen name="ResetPassword" getComponent={() => ResetPasswordScreen} />
    <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
  </>
);
