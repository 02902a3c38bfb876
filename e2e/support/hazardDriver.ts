import { expect, type Page } from '@playwright/test';

/** Drives the real video element of the hazard player. */
export function createHazardDriver(page: Page) {
  const video = page.locator('video');
  const clickSurface = page.getByRole('button', { name: 'Flag a hazard' });

  return {
    video,
    clickSurface,
    waitForPlayback: () => expect(clickSurface).toBeVisible(),
    getCurrentTime: () => video.evaluate((element: HTMLVideoElement) => element.currentTime),

    /** Plays to `timeSeconds` and stalls there for one click, so that its time is exact. */
    async clickAt(timeSeconds: number) {
      await video.evaluate(async (element: HTMLVideoElement, targetSeconds) => {
        while (element.currentTime < targetSeconds) await new Promise(requestAnimationFrame);
        element.pause();
        element.currentTime = targetSeconds;
      }, timeSeconds);
      await page.mouse.click(200, 150);
      await video.evaluate((element: HTMLVideoElement) => element.play());
    },

    /** Seeks the element, which the app's own controls cannot do. */
    seekTo: (timeSeconds: number) =>
      video.evaluate((element: HTMLVideoElement, targetSeconds) => {
        element.currentTime = targetSeconds;
      }, timeSeconds),

    seekToEnd: () =>
      video.evaluate(async (element: HTMLVideoElement) => {
        while (Number.isNaN(element.duration)) await new Promise(requestAnimationFrame);
        element.currentTime = element.duration - 0.1;
      }),
  };
}
