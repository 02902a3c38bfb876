import { isSameDay } from 'date-fns/isSameDay';

import { formatDateTime, formatTime } from '../text/dateFormatting';
import { formatCount } from '../text/formatting';

export type SyncFailure = 'offline' | 'server' | 'storage';

export interface SyncActivity {
  isSyncing: boolean;
  /** Why the latest sync failed, or null if it succeeded. */
  failure: SyncFailure | null;
}

export interface SyncSummary {
  lastSyncedAt: number | null;
  pendingCount: number;
  rejectedCount: number;
}

export type SyncStatus = SyncActivity & SyncSummary;

export type SyncPhase = 'syncing' | 'waiting' | 'failed' | 'synced';

export function getSyncPhase(status: SyncStatus): SyncPhase {
  if (status.isSyncing) return 'syncing';
  if (status.failure !== null || status.rejectedCount > 0) return 'failed';
  return status.pendingCount > 0 || status.lastSyncedAt === null ? 'waiting' : 'synced';
}

export function describeSyncStatus(status: SyncStatus): string {
  const phase = getSyncPhase(status);
  if (phase === 'syncing') return 'Syncing…';
  if (phase === 'synced') return 'Progress backed up';
  if (status.pendingCount > 0) return `${formatCount(status.pendingCount, 'change')} waiting`;
  return phase === 'failed' ? "Couldn't sync" : 'Waiting to sync';
}

export function describeLastSync(lastSyncedAt: number | null, now: number): string {
  if (lastSyncedAt === null) return 'Not synced yet';
  return isSameDay(lastSyncedAt, now)
    ? `Last synced today at ${formatTime(lastSyncedAt)}`
    : `Last synced ${formatDateTime(lastSyncedAt)}`;
}
