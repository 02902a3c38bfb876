import { millisecondsInMinute } from 'date-fns/constants';

import { test } from './fixtures';

test('first use and topic practice', async ({ app, capture }) => {
  await app.open();
  await capture('home-first-use');
  await app.openTab('Theory');
  await capture('theory-trial');
  await app.tap(/^Carrying passengers/);
  await capture('practice-question');
  await app.answerQuestion({ isCorrect: true });
  await capture('practice-correct');
  await app.tap('Next');
  await app.answerQuestion({ isCorrect: false });
  await capture('practice-wrong');
  await app.tap('Finish');
  await capture('practice-result');
});

test('picture questions', async ({ app, capture }) => {
  await app.open('/theory');
  await app.unlockModules();
  await app.tap(/^Road and traffic signs/);
  while (!(await app.getCurrentQuestion()).picture) await app.tap('Next');
  await capture('practice-picture');
  await app.tap(/^Enlarge picture/);
  await capture('practice-picture-enlarged');
  await app.getSheet('Picture').getByRole('button', { name: 'Close' }).click();
  await app.answerQuestion({ isCorrect: false });
  await capture('practice-picture-marked');
  while (typeof (await app.getCurrentQuestion()).options[0] === 'string') await app.tap('Next');
  await capture('practice-picture-options');
  await app.answerQuestion({ isCorrect: false });
  await capture('practice-picture-options-marked');
});

test('theory mock', async ({ app, capture }) => {
  await app.open('/theory/mock');
  await capture('mock-start');
  await app.tap('Start the clock');
  await app.answerQuestions({ count: 9, correctCount: 7 });
  await app.page.getByRole('checkbox', { name: 'Flag for review' }).click();
  await capture('mock-question');
  await app.tap('Close');
  await capture('mock-leave');
  await app.tap('Keep going');
  await app.tap('Review answers');
  await capture('mock-grid');
  await app.tap('Submit test');
  await capture('mock-unanswered-warning');
  await app.tap('Submit anyway');
  await capture('mock-result-fail');
  await app.tap('Review all');
  await capture('review-list');
  await app.tap(/Question 9 · Wrong/);
  await capture('review-question');
});

test('a mock that runs out of time', async ({ app, page, capture }) => {
  await app.open('/theory/past-mocks');
  await capture('past-mocks-empty');
  await app.tap('Start mock test');
  await app.tap('Start the clock');
  await app.answerQuestions({ count: 2, correctCount: 2 });
  await page.clock.setSystemTime(Date.now() + 111 * millisecondsInMinute);
  await page.getByRole('timer', { name: /^(0:)?0?3:/ }).waitFor();
  await capture('mock-last-minutes');

  await app.tap('Close');
  await app.tap('Leave and come back');
  await page.clock.setSystemTime(Date.now() + 240 * millisecondsInMinute);
  await app.relaunch();
  await app.getText('Expired while away').waitFor();
  await capture('home-mock-expired');
  await app.tap(/^Last mock/);
  await capture('mock-result-expired');
  await app.open('/theory/past-mocks');
  await capture('past-mocks-expired');
});

test('a learner with three weeks of progress', async ({ app, capture }) => {
  await app.open('/theory');
  await app.unlockModules();
  await app.loadSampleProgress();
  await capture('theory-progress');
  await app.tap(/^Braking systems/);
  await app.answerQuestions({ count: 3, correctCount: 3 });
  await app.tap('Close');
  await app.tap(/^Past mocks/);
  await capture('past-mocks');
  await app.tap('Back');
  await app.openTab('Home');
  await app.getText('Review now').waitFor();
  await capture('home-progress');
  await app.getButton(/^Module 2/).scrollIntoViewIfNeeded();
  await capture('home-progress-end');
  await app.tap(/^Last mock/);
  await capture('mock-result-pass');
});
