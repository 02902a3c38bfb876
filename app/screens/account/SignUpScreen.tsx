import type { ScreenProps } from '@/app/navigation/stack';
import { TextButton } from '@/components/Buttons/TextButton';
import { Notice } from '@/components/Feedback/Notice';
import { useServices } from '@/context/ServicesContext';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import type { Credentials } from '@/services/account/accountApi';

import { AccountFormScreen } from './AccountFormScreen';
import { EmailField, NewPasswordField } from './FormFields';
import { MergeChoiceSheet } from './MergeChoiceSheet';
import { useSignInFlow } from './useSignInFlow';

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>) {
  const { accountApi } = useServices();
  const flow = useSignInFlow();
  const form = useAccountForm<Credentials>(
    { email: route.params?.email ?? '', password: '' },
    (credentials) => accountApi.signUp(credentials).then(flow.acceptSession),
  );

  return (
    <AccountFormScreen
      title="Create an account"
      introduction="It's free, and keeps your progress safe if you lose or change your phone."
      form={form}
      submitButton={{ label: 'Create account' }}
    >
      <EmailField control={form.control} name="email" onDone={() => form.setFocus('password')} />
      <NewPasswordField
        control={form.control}
        name="password"
        label="Password"
        onDone={form.submit}
      />
      <Notice
        icon="shield"
        message="We use your email only to sign you in and reset your password. You can delete your account at any time."
      />
      <TextButton
        label="Have an account? Sign in"
        isCentered
        onPress={() => navigation.replace('SignIn', { email: form.getValues('email') })}
      />
      <MergeChoiceSheet flow={flow} />
    </AccountFormScreen>
  );
}
