import { containsAllTerms } from './searchTerms';

export type SearchResultKind = 'studyTopic' | 'guide' | 'case' | 'question';

export interface SearchResult {
  kind: SearchResultKind;
  id: string;
  /** For a question, its stem: never an option or the explanation, which give the answer away. */
  title: string;
}

export const SEARCH_FILTERS = ['all', 'study', 'questions', 'cases'] as const;

export type SearchFilter = (typeof SEARCH_FILTERS)[number];

const KINDS_BY_FILTER: Record<SearchFilter, SearchResultKind[]> = {
  all: ['studyTopic', 'guide', 'case', 'question'],
  study: ['studyTopic', 'guide'],
  questions: ['question'],
  cases: ['case'],
};

/** Puts matches in the title first. Within each half: topics, guides, cases, then questions. */
export function rankSearchResults(results: SearchResult[], terms: string[]): SearchResult[] {
  const titleMatches: SearchResult[] = [];
  const bodyMatches: SearchResult[] = [];
  for (const kind of KINDS_BY_FILTER.all) {
    for (const result of results.filter((other) => other.kind === kind)) {
      (containsAllTerms(result.title, terms) ? titleMatches : bodyMatches).push(result);
    }
  }
  return [...titleMatches, ...bodyMatches];
}

export function filterSearchResults(results: SearchResult[], filter: SearchFilter): SearchResult[] {
  return results.filter(({ kind }) => KINDS_BY_FILTER[filter].includes(kind));
}
