import { randomBytes, randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { createWebhookHeaders } from '../../dev/sendWebhook.ts';
import {
  buildPaymentEvent,
  createPurchaseClient,
  postPaymentEvent,
} from '../../test/purchaseClient.ts';
import { expectError, setUpTestApi } from '../../test/testApi.ts';
import type { PaymentEvent } from './contract.ts';

const api = setUpTestApi();
let device: ReturnType<typeof createPurchaseClient>;
let orderId: string;
let paidEvent: PaymentEvent;

beforeEach(async () => {
  device = createPurchaseClient(api);
  orderId = (await device.startCheckout()).paymentId;
  paidEvent = buildPaymentEvent('payment.paid', orderId);
});

const getOrderStatus = async () => (await device.getEntitlement()).payments[0]?.status;

const sendEvent = (type: PaymentEvent['type'], overrides?: Partial<PaymentEvent['data']>) =>
  postPaymentEvent(api, buildPaymentEvent(type, orderId, overrides)).expect(200);

describe('verification', () => {
  it('grants the module for a signed payment', async () => {
    await sendEvent('payment.paid');
    expect(await device.getEntitlement()).toMatchObject({
      module1: true,
      module2: false,
      status: 'paid',
    });
  });

  it.each([
    ['unsigned', () => api.post('/webhooks/payment', paidEvent)],
    ['empty', () => api.post('/webhooks/payment')],
    [
      'forged',
      () => postPaymentEvent(api, paidEvent, { secret: randomBytes(24).toString('base64') }),
    ],
    ['stale', () => postPaymentEvent(api, paidEvent, { sentAt: new Date(Date.now() - 360_000) })],
    [
      'altered',
      () =>
        api
          .post('/webhooks/payment', paidEvent)
          .set(createWebhookHeaders(api.stack.webhookSecret, '{}')),
    ],
  ])('grants nothing when the webhook is %s', async (_name, sendRequest) => {
    expectError(await sendRequest(), 'invalid_signature');
    expect(await getOrderStatus()).toBe('pending');
  });

  it.each([{ amountPence: 1 }, { amountPence: 800 }, { currency: 'EUR' }])(
    'grants nothing for a payment with %j',
    async (overrides) => {
      const response = await sendEvent('payment.paid', overrides);
      expect(response.body).toEqual({ result: 'amountMismatch' });
      expect(await getOrderStatus()).toBe('pending');
    },
  );

  it('does not count a wrong-amount payment when a later event arrives', async () => {
    await sendEvent('payment.paid', { amountPence: 1 });
    await sendEvent('payment.failed');
    expect(await getOrderStatus()).toBe('failed');
  });

  it('refuses an unknown order', async () => {
    const event = buildPaymentEvent('payment.paid', randomUUID());
    expectError(await postPaymentEvent(api, event), 'unknown_order');
  });

  it('refuses a signed event of the wrong shape', async () => {
    expectError(await postPaymentEvent(api, { type: 'payment.paid' }), 'invalid_request');
  });

  it('refuses a signed body that is not JSON', async () => {
    const headers = createWebhookHeaders(api.stack.webhookSecret, '{');
    expectError(await api.post('/webhooks/payment', '{').set(headers), 'malformed_json');
  });
});

describe('event sequences', () => {
  it.each([
    [['payment.failed'], 'failed'],
    [['payment.failed', 'payment.paid'], 'paid'],
    [['payment.paid', 'payment.failed'], 'paid'],
    [['payment.paid', 'payment.refunded'], 'refunded'],
    [['payment.refunded', 'payment.paid'], 'refunded'],
  ] as const)('ends %j as %s', async (types, expectedStatus) => {
    for (const type of types) await sendEvent(type);
    expect(await getOrderStatus()).toBe(expectedStatus);
  });

  it('ends a concurrent payment and refund as refunded', async () => {
    await Promise.all([sendEvent('payment.paid'), sendEvent('payment.refunded')]);
    expect(await getOrderStatus()).toBe('refunded');
  });

  it('ignores a payment that is replayed after its refund', async () => {
    const options = { webhookId: randomUUID() };
    await postPaymentEvent(api, paidEvent, options);
    await sendEvent('payment.refunded');
    expect((await postPaymentEvent(api, paidEvent, options)).body).toEqual({ result: 'duplicate' });
    expect((await device.getEntitlement()).module1).toBe(false);
  });

  it('logs a second payment for refund', async () => {
    await sendEvent('payment.paid');
    await sendEvent('payment.paid', { providerPaymentId: 'second' });
    expect(api.logLines.find((line) => line.includes(orderId))).toContain('refund required');
  });

  it('stays paid when only the second payment is refunded', async () => {
    await sendEvent('payment.paid');
    await sendEvent('payment.paid', { providerPaymentId: 'second' });
    await sendEvent('payment.refunded', { providerPaymentId: 'second' });
    expect(await getOrderStatus()).toBe('paid');
  });

  it('stays paid after a partial refund', async () => {
    await sendEvent('payment.paid');
    await sendEvent('payment.refunded', { amountPence: 100 });
    expect(await getOrderStatus()).toBe('paid');
  });
});
