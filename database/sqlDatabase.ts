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
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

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
    execute: (sql) => enqueue(() => connection.execute(sql)),
    run: (sql, parameters) => enqueue(() => connection.run(sql, parameters)),
    getAll: (sql, parameters) => enqueue(() => connection.getAll(sql, parameters)),
    runTransaction: (work) => enqueue(() => commitOrRollBack(work)),
  };
}
