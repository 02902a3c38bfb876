import type { QuestionRef } from '../content/question';

export interface LatestAnswer {
  questionHash: string;
  correct: boolean;
  answeredAt: number;
}

/** The latest counted answer to each question, by question id. */
export type LatestAnswers = Map<string, LatestAnswer>;

export type QuestionStatus = 'unseen' | 'wrong' | 'right';

/** A question that has changed since its latest answer is unseen again. */
export function getQuestionStatus(
  question: QuestionRef,
  latestAnswers: LatestAnswers,
): QuestionStatus {
  const answer = latestAnswers.get(question.id);
  if (answer?.questionHash !== question.hash) return 'unseen';
  return answer.correct ? 'right' : 'wrong';
}
