import fc from 'fast-check';

import { createSeededRandom } from '@/dev/fakes/seededRandom';
import { buildQuestion } from '@/dev/testing/builders';

import { drawSample, orderForPractice } from './questionSelection';

const createRange = (length: number) => Array.from({ length }, (_item, index) => index);

test('draws as many distinct items as it can, up to the count', () => {
  fc.assert(
    fc.property(fc.nat(300), fc.nat(120), fc.nat(), (itemCount, count, seed) => {
      const sample = drawSample(createRange(itemCount), count, createSeededRandom(seed));
      expect(new Set(sample).size).toBe(Math.min(itemCount, count));
    }),
  );
});

test('draws every question about equally often', () => {
  const getRandom = createSeededRandom(7);
  const items = createRange(804);
  const drawCounts = items.map(() => 0);
  for (let drawIndex = 0; drawIndex < 4000; drawIndex++) {
    for (const item of drawSample(items, 100, getRandom))
      drawCounts[item] = (drawCounts[item] ?? 0) + 1;
  }
  // The mean is 498, with a standard deviation of 21.
  expect(Math.min(...drawCounts)).toBeGreaterThan(410);
  expect(Math.max(...drawCounts)).toBeLessThan(586);
});

test('orders practice as unseen, then wrong, then right', () => {
  const right = buildQuestion({ id: 'right' });
  const wrong = buildQuestion({ id: 'wrong' });
  const unseen = buildQuestion({ id: 'unseen' });
  const latestAnswers = new Map([
    [right.id, { questionHash: right.hash, correct: true, answeredAt: 0 }],
    [wrong.id, { questionHash: wrong.hash, correct: false, answeredAt: 0 }],
  ]);
  expect(orderForPractice([right, wrong, unseen], latestAnswers)).toEqual([unseen, wrong, right]);
});

test('treats a corrected question as unseen', () => {
  const wrong = buildQuestion({ id: 'wrong' });
  const corrected = buildQuestion({ id: 'corrected' });
  const latestAnswers = new Map([
    [wrong.id, { questionHash: wrong.hash, correct: false, answeredAt: 0 }],
    [corrected.id, { questionHash: 'earlier hash', correct: true, answeredAt: 0 }],
  ]);
  expect(orderForPractice([wrong, corrected], latestAnswers)).toEqual([corrected, wrong]);
});
