import type { ContentIndex } from '@/domain/content/contentIndex';
import type { AppStorage } from '@/services/storage/appStorage';

import { createRequiredContext } from './createRequiredContext';

export const [StorageContext, useStorage] = createRequiredContext<AppStorage>('StorageContext');

export function useContent(): ContentIndex {
  return useStorage().content;
}
