import { QueryClient } from '@tanstack/react-query';

import type { LaunchState } from '@/services/launch';

/** The first element of the key of every query that a write to progress makes stale. */
export const PROGRESS_KEY = 'progress';
const ACCESS_QUERY_KEY = [PROGRESS_KEY, 'access'];

export function createQueryClient({ storage, access, homeOverview }: LaunchState): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Queries read the device, so they never wait for a network, and only a write outdates them.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, gcTime: 5_000 },
      mutations: { networkMode: 'always' },
    },
  });

  queryClient.setQueryDefaults(ACCESS_QUERY_KEY, { gcTime: Infinity });
  queryClient.setQueryData(ACCESS_QUERY_KEY, access);
  queryClient.setQueryData([PROGRESS_KEY, 'home'], homeOverview);
  storage.progressDatabase.subscribe(() => void invalidateProgress(queryClient));
  return queryClient;
}

export async function invalidateProgress(queryClient: QueryClient): Promise<void> {
  const filters = { queryKey: [PROGRESS_KEY] };
  // Invalidation alone lets a first load finish, and then treats its outdated result as fresh.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
