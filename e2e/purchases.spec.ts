import { createAccount, getField, signIn, submitCredentials } from './support/account';
import {
  disconnectApi,
  interceptApi,
  openCheckout,
  reconnectApi,
  REFERENCE_PATTERN,
  runCheckout,
  sendPaymentEvent,
} from './support/checkout';
import { content } from './support/content';
import { expect, test } from './support/fixtures';
import { API_URL } from './support/ports';

const OFFLINE_MESSAGE = "You're offline — try again when connected";
const BANK_COUNT = 14;
const CLIP_COUNT = 20;

const getBanks = (app) => app.getButton(/\d+ (questions|of \d+ seen)/);
const getClips = (app) => app.getButton(/^Clip \d+/);
const getLockedItems = (app) => app.getButton(/Locked/);
const getUnlockedModule = (app, moduleId) =>
  app.getButton(new RegExp(`^Module ${moduleId}.*Unlocked`));

async function expectAllBanksAndClipsOpen(app) {
  await app.openTab('Theory');
  await expect(getBanks(app)).toHaveCount(BANK_COUNT);
  await expect(getLockedItems(app)).toHaveCount(0);
  await app.openTab('Hazard');
  await expect(getClips(app)).toHaveCount(CLIP_COUNT);
  await expect(getLockedItems(app)).toHaveCount(0);
}

async function payForModule1(app) {
  await app.open();
  await app.tap(/^Module 1/);
  const paymentId = await runCheckout(app, 'Pay');
  await expect(app.getText('Module 1 is unlocked')).toBeVisible();
  return paymentId;
}

/** Relaunches, and waits until the launch's check of purchases has been answered. */
async function relaunchAndRecheck(app) {
  await Promise.all([app.page.waitForResponse(`${API_URL}/entitlement`), app.relaunch()]);
  await app.waitForWrites();
}

test('acceptance 10: Buy in airplane mode shows the offline message and opens no order', async ({
  app,
  page,
  context,
}) => {
  const answeredUrls = [];
  page.on('response', (response) => answeredUrls.push(response.url()));
  await app.open();
  await app.tap(/^Module 1/);
  await expect(app.getButton('Buy for £7.99')).toBeVisible();

  await context.setOffline(true);
  await app.tap('Buy for £7.99');
  await expect(app.getText(OFFLINE_MESSAGE)).toBeVisible();
  expect(context.pages()).toHaveLength(1);

  // With no account, purchase or open order, the launch makes no request either.
  await context.setOffline(false);
  await app.relaunch();
  await expect(app.getButton(/^Module 1.*Locked/)).toBeVisible();
  const apiUrls = answeredUrls.filter((url) => url.startsWith(API_URL));
  expect(new Set(apiUrls)).toEqual(new Set([`${API_URL}/prices`]));
});

test('acceptance 11: paying for Module 1 unlocks every bank and clip, also offline', async ({
  app,
}) => {
  await app.open('/theory');
  await expect(getLockedItems(app)).toHaveCount(BANK_COUNT - 1);
  const lockedBank = (await content.getCatalogue()).banks.find(({ freeTrial }) => !freeTrial);
  await app.tap(new RegExp(`^${lockedBank.title}`));
  await runCheckout(app, 'Pay');
  await expect(app.getText(REFERENCE_PATTERN)).toBeVisible();

  await app.tap('Continue');
  expect((await app.getCurrentQuestion()).bankId).toBe(lockedBank.id);
  await app.tap('Close');
  await expectAllBanksAndClipsOpen(app);

  await disconnectApi(app);
  await app.relaunch();
  await expectAllBanksAndClipsOpen(app);
});

test('a cancelled and a declined checkout leave the module locked', async ({ app }) => {
  await app.open();
  await app.tap(/^Module 2/);
  for (const providerButtonName of ['Cancel', 'Decline']) {
    await runCheckout(app, providerButtonName);
    await expect(app.getText('Purchase not completed')).toBeVisible();
  }
  await app.tap('Close');
  await expect(app.getButton(/^Module 2.*Locked/)).toBeVisible();
});

test('a closed browser can go back to the same order, and unlocks when the webhook arrives', async ({
  app,
}) => {
  await app.open();
  await app.tap(/^Module 1/);
  const paymentId = await runCheckout(app, 'Leave pending');
  await expect(app.getText('Checking for your payment')).toBeVisible();

  const reopened = await openCheckout(app, /Go back to checkout/);
  expect(reopened.paymentId).toBe(paymentId);
  await reopened.checkoutPage.close();
  await sendPaymentEvent(app, paymentId, 'payment.paid');
  await expect(app.getSheet('Unlock Module 1').getByText('Module 1 is unlocked')).toBeVisible();
});

test('a payment made after the app is killed unlocks at the next launch', async ({ app }) => {
  await app.open();
  await app.tap(/^Module 1/);
  const { checkoutPage } = await openCheckout(app);
  await app.page.goto(`${API_URL}/health`);
  await checkoutPage.getByRole('button', { name: 'Pay', exact: true }).click();
  await checkoutPage.waitForURL(/\/checkout\/return/);

  await app.open();
  await expect(getUnlockedModule(app, 1)).toBeVisible();
});

test('a refund revokes a module, and a server error or Wi-Fi login page does not', async ({
  app,
}) => {
  const paymentId = await payForModule1(app);
  await sendPaymentEvent(app, paymentId, 'payment.refunded');
  for (const reply of [
    { status: 500, json: { error: { code: 'internal_error' } } },
    { status: 200, contentType: 'text/html', body: '<h1>Sign in to Depot Wi-Fi</h1>' },
  ]) {
    await interceptApi(app, reply);
    await relaunchAndRecheck(app);
    await expect(getUnlockedModule(app, 1)).toBeVisible();
  }

  await reconnectApi(app);
  await app.relaunch();
  await expect(app.getButton(/^Module 1.*Locked/)).toBeVisible();
});

test('a copied reference restores the module on a second device', async ({
  app,
  secondApp,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await payForModule1(app);
  await app.relaunch('/restore-purchases');
  await app.tap('Copy');
  await expect(app.getButton('Copied')).toBeVisible();
  const reference = await app.page.evaluate(() => navigator.clipboard.readText());

  await secondApp.open('/restore-purchases');
  const field = getField(secondApp, 'Payment reference');
  await field.fill('AAAA-BBBB-CCCC-DDDD');
  await secondApp.tap('Use this reference');
  await expect(secondApp.getText("We can't find that reference")).toBeVisible();

  await field.fill(reference.toLowerCase().replaceAll('-', ' '));
  await secondApp.tap('Use this reference');
  await expect(secondApp.getText('Module 1 is unlocked')).toBeVisible();
  await secondApp.relaunch();
  await expect(getUnlockedModule(secondApp, 1)).toBeVisible();
});

test('a purchase made before sign-in follows the account to a second device', async ({
  app,
  secondApp,
  request,
}) => {
  const credentials = await createAccount(request);
  await payForModule1(app);
  await app.tap('Sign in or create an account');
  await Promise.all([
    app.page.waitForResponse(`${API_URL}/restore`),
    submitCredentials(app, credentials),
  ]);

  await secondApp.open();
  await signIn(secondApp, credentials);
  await expect(secondApp.getText('Module 1 is unlocked')).toBeVisible();
  await secondApp.relaunch();
  await expect(getUnlockedModule(secondApp, 1)).toBeVisible();
});
