import escapeHtml from 'escape-html';

import { renderPage } from '../src/pages/renderPage.ts';

const STYLES = `
  .badge { justify-self: center; padding: 4px 12px; border-radius: 12px; font-size: 0.75rem; font-weight: 600; }
  .price { color: var(--text); font-size: 2.5rem; font-weight: 700; line-height: 1.1; }
  .plain { border: 0; }
`;

interface CheckoutDetails {
  description: string;
  amount: number;
  currency: string;
}

/** The form has no `action`, so it posts to the page's own address with its query. */
export function renderFakeCheckoutPage({ description, amount, currency }: CheckoutDetails): string {
  const price = (amount / 100).toLocaleString('en-GB', { style: 'currency', currency });
  return renderPage({
    title: 'Test checkout',
    bodyHtml: `
      <style>${STYLES}</style>
      <div class="badge warning">Test checkout: no money moves</div>
      <h1>${escapeHtml(description)}</h1>
      <p class="price">${escapeHtml(price)}</p>
      <p class="note">One payment. No subscription.</p>
      <form method="post">
        <button class="button primary" name="outcome" value="paid">Pay</button>
        <button class="button" name="outcome" value="failed">Decline</button>
        <button class="button" name="outcome" value="pending">Leave pending</button>
        <button class="button plain" name="outcome" value="cancelled">Cancel</button>
      </form>`,
  });
}
