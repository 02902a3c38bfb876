import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const RESOLUTION_MS = 100;

/** Renders the caller each time that `timeMs` moves by a tenth of a second. */
export function useRoundedTime(timeMs: SharedValue<number>): number {
  const [roundedMs, setRoundedMs] = useState(0);
  useAnimatedReaction(
    () => Math.round(timeMs.get() / RESOLUTION_MS) * RESOLUTION_MS,
    (currentMs, previousMs) => {
      if (currentMs !== previousMs) scheduleOnRN(setRoundedMs, currentMs);
    },
  );
  return roundedMs;
}
