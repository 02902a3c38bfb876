import {
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { accounts } from '../accounts/tables.ts';
import type { ModuleNumber, PaymentEvent } from './contract.ts';

export const orderStatus = pgEnum('order_status', ['pending', 'paid', 'failed', 'refunded']);

export const orders = pgTable(
  'orders',
  {
    /** The app's `paymentId`, and the provider's `order_id`. */
    id: uuid('id').primaryKey().defaultRandom(),
    reference: text('reference').notNull().unique(),
    module: smallint('module').$type<ModuleNumber>().notNull(),
    amountPence: integer('amount_pence').notNull(),
    currency: text('currency').notNull(),
    /** Derived from the order's events. */
    status: orderStatus('status').notNull().default('pending'),
    accountId: uuid('account_id').references(() => accounts.id, { onDelete: 'set null' }),
    /** The device that opened the order. */
    deviceId: uuid('device_id').notNull(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
    paidAt: timestamp('paid_at', { withTimezone: true }),
  },
  (table) => [
    index('orders_account_id_index').on(table.accountId),
    index('orders_device_id_index').on(table.deviceId),
  ],
);

export type Order = typeof orders.$inferSelect;

/** The devices on which an order's reference is valid. */
export const orderDevices = pgTable(
  'order_devices',
  {
    orderId: uuid('order_id')
      .notNull()
      .references(() => orders.id, { onDelete: 'cascade' }),
    deviceId: uuid('device_id').notNull(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.deviceId] })],
);

/** Every verified webhook, including those with a wrong amount. */
export const paymentEvents = pgTable(
  'payment_events',
  {
    webhookId: text('webhook_id').primaryKey(),
    orderId: uuid('order_id')
      .notNull()
      .references(() => orders.id),
    type: text('type').$type<PaymentEvent['type']>().notNull(),
    providerPaymentId: text('provider_payment_id').notNull(),
    amountPence: integer('amount_pence').notNull(),
    currency: text('currency').notNull(),
    receivedAt: timestamp('received_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index('payment_events_order_id_index').on(table.orderId)],
);
