import { findSearchEntries } from '@/database/content/searchRepository';
import { getAccessibleBanks, getAccessibleCases } from '@/domain/access/accessibleContent';
import { rankSearchResults, type SearchResult } from '@/domain/search/searchResults';

import type { AppStorage } from '../storage/appStorage';

/** Searches only what the learner can open. `terms` come from `getSearchTerms`. */
export async function loadSearchResults(
  storage: AppStorage,
  terms: string[],
): Promise<SearchResult[]> {
  const access = await storage.access.getState();
  const results = await findSearchEntries(storage.contentDatabase, terms, {
    bankIds: getAccessibleBanks(access, storage.content).map(({ id }) => id),
    caseIds: getAccessibleCases(access, storage.content).map(({ id }) => id),
  });
  return rankSearchResults(results, terms);
}
