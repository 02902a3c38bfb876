import { useServices } from '@/context/ServicesContext';
import type { ModuleId } from '@/domain/access/access';
import { isUnlinked } from '@/domain/purchases/order';
import { describeUnlock } from '@/domain/purchases/ownership';

import { showToast } from '../toasts';

const SAVE_REFERENCE_PROMPT = 'Save your payment reference from More, under Restore purchases.';

/** Returns a function that reports an unlock which the Purchase sheet did not show. */
export function useUnlockToast() {
  const { billing } = useServices();
  return async function showUnlockToast(moduleIds: ModuleId[]): Promise<void> {
    const orders = await billing.getOrders().catch(() => []);
    const needsSaving = orders.some(
      (order) => moduleIds.includes(order.module) && isUnlinked(order),
    );
    const message = describeUnlock(moduleIds);
    showToast('success', needsSaving ? `${message}. ${SAVE_REFERENCE_PROMPT}` : message);
  };
}
