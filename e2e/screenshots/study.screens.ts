import { test } from './fixtures';

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

test('study topics', async ({ app, page, capture }) => {
  await app.open('/study');
  await capture('study-list');
  await app.tap(/^How the tests work/);
  await capture('study-topic');
  await app.tap('Play video');
  await page.locator('video').evaluate((video) => (video.currentTime = 14));
  await capture('study-video');
  await page.locator('video').dispatchEvent('error');
  await app.getText("This video wouldn't play").scrollIntoViewIfNeeded();
  await capture('study-video-error');
  await app.tap('Transcript');
  await scrollToTop(app.getButton('Transcript'));
  await capture('study-transcript');
  await app.tap(/^Next: Medicals/);
  await scrollToTop(app.getText('High blood pressure').first());
  await page.mouse.wheel(0, -150);
  await capture('study-table');
  await scrollToTop(app.getText('Sources'));
  await capture('study-topic-end');
  await app.tap('Back');
  await capture('study-list-progress');

  await app.open('/study/assimilated-driving-and-breaks');
  await scrollToTop(app.getButton(/^Enlarge picture/).first());
  await capture('study-picture');
  await scrollToTop(app.getText(/^Example\./));
  await capture('study-call-out');
});
