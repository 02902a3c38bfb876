import { screen } from '@testing-library/react-native';

import { createPlanLearner } from '@/dev/testing/planLearner';
import { renderApp } from '@/dev/testing/renderApp';
import { pressControl } from '@/dev/testing/userActions';
import { findCaseMock, getCaseQuestions } from '@/domain/content/contentIndex';

beforeEach(async () => {
  const { answerQuestions, content, device } = await createPlanLearner({ ownedModules: [2] });
  const questions = getCaseQuestions(content, findCaseMock(content, '1')?.caseIds ?? []);
  await answerQuestions(questions, { kind: 'caseMock', refId: '1' });
  await renderApp(device);
});

test('shows a case mock with its own pass mark, and opens its result', async () => {
  await screen.findByText('Pass mark 40');

  await pressControl(/Last case mock/);

  expect(await screen.findByText('Case mock 1 result')).toBeTruthy();
});

test('leads a learner who owns only Module 2 to the case studies', async () => {
  await pressControl(/Choose a case or a mock test/);

  expect(await screen.findByText('A day trip to Bath')).toBeTruthy();
});
