import express, { Router } from 'express';

import { findAccountId } from '../accounts/sessions.ts';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/apiError.ts';
import { MAX_BODY_BYTES, parseInput, parseJsonBody } from '../http/validation.ts';
import type { RateLimiter } from '../rateLimits/rateLimiter.ts';
import { buildCheckoutUrl, openOrder } from './checkout.ts';
import {
  checkoutRequestSchema,
  CURRENCY,
  entitlementHeadersSchema,
  restoreRequestSchema,
  returnQuerySchema,
  type Checkout,
  type Prices,
} from './contract.ts';
import { getEntitlement } from './entitlement.ts';
import type { PaymentSettings } from './paymentSettings.ts';
import { recordPaymentEvent, verifyWebhook } from './paymentWebhook.ts';
import { restorePurchases } from './restorePurchases.ts';
import { renderReturnPage } from './returnPage.ts';

export function createPurchaseRouter(
  database: Database,
  rateLimiter: RateLimiter,
  paymentSettings: PaymentSettings | null,
): Router {
  const router = Router();
  const limitAddress = rateLimiter.createAddressMiddleware('purchasePerAddress');
  const readRawBody = express.raw({ type: () => true, limit: MAX_BODY_BYTES });

  function requireSettings(): PaymentSettings {
    if (paymentSettings) return paymentSettings;
    throw new ApiError('payments_unavailable', 'No payment provider is configured.');
  }

  router.get('/prices', (_request, response) => {
    const { 1: module1Pence, 2: module2Pence } = requireSettings().pricesInPence;
    response.json({ currency: CURRENCY, module1Pence, module2Pence } satisfies Prices);
  });

  router.post('/checkout', parseJsonBody, limitAddress, async (request, response) => {
    const { pricesInPence, getUrls } = requireSettings();
    const { module, deviceId, references = [] } = parseInput(checkoutRequestSchema, request.body);
    const buyer = { accountId: await findAccountId(database, request), deviceId, references };
    const order = await openOrder(database, { buyer, module, amountPence: pricesInPence[module] });
    const url = buildCheckoutUrl(order, getUrls(request));
    response.json({ url, paymentId: order.id, reference: order.reference } satisfies Checkout);
  });

  router.get('/checkout/return', (request, response) => {
    response.send(renderReturnPage(parseInput(returnQuerySchema, request.query).outcome));
  });

  router.get('/entitlement', async (request, response) => {
    const {
      'x-device-id': deviceId = null,
      'x-payment-references': references = [],
      'x-payment-ids': paymentIds,
    } = parseInput(entitlementHeadersSchema, request.headers);
    if (references.length > 0 && deviceId === null) {
      throw new ApiError('invalid_request', 'x-device-id: Required with x-payment-references');
    }
    const buyer = { accountId: await findAccountId(database, request), deviceId, references };
    response.json(await getEntitlement(database, buyer, paymentIds));
  });

  router.post('/restore', parseJsonBody, limitAddress, async (request, response) => {
    const { deviceId, references } = parseInput(restoreRequestSchema, request.body);
    const buyer = { accountId: await findAccountId(database, request), deviceId, references };
    await rateLimiter.countRequest('restorePerDevice', deviceId);
    const restoration = await restorePurchases(database, buyer);
    // Only guesses use up the limit.
    if (restoration.results.every(({ status }) => status !== 'unknownReference')) {
      await rateLimiter.refundRequest('restorePerDevice', deviceId);
    }
    response.json(restoration);
  });

  router.post('/webhooks/payment', readRawBody, async (request, response) => {
    const webhook = verifyWebhook(request, requireSettings().webhookSecret);
    response.json(await recordPaymentEvent(database, request.log, webhook));
  });

  return router;
}
