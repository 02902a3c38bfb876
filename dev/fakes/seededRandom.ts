import type { RandomSource } from '@/domain/attempts/questionSelection';

/** The Park-Miller generator: the same `seed` always gives the same sequence. */
export function createSeededRandom(seed: number): RandomSource {
  const modulus = 2_147_483_647;
  let state = ((seed + 1) * 1_234_567) % modulus;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
