import type { Billing, PurchaseResult } from '@/services/billing/billing';
import type { Services } from '@/services/services';

export type FakeBillingOutcome = PurchaseResult['status'];

export interface FakeBilling extends Billing {
  getOutcome(): FakeBillingOutcome;
  setOutcome(outcome: FakeBillingOutcome): void;
}

const PRICES = { 1: '£7.99', 2: '£5.99' };

/** Resolves every purchase with the selected outcome, and charges nothing. */
export function createFakeBilling({
  clock,
  createId,
}: Pick<Services, 'clock' | 'createId'>): FakeBilling {
  let outcome: FakeBillingOutcome = 'paid';
  return {
    getOutcome: () => outcome,
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    async getPrice(module) {
      if (outcome === 'offline' || outcome === 'unavailable') return { status: outcome };
      return { status: 'priced', formattedPrice: PRICES[module] };
    },
    async buy(module) {
      if (outcome !== 'paid') return { status: outcome };
      const paymentId = `fake-${createId()}`;
      const grantedAt = clock.getNow();
      return { status: 'paid', entitlement: { module, source: 'purchase', paymentId, grantedAt } };
    },
    async restore() {
      return { status: 'restored', entitlements: [] };
    },
  };
}
