import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { API_URL } from '@/config/environment';

import { createServerServices } from './api/serverServices';
import { createDeviceBilling } from './billing/deviceBilling';
import { systemClock } from './clock';
import { deviceConnectivity } from './connectivity';
import { deviceLinks } from './links';
import type { Services } from './services';
import { deviceSpeechEngine } from './speech/deviceSpeechEngine';
import { createDatabaseOpener } from './storage/deviceDatabases';
import { deviceSecureStore } from './storage/deviceSecureStore';

export function createDeviceServices({
  secureStore = deviceSecureStore,
  getApiUrl = async () => API_URL,
} = {}): Services {
  const serverServices = createServerServices(secureStore, getApiUrl);
  return {
    ...serverServices,
    openDatabases: createDatabaseOpener(AsyncStorage),
    keyValueStore: AsyncStorage,
    secureStore,
    clock: systemClock,
    createId: randomUUID,
    getRandom: Math.random,
    connectivity: deviceConnectivity,
    links: deviceLinks,
    speech: deviceSpeechEngine,
    billing: createDeviceBilling({ ...serverServices, secureStore }),
  };
}
