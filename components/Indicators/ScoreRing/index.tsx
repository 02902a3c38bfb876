import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { TONE_COLORS, type Tone } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FILL_DURATION_MS = 600;

// The ring is drawn in a box of 100 units, and scaled to `size`.
const CENTER = 50;
const RING_RADIUS = 43;
const STROKE_WIDTH = 8;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

export interface ScoreRingProps {
  /** From 0 to 1. */
  fraction: number;
  /** Where to draw the pass mark's tick, from 0 to 1. */
  markerFraction?: number;
  tone: Tone;
  size: number;
  /** Drawn in the centre. */
  children: ReactNode;
}

export function ScoreRing({ fraction, markerFraction, tone, size, children }: ScoreRingProps) {
  const { colors } = useTheme();
  const filledFraction = useSharedValue(0);
  const fillProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - filledFraction.get()),
  }));

  useEffect(() => {
    filledFraction.set(withTiming(fraction, { duration: FILL_DURATION_MS }));
  }, [filledFraction, fraction]);

  const circle = {
    cx: CENTER,
    cy: CENTER,
    r: RING_RADIUS,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg viewBox="0 0 100 100" width={size} height={size} style={styles.drawing} aria-hidden>
        <Circle {...circle} stroke={colors.border} />
        {fraction > 0 && (
          <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
            <AnimatedCircle
              {...circle}
              stroke={colors[TONE_COLORS[tone].fill]}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
              animatedProps={fillProps}
            />
          </G>
        )}
        {markerFraction !== undefined && (
          <Line
            x1={CENTER}
            x2={CENTER}
            y1={0}
            y2={2 * (CENTER - RING_RADIUS)}
            stroke={colors.text}
            strokeWidth={1.4}
            transform={`rotate(${markerFraction * 360} ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
});
