import { buildAttempt, buildQuestion } from '@/dev/testing/builders';

import { chooseOption, moveToQuestion, toggleFlag } from './answering';
import { THEORY_MOCK } from './mockRules';

const firstQuestion = buildQuestion({ id: 'doors-0' });
const secondQuestion = buildQuestion({ id: 'doors-1' });

test('marks the chosen option against the key', () => {
  const attempt = chooseOption(buildAttempt(), firstQuestion, 2, 50);
  expect(attempt.answers[0]).toMatchObject({ chosenIndex: 2, correct: false, answeredAt: 50 });
});

test('keeps the first choice in practice', () => {
  const answered = buildAttempt({ wrongCount: 1 });
  expect(chooseOption(answered, firstQuestion, 0, 50)).toBe(answered);
});

test('lets a mock answer change', () => {
  const answered = buildAttempt({ kind: 'theoryMock', wrongCount: 1 });
  expect(chooseOption(answered, firstQuestion, 0, 50).answers[0]?.correct).toBe(true);
});

test('refuses an answer at the deadline', () => {
  const mock = buildAttempt({ kind: 'theoryMock' });
  expect(chooseOption(mock, firstQuestion, 0, THEORY_MOCK.durationMs)).toBe(mock);
});

test('ignores a choice for a question that is not the current one', () => {
  const attempt = buildAttempt();
  expect(chooseOption(attempt, secondQuestion, 0, 50)).toBe(attempt);
});

test('flags only the current question', () => {
  const attempt = toggleFlag(moveToQuestion(buildAttempt(), 1));
  expect(attempt.answers.map(({ flagged }) => flagged)).toEqual([false, true, false]);
});

test.each([-1, 3])('does not move to index %i of three questions', (index) => {
  expect(moveToQuestion(buildAttempt(), index).currentIndex).toBe(0);
});
