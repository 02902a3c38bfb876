import { useNavigation } from '@react-navigation/native';

import { ActionButton } from '@/components/Buttons/ActionButton';
import { TextButton } from '@/components/Buttons/TextButton';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenFooter } from '@/components/Layout/ScreenFooter';
import { useSessionService } from '@/context/SessionContext';
import type { Account } from '@/domain/account/account';
import { showSaveError } from '@/hooks/toasts';

export function ExpiredAccount({ account: { email } }: { account: Account }) {
  const navigation = useNavigation();
  const { signOut } = useSessionService();
  return (
    <>
      <ScreenBody>
        <EmptyState
          icon="cloud-off"
          iconTone="warning"
          title="Sync has stopped"
          message={`This device is no longer signed in to ${email}. That can happen after a password reset. Your progress is safe here, and will be backed up when you sign in again.`}
        >
          <TextButton
            label="Stay signed out"
            size="large"
            isCentered
            onPress={() => void signOut().catch(showSaveError)}
          />
        </EmptyState>
      </ScreenBody>
      <ScreenFooter
        primary={
          <ActionButton
            label="Sign in again"
            onPress={() => navigation.navigate('SignIn', { email })}
          />
        }
      />
    </>
  );
}
