import { and, eq, gt, inArray, lt, lte, sql } from 'drizzle-orm';

import type { QueryRunner } from '../database/database.ts';
import type { Attempt, Mark } from './recordSchemas.ts';
import { PRECEDENCE, type SyncRecord } from './syncRecord.ts';
import { syncRecords } from './tables.ts';

export const MAX_PAGE_ROW_COUNT = 500;
/** A page ends with the row that reaches this size. */
const TARGET_PAGE_BYTES = 256 * 1024;

/**
 * Stores each record that wins against its stored version, at a revision after `latestRevision`.
 * Returns the winners. The caller holds the account's lock, and the keys are distinct.
 */
export async function upsertRecords(
  transaction: QueryRunner,
  accountId: string,
  records: SyncRecord[],
  latestRevision: number,
): Promise<{ key: string; revision: number }[]> {
  if (records.length === 0) return [];
  const rows = records.map(({ key, precedence, document }, index) => {
    const json = JSON.stringify(document);
    return {
      accountId,
      key,
      precedence,
      revision: latestRevision + index + 1,
      updatedAt: document.updatedAt,
      byteCount: json.length,
      document: sql`${json}::jsonb`,
    };
  });
  return transaction
    .insert(syncRecords)
    .values(rows)
    .onConflictDoUpdate({
      target: [syncRecords.accountId, syncRecords.key],
      set: {
        revision: sql`excluded.revision`,
        precedence: sql`excluded.precedence`,
        updatedAt: sql`excluded.updated_at`,
        byteCount: sql`excluded.byte_count`,
        document: sql`excluded.document`,
      },
      setWhere: sql`excluded.precedence > ${syncRecords.precedence} or (
        ${syncRecords.precedence} = ${PRECEDENCE.mutable}
        and excluded.updated_at > ${syncRecords.updatedAt}
      )`,
    })
    .returning({ key: syncRecords.key, revision: syncRecords.revision });
}

export async function findDocumentsByKey(
  runner: QueryRunner,
  accountId: string,
  keys: string[],
): Promise<Map<string, Attempt | Mark>> {
  if (keys.length === 0) return new Map();
  const rows = await runner
    .select({ key: syncRecords.key, document: syncRecords.document })
    .from(syncRecords)
    .where(and(eq(syncRecords.accountId, accountId), inArray(syncRecords.key, keys)));
  return new Map(rows.map(({ key, document }) => [key, document]));
}

/** Returns the first page of rows with `afterRevision < revision <= lastRevision`, in order. */
export function findRecordPage(
  runner: QueryRunner,
  accountId: string,
  afterRevision: number,
  lastRevision: number,
) {
  const { revision, document, byteCount } = syncRecords;
  const candidates = runner
    .select({
      revision,
      document,
      byteOffset: sql`sum(${byteCount}) over (order by ${revision}) - ${byteCount}`.as(
        'byte_offset',
      ),
    })
    .from(syncRecords)
    .where(
      and(
        eq(syncRecords.accountId, accountId),
        gt(revision, afterRevision),
        lte(revision, lastRevision),
      ),
    )
    .orderBy(revision)
    .limit(MAX_PAGE_ROW_COUNT)
    .as('candidates');
  return runner
    .select({ revision: candidates.revision, document: candidates.document })
    .from(candidates)
    .where(lt(candidates.byteOffset, TARGET_PAGE_BYTES))
    .orderBy(candidates.revision);
}
