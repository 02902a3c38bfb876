import { getMissingModule, type AccessState } from './access';
import type { CaseSummary, TopicBank } from '../content/catalogue';
import type { ContentIndex } from '../content/contentIndex';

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
