import type { Order } from '@/domain/purchases/order';

import type { RecheckRequest } from './billing';
import { getReferences, type HostedBillingContext } from './hostedPayments';
import type { SessionEvent } from '../account/sessionService';

export function applySessionEvent(order: Order, event: SessionEvent): Order {
  if (event.type === 'signedIn') {
    const { userId } = event.account;
    const wasDeclined = event.isRenewal && order.declinedUserId === userId;
    return event.mergesDeviceData && !wasDeclined
      ? { ...order, linkUserId: userId, declinedUserId: undefined }
      : { ...order, linkUserId: undefined, declinedUserId: userId };
  }
  // The server unlinks the orders of a deleted account.
  return event.reason === 'accountDeleted' ? { ...order, isLinked: false } : order;
}

/** The server links every order that it is sent, so it gets only those with consent. */
export async function linkOrders(
  { api, orderStore }: HostedBillingContext,
  session: RecheckRequest['session'],
): Promise<void> {
  if (session.status !== 'signedIn') return;
  const hasConsent = (order: Order) => order.linkUserId === session.account.userId;
  const references = getReferences((await orderStore.getAll()).filter(hasConsent));
  if (references.length === 0) return;

  await api.link(references, session.token);
  const markLinked = (order: Order) =>
    hasConsent(order) && references.includes(order.reference)
      ? { ...order, isLinked: true, linkUserId: undefined }
      : order;
  await orderStore.update((orders) => orders.map(markLinked));
}
