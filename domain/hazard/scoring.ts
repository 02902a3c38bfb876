import { sumBy } from '../statistics/sum';

/** The score of each fifth of a window, earliest first. */
export const BAND_SCORES = [5, 4, 3, 2, 1] as const;
export const MAX_HAZARD_SCORE = 5;

export const MAX_CLICK_COUNT = 10;
export const MAX_BURST_CLICK_COUNT = 3;
export const BURST_DURATION_MS = 2_000;

/** Media times. The window includes both ends. */
export interface ScoringWindow {
  windowStartMs: number;
  windowEndMs: number;
}

export type PatternViolation = 'tooManyClicks' | 'clickBurst';

export interface ClipScoring {
  score: number;
  isPatternDetected: boolean;
  patternViolation?: PatternViolation;
}

/** Scores the first click in each window, unless the clicks form a pattern. */
export function scoreHazardClip(windows: ScoringWindow[], clickTimesMs: number[]): ClipScoring {
  const patternViolation = findPatternViolation(clickTimesMs);
  if (patternViolation) return { score: 0, isPatternDetected: true, patternViolation };

  const score = sumBy(windows, (window) => scoreWindow(window, clickTimesMs));
  return { score, isPatternDetected: false };
}

export function scoreWindow(window: ScoringWindow, clickTimesMs: number[]): number {
  const clickTimeMs = findScoringClick(window, clickTimesMs);
  return clickTimeMs === null ? 0 : getScoreAtTime(window, clickTimeMs);
}

/** Returns the time of the earliest click inside `window`, or null where there is none. */
export function findScoringClick(window: ScoringWindow, clickTimesMs: number[]): number | null {
  const scoringTimesMs = clickTimesMs.filter((timeMs) => getScoreAtTime(window, timeMs) > 0);
  return scoringTimesMs.length === 0 ? null : Math.min(...scoringTimesMs);
}

/** A boundary between two bands belongs to the later band. */
export function getScoreAtTime(window: ScoringWindow, timeMs: number): number {
  const { windowStartMs, windowEndMs } = window;
  if (timeMs < windowStartMs || timeMs > windowEndMs) return 0;

  // Multiplying before dividing keeps a boundary exact for integer times.
  const bandIndex = Math.floor(
    ((timeMs - windowStartMs) * BAND_SCORES.length) / (windowEndMs - windowStartMs),
  );
  return Math.max(1, MAX_HAZARD_SCORE - bandIndex);
}

export function findPatternViolation(clickTimesMs: number[]): PatternViolation | null {
  if (clickTimesMs.length > MAX_CLICK_COUNT) return 'tooManyClicks';

  const sortedTimesMs = [...clickTimesMs].sort((first, second) => first - second);
  const hasBurst = sortedTimesMs.some((startMs, index) => {
    const endMs = sortedTimesMs[index + MAX_BURST_CLICK_COUNT];
    return endMs !== undefined && endMs - startMs <= BURST_DURATION_MS;
  });
  return hasBurst ? 'clickBurst' : null;
}
