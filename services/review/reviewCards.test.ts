import { replaceAttempts, selectAttempts } from '@/database/progress/attemptRows';
import { deleteLocalProgress } from '@/database/progress/resetProgress';
import { loadSampleProgress } from '@/dev/sampleProgress';
import { createPlanLearner } from '@/dev/testing/planLearner';
import { createTestDevice } from '@/dev/testing/testDevice';
import { createAttempt } from '@/domain/attempts/createAttempt';
import { submitAttempt } from '@/domain/attempts/finishing';

import { loadReviewCards } from './reviewCards';

async function createDeviceWithProgress() {
  const device = createTestDevice();
  const storage = await device.launch();
  await loadSampleProgress(storage, device.services, 1000);
  return storage;
}

/** Starts an attempt, and saves one answer to it as the quiz screen does. */
async function saveOneAnswer(kind: 'topic' | 'theoryMock') {
  const device = createTestDevice();
  const storage = await device.launch();
  const now = device.clock.getNow();
  const questions = storage.content.questions.slice(0, 2);
  const attempt = createAttempt({
    id: 'id',
    kind,
    refId: '',
    deviceId: storage.deviceId,
    now,
    questions,
  });
  await storage.attempts.insertUnlessRunning(attempt);
  await loadReviewCards(storage);
  const answers = attempt.answers.map((answer) => ({ ...answer, chosenIndex: 0, answeredAt: now }));
  await storage.attempts.saveQuizProgress({ ...attempt, answers }, 0, now);
  return { storage, now };
}

test('schedules a practice answer as soon as it is saved', async () => {
  const { storage } = await saveOneAnswer('topic');

  expect((await loadReviewCards(storage)).size).toBe(1);
});

test('schedules a mock answer only once the mock is submitted', async () => {
  const { storage, now } = await saveOneAnswer('theoryMock');
  expect((await loadReviewCards(storage)).size).toBe(0);

  await storage.attempts.updateRunning('id', now, submitAttempt);

  expect((await loadReviewCards(storage)).size).toBe(1);
});

test('derives the same cards on a device that receives the attempts in reverse order', async () => {
  const first = await createDeviceWithProgress();
  const second = await createTestDevice().launch();
  const attempts = await first.progressDatabase.read((transaction) =>
    selectAttempts(transaction, 'ORDER BY started_at DESC'),
  );

  for (const attempt of attempts) {
    await second.progressDatabase.write((transaction) =>
      replaceAttempts(transaction, [attempt], { isPending: false }),
    );
    await loadReviewCards(second);
  }

  const expected = await loadReviewCards(first);
  expect(expected.size).toBeGreaterThan(500);
  expect(await loadReviewCards(second)).toEqual(expected);
});

test('has no cards after progress is reset', async () => {
  const storage = await createDeviceWithProgress();
  await loadReviewCards(storage);

  await deleteLocalProgress(storage.progressDatabase);

  expect((await loadReviewCards(storage)).size).toBe(0);
});

test('lets a timer run during a long rebuild', async () => {
  const storage = await createDeviceWithProgress();
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);

  await loadReviewCards(storage);

  expect(onTimer).toHaveBeenCalled();
});

test('does not announce a rebuild as a change of progress', async () => {
  const storage = await createDeviceWithProgress();
  const listener = jest.fn();
  storage.progressDatabase.subscribe(listener);

  await loadReviewCards(storage);

  expect(listener).not.toHaveBeenCalled();
});

test('serves the cached cards while writes fail, and catches up afterwards', async () => {
  const { storage, content, device, answerQuestions } = await createPlanLearner();
  await answerQuestions(content.questions.slice(0, 1));
  await loadReviewCards(storage);
  await answerQuestions(content.questions.slice(1, 2));

  await device.databases.progress.execute('PRAGMA query_only = ON');
  expect((await loadReviewCards(storage)).size).toBe(1);

  await device.databases.progress.execute('PRAGMA query_only = OFF');
  expect((await loadReviewCards(storage)).size).toBe(2);
});
