import { useQuery, type QueryKey } from '@tanstack/react-query';

import { useStorage } from '@/context/StorageContext';
import type { ContentRepository } from '@/database/content/contentRepository';

/** Reads bundled content, which never changes while the app runs. */
export function useContentQuery<Data>(
  key: QueryKey,
  load: (repository: ContentRepository) => Promise<Data>,
) {
  const { contentRepository } = useStorage();
  return useQuery({ queryKey: ['content', ...key], queryFn: () => load(contentRepository) });
}
