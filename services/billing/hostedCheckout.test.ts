import { createPurchaseDevice, type PurchaseDevice } from '@/dev/testing/purchaseDevice';

import { POLL_INTERVAL_MS, POLL_TIMEOUT_MS } from './hostedCheckout';

let device: PurchaseDevice;

const rejectWithFullDisk = () => Promise.reject(new Error('The disk is full'));

function runAfterPolls(pollCount: number, action: () => unknown) {
  const { sleep } = device.timer;
  let sleepCount = 0;
  device.timer.sleep = async (durationMs) => {
    if (++sleepCount === pollCount) await action();
    return sleep(durationMs);
  };
}

beforeEach(async () => {
  device = await createPurchaseDevice();
});

test("shows the server's price for each module", async () => {
  expect(await device.billing.getPrice(1)).toEqual({ status: 'priced', formattedPrice: '£7.99' });
  expect(await device.billing.getPrice(2)).toEqual({ status: 'priced', formattedPrice: '£5.99' });
});

test('a payment unlocks its own module only', async () => {
  device.scriptCheckout('paid', 'paid');
  expect(await device.buyModule(2)).toBe('paid');
  expect(await device.getOwnedModules()).toEqual([2]);
});

test.each([
  { status: 'failed', outcome: 'failed', expected: 'failed' },
  { status: 'failed', outcome: 'cancelled', expected: 'cancelled' },
  { status: 'pending', outcome: 'cancelled', expected: 'cancelled' },
  { status: 'failed', outcome: null, expected: 'failed' },
  { status: 'refunded', outcome: 'paid', expected: 'failed' },
  { status: 'pending', outcome: 'pending', expected: 'pending' },
  { status: 'pending', outcome: null, expected: 'pending' },
  { status: 'pending', outcome: 'paid', expected: 'pending' },
] as const)(
  'a $status order with the return outcome $outcome ends $expected and locked',
  async ({ status, outcome, expected }) => {
    device.scriptCheckout(status, outcome);
    expect(await device.buyModule(1)).toBe(expected);
    expect(await device.getOwnedModules()).toEqual([]);
  },
);

test('a paid order unlocks even where the return link says cancelled', async () => {
  device.scriptCheckout('paid', 'cancelled');
  expect(await device.buyModule(1)).toBe('paid');
});

test('polls every 3 seconds for 2 minutes', async () => {
  const startTime = device.clock.getNow();
  const sleep = jest.spyOn(device.timer, 'sleep');
  await device.buyModule(1);
  expect(sleep.mock.calls).toEqual(Array(40).fill([POLL_INTERVAL_MS]));
  expect(device.clock.getNow() - startTime).toBe(POLL_TIMEOUT_MS);
});

test('waits, then unlocks, when the browser closes before the webhook arrives', async () => {
  const onWaiting = jest.fn();
  runAfterPolls(3, () => device.setOrderStatus('paid'));
  expect(await device.buyModule(1, { onWaiting })).toBe('paid');
  expect(onWaiting.mock.calls).toEqual([[false]]);
});

test('keeps waiting when a declined order was paid at the second try', async () => {
  device.scriptCheckout('failed', 'paid');
  runAfterPolls(2, () => device.setOrderStatus('paid'));
  expect(await device.buyModule(1)).toBe('paid');
});

test('keeps polling through a lost connection', async () => {
  device.browser.open = async () => {
    device.setOrderStatus('paid');
    device.server.errorCode = 'offline';
    return null;
  };
  runAfterPolls(5, () => (device.server.errorCode = null));
  expect(await device.buyModule(1)).toBe('paid');
});

test('unlocks at the next launch when the app is killed during checkout', async () => {
  await new Promise((resolve) => {
    device.browser.open = () => new Promise(() => resolve(undefined));
    void device.buyModule(1);
  });
  device.setOrderStatus('paid');
  expect(await device.recheckPurchases()).toEqual({ unlockedModules: [1], revokedModules: [] });
});

test('going back to the checkout reuses the order and ends the earlier poll', async () => {
  runAfterPolls(1, () => {
    device.scriptCheckout('paid', 'paid');
    return device.buyModule(1);
  });
  expect(await device.buyModule(1)).toBe('pending');
  expect(await device.getOwnedModules()).toEqual([1]);
  expect(device.server.orders).toHaveLength(1);
});

describe('opens no checkout', () => {
  beforeEach(() => {
    device.browser.open = jest.fn();
  });
  afterEach(() => expect(device.browser.open).not.toHaveBeenCalled());

  test.each([
    ['offline', 'offline'],
    ['payments_unavailable', 'unavailable'],
    ['internal_error', 'unavailable'],
    ['rate_limited', 'unavailable'],
  ] as const)('when the request fails with %s', async (errorCode, expected) => {
    device.server.errorCode = errorCode;
    expect(await device.buyModule(1)).toBe(expected);
  });

  test('when the reference cannot be stored', async () => {
    device.secureStore.setItem = rejectWithFullDisk;
    expect(await device.buyModule(1)).toBe('storageFailed');
  });

  test('when the sheet has closed during the request', async () => {
    const controller = new AbortController();
    const purchase = device.buyModule(1, { signal: controller.signal });
    controller.abort();
    expect(await purchase).toBe('cancelled');
  });

  test('for a module that the account bought on another device', async () => {
    const otherDevice = await createPurchaseDevice(device.server);
    await otherDevice.signIn('amira');
    otherDevice.scriptCheckout('paid', 'paid');
    await otherDevice.buyModule(1);

    await device.signIn('amira');
    expect(await device.buyModule(1)).toBe('paid');
    expect(await device.getOwnedModules()).toEqual([1]);
  });
});

test('an owned module is not bought again', async () => {
  device.scriptCheckout('paid', 'paid');
  await device.buyModule(1);
  const { requestCount } = device.server;
  expect(await device.buyModule(1)).toBe('paid');
  expect(device.server.requestCount).toBe(requestCount);
});

test('reports a device with no browser', async () => {
  device.browser.open = () => Promise.reject(new Error('No matching browser activity found'));
  expect(await device.buyModule(1)).toBe('noBrowser');
});

test('a payment whose entitlement cannot be written is granted at the next try', async () => {
  device.scriptCheckout('paid', 'paid');
  jest.spyOn(device.storage.progressDatabase, 'write').mockImplementationOnce(rejectWithFullDisk);
  expect(await device.buyModule(1)).toBe('grantFailed');
  expect(await device.buyModule(1)).toBe('paid');
  expect(device.server.orders).toHaveLength(1);
});
