import type { ScreenProps } from '@/app/navigation/stack';
import { useServices } from '@/context/ServicesContext';
import { useAccountForm } from '@/hooks/account/useAccountForm';

import { AccountFormScreen } from './AccountFormScreen';
import { NewPasswordField, ResetCodeField } from './FormFields';
import { MergeChoiceSheet } from './MergeChoiceSheet';
import { ResendCodeButton } from './ResendCodeButton';
import { useSignInFlow } from './useSignInFlow';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { email } = route.params;
  const { accountApi } = useServices();
  const flow = useSignInFlow();
  const form = useAccountForm<{ code: string; password: string }>(
    { code: '', password: '' },
    (values) => accountApi.confirmPasswordReset({ ...values, email }).then(flow.acceptSession),
  );

  return (
    <AccountFormScreen
      title="Check your email"
      introduction={`If ${email} has an account, we've sent it a code. It works for 15 minutes.`}
      form={form}
      submitButton={{ label: 'Set new password' }}
    >
      <ResetCodeField control={form.control} name="code" onDone={() => form.setFocus('password')} />
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        onDone={form.submit}
      />
      <ResendCodeButton email={email} />
      <MergeChoiceSheet flow={flow} />
    </AccountFormScreen>
  );
}
