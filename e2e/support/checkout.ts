import { expect } from '@playwright/test';

import { API_URL } from './ports';

export const REFERENCE_PATTERN = /^[0-9A-Z]{4}(-[0-9A-Z]{4}){3}$/;

/** Taps `buttonName`, and returns the fake provider's page with its order's id. */
export async function openCheckout(app, buttonName = /^Buy for/) {
  const [checkoutPage] = await Promise.all([app.page.waitForEvent('popup'), app.tap(buttonName)]);
  await checkoutPage.waitForURL(/order_id=/);
  return { checkoutPage, paymentId: new URL(checkoutPage.url()).searchParams.get('order_id') };
}

/** A desktop browser cannot follow the link back to the app, so the page is closed instead. */
export async function runCheckout(app, providerButtonName) {
  const { checkoutPage, paymentId } = await openCheckout(app);
  await checkoutPage.getByRole('button', { name: providerButtonName, exact: true }).click();
  await checkoutPage.waitForURL(/\/checkout\/return/);
  await checkoutPage.close();
  return paymentId;
}

export async function sendPaymentEvent(app, paymentId, type) {
  const data = { paymentId, type };
  await expect(await app.page.request.post(`${API_URL}/dev/provider/events`, { data })).toBeOK();
}

/** Fails the app's API requests. The preview's own files still load, as a phone's bundle does. */
export function disconnectApi(app) {
  return app.page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
}

export function reconnectApi(app) {
  return app.page.unroute(`${API_URL}/**`);
}

/** Answers the app's API requests with `reply`, in place of the server. */
export function interceptApi(app, reply) {
  const headers = { 'access-control-allow-origin': '*' };
  return app.page.route(`${API_URL}/**`, (route) => route.fulfill({ headers, ...reply }));
}
