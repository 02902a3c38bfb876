import { countSeenByBank } from '@/domain/statistics/latestAnswers';
import { getTopicStatistics } from '@/domain/statistics/topicStatistics';

import type { AppStorage } from '../storage/appStorage';

export async function loadTheoryOverview({ attempts, statistics, content, deviceId }: AppStorage) {
  const [mocks, topicTotals, latestAnswers] = await Promise.all([
    attempts.getSummaries('theoryMock'),
    statistics.getTopicTotals(),
    statistics.getLatestAnswers(content.theoryQuestions),
  ]);
  const seenCounts = countSeenByBank(content.theoryQuestions, latestAnswers);

  return {
    runningMock:
      mocks.find((mock) => mock.state === 'inProgress' && mock.deviceId === deviceId) ?? null,
    pastMocks: mocks.filter(({ state }) => state === 'submitted'),
    topics: getTopicStatistics(content, topicTotals).map((topic) => ({
      ...topic,
      seenCount: seenCounts.get(topic.bank.id) ?? 0,
    })),
  };
}

export type TheoryOverview = Awaited<ReturnType<typeof loadTheoryOverview>>;
