import { pullResponseSchema, pushResponseSchema } from '../src/sync/contract.ts';
import type { Attempt, Mark } from '../src/sync/recordSchemas.ts';
import type { TestApi } from './testApi.ts';

interface PushOptions {
  cursor?: string | null;
  attempts?: unknown[];
  marks?: unknown[];
}

/** Signs up, and returns the sync calls of the new account. */
export async function createSyncClient(api: TestApi) {
  const { token, account } = await api.signUp();

  const requestPush = ({ cursor = null, attempts = [], marks = [] }: PushOptions) =>
    api.post('/sync/push', { cursor, attempts, marks }, token);
  const requestPull = (since?: string) => api.get('/sync/pull', token).query({ since });

  const pushRows = async (options: PushOptions) =>
    pushResponseSchema.parse((await requestPush(options).expect(200)).body);
  const pullPage = async (since?: string) =>
    pullResponseSchema.parse((await requestPull(since).expect(200)).body);

  async function pullAllPages(since?: string) {
    const attempts: Attempt[] = [];
    const marks: Mark[] = [];
    let cursor = since;
    for (let pageCount = 1; ; pageCount += 1) {
      const page = await pullPage(cursor);
      attempts.push(...page.attempts);
      marks.push(...page.marks);
      cursor = page.cursor;
      if (!page.hasMore) return { attempts, marks, cursor, pageCount };
    }
  }

  return { token, account, requestPush, requestPull, pushRows, pullPage, pullAllPages };
}

export type SyncClient = Awaited<ReturnType<typeof createSyncClient>>;

/** Copies an account's sync rows, and returns a function that restores the copy. */
export async function backUpSyncRows(api: TestApi, accountId: string) {
  const copies = await Promise.all(
    ['sync_records', 'sync_checkpoints'].map(async (table) => {
      const { rows } = await api.runQuery(`SELECT * FROM ${table} WHERE account_id = $1`, [
        accountId,
      ]);
      return { table, json: JSON.stringify(rows) };
    }),
  );
  return async function restoreBackup(): Promise<void> {
    for (const { table, json } of copies) {
      await api.runQuery(`DELETE FROM ${table} WHERE account_id = $1`, [accountId]);
      await api.runQuery(
        `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
        [json],
      );
    }
  };
}
