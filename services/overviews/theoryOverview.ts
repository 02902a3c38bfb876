import { splitMocks } from '@/domain/attempts/history';
import { getBankQuestions } from '@/domain/content/contentIndex';
import { getCoverage } from '@/domain/statistics/coverage';
import { getTopicStatistics } from '@/domain/statistics/topicStatistics';

import type { AppStorage } from '../storage/appStorage';

export async function loadTheoryOverview({ attempts, statistics, content, deviceId }: AppStorage) {
  const [mocks, topicTotals, latestAnswers] = await Promise.all([
    attempts.getSummaries('theoryMock'),
    statistics.getTopicTotals(content.banks),
    statistics.getLatestAnswers(content.theoryQuestions),
  ]);

  return {
    ...splitMocks(mocks, deviceId),
    topics: getTopicStatistics(content, topicTotals).map((topic) => ({
      ...topic,
      seenCount: getCoverage(getBankQuestions(content, topic.bank.id), latestAnswers).seenCount,
    })),
  };
}

export type TheoryOverview = Awaited<ReturnType<typeof loadTheoryOverview>>;
