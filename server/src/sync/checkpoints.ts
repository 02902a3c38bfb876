import { randomUUID } from 'node:crypto';

import { and, desc, eq } from 'drizzle-orm';

import type { QueryRunner } from '../database/database.ts';
import { ApiError } from '../http/apiError.ts';
import { INITIAL_CHECKPOINT, type Checkpoint, type Cursor } from './cursor.ts';
import { syncCheckpoints } from './tables.ts';

/** Returns the checkpoint at `revision`, or the latest one when `revision` is omitted. */
async function findCheckpoint(runner: QueryRunner, accountId: string, revision?: number) {
  const [checkpoint] = await runner
    .select({ revision: syncCheckpoints.revision, epoch: syncCheckpoints.epoch })
    .from(syncCheckpoints)
    .where(
      and(
        eq(syncCheckpoints.accountId, accountId),
        revision === undefined ? undefined : eq(syncCheckpoints.revision, revision),
      ),
    )
    .orderBy(desc(syncCheckpoints.revision))
    .limit(1);
  return checkpoint;
}

/**
 * Returns the account's latest checkpoint. Throws `cursor_mismatch` when `cursor` names a state
 * that is not in the account's history, as happens after a backup is restored.
 */
export async function verifyCursor(
  runner: QueryRunner,
  accountId: string,
  { pulledRevision, checkpoint }: Cursor,
): Promise<Checkpoint> {
  const latest = (await findCheckpoint(runner, accountId)) ?? INITIAL_CHECKPOINT;
  const stored =
    [INITIAL_CHECKPOINT, latest].find(({ revision }) => revision === checkpoint.revision) ??
    (await findCheckpoint(runner, accountId, checkpoint.revision));
  if (stored?.epoch !== checkpoint.epoch || pulledRevision > checkpoint.revision) {
    throw new ApiError(
      'cursor_mismatch',
      "The cursor is not in this account's history. Clear it and resend every row.",
    );
  }
  return latest;
}

export async function createCheckpoint(
  transaction: QueryRunner,
  accountId: string,
  revision: number,
): Promise<Checkpoint> {
  const checkpoint = { revision, epoch: randomUUID() };
  await transaction.insert(syncCheckpoints).values({ accountId, ...checkpoint });
  return checkpoint;
}
