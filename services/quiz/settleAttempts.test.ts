import { millisecondsInMinute } from 'date-fns/constants';

import { createContentRepository } from '@/database/content/contentRepository';
import { openNodeDatabase } from '@/dev/testing/openNodeDatabase';
import { openQuiz, type OpenedQuiz } from '@/dev/testing/openQuiz';
import { requireValue } from '@/dev/testing/requireValue';
import { BUILT_CONTENT_PATH, createTestDevice, type TestDevice } from '@/dev/testing/testDevice';
import { getRemainingMs } from '@/domain/attempts/deadline';
import { getQuestionRevision } from '@/domain/content/contentIndex';
import type { QuestionRef } from '@/domain/content/question';

import { loadQuiz } from './loadQuiz';

let device: TestDevice;
let mock: OpenedQuiz;

beforeEach(async () => {
  device = createTestDevice();
  mock = await openQuiz({ kind: 'theoryMock' }, await device.launch(), device);
  await mock.answerEach([true, true, false]);
});

async function relaunchAndGetMock() {
  const storage = await device.launch();
  return requireValue(await storage.attempts.getAttempt(mock.attemptId));
}

/** Relaunches on a release whose questions are `editQuestions` of today's. */
async function installUpdate(editQuestions: (questions: QuestionRef[]) => QuestionRef[]) {
  const catalogue = await createContentRepository(device.databases.content).getCatalogue();
  const questions = editQuestions(catalogue.questions);
  const content = openNodeDatabase();
  await content.execute(`ATTACH '${BUILT_CONTENT_PATH}' AS built`);
  await content.execute('CREATE TABLE catalogue AS SELECT * FROM built.catalogue');
  await content.run('UPDATE main.catalogue SET document = ?', [
    JSON.stringify({ ...catalogue, questions }),
  ]);
  await content.run(
    'CREATE TABLE questions AS SELECT * FROM built.questions WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(questions.map(({ id }) => id))],
  );
  device.databases.content = content;
  return device.launch();
}

function correctFirstAndRemoveSecond(questions: QuestionRef[]) {
  const [first, second] = mock.getAttempt().answers;
  return questions
    .filter(({ id }) => id !== second?.questionId)
    .map((question) =>
      question.id === first?.questionId ? { ...question, hash: 'new' } : question,
    );
}

test('85 minutes remain after 30 minutes away', async () => {
  device.clock.advance(30 * millisecondsInMinute);
  const { deadlineAt } = await relaunchAndGetMock();
  const remainingMs = getRemainingMs(requireValue(deadlineAt), device.clock.getNow());
  expect(Math.round(remainingMs / millisecondsInMinute)).toBe(85);
});

test('a relaunch after 120 minutes submits the saved answers', async () => {
  device.clock.advance(120 * millisecondsInMinute);
  expect(await relaunchAndGetMock()).toMatchObject({
    state: 'submitted',
    score: 2,
    maxScore: 100,
    expiredWhileAway: true,
  });
});

test('an expired mock is submitted only once', async () => {
  device.clock.advance(120 * millisecondsInMinute);
  const submitted = await relaunchAndGetMock();
  device.clock.advance(millisecondsInMinute);
  expect(await relaunchAndGetMock()).toEqual(submitted);
});

test("an update to a running mock's question abandons it and gives back its free start", async () => {
  const storage = await installUpdate(correctFirstAndRemoveSecond);
  expect((await storage.attempts.getAttempt(mock.attemptId))?.state).toBe('abandoned');
  expect((await storage.access.getState()).theoryMockStarts).toBe(0);
});

test('an update to other questions leaves a mock running', async () => {
  const mockIds = mock.getAttempt().answers.map(({ questionId }) => questionId);
  const storage = await installUpdate((questions) =>
    questions.filter(({ id }) => mockIds.includes(id)),
  );
  expect((await storage.attempts.getAttempt(mock.attemptId))?.state).toBe('inProgress');
});

test('history says which questions an update has changed or removed', async () => {
  await mock.submit();
  const storage = await installUpdate(correctFirstAndRemoveSecond);
  const { answers } = requireValue(await storage.attempts.getAttempt(mock.attemptId));
  const revisions = answers
    .slice(0, 3)
    .map((answer) => getQuestionRevision(storage.content, answer));
  expect(revisions).toEqual(['changed', 'removed', 'unchanged']);
});

test('a result opens whole after the bank is swapped for one with other ids', async () => {
  await mock.submit();
  const storage = await installUpdate((questions) =>
    questions.map((question, index) => ({ ...question, id: `CD${index}` })),
  );
  const quiz = await loadQuiz(mock.attemptId, storage, device.clock.getNow());
  expect(quiz?.attempt).toEqual(mock.getAttempt());
});
