import type { ClipSummary } from '../content/catalogue';
import { sumBy } from '../statistics/sum';

/** One clip's results in practice and in submitted mocks. */
export interface ClipHistory {
  firstScore: number;
  bestScore: number;
  attemptCount: number;
  lastWatchedAt: number;
}

export interface ClipScore {
  clip: ClipSummary;
  /** Null until the clip has been scored. */
  history: ClipHistory | null;
}

/** Returns the mean first and best scores, or null where `histories` is empty. */
export function getAverageScores(histories: ClipHistory[]): { first: number; best: number } | null {
  if (histories.length === 0) return null;
  const getMean = (key: 'firstScore' | 'bestScore') =>
    sumBy(histories, (history) => history[key]) / histories.length;
  return { first: getMean('firstScore'), best: getMean('bestScore') };
}
