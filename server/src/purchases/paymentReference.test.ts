import { expect, it } from 'vitest';

import { generateReference, normalizeReference } from './paymentReference.ts';

it('generates four groups of four characters', () => {
  expect(generateReference()).toMatch(/^\w{4}-\w{4}-\w{4}-\w{4}$/);
});

it.each(['7k2m9qxd4tbw01r1', ' 7K2M – 9QXD – 4TBW – 01R1.\n', '7K2M-9QXD-4TBW-OIRl'])(
  'normalizes %j',
  (input) => {
    expect(normalizeReference(input)).toBe('7K2M-9QXD-4TBW-01R1');
  },
);

it.each(['', '7K2M-9QXD-4TBW', '7K2M-9QXD-4TBW-01R1-0', '7K2M-9QXD-4TBW-01RU'])(
  'returns null for %j',
  (input) => {
    expect(normalizeReference(input)).toBeNull();
  },
);
