import {
  getCard,
  getReviewBefore,
  isAnsweredToday,
  type Review,
  type ReviewCards,
} from './reviewCard';
import type { CalendarDay } from '../calendar/calendarDay';
import type { QuestionRef } from '../content/question';
import type { TestDays } from '../plan/testDates';

export const REVIEW_ROUND_SIZE = 20;
export const DAILY_REVIEW_LIMIT = 60;

export interface ReviewQueueInput {
  /** The questions that the learner can open. */
  questions: QuestionRef[];
  cards: ReviewCards;
  today: CalendarDay;
  testDays: TestDays;
}

export interface ReviewQueue {
  /** Today's reviews, most useful first. The list is the same all day. */
  scheduled: QuestionRef[];
  /** The part of `scheduled` that has not been answered today, in any kind of attempt. */
  remaining: QuestionRef[];
  /** The first day after today that has a review, or null if nothing has been answered. */
  nextDueDay: CalendarDay | null;
}

export function getReviewQueue(input: ReviewQueueInput): ReviewQueue {
  const { questions, cards, today, testDays } = input;
  const dueEntries: { question: QuestionRef; review: Review }[] = [];
  let earliestDueDay = Infinity;

  for (const question of questions) {
    const card = getCard(cards, question);
    if (!card) continue;

    const testDay = question.bankId ? testDays.theory : testDays.caseStudies;
    const review = getReviewBefore(card, today);
    if (review && getDueDay(review, testDay, today) <= today) dueEntries.push({ question, review });
    earliestDueDay = Math.min(earliestDueDay, getDueDay(card.latest, testDay, today));
  }

  const getOverdueRatio = ({ day, intervalDays }: Review) => (today - day) / intervalDays;
  const scheduled = dueEntries
    .sort(
      ({ review: first }, { review: second }) =>
        Number(first.isCorrect) - Number(second.isCorrect) ||
        getOverdueRatio(second) - getOverdueRatio(first),
    )
    .slice(0, DAILY_REVIEW_LIMIT)
    .map(({ question }) => question);

  return {
    scheduled,
    remaining: scheduled.filter((question) => !isAnsweredToday(getCard(cards, question), today)),
    nextDueDay: earliestDueDay === Infinity ? null : Math.max(today + 1, earliestDueDay),
  };
}

/** An interval that would pass a coming test ends on the day before that test. */
export function getDueDay(
  review: Review,
  testDay: CalendarDay | null,
  today: CalendarDay,
): CalendarDay {
  const dueDay = review.day + review.intervalDays;
  const isCapped = testDay !== null && testDay >= today && review.day < testDay - 1;
  return isCapped ? Math.min(dueDay, testDay - 1) : dueDay;
}
