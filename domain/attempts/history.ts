import { isResumable, type AttemptSummary } from './attempt';

/** The most mocks that a score chart shows. */
export const CHART_MOCK_COUNT = 10;

export interface ItemStatus {
  /** The submitted attempt with the highest score, or null where there is none. */
  bestAttempt: AttemptSummary | null;
  /** The attempt that this device can resume, or null where there is none. */
  runningAttempt: AttemptSummary | null;
}

/** Sums up attempts of one kind by the case, mock or clip that they refer to. */
export function getStatusByRefId(
  attempts: AttemptSummary[],
  deviceId: string,
): Map<string, ItemStatus> {
  const statuses = new Map<string, ItemStatus>();
  for (const attempt of attempts) {
    const status = statuses.get(attempt.refId) ?? { bestAttempt: null, runningAttempt: null };
    if (isResumable(attempt, deviceId)) status.runningAttempt = attempt;
    if (attempt.state === 'submitted' && attempt.score > (status.bestAttempt?.score ?? -1)) {
      status.bestAttempt = attempt;
    }
    statuses.set(attempt.refId, status);
  }
  return statuses;
}

/** Splits mocks of one kind into the one that `deviceId` can resume, and the submitted ones. */
export function splitMocks(mocks: AttemptSummary[], deviceId: string) {
  return {
    runningMock: mocks.find((mock) => isResumable(mock, deviceId)) ?? null,
    pastMocks: mocks.filter(({ state }) => state === 'submitted'),
  };
}

/** Returns the submitted attempt with the latest `finishedAt`, or null where there is none. */
export function getLastSubmitted(attempts: AttemptSummary[]): AttemptSummary | null {
  const [lastAttempt] = attempts
    .filter(({ state }) => state === 'submitted')
    .sort((first, second) => (second.finishedAt ?? 0) - (first.finishedAt ?? 0));
  return lastAttempt ?? null;
}

/** Takes mocks newest first, and returns the ones that reflect ability, oldest first. */
export function getTrendAttempts(mocks: AttemptSummary[], maxCount: number): AttemptSummary[] {
  return mocks
    .filter((mock) => mock.state === 'submitted' && !mock.expiredWhileAway)
    .slice(0, maxCount)
    .reverse();
}
