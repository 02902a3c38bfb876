import { AppText } from '@/components/AppText';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { Notice } from '@/components/Feedback/Notice';
import { Sheet } from '@/components/Sheets/Sheet';
import type { SessionStart } from '@/hooks/account/useSessionStart';

export function MergeChoiceSheet({ flow }: { flow: SessionStart }) {
  if (flow.unconfirmedEmail === null) return null;
  return (
    <Sheet title="Is this your progress?" onClose={flow.cancel}>
      <AppText color="textMuted">
        This device has progress or purchases from another account, or from while you were signed
        out. You&apos;re signing in as {flow.unconfirmedEmail}.
      </AppText>
      <Notice
        tone="warning"
        icon="alert-circle"
        message="Progress that you don't add is removed from this device."
      />
      <ActionButton label="Add it to this account" onPress={() => flow.chooseMerge(true)} />
      <ActionButton
        label="Use this account's progress only"
        variant="secondary"
        onPress={() => flow.chooseMerge(false)}
      />
    </Sheet>
  );
}
