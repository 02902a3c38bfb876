import type { EntitlementRepository } from '@/database/progress/entitlementRepository';
import type { ModuleId } from '@/domain/access/access';

import type { Billing, BuyOptions, PurchaseResult, Restoration, RestoreResult } from './billing';
import type { SessionState } from '../account/sessionService';

/** The payment is confirmed, and the entitlement could not be written. The next recheck retries. */
type GrantFailure = { status: 'grantFailed' };

export type PurchaseStatus = (PurchaseResult | GrantFailure)['status'];
export type RestoreOutcome = RestoreResult | GrantFailure;

export interface OwnershipChange {
  unlockedModules: ModuleId[];
  revokedModules: ModuleId[];
}

/** Applies what `billing` reports to the device's cached entitlements. */
export function createPurchases(billing: Billing, entitlements: EntitlementRepository) {
  /** Writes only on a change, because every write makes the screens query again. */
  async function applyRestoration(restoration: Restoration): Promise<void> {
    const cachedIds = await entitlements.getPaymentIds();
    const granted = restoration.entitlements.filter(
      ({ paymentId }) => !cachedIds.includes(paymentId),
    );
    const revokedIds = restoration.refundedPaymentIds.filter((id) => cachedIds.includes(id));
    if (granted.length + revokedIds.length > 0) await entitlements.update(granted, revokedIds);
  }

  return {
    async buyModule(module: ModuleId, options?: BuyOptions): Promise<PurchaseStatus> {
      if ((await entitlements.getOwnedModules()).includes(module)) return 'paid';
      const result = await billing.buy(module, options);
      if (result.status !== 'paid') return result.status;
      return entitlements.grant([result.entitlement]).then(
        () => 'paid',
        () => 'grantFailed',
      );
    },

    async restorePurchases(reference?: string): Promise<RestoreOutcome> {
      const result = await billing.restore(reference);
      if (result.status !== 'restored') return result;
      return applyRestoration(result).then(
        () => result,
        () => ({ status: 'grantFailed' }),
      );
    },

    /** Rejects only where the device's storage fails. */
    async recheckPurchases(session: SessionState): Promise<OwnershipChange> {
      const cachedPaymentIds = await entitlements.getPaymentIds();
      const result = await billing.recheck({ cachedPaymentIds, session });
      if (result.status !== 'restored') return { unlockedModules: [], revokedModules: [] };

      const previousModules = await entitlements.getOwnedModules();
      await applyRestoration(result);
      const ownedModules = await entitlements.getOwnedModules();
      return {
        unlockedModules: ownedModules.filter((id) => !previousModules.includes(id)),
        revokedModules: previousModules.filter((id) => !ownedModules.includes(id)),
      };
    },
  };
}

export type Purchases = ReturnType<typeof createPurchases>;
