import { test } from './fixtures';

test('the free case study', async ({ app, capture }) => {
  await app.open('/cases');
  await capture('cases-trial');
  await app.tap(/Free · 6 questions/);
  await app.tap('Read scenario aloud');
  await capture('case-scenario-reading');
  await app.tap('Start questions');
  await capture('case-question');
  await app.answerQuestion({ isCorrect: false });
  await capture('case-wrong');
  await app.tap('Explain the other options');
  await app.getButton('Report a problem').scrollIntoViewIfNeeded();
  await capture('case-all-notes');
  await app.open('/case-mocks/1');
  await capture('case-mock-locked');
});

test('case mocks', async ({ app, capture }) => {
  await app.open('/cases');
  await app.unlockModules();
  await app.loadSampleProgress();
  await capture('cases-progress');
  await app.choose('Mock tests');
  await capture('case-mocks');
  await app.tap(/^Case mock 1 /);
  await capture('case-mock-start');
  await app.tap('Start mock');
  await capture('case-mock-scenario');
  await app.answerQuestions({ count: 3, correctCount: 2 });
  await capture('case-mock-question');
  await app.submitMock({ hasUnanswered: true });
  await capture('case-mock-result');
});

test.describe('with no voice', () => {
  test.use({ hasVoice: false });

  test('the scenario', async ({ app, capture }) => {
    await app.open('/cases/day-trip-to-bath');
    await app.getText("Read-aloud isn't available").scrollIntoViewIfNeeded();
    await capture('case-no-voice');
  });
});
