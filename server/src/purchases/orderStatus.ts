import type { PaymentEvent, PaymentStatus } from './contract.ts';

export interface OrderEvent {
  type: PaymentEvent['type'];
  providerPaymentId: string;
}

/** The provider's payments that were paid and have not been refunded. */
export function listSettledPaymentIds(events: OrderEvent[]): string[] {
  const listPaymentIds = (type: OrderEvent['type']) =>
    events.filter((event) => event.type === type).map((event) => event.providerPaymentId);
  const refundedIds = listPaymentIds('payment.refunded');
  return [...new Set(listPaymentIds('payment.paid'))].filter((id) => !refundedIds.includes(id));
}

/** Depends on the set of events, not their sequence, so late and repeated deliveries are safe. */
export function deriveOrderStatus(events: OrderEvent[]): PaymentStatus {
  if (listSettledPaymentIds(events).length > 0) return 'paid';
  if (events.some(({ type }) => type === 'payment.refunded')) return 'refunded';
  return events.length > 0 ? 'failed' : 'pending';
}
