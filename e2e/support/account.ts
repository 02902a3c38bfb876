import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { API_URL } from './ports';

export function buildCredentials() {
  return { email: `learner-${randomUUID().slice(0, 6)}@example.com`, password: 'double decker' };
}

export async function createAccount(request) {
  const credentials = buildCredentials();
  await expect(await request.post(`${API_URL}/auth/sign-up`, { data: credentials })).toBeOK();
  return credentials;
}

export async function getResetCode(request, email) {
  const response = await request.get(`${API_URL}/dev/mail`, { params: { to: email } });
  return (await response.json()).messages[0].code;
}

export function getField(app, label) {
  return app.page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function submitCredentials(app, { email, password }, buttonName = 'Sign in') {
  await getField(app, 'Email').fill(email);
  await getField(app, 'Password').fill(password);
  await app.tap(buttonName);
}

/** Signs in from the tabs, and stays on the Account screen once the first sync has ended. */
export async function signIn(app, credentials) {
  await app.openTab('More');
  await app.tap(/^Account/);
  await app.tap('Sign in');
  await submitCredentials(app, credentials);
  await expect(app.getText('Progress backed up')).toBeVisible();
}

export async function signOut(app) {
  await app.tap(/^Sign out/);
  await app.getSheet('Sign out?').getByRole('button', { name: 'Sign out' }).click();
  await expect(app.getText('Take your progress with you')).toBeVisible();
}
