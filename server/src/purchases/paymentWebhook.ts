import { eq } from 'drizzle-orm';
import type { Request } from 'express';
import type { Logger } from 'pino';
import { Webhook } from 'standardwebhooks';

import { runTransaction, type Database } from '../database/database.ts';
import { ApiError, createMalformedJsonError } from '../http/apiError.ts';
import { parseInput } from '../http/validation.ts';
import {
  paymentEventSchema,
  webhookHeadersSchema,
  type PaymentEvent,
  type WebhookResponse,
} from './contract.ts';
import { deriveOrderStatus, listSettledPaymentIds } from './orderStatus.ts';
import { orders, paymentEvents } from './tables.ts';

interface VerifiedWebhook {
  webhookId: string;
  event: PaymentEvent;
}

/** `request.body` must be the raw bytes, because the signature covers them exactly. */
export function verifyWebhook(request: Request, secret: string): VerifiedWebhook {
  let webhookId: string;
  let payload: unknown;
  try {
    const headers = webhookHeadersSchema.parse(request.headers);
    webhookId = headers['webhook-id'];
    payload = new Webhook(secret).verify(request.body as Buffer, headers);
  } catch (error) {
    // The library parses the JSON only after the signature has passed.
    throw error instanceof SyntaxError
      ? createMalformedJsonError()
      : new ApiError('invalid_signature', 'The signature is missing, incorrect or stale.');
  }
  return { webhookId, event: parseInput(paymentEventSchema, payload) };
}

export function recordPaymentEvent(
  database: Database,
  logger: Logger,
  { webhookId, event: { type, data } }: VerifiedWebhook,
): Promise<WebhookResponse> {
  const { orderId, providerPaymentId } = data;
  return runTransaction(database, async (transaction) => {
    const [order] = await transaction
      .select()
      .from(orders)
      .where(eq(orders.id, orderId))
      .for('no key update');
    if (!order) {
      logger.error({ orderId, providerPaymentId, type }, 'Payment event for an unknown order');
      throw new ApiError('unknown_order', 'No order has the id in data.orderId.');
    }

    const { rowCount: insertedCount } = await transaction
      .insert(paymentEvents)
      .values({ webhookId, type, ...data })
      .onConflictDoNothing();
    if (insertedCount === 0) return { result: 'duplicate' };

    const hasOrderAmount = (event: { amountPence: number; currency: string }) =>
      event.amountPence === order.amountPence && event.currency === order.currency;
    if (!hasOrderAmount(data)) {
      logger.error({ ...data, type }, 'Payment event does not match the order amount');
      return { result: 'amountMismatch' };
    }

    const events = (
      await transaction.select().from(paymentEvents).where(eq(paymentEvents.orderId, orderId))
    ).filter(hasOrderAmount);
    const status = deriveOrderStatus(events);
    const paidAt = order.paidAt ?? (status === 'paid' ? new Date() : null);
    await transaction.update(orders).set({ status, paidAt }).where(eq(orders.id, orderId));

    const providerPaymentIds = listSettledPaymentIds(events);
    if (providerPaymentIds.length > 1) {
      logger.error({ orderId, providerPaymentIds }, 'Order paid more than once: refund required');
    }
    return { result: 'recorded' };
  });
}
