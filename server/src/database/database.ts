import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import { describeError } from '../logging/logger.ts';
import { isDatabaseUnavailable } from './isDatabaseUnavailable.ts';

// Below the app's 10 s request timeout, so that the app receives the 503.
const DATABASE_TIMEOUT_MS = 8_000;
// Detects a server that has stopped answering and so cannot apply its own timeout.
const QUERY_READ_TIMEOUT_MS = 9_000;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or an open transaction. */
export type QueryRunner = PgDatabase<NodePgQueryResultHKT>;

/** Connects lazily, and replaces broken connections, so an outage needs no restart. */
export function openDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    statement_timeout: DATABASE_TIMEOUT_MS,
    idle_in_transaction_session_timeout: DATABASE_TIMEOUT_MS,
    query_timeout: QUERY_READ_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. The pool repeats the events of idle
  // clients only, so the client's own listener is the one that logs.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => {
    client.on('error', (error) => {
      logger.warn({ error: describeError(error) }, 'Database connection lost');
    });
  });
  return drizzle(pool);
}

/** Use this, not `database.transaction`, which leaks its connection when BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: QueryRunner) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  let isConnectionBroken = false;
  try {
    return await drizzle(client).transaction(operation);
  } catch (error) {
    isConnectionBroken = isDatabaseUnavailable(error);
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
