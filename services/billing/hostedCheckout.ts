import type { ModuleId } from '@/domain/access/access';
import {
  getUnpaidOutcome,
  parseReturnHint,
  type ReturnHint,
} from '@/domain/purchases/checkoutOutcome';
import { addOrder, type Order } from '@/domain/purchases/order';

import type { BuyOptions, PurchaseResult } from './billing';
import {
  createEntitlement,
  createOrder,
  fetchPayments,
  getReferences,
  type HostedBillingContext,
} from './hostedPayments';
import { convertToFailure, type Payment } from './purchaseApi';
import { hasErrorCode } from '../api/apiError';

export const POLL_INTERVAL_MS = 3_000;
export const POLL_TIMEOUT_MS = 120_000;

export function createHostedCheckout(context: HostedBillingContext) {
  const { api, orderStore, browser, clock, sleep } = context;
  /** Going back to a checkout starts a new poll of its module, which ends the earlier one. */
  const latestPollIds = { 1: 0, 2: 0 };

  function findPaidResult(payments: Payment[], module: ModuleId): PurchaseResult | null {
    const payment = payments.find((other) => other.module === module && other.grantsAccess);
    if (!payment) return null;
    return { status: 'paid', entitlement: createEntitlement(payment, 'purchase', clock.getNow()) };
  }

  async function pollPayment(order: Order, hint: ReturnHint): Promise<PurchaseResult> {
    const pollId = ++latestPollIds[order.module];
    const deadline = clock.getNow() + POLL_TIMEOUT_MS;

    while (pollId === latestPollIds[order.module]) {
      // The learner may have paid, so a failed request counts as no news.
      const payments = await fetchPayments(context).catch(() => []);
      const paidResult = findPaidResult(payments, order.module);
      if (paidResult) return paidResult;

      const status = payments.find(({ paymentId }) => paymentId === order.paymentId)?.status;
      const outcome = getUnpaidOutcome(hint, status);
      if (outcome !== 'pending') {
        if (outcome === hint && status === 'failed') await closeCheckout(order);
        return { status: outcome };
      }
      if (clock.getNow() >= deadline) break;
      await sleep(POLL_INTERVAL_MS);
    }
    return { status: 'pending' };
  }

  /** Stops background checks of an order that the provider and the server agree has failed. */
  function closeCheckout({ paymentId }: Order): Promise<void> {
    const closeOrder = (order: Order) =>
      order.paymentId === paymentId ? { ...order, checkoutOpenedAt: null } : order;
    return orderStore.update((orders) => orders.map(closeOrder)).catch(() => undefined);
  }

  async function runCheckout(module: ModuleId, options: BuyOptions): Promise<PurchaseResult> {
    const references = getReferences(await orderStore.getAll());
    const { url, paymentId, reference } = await api.startCheckout(module, references);
    if (options.signal?.aborted) return { status: 'cancelled' };

    const order = createOrder(context, { paymentId, reference, module, status: 'pending' });
    try {
      // The app can be killed while the browser is open, and only the reference proves the order.
      await orderStore.update((orders) => addOrder(orders, order));
    } catch {
      return { status: 'storageFailed' };
    }

    const hint = await browser.open(url).then(parseReturnHint, () => null);
    if (hint === null) return { status: 'noBrowser' };
    if (hint !== 'cancelled' && hint !== 'failed') options.onWaiting?.(hint !== 'unknown');
    return pollPayment(order, hint);
  }

  async function fetchOwnedModule(module: ModuleId): Promise<PurchaseResult> {
    return findPaidResult(await fetchPayments(context), module) ?? { status: 'unavailable' };
  }

  return async function buy(module: ModuleId, options: BuyOptions = {}): Promise<PurchaseResult> {
    try {
      return await runCheckout(module, options);
    } catch (error) {
      if (!hasErrorCode(error, 'already_owned')) return convertToFailure(error);
      return fetchOwnedModule(module).catch(convertToFailure);
    }
  };
}
