import type { ModuleId } from '@/domain/access/access';
import type { Entitlement } from '@/domain/access/entitlement';
import type { Order } from '@/domain/purchases/order';

import type { SessionEvent, SessionState } from '../account/sessionService';

export type BillingFailure = { status: 'offline' | 'unavailable' };

export type PriceResult = { status: 'priced'; formattedPrice: string } | BillingFailure;

export type PurchaseResult =
  | { status: 'paid'; entitlement: Entitlement }
  | { status: 'cancelled' | 'failed' | 'pending' }
  /** The checkout did not open, so nothing was charged. */
  | { status: 'noBrowser' | 'storageFailed' }
  | BillingFailure;

export interface BuyOptions {
  /** Aborting stops a checkout from opening. Once it has opened, `buy` runs to its end. */
  signal?: AbortSignal;
  /**
   * Called when the learner has left the checkout and the payment is not yet confirmed.
   * `isPaymentSubmitted` is false where they may have left without paying.
   */
  onWaiting?(isPaymentSubmitted: boolean): void;
}

export interface Restoration {
  status: 'restored';
  entitlements: Entitlement[];
  /** The only grounds for revoking a cached entitlement. */
  refundedPaymentIds: string[];
}

export type RestoreResult =
  | Restoration
  | { status: 'unknownReference' | 'deviceLimitReached' | 'rateLimited' }
  /** The reference is known, and its order grants nothing. */
  | { status: 'pending' | 'failed' | 'refunded' }
  | BillingFailure;

export interface RecheckRequest {
  cachedPaymentIds: string[];
  session: SessionState;
}

export interface Billing {
  getPrice(module: ModuleId): Promise<PriceResult>;
  buy(module: ModuleId, options?: BuyOptions): Promise<PurchaseResult>;
  /** Finds the purchases of the account and the device, or the one with a typed `reference`. */
  restore(reference?: string): Promise<RestoreResult>;
  /** The background check. It makes no request where no purchase can exist. */
  recheck(request: RecheckRequest): Promise<Restoration | BillingFailure>;
  /** The orders whose payment references this device holds, newest first. */
  getOrders(): Promise<Order[]>;
  /** Records whether a learner who signs in agreed to add this device's purchases to the account. */
  handleSessionEvent(event: SessionEvent): Promise<void>;
}
