import { expect, test } from './support/fixtures';
import { chooseTestDate, finishPractice, relaunchOnDay, setDay } from './support/revisionDriver';

test.beforeEach(({ app }) => setDay(app, 0));

test('a test date gives a countdown that follows the calendar', async ({ app }) => {
  await app.open();
  await app.tap(/^Booked your test/);
  await chooseTestDate(app, 'Theory test', 'Friday 29 January 2027');

  await relaunchOnDay(app, 0);
  await expect(app.getText('Theory test in 18 days')).toBeVisible();
  await relaunchOnDay(app, 18);
  await expect(app.getText('Theory test today')).toBeVisible();
  await relaunchOnDay(app, 19);
  await expect(app.getButton(/^Booked another test/)).toBeVisible();
});

test('the countdown changes at midnight on the night after the clocks go forward', async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime(new Date('2027-03-28T23:50+01:00'));
  await app.open('/plan/dates');
  await chooseTestDate(app, 'Theory test', 'Tuesday 30 March 2027');
  await app.tap('Back');
  await expect(app.getText('Theory test in 2 days')).toBeVisible();

  await page.clock.fastForward('11:00');

  await expect(app.getText('Theory test tomorrow')).toBeVisible();
});

test('an item opens with one tap and ticks itself off, and the others stay', async ({ app }) => {
  await app.open();
  await app.tap('Try free questions');
  await app.answerQuestion({ isCorrect: false });
  await finishPractice(app);
  await relaunchOnDay(app, 1, '/plan/dates');
  await chooseTestDate(app, 'Theory test', 'Friday 29 January 2027');
  await app.tap("See today's plan");
  const studyItemText = await app.getButton(/^Read \d+ study topic/).innerText();

  await app.tap(/^Review 1 question/);
  await app.answerQuestion({ isCorrect: true });
  await app.tap('Finish');
  await app.tap('Done');

  await expect(app.getText(/^1 of 2 done/)).toBeVisible();
  await expect(app.getButton(/^Read \d+ study topic/)).toHaveText(studyItemText, {
    useInnerText: true,
  });
});

test('Home opens the first study topic of a new plan', async ({ app, page }) => {
  await app.open('/plan/dates');
  await chooseTestDate(app, 'Theory test', 'Friday 29 January 2027');
  await app.tap('Back');

  await app.tap(/^Read \d+ study topic/);

  await expect(page).toHaveURL(/how-the-tests-work/);
});

test('too few minutes are reported until the learner adds more', async ({ app }) => {
  await app.open('/plan/dates');
  await app.unlockModules();
  await chooseTestDate(app, 'Theory test', 'Monday 25 January 2027');
  await expect(app.getText(/^45 min a day won't cover everything/)).toBeVisible();

  await app.tap('Increase time each day');
  await app.tap('Increase time each day');

  await expect(app.getText(/^1 h 15 min a day should cover everything/)).toBeVisible();
});
