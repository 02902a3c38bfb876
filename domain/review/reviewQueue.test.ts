import { createPlanLearner, type PlanLearner } from '@/dev/testing/planLearner';

import { DAILY_REVIEW_LIMIT, getDueDay } from './reviewQueue';

const getQueue = async (learner: PlanLearner) => (await learner.getRevisionDay()).reviewQueue;

test('puts wrong answers before older correct ones', async () => {
  const learner = await createPlanLearner();
  const correctQuestions = learner.content.questions.slice(0, 2);
  const wrongQuestions = learner.content.questions.slice(-2);
  await learner.answerQuestions(correctQuestions, { isCorrect: true });
  learner.advanceDays(60);
  await learner.answerQuestions(wrongQuestions, { isCorrect: false });
  learner.advanceDays(1);

  expect((await getQueue(learner)).remaining).toEqual([...wrongQuestions, ...correctQuestions]);
});

test('has nothing due on the day of the first answers, and names the next day', async () => {
  const learner = await createPlanLearner();
  await learner.answerQuestions(learner.content.questions.slice(0, 5), { isCorrect: false });

  expect(await getQueue(learner)).toMatchObject({
    remaining: [],
    nextDueDay: learner.getToday() + 1,
  });
});

test('offers no more of a backlog once the daily limit is answered', async () => {
  const learner = await createPlanLearner();
  await learner.answerQuestions(learner.content.questions.slice(0, 500), { isCorrect: false });
  learner.advanceDays(1);
  const { scheduled } = await getQueue(learner);

  await learner.answerQuestions(scheduled);

  expect(scheduled).toHaveLength(DAILY_REVIEW_LIMIT);
  expect(await getQueue(learner)).toEqual({
    scheduled,
    remaining: [],
    nextDueDay: learner.getToday() + 1,
  });
});

test('leaves out locked questions that were answered in a free mock', async () => {
  const learner = await createPlanLearner({ ownedModules: [] });
  const { theoryQuestions, banksById } = learner.content;
  const questions = theoryQuestions.filter((_question, index) => index % 8 === 0);
  await learner.answerQuestions(questions, { kind: 'theoryMock', isCorrect: false });
  learner.advanceDays(1);

  expect((await getQueue(learner)).remaining).toEqual(
    questions.filter(({ bankId }) => banksById.get(bankId ?? '')?.freeTrial),
  );
});

test('leaves out a question that has changed since it was answered', async () => {
  const learner = await createPlanLearner();
  const outdatedQuestions = learner.content.questions
    .slice(0, 1)
    .map((question) => ({ ...question, hash: 'old' }));
  await learner.answerQuestions(outdatedQuestions, { isCorrect: false });
  learner.advanceDays(1);

  expect((await getQueue(learner)).remaining).toEqual([]);
});

describe('a 30-day interval that starts on day 100', () => {
  const review = { day: 100, isCorrect: true, intervalDays: 30 };

  test.each([
    { name: 'ends on the day before a nearer test', testDay: 110, today: 105, expected: 109 },
    { name: 'is unchanged by a later test', testDay: 140, today: 105, expected: 130 },
    { name: 'is unchanged by a test on the next day', testDay: 101, today: 101, expected: 130 },
    { name: 'is restored once the test has passed', testDay: 110, today: 111, expected: 130 },
  ])('$name', ({ testDay, today, expected }) => {
    expect(getDueDay(review, testDay, today)).toBe(expected);
  });
});
