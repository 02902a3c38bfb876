import { useSyncExternalStore } from 'react';

import { useSyncEngine } from '@/context/SyncContext';
import type { SyncStatus } from '@/domain/sync/syncStatus';

import { useProgressQuery } from '../data/useProgressQuery';

/** Returns null until the counts have loaded. */
export function useSyncStatus(): SyncStatus | null {
  const sync = useSyncEngine();
  const activity = useSyncExternalStore(sync.subscribe, sync.getActivity);
  const { data: summary } = useProgressQuery(['syncSummary'], sync.getSummary);
  return summary ? { ...summary, ...activity } : null;
}
