import { deleteLocalProgress } from '@/database/progress/resetProgress';
import { openQuiz, type OpenedQuiz } from '@/dev/testing/openQuiz';
import { createTestDevice, type TestDevice } from '@/dev/testing/testDevice';

import type { QuizRequest } from './startQuiz';
import type { AppStorage } from '../storage/appStorage';

const MOCK: QuizRequest = { kind: 'theoryMock' };
const FREE_TOPIC: QuizRequest = { kind: 'topic', refId: 'carrying-passengers' };

let device: TestDevice;
let storage: AppStorage;

beforeEach(async () => {
  device = createTestDevice();
  storage = await device.launch();
});

const open = (request: QuizRequest) => openQuiz(request, storage, device);

async function getAnsweredCount() {
  const totals = await storage.statistics.getTopicTotals(storage.content.banks);
  return totals.reduce((sum, { answeredCount }) => sum + answeredCount, 0);
}

function failAnswerWrites() {
  return device.databases.progress.execute(
    `CREATE TRIGGER disk_full BEFORE UPDATE ON answers
     BEGIN SELECT RAISE(ROLLBACK, 'database or disk is full'); END`,
  );
}

test('a mock killed at question 60 resumes with the same answers, flags and deadline', async () => {
  const mock = await open(MOCK);
  await mock.answerEach(Array(59).fill(true));
  await mock.toggleFlag();
  const { answers, deadlineAt } = mock.getAttempt();

  storage = await device.launch();
  expect((await open(MOCK)).getAttempt()).toMatchObject({ answers, deadlineAt, currentIndex: 59 });
  expect((await storage.access.getState()).theoryMockStarts).toBe(1);
});

test('ten quick moves all count', async () => {
  const quiz = await open(FREE_TOPIC);
  await Promise.all(Array.from({ length: 10 }, () => quiz.moveBy(1)));
  expect((await storage.attempts.getAttempt(quiz.attemptId))?.currentIndex).toBe(10);
});

test('of two quick practice choices, only the first counts', async () => {
  const quiz = await open(FREE_TOPIC);
  await Promise.all([quiz.answer(false), quiz.answer(true)]);
  expect(await storage.statistics.getTopicTotals(storage.content.banks)).toMatchObject([
    { answeredCount: 1, correctCount: 0 },
  ]);
});

test('submitting twice keeps the first result', async () => {
  const mock = await open(MOCK);
  await mock.submit();
  const submitted = mock.getAttempt();
  device.clock.advance(1000);
  await mock.submit();
  expect(await storage.attempts.getAttempt(mock.attemptId)).toEqual(submitted);
});

test('an answer given just before Submit is marked', async () => {
  const mock = await open(MOCK);
  await Promise.all([mock.answer(true), mock.submit()]);
  expect(mock.getAttempt().score).toBe(1);
});

test.each<[string, (mock: OpenedQuiz) => unknown, number]>([
  ['running', () => undefined, 0],
  ['abandoned', (mock) => mock.abandon(), 0],
  ['submitted', (mock) => mock.submit(), 2],
])('statistics count the answers of a %s mock accordingly', async (_state, end, expectedCount) => {
  const mock = await open(MOCK);
  await mock.answerEach([true, false]);
  await end(mock);
  expect(await getAnsweredCount()).toBe(expectedCount);
});

test('a failed write is reported', async () => {
  const quiz = await open(FREE_TOPIC);
  await failAnswerWrites();
  await quiz.answer(true);
  expect(quiz.saveErrors.count).toBe(1);
});

test('a failed write takes back that answer and keeps earlier ones', async () => {
  const quiz = await open(FREE_TOPIC);
  await quiz.answerEach([true]);
  await failAnswerWrites();
  await quiz.answer(true);
  expect(quiz.getAttempt().answers.slice(0, 2)).toMatchObject([
    { correct: true },
    { chosenIndex: null },
  ]);
});

test('ends a quiz whose attempt has been reset', async () => {
  const quiz = await open(FREE_TOPIC);
  await deleteLocalProgress(storage.progressDatabase);
  await quiz.answer(true);
  expect(quiz.getAttempt().state).toBe('abandoned');
});

test('time spent leaves out a long pause', async () => {
  const quiz = await open(FREE_TOPIC);
  await quiz.answer(true);
  device.clock.advance(8 * 3_600_000);
  await quiz.submit();
  expect(quiz.getAttempt().activeMs).toBeLessThan(11 * 60_000);
});

test('an answer that arrives after the submission is not reported as a failed write', async () => {
  const mock = await open(MOCK);
  await Promise.all([mock.submit(), mock.answer(true)]);
  expect(mock.saveErrors.count).toBe(0);
  expect(mock.getAttempt()).toMatchObject({ state: 'submitted', score: 0 });
});

test('moving on in an earlier screen keeps an answer given in a later one', async () => {
  const earlierQuiz = await open(FREE_TOPIC);
  await (await open(FREE_TOPIC)).answer(true);
  await earlierQuiz.moveBy(1);
  expect(await getAnsweredCount()).toBe(1);
});
