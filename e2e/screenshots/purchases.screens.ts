import { expect, test as base } from './fixtures';
import { createAccount, submitCredentials } from '../support/account';
import {
  disconnectApi,
  interceptApi,
  openCheckout,
  reconnectApi,
  runCheckout,
  sendPaymentEvent,
} from '../support/checkout';
import { API_URL } from '../support/ports';

const UNAVAILABLE_REPLY = { status: 503, json: { error: { code: 'payments_unavailable' } } };

/** Scrolls to the foot of the sheet, where a small screen shows its state. */
const revealButton = (app, name) => app.getButton(name).scrollIntoViewIfNeeded();

async function reopenSheet(app, moduleName = /^Module 1/) {
  await app.tap('Close');
  await expect(app.getSheet(/^Unlock/)).toBeHidden();
  await app.tap(moduleName);
}

const test = base.extend({
  // Playwright scrolls even a clipped container to reach a button in a sheet that is sliding in.
  capture: ({ page, capture }, provide) =>
    provide(async (name) => {
      await page.evaluate(() => {
        for (const element of document.querySelectorAll('[role="dialog"] *')) {
          if (getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
        }
      });
      await capture(name);
    }),
});

test('the offer', async ({ app, page, capture }) => {
  await app.open();
  await app.tap(/^Module 1/);
  await expect(app.getButton('Buy for £7.99')).toBeVisible();
  await capture('purchase-offer');

  await page.route(`${API_URL}/**`, () => undefined);
  await reopenSheet(app, /^Module 2/);
  await capture('purchase-loading');

  await disconnectApi(app);
  await reopenSheet(app);
  await app.tap('Buy');
  await revealButton(app, 'Restore purchases');
  await capture('purchase-offline');

  await interceptApi(app, UNAVAILABLE_REPLY);
  await app.tap('Buy');
  await capture('purchase-unavailable');
});

test('a checkout', async ({ app, page, capture }) => {
  await app.open();
  await app.tap(/^Module 1/);
  await runCheckout(app, 'Decline');
  await expect(app.getText('Purchase not completed')).toBeVisible();
  await revealButton(app, 'Restore purchases');
  await capture('purchase-failed');

  const { checkoutPage, paymentId } = await openCheckout(app);
  await checkoutPage.close();
  await expect(app.getText('Checking for your payment')).toBeVisible();
  await capture('purchase-waiting');

  await reopenSheet(app);
  await revealButton(app, 'Restore purchases');
  await capture('purchase-open-order');

  await sendPaymentEvent(app, paymentId, 'payment.paid');
  await expect(app.getText('Your payment reference').last()).toBeVisible();
  await capture('purchase-paid');

  await app.relaunch();
  await app.tap(/^Module 2/);
  const secondPaymentId = await runCheckout(app, 'Leave pending');
  await app.relaunch('/restore-purchases');
  await capture('restore-references');
  await app.tap('Find my purchases');
  await capture('restore-found');

  await page.goto(`${API_URL}/health`);
  await sendPaymentEvent(app, secondPaymentId, 'payment.paid');
  await app.open();
  await expect(app.getText('Module 2 is unlocked')).toBeVisible();
  await capture('purchase-unlocked-at-launch');
});

test('outcomes of the in-memory billing', async ({ app, capture }) => {
  await app.open();
  for (const outcome of ['cancelled', 'noBrowser', 'storageFailed', 'pending', 'paid']) {
    await app.tap('Developer menu');
    await app.choose('In memory');
    await app.choose(new RegExp(`^${outcome}$`));
    await app.tap('Close');
    await app.tap(outcome === 'paid' ? /^Module 2/ : /^Module 1/);
    await app.tap(/^Buy for/);
    if (outcome === 'pending') {
      await capture('purchase-confirming');
      await expect(app.getText("We'll unlock as soon as")).toBeVisible();
    }
    await capture(`purchase-in-memory-${outcome}`);
    await app.tap('Close');
  }
});

test('Restore purchases', async ({ app, page, request, capture }) => {
  await app.open('/restore-purchases');
  await capture('restore-first-use');

  await app.tap('Find my purchases');
  await page.getByLabel('Payment reference').fill('7K2M-9QXD');
  await app.tap('Use this reference');
  await capture('restore-none-and-short');

  await disconnectApi(app);
  await app.tap('Find my purchases');
  await expect(app.getText("You're offline")).toBeVisible();
  await reconnectApi(app);
  await page.getByLabel('Payment reference').fill('7K2M-9QXD-4TBW-H3RF');
  await app.tap('Use this reference');
  await capture('restore-offline-and-unknown');

  await app.tap('Sign in');
  await submitCredentials(app, await createAccount(request));
  await expect(app.getText(/purchases made with learner/)).toBeVisible();
  await capture('restore-signed-in');
});
