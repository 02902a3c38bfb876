import type { ModuleId } from '../access/access';

/** A provider's page can offer another try after a decline, so a failed order can still be paid. */
export const RETRY_PERIOD_MS = 60 * 60_000;
/** Keeps the stored list within the size that the secure store accepts. */
export const MAX_UNSUCCESSFUL_ORDER_COUNT = 3;

export type PaymentStatus = 'pending' | 'paid' | 'failed' | 'refunded';

/** An order whose payment reference this device holds. */
export interface Order {
  paymentId: string;
  reference: string;
  module: ModuleId;
  status: PaymentStatus;
  /** When the checkout was last opened. Null once no payment is expected from it. */
  checkoutOpenedAt: number | null;
  /** Whether the order is known to belong to an account. */
  isLinked: boolean;
  /** The account that the learner agreed to add the order to, until the server has linked it. */
  linkUserId?: string;
  /** The account that the learner chose not to add the order to, at the latest sign-in. */
  declinedUserId?: string;
}

/** Whether the server may have a payment or a refund to report for `order`. */
export function needsRecheck(order: Order): boolean {
  return order.status === 'paid' || order.checkoutOpenedAt !== null;
}

/** Whether signing in could add `order` to an account. */
export function isUnlinked(order: Order): boolean {
  return needsRecheck(order) && !order.isLinked;
}

export function isAwaitingPayment(order: Order): boolean {
  return order.status === 'pending' && order.checkoutOpenedAt !== null;
}

export function applyPaymentStatus(order: Order, status: PaymentStatus, now: number): Order {
  const { checkoutOpenedAt } = order;
  const isRetryPossible = checkoutOpenedAt !== null && now - checkoutOpenedAt < RETRY_PERIOD_MS;
  const isPaymentExpected = status === 'pending' || (status === 'failed' && isRetryPossible);
  return { ...order, status, checkoutOpenedAt: isPaymentExpected ? checkoutOpenedAt : null };
}

/** Puts `order` first in `orders`, which are newest first, and drops old unsuccessful ones. */
export function addOrder(orders: Order[], order: Order): Order[] {
  const otherOrders = orders.filter(({ paymentId }) => paymentId !== order.paymentId);
  const droppedOrders = otherOrders
    .filter(({ status }) => status === 'failed' || status === 'refunded')
    .slice(MAX_UNSUCCESSFUL_ORDER_COUNT);
  return [order, ...otherOrders.filter((other) => !droppedOrders.includes(other))];
}
