import { expect, test } from './support/fixtures';

test('finds a road sign by category and by search, with its meaning', async ({ app, page }) => {
  await app.open('/more');
  await app.tap('Road signs');
  await expect(app.getButton(/^Height limit/)).toBeVisible();

  await app.choose('Motorways');
  await expect(page.getByRole('heading', { name: 'Motorways' })).toBeVisible();
  await expect(app.getButton(/^Height limit/)).toBeHidden();

  await page.getByRole('searchbox').fill('BRIDGE low');
  await app.tap(/^Low bridge ahead/);
  await expect(app.getSheet('Low bridge ahead')).toContainText('height limit');
});
