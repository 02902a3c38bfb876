import { AppText } from '@/components/AppText';
import { TextButton } from '@/components/Buttons/TextButton';
import { Notice } from '@/components/Feedback/Notice';
import { Card } from '@/components/Layout/Card';
import type { Hazard } from '@/domain/content/hazardClip';

export interface HazardExplanationProps {
  hazard: Hazard;
  /** From 1, where the clip has more than one hazard. */
  hazardNumber: number | null;
  onJump(): void;
}

export function HazardExplanation({ hazard, hazardNumber, onJump }: HazardExplanationProps) {
  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="heading">
        {hazardNumber === null ? 'What happened' : `Hazard ${hazardNumber}`}
      </AppText>
      <Notice tone="warning" icon="eye" message={`The clue: ${hazard.clue}`} />
      <AppText>{hazard.explanation}</AppText>
      <TextButton label="Watch it develop" icon="play" onPress={onJump} />
    </Card>
  );
}
