import { getMissingModule, isQuestionAccessible, type AccessState } from './access';
import { type CaseSummary, type ClipSummary, type TopicBank } from '../content/catalogue';
import type { ContentIndex } from '../content/contentIndex';
import type { QuestionRef } from '../content/question';
import { getPracticeClips } from '../hazard/clipList';

export function getAccessibleBanks(access: AccessState, content: ContentIndex): TopicBank[] {
  return content.banks.filter(
    ({ id }) => getMissingModule({ kind: 'topic', refId: id }, access, content) === null,
  );
}

export function getAccessibleCases(access: AccessState, content: ContentIndex): CaseSummary[] {
  return content.cases.filter(
    ({ id }) => getMissingModule({ kind: 'caseStudy', refId: id }, access, content) === null,
  );
}

/** Practice clips only. */
export function getAccessibleClips(access: AccessState, content: ContentIndex): ClipSummary[] {
  return getPracticeClips(content.clips).filter(
    ({ id }) => getMissingModule({ kind: 'hazard', refId: id }, access, content) === null,
  );
}

export function getAccessibleQuestions(access: AccessState, content: ContentIndex): QuestionRef[] {
  return content.questions.filter((question) => isQuestionAccessible(question, access, content));
}
