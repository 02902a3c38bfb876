import { test } from './fixtures';

test('More, Settings and About', async ({ app, capture }) => {
  await app.open('/more');
  await capture('more');
  await app.tap('Settings');
  await capture('settings');
  await app.tap(/^Reset progress/);
  await capture('settings-reset');
  await app.open('/about');
  await capture('about');
});

test('errors', async ({ app, capture }) => {
  await app.open('/results/unknown');
  await capture('not-found');
  await app.runDeveloperAction('Crash the app');
  await capture('error');
});
