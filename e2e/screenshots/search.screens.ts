import { test } from './fixtures';

test('search', async ({ app, page, capture }) => {
  await app.open('/search');
  await capture('search');
  await page.getByRole('searchbox').fill('zzz');
  await app.getText('Nothing found').waitFor();
  await capture('search-empty');
  await app.unlockModules();
  await app.tap('Wheelchair');
  await app.getText(/^All \d/).waitFor();
  await capture('search-results');
  await app.choose(/^Questions/);
  await app
    .getButton(/Question · /)
    .first()
    .click();
  await capture('search-question');
  await app.answerQuestion({ isCorrect: true });
  await capture('search-question-answered');
});
