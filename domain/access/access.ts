import type { Attempt } from '../attempts/attempt';
import type { ContentIndex } from '../content/contentIndex';
import type { QuestionRef } from '../content/question';

export const FREE_MOCK_COUNT = 3;

export type ModuleId = 1 | 2;

export interface AccessState {
  ownedModules: ModuleId[];
  theoryMockStarts: number;
}

export type AccessTarget =
  | { kind: 'topic' | 'caseStudy' | 'hazard'; refId: string }
  | { kind: 'theoryMock' | 'caseMock' | 'hazardMock' };

/** Returns the module that must be bought to open `target`, or null where it is open. */
export function getMissingModule(
  target: AccessTarget,
  access: AccessState,
  content: ContentIndex,
): ModuleId | null {
  const moduleId = target.kind === 'caseStudy' || target.kind === 'caseMock' ? 2 : 1;
  const isOpen = access.ownedModules.includes(moduleId) || isInFreeTrial(target, access, content);
  return isOpen ? null : moduleId;
}

function isInFreeTrial(target: AccessTarget, access: AccessState, content: ContentIndex): boolean {
  switch (target.kind) {
    case 'topic':
      return content.banksById.get(target.refId)?.freeTrial ?? false;
    case 'caseStudy':
      return content.casesById.get(target.refId)?.freeTrial ?? false;
    case 'hazard':
      return content.clipsById.get(target.refId)?.freeTrial ?? false;
    case 'theoryMock':
      return getFreeMocksLeft(access) > 0;
    case 'caseMock':
    case 'hazardMock':
      return false;
  }
}

export function getFreeMocksLeft(access: AccessState): number {
  return Math.max(0, FREE_MOCK_COUNT - access.theoryMockStarts);
}

export function getQuestionMissingModule(
  { bankId, caseId }: Pick<QuestionRef, 'bankId' | 'caseId'>,
  access: AccessState,
  content: ContentIndex,
): ModuleId | null {
  const target: AccessTarget = bankId
    ? { kind: 'topic', refId: bankId }
    : { kind: 'caseStudy', refId: caseId ?? '' };
  return getMissingModule(target, access, content);
}

export function isQuestionAccessible(
  question: Pick<QuestionRef, 'bankId' | 'caseId'>,
  access: AccessState,
  content: ContentIndex,
): boolean {
  return getQuestionMissingModule(question, access, content) === null;
}

/**
 * A refund can lock a quiz that is still running. A finished one, a theory mock that has started
 * and the practice of mistakes are always open.
 */
export function getQuizMissingModule(
  { kind, state, answers }: Attempt,
  access: AccessState,
  content: ContentIndex,
): ModuleId | null {
  if (state !== 'inProgress' || kind === 'theoryMock' || kind === 'mistakes') return null;
  const lockedAnswer = answers.find((answer) => !isQuestionAccessible(answer, access, content));
  return lockedAnswer ? getQuestionMissingModule(lockedAnswer, access, content) : null;
}
