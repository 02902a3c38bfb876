import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/colors';
import type { SyncPhase } from '@/domain/sync/syncStatus';

export const SYNC_APPEARANCE: Record<SyncPhase, { icon: IconName; tone: Tone }> = {
  syncing: { icon: 'refresh-cw', tone: 'primary' },
  waiting: { icon: 'upload-cloud', tone: 'primary' },
  failed: { icon: 'cloud-off', tone: 'warning' },
  synced: { icon: 'check-circle', tone: 'success' },
};
