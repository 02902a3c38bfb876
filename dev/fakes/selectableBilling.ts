import type { Billing } from '@/services/billing/billing';

import type { FakeBilling } from './fakeBilling';

export type BillingSource = 'server' | 'inMemory';

export interface SelectableBilling extends Billing {
  fakeBilling: FakeBilling;
  getSource(): BillingSource;
  setSource(source: BillingSource): void;
}

/** Uses the server until the developer menu selects the fake. A failure never changes the source. */
export function createSelectableBilling(
  serverBilling: Billing,
  fakeBilling: FakeBilling,
): SelectableBilling {
  let source: BillingSource = 'server';
  const getBilling = () => (source === 'server' ? serverBilling : fakeBilling);

  return {
    fakeBilling,
    getSource: () => source,
    setSource(nextSource) {
      source = nextSource;
    },
    getPrice: (module) => getBilling().getPrice(module),
    buy: (module, options) => getBilling().buy(module, options),
    restore: (reference) => getBilling().restore(reference),
    recheck: (request) => getBilling().recheck(request),
    getOrders: () => getBilling().getOrders(),
    handleSessionEvent: (event) => serverBilling.handleSessionEvent(event),
  };
}
