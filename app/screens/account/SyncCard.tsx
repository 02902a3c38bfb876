import { ActionButton } from '@/components/Buttons/ActionButton';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { Notice } from '@/components/Feedback/Notice';
import { useAnnouncement } from '@/components/Feedback/useAnnouncement';
import { useServices } from '@/context/ServicesContext';
import { useSyncEngine } from '@/context/SyncContext';
import {
  describeLastSync,
  describeSyncStatus,
  getSyncPhase,
  type SyncStatus,
} from '@/domain/sync/syncStatus';
import { formatCount } from '@/domain/text/formatting';
import { FAILURE_MESSAGES } from '@/hooks/account/accountMessages';

import { SYNC_APPEARANCE } from './syncAppearance';

export function SyncCard({ status }: { status: SyncStatus }) {
  const { clock } = useServices();
  const { syncNow } = useSyncEngine();
  const { isSyncing, failure, lastSyncedAt, rejectedCount } = status;
  const { icon, tone } = SYNC_APPEARANCE[getSyncPhase(status)];
  const title = describeSyncStatus(status);
  useAnnouncement(title);

  return (
    <EmptyState
      icon={icon}
      iconTone={tone}
      title={title}
      message={describeLastSync(lastSyncedAt, clock.getNow())}
    >
      {failure !== null && (
        <Notice
          tone="warning"
          icon={failure === 'offline' ? 'wifi-off' : 'alert-circle'}
          message={FAILURE_MESSAGES[failure]}
          isAnnounced
        />
      )}
      {rejectedCount > 0 && (
        <Notice
          tone="warning"
          icon="alert-circle"
          message={`Our server couldn't accept ${formatCount(rejectedCount, 'change')}. Nothing is lost from this device, and the rest is backed up. Please tell us through Contact.`}
        />
      )}
      <ActionButton
        label="Sync now"
        icon="refresh-cw"
        variant="secondary"
        busy={isSyncing}
        onPress={() => void syncNow()}
      />
    </EmptyState>
  );
}
