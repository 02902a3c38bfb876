import { buildAttempt, buildQuestions } from '@/dev/testing/builders';

import { submitAttempt } from './finishing';
import { THEORY_MOCK } from './mockRules';

test.each([
  ['theoryMock', 100, 84, false],
  ['theoryMock', 100, 85, true],
  ['caseMock', 50, 39, false],
  ['caseMock', 50, 40, true],
] as const)(
  'a %s of %i with %i right has passed = %s',
  (kind, questionCount, correctCount, passed) => {
    const attempt = buildAttempt({ kind, questions: buildQuestions(questionCount), correctCount });
    expect(submitAttempt(attempt, 1)).toMatchObject({
      score: correctCount,
      maxScore: questionCount,
      passed,
    });
  },
);

test('marks practice out of the questions answered', () => {
  const attempt = buildAttempt({ questions: buildQuestions(60), correctCount: 7, wrongCount: 3 });
  expect(submitAttempt(attempt, 1)).toMatchObject({ score: 7, maxScore: 10, passed: null });
});

test('abandons practice that has no answers', () => {
  expect(submitAttempt(buildAttempt(), 1).state).toBe('abandoned');
});

test('ends a late mock at its deadline, as expired while away', () => {
  const submitted = submitAttempt(buildAttempt({ kind: 'theoryMock' }), 120 * 60_000);
  expect(submitted).toMatchObject({ finishedAt: THEORY_MOCK.durationMs, expiredWhileAway: true });
});

test('does not count the tick after the deadline as away', () => {
  const now = THEORY_MOCK.durationMs + 1000;
  expect(submitAttempt(buildAttempt({ kind: 'theoryMock' }), now).expiredWhileAway).toBe(false);
});
