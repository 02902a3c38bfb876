import type { AccessState } from '../access/access';
import { getAccessibleBanks, getAccessibleQuestions } from '../access/accessibleContent';
import { drawSample, type RandomSource } from '../attempts/questionSelection';
import type { ContentIndex } from '../content/contentIndex';
import type { QuestionRef } from '../content/question';
import { getQuestionStatus, type LatestAnswers } from '../statistics/latestAnswers';

export const PRACTICE_LENGTHS = [10, 20, 50] as const;
const CASE_STUDIES_GROUP_ID = 'case-studies';

export type QuestionFilter = 'any' | 'unseen' | 'wrong' | 'bookmarked';

/** A theory bank, or all the case studies together. */
export interface PracticeGroup {
  id: string;
  title: string;
  questionsByFilter: Record<QuestionFilter, QuestionRef[]>;
}

export interface PracticeHistory {
  latestAnswers: LatestAnswers;
  bookmarkedIds: ReadonlySet<string>;
}

/** Holds only the questions that the learner can open. */
export function getPracticeGroups(
  content: ContentIndex,
  access: AccessState,
  { latestAnswers, bookmarkedIds }: PracticeHistory,
): PracticeGroup[] {
  const accessibleQuestions = getAccessibleQuestions(access, content);
  const groups = [
    ...getAccessibleBanks(access, content),
    { id: CASE_STUDIES_GROUP_ID, title: 'Case studies' },
  ];

  return groups.map(({ id, title }) => {
    const questions = accessibleQuestions.filter(
      ({ bankId }) => (bankId ?? CASE_STUDIES_GROUP_ID) === id,
    );
    const filterByStatus = (status: 'unseen' | 'wrong') =>
      questions.filter((question) => getQuestionStatus(question, latestAnswers) === status);
    const questionsByFilter = {
      any: questions,
      unseen: filterByStatus('unseen'),
      wrong: filterByStatus('wrong'),
      bookmarked: questions.filter((question) => bookmarkedIds.has(question.id)),
    };
    return { id, title, questionsByFilter };
  });
}

/** Draws up to `count` ids. A case's questions stay together, so its scenario is read once. */
export function drawPracticeQuestionIds(
  questions: QuestionRef[],
  count: number,
  getRandom: RandomSource,
): string[] {
  const idsByBlock = new Map<string, string[]>();
  for (const { id, caseId } of questions) {
    const blockId = caseId ?? id;
    idsByBlock.set(blockId, [...(idsByBlock.get(blockId) ?? []), id]);
  }
  return drawSample([...idsByBlock.values()], count, getRandom)
    .flat()
    .slice(0, count);
}
