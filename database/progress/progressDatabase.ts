import { createEmitter } from '@/domain/async/createEmitter';

import type { SqlDatabase, SqlExecutor } from '../sqlDatabase';
import { MIGRATIONS } from './migrations';

/** The learner's database. Every write is one transaction, and is announced once it commits. */
export interface ProgressDatabase {
  getAll: SqlExecutor['getAll'];
  /** Runs several queries against one snapshot. */
  read<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  write<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Writes derived data that can be rebuilt. It changes no progress, so it is not announced. */
  writeCache<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each write, and returns a function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
}

export async function openProgressDatabase(database: SqlDatabase): Promise<ProgressDatabase> {
  await database.execute('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  await applyMigrations(database);

  const writes = createEmitter();
  return {
    getAll: database.getAll,
    read: database.runTransaction,
    async write(work) {
      const result = await database.runTransaction(work);
      writes.emit();
      return result;
    },
    writeCache: database.runTransaction,
    subscribe: writes.subscribe,
  };
}

async function applyMigrations(database: SqlDatabase): Promise<void> {
  const [row] = await database.getAll<{ user_version: number }>('PRAGMA user_version');
  const appliedCount = row?.user_version ?? 0;
  if (appliedCount > MIGRATIONS.length) {
    throw new Error(
      `progress.db has version ${appliedCount}, but this release supports up to ${MIGRATIONS.length}`,
    );
  }

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < appliedCount) continue;
    await database.runTransaction((transaction) =>
      transaction.execute(`${migration}; PRAGMA user_version = ${index + 1};`),
    );
  }
}
