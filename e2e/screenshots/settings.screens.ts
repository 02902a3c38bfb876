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

test('a failed save', async ({ app, page, capture }) => {
  await app.open('/settings');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await page.getByRole('switch', { name: 'Haptics' }).click();
  await app.getText("We couldn't save that").waitFor();
  await capture('save-failed');
});

test('errors', async ({ app, capture }) => {
  await app.open('/results/unknown');
  await capture('not-found');
  await app.runDeveloperAction('Crash the app');
  await capture('error');
});
