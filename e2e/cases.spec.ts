import { content } from './support/content';
import { expect, test } from './support/fixtures';

const FREE_CASE_ID = 'day-trip-to-bath';

const getSpeechState = (page) =>
  page.evaluate(() => ({
    spoken: window.fakeSpeech.state.spoken,
    isSpeaking: window.fakeSpeech.state.current !== null,
  }));

for (const [correctCount, verdict] of [
  [39, 'Fail'],
  [40, 'Pass'],
]) {
  test(`acceptance 7: case mock 1 with ${correctCount} right is a ${verdict}`, async ({
    app,
    page,
  }) => {
    test.slow();
    await app.open('/case-mocks/1');
    await app.unlockModules();
    await app.tap('Start mock');
    await app.answerQuestions({ count: correctCount, correctCount });
    await app.submitMock({ hasUnanswered: true });

    await expect(page.getByRole('img', { name: `${correctCount}/50 ${verdict}` })).toBeVisible();
  });
}

test('acceptance 8: the scenario is read aloud until the screen is left', async ({ app, page }) => {
  const scenario = (await content.getScenarios([FREE_CASE_ID]))[FREE_CASE_ID];
  await app.open(`/cases/${FREE_CASE_ID}`);
  await app.tap('Read scenario aloud');
  await expect(page.getByTestId('spoken-segment')).toBeVisible();
  const { spoken } = await getSpeechState(page);
  expect(scenario.startsWith(spoken[0].text)).toBe(true);

  await app.tap('Back');
  await expect.poll(async () => (await getSpeechState(page)).isSpeaking).toBe(false);
});

test("an answer shows the chosen option's note, and the others on request", async ({ app }) => {
  await app.open(`/cases/${FREE_CASE_ID}`);
  await app.tap('Start questions');
  const { correctIndex, optionNotes } = await app.answerQuestion({ isCorrect: false });
  const otherNote = app.getText(optionNotes[(correctIndex + 2) % 4]);
  await expect(app.getText(optionNotes[(correctIndex + 1) % 4])).toBeVisible();
  await expect(otherNote).toBeHidden();

  await app.tap('Explain the other options');
  await expect(otherNote).toBeVisible();
});

test('a mock question is read aloud at the rate chosen in Settings', async ({ app, page }) => {
  await app.open('/settings');
  await app.tap('Decrease speech rate');
  await app.tap('Back');
  await app.startTheoryMock();
  await app.tap('Read question aloud');
  await page.evaluate(() => window.fakeSpeech.finishUtterance());

  await expect
    .poll(async () => (await getSpeechState(page)).spoken[1])
    .toEqual({ text: expect.stringMatching(/^A: /), rate: 0.9 });
});

test.describe('with no voice', () => {
  test.use({ hasVoice: false });

  test('the scenario says so and has no speaker button', async ({ app }) => {
    await app.open(`/cases/${FREE_CASE_ID}`);

    await expect(app.getText("Read-aloud isn't available on this device")).toBeVisible();
    await expect(app.getButton('Read scenario aloud')).toBeHidden();
  });
});
