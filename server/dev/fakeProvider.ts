import { randomBytes } from 'node:crypto';

import { eq } from 'drizzle-orm';
import express, { Router, type Request } from 'express';
import { z } from 'zod';

import type { Database } from '../src/database/database.ts';
import { ApiError } from '../src/http/apiError.ts';
import { parseInput, parseJsonBody, uuidSchema } from '../src/http/validation.ts';
import { paymentEventSchema, type PaymentEvent } from '../src/purchases/contract.ts';
import type { PaymentSettings } from '../src/purchases/paymentSettings.ts';
import type { CheckoutOutcome } from '../src/purchases/returnPage.ts';
import { orders } from '../src/purchases/tables.ts';
import { renderFakeCheckoutPage } from './fakeCheckoutPage.ts';
import { sendWebhook } from './sendWebhook.ts';

const CHECKOUT_PATH = '/dev/provider/checkout';

const EVENT_TYPE_BY_OUTCOME: Record<CheckoutOutcome, PaymentEvent['type'] | null> = {
  paid: 'payment.paid',
  failed: 'payment.failed',
  cancelled: 'payment.failed',
  pending: null,
};

const checkoutQuerySchema = z.object({
  order_id: uuidSchema,
  amount: z.coerce.number().int(),
  currency: paymentEventSchema.shape.data.shape.currency,
  description: z.string(),
});
const formSchema = z.object({ outcome: z.enum(['paid', 'failed', 'cancelled', 'pending']) });
const eventRequestSchema = z.object({ paymentId: uuidSchema, type: paymentEventSchema.shape.type });

export function createFakePaymentSettings(): PaymentSettings {
  return {
    pricesInPence: { 1: 799, 2: 599 },
    webhookSecret: `whsec_${randomBytes(24).toString('base64')}`,
    // The request's host is an address that the phone has just reached.
    getUrls(request) {
      const publicUrl = `${request.protocol}://${request.host}`;
      return { publicUrl, checkoutUrl: publicUrl + CHECKOUT_PATH };
    },
  };
}

/** The fake provider changes an order only through the API's signed webhook. */
export function createFakeProviderRouter(database: Database, webhookSecret: string): Router {
  const router = Router();

  async function sendOrderEvent(request: Request, orderId: string, type: PaymentEvent['type']) {
    const [order] = await database.select().from(orders).where(eq(orders.id, orderId));
    if (!order) throw new ApiError('unknown_order', `No order has the id ${orderId}.`);
    const { amountPence, currency } = order;
    await sendWebhook(Number(request.socket.localPort), webhookSecret, {
      type,
      data: { orderId, providerPaymentId: `fake_${orderId}`, amountPence, currency },
    });
  }

  router.get(CHECKOUT_PATH, (request, response) => {
    response.send(renderFakeCheckoutPage(parseInput(checkoutQuerySchema, request.query)));
  });

  router.post(CHECKOUT_PATH, express.urlencoded(), async (request, response) => {
    const { order_id: orderId } = parseInput(checkoutQuerySchema, request.query);
    const { outcome } = parseInput(formSchema, request.body);
    const eventType = EVENT_TYPE_BY_OUTCOME[outcome];
    if (eventType) await sendOrderEvent(request, orderId, eventType);
    response.redirect(303, `/checkout/return?outcome=${outcome}`);
  });

  // Settles or refunds an order after the browser has left the checkout page.
  router.post('/dev/provider/events', parseJsonBody, async (request, response) => {
    const { paymentId, type } = parseInput(eventRequestSchema, request.body);
    await sendOrderEvent(request, paymentId, type);
    response.status(204).end();
  });

  return router;
}
