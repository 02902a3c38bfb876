import { createPlanLearner } from '@/dev/testing/planLearner';
import type { MockKind } from '@/domain/attempts/attempt';
import { getAttemptTitle } from '@/domain/attempts/attemptTitle';

import { loadHomeOverview } from './homeOverview';
import { startQuiz } from '../quiz/startQuiz';

/** Submits the mocks in order, each with `score` correct answers. */
async function loadOverviewAfterMocks(mocks: [kind: MockKind, score: number][]) {
  const { answerQuestions, content, storage } = await createPlanLearner();
  for (const [kind, score] of mocks) {
    await answerQuestions(content.questions.slice(0, score), { kind });
  }
  return loadHomeOverview(storage);
}

test('takes the last mock from any kind of mock', async () => {
  const { lastMock } = await loadOverviewAfterMocks([
    ['theoryMock', 85],
    ['caseMock', 39],
  ]);

  expect(lastMock).toMatchObject({ kind: 'caseMock', score: 39 });
});

test("draws the trend from the last mock's kind alone", async () => {
  const { trendScores } = await loadOverviewAfterMocks([
    ['theoryMock', 80],
    ['caseMock', 39],
    ['theoryMock', 85],
  ]);

  expect(trendScores).toEqual([80, 85]);
});

test('titles a selection of questions without saying who chose it', async () => {
  const { content, device, storage } = await createPlanLearner();
  const questionIds = content.theoryQuestions.slice(0, 3).map(({ id }) => id);
  await startQuiz({ kind: 'customPractice', questionIds }, storage, device.services);

  const { runningAttempt } = await loadHomeOverview(storage);

  expect(runningAttempt && getAttemptTitle(runningAttempt, content)).toBe('Practice round');
});
