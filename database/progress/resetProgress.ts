import type { ProgressDatabase } from './progressDatabase';
import { selectOwner } from './progressOwner';
import { PUSH_STATE, SYNCED_TABLES, updateCursor } from './syncState';

/** Deletes attempts and marks from this device only. Entitlements stay. */
export function deleteLocalProgress(database: ProgressDatabase): Promise<void> {
  return database.write(async (transaction) => {
    await transaction.execute('DELETE FROM attempts; DELETE FROM marks;');
    await updateCursor(transaction, null);
  });
}

/** Turns every attempt and mark into a tombstone, unless they no longer belong to `userId`. */
export function tombstoneProgress(
  database: ProgressDatabase,
  userId: string,
  now: number,
): Promise<void> {
  return database.write(async (transaction) => {
    if ((await selectOwner(transaction))?.userId !== userId) return;

    await transaction.execute('DELETE FROM answers; DELETE FROM clip_results;');
    for (const table of SYNCED_TABLES) {
      await transaction.run(
        `UPDATE ${table}
         SET deleted_at = ?, updated_at = MAX(?, updated_at + 1), is_pending = ${PUSH_STATE.pending}
         WHERE deleted_at IS NULL`,
        [now, now],
      );
    }
  });
}
