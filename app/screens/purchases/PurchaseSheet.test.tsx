import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPurchaseDevice, type PurchaseDevice } from '@/dev/testing/purchaseDevice';
import { renderApp } from '@/dev/testing/renderApp';
import { requireValue } from '@/dev/testing/requireValue';
import { pressControl } from '@/dev/testing/userActions';

let device: PurchaseDevice;

/** Holds the poll between requests. The returned function lets it go on. */
function pausePolling() {
  const { promise, resolve } = createDeferred();
  const { sleep } = device.timer;
  device.timer.sleep = (durationMs) => promise.then(() => sleep(durationMs));
  return () => act(async () => resolve());
}

function createDeferred() {
  let resolve = () => {};
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

beforeEach(async () => {
  device = await createPurchaseDevice();
  await renderApp(device.device);
  await pressControl(/^Module 1/);
});

test('a double tap on Buy opens one checkout', async () => {
  device.browser.open = jest.fn(() => new Promise<null>(() => undefined));
  const buyButton = await screen.findByRole('button', { name: 'Buy for £7.99' });
  await act(async () => {
    fireEvent.press(buyButton);
    fireEvent.press(buyButton);
  });
  expect(device.browser.open).toHaveBeenCalledTimes(1);
});

test('a cancelled checkout says that the purchase was not completed', async () => {
  device.scriptCheckout('failed', 'cancelled');
  await pressControl('Buy for £7.99');
  expect(await screen.findByText('Purchase not completed')).toBeVisible();
});

test('a submitted payment is confirmed with no way to pay again', async () => {
  device.scriptCheckout('pending', 'paid');
  const resumePolling = pausePolling();
  await pressControl('Buy for £7.99');
  expect(await screen.findByText('Confirming your payment')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Buy|checkout/ })).toBeNull();

  device.setOrderStatus('paid');
  await resumePolling();
  expect(await screen.findByText(requireValue(device.server.orders[0]).reference)).toBeVisible();
});

test('a payment still pending after 2 minutes says that it will unlock', async () => {
  device.scriptCheckout('pending', 'pending');
  await pressControl('Buy for £7.99');
  expect(await screen.findByText("We'll unlock as soon as payment confirms")).toBeVisible();
});

test('a payment that confirms after the sheet has closed prompts to save the reference', async () => {
  const resumePolling = pausePolling();
  await pressControl('Buy for £7.99');
  await pressControl('Carry on revising');
  device.setOrderStatus('paid');
  await resumePolling();
  expect(await screen.findByText(/^Module 1 is unlocked. Save your payment/)).toBeOnTheScreen();
});

test('reopening the sheet during an open order does not offer to buy again', async () => {
  await pressControl('Buy for £7.99');
  await pressControl('Carry on revising');
  await pressControl(/^Module 1/);
  expect(await screen.findByRole('button', { name: 'Go back to checkout' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});
