import { describe, expect, it } from 'vitest';

import {
  buildPaymentEvent,
  createPurchaseClient,
  postPaymentEvent,
} from '../../test/purchaseClient.ts';
import { expectError, setUpTestApi } from '../../test/testApi.ts';
import { generateReference } from './paymentReference.ts';

const api = setUpTestApi();

const buyAnonymously = () => createPurchaseClient(api).buyModule1();

const restoreOnNewDevice = (reference: string, token?: string) =>
  createPurchaseClient(api, token).restoreReferences([reference]);

const isOwnedByAccount = async (token: string) =>
  (await createPurchaseClient(api, token).getEntitlement()).module1;

describe('restore by reference', () => {
  it('unlocks a second device from a loosely typed reference', async () => {
    const { reference } = await buyAnonymously();
    const typedReference = ` ${reference.toLowerCase().replaceAll('-', ' ')}\n`;
    expect(await restoreOnNewDevice(typedReference)).toMatchObject({
      results: [{ status: 'found', reference, payment: { grantsAccess: true } }],
      entitlement: { module1: true },
    });
  });

  it('reports unknown references in request order', async () => {
    const { reference, paymentId } = await buyAnonymously();
    const inputs = [generateReference(), reference, paymentId, '\0'];
    const { results } = await createPurchaseClient(api).restoreReferences(inputs);
    expect(results.map(({ status }) => status)).toEqual([
      'unknownReference',
      'found',
      'unknownReference',
      'unknownReference',
    ]);
  });

  it('does not unlock an unpaid order', async () => {
    const { reference } = await createPurchaseClient(api).startCheckout();
    expect(await restoreOnNewDevice(reference)).toMatchObject({
      results: [{ payment: { status: 'pending', grantsAccess: false } }],
      entitlement: { module1: false },
    });
  });

  it('refuses a device after ten unknown references', async () => {
    const device = createPurchaseClient(api);
    for (let count = 0; count < 10; count += 1) await device.restoreReferences(['unknown']);
    expectError(await device.requestRestore(['unknown']), 'rate_limited');
  });

  it('does not count repeats of a valid reference against either limit', async () => {
    const { reference } = await buyAnonymously();
    const device = createPurchaseClient(api);
    for (let count = 0; count < 11; count += 1) await device.restoreReferences([reference]);
    expect((await restoreOnNewDevice(reference)).entitlement.module1).toBe(true);
  });
});

describe('device limit', () => {
  const restoreOnNewDevices = (reference: string, count: number) =>
    Promise.all(Array.from({ length: count }, () => restoreOnNewDevice(reference)));

  it('admits four devices beside the buyer among concurrent requests', async () => {
    const responses = await restoreOnNewDevices((await buyAnonymously()).reference, 7);
    expect(responses.filter(({ entitlement }) => entitlement.module1)).toHaveLength(4);
  });

  it('cannot be avoided by signing in', async () => {
    const { reference } = await buyAnonymously();
    await restoreOnNewDevices(reference, 4);
    expect(await restoreOnNewDevice(reference, (await api.signUp()).token)).toMatchObject({
      results: [{ status: 'deviceLimitReached' }],
      entitlement: { module1: false },
    });
  });

  it('does not apply to the account that owns the order', async () => {
    const { token } = await api.signUp();
    const { reference } = await createPurchaseClient(api, token).buyModule1();
    await restoreOnNewDevices(reference, 4);
    expect((await restoreOnNewDevice(reference, token)).results).toMatchObject([
      { status: 'found' },
    ]);
  });
});

describe('linking to an account', () => {
  it('links a pending order, which then follows the account once paid', async () => {
    const { reference, paymentId } = await createPurchaseClient(api).startCheckout();
    const { token } = await api.signUp();
    await restoreOnNewDevice(reference, token);
    await postPaymentEvent(api, buildPaymentEvent('payment.paid', paymentId));
    expect(await isOwnedByAccount(token)).toBe(true);
  });

  it('links a reference to its first account only', async () => {
    const { reference } = await buyAnonymously();
    const [first, second] = await Promise.all([api.signUp(), api.signUp()]);
    await restoreOnNewDevice(reference, first.token);
    const { results } = await restoreOnNewDevice(reference, second.token);

    expect(results).toMatchObject([{ belongsToOtherAccount: true }]);
    expect(await isOwnedByAccount(first.token)).toBe(true);
    expect(await isOwnedByAccount(second.token)).toBe(false);
  });
});
