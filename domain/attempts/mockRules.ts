import type { AttemptKind } from './attempt';

export const THEORY_MOCK = { questionCount: 100, passMark: 85, durationMs: 115 * 60_000 } as const;
export const CASE_MOCK = { questionCount: 50, passMark: 40 } as const;
export const HAZARD_MOCK = { clipCount: 19, maxScore: 100, passMark: 67 } as const;

const PASS_MARKS: Partial<Record<AttemptKind, number>> = {
  theoryMock: THEORY_MOCK.passMark,
  caseMock: CASE_MOCK.passMark,
  hazardMock: HAZARD_MOCK.passMark,
};

/** Returns null for practice, which has no pass mark. */
export function getPassMark(kind: AttemptKind): number | null {
  return PASS_MARKS[kind] ?? null;
}
