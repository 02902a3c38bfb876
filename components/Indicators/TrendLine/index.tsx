import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';

const HEIGHT = 40;
const INSET = 5;

export interface TrendLineProps {
  /** Oldest first. */
  scores: number[];
  passMark: number;
}

export function TrendLine({ scores, passMark }: TrendLineProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const lowest = Math.min(...scores, passMark - 1);
  const highest = Math.max(...scores, passMark + 1);

  const getY = (score: number) =>
    INSET + ((highest - score) / (highest - lowest)) * (HEIGHT - 2 * INSET);
  const points = scores.map((score, index) => ({
    x: INSET + (index / Math.max(1, scores.length - 1)) * (width - 2 * INSET),
    y: getY(score),
  }));
  const lastPoint = points.at(-1);

  return (
    <View
      // A layout-only view is flattened away on a phone, and its label with it.
      collapsable={false}
      role="img"
      aria-label={`Recent scores: ${scores.join(', ')}`}
      style={{ height: HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && lastPoint && (
        <Svg width={width} height={HEIGHT}>
          <Line
            x1={0}
            x2={width}
            y1={getY(passMark)}
            y2={getY(passMark)}
            stroke={colors.borderStrong}
            strokeDasharray="3 4"
          />
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={4} fill={colors.primary} />
        </Svg>
      )}
    </View>
  );
}
