import { getAllQuestions } from './support/content';
import { expect, test } from './support/fixtures';

const findQuestion = async (bankId) =>
  (await getAllQuestions()).findLast((question) => question.bankId === bankId);

test('opens a question unanswered, and leaves a running attempt as it was', async ({
  app,
  page,
}) => {
  const question = await findQuestion('carrying-passengers');
  await app.open('/theory');
  await app.tap(/^Carrying passengers/);
  await app.answerQuestions({ count: 2, correctCount: 2 });
  await app.tap('Close');

  await app.tap('Search');
  await page.getByRole('searchbox').fill(question.stem.slice(0, 80).toUpperCase());
  await page.getByRole('button', { name: question.stem }).click();
  expect((await app.getCurrentQuestion()).id).toBe(question.id);
  await expect(app.getText(/The answer is|^Correct$/)).toBeHidden();
  await app.answerQuestion({ isCorrect: false });
  await expect(app.getText(/The answer is/).first()).toBeVisible();

  await app.tap('Done');
  await app.tap('Back');
  await expect(app.getButton(/^Carrying passengers/)).toContainText('100%');
  await app.tap(/^Carrying passengers/);
  await expect(app.getText(/^2 of \d+$/)).toBeVisible();
});

test('hides a locked question, from search and from a link, until it is unlocked', async ({
  app,
  page,
}) => {
  const question = await findQuestion('braking-systems');
  await app.open(`/questions/${question.id}`);
  await expect(app.getText('This is part of Module 1')).toBeVisible();

  await app.tap('Back');
  await app.tap('Search');
  await page.getByRole('searchbox').fill(question.stem.slice(0, 80));
  await expect(app.getText(/^Nothing found|^All \d/)).toBeVisible();
  await expect(page.getByRole('button', { name: question.stem })).toBeHidden();
  await app.unlockModules();
  await expect(page.getByRole('button', { name: question.stem })).toBeVisible();
});
