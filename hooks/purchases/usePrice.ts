import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { ModuleId } from '@/domain/access/access';

export function usePrice(moduleId: ModuleId) {
  const { billing, connectivity } = useServices();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['price', moduleId],
    queryFn: () => billing.getPrice(moduleId),
    gcTime: 0,
  });

  useEffect(() => connectivity.subscribeToReconnect(() => void refetch()), [connectivity, refetch]);

  const formattedPrice = data?.status === 'priced' ? data.formattedPrice : null;
  return {
    formattedPrice,
    failure: data && data.status !== 'priced' && !isFetching ? data.status : null,
    isLoading: isFetching && formattedPrice === null,
    reloadPrice: () => void refetch(),
  };
}
