import { buildOrder } from '@/dev/testing/builders';

import { addOrder, MAX_UNSUCCESSFUL_ORDER_COUNT } from './order';

test('repeated failures drop old failed orders, and never a paid or pending one', () => {
  let orders = [
    buildOrder({ paymentId: 'pending', status: 'pending' }),
    buildOrder({ paymentId: 'paid', status: 'paid' }),
  ];
  for (let index = 0; index < 60; index++) {
    orders = addOrder(orders, buildOrder({ paymentId: `failed-${index}`, status: 'failed' }));
  }
  expect(orders).toHaveLength(MAX_UNSUCCESSFUL_ORDER_COUNT + 3);
  expect(orders.slice(-2).map(({ paymentId }) => paymentId)).toEqual(['pending', 'paid']);
});

test('an order that is added again replaces its earlier copy', () => {
  const order = buildOrder({ paymentId: 'first', status: 'paid' });
  expect(addOrder([{ ...order, status: 'pending' }], order)).toEqual([order]);
});
