import { test } from './fixtures';

test('custom practice', async ({ app, capture }) => {
  await app.open('/custom-practice');
  await capture('custom-practice-free');
  await app.choose('Bookmarked');
  await capture('custom-practice-empty');
  await app.unlockModules();
  await app.loadSampleProgress();
  await app.choose('Wrong');
  await capture('custom-practice');
  await app.tap('Clear all');
  await capture('custom-practice-no-topics');
});
