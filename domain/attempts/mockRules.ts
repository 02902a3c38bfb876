import { isMockKind, type AttemptKind, type MockKind } from './attempt';

export const THEORY_MOCK = { questionCount: 100, passMark: 85, durationMs: 115 * 60_000 } as const;
export const CASE_MOCK = { questionCount: 50, passMark: 40 } as const;
export const HAZARD_MOCK = { clipCount: 19, maxScore: 100, passMark: 67 } as const;

export const MOCK_SCORING: Record<MockKind, { passMark: number; maxScore: number }> = {
  theoryMock: { passMark: THEORY_MOCK.passMark, maxScore: THEORY_MOCK.questionCount },
  caseMock: { passMark: CASE_MOCK.passMark, maxScore: CASE_MOCK.questionCount },
  hazardMock: { passMark: HAZARD_MOCK.passMark, maxScore: HAZARD_MOCK.maxScore },
};

/** Returns null for practice, which has no pass mark. */
export function getPassMark(kind: AttemptKind): number | null {
  return isMockKind(kind) ? MOCK_SCORING[kind].passMark : null;
}
