import { fsrs, Rating, type FSRSState, type Grade } from 'ts-fsrs';

import { getCalendarDay, type CalendarDay } from '../calendar/calendarDay';
import type { QuestionRef } from '../content/question';

/** An answer is evidence of recall if the question had not been answered for this many days. */
const RECALL_DELAY_DAYS = 7;

// Cards are cached. After a change to this file's rules, add a migration that marks them all stale.
// Without fuzz, every device derives the same schedule from the same answers.
const scheduler = fsrs({ enable_fuzz: false, enable_short_term: false, maximum_interval: 365 });

export interface PastAnswer {
  questionHash: string;
  correct: boolean;
  answeredAt: number;
}

/** All of one day's answers to one question. */
export interface Review {
  day: CalendarDay;
  /** False if any of the day's answers was wrong. */
  isCorrect: boolean;
  intervalDays: number;
}

export interface ReviewCard {
  /** The version of the question that was answered last. Answers to other versions are ignored. */
  questionHash: string;
  latest: Review;
  /** The review before `latest`, which gives the card's state at the start of `latest.day`. */
  previous: Review | null;
  /** The result of the first answer, or of the last one that came after `RECALL_DELAY_DAYS`. */
  isRecalled: boolean;
}

/** Cards by question id. */
export type ReviewCards = Map<string, ReviewCard>;

/** Replays one question's `answers`, in any order. Returns null if there are none. */
export function createReviewCard(answers: PastAnswer[]): ReviewCard | null {
  const sortedAnswers = [...answers].sort(
    (first, second) =>
      first.answeredAt - second.answeredAt || Number(first.correct) - Number(second.correct),
  );
  const questionHash = sortedAnswers.at(-1)?.questionHash ?? '';
  const currentAnswers = sortedAnswers.filter((answer) => answer.questionHash === questionHash);

  let card: ReviewCard | null = null;
  let memoryState: FSRSState | null = null;
  for (const { day, isCorrect, isFirstCorrect } of groupAnswersByDay(currentAnswers)) {
    const previousReview: Review | null = card && card.latest;
    const elapsedDays: number = previousReview ? day - previousReview.day : 0;
    memoryState = scheduler.next_state(memoryState, elapsedDays, getGrade(isCorrect, !card));
    const intervalDays = isCorrect ? scheduler.next_interval(memoryState.stability, 0) : 1;
    card = {
      questionHash,
      latest: { day, isCorrect, intervalDays },
      previous: previousReview,
      isRecalled: card && elapsedDays < RECALL_DELAY_DAYS ? card.isRecalled : isFirstCorrect,
    };
  }
  return card;
}

function groupAnswersByDay(sortedAnswers: PastAnswer[]) {
  const days: { day: CalendarDay; isCorrect: boolean; isFirstCorrect: boolean }[] = [];
  for (const { answeredAt, correct } of sortedAnswers) {
    const day = getCalendarDay(answeredAt);
    const lastDay = days.at(-1);
    if (lastDay && lastDay.day >= day) lastDay.isCorrect &&= correct;
    else days.push({ day, isCorrect: correct, isFirstCorrect: correct });
  }
  return days;
}

/** A question that is answered correctly at first sight was already known. */
function getGrade(isCorrect: boolean, isFirstReview: boolean): Grade {
  if (!isCorrect) return Rating.Again;
  return isFirstReview ? Rating.Easy : Rating.Good;
}

/** A question that has changed since it was answered has no card. */
export function getCard(cards: ReviewCards, question: QuestionRef): ReviewCard | null {
  const card = cards.get(question.id);
  return card?.questionHash === question.hash ? card : null;
}

/** Returns the last review before `today`. Answers given during `today` do not change it. */
export function getReviewBefore(card: ReviewCard | null, today: CalendarDay): Review | null {
  if (!card) return null;
  return card.latest.day < today ? card.latest : card.previous;
}

export function isAnsweredToday(card: ReviewCard | null, today: CalendarDay): boolean {
  return card !== null && card.latest.day >= today;
}
