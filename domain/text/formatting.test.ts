import { formatCountdown, formatDuration } from './formatting';

test.each([
  [115 * 60_000, '1:55:00'],
  [3_605_000, '1:00:05'],
  [247_000, '4:07'],
  [1, '0:01'],
  [0, '0:00'],
])('counts down %i ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  [5_000, '1 min'],
  [58 * 60_000, '58 min'],
  [60 * 60_000, '1 h'],
  [115 * 60_000, '1 h 55 min'],
])('writes a duration of %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
