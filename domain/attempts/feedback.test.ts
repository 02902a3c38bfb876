import { buildQuestion } from '@/dev/testing/builders';

import { getFeedback } from './feedback';

const question = buildQuestion({
  optionNotes: ['Right. It is safe.', 'Note B', 'Note C', 'Note D'],
});

test.each([
  [0, 'Correct'],
  [2, 'Not quite. The answer is A'],
  [null, 'The answer is A'],
])('choice %s has the verdict "%s"', (chosenIndex, expectedVerdict) => {
  expect(getFeedback(question, chosenIndex).verdict).toBe(expectedVerdict);
});

test("separates the chosen option's note from the others", () => {
  const { chosenNote, otherNotes } = getFeedback(question, 2);
  expect(chosenNote?.text).toBe('Note C');
  expect(otherNotes.map(({ text }) => text)).toEqual(['It is safe.', 'Note B', 'Note D']);
});
