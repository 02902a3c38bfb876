import type { PaymentStatus } from './order';

const RETURN_OUTCOMES = ['paid', 'failed', 'cancelled', 'pending'] as const;

/** What the checkout's return link says. `unknown` is a browser that closed without one. */
export type ReturnHint = (typeof RETURN_OUTCOMES)[number] | 'unknown';

export function parseReturnHint(returnUrl: string | null): ReturnHint {
  const outcome = returnUrl?.match(/[?&]outcome=([^&#]*)/)?.[1];
  return RETURN_OUTCOMES.find((candidate) => candidate === outcome) ?? 'unknown';
}

/**
 * Decides a checkout for which the server has granted nothing. `status` is the order's, and is
 * undefined where the server did not answer.
 */
export function getUnpaidOutcome(
  hint: ReturnHint,
  status: PaymentStatus | undefined,
): 'failed' | 'cancelled' | 'pending' {
  if (hint === 'cancelled' || hint === 'failed') return hint;
  if (status === 'refunded') return 'failed';
  // After a decline and a successful second try, the order reads `failed` until the next webhook.
  return status === 'failed' && hint !== 'paid' ? 'failed' : 'pending';
}
