import { buildHazard } from '@/dev/testing/hazardBuilders';

import { formatSeconds, getCoaching } from './coaching';

test.each([
  [[11_200], 'Well spotted', 'You tapped 1.2 s after the hazard began to develop'],
  [[9_600], 'Just too early', 'You tapped 0.4 s before the hazard began to develop'],
  [[9_999], 'Just too early', 'You tapped 0.1 s before'],
  [[8_000, 15_500], 'Too late', 'You tapped 0.5 s after the scoring window closed'],
  [[2_000, 24_000], 'Not spotted', 'None of your taps'],
  [[], 'Not spotted', "You didn't tap"],
  [[1, 2, 3, 4], 'Clicking pattern detected', 'more than 3 times within 2 seconds'],
  [Array(12).fill(0), 'Clicking pattern detected', 'You tapped 12 times. More than 10'],
])('explains clicks at %j as "%s"', (clickTimesMs, headline, messagePart) => {
  expect(getCoaching([buildHazard()], clickTimesMs)).toEqual([
    { headline, message: expect.stringContaining(messagePart) },
  ]);
});

test('explains each hazard of a two-hazard clip', () => {
  const coaching = getCoaching([buildHazard(), buildHazard(25_000)], [10_300]);
  expect(coaching.map(({ headline }) => headline)).toEqual([
    'Spotted straight away',
    'Not spotted',
  ]);
});

test('a time just before a window does not read as its start', () => {
  expect(formatSeconds(9_990)).toBe('9.9 s');
});
