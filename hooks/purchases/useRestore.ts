import { useState } from 'react';

import type { RestoreOutcome } from '@/services/billing/purchases';

import { usePurchases } from './usePurchases';
import { useSingleFlight } from '../useSingleFlight';

export function useRestore() {
  const { restorePurchases } = usePurchases();
  const [outcome, setOutcome] = useState<RestoreOutcome | null>(null);
  const [isRestoring, setIsRestoring] = useState(false);

  const restore = useSingleFlight(async (reference?: string) => {
    setOutcome(null);
    setIsRestoring(true);
    setOutcome(await restorePurchases(reference));
    setIsRestoring(false);
  });

  return { outcome, isRestoring, restore, clearOutcome: () => setOutcome(null) };
}
