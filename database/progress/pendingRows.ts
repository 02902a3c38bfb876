import type { SyncRows } from '@/domain/sync/versions';

import type { SqlExecutor } from '../sqlDatabase';
import { selectAttempts } from './attemptRows';
import { selectMarks } from './markRows';
import { PUSH_STATE } from './syncState';

// The server's limits on one push.
const MAX_ATTEMPT_COUNT = 100;
const MAX_MARK_COUNT = 500;

/** Well inside the server's 1 MiB, and small enough to upload before the request times out. */
const BATCH_BYTE_BUDGET = 400_000;
/** The approximate size of an answer or a clip result in JSON. */
const ITEM_BYTE_COUNT = 200;

/** Returns the next batch to push. It holds at least one row unless none is pending. */
export async function selectPendingBatch(transaction: SqlExecutor): Promise<SyncRows> {
  const attempts = await selectAttempts(
    transaction,
    `WHERE id IN (
       WITH candidates AS (
         SELECT id,
           (SELECT COUNT(*) * ${ITEM_BYTE_COUNT} FROM answers WHERE attempt_id = id) +
           (SELECT TOTAL(${ITEM_BYTE_COUNT} + LENGTH(click_times_json))
            FROM clip_results WHERE attempt_id = id) AS byte_count
         FROM attempts WHERE is_pending = ${PUSH_STATE.pending} LIMIT ${MAX_ATTEMPT_COUNT}
       )
       SELECT id FROM (
         SELECT id, SUM(byte_count) OVER (ORDER BY id) - byte_count AS byte_offset FROM candidates
       ) WHERE byte_offset < ${BATCH_BYTE_BUDGET}
     )`,
  );
  const marks = await selectMarks(
    transaction,
    `WHERE is_pending = ${PUSH_STATE.pending} LIMIT ${MAX_MARK_COUNT}`,
  );
  return { attempts, marks };
}

/** Records the server's answer to `sentRows`. A row edited since it was sent stays pending. */
export async function updatePushState(
  transaction: SqlExecutor,
  sentRows: SyncRows,
  pushState: keyof typeof PUSH_STATE,
): Promise<void> {
  await transaction.run(
    `UPDATE attempts SET is_pending = ?
     WHERE (id, updated_at) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [
      PUSH_STATE[pushState],
      JSON.stringify(sentRows.attempts.map((row) => [row.id, row.updatedAt])),
    ],
  );
  await transaction.run(
    `UPDATE marks SET is_pending = ?
     WHERE (kind, item_id, updated_at) IN
       (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?))`,
    [
      PUSH_STATE[pushState],
      JSON.stringify(sentRows.marks.map((row) => [row.kind, row.itemId, row.updatedAt])),
    ],
  );
}
