import { WRITE_DELAY_MS } from '@/services/sync/syncScheduler';

import { expect, test } from './support/fixtures';
import { PREVIEW_URL } from './support/ports';

const SCREEN_PATHS = [
  '/hazard',
  '/cases/day-trip-to-bath',
  '/study/how-the-tests-work',
  '/progress',
  '/search',
  '/more',
  '/about',
];

test('with no account or purchase, the app requests only its own bundled files', async ({
  app,
  context,
}) => {
  const outsideUrls = [];
  context.on('request', (request) => {
    const url = request.url();
    if (/^(https?|wss?):/.test(url) && !url.startsWith(PREVIEW_URL)) outsideUrls.push(url);
  });

  await app.page.clock.install();
  await app.open();
  await app.tap('Try free questions');
  await app.answerQuestions({ count: 2, correctCount: 1 });
  await app.tap('Close');
  await app.startTheoryMock();
  await app.answerQuestion({ isCorrect: true });
  await app.submitMock({ hasUnanswered: true });
  await context.setOffline(true);
  await context.setOffline(false);
  // A signed-in app would sync by now.
  await app.page.clock.fastForward(2 * WRITE_DELAY_MS);
  await app.waitForWrites();
  for (const path of SCREEN_PATHS) await app.open(path);
  expect(outsideUrls).toEqual([]);

  // The Purchase sheet asks for a price, which shows that the listener would have seen a request.
  await app.open('/cases');
  await app.choose('Mock tests');
  await app.tap(/^Case mock 1 /);
  await expect.poll(() => outsideUrls).toContainEqual(expect.stringMatching(/\/prices$/));
});
