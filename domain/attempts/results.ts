import { isAnswered, type Answer } from './attempt';
import { getPercentage } from '../statistics/percentage';

export type AnswerFilter = 'all' | 'wrong' | 'flagged' | 'unanswered';

const ANSWER_PREDICATES: Record<AnswerFilter, (answer: Answer) => boolean> = {
  all: () => true,
  wrong: (answer) => isAnswered(answer) && !answer.correct,
  flagged: (answer) => answer.flagged,
  unanswered: (answer) => !isAnswered(answer),
};

/** Returns `all` where `text`, which comes from a link, names no filter. */
export function parseAnswerFilter(text: string): AnswerFilter {
  return Object.keys(ANSWER_PREDICATES).includes(text) ? (text as AnswerFilter) : 'all';
}

export interface IndexedAnswer extends Answer {
  /** Index in the attempt. */
  index: number;
}

export function filterAnswers(answers: Answer[], filter: AnswerFilter): IndexedAnswer[] {
  return answers.map((answer, index) => ({ ...answer, index })).filter(ANSWER_PREDICATES[filter]);
}

export function countAnswers(answers: Answer[], filter: AnswerFilter): number {
  return answers.filter(ANSWER_PREDICATES[filter]).length;
}

export interface GroupScore {
  bankId: string | null;
  caseId: string | null;
  correctCount: number;
  questionCount: number;
  percentage: number;
}

/** Scores each bank and case, weakest first. An unanswered question counts as wrong. */
export function getGroupScores(answers: Answer[]): GroupScore[] {
  const groups = new Map<string, Omit<GroupScore, 'percentage'>>();
  for (const { bankId, caseId, correct } of answers) {
    const key = `${bankId}/${caseId}`;
    const group = groups.get(key) ?? { bankId, caseId, correctCount: 0, questionCount: 0 };
    group.questionCount += 1;
    group.correctCount += correct ? 1 : 0;
    groups.set(key, group);
  }
  return [...groups.values()]
    .map((group) => ({
      ...group,
      percentage: getPercentage(group.correctCount, group.questionCount),
    }))
    .sort((first, second) => first.percentage - second.percentage);
}
