import { openQuiz, type OpenedQuiz } from '@/dev/testing/openQuiz';
import { createTestDevice, type TestDevice } from '@/dev/testing/testDevice';
import { unlockModules } from '@/dev/unlockModules';

import { startQuiz, type QuizRequest } from './startQuiz';
import type { AppStorage } from '../storage/appStorage';

const MOCK: QuizRequest = { kind: 'theoryMock' };
const FREE_TOPIC: QuizRequest = { kind: 'topic', refId: 'carrying-passengers' };

let device: TestDevice;
let storage: AppStorage;

beforeEach(async () => {
  device = createTestDevice();
  storage = await device.launch();
});

const start = (request: QuizRequest) => startQuiz(request, storage, device.services);
const open = (request: QuizRequest) => openQuiz(request, storage, device);
const getMockStarts = async () => (await storage.access.getState()).theoryMockStarts;
const getQuestionIds = (quiz: OpenedQuiz) =>
  quiz.getAttempt().answers.map(({ questionId }) => questionId);

test('a mock has 100 different theory questions', async () => {
  const { answers } = (await open(MOCK)).getAttempt();
  const theoryAnswers = answers.filter(({ bankId }) => bankId !== null);
  expect(new Set(theoryAnswers.map(({ questionId }) => questionId)).size).toBe(100);
});

test('refuses a fourth mock after three are abandoned', async () => {
  for (let index = 0; index < 3; index++) await (await open(MOCK)).abandon();
  expect(await start(MOCK)).toEqual({ status: 'locked', moduleId: 1 });
});

test('resumes the third free mock', async () => {
  await storage.access.adjustMockStarts(1);
  await storage.access.adjustMockStarts(1);
  const first = await start(MOCK);
  expect(await start(MOCK)).toEqual(first);
});

test('two starts at once make one mock and use one free start', async () => {
  const [first, second] = await Promise.all([start(MOCK), start(MOCK)]);
  expect(second).toEqual(first);
  expect(await getMockStarts()).toBe(1);
});

test('does not count starts once Module 1 is owned', async () => {
  await unlockModules(storage, [1]);
  await start(MOCK);
  expect(await getMockStarts()).toBe(0);
});

test('a new round of a topic starts with its unseen questions', async () => {
  const firstRound = await open(FREE_TOPIC);
  const [rightId, wrongId, unseenId] = getQuestionIds(firstRound);
  await firstRound.answerEach([true, false]);
  await firstRound.submit();

  const ids = getQuestionIds(await open(FREE_TOPIC));
  expect([ids[0], ...ids.slice(-2)]).toEqual([unseenId, wrongId, rightId]);
});

test("a free mock's mistakes can be practised, even from locked topics", async () => {
  const mock = await open(MOCK);
  await mock.answerEach([true, false]);
  await mock.submit();

  const mistakes = await open({ kind: 'mistakes', refId: mock.attemptId });
  expect(getQuestionIds(mistakes)).toEqual(getQuestionIds(mock).slice(1));
});

test("a running mock's questions cannot be practised as mistakes", async () => {
  const mock = await open(MOCK);
  expect(await start({ kind: 'mistakes', refId: mock.attemptId })).toEqual({ status: 'empty' });
});

test('a selection drops its locked questions', async () => {
  const questionIds = ['braking-systems-001', 'carrying-passengers-001'];
  const quiz = await open({ kind: 'customPractice', questionIds });
  expect(getQuestionIds(quiz)).toEqual(['carrying-passengers-001']);
});

test('every case mock has 50 questions', async () => {
  await unlockModules(storage, [2]);
  const questionCounts = [];
  for (const { mockNo } of storage.content.caseMocks) {
    const mock = await open({ kind: 'caseMock', refId: String(mockNo) });
    questionCounts.push(getQuestionIds(mock).length);
  }
  expect(questionCounts).toEqual(Array(14).fill(50));
});
