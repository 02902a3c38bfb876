import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser';

import { deviceCheckoutBrowser } from './checkoutBrowser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const CHECKOUT_URL = 'https://provider.example/checkout';

test('returns the link from an ephemeral session', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({
    type: 'success',
    url: 'nearside://checkout?outcome=paid',
  });
  expect(await deviceCheckoutBrowser.open(CHECKOUT_URL)).toBe('nearside://checkout?outcome=paid');
  expect(openAuthSessionAsync).toHaveBeenCalledWith(CHECKOUT_URL, 'nearside://checkout', {
    preferEphemeralSession: true,
  });
});

test.each(['cancel', 'dismiss'])('a browser closed with %s gives no link', async (type) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type } as WebBrowserAuthSessionResult);
  expect(await deviceCheckoutBrowser.open(CHECKOUT_URL)).toBeNull();
});
