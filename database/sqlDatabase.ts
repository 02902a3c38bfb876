import { createTaskQueue } from '@/domain/async/createTaskQueue';

export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlDatabase extends SqlExecutor {
  /** Commits when `work` resolves, and rolls back when it rejects. */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/**
 * Queues all use of one connection. SQLite transactions belong to the connection, so without the
 * queue an unrelated statement could join an open transaction and be rolled back with it.
 */
export function createSqlDatabase(connection: SqlExecutor): SqlDatabase {
  const enqueueTask = createTaskQueue();

  async function commitOrRollBack<Result>(work: (transaction: SqlExecutor) => Promise<Result>) {
    await connection.execute('BEGIN');
    try {
      const result = await work(connection);
      await connection.execute('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself on a full disk. ROLLBACK then fails, and must not hide `error`.
      await connection.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    execute: (sql) => enqueueTask(() => connection.execute(sql)),
    run: (sql, parameters) => enqueueTask(() => connection.run(sql, parameters)),
    getAll: (sql, parameters) => enqueueTask(() => connection.getAll(sql, parameters)),
    runTransaction: (work) => enqueueTask(() => commitOrRollBack(work)),
  };
}
