import { buildAttempt, buildQuestions } from '@/dev/testing/builders';

import { filterAnswers, getGroupScores, parseAnswerFilter } from './results';

const questions = [
  ...buildQuestions(2, { bankId: 'doors' }),
  ...buildQuestions(3, { bankId: 'brakes' }),
];
const { answers } = buildAttempt({ kind: 'theoryMock', questions, correctCount: 3, wrongCount: 1 });

test.each([
  ['wrong', [3]],
  ['unanswered', [4]],
] as const)('the %s filter keeps indexes %j', (filter, expectedIndexes) => {
  expect(filterAnswers(answers, filter).map(({ index }) => index)).toEqual(expectedIndexes);
});

test('scores each bank weakest first, with unanswered questions as wrong', () => {
  expect(getGroupScores(answers)).toMatchObject([
    { bankId: 'brakes', correctCount: 1, questionCount: 3, percentage: 33 },
    { bankId: 'doors', correctCount: 2, questionCount: 2, percentage: 100 },
  ]);
});

test.each([
  ['wrong', 'wrong'],
  ['right', 'all'],
  ['constructor', 'all'],
])('parses the filter "%s" of a link as %s', (text, expected) => {
  expect(parseAnswerFilter(text)).toBe(expected);
});
