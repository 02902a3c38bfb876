import { normaliseSearchText } from './searchText';

export const MAX_QUERY_LENGTH = 100;

/** Sentence punctuation around a word, which the indexed text need not share. */
const EDGE_PUNCTUATION = /^["“”(]+|["“”).,;:?!]+$/g;

/** Splits a query into its distinct, normalised words. */
export function getSearchTerms(query: string): string[] {
  const words = normaliseSearchText(query.slice(0, MAX_QUERY_LENGTH)).split(' ');
  return [...new Set(words.map((word) => word.replace(EDGE_PUNCTUATION, '')))].filter(Boolean);
}

export function containsAllTerms(text: string, terms: string[]): boolean {
  const searchText = normaliseSearchText(text);
  return terms.every((term) => searchText.includes(term));
}

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` into words and the spaces between them, and marks each word that holds a term. */
export function markMatchingWords(text: string, terms: string[]): TextSegment[] {
  return text.split(/(\s+)/).map((segment) => {
    const word = normaliseSearchText(segment);
    return { text: segment, isMatch: terms.some((term) => word.includes(term)) };
  });
}
