import { expect, test } from './support/fixtures';
import { finishPractice } from './support/revisionDriver';

test('a trial learner sees the free topic, and no estimate', async ({ app }) => {
  await app.open();
  await app.tap('Try free questions');
  await app.answerQuestions({ count: 4, correctCount: 3 });
  await finishPractice(app);
  await app.relaunch('/more');
  await app.tap('Progress');

  await expect(app.getText('Not enough answers yet')).toBeVisible();
  await expect(app.getButton(/seen/)).toHaveText([
    /Carrying passengers.*4 of \d+ seen.*Latest 75%.*All time 75%/,
  ]);
});

test('a history gives an estimated range and charts against the pass marks', async ({
  app,
  page,
}) => {
  await app.open('/progress');
  await app.unlockModules();
  await app.loadSampleProgress();

  await expect(app.getText(/^\d\d to \d\d$/)).toBeVisible();
  await expect(
    page.getByRole('img', { name: /^Mock scores out of 100.*Pass mark 85/ }),
  ).toBeVisible();
  await expect(app.getButton(/seen/)).toHaveCount(14);

  await app.choose('Case studies');
  await expect(
    page.getByRole('img', { name: /^Mock scores out of 50.*Pass mark 40/ }),
  ).toBeVisible();
});
