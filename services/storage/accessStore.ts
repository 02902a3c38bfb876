import type { EntitlementRepository } from '@/database/progress/entitlementRepository';
import type { AccessState } from '@/domain/access/access';

import type { KeyValueStore } from './keyValueStore';

const MOCK_STARTS_KEY = 'theoryMockStarts';

export function createAccessStore(
  keyValueStore: KeyValueStore,
  entitlements: EntitlementRepository,
) {
  async function getMockStarts(): Promise<number> {
    return Number(await keyValueStore.getItem(MOCK_STARTS_KEY));
  }

  return {
    async getState(): Promise<AccessState> {
      const [ownedModules, theoryMockStarts] = await Promise.all([
        entitlements.getOwnedModules(),
        getMockStarts(),
      ]);
      return { ownedModules, theoryMockStarts };
    },

    /** A `change` of 1 uses a free mock start, and -1 gives one back. */
    async adjustMockStarts(change: 1 | -1): Promise<void> {
      const count = Math.max(0, (await getMockStarts()) + change);
      await keyValueStore.setItem(MOCK_STARTS_KEY, String(count));
    },
  };
}

export type AccessStore = ReturnType<typeof createAccessStore>;
