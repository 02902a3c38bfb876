import fc from 'fast-check';

import { scoreHazardClip } from './scoring';

const WINDOW = { windowStartMs: 10_000, windowEndMs: 15_000 };
const SECOND_WINDOW = { windowStartMs: 20_000, windowEndMs: 23_000 };

const getScore = (clickTimesMs: number[]) => scoreHazardClip([WINDOW], clickTimesMs).score;

/** One click a second, so that no four fall within 2 s. */
function createSpacedClicks(count: number): number[] {
  return Array.from({ length: count }, (_item, index) => 10_000 + index * 1_000);
}

describe('a single click', () => {
  test.each([
    [9_999, 0],
    [10_000, 5],
    [10_999, 5],
    [11_000, 4],
    [11_200, 4],
    [11_999, 4],
    [12_000, 3],
    [12_999, 3],
    [13_000, 2],
    [13_999, 2],
    [14_000, 1],
    [15_000, 1],
    [15_001, 0],
  ])('at %i ms scores %i', (timeMs, expectedScore) => {
    expect(scoreHazardClip([WINDOW], [timeMs])).toEqual({
      score: expectedScore,
      isPatternDetected: false,
    });
  });
});

test('scores 0 with no clicks', () => {
  expect(getScore([])).toBe(0);
});

test('ignores a click before the window', () => {
  expect(getScore([9_500, 11_200])).toBe(4);
});

test('scores only the first click in the window', () => {
  expect(getScore([11_200, 14_500])).toBe(4);
});

test('adds the scores of two windows', () => {
  expect(scoreHazardClip([WINDOW, SECOND_WINDOW], [10_000, 21_200]).score).toBe(8);
});

describe('clicking patterns', () => {
  test('allows 10 clicks', () => {
    expect(getScore(createSpacedClicks(10))).toBe(5);
  });

  test('scores 0 for 11 clicks', () => {
    expect(scoreHazardClip([WINDOW], createSpacedClicks(11))).toEqual({
      score: 0,
      isPatternDetected: true,
      patternViolation: 'tooManyClicks',
    });
  });

  test('allows 3 clicks at once', () => {
    expect(getScore([10_000, 10_000, 10_000])).toBe(5);
  });

  test('scores 0 for 4 clicks across exactly 2,000 ms', () => {
    expect(scoreHazardClip([WINDOW], [10_000, 10_500, 11_000, 12_000])).toEqual({
      score: 0,
      isPatternDetected: true,
      patternViolation: 'clickBurst',
    });
  });

  test('allows 4 clicks across 2,001 ms', () => {
    expect(getScore([10_000, 10_500, 11_000, 12_001])).toBe(5);
  });

  test('a burst outside both windows cancels both scores', () => {
    const clickTimesMs = [1_000, 1_100, 1_200, 1_300, 10_000, 20_000];
    expect(scoreHazardClip([WINDOW, SECOND_WINDOW], clickTimesMs).score).toBe(0);
  });
});

describe('for any window and clicks', () => {
  const windows = fc
    .tuple(fc.integer({ min: 1, max: 30_000 }), fc.integer({ min: 3_000, max: 6_000 }))
    .map(([startMs, durationMs]) => ({
      windowStartMs: startMs,
      windowEndMs: startMs + durationMs,
    }));
  const times = fc.integer({ min: 0, max: 40_000 });
  const clickLists = fc.array(times, { maxLength: 13, size: 'max' });

  test('the score is an integer from 0 to 5', () => {
    fc.assert(
      fc.property(windows, clickLists, (window, clicks) => {
        expect([0, 1, 2, 3, 4, 5]).toContain(scoreHazardClip([window], clicks).score);
      }),
    );
  });

  test('the order of the clicks makes no difference', () => {
    fc.assert(
      fc.property(windows, clickLists, (window, clicks) => {
        const sorted = [...clicks].sort((first, second) => first - second);
        expect(scoreHazardClip([window], clicks)).toEqual(scoreHazardClip([window], sorted));
      }),
    );
  });

  test('each score covers one fifth of the window, highest first', () => {
    fc.assert(
      fc.property(windows, fc.integer({ min: 0, max: 4 }), (window, bandIndex) => {
        const durationMs = window.windowEndMs - window.windowStartMs;
        const getBoundaryMs = (index: number) =>
          window.windowStartMs + Math.ceil((durationMs * index) / 5);
        for (const timeMs of [getBoundaryMs(bandIndex), getBoundaryMs(bandIndex + 1) - 1]) {
          expect(scoreHazardClip([window], [timeMs]).score).toBe(5 - bandIndex);
        }
      }),
    );
  });

  test('an extra click lowers the score only by making a pattern', () => {
    fc.assert(
      fc.property(windows, clickLists, times, (window, clicks, extraClick) => {
        const extended = scoreHazardClip([window], [...clicks, extraClick]);
        fc.pre(!extended.isPatternDetected);
        expect(extended.score).toBeGreaterThanOrEqual(scoreHazardClip([window], clicks).score);
      }),
    );
  });

  test('a pattern is more than 10 clicks, or more than 3 in some 2 s span', () => {
    const denseClickLists = fc.array(fc.integer({ min: 0, max: 9_000 }), { maxLength: 12 });
    fc.assert(
      fc.property(windows, denseClickLists, (window, clicks) => {
        const countInSpan = (startMs: number) =>
          clicks.filter((timeMs) => timeMs >= startMs && timeMs <= startMs + 2_000).length;
        const expected = clicks.length > 10 || clicks.some((startMs) => countInSpan(startMs) > 3);
        expect(scoreHazardClip([window], clicks).isPatternDetected).toBe(expected);
      }),
    );
  });
});
