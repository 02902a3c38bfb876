import { CONTENT_SCHEMA, type SearchEntry } from '@/database/content/contentSchema';
import type { Catalogue, TheoryBankEdition } from '@/domain/content/catalogue';

import { getHash } from '../hash';
import type { CompiledContent } from './compileContent';

export function createCatalogue(
  content: CompiledContent,
  searchEntries: SearchEntry[],
  theoryBankEdition: TheoryBankEdition,
): Catalogue {
  const index = {
    theoryBankEdition,
    banks: content.banks,
    cases: content.cases,
    caseMocks: content.caseMocks,
    clips: content.clips.map(({ videoAsset, hazards, ...summary }) => summary),
    studyTopics: content.studyTopics.map(
      ({ id, title, summary, linkedBankId, readingMinutes, hasVideo }) => ({
        id,
        title,
        summary,
        linkedBankId,
        readingMinutes,
        hasVideo,
      }),
    ),
    questions: content.questions.map(({ id, hash, bankId, caseId }) => ({
      id,
      hash,
      bankId,
      caseId,
    })),
  };
  // The app replaces its copy of the database when this changes, so it covers every stored value.
  const contentVersion = getHash(JSON.stringify([CONTENT_SCHEMA, index, content, searchEntries]));
  return { contentVersion, ...index };
}
