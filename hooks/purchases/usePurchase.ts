import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import type { ModuleId } from '@/domain/access/access';
import type { PurchaseResult } from '@/services/billing/billing';

import { showSaveError } from '../toasts';
import { useSingleFlight } from '../useSingleFlight';

export type PurchaseStatus = 'idle' | 'waiting' | PurchaseResult['status'];

export function usePurchase(moduleId: ModuleId) {
  const { billing } = useServices();
  const { entitlements } = useStorage();
  const [status, setStatus] = useState<PurchaseStatus>('idle');
  const priceQuery = useQuery({
    queryKey: ['price', moduleId],
    queryFn: () => billing.getPrice(moduleId),
    gcTime: 0,
  });

  const buy = useSingleFlight(async () => {
    setStatus('waiting');
    const result = await billing.buy(moduleId);
    if (result.status === 'paid')
      await entitlements.grant([result.entitlement]).catch(showSaveError);
    setStatus(result.status);
  });

  return { priceQuery, status, buy };
}
