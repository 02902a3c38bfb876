import type { PlanInput, Task } from './planTypes';
import type { StudyTopicSummary } from '../content/catalogue';
import { getCard, getReviewBefore } from '../review/reviewCard';
import { getTopicStatistics, getWeakTopics, type TopicTotals } from '../statistics/topicStatistics';

const DEFERRED_SHARE = 2 / 3;

/** The questions or cases that one bank's study topics teach. */
export interface Practice {
  /** Those that were unseen at the start of today. */
  tasks: Task[];
  /** Includes those already seen. */
  totalCount: number;
}

/**
 * Merges the unread study topics, in their recommended order, with the practice for each bank. A
 * third of a bank's practice follows the last topic that teaches it, and the rest comes at the end,
 * so that a learner who is short of time still meets every subject. Weak banks go first, and whole.
 */
export function orderByLesson(input: PlanInput, getPractice: (bankId: string) => Practice): Task[] {
  const { content, readDays, today } = input;
  const weakBankIds = getWeakBankIds(input);
  const topics = [
    ...weakBankIds.flatMap((id) =>
      content.studyTopics.filter((topic) => topic.linkedBankId === id),
    ),
    ...content.studyTopics.filter((topic) => !weakBankIds.includes(topic.linkedBankId)),
  ];
  const lastTopicIdByBankId = new Map(topics.map((topic) => [topic.linkedBankId, topic.id]));

  function getReading({ id, readingMinutes }: StudyTopicSummary): Task[] {
    const readDay = readDays.get(id);
    if (readDay !== undefined && readDay < today) return [];
    return [{ kind: 'study', refId: id, minutes: readingMinutes, isDone: readDay !== undefined }];
  }

  const firstPass: Task[] = [];
  const secondPass: Task[] = [];
  function appendPractice(bankId: string): void {
    const { tasks, totalCount } = getPractice(bankId);
    const deferredCount = weakBankIds.includes(bankId)
      ? 0
      : Math.floor(totalCount * DEFERRED_SHARE);
    const splitIndex = Math.max(0, tasks.length - deferredCount);
    firstPass.push(...tasks.slice(0, splitIndex));
    secondPass.push(...tasks.slice(splitIndex));
  }

  for (const topic of topics) {
    firstPass.push(...getReading(topic));
    if (lastTopicIdByBankId.get(topic.linkedBankId) === topic.id)
      appendPractice(topic.linkedBankId);
  }
  for (const { id } of content.banks) if (!lastTopicIdByBankId.has(id)) appendPractice(id);
  return [...firstPass, ...secondPass];
}

/** Applies the rule for weak topics to each question's last result before today. */
function getWeakBankIds({ content, cards, today }: PlanInput): string[] {
  const totalsByBankId = new Map<string | null, TopicTotals>(
    content.banks.map(({ id }) => [id, { bankId: id, answeredCount: 0, correctCount: 0 }]),
  );
  for (const question of content.theoryQuestions) {
    const review = getReviewBefore(getCard(cards, question), today);
    const totals = totalsByBankId.get(question.bankId);
    if (!review || !totals) continue;
    totals.answeredCount += 1;
    totals.correctCount += Number(review.isCorrect);
  }
  const topics = getTopicStatistics(content, [...totalsByBankId.values()]);
  return getWeakTopics(topics).map(({ bank }) => bank.id);
}
