import { expect, test } from './support/fixtures';

test('keeps checklist ticks after a relaunch, and shows the next step', async ({ app, page }) => {
  await app.open('/more');
  await app.tap('Useful information');
  await app.tap(/Licence checklist/);
  await page.getByRole('checkbox', { name: 'Check you can apply' }).click();
  await expect(app.getText('Next stop · 1 of 12 done')).toBeVisible();
  await app.tap('Mark as done');
  await expect(app.getText('Next stop · 2 of 12 done')).toBeVisible();

  await app.relaunch('/checklist');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await expect(app.getButton(/^Get your provisional licence/)).toHaveAttribute(
    'aria-expanded',
    'true',
  );
});

test('opens a guide offline, and says that its links need internet', async ({
  app,
  page,
  context,
}) => {
  await app.open('/information');
  await context.setOffline(true);
  await app.tap(/^Booking the theory tests/);
  await page.getByRole('link', { name: 'the official booking service' }).click();
  await expect(app.getText('Needs internet')).toBeVisible();
});
