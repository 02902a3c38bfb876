import { addOrder, needsRecheck } from '@/domain/purchases/order';
import { compactReference } from '@/domain/purchases/paymentReference';
import { formatPrice } from '@/domain/purchases/price';

import type { Billing, RecheckRequest, Restoration, RestoreResult } from './billing';
import { createHostedCheckout } from './hostedCheckout';
import {
  createEntitlement,
  createOrder,
  fetchPayments,
  getReferences,
  type HostedBillingContext,
} from './hostedPayments';
import { applySessionEvent, linkOrders } from './orderLinking';
import { convertToFailure, type Payment } from './purchaseApi';
import { hasErrorCode } from '../api/apiError';

/** The server refuses a whole request for one malformed id, such as another `Billing`'s. */
const SERVER_PAYMENT_ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** Sells through the server's hosted checkout. */
export function createHostedBilling(context: HostedBillingContext): Billing {
  const { api, orderStore, clock, isSignedIn } = context;

  function createRestoration(payments: Payment[]): Restoration {
    return {
      status: 'restored',
      entitlements: payments
        .filter(({ grantsAccess }) => grantsAccess)
        .map((payment) => createEntitlement(payment, 'restore', clock.getNow())),
      refundedPaymentIds: payments
        .filter(({ status }) => status === 'refunded')
        .map(({ paymentId }) => paymentId),
    };
  }

  async function restoreReference(input: string): Promise<RestoreResult> {
    const [result] = await api.restore([compactReference(input)]);
    if (result?.status !== 'found') return { status: result?.status ?? 'unavailable' };

    const { status } = result.payment;
    const order = createOrder(context, { ...result.payment, reference: result.reference });
    // The learner has the reference elsewhere, so a failed write must not hold up the unlock.
    await orderStore.update((orders) => addOrder(orders, order)).catch(() => undefined);
    return status === 'paid' ? createRestoration([result.payment]) : { status };
  }

  async function restoreAll(): Promise<Restoration> {
    const payments = await fetchPayments(context);
    // The server ignores the references of a device whose id has changed, until they are sent again.
    const ignoredOrders = (await orderStore.getAll()).filter(
      (order) =>
        needsRecheck(order) && !payments.some(({ paymentId }) => paymentId === order.paymentId),
    );
    // Sending an unlinked order while signed in would link it without the learner's consent.
    const sendableOrders = ignoredOrders.filter((order) => order.isLinked || !isSignedIn());
    if (sendableOrders.length === 0) return createRestoration(payments);

    await api.restore(getReferences(sendableOrders));
    return createRestoration(await fetchPayments(context));
  }

  async function recheckPurchases({ cachedPaymentIds, session }: RecheckRequest) {
    const paymentIds = cachedPaymentIds.filter((id) => SERVER_PAYMENT_ID_PATTERN.test(id));
    const canHavePurchase =
      paymentIds.length > 0 ||
      session.status === 'signedIn' ||
      (await orderStore.getAll()).some(needsRecheck);
    if (!canHavePurchase) return createRestoration([]);

    const payments = await fetchPayments(context, paymentIds);
    // The consent stays stored after a failure, and the next recheck tries again.
    await linkOrders(context, session).catch(() => undefined);
    return createRestoration(payments);
  }

  return {
    buy: createHostedCheckout(context),
    getOrders: orderStore.getAll,
    recheck: (request) => recheckPurchases(request).catch(convertToFailure),

    async getPrice(module) {
      try {
        const { module1Pence, module2Pence } = await api.getPrices();
        const formattedPrice = formatPrice(module === 1 ? module1Pence : module2Pence);
        return { status: 'priced', formattedPrice };
      } catch (error) {
        return convertToFailure(error);
      }
    },

    async restore(reference) {
      try {
        return await (reference === undefined ? restoreAll() : restoreReference(reference));
      } catch (error) {
        const isRateLimited = hasErrorCode(error, 'rate_limited');
        return isRateLimited ? { status: 'rateLimited' } : convertToFailure(error);
      }
    },

    handleSessionEvent: (event) =>
      orderStore.update((orders) => orders.map((order) => applySessionEvent(order, event))),
  };
}
