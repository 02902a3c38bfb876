import { useMutation } from '@tanstack/react-query';

import { useSyncEngine } from '@/context/SyncContext';

import { showSaveError, showToast } from '../toasts';

export function useResetProgress() {
  const sync = useSyncEngine();
  const { mutate, isPending } = useMutation({
    mutationFn: sync.resetProgress,
    onSuccess() {
      showToast('success', 'Your progress has been reset');
      void sync.syncNow();
    },
    onError: showSaveError,
  });
  return { resetProgress: () => mutate(), isResetting: isPending };
}
