import { integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { accounts } from '../accounts/tables.ts';

/** An account has at most one code: a new request replaces it. */
export const resetCodes = pgTable('password_reset_codes', {
  accountId: uuid('account_id')
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  codeHash: text('code_hash').notNull(),
  remainingTryCount: integer('remaining_try_count').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});
