import {
  buildCredentials,
  createAccount,
  getField,
  getResetCode,
  signIn,
  signOut,
  submitCredentials,
} from './support/account';
import { expect, test } from './support/fixtures';
import { API_URL } from './support/ports';

async function answerFreeQuestions(app, counts) {
  await app.openTab('Theory');
  await app.tap(/^Carrying passengers/);
  await app.answerQuestions(counts);
  await app.tap('Close');
}

test('acceptance 9: a second device shows the same statistics and mock results', async ({
  app,
  secondApp,
}) => {
  const apiRequests = [];
  app.page.on('request', (request) => {
    if (request.url().startsWith(API_URL)) apiRequests.push(request.url());
  });
  await app.open();
  await answerFreeQuestions(app, { count: 4, correctCount: 3 });
  await app.startTheoryMock();
  await app.answerQuestions({ count: 3, correctCount: 2 });
  await app.submitMock({ hasUnanswered: true });
  await expect(app.getButton('Review all')).toBeVisible();
  await app.relaunch('/theory');
  const topicText = await app.getButton(/^Carrying passengers.*%/).innerText();

  const credentials = buildCredentials();
  await app.openTab('More');
  await app.tap(/^Account/);
  await app.tap('Create account');
  expect(apiRequests, 'requests while signed out').toEqual([]);
  await submitCredentials(app, credentials, 'Create account');
  await expect(app.getText('Progress backed up')).toBeVisible();

  await secondApp.open();
  await signIn(secondApp, credentials);
  await secondApp.tap('Back');
  await secondApp.openTab('Theory');
  await expect(secondApp.getButton(/^Carrying passengers/)).toHaveText(topicText, {
    useInnerText: true,
  });
  await secondApp.openTab('Home');
  await secondApp.tap(/^Last mock 2 Fail/);
  await expect(secondApp.getButton('Review all')).toBeVisible();
});

test('a password reset signs this device in and the other out', async ({
  app,
  secondApp,
  request,
}) => {
  const { email, password } = await createAccount(request);
  await secondApp.open();
  await signIn(secondApp, { email, password });

  await app.open('/account');
  await app.tap('Sign in');
  await submitCredentials(app, { email, password: 'forgotten' });
  await expect(app.getText('Email or password is incorrect')).toBeVisible();
  await app.tap('Forgot password?');
  await app.tap('Send code');
  await expect(app.getText('Check your email')).toBeVisible();
  await getField(app, 'Code').fill(await getResetCode(request, email));
  await getField(app, 'New password').fill('single decker');
  await app.tap('Set new password');
  await expect(app.getText('Progress backed up')).toBeVisible();

  await secondApp.tap('Sync now');
  await expect(secondApp.getText("You've been signed out of sync")).toBeVisible();
  await secondApp.tap('Sign in again');
  await submitCredentials(secondApp, { email, password: 'single decker' });
  await expect(secondApp.getText('Progress backed up')).toBeVisible();
});

test('deleting the account needs DELETE, and keeps local progress', async ({ app, request }) => {
  const credentials = await createAccount(request);
  await app.open();
  await answerFreeQuestions(app, { count: 2, correctCount: 1 });
  await signIn(app, credentials);

  await app.tap(/^Delete account/);
  await getField(app, 'Type DELETE to confirm').fill('delete');
  await expect(app.getButton('Delete my account')).toBeDisabled();
  await getField(app, 'Type DELETE to confirm').fill('DELETE');
  await app.tap('Delete my account');
  await expect(app.getText('Take your progress with you')).toBeVisible();

  await app.tap('Sign in');
  await submitCredentials(app, credentials);
  await expect(app.getText('Email or password is incorrect')).toBeVisible();
  await app.relaunch('/theory');
  await expect(app.getButton(/^Carrying passengers/)).toContainText('50%');
});

test("the next person can decline the last one's progress", async ({ app, request }) => {
  await app.open();
  await answerFreeQuestions(app, { count: 2, correctCount: 1 });
  await signIn(app, await createAccount(request));
  await signOut(app);

  await app.tap('Sign in');
  await submitCredentials(app, await createAccount(request));
  await app.tap("Use this account's progress only");
  await expect(app.getText('Progress backed up')).toBeVisible();
  await app.relaunch('/theory');
  await expect(app.getButton(/^Carrying passengers/)).not.toContainText('%');
});

test('a request that hangs shows the offline message, and keeps what was typed', async ({
  app,
}) => {
  const credentials = buildCredentials();
  await app.page.route(`${API_URL}/**`, () => undefined);
  await app.open('/account/sign-in');
  await submitCredentials(app, credentials);
  await expect(app.getText("You're offline — try again when connected")).toBeVisible();
  await expect(getField(app, 'Password')).toHaveValue(credentials.password);
});

test('the focused field stays in view when the keyboard takes half the screen', async ({ app }) => {
  await app.open('/account/sign-up');
  await getField(app, 'Password').focus();
  await app.page.setViewportSize({ width: 320, height: 320 });
  await expect(getField(app, 'Password')).toBeInViewport({ ratio: 1 });
  await expect(app.getText('No more than 72 characters')).toBeInViewport();
  await expect(app.getButton('Create account')).toBeInViewport({ ratio: 1 });
});
