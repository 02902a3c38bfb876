import { MOCK_KINDS } from '@/domain/attempts/attempt';
import { getLastSubmitted, getTrendAttempts } from '@/domain/attempts/history';
import { getTopicStatistics, getWeakTopics } from '@/domain/statistics/topicStatistics';

import type { AppStorage } from '../storage/appStorage';

const TREND_LENGTH = 6;

export async function loadHomeOverview({ attempts, statistics, content, deviceId }: AppStorage) {
  const [hasAttempts, runningAttempts, mocksByKind, topicTotals] = await Promise.all([
    attempts.hasAttempts(),
    attempts.getRunningSummaries(deviceId),
    Promise.all(MOCK_KINDS.map((kind) => attempts.getLatestMocks(kind, TREND_LENGTH))),
    statistics.getTopicTotals(content.banks),
  ]);
  const mocks = mocksByKind.flat();
  const lastMock = getLastSubmitted(mocks);
  const sameKindMocks = mocks.filter(({ kind }) => kind === lastMock?.kind);

  return {
    hasAttempts,
    // A timed mock comes first, because its clock is running.
    runningAttempt:
      runningAttempts.find(({ deadlineAt }) => deadlineAt !== null) ?? runningAttempts[0] ?? null,
    lastMock,
    trendScores: getTrendAttempts(sameKindMocks, TREND_LENGTH).map(({ score }) => score),
    weakTopics: getWeakTopics(getTopicStatistics(content, topicTotals)),
  };
}

export type HomeOverview = Awaited<ReturnType<typeof loadHomeOverview>>;
