import { randomUUID } from 'node:crypto';

import type { PaymentStatus } from '@/domain/purchases/order';
import type { SessionState } from '@/services/account/sessionService';
import type { CheckoutBrowser } from '@/services/billing/checkoutBrowser';
import { createHostedBilling } from '@/services/billing/hostedBilling';
import { createOrderStore } from '@/services/billing/orderStore';
import { createPurchases } from '@/services/billing/purchases';

import { createTestDevice } from './testDevice';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';
import { createFakePurchaseServer, type FakeBuyer } from '../fakes/fakePurchaseServer';

/** A test device with the hosted `Billing`. Waiting between polls only advances its clock. */
export async function createPurchaseDevice(server = createFakePurchaseServer()) {
  const clock = createFakeClock();
  const secureStore = createFakeKeyValueStore();
  let session: SessionState = { status: 'signedOut' };
  const getToken = () => (session.status === 'signedIn' ? session.token : null);
  const buyer: FakeBuyer = { deviceId: randomUUID(), getToken };
  const browser: CheckoutBrowser = { open: async () => null };
  const timer = { sleep: async (durationMs: number) => clock.advance(durationMs) };

  const billing = createHostedBilling({
    api: server.connect(buyer),
    orderStore: createOrderStore(secureStore),
    browser,
    clock,
    sleep: (durationMs) => timer.sleep(durationMs),
    isSignedIn: () => getToken() !== null,
  });
  const device = createTestDevice({ billing, clock, secureStore });
  const storage = await device.launch();
  const purchases = createPurchases(billing, storage.entitlements);

  /** Changes the newest order, as the provider's webhook does. */
  function setOrderStatus(status: PaymentStatus): void {
    const order = server.orders.at(-1);
    if (!order) throw new Error('The server has no order');
    order.status = status;
  }

  return {
    ...{ server, clock, secureStore, buyer, browser, timer, billing, device, storage },
    ...purchases,
    setOrderStatus,
    getOwnedModules: storage.entitlements.getOwnedModules,
    recheckPurchases: () => purchases.recheckPurchases(session),

    /** In the next checkout, the order gets `status`, and the browser returns `outcome` or closes. */
    scriptCheckout(status: PaymentStatus, outcome: string | null): void {
      browser.open = async () => {
        setOrderStatus(status);
        return outcome && `nearside://checkout?outcome=${outcome}`;
      };
    },

    signIn(userId: string, { mergesDeviceData = true, isRenewal = false } = {}): Promise<void> {
      const account = { userId, email: `${userId}@example.com` };
      session = { status: 'signedIn', account, token: userId };
      return billing.handleSessionEvent({ type: 'signedIn', account, mergesDeviceData, isRenewal });
    },

    signOut(reason: 'requested' | 'accountDeleted' = 'requested'): Promise<void> {
      session = { status: 'signedOut' };
      return billing.handleSessionEvent({ type: 'signedOut', reason });
    },
  };
}

export type PurchaseDevice = Awaited<ReturnType<typeof createPurchaseDevice>>;
