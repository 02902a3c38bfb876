import { View, type AccessibilityActionEvent } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import type { HazardClip } from '@/domain/content/hazardClip';
import { getScoreAtTime } from '@/domain/hazard/scoring';
import type { TimelineScale } from '@/domain/hazard/timelineScale';

import { useRoundedTime } from '../useRoundedTime';

/** Shorter than the narrowest band, so that stepping visits each one. */
const ACCESSIBILITY_STEP_MS = 500;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface PlayheadProps {
  clip: HazardClip;
  scale: TimelineScale;
  trackWidth: number;
  timeMs: SharedValue<number>;
  onSeek(timeMs: number): void;
}

/** The moving line, and the slider that stands for the whole timeline to a screen reader. */
export function Playhead({ clip, scale, trackWidth, timeMs, onSeek }: PlayheadProps) {
  const styles = useStyles();
  const roundedMs = useRoundedTime(timeMs);
  const { timesMs, fractions } = scale;
  const positionStyle = useAnimatedStyle(() => {
    const fraction = interpolate(timeMs.get(), timesMs, fractions, Extrapolation.CLAMP);
    return { transform: [{ translateX: fraction * trackWidth }] };
  });

  function stepTime({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSeek(roundedMs + direction * ACCESSIBILITY_STEP_MS);
  }

  const score = Math.max(...clip.hazards.map((hazard) => getScoreAtTime(hazard, roundedMs)));
  const scoreText = score > 0 ? `a tap here scores ${score}` : 'outside the scoring window';
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Clip timeline"
      aria-valuemin={0}
      aria-valuemax={clip.durationMs}
      aria-valuenow={roundedMs}
      aria-valuetext={`${roundedMs / 1000} seconds, ${scoreText}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepTime}
      style={styles.slider}
    >
      <Animated.View style={[styles.playhead, positionStyle]}>
        <View style={styles.line} />
        <View style={styles.thumb} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slider: { position: 'absolute', inset: 0 },
  playhead: { position: 'absolute', left: -7, bottom: 0, width: 14, alignItems: 'center' },
  line: { width: 2, height: 34, backgroundColor: colors.text },
  thumb: { width: 14, height: 14, borderRadius: RADIUS.pill, backgroundColor: colors.text },
}));
