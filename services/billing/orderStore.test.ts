import { createFakeKeyValueStore } from '@/dev/fakes/fakeKeyValueStore';
import { buildOrder } from '@/dev/testing/builders';
import type { Order } from '@/domain/purchases/order';

import { createOrderStore } from './orderStore';

const append = (paymentId: string) => (orders: Order[]) => [...orders, buildOrder({ paymentId })];

test('keeps both of two concurrent updates', async () => {
  const store = createOrderStore(createFakeKeyValueStore());
  await Promise.all([store.update(append('first')), store.update(append('second'))]);
  expect(await store.getAll()).toEqual([
    buildOrder({ paymentId: 'first' }),
    buildOrder({ paymentId: 'second' }),
  ]);
});

test('a failed read does not overwrite the stored orders', async () => {
  const secureStore = createFakeKeyValueStore();
  const store = createOrderStore(secureStore);
  await store.update(append('first'));
  jest.spyOn(secureStore, 'getItem').mockRejectedValueOnce(new Error('The keychain is locked'));
  await expect(store.update(append('second'))).rejects.toThrow();
  expect(await store.getAll()).toEqual([buildOrder({ paymentId: 'first' })]);
});
