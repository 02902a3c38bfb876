import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSessionService } from '@/context/SessionContext';
import type { ModuleId } from '@/domain/access/access';
import { isUnlinked } from '@/domain/purchases/order';

import { usePurchases } from './usePurchases';
import { useUnlockToast } from './useUnlockToast';
import { showToast } from '../toasts';
import { useAppStateChange } from '../useAppStateChange';

/**
 * Rechecks purchases at launch, on foreground, on reconnect, at sign-in and when a Purchase sheet
 * opens. `offeredModuleId` is the module of the open sheet, which reports its own unlock.
 */
export function usePurchaseRecheck(offeredModuleId: ModuleId | undefined): void {
  const { billing, connectivity } = useServices();
  const session = useSessionService();
  const { recheckPurchases } = usePurchases();
  const showUnlockToast = useUnlockToast();

  function recheck() {
    recheckPurchases(session.getState()).then(
      ({ unlockedModules, revokedModules }) => {
        const unreportedModules = unlockedModules.filter((id) => id !== offeredModuleId);
        if (unreportedModules.length > 0) void showUnlockToast(unreportedModules);
        for (const id of revokedModules) {
          showToast('info', `Module ${id} was refunded, so it's locked again`);
        }
      },
      // The cached entitlements stand after a storage failure, and the next trigger tries again.
      () => undefined,
    );
  }
  const handleTrigger = useEffectEvent(recheck);

  useAppStateChange((isActive) => {
    if (isActive) recheck();
  });

  useEffect(() => {
    handleTrigger();
    return connectivity.subscribeToReconnect(() => handleTrigger());
  }, [connectivity]);

  useEffect(() => {
    if (offeredModuleId !== undefined) handleTrigger();
  }, [offeredModuleId]);

  useEffect(() => {
    session.registerUnlinkedDataCheck(async () => {
      const orders = await billing.getOrders().catch(() => []);
      return orders.some(isUnlinked);
    });
    return session.subscribe(async (event) => {
      await billing.handleSessionEvent(event).catch(() => undefined);
      if (event.type === 'signedIn') handleTrigger();
    });
  }, [billing, session]);
}
