import { expect, test } from './fixtures';
import {
  createAccount,
  getField,
  getResetCode,
  signIn,
  signOut,
  submitCredentials,
} from '../support/account';
import { API_URL } from '../support/ports';

test('account forms', async ({ app, capture, request }) => {
  const credentials = await createAccount(request);
  await app.open('/account');
  await capture('account-signed-out');
  await app.tap('Create account');
  await submitCredentials(app, { email: 'sam@', password: 'bus' }, 'Create account');
  await capture('account-sign-up-invalid');
  await submitCredentials(app, credentials, 'Create account');
  await app.tap('Show password');
  await expect(app.getText('That email already has an account')).toBeVisible();
  await capture('account-sign-up-taken');
  await app.tap('Have an account? Sign in');
  await capture('account-sign-in');
  await app.tap('Forgot password?');
  await capture('account-forgot-password');
  await app.tap('Send code');
  await getField(app, 'Code').fill('482');
  await capture('account-reset-code');
  await getField(app, 'Code').fill(await getResetCode(request, credentials.email));
  await getField(app, 'New password').fill('single decker');
  await app.tap('Set new password');
  await app.tap(/^Delete account/);
  await getField(app, 'Type DELETE to confirm').fill('DELETE');
  await capture('account-delete');
});

test('sync states', async ({ app, capture, request }) => {
  const credentials = await createAccount(request);
  await app.open('/more');
  await capture('account-more-signed-out');
  await signIn(app, credentials);
  await capture('account-synced');
  await app.page.route(`${API_URL}/**`, (route) => route.abort());
  await app.loadSampleProgress();
  await app.tap('Sync now');
  await capture('account-offline');
  await app.tap(/^Sign out/);
  await capture('account-sign-out');
  await app.tap('Cancel');
  await app.tap('Back');
  await capture('account-more-waiting');
  await app.tap(/^Account/);
  await signOut(app);

  await app.page.unrouteAll();
  await app.tap('Sign in');
  await submitCredentials(app, await createAccount(request));
  await expect(app.getSheet('Is this your progress?')).toBeVisible();
  await capture('account-merge-choice');
  await app.page.route(`${API_URL}/sync/**`, (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer revoked' } }),
  );
  await app.tap('Add it to this account');
  await expect(app.getText('Sync has stopped')).toBeVisible();
  await capture('account-expired');
});
