import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import type { Order } from '@/domain/purchases/order';
import { createPurchases, type Purchases } from '@/services/billing/purchases';

import { PROGRESS_KEY } from '../data/queryClient';

/** Under `PROGRESS_KEY`, so that a paid order reaches the screen together with its entitlement. */
const ORDERS_QUERY_KEY = [PROGRESS_KEY, 'orders'];

/** The purchase actions. Each refreshes `useOrders` when it ends. */
export function usePurchases(): Purchases {
  const { billing } = useServices();
  const { entitlements } = useStorage();
  const queryClient = useQueryClient();
  const purchases = createPurchases(billing, entitlements);
  const refreshOrders = () => queryClient.invalidateQueries({ queryKey: ORDERS_QUERY_KEY });

  return {
    buyModule: (module, options) => purchases.buyModule(module, options).finally(refreshOrders),
    restorePurchases: (reference) => purchases.restorePurchases(reference).finally(refreshOrders),
    recheckPurchases: (session) => purchases.recheckPurchases(session).finally(refreshOrders),
  };
}

export function useOrders(): Order[] {
  const { billing } = useServices();
  const { data } = useQuery({
    queryKey: ORDERS_QUERY_KEY,
    queryFn: () => billing.getOrders(),
    gcTime: 0,
  });
  return data ?? [];
}
