import { getTrendAttempts } from '@/domain/attempts/history';
import { getTopicStatistics, getWeakTopics } from '@/domain/statistics/topicStatistics';

import type { AppStorage } from '../storage/appStorage';

const TREND_LENGTH = 6;

export async function loadHomeOverview({ attempts, statistics, content, deviceId }: AppStorage) {
  const [hasAttempts, runningAttempts, mocks, topicTotals] = await Promise.all([
    attempts.hasAttempts(),
    attempts.getRunningSummaries(deviceId),
    attempts.getSummaries('theoryMock'),
    statistics.getTopicTotals(),
  ]);

  return {
    hasAttempts,
    // A timed mock comes first, because its clock is running.
    runningAttempt:
      runningAttempts.find(({ deadlineAt }) => deadlineAt !== null) ?? runningAttempts[0] ?? null,
    lastMock: mocks.find(({ state }) => state === 'submitted') ?? null,
    trendScores: getTrendAttempts(mocks, TREND_LENGTH).map(({ score }) => score),
    weakTopics: getWeakTopics(getTopicStatistics(content, topicTotals)),
  };
}

export type HomeOverview = Awaited<ReturnType<typeof loadHomeOverview>>;
