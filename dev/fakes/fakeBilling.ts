import type { ModuleId } from '@/domain/access/access';
import type { Entitlement } from '@/domain/access/entitlement';
import type { Billing, PurchaseResult } from '@/services/billing/billing';
import type { Services } from '@/services/services';

export type FakeBillingOutcome = PurchaseResult['status'];

export interface FakeBilling extends Billing {
  getOutcome(): FakeBillingOutcome;
  setOutcome(outcome: FakeBillingOutcome): void;
}

const PRICES = { 1: '£7.99', 2: '£5.99' };
/** Stands in for the 2 minutes of polling. */
const PENDING_WAIT_MS = 3_000;

/** Resolves every purchase with the selected outcome, and charges nothing. */
export function createFakeBilling({
  clock,
  createId,
}: Pick<Services, 'clock' | 'createId'>): FakeBilling {
  let outcome: FakeBillingOutcome = 'paid';
  const entitlements: Entitlement[] = [];
  const pendingModules = new Set<ModuleId>();

  function addEntitlement(module: ModuleId): Entitlement {
    const paymentId = `fake-${createId()}`;
    const grantedAt = clock.getNow();
    const entitlement: Entitlement = { module, source: 'purchase', paymentId, grantedAt };
    entitlements.push(entitlement);
    pendingModules.delete(module);
    return entitlement;
  }

  /** A pending purchase is confirmed by the first check after the outcome becomes `paid`. */
  async function recheck(): ReturnType<Billing['recheck']> {
    if (outcome === 'offline' || outcome === 'unavailable') return { status: outcome };
    if (outcome === 'paid') pendingModules.forEach(addEntitlement);
    return { status: 'restored', entitlements: [...entitlements], refundedPaymentIds: [] };
  }

  return {
    getOutcome: () => outcome,
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    async getPrice(module) {
      if (outcome === 'offline' || outcome === 'unavailable') return { status: outcome };
      return { status: 'priced', formattedPrice: PRICES[module] };
    },
    async buy(module, options) {
      if (outcome === 'paid') return { status: 'paid', entitlement: addEntitlement(module) };
      if (outcome !== 'pending') return { status: outcome };

      pendingModules.add(module);
      options?.onWaiting?.(true);
      await new Promise((resolve) => setTimeout(resolve, PENDING_WAIT_MS));
      return { status: 'pending' };
    },
    async restore(reference) {
      return reference === undefined ? recheck() : { status: 'unknownReference' };
    },
    recheck,
    getOrders: async () => [],
    handleSessionEvent: async () => undefined,
  };
}
