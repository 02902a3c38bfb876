import type { KeyValueStore } from '@/services/storage/keyValueStore';
import Constants from 'expo-constants';

const DEV_API_PORT = 4000;
/** The browser tests store their own server's address under this key. */
const API_URL_KEY = 'devApiUrl';

/** The API runs on the same computer as Metro, so a phone that found one finds the other. */
export async function getDevApiUrl(keyValueStore: KeyValueStore): Promise<string> {
  const configuredUrl =
    (await keyValueStore.getItem(API_URL_KEY)) ?? process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl;

  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+.*$/, '');
  return `http://${metroHost ?? globalThis.location?.hostname ?? 'localhost'}:${DEV_API_PORT}`;
}
