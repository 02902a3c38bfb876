import { expect, test } from './support/fixtures';
import { finishPractice, relaunchOnDay, setDay } from './support/revisionDriver';

test('a wrong answer is due the next day, and reviewing it clears it', async ({ app }) => {
  await setDay(app, 0);
  await app.open();
  await app.tap('Try free questions');
  await app.answerQuestion({ isCorrect: true });
  await app.tap('Next');
  const mistake = await app.answerQuestion({ isCorrect: false });
  await finishPractice(app);
  await relaunchOnDay(app, 0);
  await expect(app.getText('More tomorrow')).toBeVisible();

  await relaunchOnDay(app, 1);
  await app.tap(/^Due for review\s*1\s*Review now/);
  expect((await app.answerQuestion({ isCorrect: true })).id).toBe(mistake.id);
  await app.tap('Finish');
  await app.tap('Done');

  await expect(app.getText(/^More in \d days$/)).toBeVisible();
});

test('a backlog shows 60 reviews, in rounds of 20', async ({ app }) => {
  await app.open();
  await app.unlockModules();
  await app.loadSampleProgress();

  await app.tap(/^Due for review\s*60/);

  await expect(app.getText(/^1 of 20$/)).toBeVisible();
});

test('a case question is reviewed with its scenario', async ({ app }) => {
  await setDay(app, 0);
  await app.open('/cases/day-trip-to-bath');
  await app.tap('Start questions');
  await app.answerQuestion({ isCorrect: false });
  await finishPractice(app);

  await relaunchOnDay(app, 1);
  await app.tap(/^Due for review\s*1/);

  await expect(app.getText(/^1 of 1$/)).toBeVisible();
  await expect(app.getText('A day trip to Bath')).toBeVisible();
});
