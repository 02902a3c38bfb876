import type { Order } from '@/domain/purchases/order';

import type { KeyValueStore } from '../storage/keyValueStore';

const ORDERS_KEY = 'orders';

/** A payment reference is a secret, so orders are kept in the secure store. */
export function createOrderStore(secureStore: KeyValueStore) {
  let lastUpdate: Promise<unknown> = Promise.resolve();

  async function readJson(): Promise<string> {
    return (await secureStore.getItem(ORDERS_KEY)) ?? '[]';
  }

  return {
    /** Newest first. */
    async getAll(): Promise<Order[]> {
      await lastUpdate;
      return JSON.parse(await readJson());
    },

    /** Updates run in sequence, so that a recheck cannot overwrite an order that Buy just stored. */
    update(transform: (orders: Order[]) => Order[]): Promise<void> {
      const update = lastUpdate.then(async () => {
        const json = await readJson();
        const updatedJson = JSON.stringify(transform(JSON.parse(json)));
        if (updatedJson !== json) await secureStore.setItem(ORDERS_KEY, updatedJson);
      });
      lastUpdate = update.catch(() => undefined);
      return update;
    },
  };
}

export type OrderStore = ReturnType<typeof createOrderStore>;
