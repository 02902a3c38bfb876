import { pullResponseSchema, pushResponseSchema } from '../src/sync/contract.ts';
import type { Attempt, Mark } from '../src/sync/recordSchemas.ts';
import {
  createAttemptRecord,
  createMarkRecord,
  isAttempt,
  isMark,
  PRECEDENCE,
} from '../src/sync/syncRecord.ts';
import type { SyncClient } from './syncClient.ts';

type Row = Attempt | Mark;

const createRecord = (row: Row) =>
  isAttempt(row) ? createAttemptRecord(row) : createMarkRecord(row);

function canReplace(incoming: Row, stored: Row): boolean {
  const storedPrecedence = createRecord(stored).precedence;
  return (
    createRecord(incoming).precedence > storedPrecedence ||
    (storedPrecedence === PRECEDENCE.mutable && incoming.updatedAt > stored.updatedAt)
  );
}

/** An in-memory device that follows docs/sync.md. */
export function createModelDevice(client: SyncClient) {
  const rows = new Map<string, Row>();
  const pendingKeys = new Set<string>();
  let cursor: string | undefined;

  function applyServerRow(row: Row): void {
    const { key } = createRecord(row);
    const localRow = rows.get(key);
    if (localRow && pendingKeys.has(key) && canReplace(localRow, row)) return;
    rows.set(key, row);
    pendingKeys.delete(key);
  }

  function startFullResync(): void {
    cursor = undefined;
    for (const key of rows.keys()) pendingKeys.add(key);
  }

  return {
    listRows: () => [...rows.keys()].sort().flatMap((key) => rows.get(key) ?? []),

    writeRow(row: Row): void {
      const { key } = createRecord(row);
      const updatedAt = Math.max(row.updatedAt, (rows.get(key)?.updatedAt ?? 0) + 1);
      rows.set(key, { ...row, updatedAt });
      pendingKeys.add(key);
    },

    async pushChanges(isReplyDropped = false): Promise<void> {
      const pendingRows = [...pendingKeys].flatMap((key) => rows.get(key) ?? []);
      const [attempts, marks] = [pendingRows.filter(isAttempt), pendingRows.filter(isMark)];
      const response = await client.requestPush({ cursor, attempts, marks });
      if (isReplyDropped) return;
      if (response.status === 409) return startFullResync();

      const reply = pushResponseSchema.parse(response.body);
      const results = [...reply.attempts, ...reply.marks];
      for (const [index, row] of [...attempts, ...marks].entries()) {
        const result = results[index];
        if (result?.status === 'accepted') pendingKeys.delete(createRecord(row).key);
        if (result?.status === 'superseded') applyServerRow(result.current);
      }
      cursor = reply.cursor;
    },

    async pullPage(): Promise<void> {
      const response = await client.requestPull(cursor);
      if (response.status === 409) return startFullResync();
      const page = pullResponseSchema.parse(response.body);
      [...page.attempts, ...page.marks].forEach(applyServerRow);
      cursor = page.cursor;
    },
  };
}
