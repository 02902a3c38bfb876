import { z } from 'zod';

import { renderPage } from '../pages/renderPage.ts';

const outcomeSchema = z.enum(['paid', 'failed', 'cancelled', 'pending']).catch('pending');

export type CheckoutOutcome = z.infer<typeof outcomeSchema>;

// Anyone can edit `outcome` in the address, so no text here claims that a module is unlocked.
const CONTENT_BY_OUTCOME = {
  paid: {
    tone: 'success',
    iconPath: 'M5 12.5l4.5 4.5L19 7.5',
    title: 'Thank you',
    text: 'Go back to Nearside. Your module unlocks as soon as the payment is confirmed.',
  },
  failed: {
    tone: 'danger',
    iconPath: 'M12 5v9M12 19v.01',
    title: 'Purchase not completed',
    text: "The payment didn't go through. You can try again in Nearside.",
  },
  cancelled: {
    tone: 'neutral',
    iconPath: 'M6.5 6.5l11 11M17.5 6.5l-11 11',
    title: 'Purchase not completed',
    text: 'You left the checkout before paying. Your progress is just as you left it.',
  },
  pending: {
    tone: 'warning',
    iconPath: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7.5V12l3 2',
    title: 'Waiting for your payment',
    text: "We'll unlock as soon as payment confirms. There's no need to pay again.",
  },
} satisfies Record<CheckoutOutcome, unknown>;

export function renderReturnPage(requestedOutcome: string | undefined): string {
  const outcome = outcomeSchema.parse(requestedOutcome);
  const { tone, iconPath, title, text } = CONTENT_BY_OUTCOME[outcome];
  const appUrl = `nearside://checkout?outcome=${outcome}`;
  return renderPage({
    title,
    redirectUrl: appUrl,
    bodyHtml: `
      <div class="status ${tone}">
        <svg viewBox="0 0 24 24" aria-hidden="true"><path d="${iconPath}"/></svg>
      </div>
      <h1>${title}</h1>
      <p>${text}</p>
      <a class="button primary" href="${appUrl}">Back to Nearside</a>
      <p class="note">If the app doesn't open, close this page and switch to it.</p>`,
  });
}
