import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { ConfirmSheet } from '@/components/Sheets/ConfirmSheet';
import { useSessionService } from '@/context/SessionContext';
import type { Account } from '@/domain/account/account';
import { formatCount } from '@/domain/text/formatting';
import { useSyncStatus } from '@/hooks/account/useSyncStatus';
import { showSaveError, showToast } from '@/hooks/toasts';

import { SyncCard } from './SyncCard';

export function SignedInAccount({ account }: { account: Account }) {
  const navigation = useNavigation();
  const { signOut } = useSessionService();
  const status = useSyncStatus();
  const [isConfirming, setIsConfirming] = useState(false);
  const pendingCount = status?.pendingCount ?? 0;

  function confirmSignOut() {
    setIsConfirming(false);
    signOut().then(() => showToast('success', "You've signed out"), showSaveError);
  }

  return (
    <ScreenBody>
      <RowGroup>
        <ListRow icon="user" title="Signed in" subtitle={account.email} />
      </RowGroup>
      {status && <SyncCard status={status} />}
      <RowGroup>
        <ListRow
          icon="log-out"
          iconTone="neutral"
          title="Sign out"
          subtitle="Your progress stays on this device"
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          icon="trash-2"
          iconTone="danger"
          title="Delete account"
          subtitle="Remove your data from our server"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          message={
            pendingCount > 0
              ? `Your account is missing ${formatCount(pendingCount, 'change')} from this device. Everything stays here, and is backed up when you next sign in.`
              : 'Your progress and purchases stay on this device. Anything new is not backed up until you sign in again.'
          }
          confirmLabel="Sign out"
          onConfirm={confirmSignOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenBody>
  );
}
