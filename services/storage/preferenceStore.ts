import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences/preferences';

import type { KeyValueStore } from './keyValueStore';

const PREFERENCES_KEY = 'preferences';

export async function loadPreferences(keyValueStore: KeyValueStore): Promise<Preferences> {
  const storedJson = await keyValueStore.getItem(PREFERENCES_KEY);
  return { ...DEFAULT_PREFERENCES, ...(JSON.parse(storedJson ?? '{}') as Partial<Preferences>) };
}

export function savePreferences(
  keyValueStore: KeyValueStore,
  preferences: Preferences,
): Promise<void> {
  return keyValueStore.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}
