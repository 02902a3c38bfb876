import { randomUUID } from 'node:crypto';

import { createWebhookHeaders } from '../dev/sendWebhook.ts';
import {
  checkoutSchema,
  entitlementSchema,
  restoreResponseSchema,
  type ModuleNumber,
  type PaymentEvent,
} from '../src/purchases/contract.ts';
import type { TestApi } from './testApi.ts';

/** The default amount is the price of Module 1. */
export function buildPaymentEvent(
  type: PaymentEvent['type'],
  orderId: string,
  overrides: Partial<PaymentEvent['data']> = {},
): PaymentEvent {
  const providerPaymentId = `pay_${orderId}`;
  return {
    type,
    data: { orderId, providerPaymentId, amountPence: 799, currency: 'GBP', ...overrides },
  };
}

export function postPaymentEvent(
  api: TestApi,
  event: object,
  options: { secret?: string; webhookId?: string; sentAt?: Date } = {},
) {
  const body = JSON.stringify(event);
  const headers = createWebhookHeaders(options.secret ?? api.stack.webhookSecret, body, options);
  return api.post('/webhooks/payment', body).set(headers);
}

/** A device that stores the references that it receives, as the app does. */
export function createPurchaseClient(api: TestApi, token?: string, deviceId = randomUUID()) {
  const references: string[] = [];

  const requestCheckout = (module: ModuleNumber = 1) =>
    api.post('/checkout', { module, deviceId, references }, token);
  const requestRestore = (inputs: string[]) =>
    api.post('/restore', { deviceId, references: inputs }, token);

  async function startCheckout(module?: ModuleNumber) {
    const checkout = checkoutSchema.parse((await requestCheckout(module).expect(200)).body);
    references.push(checkout.reference);
    return checkout;
  }

  return {
    deviceId,
    references,
    requestCheckout,
    requestRestore,
    startCheckout,

    async buyModule1() {
      const checkout = await startCheckout(1);
      const event = buildPaymentEvent('payment.paid', checkout.paymentId);
      await postPaymentEvent(api, event).expect(200);
      return checkout;
    },

    async getEntitlement(paymentIds: string[] = []) {
      const response = await api
        .get('/entitlement', token)
        .expect(200)
        .set({
          'x-device-id': deviceId,
          'x-payment-references': references.join(','),
          'x-payment-ids': paymentIds.join(','),
        });
      return entitlementSchema.parse(response.body);
    },

    async restoreReferences(inputs: string[]) {
      return restoreResponseSchema.parse((await requestRestore(inputs).expect(200)).body);
    },
  };
}
