import { getQuestionStatus, type LatestAnswers } from './latestAnswers';
import type { QuestionRef } from '../content/question';

export interface Coverage {
  questionCount: number;
  seenCount: number;
  /** The questions whose latest answer is correct. */
  correctCount: number;
}

export function getCoverage(questions: QuestionRef[], latestAnswers: LatestAnswers): Coverage {
  const statuses = questions.map((question) => getQuestionStatus(question, latestAnswers));
  return {
    questionCount: questions.length,
    seenCount: statuses.filter((status) => status !== 'unseen').length,
    correctCount: statuses.filter((status) => status === 'right').length,
  };
}
