import {
  BURST_DURATION_MS,
  findScoringClick,
  MAX_BURST_CLICK_COUNT,
  MAX_CLICK_COUNT,
  scoreHazardClip,
  scoreWindow,
  type PatternViolation,
  type ScoringWindow,
} from './scoring';

/** A click further than this from a window was probably a response to something else. */
const NEAR_MISS_MAX_MS = 3_000;
/** The resolution of `formatSeconds`. A smaller offset is shown as this, never as "0.0 s". */
const MIN_OFFSET_MS = 100;

const HEADLINES_BY_SCORE: Record<number, string> = {
  5: 'Spotted straight away',
  4: 'Well spotted',
  3: 'Spotted in time',
  2: 'A little late',
  1: 'Only just in time',
};

export const CLICK_LIMIT_RULE = `More than ${MAX_CLICK_COUNT} taps in a clip, or more than ${MAX_BURST_CLICK_COUNT} within ${BURST_DURATION_MS / 1000} seconds, scores 0.`;

export interface Coaching {
  headline: string;
  message: string;
}

/** Formats as "11.2 s". Rounds down, so that an early click never reads as inside the window. */
export function formatSeconds(timeMs: number): string {
  return `${(Math.floor(timeMs / 100) / 10).toFixed(1)} s`;
}

/** Explains a clip's score: one entry for each window, or one for a clicking pattern. */
export function getCoaching(windows: ScoringWindow[], clickTimesMs: number[]): Coaching[] {
  const { patternViolation } = scoreHazardClip(windows, clickTimesMs);
  if (!patternViolation) return windows.map((window) => getWindowCoaching(window, clickTimesMs));

  const message = describeViolation(patternViolation, clickTimesMs.length);
  return [{ headline: 'Clicking pattern detected', message }];
}

function describeViolation(violation: PatternViolation, clickCount: number): string {
  return violation === 'tooManyClicks'
    ? `You tapped ${clickCount} times. More than ${MAX_CLICK_COUNT} taps in one clip scores 0.`
    : `You tapped more than ${MAX_BURST_CLICK_COUNT} times within ${BURST_DURATION_MS / 1000} seconds, which scores 0.`;
}

function getWindowCoaching(window: ScoringWindow, clickTimesMs: number[]): Coaching {
  const clickTimeMs = findScoringClick(window, clickTimesMs);
  const headline = HEADLINES_BY_SCORE[scoreWindow(window, clickTimesMs)];
  if (clickTimeMs === null || !headline) return getMissCoaching(window, clickTimesMs);

  const delay = formatOffset(clickTimeMs - window.windowStartMs);
  return { headline, message: `You tapped ${delay} after the hazard began to develop.` };
}

function getMissCoaching(window: ScoringWindow, clickTimesMs: number[]): Coaching {
  const earlyMs = getSmallestPositive(clickTimesMs.map((timeMs) => window.windowStartMs - timeMs));
  const lateMs = getSmallestPositive(clickTimesMs.map((timeMs) => timeMs - window.windowEndMs));

  if (earlyMs <= Math.min(lateMs, NEAR_MISS_MAX_MS)) {
    return {
      headline: 'Just too early',
      message: `You tapped ${formatOffset(earlyMs)} before the hazard began to develop. Tap again when it starts to affect you.`,
    };
  }
  if (lateMs <= NEAR_MISS_MAX_MS) {
    return {
      headline: 'Too late',
      message: `You tapped ${formatOffset(lateMs)} after the scoring window closed. Tap at the first clue.`,
    };
  }
  return {
    headline: 'Not spotted',
    message:
      clickTimesMs.length === 0
        ? "You didn't tap during this clip. Play it back and look for the clue."
        : 'None of your taps came while the hazard was developing. Play it back and look for the clue.',
  };
}

/** Returns Infinity where no value is positive. */
function getSmallestPositive(values: number[]): number {
  return Math.min(...values.filter((value) => value > 0));
}

function formatOffset(offsetMs: number): string {
  return formatSeconds(Math.max(MIN_OFFSET_MS, offsetMs));
}
