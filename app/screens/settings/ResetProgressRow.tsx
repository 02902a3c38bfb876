import { useState } from 'react';

import { ListRow } from '@/components/List/ListRow';
import { ConfirmSheet } from '@/components/Sheets/ConfirmSheet';
import { useResetProgress } from '@/hooks/data/useResetProgress';

export function ResetProgressRow() {
  const resetProgress = useResetProgress();
  const [isConfirming, setIsConfirming] = useState(false);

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
        subtitle="Start again from nothing"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Reset your progress?"
          message="This clears your attempts, scores, bookmarks and ticks, and can't be undone. Your purchases and your count of free mocks stay as they are."
          confirmLabel="Reset progress"
          isDestructive
          onConfirm={confirmReset}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
