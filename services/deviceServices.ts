import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { unavailableBilling } from './billing/unavailableBilling';
import { systemClock } from './clock';
import { deviceConnectivity } from './connectivity';
import { deviceLinks } from './links';
import type { Services } from './services';
import { deviceSpeechEngine } from './speech/deviceSpeechEngine';
import { openDeviceDatabases } from './storage/deviceDatabases';
import { deviceSecureStore } from './storage/deviceSecureStore';

export function createDeviceServices(): Services {
  return {
    openDatabases: () => openDeviceDatabases(AsyncStorage),
    keyValueStore: AsyncStorage,
    secureStore: deviceSecureStore,
    clock: systemClock,
    createId: randomUUID,
    getRandom: Math.random,
    connectivity: deviceConnectivity,
    links: deviceLinks,
    speech: deviceSpeechEngine,
    billing: unavailableBilling,
  };
}
