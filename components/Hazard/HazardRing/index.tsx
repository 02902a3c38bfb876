import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import type { Hazard } from '@/domain/content/hazardClip';

import { CLIP_ASPECT_RATIO } from '../ClipVideo';

/** A fraction of the frame's height. It keeps a distant hazard visible inside the stroke. */
const MIN_RADIUS = 0.09;

export interface HazardRingProps {
  hazard: Hazard;
  timeMs: SharedValue<number>;
}

/** Follows `hazard` while it is tracked. The parent must be exactly the video's frame. */
export function HazardRing({ hazard, timeMs }: HazardRingProps) {
  const styles = useStyles();
  const samples = hazard.positionSamples;
  const timesMs = samples.map((sample) => sample.timeMs);
  const xValues = samples.map(({ x }) => x);
  const yValues = samples.map(({ y }) => y);
  const radii = samples.map(({ radius }) => Math.max(MIN_RADIUS, radius));
  const startMs = Math.min(...timesMs);
  const endMs = Math.max(...timesMs);

  const positionStyle = useAnimatedStyle(() => {
    const currentMs = timeMs.get();
    const radiusY = interpolate(currentMs, timesMs, radii, Extrapolation.CLAMP);
    const radiusX = radiusY / CLIP_ASPECT_RATIO;
    const x = interpolate(currentMs, timesMs, xValues, Extrapolation.CLAMP);
    const y = interpolate(currentMs, timesMs, yValues, Extrapolation.CLAMP);
    return {
      opacity: currentMs >= startMs && currentMs <= endMs ? 1 : 0,
      left: `${(x - radiusX) * 100}%`,
      top: `${(y - radiusY) * 100}%`,
      width: `${radiusX * 200}%`,
      height: `${radiusY * 200}%`,
    };
  });

  return <Animated.View testID="hazard-ring" style={[styles.ring, positionStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    position: 'absolute',
    borderWidth: 3,
    borderColor: colors.displayText,
    borderRadius: RADIUS.pill,
    boxShadow: `0 0 3px ${colors.videoScrim}`,
    pointerEvents: 'none',
  },
}));
