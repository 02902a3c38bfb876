import { isDeepStrictEqual } from 'node:util';

import { z } from 'zod';

import { lockAccount } from '../accounts/accounts.ts';
import { runTransaction, type Database, type QueryRunner } from '../database/database.ts';
import { describeFirstIssue } from '../http/validation.ts';
import { createCheckpoint, verifyCursor } from './checkpoints.ts';
import type { PushEnvelope, PushResponse, PushResult } from './contract.ts';
import { formatCursor, parseCursor, type Cursor } from './cursor.ts';
import { attemptSchema, markSchema, type Attempt, type Mark } from './recordSchemas.ts';
import { findDocumentsByKey, upsertRecords } from './recordStore.ts';
import { createAttemptRecord, createMarkRecord, type SyncRecord } from './syncRecord.ts';

const compiledAttemptSchema = z.compile(attemptSchema);

type ParsedRow<Document extends Attempt | Mark> = SyncRecord<Document> | { problem: string };

function parseRows<Document extends Attempt | Mark>(
  rows: unknown[],
  schema: z.ZodType<Document>,
  createRecord: (document: Document) => SyncRecord<Document>,
): ParsedRow<Document>[] {
  const seenKeys = new Set<string>();
  return rows.map((row) => {
    const result = schema.safeParse(row);
    if (!result.success) return { problem: describeFirstIssue(result.error) };
    const record = createRecord(result.data);
    if (seenKeys.has(record.key)) return { problem: 'An earlier row has the same key.' };
    seenKeys.add(record.key);
    return record;
  });
}

function getPushResult<Document extends Attempt | Mark>(
  row: ParsedRow<Document>,
  retainedDocuments: Map<string, Attempt | Mark>,
): PushResult<Document> {
  if ('problem' in row) return { status: 'rejected', message: row.problem };
  // A key's prefix fixes the type of its document.
  const current = retainedDocuments.get(row.key) as Document | undefined;
  return current === undefined || isDeepStrictEqual(current, row.document)
    ? { status: 'accepted' }
    : { status: 'superseded', current };
}

async function mergeRecords(
  transaction: QueryRunner,
  accountId: string,
  records: SyncRecord[],
  cursor: Cursor,
) {
  // With the lock, revisions commit in order, so a pull cannot pass one that commits later.
  await lockAccount(transaction, accountId);
  const previous = await verifyCursor(transaction, accountId, cursor);
  const winners = await upsertRecords(transaction, accountId, records, previous.revision);
  const revision = Math.max(previous.revision, ...winners.map((winner) => winner.revision));
  const checkpoint =
    winners.length === 0 ? previous : await createCheckpoint(transaction, accountId, revision);

  const winnerKeys = new Set(winners.map(({ key }) => key));
  const loserKeys = records.map(({ key }) => key).filter((key) => !winnerKeys.has(key));
  const retainedDocuments = await findDocumentsByKey(transaction, accountId, loserKeys);

  // A device that was up to date has no need to pull back the rows that it has just pushed.
  const wasUpToDate = cursor.pulledRevision === previous.revision;
  const pulledRevision = wasUpToDate ? revision : cursor.pulledRevision;
  return { nextCursor: { pulledRevision, checkpoint }, retainedDocuments };
}

export async function pushChanges(
  database: Database,
  accountId: string,
  envelope: PushEnvelope,
): Promise<PushResponse> {
  const cursor = parseCursor(envelope.cursor);
  const attemptRows = parseRows(envelope.attempts, compiledAttemptSchema, createAttemptRecord);
  const markRows = parseRows(envelope.marks, markSchema, createMarkRecord);
  const records = [...attemptRows, ...markRows].filter((row) => 'key' in row);

  const { nextCursor, retainedDocuments } = await runTransaction(database, (transaction) =>
    mergeRecords(transaction, accountId, records, cursor),
  );
  return {
    cursor: formatCursor(nextCursor),
    attempts: attemptRows.map((row) => getPushResult(row, retainedDocuments)),
    marks: markRows.map((row) => getPushResult(row, retainedDocuments)),
  };
}
