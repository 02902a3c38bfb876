import { selectPendingBatch, updatePushState } from '@/database/progress/pendingRows';
import type { ProgressDatabase } from '@/database/progress/progressDatabase';
import { applyServerRows } from '@/database/progress/serverRows';
import { selectCursor, startFullResync, updateCursor } from '@/database/progress/syncState';
import type { SqlExecutor } from '@/database/sqlDatabase';
import type { SyncRows } from '@/domain/sync/versions';

import type { SyncApi } from './syncApi';
import { ApiError, hasErrorCode } from '../api/apiError';
import type { ApiSchemas } from '../api/apiTypes';

export interface SyncConnection {
  database: Pick<ProgressDatabase, 'read' | 'write'>;
  syncApi: SyncApi;
  token: string;
}

/** Pulls and then pushes until neither side has more. Pulling first saves a resync its upload. */
export async function exchangeRows(connection: SyncConnection): Promise<void> {
  try {
    await pullAllPages(connection);
    await pushAllBatches(connection);
  } catch (error) {
    if (!hasErrorCode(error, 'cursor_mismatch', 'invalid_cursor')) throw error;
    await connection.database.write(startFullResync);
    await pullAllPages(connection);
    await pushAllBatches(connection);
  }
}

async function pullAllPages({ database, syncApi, token }: SyncConnection): Promise<void> {
  for (;;) {
    const cursor = await database.read(selectCursor);
    const page = await syncApi.pullChanges(token, cursor);
    if (page.cursor === cursor) return;

    await database.write(async (transaction) => {
      await applyServerRows(transaction, page);
      await updateCursor(transaction, page.cursor);
    });
    if (!page.hasMore) return;
  }
}

async function pushAllBatches({ database, syncApi, token }: SyncConnection): Promise<void> {
  for (;;) {
    const request = await database.read(async (transaction) => ({
      ...(await selectPendingBatch(transaction)),
      cursor: await selectCursor(transaction),
    }));
    if (request.attempts.length === 0 && request.marks.length === 0) return;

    const reply = await syncApi.pushChanges(token, request);
    if (
      reply.attempts.length !== request.attempts.length ||
      reply.marks.length !== request.marks.length
    ) {
      throw new ApiError('internal_error', 'The push reply does not have one result per row');
    }
    await database.write((transaction) => applyPushReply(transaction, request, reply));
  }
}

async function applyPushReply(
  transaction: SqlExecutor,
  sentRows: SyncRows,
  reply: ApiSchemas['PushResponse'],
): Promise<void> {
  const rejectedRows: SyncRows = {
    attempts: sentRows.attempts.filter(
      (_row, index) => reply.attempts[index]?.status === 'rejected',
    ),
    marks: sentRows.marks.filter((_row, index) => reply.marks[index]?.status === 'rejected'),
  };
  await updatePushState(transaction, sentRows, 'acknowledged');
  await updatePushState(transaction, rejectedRows, 'rejected');
  await applyServerRows(transaction, {
    attempts: reply.attempts.flatMap((result) => ('current' in result ? [result.current] : [])),
    marks: reply.marks.flatMap((result) => ('current' in result ? [result.current] : [])),
  });
  await updateCursor(transaction, reply.cursor);
}
