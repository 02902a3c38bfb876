/** Time within a scene. All arguments named `start` and `end` are in seconds. */
export interface SceneClock {
  seconds: number;
  /** Eased from 0 at `start` to 1 at `end`. */
  getProgress: (start: number, end: number) => number;
  /** Eased from `from` at `start` to `to` at `end`. */
  tweenValue: (from: number, to: number, start: number, end: number) => number;
}

export function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value));
}

export function interpolateValue(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function createClock(seconds: number): SceneClock {
  const getProgress = (start: number, end: number) =>
    (1 - Math.cos(Math.PI * clampFraction((seconds - start) / (end - start)))) / 2;
  return {
    seconds,
    getProgress,
    tweenValue: (from, to, start, end) => interpolateValue(from, to, getProgress(start, end)),
  };
}

/** Alternates at 1.25 Hz, the rate of a direction indicator. */
export function isFlashOn(seconds: number): boolean {
  return seconds % 0.8 < 0.4;
}
