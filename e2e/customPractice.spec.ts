import { expect, test } from './support/fixtures';

test('practises ten questions of one topic, then the wrong and bookmarked ones', async ({
  app,
  page,
}) => {
  await app.open('/theory');
  await app.tap(/^Custom practice/);
  await app.choose('Bookmarked');
  await expect(app.getText(/^No bookmarks/)).toBeVisible();
  await expect(app.getButton('No questions to start')).toBeDisabled();

  await app.choose('Unseen');
  await app.choose('10');
  await page.getByRole('checkbox', { name: /^Case studies/ }).click();
  await expect(app.getText('67 questions match')).toBeVisible();
  await app.tap('Start 10 questions');
  await expect(app.getText(/^1 of 10$/)).toBeVisible();
  await app.tap('Bookmark this question');
  const bookmarkedQuestion = await app.getCurrentQuestion();
  await app.answerQuestions({ count: 3, correctCount: 1 });
  await app.tap('Close');

  await expect(app.getText('64 questions match')).toBeVisible();
  await app.choose('Wrong');
  await expect(app.getButton('Start 2 questions')).toBeVisible();
  await app.choose('Bookmarked');
  await app.tap('Start 1 question');
  expect((await app.getCurrentQuestion()).id).toBe(bookmarkedQuestion.id);
});
