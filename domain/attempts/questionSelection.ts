import type { QuestionRef } from '../content/question';
import type { LatestAnswers } from '../statistics/latestAnswers';
import { getQuestionStatus } from '../statistics/latestAnswers';

/** Returns a number from 0 up to, but not including, 1. */
export type RandomSource = () => number;

/** Draws up to `count` items uniformly, without repeats. */
export function drawSample<Item>(items: Item[], count: number, getRandom: RandomSource): Item[] {
  const remaining = [...items];
  const sample: Item[] = [];
  while (sample.length < count && remaining.length > 0) {
    sample.push(...remaining.splice(Math.floor(getRandom() * remaining.length), 1));
  }
  return sample;
}

const PRACTICE_ORDER = ['unseen', 'wrong', 'right'] as const;

/** Orders unseen questions first, then those last answered wrongly, then the rest. */
export function orderForPractice(
  questions: QuestionRef[],
  latestAnswers: LatestAnswers,
): QuestionRef[] {
  return PRACTICE_ORDER.flatMap((status) =>
    questions.filter((question) => getQuestionStatus(question, latestAnswers) === status),
  );
}
