import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  buildPaymentEvent,
  createPurchaseClient,
  postPaymentEvent,
} from '../../test/purchaseClient.ts';
import { expectError, setUpTestApi } from '../../test/testApi.ts';

const api = setUpTestApi();

describe('prices', () => {
  it('returns the configured prices in pence', async () => {
    const response = await api.get('/prices');
    expect(response.body).toEqual({ currency: 'GBP', module1Pence: 799, module2Pence: 599 });
  });
});

describe('checkout', () => {
  it("gives the provider the order's details but not its reference", async () => {
    const { url, paymentId } = await createPurchaseClient(api).startCheckout(2);
    expect(Object.fromEntries(new URL(url).searchParams)).toEqual({
      order_id: paymentId,
      amount: '599',
      currency: 'GBP',
      description: 'Module 2: Case studies',
      return_url: `${api.stack.url}/checkout/return`,
    });
  });

  it('grants nothing before payment', async () => {
    const device = createPurchaseClient(api);
    await device.startCheckout();
    expect(await device.getEntitlement()).toMatchObject({ module1: false, status: 'pending' });
  });

  it('makes one order from concurrent taps', async () => {
    const device = createPurchaseClient(api);
    const checkouts = await Promise.all([1, 2, 3, 4].map(() => device.startCheckout()));
    expect(new Set(checkouts.map(({ paymentId }) => paymentId)).size).toBe(1);
  });

  it('makes one order for two devices of one account', async () => {
    const { token } = await api.signUp();
    const [first, second] = await Promise.all(
      [1, 2].map(() => createPurchaseClient(api, token).startCheckout()),
    );
    expect(first).toEqual(second);
  });

  it('links the open order when the learner signs in and taps Buy again', async () => {
    const device = createPurchaseClient(api);
    const { paymentId } = await device.startCheckout();
    const { token } = await api.signUp();
    await createPurchaseClient(api, token, device.deviceId).startCheckout();
    const { payments } = await createPurchaseClient(api, token).getEntitlement();
    expect(payments).toMatchObject([{ paymentId }]);
  });

  it("does not reuse another account's order on a shared device", async () => {
    const first = createPurchaseClient(api, (await api.signUp()).token);
    const { paymentId, reference } = await first.startCheckout();
    const second = createPurchaseClient(api, (await api.signUp()).token, first.deviceId);
    second.references.push(reference);
    expect((await second.startCheckout()).paymentId).not.toBe(paymentId);
  });

  it.each(['payment.failed', 'payment.refunded'] as const)(
    'opens a new order after %s',
    async (type) => {
      const device = createPurchaseClient(api);
      const { paymentId } = await device.startCheckout();
      await postPaymentEvent(api, buildPaymentEvent(type, paymentId)).expect(200);
      expect((await device.startCheckout()).paymentId).not.toBe(paymentId);
    },
  );

  it('refuses a module that a reference has paid for', async () => {
    const device = createPurchaseClient(api);
    await device.buyModule1();
    expectError(await device.requestCheckout(1), 'already_owned');
  });

  it('refuses a module that the account has paid for', async () => {
    const { token } = await api.signUp();
    await createPurchaseClient(api, token).buyModule1();
    expectError(await createPurchaseClient(api, token).requestCheckout(1), 'already_owned');
  });

  it('still sells the other module', async () => {
    const device = createPurchaseClient(api);
    await device.buyModule1();
    expect((await device.requestCheckout(2)).status).toBe(200);
  });

  it('refuses an unknown module', async () => {
    const response = await api.post('/checkout', { module: 3, deviceId: randomUUID() });
    expectError(response, 'invalid_request');
  });

  it('refuses a revoked token instead of selling anonymously', async () => {
    expectError(await createPurchaseClient(api, 'revoked').requestCheckout(), 'unauthorized');
  });
});

describe('return page', () => {
  it.each(['paid', 'failed', 'cancelled', 'pending'])(
    'links to the app with %s',
    async (outcome) => {
      const response = await api.get('/checkout/return').query({ outcome });
      expect(response.text).toContain(`href="nearside://checkout?outcome=${outcome}"`);
    },
  );

  it('renders an unknown outcome exactly as pending', async () => {
    const response = await api.get('/checkout/return').query({ outcome: '"><b>' });
    expect(response.text).toBe((await api.get('/checkout/return?outcome=pending')).text);
  });
});
