import type { Account, DeviceHoldings, ProgressOwner } from '@/domain/account/account';

import type { SqlExecutor } from '../sqlDatabase';
import { PUSH_STATE, selectSyncSummary, startFullResync, SYNCED_TABLES } from './syncState';

export async function selectOwner(
  database: Pick<SqlExecutor, 'getAll'>,
): Promise<ProgressOwner | null> {
  const [owner] = await database.getAll<ProgressOwner>(
    'SELECT user_id AS userId, email FROM sync_state WHERE user_id IS NOT NULL',
  );
  return owner ?? null;
}

export async function selectProgressHoldings(
  transaction: SqlExecutor,
): Promise<Omit<DeviceHoldings, 'hasUnlinkedData'>> {
  const liveRows = await transaction.getAll(
    `SELECT 1 FROM attempts WHERE deleted_at IS NULL
     UNION ALL SELECT 1 FROM marks WHERE deleted_at IS NULL LIMIT 1`,
  );
  const { pendingCount } = await selectSyncSummary(transaction);
  return {
    owner: await selectOwner(transaction),
    hasProgress: liveRows.length > 0,
    hasPendingChanges: pendingCount > 0,
  };
}

/** Makes `account` the owner of the rows that it may have, and deletes the others. */
export async function attachAccount(
  transaction: SqlExecutor,
  account: Account,
  { mergesDeviceData }: { mergesDeviceData: boolean },
): Promise<void> {
  const isSameOwner = (await selectOwner(transaction))?.userId === account.userId;
  for (const table of SYNCED_TABLES) {
    // Another account's reset must not delete this account's rows.
    if (!isSameOwner) await transaction.run(`DELETE FROM ${table} WHERE deleted_at IS NOT NULL`);
    if (mergesDeviceData) continue;

    // Rows that the owner left at sign-out are the account's own, whether uploaded or not.
    const filter = isSameOwner ? `WHERE is_pending = ${PUSH_STATE.pending}` : '';
    await transaction.run(`DELETE FROM ${table} ${filter}`);
  }
  await transaction.run('UPDATE sync_state SET user_id = ?, email = ?, last_synced_at = NULL', [
    account.userId,
    account.email,
  ]);
  await startFullResync(transaction);
}

/**
 * Keeps every row. The next sign-in resends them all, so until then the pending marker is free to
 * mean "changed since sign-out".
 */
export async function detachAccount(transaction: SqlExecutor): Promise<void> {
  await transaction.run('UPDATE sync_state SET email = NULL, cursor = NULL, last_synced_at = NULL');
  for (const table of SYNCED_TABLES) {
    await transaction.run(`UPDATE ${table} SET is_pending = ${PUSH_STATE.acknowledged}`);
  }
}
