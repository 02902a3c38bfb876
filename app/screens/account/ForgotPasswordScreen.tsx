import type { ScreenProps } from '@/app/navigation/stack';
import { useServices } from '@/context/ServicesContext';
import { RESET_CODE_LENGTH } from '@/domain/account/credentials';
import { useAccountForm } from '@/hooks/account/useAccountForm';

import { AccountFormScreen } from './AccountFormScreen';
import { EmailField } from './FormFields';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const { accountApi } = useServices();
  const form = useAccountForm<{ email: string }>(
    { email: route.params?.email ?? '' },
    async ({ email }) => {
      await accountApi.requestPasswordReset(email);
      if (navigation.isFocused()) navigation.navigate('ResetPassword', { email: email.trim() });
    },
  );

  return (
    <AccountFormScreen
      title="Reset your password"
      introduction={`Enter your account's email address and we'll send you a ${RESET_CODE_LENGTH}-digit code.`}
      form={form}
      submitButton={{ label: 'Send code' }}
    >
      <EmailField control={form.control} name="email" isLastField onDone={form.submit} />
    </AccountFormScreen>
  );
}
