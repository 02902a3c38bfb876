import type { ModuleId } from '@/domain/access/access';
import type { Entitlement } from '@/domain/access/entitlement';

export type BillingFailure = { status: 'offline' | 'unavailable' };

export type PriceResult = { status: 'priced'; formattedPrice: string } | BillingFailure;

export type PurchaseResult =
  | { status: 'paid'; entitlement: Entitlement }
  | { status: 'cancelled' | 'failed' | 'pending' }
  | BillingFailure;

export type RestoreResult = { status: 'restored'; entitlements: Entitlement[] } | BillingFailure;

export interface Billing {
  getPrice(module: ModuleId): Promise<PriceResult>;
  buy(module: ModuleId): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
}
