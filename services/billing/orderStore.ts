import { createTaskQueue } from '@/domain/async/createTaskQueue';
import type { Order } from '@/domain/purchases/order';

import type { KeyValueStore } from '../storage/keyValueStore';

const ORDERS_KEY = 'orders';

/** A payment reference is a secret, so orders are kept in the secure store. */
export function createOrderStore(secureStore: KeyValueStore) {
  const enqueueTask = createTaskQueue();

  async function readJson(): Promise<string> {
    return (await secureStore.getItem(ORDERS_KEY)) ?? '[]';
  }

  return {
    /** Newest first. */
    getAll: (): Promise<Order[]> => enqueueTask(async () => JSON.parse(await readJson())),

    /** Updates run in sequence, so that a recheck cannot overwrite an order that Buy just stored. */
    update(transform: (orders: Order[]) => Order[]): Promise<void> {
      return enqueueTask(async () => {
        const json = await readJson();
        const updatedJson = JSON.stringify(transform(JSON.parse(json)));
        if (updatedJson !== json) await secureStore.setItem(ORDERS_KEY, updatedJson);
      });
    },
  };
}

export type OrderStore = ReturnType<typeof createOrderStore>;
