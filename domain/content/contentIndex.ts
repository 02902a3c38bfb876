import {
  type CaseMock,
  type CaseSummary,
  type Catalogue,
  type ClipSummary,
  type StudyTopicSummary,
  type TopicBank,
} from './catalogue';
import type { QuestionRef } from './question';
import type { Answer } from '../attempts/attempt';

/** The catalogue, with look-ups by id. */
export interface ContentIndex extends Catalogue {
  theoryQuestions: QuestionRef[];
  banksById: Map<string, TopicBank>;
  casesById: Map<string, CaseSummary>;
  clipsById: Map<string, ClipSummary>;
  studyTopicsById: Map<string, StudyTopicSummary>;
  questionsById: Map<string, QuestionRef>;
}

export function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function createContentIndex(catalogue: Catalogue): ContentIndex {
  return {
    ...catalogue,
    theoryQuestions: catalogue.questions.filter((question) => question.bankId !== null),
    banksById: indexById(catalogue.banks),
    casesById: indexById(catalogue.cases),
    clipsById: indexById(catalogue.clips),
    studyTopicsById: indexById(catalogue.studyTopics),
    questionsById: indexById(catalogue.questions),
  };
}

export function getBankQuestions(content: ContentIndex, bankId: string): QuestionRef[] {
  return content.theoryQuestions.filter((question) => question.bankId === bankId);
}

/** `mockNo` is a string, as in a link or an attempt's `refId`. */
export function findCaseMock(content: ContentIndex, mockNo: string): CaseMock | undefined {
  return content.caseMocks.find((mock) => String(mock.mockNo) === mockNo);
}

export function getCaseQuestions(content: ContentIndex, caseIds: string[]): QuestionRef[] {
  return caseIds.flatMap((caseId) =>
    content.questions.filter((question) => question.caseId === caseId),
  );
}

/** Returns the title of the bank or case that holds a question, or null if it has been removed. */
export function getGroupTitle(
  content: ContentIndex,
  { bankId, caseId }: Pick<QuestionRef, 'bankId' | 'caseId'>,
): string | null {
  const group = bankId ? content.banksById.get(bankId) : content.casesById.get(caseId ?? '');
  return group?.title ?? null;
}

export type QuestionRevision = 'unchanged' | 'changed' | 'removed';

/** Compares the question that was answered with the one in this release. */
export function getQuestionRevision(content: ContentIndex, answer: Answer): QuestionRevision {
  const question = content.questionsById.get(answer.questionId);
  if (!question) return 'removed';
  return question.hash === answer.questionHash ? 'unchanged' : 'changed';
}
