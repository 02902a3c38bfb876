import { ActionButton } from '@/components/Buttons/ActionButton';
import { ScreenFooter } from '@/components/Layout/ScreenFooter';

export interface QuizFooterProps {
  isFirst: boolean;
  /** Replaces Next, as on the last question. */
  forwardAction?: { label: string; onPress(): void };
  onMove(offset: number): void;
}

export function QuizFooter({ isFirst, forwardAction, onMove }: QuizFooterProps) {
  const nextAction = { label: 'Next', onPress: () => onMove(1) };
  return (
    <ScreenFooter
      secondary={
        <ActionButton
          label="Previous"
          variant="secondary"
          disabled={isFirst}
          onPress={() => onMove(-1)}
        />
      }
      primary={<ActionButton {...(forwardAction ?? nextAction)} />}
    />
  );
}
