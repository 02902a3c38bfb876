import type { Database } from '../database/database.ts';
import { verifyCursor } from './checkpoints.ts';
import type { PullResponse } from './contract.ts';
import { formatCursor, parseCursor } from './cursor.ts';
import { findRecordPage } from './recordStore.ts';
import { isAttempt, isMark } from './syncRecord.ts';

export async function pullChanges(
  database: Database,
  accountId: string,
  since: string | undefined,
): Promise<PullResponse> {
  const cursor = parseCursor(since);
  // Every revision up to the checkpoint has committed. A row that changes after this read moves
  // beyond the checkpoint, and so belongs to a later pull.
  const checkpoint = await verifyCursor(database, accountId, cursor);
  const rows = await findRecordPage(
    database,
    accountId,
    cursor.pulledRevision,
    checkpoint.revision,
  );
  const pulledRevision = rows.at(-1)?.revision ?? checkpoint.revision;
  const documents = rows.map(({ document }) => document);
  return {
    cursor: formatCursor({ pulledRevision, checkpoint }),
    hasMore: pulledRevision < checkpoint.revision,
    attempts: documents.filter(isAttempt),
    marks: documents.filter(isMark),
  };
}
