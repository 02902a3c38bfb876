import type { PlanInput, Task } from './planTypes';
import type { StudyTopicSummary } from '../content/catalogue';
import { getCard, getReviewBefore } from '../review/reviewCard';
import { getTopicStatistics, getWeakTopics, type TopicTotals } from '../statistics/topicStatistics';

/**
 * Merges the unread study topics, in their recommended order, with the practice for each bank. A
 * bank's practice follows the last topic that teaches it, and weak banks go first.
 */
export function orderByLesson(input: PlanInput, getPractice: (bankId: string) => Task[]): Task[] {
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

  return [
    ...topics.flatMap((topic) =>
      lastTopicIdByBankId.get(topic.linkedBankId) === topic.id
        ? [...getReading(topic), ...getPractice(topic.linkedBankId)]
        : getReading(topic),
    ),
    ...content.banks.flatMap(({ id }) => (lastTopicIdByBankId.has(id) ? [] : getPractice(id))),
  ];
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
