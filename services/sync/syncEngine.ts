import type { ProgressDatabase } from '@/database/progress/progressDatabase';
import { deleteLocalProgress, tombstoneProgress } from '@/database/progress/resetProgress';
import { selectSyncSummary, updateLastSyncedAt } from '@/database/progress/syncState';
import type { SqlExecutor } from '@/database/sqlDatabase';
import { createEmitter } from '@/domain/async/createEmitter';
import type { SyncActivity, SyncFailure } from '@/domain/sync/syncStatus';

import { exchangeRows, type SyncConnection } from './exchangeRows';
import type { SessionService, SessionState } from '../account/sessionService';
import { ApiError } from '../api/apiError';
import type { Services } from '../services';

export function createSyncEngine(
  { syncApi, clock }: Pick<Services, 'syncApi' | 'clock'>,
  database: ProgressDatabase,
  session: SessionService,
) {
  const changes = createEmitter();
  let activity: SyncActivity = { isSyncing: false, failure: null };
  let latestRun = Promise.resolve();
  let isRunQueued = false;

  function setActivity(nextActivity: SyncActivity): void {
    activity = nextActivity;
    changes.emit();
  }

  /**
   * Returns a database whose transactions fail once `state` has ended. A late reply then writes
   * nothing, and a later account's rows are never read for an earlier account's token.
   */
  function bindDatabase(state: SessionState): SyncConnection['database'] {
    function guardWork<Result>(work: (transaction: SqlExecutor) => Promise<Result>) {
      return async (transaction: SqlExecutor) => {
        if (session.getState() !== state) throw new Error('The session of this sync has ended');
        return work(transaction);
      };
    }
    return {
      read: (work) => database.read(guardWork(work)),
      write: (work) => database.write(guardWork(work)),
    };
  }

  async function runSync(): Promise<void> {
    isRunQueued = false;
    const state = session.getState();
    if (state.status !== 'signedIn') return;

    setActivity({ ...activity, isSyncing: true });
    const sessionDatabase = bindDatabase(state);
    try {
      await exchangeRows({ database: sessionDatabase, syncApi, token: state.token });
      await sessionDatabase.write((transaction) => updateLastSyncedAt(transaction, clock.getNow()));
      setActivity({ isSyncing: false, failure: null });
    } catch (error) {
      const failure = session.getState() === state ? classifyFailure(error) : null;
      setActivity({ isSyncing: false, failure });
    }
  }

  /** Never rejects. Calls made during a sync share one more, which starts when it ends. */
  function syncNow(): Promise<void> {
    if (!isRunQueued) latestRun = latestRun.then(runSync);
    isRunQueued = true;
    return latestRun;
  }

  session.subscribe(() => setActivity({ ...activity, failure: null }));

  return {
    getActivity: () => activity,
    subscribe: changes.subscribe,
    getSummary: () => selectSyncSummary(database),
    syncNow,

    /** Signed in, it resets every device of the account. Otherwise it resets only this one. */
    async resetProgress(): Promise<void> {
      const state = session.getState();
      if (state.status !== 'signedIn') return deleteLocalProgress(database);

      await syncNow();
      await tombstoneProgress(database, state.account.userId, clock.getNow());
    },
  };
}

function classifyFailure(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) return 'storage';
  return error.code === 'offline' ? 'offline' : 'server';
}

export type SyncEngine = ReturnType<typeof createSyncEngine>;
