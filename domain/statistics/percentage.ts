import { THEORY_MOCK } from '../attempts/mockRules';

export const WEAK_PERCENTAGE_LIMIT = 80;

export type PercentageBand = 'weak' | 'close' | 'passing';

export function getPercentage(correctCount: number, totalCount: number): number {
  return totalCount === 0 ? 0 : Math.round((correctCount * 100) / totalCount);
}

export function getPercentageBand(percentage: number): PercentageBand {
  if (percentage < WEAK_PERCENTAGE_LIMIT) return 'weak';
  return percentage < THEORY_MOCK.passMark ? 'close' : 'passing';
}
