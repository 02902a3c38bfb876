import { getPercentage, WEAK_PERCENTAGE_LIMIT } from './percentage';
import type { TopicBank } from '../content/catalogue';
import type { ContentIndex } from '../content/contentIndex';

const WEAK_TOPIC_MIN_ANSWER_COUNT = 10;
const WEAK_TOPIC_MAX_COUNT = 3;

export interface TopicTotals {
  bankId: string;
  answeredCount: number;
  correctCount: number;
}

export interface TopicStatistics {
  bank: TopicBank;
  answeredCount: number;
  /** Null until a question has been answered. */
  percentage: number | null;
}

export function getTopicStatistics(
  content: ContentIndex,
  totals: TopicTotals[],
): TopicStatistics[] {
  return content.banks.map((bank) => {
    const total = totals.find(({ bankId }) => bankId === bank.id);
    return {
      bank,
      answeredCount: total?.answeredCount ?? 0,
      percentage: total ? getPercentage(total.correctCount, total.answeredCount) : null,
    };
  });
}

/** Returns the three weakest topics, lowest first. */
export function getWeakTopics(topics: TopicStatistics[]): TopicStatistics[] {
  return topics
    .filter(({ answeredCount }) => answeredCount >= WEAK_TOPIC_MIN_ANSWER_COUNT)
    .filter(({ percentage }) => percentage !== null && percentage < WEAK_PERCENTAGE_LIMIT)
    .sort((first, second) => (first.percentage ?? 0) - (second.percentage ?? 0))
    .slice(0, WEAK_TOPIC_MAX_COUNT);
}
