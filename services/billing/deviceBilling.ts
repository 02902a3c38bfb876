import type { Billing } from './billing';
import { deviceCheckoutBrowser } from './checkoutBrowser';
import { createHostedBilling } from './hostedBilling';
import { createOrderStore } from './orderStore';
import { createPurchaseApi } from './purchaseApi';
import { systemClock } from '../clock';
import type { Services } from '../services';
import { getStoredDeviceId } from '../storage/deviceId';

export function createDeviceBilling({
  api,
  tokenStore,
  secureStore,
}: Pick<Services, 'api' | 'tokenStore' | 'secureStore'>): Billing {
  return createHostedBilling({
    api: createPurchaseApi(api, () => getStoredDeviceId(secureStore)),
    orderStore: createOrderStore(secureStore),
    browser: deviceCheckoutBrowser,
    clock: systemClock,
    sleep: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
    isSignedIn: () => tokenStore.getToken() !== null,
  });
}
