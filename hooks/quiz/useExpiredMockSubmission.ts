import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import { submitExpiredAttempts } from '@/services/quiz/settleAttempts';

import { showSaveError } from '../toasts';
import { useAppStateChange } from '../useAppStateChange';

/** Submits a mock whose time ran out in the background, whichever screen the app returns to. */
export function useExpiredMockSubmission(): void {
  const storage = useStorage();
  const { clock } = useServices();
  useAppStateChange((isActive) => {
    if (isActive) submitExpiredAttempts(storage, clock.getNow()).catch(showSaveError);
  });
}
