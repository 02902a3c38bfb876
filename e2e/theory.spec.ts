import { millisecondsInMinute } from 'date-fns/constants';

import { expect, test } from './support/fixtures';

test('acceptance 1: offline, the free bank marks an answer and explains it', async ({
  app,
  context,
}) => {
  await app.open();
  await context.setOffline(true);
  await app.tap('Try free questions');
  const question = await app.answerQuestion({ isCorrect: false });

  await expect(app.getText(/^Not quite\. The answer is/)).toBeVisible();
  await expect(app.getText(question.explanation)).toBeVisible();
});

test('acceptance 2: a fourth mock opens the Module 1 purchase', async ({ app }) => {
  await app.open();
  for (const freeCount of [2, 1, 0]) {
    await app.startTheoryMock();
    await app.tap('Close');
    await app.tap('Abandon test');
    await expect(app.getText(`${freeCount} of 3 free left`)).toBeVisible();
  }
  await app.tap('Start mock test');

  await expect(app.getSheet('Unlock Module 1')).toBeVisible();
});

test('acceptance 3: 85 right is a pass, with a breakdown by topic', async ({ app, page }) => {
  test.slow();
  await app.open();
  await app.startTheoryMock();
  await app.answerQuestions({ count: 85, correctCount: 85 });
  await app.submitMock({ hasUnanswered: true });

  await expect(page.getByRole('img', { name: '85/100 Pass' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'By topic' })).toBeVisible();
  await expect(app.getText(/^The road$/)).toBeVisible();
});

test('acceptance 4: 7 right of 10 shows 70% and is a weak topic', async ({ app, page }) => {
  await app.open('/theory');
  await app.tap(/^Carrying passengers/);
  await app.answerQuestions({ count: 10, correctCount: 7 });
  await app.tap('Close');
  await expect(app.getButton(/^Carrying passengers 70%/)).toBeVisible();

  await app.openTab('Home');
  await expect(page.getByRole('heading', { name: 'Weak topics' })).toBeVisible();
  await expect(app.getButton(/^Carrying passengers 70%$/)).toBeVisible();
});

test('a mock resumes from Home after the app is killed', async ({ app, page }) => {
  await app.open();
  await app.startTheoryMock();
  await app.answerQuestions({ count: 3, correctCount: 3 });
  await page.getByRole('checkbox', { name: 'Flag for review' }).click();
  await app.relaunch();
  await app.tap(/^Continue Mock test Question 3 of 100/);

  await expect(page.getByRole('checkbox', { name: 'Flag for review' })).toBeChecked();
  await expect(page.getByRole('radio', { checked: true })).toBeVisible();
});

test('a mock submits itself when its time runs out', async ({ app, page }) => {
  await app.open();
  await app.startTheoryMock();
  await app.answerQuestion({ isCorrect: true });
  await page.clock.setSystemTime(Date.now() + 116 * millisecondsInMinute);

  await expect(page.getByRole('img', { name: '1/100 Fail' })).toBeVisible();
});

test('a result leads to the review of wrong answers and to practising them', async ({ app }) => {
  await app.open();
  await app.tap('Try free questions');
  await app.answerQuestions({ count: 3, correctCount: 2 });
  const mistake = await app.getCurrentQuestion();
  await app.tap('Finish');
  await app.tap('Review all');
  await app.choose('Wrong 1');
  await app.tap(/Question 3 · Wrong/);
  await expect(app.getText(mistake.explanation)).toBeVisible();

  await app.tap('Done');
  await app.tap('Back');
  await app.tap('Practise 1 mistake');
  expect(await app.getCurrentQuestion()).toEqual(mistake);
});

test('a bookmark is kept after a relaunch', async ({ app }) => {
  await app.open();
  await app.tap('Try free questions');
  await app.tap('Bookmark this question');
  await app.relaunch();
  await app.tap(/^Continue/);

  await expect(app.getButton('Remove bookmark')).toBeVisible();
});

test('resetting progress keeps the count of free mocks', async ({ app }) => {
  await app.open();
  await app.startTheoryMock();
  await app.relaunch('/settings');
  await app.tap(/^Reset progress Start/);
  await app.tap('Reset progress');
  await expect(app.getText('Your progress has been reset')).toBeVisible();
  await app.tap('Back');
  await expect(app.getText('Start with a study topic or a free question bank')).toBeVisible();

  await app.openTab('Theory');
  await expect(app.getText('2 of 3 free left')).toBeVisible();
});

test('an unknown id in a link opens the not-found screen', async ({ app }) => {
  for (const path of ['/quiz/unknown', '/cases/unknown', '/no-such-screen']) {
    await app.open(path);
    await expect(app.getText("We couldn't find that")).toBeVisible();
  }
});
