import { useEffect, useRef, useState } from 'react';

import type { ModuleId } from '@/domain/access/access';
import type { PurchaseStatus } from '@/services/billing/purchases';

import { usePurchases } from './usePurchases';
import { useUnlockToast } from './useUnlockToast';

/** `confirming` follows a submitted payment, and `waiting` a browser that was just closed. */
export type CheckoutStatus = 'idle' | 'confirming' | 'waiting' | PurchaseStatus;

/** A payment that is being polled when the sheet closes still unlocks its module. */
export function useCheckout(moduleId: ModuleId) {
  const { buyModule } = usePurchases();
  const showUnlockToast = useUnlockToast();
  const [status, setStatus] = useState<CheckoutStatus>('idle');
  const [isOpening, setIsOpening] = useState(false);
  /** The newest checkout. An earlier one may still end, and must not change `status`. */
  const latestRef = useRef<{ controller: AbortController; isOpening: boolean } | null>(null);

  useEffect(() => () => latestRef.current?.controller.abort(), []);

  async function openCheckout() {
    if (latestRef.current?.isOpening) return;
    const checkout = { controller: new AbortController(), isOpening: true };
    latestRef.current = checkout;
    setIsOpening(true);

    function reportStatus(nextStatus: CheckoutStatus) {
      checkout.isOpening = false;
      if (latestRef.current !== checkout) return;
      setIsOpening(false);
      setStatus(nextStatus);
    }

    const finalStatus = await buyModule(moduleId, {
      signal: checkout.controller.signal,
      onWaiting: (isSubmitted) => reportStatus(isSubmitted ? 'confirming' : 'waiting'),
    }).catch(() => 'storageFailed' as const);
    reportStatus(finalStatus);
    if (finalStatus === 'paid' && checkout.controller.signal.aborted)
      await showUnlockToast([moduleId]);
  }

  return { status, isOpening, openCheckout };
}
