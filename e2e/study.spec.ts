import path from 'node:path';

import { content } from './support/content';
import { expect, test } from './support/fixtures';
import { PREVIEW_URL } from './support/ports';

const TOPIC_ID = 'how-the-tests-work';

const getSpeechState = (page) => page.evaluate(() => window.fakeSpeech.state);

/** Cuts the network. The exported files stay readable, as an installed app's own files do. */
async function goOffline(context) {
  await context.route(`${PREVIEW_URL}/assets/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({ path: path.join('dev/dist', decodeURIComponent(pathname)) });
  });
  await context.setOffline(true);
}

test("acceptance 12: plays a topic's video from the app's own files while offline", async ({
  app,
  page,
  context,
}) => {
  const { video } = await content.getStudyTopic(TOPIC_ID);
  await app.open('/study');
  await goOffline(context);
  await app.tap(/^How the tests work/);
  await app.tap('Play video');

  const getPlayback = () =>
    page.locator('video').evaluate((element) => ({
      seconds: element.currentTime,
      durationMs: element.duration * 1000,
      decodedFrameCount: element.getVideoPlaybackQuality().totalVideoFrames,
      source: element.currentSrc,
      isOnline: navigator.onLine,
    }));
  await expect.poll(async () => (await getPlayback()).seconds).toBeGreaterThan(1);

  const playback = await getPlayback();
  expect(playback.isOnline).toBe(false);
  expect(playback.source).toContain(`/explainers/${TOPIC_ID}.`);
  expect(playback.durationMs).toBeCloseTo(video.durationMs, -3);
  expect(playback.decodedFrameCount).toBeGreaterThan(0);
});

test('reads the captions aloud, and stops the video and voice on leaving', async ({
  app,
  page,
}) => {
  const { video } = await content.getStudyTopic(TOPIC_ID);
  await app.open(`/study/${TOPIC_ID}`);
  await app.unlockModules();
  await app.tap('Play video');
  await expect.poll(async () => (await getSpeechState(page)).current).not.toBeNull();
  expect((await getSpeechState(page)).spoken[0].text).toContain(
    video.captions[0].text.slice(0, 20),
  );

  await app.tap('Practise this topic');
  await expect(app.getText(/^1 of \d+$/)).toBeVisible();
  await expect(page.locator('video')).toHaveJSProperty('paused', true);
  await expect.poll(async () => (await getSpeechState(page)).current).toBeNull();
});

test('marks a topic as read at its end, and moves on to the next', async ({ app, page }) => {
  await app.open('/study');
  await app.tap(/^How the tests work/);
  const readMark = page.getByRole('checkbox', { name: "I've read this topic" });
  await readMark.scrollIntoViewIfNeeded();
  await expect(readMark).toBeChecked();

  await app.tap(/^Next: /);
  await expect(app.getText('Topic 2 of 32')).toBeVisible();
  await app.relaunch('/study');
  await expect(app.getText('Next stop · 1 of 32 read')).toBeVisible();
});

test('offers Module 1 for practice of a locked topic', async ({ app }) => {
  await app.open('/study/tachographs');
  await app.tap('Practise this topic');
  await expect(app.getSheet(/Module 1/)).toBeVisible();
});
