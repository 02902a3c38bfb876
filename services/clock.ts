export interface Clock {
  /** Epoch milliseconds. */
  getNow(): number;
}

export const systemClock: Clock = { getNow: () => Date.now() };
