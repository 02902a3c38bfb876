import type { Clock } from '@/services/clock';

export interface FakeClock extends Clock {
  advance(durationMs: number): void;
}

export function createFakeClock(startTime = Date.UTC(2027, 0, 11, 9)): FakeClock {
  let now = startTime;
  return {
    getNow: () => now,
    advance(durationMs) {
      now += durationMs;
    },
  };
}
