import { Screen } from '@/components/Layout/Screen';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { useSession } from '@/context/SessionContext';

import { ExpiredAccount } from './ExpiredAccount';
import { SignedInAccount } from './SignedInAccount';
import { SignedOutAccount } from './SignedOutAccount';

export function AccountScreen() {
  const session = useSession();
  return (
    <Screen>
      <ScreenHeader title="Account" />
      {session.status === 'signedOut' && <SignedOutAccount />}
      {session.status === 'signedIn' && <SignedInAccount account={session.account} />}
      {session.status === 'expired' && <ExpiredAccount account={session.account} />}
    </Screen>
  );
}
