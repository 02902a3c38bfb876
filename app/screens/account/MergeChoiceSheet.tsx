import { AppText } from '@/components/AppText';
import { ActionButton } from '@/components/Buttons/ActionButton';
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
      <ActionButton label="Add it to this account" onPress={() => flow.chooseMerge(true)} />
      <ActionButton
        label="Use this account's progress only"
        variant="secondary"
        onPress={() => flow.chooseMerge(false)}
      />
      <AppText variant="secondary" color="textMuted" align="center">
        Progress that you don&apos;t add is removed from this device.
      </AppText>
    </Sheet>
  );
}
