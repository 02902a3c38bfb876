import { test } from './fixtures';

test('useful information', async ({ app, page, context, capture }) => {
  await app.open('/information');
  await capture('information');
  await app.tap(/Licence checklist/);
  const checkboxes = page.getByRole('checkbox');
  for (let index = 0; index < 3; index++) await checkboxes.nth(index).click();
  await capture('information-checklist');

  await app.tap('Read the guide');
  await capture('information-guide');
  await context.setOffline(true);
  await page.getByRole('link', { name: 'the official booking service' }).click();
  await capture('information-needs-internet');
  await context.setOffline(false);

  await app.tap('Back');
  for (let index = 11; index >= 3; index--) await checkboxes.nth(index).click();
  await app.getText('You made it').scrollIntoViewIfNeeded();
  await capture('information-checklist-done');
  await app.open('/contact');
  await capture('information-contact');
});

test('road signs', async ({ app, page, capture }) => {
  await app.open('/signs');
  await capture('signs');
  await app.choose('Motorways');
  await capture('signs-category');
  await page.getByRole('searchbox').fill('bridge');
  await capture('signs-search');
  await app.tap(/^Low bridge ahead/);
  await capture('signs-sheet');
  await app.tap('Close');
  await page.getByRole('searchbox').fill('zzz');
  await capture('signs-empty');
});
