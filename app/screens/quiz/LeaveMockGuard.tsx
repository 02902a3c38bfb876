import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { TextButton } from '@/components/Buttons/TextButton';
import { Sheet } from '@/components/Sheets/Sheet';
import type { AttemptSummary } from '@/domain/attempts/attempt';
import { formatTime } from '@/domain/text/dateFormatting';

export interface LeaveMockGuardProps {
  attempt: AttemptSummary;
  onAbandon(): void;
}

/** Asks before the Close button, Android's Back or the iOS swipe leaves a running mock. */
export function LeaveMockGuard({ attempt, onAbandon }: LeaveMockGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const close = () => setBlockedAction(null);
  const leave = () => {
    close();
    navigation.dispatch(blockedAction);
  };
  const abandon = () => {
    close();
    onAbandon();
  };

  return (
    <Sheet title="Leave this test?" onClose={close}>
      <AppText color="textMuted">
        {attempt.deadlineAt === null
          ? 'Your answers are saved, and you can carry on whenever you like.'
          : `Your answers are saved, but the clock keeps running. The test ends at ${formatTime(attempt.deadlineAt)}.`}
      </AppText>
      <ActionButton label="Leave and come back" onPress={leave} />
      <ActionButton label="Abandon test" variant="danger" onPress={abandon} />
      <AppText variant="secondary" color="textMuted" align="center">
        {attempt.usedFreeStart
          ? "An abandoned test isn't marked, and still uses a free mock."
          : "An abandoned test isn't marked."}
      </AppText>
      <TextButton label="Keep going" size="large" isCentered onPress={close} />
    </Sheet>
  );
}
