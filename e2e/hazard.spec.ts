import { expect, test } from './support/fixtures';
import { createHazardDriver } from './support/hazardDriver';

const CLIP_END_TIMEOUT_MS = 60_000;

test.describe('the free clip', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open('/hazard');
    await app.tap(/^Clip 1,/);
    await app.tap('Start clip');
    await createHazardDriver(page).waitForPlayback();
  });

  test('acceptance 5: a click at 11.2 s scores 4, and the review shows it', async ({
    app,
    page,
  }) => {
    const hazard = createHazardDriver(page);
    await hazard.clickAt(11.2);
    await expect(page.getByRole('img', { name: '1 flag' })).toBeVisible();
    await expect(page.getByRole('img', { name: 'Score 4 out of 5' })).toBeVisible({
      timeout: CLIP_END_TIMEOUT_MS,
    });
    await expect(app.getText('Scoring window 10.0 s to 15.0 s')).toBeVisible();
    await expect(app.getText('You tapped at 11.2 s')).toBeVisible();
    await expect(page.getByTestId('hazard-ring')).toHaveCSS('opacity', '1');

    const bands = await page.getByTestId('scoring-bands').boundingBox();
    const flag = await page.getByTestId('click-flag').boundingBox();
    if (!bands || !flag) throw new Error('The scoring bands or the click flag are not visible');
    expect((flag.x - bands.x) / bands.width).toBeCloseTo(1.2 / 5, 1);

    await page.mouse.move(bands.x, bands.y + 10);
    await page.mouse.down();
    await page.mouse.move(bands.x + bands.width * 0.7, bands.y + 10, { steps: 5 });
    await page.mouse.up();
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /scores 2$/);
    await expect.poll(hazard.getCurrentTime).toBeCloseTo(13.5, 0);

    await app.tap('Back');
    await expect(app.getButton(/^Clip 1,.*Best score 4 out of 5/)).toBeVisible();
  });

  test('acceptance 6: twelve clicks score 0', async ({ app, page }) => {
    for (let index = 0; index < 12; index++) await page.mouse.click(200, 150);
    await expect(page.getByRole('img', { name: '12 flags' })).toBeVisible();
    await expect(page.getByRole('img', { name: 'Score 0 out of 5' })).toBeVisible({
      timeout: CLIP_END_TIMEOUT_MS,
    });
    await expect(app.getText('Clicking pattern detected')).toBeVisible();
  });
});

test('a link to a locked clip does not play it', async ({ app, page }) => {
  await app.open('/hazard/clips/clip-02');
  await expect(app.getButton('Unlock Module 1')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});

test('a mock resumes at the next clip after a relaunch', async ({ app, page }) => {
  const hazard = createHazardDriver(page);
  await app.open('/hazard');
  await app.unlockModules();
  await app.tap('Start hazard mock');
  await app.tap('Start mock');
  await hazard.waitForPlayback();
  await hazard.seekToEnd();
  await expect(app.getText('Clip 2 of 19')).toBeVisible();

  await app.relaunch('/hazard');
  await app.tap('Resume hazard mock');
  await app.tap('Carry on');
  await hazard.waitForPlayback();
  await hazard.seekToEnd();
  await expect(app.getText('Clip 3 of 19')).toBeVisible();
});
