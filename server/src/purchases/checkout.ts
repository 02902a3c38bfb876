import { and, eq, isNull, or, sql } from 'drizzle-orm';

import { lockAccount } from '../accounts/accounts.ts';
import { runTransaction, type Database, type QueryRunner } from '../database/database.ts';
import { ApiError } from '../http/apiError.ts';
import { CURRENCY, type ModuleNumber } from './contract.ts';
import { createHeldOrderCondition, type Buyer } from './entitlement.ts';
import { registerDevice } from './orderDevices.ts';
import { generateReference } from './paymentReference.ts';
import { orders, type Order } from './tables.ts';

const MODULE_DESCRIPTIONS: Record<ModuleNumber, string> = {
  1: 'Module 1: Theory and hazard perception',
  2: 'Module 2: Case studies',
};

interface OrderRequest {
  buyer: Buyer & { deviceId: string };
  module: ModuleNumber;
  amountPence: number;
}

async function findReusableOrder(
  transaction: QueryRunner,
  { buyer, module, amountPence }: OrderRequest,
): Promise<Order | undefined> {
  const isHeld = createHeldOrderCondition(transaction, buyer);
  // A double tap, or a retry after a lost reply, does not have the reference yet.
  const isOpenOnDevice = and(
    eq(orders.deviceId, buyer.deviceId),
    isNull(orders.accountId),
    eq(orders.status, 'pending'),
  );
  const candidates = await transaction
    .select()
    .from(orders)
    .where(and(eq(orders.module, module), or(isHeld, isOpenOnDevice)))
    .orderBy(orders.id)
    .for('no key update');

  if (candidates.some(({ status }) => status === 'paid')) {
    throw new ApiError('already_owned', `Module ${module} is already owned.`);
  }
  // On a shared device, one learner's payment must not go to another learner's account.
  const isOfOtherAccount = ({ accountId }: Order) =>
    accountId !== null && accountId !== buyer.accountId;
  return candidates.find(
    (order) =>
      order.status === 'pending' && order.amountPence === amountPence && !isOfOtherAccount(order),
  );
}

/** Returns the buyer's open order for the module, and creates it if there is none. */
export function openOrder(database: Database, request: OrderRequest): Promise<Order> {
  const { module, amountPence } = request;
  const { accountId, deviceId } = request.buyer;
  return runTransaction(database, async (transaction) => {
    // These locks make concurrent requests from one device or account share one order.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${deviceId}, 0))`);
    if (accountId !== null) await lockAccount(transaction, accountId);

    const reusableOrder = await findReusableOrder(transaction, request);
    const [order] = reusableOrder
      ? await transaction
          .update(orders)
          .set({ accountId })
          .where(eq(orders.id, reusableOrder.id))
          .returning()
      : await transaction
          .insert(orders)
          .values({
            reference: generateReference(),
            module,
            amountPence,
            currency: CURRENCY,
            accountId,
            deviceId,
          })
          .returning();
    if (!order) throw new Error('The write to orders returned no row.');
    await registerDevice(transaction, order.id, deviceId);
    return order;
  });
}

/** The URL holds no payment reference: the provider and the browser history never see it. */
export function buildCheckoutUrl(
  order: Order,
  { publicUrl, checkoutUrl }: { publicUrl: string; checkoutUrl: string },
): string {
  const url = new URL(checkoutUrl);
  url.searchParams.set('order_id', order.id);
  url.searchParams.set('amount', String(order.amountPence));
  url.searchParams.set('currency', order.currency);
  url.searchParams.set('description', MODULE_DESCRIPTIONS[order.module]);
  url.searchParams.set('return_url', `${publicUrl.replace(/\/$/, '')}/checkout/return`);
  return url.href;
}
