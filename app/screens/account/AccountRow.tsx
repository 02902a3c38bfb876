import { useNavigation } from '@react-navigation/native';

import { ListRow, type ListRowProps } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { useSession } from '@/context/SessionContext';
import { describeSyncStatus, getSyncPhase, type SyncStatus } from '@/domain/sync/syncStatus';
import { useSyncStatus } from '@/hooks/account/useSyncStatus';
import type { SessionState } from '@/services/account/sessionService';

import { SYNC_APPEARANCE } from './syncAppearance';

export function AccountRow() {
  const navigation = useNavigation();
  const appearance = getRowAppearance(useSession(), useSyncStatus());
  return (
    <RowGroup>
      <ListRow title="Account" {...appearance} onPress={() => navigation.navigate('Account')} />
    </RowGroup>
  );
}

function getRowAppearance(
  session: SessionState,
  status: SyncStatus | null,
): Pick<ListRowProps, 'icon' | 'iconTone' | 'subtitle'> {
  if (session.status === 'signedOut') {
    return { icon: 'upload-cloud', subtitle: 'Sign in to back up progress' };
  }
  if (session.status === 'expired') {
    return { icon: 'cloud-off', iconTone: 'warning', subtitle: 'Sign in again to keep syncing' };
  }
  if (!status) return { icon: 'user', subtitle: 'Signed in' };

  const { icon, tone } = SYNC_APPEARANCE[getSyncPhase(status)];
  return { icon, iconTone: tone, subtitle: describeSyncStatus(status) };
}
