import { THEORY_MOCK } from '../attempts/mockRules';
import type { TopicBank } from '../content/catalogue';
import type { QuestionRef } from '../content/question';
import { getCard, type ReviewCards } from '../review/reviewCard';
import { sumBy } from '../statistics/sum';

export const ESTIMATE_MIN_QUESTION_COUNT = 100;
export const ESTIMATE_MIN_TOPIC_COUNT = 3;

/** A topic's own result and the learner's overall result weigh the same at this many answers. */
const PRIOR_ANSWER_COUNT = 20;
/** Half the width of a central 80% interval, in standard deviations. */
const INTERVAL_Z_SCORE = 1.28;
/** Keeps the estimate a range for a learner with a perfect record. */
const MIN_ANSWER_VARIANCE = 0.02;

export interface TopicEvidence {
  /** The size of the topic's bank. */
  questionCount: number;
  answeredCount: number;
  recalledCount: number;
}

export type MockEstimate =
  | { status: 'insufficientData'; answeredCount: number; triedTopicCount: number }
  | { status: 'ready'; low: number; high: number; untriedTopicCount: number };

/** Counts each question once, so that repeating one adds no evidence. */
export function collectEvidence(
  banks: TopicBank[],
  questions: QuestionRef[],
  cards: ReviewCards,
): TopicEvidence[] {
  const evidenceByBankId = new Map<string | null, TopicEvidence>(
    banks.map(({ id, questionCount }) => [
      id,
      { questionCount, answeredCount: 0, recalledCount: 0 },
    ]),
  );
  for (const question of questions) {
    const card = getCard(cards, question);
    const evidence = evidenceByBankId.get(question.bankId);
    if (!card || !evidence) continue;
    evidence.answeredCount += 1;
    evidence.recalledCount += Number(card.isRecalled);
  }
  return [...evidenceByBankId.values()];
}

/** Returns the range that should hold the next theory mock's score about 8 times in 10. */
export function estimateMockScore(topics: TopicEvidence[]): MockEstimate {
  const answeredCount = sumBy(topics, (topic) => topic.answeredCount);
  const triedTopicCount = topics.filter((topic) => topic.answeredCount > 0).length;
  if (answeredCount < ESTIMATE_MIN_QUESTION_COUNT || triedTopicCount < ESTIMATE_MIN_TOPIC_COUNT) {
    return { status: 'insufficientData', answeredCount, triedTopicCount };
  }

  const { questionCount } = THEORY_MOCK;
  const { accuracy, variance } = estimateAccuracy(topics);
  const drawVariance = getAnswerVariance(accuracy) / questionCount;
  const margin = INTERVAL_Z_SCORE * Math.sqrt(variance + drawVariance);
  return {
    status: 'ready',
    low: Math.max(0, Math.round((accuracy - margin) * questionCount)),
    high: Math.min(questionCount, Math.round((accuracy + margin) * questionCount)),
    untriedTopicCount: topics.length - triedTopicCount,
  };
}

/**
 * A random-effects model: each topic's accuracy is shrunk towards the learner's overall accuracy,
 * and weighted by its share of the bank. An untried topic contributes the overall accuracy, with
 * the whole variance between topics.
 */
function estimateAccuracy(evidence: TopicEvidence[]): { accuracy: number; variance: number } {
  const bankSize = sumBy(evidence, (topic) => topic.questionCount);
  const topics = evidence.map(({ questionCount, answeredCount, recalledCount }) => ({
    share: questionCount / bankSize,
    reliability: answeredCount / (answeredCount + PRIOR_ANSWER_COUNT),
    observed: recalledCount / Math.max(1, answeredCount),
  }));

  const totalReliability = sumBy(topics, (topic) => topic.reliability);
  const overall = sumBy(topics, (topic) => topic.reliability * topic.observed) / totalReliability;
  const betweenTopicVariance = getAnswerVariance(overall) / PRIOR_ANSWER_COUNT;

  const priorShare = sumBy(topics, ({ share, reliability }) => share * (1 - reliability));
  const topicTerm = sumBy(topics, ({ share, reliability }) => share ** 2 * (1 - reliability));
  return {
    accuracy:
      priorShare * overall +
      sumBy(topics, ({ share, reliability, observed }) => share * reliability * observed),
    variance: betweenTopicVariance * (topicTerm + priorShare ** 2 / totalReliability),
  };
}

function getAnswerVariance(accuracy: number): number {
  return Math.max(MIN_ANSWER_VARIANCE, accuracy * (1 - accuracy));
}
