import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey } from '@tanstack/react-query';

import { useStorage } from '@/context/StorageContext';
import type { AppStorage } from '@/services/storage/appStorage';

import { PROGRESS_KEY } from './queryClient';

/**
 * Reads the learner's progress. It runs again after a write, but only once its screen is in
 * focus, so answering a question costs nothing on the screens behind it.
 */
export function useProgressQuery<Data>(
  key: QueryKey,
  load: (storage: AppStorage) => Promise<Data>,
) {
  const storage = useStorage();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [PROGRESS_KEY, ...key],
    queryFn: () => load(storage),
    enabled: isFocused,
  });
}
