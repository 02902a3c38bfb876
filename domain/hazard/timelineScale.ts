import type { ScoringWindow } from './scoring';

const SINGLE_WINDOW_FRACTION = 0.42;
const MAX_TOTAL_WINDOW_FRACTION = 0.68;

/** A piecewise linear map: `timesMs[i]` is drawn at `fractions[i]` of the timeline's width. */
export interface TimelineScale {
  timesMs: number[];
  fractions: number[];
}

/**
 * Magnifies each window, because a 3 s window of a 40 s clip is too narrow for five labelled
 * bands. `windows` must be in order and must not overlap.
 */
export function createTimelineScale(durationMs: number, windows: ScoringWindow[]): TimelineScale {
  const windowFraction = Math.min(
    SINGLE_WINDOW_FRACTION,
    MAX_TOTAL_WINDOW_FRACTION / windows.length,
  );
  const outsideMs = windows.reduce(
    (remainingMs, window) => remainingMs - (window.windowEndMs - window.windowStartMs),
    durationMs,
  );
  const fractionPerMs = (1 - windowFraction * windows.length) / outsideMs;

  const scale: TimelineScale = { timesMs: [0], fractions: [0] };
  let previousEndMs = 0;
  let previousEndFraction = 0;
  for (const { windowStartMs, windowEndMs } of windows) {
    const startFraction = previousEndFraction + (windowStartMs - previousEndMs) * fractionPerMs;
    previousEndMs = windowEndMs;
    previousEndFraction = startFraction + windowFraction;
    scale.timesMs.push(windowStartMs, windowEndMs);
    scale.fractions.push(startFraction, previousEndFraction);
  }
  scale.timesMs.push(durationMs);
  scale.fractions.push(1);
  return scale;
}
