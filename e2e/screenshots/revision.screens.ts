import { expect, test } from './fixtures';
import { chooseTestDate, finishPractice, relaunchOnDay, setDay } from '../support/revisionDriver';

const scrollTo = (app, text) =>
  app
    .getText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());

test.beforeEach(({ app }) => setDay(app, 0));

test('Progress', async ({ app, capture }) => {
  await app.open('/progress');
  await capture('progress-trial');
  await app.unlockModules();
  await capture('progress-empty');
  await app.loadSampleProgress();
  await expect(app.getText(/^\d+ to \d+$/)).toBeVisible();
  await capture('progress-theory');
  await scrollTo(app, 'By topic');
  await capture('progress-topics');
  await app.choose('Hazard');
  await capture('progress-hazard-empty');
  await app.runDeveloperAction('Load hazard attempts');
  await capture('progress-hazard');
  await app.choose('Case studies');
  await capture('progress-cases');
});

test('the daily plan', async ({ app, capture }) => {
  await app.open('/plan');
  await capture('plan-no-date');
  await app.tap('Add a test date');
  await chooseTestDate(app, 'Theory test', 'Friday 29 January 2027');
  await app.tap(/^Theory test/);
  await capture('plan-calendar');
  await app.tap('Close');
  await chooseTestDate(app, 'Hazard perception test', 'Friday 29 January 2027');
  await chooseTestDate(app, 'Case studies test', 'Saturday 30 January 2027');
  await app.tap("See today's plan");
  await capture('plan-trial');
  await app.tap('Back');
  await capture('plan-home-first-use');

  await app.unlockModules();
  await app.loadSampleProgress();
  await expect(app.getText('Review now')).toBeVisible();
  await capture('plan-home');
  await scrollTo(app, 'Due for review');
  await capture('plan-home-today');
  await app.tap(/^Today/);
  await capture('plan-today');
  await scrollTo(app, 'Dates and time');
  await capture('plan-mocks');
  await app.tap('Change dates and time');
  await capture('plan-dates');
  await scrollTo(app, 'Time each day');
  await capture('plan-minutes');
  await relaunchOnDay(app, 18, '/plan');
  await capture('plan-test-day');
});

test('a finished day', async ({ app, capture }) => {
  await app.open();
  await app.tap('Try free questions');
  await app.answerQuestion({ isCorrect: false });
  await finishPractice(app);
  await relaunchOnDay(app, 1, '/plan/dates');
  await chooseTestDate(app, 'Theory test', 'Tuesday 12 January 2027');
  await app.tap("See today's plan");
  await app.tap(/^Review 1 question/);
  await app.answerQuestion({ isCorrect: true });
  await app.tap('Finish');
  await app.tap('Done');
  await capture('plan-done');
  await app.tap('Back');
  await capture('plan-home-done');
});
