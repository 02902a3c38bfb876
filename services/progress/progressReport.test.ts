import { createPlanLearner } from '@/dev/testing/planLearner';

import { loadCaseProgress, loadTheoryProgress } from './progressReport';

test('does not raise the estimate when questions just seen are answered again', async () => {
  const learner = await createPlanLearner({ accuracy: 0.6 });
  const questions = learner.content.theoryQuestions.slice(0, 200);
  await learner.answerQuestions(questions);
  const { estimate } = await loadTheoryProgress(learner.storage);

  learner.advanceDays(1);
  await learner.answerQuestions(questions, { isCorrect: true });

  expect(estimate.status).toBe('ready');
  expect((await loadTheoryProgress(learner.storage)).estimate).toEqual(estimate);
});

test('reports the latest answers beside the lifetime percentage', async () => {
  const learner = await createPlanLearner();
  const questions = learner.content.theoryQuestions.slice(0, 10);
  await learner.answerQuestions(questions, { isCorrect: false });
  await learner.answerQuestions(questions, { isCorrect: true });

  const [topic] = (await loadTheoryProgress(learner.storage)).topics;

  expect(topic).toMatchObject({
    lifetimePercentage: 50,
    coverage: { seenCount: 10, correctCount: 10 },
  });
});

test('counts only the free bank and the free case during the trial', async () => {
  const learner = await createPlanLearner({ ownedModules: [] });
  await learner.answerQuestions(learner.content.theoryQuestions, { kind: 'theoryMock' });

  const { topics, estimate } = await loadTheoryProgress(learner.storage);
  const { subjects } = await loadCaseProgress(learner.storage);

  expect(topics.map(({ bank }) => bank.freeTrial)).toEqual([true]);
  expect(estimate).toMatchObject({ status: 'insufficientData', triedTopicCount: 1 });
  expect(subjects).toHaveLength(1);
});
