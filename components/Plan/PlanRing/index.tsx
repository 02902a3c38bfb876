import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ScoreRing } from '@/components/Indicators/ScoreRing';

export interface PlanRingProps {
  /** From 0 to 1. */
  doneFraction: number;
  size: number;
}

/** Decorative: the progress that it shows is always beside it as text. */
export function PlanRing({ doneFraction, size }: PlanRingProps) {
  const isDone = doneFraction === 1;
  const tone = isDone ? 'success' : 'primary';
  return (
    <View aria-hidden>
      <ScoreRing fraction={doneFraction} tone={tone} size={size}>
        <Icon name={isDone ? 'check' : 'calendar'} size={size * 0.4} color={tone} />
      </ScoreRing>
    </View>
  );
}
