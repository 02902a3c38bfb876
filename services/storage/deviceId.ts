import type { KeyValueStore } from './keyValueStore';

const DEVICE_ID_KEY = 'deviceId';

/** The secure store can fail after a keystore change. A new id costs less than a failed launch. */
export async function getOrCreateDeviceId(
  secureStore: KeyValueStore,
  createId: () => string,
): Promise<string> {
  const storedId = await secureStore.getItem(DEVICE_ID_KEY).catch(() => null);
  if (storedId) return storedId;

  const deviceId = createId();
  await secureStore.setItem(DEVICE_ID_KEY, deviceId).catch(() => undefined);
  return deviceId;
}

/** For purchases, which are registered to the id, and so need one that outlives this launch. */
export async function getStoredDeviceId(secureStore: KeyValueStore): Promise<string> {
  const deviceId = await secureStore.getItem(DEVICE_ID_KEY);
  if (!deviceId) throw new Error(`The secure store has no value for "${DEVICE_ID_KEY}"`);
  return deviceId;
}
