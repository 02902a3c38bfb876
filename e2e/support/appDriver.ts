import { expect } from '@playwright/test';

import { getOptionLetter, getOptionText } from '@/domain/content/question';

import { getAllQuestions } from './content';

/** The actions that most tests share, on one device's page. */
export function createAppDriver(page) {
  const getButton = (name) => page.getByRole('button', { name, exact: typeof name === 'string' });
  const getText = (text) => page.getByText(text).filter({ visible: true });

  const app = {
    page,
    getButton,
    getText,
    getSheet: (name) => page.getByRole('dialog', { name }),
    tap: (name) => getButton(name).click(),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    choose: (name) => page.getByRole('radio', { name }).click(),

    /** Loads `path` afresh, as when the app is killed and launched again. */
    async open(path = '/') {
      await page.goto(path);
      await expect(page.getByTestId('developer-menu-handle')).toBeVisible({ timeout: 30_000 });
    },

    async relaunch(path = '/') {
      await app.waitForWrites();
      await app.open(path);
    },

    /** Storage runs in a worker, which a reload would stop in the middle of a write. */
    waitForWrites: () => page.waitForTimeout(500),

    async runDeveloperAction(name) {
      await app.tap('Developer menu');
      await app.tap(name);
      await expect(app.getSheet('Developer menu')).toBeHidden({ timeout: 60_000 });
    },

    unlockModules: () => app.runDeveloperAction('Unlock both modules'),
    loadSampleProgress: () => app.runDeveloperAction('Load sample progress'),

    async getCurrentQuestion() {
      const group = page.getByRole('radiogroup', { name: 'Answers' });
      const scenarioButton = getButton('Go to the question');
      await group.or(scenarioButton).waitFor();
      if (await scenarioButton.isVisible()) await scenarioButton.click();
      const shown = await group.evaluate((element) => ({
        text: element.parentElement.innerText,
        labels: [...element.children].map((option) => option.ariaLabel),
      }));
      return (await getAllQuestions()).find(
        ({ stem, options }) =>
          shown.text.startsWith(stem) &&
          options.every((option, index) => shown.labels[index].includes(getOptionText(option))),
      );
    },

    async answerQuestion({ isCorrect }) {
      const question = await app.getCurrentQuestion();
      const optionIndex = (question.correctIndex + (isCorrect ? 0 : 1)) % 4;
      await app.choose(new RegExp(`^${getOptionLetter(optionIndex)}\\. `));
      return question;
    },

    /** Answers `count` questions in a row, the first `correctCount` of them rightly. */
    async answerQuestions({ count, correctCount }) {
      for (let index = 0; index < count; index++) {
        if (index > 0) await app.tap('Next');
        await app.answerQuestion({ isCorrect: index < correctCount });
      }
    },

    async startTheoryMock() {
      await app.openTab('Theory');
      await app.tap('Start mock test');
      await app.tap('Start the clock');
      await expect(getText('Question 1 of 100')).toBeVisible();
    },

    async submitMock({ hasUnanswered = false } = {}) {
      await app.tap('Review answers');
      await app.tap('Submit test');
      if (hasUnanswered) await app.tap('Submit anyway');
    },
  };
  return app;
}
