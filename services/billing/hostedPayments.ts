import type { Entitlement } from '@/domain/access/entitlement';
import { applyPaymentStatus, type Order } from '@/domain/purchases/order';

import type { CheckoutBrowser } from './checkoutBrowser';
import type { OrderStore } from './orderStore';
import type { Payment, PurchaseApi } from './purchaseApi';
import type { Clock } from '../clock';

export interface HostedBillingContext {
  api: PurchaseApi;
  orderStore: OrderStore;
  browser: CheckoutBrowser;
  clock: Clock;
  sleep(durationMs: number): Promise<void>;
  isSignedIn(): boolean;
}

export function getReferences(orders: Order[]): string[] {
  return orders.map(({ reference }) => reference);
}

/** Returns the payments of the account, the device and `paymentIds`, and stores their statuses. */
export async function fetchPayments(
  { api, orderStore, clock }: HostedBillingContext,
  paymentIds: string[] = [],
): Promise<Payment[]> {
  const payments = await api.getPayments(getReferences(await orderStore.getAll()), paymentIds);

  function updateOrder(order: Order): Order {
    const payment = payments.find(({ paymentId }) => paymentId === order.paymentId);
    return payment ? applyPaymentStatus(order, payment.status, clock.getNow()) : order;
  }
  // The next request reports the statuses again, so a failed write must not hold up an unlock.
  await orderStore.update((orders) => orders.map(updateOrder)).catch(() => undefined);
  return payments;
}

/** Describes an order that the server has just returned to this device. */
export function createOrder(
  { clock, isSignedIn }: HostedBillingContext,
  {
    paymentId,
    reference,
    module,
    status,
  }: Pick<Order, 'paymentId' | 'reference' | 'module' | 'status'>,
): Order {
  const checkoutOpenedAt = status === 'pending' ? clock.getNow() : null;
  return { paymentId, reference, module, status, checkoutOpenedAt, isLinked: isSignedIn() };
}

export function createEntitlement(
  { module, paymentId, paidAt }: Payment,
  source: Entitlement['source'],
  now: number,
): Entitlement {
  return { module, source, paymentId, grantedAt: paidAt ?? now };
}
