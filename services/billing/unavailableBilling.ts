import type { Billing } from './billing';

export const unavailableBilling: Billing = {
  getPrice: async () => ({ status: 'unavailable' }),
  buy: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
};
