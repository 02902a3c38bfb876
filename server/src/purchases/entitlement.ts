import { and, desc, eq, exists, inArray, or, sql, type SQL } from 'drizzle-orm';

import type { QueryRunner } from '../database/database.ts';
import type { Entitlement, ModuleNumber, Payment } from './contract.ts';
import { normalizeReferences } from './paymentReference.ts';
import { orderDevices, orders, type Order } from './tables.ts';

/** What a request presents as proof that it holds an order. */
export interface Buyer {
  accountId: string | null;
  deviceId: string | null;
  /** As the client sent them. */
  references: string[];
}

/** Matches the orders of the buyer's account, and those whose reference is valid on its device. */
export function createHeldOrderCondition(runner: QueryRunner, buyer: Buyer): SQL {
  const conditions: (SQL | undefined)[] = [];
  if (buyer.accountId !== null) conditions.push(eq(orders.accountId, buyer.accountId));
  if (buyer.deviceId !== null) {
    const registration = runner
      .select()
      .from(orderDevices)
      .where(and(eq(orderDevices.orderId, orders.id), eq(orderDevices.deviceId, buyer.deviceId)));
    const references = normalizeReferences(buyer.references);
    conditions.push(and(inArray(orders.reference, references), exists(registration)));
  }
  return or(...conditions) ?? sql`false`;
}

export function convertToPayment(order: Order, isHeld: boolean): Payment {
  return {
    paymentId: order.id,
    module: order.module,
    status: order.status,
    grantsAccess: isHeld && order.status === 'paid',
    paidAt: order.paidAt?.getTime() ?? null,
  };
}

/** The orders named only in `paymentIds` report their status and grant nothing. */
export async function getEntitlement(
  runner: QueryRunner,
  buyer: Buyer,
  paymentIds: string[] = [],
): Promise<Entitlement> {
  const isHeld = createHeldOrderCondition(runner, buyer);
  const rows = await runner
    .select({ order: orders, isHeld: sql<boolean>`(${isHeld}) is true` })
    .from(orders)
    .where(or(isHeld, inArray(orders.id, paymentIds)))
    .orderBy(desc(orders.createdAt));

  const payments = rows.map((row) => convertToPayment(row.order, row.isHeld));
  const isOwned = (module: ModuleNumber) =>
    payments.some((payment) => payment.module === module && payment.grantsAccess);
  const newestStatus = payments[0]?.status ?? 'none';
  return {
    module1: isOwned(1),
    module2: isOwned(2),
    status: newestStatus === 'refunded' ? 'failed' : newestStatus,
    payments,
  };
}
