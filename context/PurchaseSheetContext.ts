import type { ModuleId } from '@/domain/access/access';

import { createRequiredContext } from './createRequiredContext';

/** `onUnlocked` takes the learner on to the item that they tapped. */
export type OpenPurchaseSheet = (moduleId: ModuleId, onUnlocked?: () => void) => void;

export const [PurchaseSheetContext, useOpenPurchaseSheet] =
  createRequiredContext<OpenPurchaseSheet>('PurchaseSheetContext');
