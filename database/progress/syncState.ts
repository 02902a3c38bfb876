import type { SyncSummary } from '@/domain/sync/syncStatus';

import type { SqlExecutor } from '../sqlDatabase';

export const SYNCED_TABLES = ['attempts', 'marks'] as const;

/** The values of `is_pending`. Every local edit writes `pending`, which retries a rejected row. */
export const PUSH_STATE = { acknowledged: 0, pending: 1, rejected: 2 } as const;

export async function selectCursor(transaction: SqlExecutor): Promise<string | null> {
  const [row] = await transaction.getAll<{ cursor: string | null }>(
    'SELECT cursor FROM sync_state',
  );
  return row?.cursor ?? null;
}

export function updateCursor(transaction: SqlExecutor, cursor: string | null): Promise<void> {
  return transaction.run('UPDATE sync_state SET cursor = ?', [cursor]);
}

export function updateLastSyncedAt(transaction: SqlExecutor, now: number): Promise<void> {
  return transaction.run('UPDATE sync_state SET last_synced_at = ?', [now]);
}

/** Makes the next sync pull from the start and offer the server every row. */
export async function startFullResync(transaction: SqlExecutor): Promise<void> {
  await updateCursor(transaction, null);
  for (const table of SYNCED_TABLES) {
    await transaction.run(`UPDATE ${table} SET is_pending = ${PUSH_STATE.pending}`);
  }
}

export async function selectSyncSummary(
  database: Pick<SqlExecutor, 'getAll'>,
): Promise<SyncSummary> {
  const createCountSql = (pushState: number) =>
    SYNCED_TABLES.map(
      (table) => `(SELECT COUNT(*) FROM ${table} WHERE is_pending = ${pushState})`,
    ).join(' + ');

  const [summary] = await database.getAll<SyncSummary>(
    `SELECT last_synced_at AS lastSyncedAt, ${createCountSql(PUSH_STATE.pending)} AS pendingCount,
       ${createCountSql(PUSH_STATE.rejected)} AS rejectedCount
     FROM sync_state`,
  );
  if (!summary) throw new Error('sync_state has no row');
  return summary;
}
