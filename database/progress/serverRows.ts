import type { Attempt } from '@/domain/attempts/attempt';
import type { Mark } from '@/domain/marks/mark';
import {
  canReplaceAttempt,
  canReplaceMark,
  getMarkKey,
  type SyncRows,
} from '@/domain/sync/versions';

import type { SqlExecutor } from '../sqlDatabase';
import { replaceAttempts, selectAttemptSummaries } from './attemptRows';
import { selectMarks } from './markRows';
import { PUSH_STATE } from './syncState';

const IS_UNACKNOWLEDGED = `is_pending != ${PUSH_STATE.acknowledged}`;

/** Stores the server's rows, except where an unacknowledged local version would replace them. */
export async function applyServerRows(transaction: SqlExecutor, rows: SyncRows): Promise<void> {
  if (rows.attempts.length > 0) await applyAttempts(transaction, rows.attempts);
  if (rows.marks.length > 0) await applyMarks(transaction, rows.marks);
}

async function applyAttempts(transaction: SqlExecutor, attempts: Attempt[]): Promise<void> {
  const localAttempts = await selectAttemptSummaries(
    transaction,
    `WHERE ${IS_UNACKNOWLEDGED} AND id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(attempts.map((attempt) => attempt.id))],
  );
  const localAttemptsById = new Map(localAttempts.map((attempt) => [attempt.id, attempt]));
  const appliedAttempts = attempts.filter((attempt) => {
    const localAttempt = localAttemptsById.get(attempt.id);
    return !localAttempt || !canReplaceAttempt(localAttempt, attempt);
  });
  await replaceAttempts(transaction, appliedAttempts, { isPending: false });
}

async function applyMarks(transaction: SqlExecutor, marks: Mark[]): Promise<void> {
  const localMarks = await selectMarks(transaction, `WHERE ${IS_UNACKNOWLEDGED}`);
  const localMarksByKey = new Map(localMarks.map((mark) => [getMarkKey(mark), mark]));
  const appliedMarks = marks.filter((mark) => {
    const localMark = localMarksByKey.get(getMarkKey(mark));
    return !localMark || !canReplaceMark(localMark, mark);
  });
  await transaction.run(
    `INSERT OR REPLACE INTO marks (kind, item_id, is_set, updated_at, deleted_at, is_pending)
     SELECT value ->> 'kind', value ->> 'itemId', value ->> 'isSet', value ->> 'updatedAt',
       value ->> 'deletedAt', ${PUSH_STATE.acknowledged}
     FROM json_each(?)`,
    [JSON.stringify(appliedMarks)],
  );
}
