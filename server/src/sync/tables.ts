import {
  bigint,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { accounts } from '../accounts/tables.ts';
import type { Attempt, Mark } from './recordSchemas.ts';

/** The winning version of each attempt and mark. The server never reads inside `document`. */
export const syncRecords = pgTable(
  'sync_records',
  {
    accountId: uuid('account_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    key: text('key').notNull(),
    revision: bigint('revision', { mode: 'number' }).notNull(),
    precedence: smallint('precedence').notNull(),
    updatedAt: bigint('updated_at', { mode: 'number' }).notNull(),
    byteCount: integer('byte_count').notNull(),
    document: jsonb('document').$type<Attempt | Mark>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.key] }),
    uniqueIndex('sync_records_revision_index').on(table.accountId, table.revision),
  ],
);

/** One row per push that changed something: the revision it reached, and a random epoch. */
export const syncCheckpoints = pgTable(
  'sync_checkpoints',
  {
    accountId: uuid('account_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    revision: bigint('revision', { mode: 'number' }).notNull(),
    epoch: uuid('epoch').notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.revision] })],
);
