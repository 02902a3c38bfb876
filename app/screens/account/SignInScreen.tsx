import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { TextButton } from '@/components/Buttons/TextButton';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import type { Credentials } from '@/services/account/accountApi';

import { AccountFormScreen } from './AccountFormScreen';
import { CurrentPasswordField, EmailField } from './FormFields';
import { MergeChoiceSheet } from './MergeChoiceSheet';
import { useSignInFlow } from './useSignInFlow';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { accountApi } = useServices();
  const flow = useSignInFlow();
  const form = useAccountForm<Credentials>(
    { email: route.params?.email ?? '', password: '' },
    (credentials) => accountApi.signIn(credentials).then(flow.acceptSession),
  );

  return (
    <AccountFormScreen
      title="Welcome back"
      introduction="Sign in to bring your progress and purchases to this device."
      form={form}
      submitButton={{ label: 'Sign in' }}
    >
      <EmailField control={form.control} name="email" onDone={() => form.setFocus('password')} />
      <CurrentPasswordField control={form.control} name="password" onDone={form.submit} />
      <View style={styles.links}>
        <TextButton
          label="Forgot password?"
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
        <TextButton
          label="Create an account"
          onPress={() => navigation.replace('SignUp', { email: form.getValues('email') })}
        />
      </View>
      <MergeChoiceSheet flow={flow} />
    </AccountFormScreen>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
});
