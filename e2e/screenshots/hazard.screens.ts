import { test } from './fixtures';
import { createHazardDriver } from '../support/hazardDriver';

// Each test waits through countdowns and real playback.
test.slow();

test('the free hazard clip', async ({ app, page, capture, viewport }) => {
  if (!viewport) throw new Error('The project must set a viewport');
  const hazard = createHazardDriver(page);
  const { width, height } = viewport;
  const landscape = { width: Math.max(width, height), height: Math.min(width, height) };

  await app.open('/hazard');
  await capture('hazard-trial');
  await app.tap(/^Clip 1,/);
  await capture('hazard-tutorial');

  await page.setViewportSize(landscape);
  await app.tap('Start clip');
  await capture('hazard-player-countdown');
  await hazard.waitForPlayback();
  await hazard.video.evaluate((element: HTMLVideoElement) => element.pause());
  await app.getButton('Restart clip').waitFor();
  await capture('hazard-player-interrupted');
  await app.tap('Restart clip');
  await hazard.waitForPlayback();
  await hazard.clickAt(2);
  await hazard.seekTo(11);
  await hazard.clickAt(11.2);
  await capture('hazard-player');

  await page.setViewportSize(viewport);
  if (await hazard.clickSurface.isVisible()) await hazard.seekToEnd();
  await app.getText('Well spotted').waitFor();
  await capture('hazard-result');
  await app.getButton('Watch it develop').scrollIntoViewIfNeeded();
  await capture('hazard-result-explanation');

  await app.tap('Try again');
  await hazard.waitForPlayback();
  for (let index = 0; index < 12; index++) await page.mouse.click(200, 150);
  await hazard.seekToEnd();
  await app.getText('Clicking pattern detected').waitFor();
  await capture('hazard-result-pattern');
});

test('hazard mocks', async ({ app, page, capture }) => {
  const hazard = createHazardDriver(page);
  await app.open('/hazard');
  await app.unlockModules();
  await app.runDeveloperAction('Load hazard attempts');
  await capture('hazard-scores');
  await app.tap(/^Past mocks/);
  await capture('hazard-past-mocks');
  await app
    .getButton(/^\d+\/\d+/)
    .first()
    .click();
  await capture('hazard-mock-result');
  await app.getButton(/\/5$/).last().scrollIntoViewIfNeeded();
  await capture('hazard-mock-clips');
  await app.tap(/Two hazards/);
  await capture('hazard-mock-review');

  await app.open('/progress');
  await app.choose(/^Hazard/);
  await app.getButton(/^Country lane, first score/).scrollIntoViewIfNeeded();
  await capture('hazard-clip-scores');

  await app.open('/hazard/mock');
  await capture('hazard-mock-start');
  await app.tap('Start mock');
  await hazard.waitForPlayback();
  await hazard.seekToEnd();
  await app.getText('Clip 2 of 19').waitFor();
  await app.tap('Close');
  await app.openTab('Hazard');
  await app.tap('Resume hazard mock');
  await capture('hazard-mock-paused');
});
