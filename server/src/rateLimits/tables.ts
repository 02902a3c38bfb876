import { bigint, integer, pgTable, varchar } from 'drizzle-orm/pg-core';

/** The column names and their order are those that rate-limiter-flexible requires. */
export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});
