import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createFakeBilling } from './fakes/fakeBilling';
import { createSelectableBilling } from './fakes/selectableBilling';
import { getDevApiUrl } from './getDevApiUrl';

export function createDevServices() {
  const deviceServices = createDeviceServices({
    // The browser has no secure store.
    secureStore: Platform.OS === 'web' ? AsyncStorage : undefined,
    getApiUrl: () => getDevApiUrl(AsyncStorage),
  });
  const billing = createSelectableBilling(
    deviceServices.billing,
    createFakeBilling(deviceServices),
  );
  const services: Services = { ...deviceServices, billing };
  return { services, billing };
}
