import { useOpenPurchaseSheet } from '@/context/PurchaseSheetContext';
import { useContent } from '@/context/StorageContext';
import { getMissingModule, type AccessState, type AccessTarget } from '@/domain/access/access';

import { useProgressQuery } from './useProgressQuery';

export function useAccess(): AccessState {
  const { data } = useProgressQuery(['access'], (storage) => storage.access.getState());
  if (!data) throw new Error('The access query must be filled at launch by createQueryClient');
  return data;
}

export function useAccessGate() {
  const access = useAccess();
  const content = useContent();
  const openPurchaseSheet = useOpenPurchaseSheet();

  return {
    isLocked: (target: AccessTarget) => getMissingModule(target, access, content) !== null,

    /** Calls `open` now if `target` is open, and otherwise after the learner has bought it. */
    openWithAccess(target: AccessTarget, open: () => void) {
      const moduleId = getMissingModule(target, access, content);
      if (moduleId) openPurchaseSheet(moduleId, open);
      else open();
    },
  };
}

export type AccessGate = ReturnType<typeof useAccessGate>;
