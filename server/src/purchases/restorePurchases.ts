import { eq, inArray } from 'drizzle-orm';

import { lockAccount } from '../accounts/accounts.ts';
import { runTransaction, type Database, type QueryRunner } from '../database/database.ts';
import type { RestoreResponse, RestoreResult } from './contract.ts';
import { convertToPayment, getEntitlement, type Buyer } from './entitlement.ts';
import { registerDevice } from './orderDevices.ts';
import { normalizeReference, normalizeReferences } from './paymentReference.ts';
import { orders, type Order } from './tables.ts';

type BuyerWithDevice = Buyer & { deviceId: string };

async function restoreOrder(
  transaction: QueryRunner,
  order: Order,
  { accountId, deviceId }: BuyerWithDevice,
): Promise<RestoreResult> {
  const isRegistered = await registerDevice(transaction, order.id, deviceId);
  const isOwnAccount = accountId !== null && order.accountId === accountId;
  if (!isRegistered && !isOwnAccount) return { status: 'deviceLimitReached' };

  if (accountId !== null && order.accountId === null) {
    await transaction.update(orders).set({ accountId }).where(eq(orders.id, order.id));
  }
  return {
    status: 'found',
    reference: order.reference,
    payment: convertToPayment(order, true),
    belongsToOtherAccount: accountId !== null && order.accountId !== null && !isOwnAccount,
  };
}

export function restorePurchases(
  database: Database,
  buyer: BuyerWithDevice,
): Promise<RestoreResponse> {
  return runTransaction(database, async (transaction) => {
    if (buyer.accountId !== null) await lockAccount(transaction, buyer.accountId);
    const matchingOrders = await transaction
      .select()
      .from(orders)
      .where(inArray(orders.reference, normalizeReferences(buyer.references)))
      // Locking in a fixed order prevents deadlocks between concurrent requests.
      .orderBy(orders.id)
      .for('no key update');

    const results: RestoreResult[] = [];
    for (const reference of buyer.references.map(normalizeReference)) {
      const order = matchingOrders.find((candidate) => candidate.reference === reference);
      results.push(
        order ? await restoreOrder(transaction, order, buyer) : { status: 'unknownReference' },
      );
    }
    return { results, entitlement: await getEntitlement(transaction, buyer) };
  });
}
