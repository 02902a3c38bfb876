import { AppText } from '@/components/AppText';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { TextButton } from '@/components/Buttons/TextButton';
import { Sheet } from '@/components/Sheets/Sheet';

export interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textMuted">{message}</AppText>
      <ActionButton
        label={confirmLabel}
        variant={props.isDestructive ? 'danger' : 'primary'}
        onPress={onConfirm}
      />
      <TextButton label={cancelLabel} size="large" isCentered onPress={onClose} />
    </Sheet>
  );
}
