import { openAuthSessionAsync } from 'expo-web-browser';

const RETURN_URL = 'nearside://checkout';

export interface CheckoutBrowser {
  /**
   * Resolves when the browser closes: with the return link, or with null if it closed without one.
   * Rejects where no browser can open `url`.
   */
  open(url: string): Promise<string | null>;
}

export const deviceCheckoutBrowser: CheckoutBrowser = {
  async open(url) {
    // iOS asks "Nearside wants to use … to sign in" unless the session is ephemeral.
    const result = await openAuthSessionAsync(url, RETURN_URL, { preferEphemeralSession: true });
    // `cancel` (iOS) and `dismiss` (Android) say that the browser closed, not that nothing was paid.
    return result.type === 'success' ? result.url : null;
  },
};
