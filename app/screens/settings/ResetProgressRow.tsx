import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ListRow } from '@/components/List/ListRow';
import { ConfirmSheet } from '@/components/Sheets/ConfirmSheet';
import { useSession } from '@/context/SessionContext';
import { useResetProgress } from '@/hooks/data/useResetProgress';
import { showToast } from '@/hooks/toasts';

export function ResetProgressRow() {
  const { resetProgress, isResetting } = useResetProgress();
  const isSignedIn = useSession().status === 'signedIn';
  const [isConfirming, setIsConfirming] = useState(false);
  const scope = isSignedIn ? 'in your account and on all your devices' : 'on this device';

  // A signed-in reset syncs first, and would also clear anything answered in the meantime.
  usePreventRemove(isResetting, () => showToast('info', 'Still resetting. This takes a moment.'));

  function confirmReset() {
    setIsConfirming(false);
    resetProgress();
  }

  return (
    <>
      <ListRow
        icon="trash-2"
        iconTone="danger"
        title="Reset progress"
        subtitle={isResetting ? 'Resetting…' : 'Start again from nothing'}
        onPress={isResetting ? undefined : () => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Reset your progress?"
          message={`This clears your attempts, scores, bookmarks and ticks ${scope}, and can't be undone. Your purchases and your count of free mocks stay as they are.`}
          confirmLabel="Reset progress"
          isDestructive
          onConfirm={confirmReset}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
