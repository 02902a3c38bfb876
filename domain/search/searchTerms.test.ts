import { containsAllTerms, getSearchTerms, markMatchingWords } from './searchTerms';

it('ignores letter case, apostrophes, repeats and extra spaces', () => {
  expect(getSearchTerms('  Drivers’   HOURS hours ')).toEqual(['drivers', 'hours']);
});

it('drops punctuation around a word and keeps it inside one', () => {
  expect(getSearchTerms('"4.5 hours?"')).toEqual(['4.5', 'hours']);
});

it('has no terms for a blank query', () => {
  expect(getSearchTerms(" ' ? ")).toEqual([]);
});

it('reads no more than 100 characters of a query', () => {
  expect(getSearchTerms('a'.repeat(10_000))).toEqual(['a'.repeat(100)]);
});

it('requires every term, in any order', () => {
  expect(containsAllTerms('Low bridge ahead', ['bridge', 'low'])).toBe(true);
  expect(containsAllTerms('Low bridge ahead', ['bridge', 'weak'])).toBe(false);
});

it('marks whole words without changing the text', () => {
  expect(markMatchingWords("The driver's card", ['drivers'])).toEqual([
    { text: 'The', isMatch: false },
    { text: ' ', isMatch: false },
    { text: "driver's", isMatch: true },
    { text: ' ', isMatch: false },
    { text: 'card', isMatch: false },
  ]);
});
