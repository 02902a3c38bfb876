import type { MarkKind } from '@/domain/marks/mark';

import type { ProgressDatabase } from './progressDatabase';

export function createMarkRepository(database: ProgressDatabase) {
  return {
    async getMarkedIds(kind: MarkKind): Promise<Set<string>> {
      const rows = await database.getAll<{ itemId: string }>(
        'SELECT item_id AS itemId FROM marks WHERE kind = ? AND is_set = 1 AND deleted_at IS NULL',
        [kind],
      );
      return new Set(rows.map((row) => row.itemId));
    },

    setMark(kind: MarkKind, itemId: string, isSet: boolean, now: number): Promise<void> {
      return database.write((transaction) =>
        transaction.run(
          `INSERT INTO marks (kind, item_id, is_set, updated_at, is_pending) VALUES (?, ?, ?, ?, 1)
           ON CONFLICT (kind, item_id) DO UPDATE SET
             is_set = excluded.is_set,
             updated_at = MAX(excluded.updated_at, updated_at + 1),
             deleted_at = NULL,
             is_pending = 1`,
          [kind, itemId, Number(isSet), now],
        ),
      );
    },
  };
}

export type MarkRepository = ReturnType<typeof createMarkRepository>;
