import { randomUUID } from 'node:crypto';

import { createTokenStore } from '@/services/account/tokenStore';
import { ApiError } from '@/services/api/apiError';
import { launchApp } from '@/services/launch';
import type { Services } from '@/services/services';

import { openNodeDatabase } from './openNodeDatabase';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeConnectivity } from '../fakes/fakeConnectivity';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';
import { createFakeLinks } from '../fakes/fakeLinks';
import { createFakeServer } from '../fakes/fakeServer';
import { createFakeSpeechEngine } from '../fakes/fakeSpeechEngine';
import { createSeededRandom } from '../fakes/seededRandom';

export const BUILT_CONTENT_PATH = 'assets/generated/content.db';

/**
 * A fresh install in Node: the built content, real SQLite, and fakes for the rest. Its storage
 * outlives each `launch`, as a phone's does when the app is killed. Devices that are given
 * the same `server` can sync with each other.
 */
export function createTestDevice(overrides: Partial<Services> = {}, server = createFakeServer()) {
  const databases = { content: openNodeDatabase(BUILT_CONTENT_PATH), progress: openNodeDatabase() };
  const clock = createFakeClock();
  const fakes = {
    clock,
    connectivity: createFakeConnectivity(),
    links: createFakeLinks(),
    speech: createFakeSpeechEngine(),
    billing: createFakeBilling({ clock, createId: randomUUID }),
  };
  const secureStore = overrides.secureStore ?? createFakeKeyValueStore();
  const tokenStore = createTokenStore(secureStore);
  const services: Services = {
    ...fakes,
    ...server.connect(tokenStore),
    tokenStore,
    api: { request: () => Promise.reject(new ApiError('offline', 'No API client was given')) },
    openDatabases: async () => databases,
    keyValueStore: createFakeKeyValueStore(),
    secureStore,
    createId: randomUUID,
    getRandom: createSeededRandom(1),
    ...overrides,
  };

  return { ...fakes, databases, services, launch: async () => (await launchApp(services)).storage };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
