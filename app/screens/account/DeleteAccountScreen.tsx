import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { ScreenProps } from '@/app/navigation/stack';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { useSession, useSessionService } from '@/context/SessionContext';
import { validateDeletionPhrase } from '@/domain/account/credentials';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { showToast } from '@/hooks/toasts';

import { AccountFormScreen } from './AccountFormScreen';
import { DeletionPhraseField } from './FormFields';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const sessionService = useSessionService();
  const session = useSession();
  // Kept while the screen slides away after the deletion.
  const [email] = useState(session.status === 'signedOut' ? 'your account' : session.account.email);
  const form = useAccountForm<{ phrase: string }>({ phrase: '' }, async () => {
    await sessionService.deleteAccount();
    showToast('success', 'Your account has been deleted');
  });
  const phrase = useWatch({ control: form.control, name: 'phrase' });

  useEffect(() => {
    if (session.status !== 'signedIn') navigation.goBack();
  }, [session.status, navigation]);

  return (
    <AccountFormScreen
      title="Delete your account"
      introduction={`This deletes ${email} for good. It can't be undone.`}
      form={form}
      submitButton={{
        label: 'Delete my account',
        variant: 'danger',
        disabled: validateDeletionPhrase(phrase) !== undefined,
      }}
    >
      <RowGroup>
        <ListRow
          icon="trash-2"
          iconTone="danger"
          title="Deleted from our server"
          subtitle="Your email address, password and backed-up progress. All your devices are signed out."
        />
        <ListRow
          icon="smartphone"
          title="Kept on this device"
          subtitle="Your progress and unlocked modules. To move a purchase to a new phone, you'll need its payment reference."
        />
      </RowGroup>
      <DeletionPhraseField control={form.control} name="phrase" onDone={form.submit} />
    </AccountFormScreen>
  );
}
