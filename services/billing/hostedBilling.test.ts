import { type FakeOrder, type FakePurchaseServer } from '@/dev/fakes/fakePurchaseServer';
import { createPurchaseDevice, type PurchaseDevice } from '@/dev/testing/purchaseDevice';
import { requireValue } from '@/dev/testing/requireValue';
import { unlockModules } from '@/dev/unlockModules';
import type { ModuleId } from '@/domain/access/access';
import { isUnlinked, RETRY_PERIOD_MS } from '@/domain/purchases/order';

let device: PurchaseDevice;
let server: FakePurchaseServer;

async function payForModule(buyer: PurchaseDevice, moduleId: ModuleId = 1) {
  buyer.scriptCheckout('paid', 'paid');
  await buyer.buyModule(moduleId);
  return requireValue(server.orders.at(-1));
}

async function countRecheckRequests() {
  const { requestCount } = server;
  await device.recheckPurchases();
  return server.requestCount - requestCount;
}

beforeEach(async () => {
  device = await createPurchaseDevice();
  server = device.server;
});

describe('a recheck', () => {
  test('makes no request with no account, purchase or open order', async () => {
    expect(await countRecheckRequests()).toBe(0);
  });

  test('makes no request after a cancelled checkout', async () => {
    device.scriptCheckout('failed', 'cancelled');
    await device.buyModule(1);
    expect(await countRecheckRequests()).toBe(0);
  });

  test('makes no request for entitlements from the developer menu', async () => {
    await unlockModules(device.storage, [1, 2]);
    expect(await countRecheckRequests()).toBe(0);
  });

  test('finds the late payment of an order that was declined first', async () => {
    device.scriptCheckout('failed', null);
    await device.buyModule(1);
    device.setOrderStatus('paid');
    await device.recheckPurchases();
    expect(await device.getOwnedModules()).toEqual([1]);
  });

  test('stops checking a declined order after the retry period', async () => {
    device.scriptCheckout('failed', null);
    await device.buyModule(1);
    device.clock.advance(RETRY_PERIOD_MS);
    await device.recheckPurchases();
    expect(await countRecheckRequests()).toBe(0);
  });

  test('revokes a refunded module, and keeps one with an id that the server does not know', async () => {
    await unlockModules(device.storage, [2]);
    (await payForModule(device)).status = 'refunded';
    expect(await device.recheckPurchases()).toEqual({ unlockedModules: [], revokedModules: [1] });
    expect(await device.getOwnedModules()).toEqual([2]);
  });

  test.each(['offline', 'internal_error', 'database_unavailable', 'unauthorized'] as const)(
    'revokes nothing after the error %s',
    async (errorCode) => {
      await payForModule(device);
      server.errorCode = errorCode;
      await device.recheckPurchases();
      expect(await device.getOwnedModules()).toEqual([1]);
    },
  );

  test('revokes nothing when the server has lost the order', async () => {
    await payForModule(device);
    server.orders.length = 0;
    await device.recheckPurchases();
    expect(await device.getOwnedModules()).toEqual([1]);
  });

  test('writes nothing when nothing has changed', async () => {
    await payForModule(device);
    const listener = jest.fn();
    device.storage.progressDatabase.subscribe(listener);
    await device.recheckPurchases();
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('restoring', () => {
  test('a typed reference unlocks a second device, in any case or spacing', async () => {
    const { reference } = await payForModule(device);
    const secondDevice = await createPurchaseDevice(server);
    await secondDevice.restorePurchases(` ${reference.toLowerCase().replaceAll('-', ' ')}\n`);
    expect(await secondDevice.getOwnedModules()).toEqual([1]);
    expect(await secondDevice.billing.getOrders()).toMatchObject([{ reference, status: 'paid' }]);
  });

  test('reports an unknown reference', async () => {
    const outcome = await device.restorePurchases('AAAA-BBBB-CCCC-DDDD');
    expect(outcome).toEqual({ status: 'unknownReference' });
  });

  test('reports the rate limit', async () => {
    server.errorCode = 'rate_limited';
    expect(await device.restorePurchases('AAAA-BBBB-CCCC-DDDD')).toEqual({ status: 'rateLimited' });
  });

  test.each(['pending', 'failed', 'refunded'] as const)(
    'a %s order unlocks nothing',
    async (status) => {
      const order = await payForModule(device);
      order.status = status;
      const secondDevice = await createPurchaseDevice(server);
      expect(await secondDevice.restorePurchases(order.reference)).toEqual({ status });
      expect(await secondDevice.getOwnedModules()).toEqual([]);
    },
  );

  test("the device's references still work after its id has changed", async () => {
    await payForModule(device);
    device.buyer.deviceId = 'new-device-id';
    expect(await device.restorePurchases()).toMatchObject({ entitlements: [{ module: 1 }] });
  });
});

describe('with an account', () => {
  test('a purchase made before sign-in follows the account to a second device', async () => {
    await payForModule(device);
    await device.signIn('amira');
    await device.recheckPurchases();

    const secondDevice = await createPurchaseDevice(server);
    await secondDevice.signIn('amira');
    await secondDevice.recheckPurchases();
    expect(await secondDevice.getOwnedModules()).toEqual([1]);
  });

  test('linking that fails is tried again at the next recheck', async () => {
    const order = await payForModule(device);
    await device.signIn('amira');
    server.errorCode = 'offline';
    await device.recheckPurchases();
    server.errorCode = null;
    await device.recheckPurchases();
    expect(order.userId).toBe('amira');
  });

  test("nothing is linked where the learner declined to add the device's data", async () => {
    const order = await payForModule(device);
    await device.signIn('amira', { mergesDeviceData: false });
    device.buyer.deviceId = 'new-device-id';
    await device.recheckPurchases();
    await device.restorePurchases();
    expect(order.userId).toBeNull();
  });

  test('renewing an expired session does not link an order that the learner declined', async () => {
    const order = await payForModule(device);
    await device.signIn('amira', { mergesDeviceData: false });
    await device.signIn('amira', { isRenewal: true });
    await device.recheckPurchases();
    expect(order.userId).toBeNull();
  });

  test('a learner who declined an order can add it at a later sign-in', async () => {
    const order = await payForModule(device);
    await device.signIn('amira', { mergesDeviceData: false });
    await device.signOut();
    await device.signIn('amira');
    await device.recheckPurchases();
    expect(order.userId).toBe('amira');
  });

  test('renewing an expired session links an order that was paid in the meantime', async () => {
    const order = await payForModule(device);
    await device.signIn('amira', { isRenewal: true });
    await device.recheckPurchases();
    expect(order.userId).toBe('amira');
  });

  test("one learner's consent does not link an order to the next learner", async () => {
    const order = await payForModule(device);
    await device.signIn('amira');
    await device.signOut();
    await device.signIn('ben', { mergesDeviceData: false });
    await device.recheckPurchases();
    expect(order.userId).toBeNull();
  });

  test('an order counts as unlinked again once its account is deleted', async () => {
    await device.signIn('amira');
    await payForModule(device);
    expect((await device.billing.getOrders()).some(isUnlinked)).toBe(false);
    await device.signOut('accountDeleted');
    expect((await device.billing.getOrders()).some(isUnlinked)).toBe(true);
  });

  describe('after sign-out on a device that holds no reference', () => {
    let order: FakeOrder;

    beforeEach(async () => {
      const buyer = await createPurchaseDevice(server);
      await buyer.signIn('amira');
      order = await payForModule(buyer);
      await device.signIn('amira');
      await device.recheckPurchases();
      await device.signOut();
    });

    test('the module stays unlocked', async () => {
      await device.recheckPurchases();
      expect(await device.getOwnedModules()).toEqual([1]);
    });

    test('a refund still locks it', async () => {
      order.status = 'refunded';
      await device.recheckPurchases();
      expect(await device.getOwnedModules()).toEqual([]);
    });
  });
});
