import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import type { MarkKind } from '@/domain/marks/mark';

import { showSaveError } from '../toasts';
import { useProgressQuery } from './useProgressQuery';

const NO_IDS: ReadonlySet<string> = new Set();

/** Bookmarks, read marks or checklist ticks. */
export function useMarks(kind: MarkKind) {
  const { marks } = useStorage();
  const { clock } = useServices();
  const query = useProgressQuery(['marks', kind], () => marks.getMarkedIds(kind));

  return {
    query,
    markedIds: query.data ?? NO_IDS,
    setMark(itemId: string, isSet: boolean) {
      marks.setMark(kind, itemId, isSet, clock.getNow()).catch(showSaveError);
    },
  };
}
