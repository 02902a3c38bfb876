import { createTimelineScale } from './timelineScale';

/** A 320-point screen, less its margins and the card's padding and border. */
const NARROWEST_TRACK_WIDTH = 254;
const EARLY_WINDOW = { windowStartMs: 6_000, windowEndMs: 9_000 };
const LATE_WINDOW = { windowStartMs: 30_000, windowEndMs: 36_000 };

test.each([
  ['one window', [EARLY_WINDOW]],
  ['two windows', [EARLY_WINDOW, LATE_WINDOW]],
])('a band is at least 17 points wide on the narrowest screen, with %s', (_name, windows) => {
  const { timesMs, fractions } = createTimelineScale(40_000, windows);
  const getFraction = (timeMs: number) => fractions[timesMs.indexOf(timeMs)] ?? NaN;
  for (const { windowStartMs, windowEndMs } of windows) {
    const windowFraction = getFraction(windowEndMs) - getFraction(windowStartMs);
    expect((windowFraction * NARROWEST_TRACK_WIDTH) / 5).toBeGreaterThanOrEqual(17);
  }
});

test('time outside a window is drawn to one scale', () => {
  const window = { windowStartMs: 10_000, windowEndMs: 15_000 };
  expect(createTimelineScale(25_000, [window])).toEqual({
    timesMs: [0, 10_000, 15_000, 25_000],
    fractions: [0, expect.closeTo(0.29), expect.closeTo(0.71), 1],
  });
});
