import { containsAllTerms } from './searchTerms';

export type SearchResultKind = 'studyTopic' | 'guide' | 'case' | 'question';

export interface SearchResult {
  kind: SearchResultKind;
  id: string;
  /** For a question, its stem: never an option or the explanation, which give the answer away. */
  title: string;
  /** How often an article holds the least frequent of the terms. 0 for a case or question. */
  mentionCount: number;
}

export const SEARCH_FILTERS = ['all', 'study', 'questions', 'cases'] as const;

export type SearchFilter = (typeof SEARCH_FILTERS)[number];

const KINDS_BY_FILTER: Record<SearchFilter, SearchResultKind[]> = {
  all: ['studyTopic', 'guide', 'case', 'question'],
  study: ['studyTopic', 'guide'],
  questions: ['question'],
  cases: ['case'],
};

/** An article that mentions every term this often is about them, whatever its title. */
const SUBJECT_MENTION_COUNT = 3;

/**
 * Puts the results that are about the terms before those that only mention them. Within each half:
 * topics, guides, cases, then questions, each with title matches and then most mentions first.
 */
export function rankSearchResults(results: SearchResult[], terms: string[]): SearchResult[] {
  return results
    .map((result) => {
      const isTitleMatch = containsAllTerms(result.title, terms);
      const isSubject = isTitleMatch || result.mentionCount >= SUBJECT_MENTION_COUNT;
      return {
        result,
        isTitleMatch,
        isSubject,
        kindIndex: KINDS_BY_FILTER.all.indexOf(result.kind),
      };
    })
    .sort(
      (first, second) =>
        Number(second.isSubject) - Number(first.isSubject) ||
        first.kindIndex - second.kindIndex ||
        Number(second.isTitleMatch) - Number(first.isTitleMatch) ||
        second.result.mentionCount - first.result.mentionCount,
    )
    .map(({ result }) => result);
}

export function filterSearchResults(results: SearchResult[], filter: SearchFilter): SearchResult[] {
  return results.filter(({ kind }) => KINDS_BY_FILTER[filter].includes(kind));
}
