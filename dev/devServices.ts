import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services';
import { Platform } from 'react-native';

import { createFakeBilling } from './fakes/fakeBilling';

export function createDevServices() {
  const deviceServices = createDeviceServices();
  const fakeBilling = createFakeBilling(deviceServices);
  const services: Services = {
    ...deviceServices,
    billing: fakeBilling,
    // The browser has no secure store.
    secureStore: Platform.OS === 'web' ? deviceServices.keyValueStore : deviceServices.secureStore,
  };
  return { services, fakeBilling };
}
