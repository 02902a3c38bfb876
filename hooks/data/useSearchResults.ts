import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useStorage } from '@/context/StorageContext';
import { loadSearchResults } from '@/services/search/loadSearchResults';

import { useAccess } from './useAccess';

/** The previous results, with their terms, stay on screen while the next keystroke's load. */
export function useSearchResults(terms: string[]) {
  const storage = useStorage();
  const { ownedModules } = useAccess();
  return useQuery({
    queryKey: ['search', ownedModules, terms],
    queryFn: async () => ({ terms, results: await loadSearchResults(storage, terms) }),
    placeholderData: keepPreviousData,
  });
}
