import { expect, it } from 'vitest';

import {
  buildPaymentEvent,
  createPurchaseClient,
  postPaymentEvent,
} from '../../test/purchaseClient.ts';
import { expectError, setUpTestApi } from '../../test/testApi.ts';

const api = setUpTestApi();

it('returns nothing to a request without credentials', async () => {
  await createPurchaseClient(api).buyModule1();
  const response = await api.get('/entitlement');
  expect(response.body).toEqual({ module1: false, module2: false, status: 'none', payments: [] });
});

it('follows the account to another device, and not to another account', async () => {
  const [buyer, other] = await Promise.all([api.signUp(), api.signUp()]);
  await createPurchaseClient(api, buyer.token).buyModule1();
  expect((await createPurchaseClient(api, buyer.token).getEntitlement()).module1).toBe(true);
  expect((await createPurchaseClient(api, other.token).getEntitlement()).payments).toEqual([]);
});

it('ignores a reference that is not registered on the device', async () => {
  const { reference } = await createPurchaseClient(api).buyModule1();
  const other = createPurchaseClient(api);
  other.references.push(reference);
  expect((await other.getEntitlement()).payments).toEqual([]);
});

it('reports the status of a payment id without granting access', async () => {
  const { paymentId } = await createPurchaseClient(api).buyModule1();
  const other = createPurchaseClient(api, (await api.signUp()).token);
  expect(await other.getEntitlement([paymentId])).toMatchObject({
    module1: false,
    payments: [{ paymentId, status: 'paid', grantsAccess: false }],
  });
});

it('reports a refund to a device that has only the payment id', async () => {
  const { paymentId } = await createPurchaseClient(api).buyModule1();
  await postPaymentEvent(api, buildPaymentEvent('payment.refunded', paymentId));
  const { payments } = await createPurchaseClient(api).getEntitlement([paymentId]);
  expect(payments).toMatchObject([{ paymentId, status: 'refunded' }]);
});

it('lists the newest payment first and reports its status', async () => {
  const device = createPurchaseClient(api);
  await device.buyModule1();
  await device.startCheckout(2);
  expect(await device.getEntitlement()).toMatchObject({
    module1: true,
    status: 'pending',
    payments: [{ module: 2 }, { module: 1 }],
  });
});

it("keeps a device's reference working after the account is deleted", async () => {
  const { token } = await api.signUp();
  const signedIn = createPurchaseClient(api, token);
  const { reference } = await signedIn.buyModule1();
  await api.deleteAccount(token).expect(204);
  const signedOut = createPurchaseClient(api, undefined, signedIn.deviceId);
  signedOut.references.push(reference);
  expect((await signedOut.getEntitlement()).module1).toBe(true);
});

it.each([{ 'x-payment-ids': 'abc' }, { 'x-device-id': 'abc' }, { 'x-payment-references': 'abc' }])(
  'refuses the headers %j',
  async (headers) => {
    expectError(await api.get('/entitlement').set(headers), 'invalid_request');
  },
);
