import type { ProgressDatabase } from './progressDatabase';

/** Deletes attempts and marks from this device only. Entitlements stay. */
export function deleteLocalProgress(database: ProgressDatabase): Promise<void> {
  return database.write((transaction) =>
    transaction.execute('DELETE FROM attempts; DELETE FROM marks;'),
  );
}
