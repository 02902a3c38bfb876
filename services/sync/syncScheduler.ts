import type { ProgressDatabase } from '@/database/progress/progressDatabase';

import type { SyncEngine } from './syncEngine';
import type { SessionService } from '../account/sessionService';
import type { Connectivity } from '../connectivity';

/** An attempt travels whole, so answers given within this time share one upload. */
export const WRITE_DELAY_MS = 10_000;
export const FIRST_RETRY_DELAY_MS = 15_000;
export const MAX_RETRY_DELAY_MS = 300_000;

export interface SyncSchedulerOptions {
  sync: SyncEngine;
  session: SessionService;
  database: ProgressDatabase;
  connectivity: Connectivity;
}

/**
 * Syncs now, at sign-in, on reconnect, shortly after a write, and after a failure. It never asks
 * whether the device is online: the request's outcome decides. Returns a function that stops it.
 */
export function startSyncScheduler(options: SyncSchedulerOptions): () => void {
  const { sync, session, database, connectivity } = options;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function scheduleCheck(delayMs: number): void {
    if (session.getState().status !== 'signedIn') return;
    timer ??= setTimeout(() => {
      timer = undefined;
      void syncIfNeeded(sync);
    }, delayMs);
  }

  function handleActivityChange(): void {
    const { isSyncing, failure } = sync.getActivity();
    if (isSyncing) return;

    cancelTimer();
    scheduleCheck(failure ? retryDelayMs : WRITE_DELAY_MS);
    retryDelayMs = failure ? Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS) : FIRST_RETRY_DELAY_MS;
  }

  const unsubscribers = [
    sync.subscribe(handleActivityChange),
    database.subscribe(() => scheduleCheck(WRITE_DELAY_MS)),
    session.subscribe(() => void sync.syncNow()),
    connectivity.subscribeToReconnect(() => void sync.syncNow()),
  ];
  void sync.syncNow();

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    cancelTimer();
  };
}

/** A sync's own writes leave nothing pending, so they do not start another. */
export async function syncIfNeeded(sync: SyncEngine): Promise<void> {
  const summary = await sync.getSummary().catch(() => null);
  const { isSyncing, failure } = sync.getActivity();
  if (!isSyncing && (failure !== null || summary?.pendingCount !== 0)) await sync.syncNow();
}
