import type { Request } from 'express';

import type { ModuleNumber } from './contract.ts';

export interface PaymentSettings {
  pricesInPence: Record<ModuleNumber, number>;
  /** The Standard Webhooks secret shared with the provider. */
  webhookSecret: string;
  /** This server's address as a browser sees it, and the provider's checkout page. */
  getUrls: (request: Request) => { publicUrl: string; checkoutUrl: string };
}
