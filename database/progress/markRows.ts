import type { Mark } from '@/domain/marks/mark';

import type { SqlExecutor, SqlValue } from '../sqlDatabase';

/** `clauses` is the SQL that follows `FROM marks`. */
export async function selectMarks(
  transaction: SqlExecutor,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<Mark[]> {
  const rows = await transaction.getAll<Omit<Mark, 'isSet'> & { isSet: number }>(
    `SELECT kind, item_id AS itemId, is_set AS isSet, updated_at AS updatedAt, deleted_at AS deletedAt
     FROM marks ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, isSet: row.isSet === 1 }));
}
