import { useStorage } from '@/context/StorageContext';
import { deleteLocalProgress } from '@/database/progress/resetProgress';

import { showSaveError, showToast } from '../toasts';

export function useResetProgress() {
  const { progressDatabase } = useStorage();
  return function resetProgress() {
    deleteLocalProgress(progressDatabase).then(
      () => showToast('success', 'Your progress has been reset'),
      showSaveError,
    );
  };
}
