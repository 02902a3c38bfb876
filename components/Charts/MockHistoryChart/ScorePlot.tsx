import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { useTheme } from '@/context/ThemeContext';

export const PLOT_HEIGHT = 168;

/** The scores are written in a row of this height, each under its point. */
const LABEL_ROW_HEIGHT = 24;
const AXIS_Y = PLOT_HEIGHT - LABEL_ROW_HEIGHT;
const VERTICAL_INSET = 14;

export interface ScorePlotProps {
  scores: number[];
  passMark: number;
  maxScore: number;
  width: number;
}

/** A line of scores, with the marks from the pass mark upwards shaded. A pass has a filled point. */
export function ScorePlot({ scores, passMark, maxScore, width }: ScorePlotProps) {
  const { colors } = useTheme();
  // The pass mark is never lower than the middle of the plot.
  const minScore = Math.min(...scores, passMark - (maxScore - passMark));
  const columnWidth = width / scores.length;
  const getY = (score: number) =>
    VERTICAL_INSET + ((maxScore - score) / (maxScore - minScore)) * (AXIS_Y - 2 * VERTICAL_INSET);
  const passY = getY(passMark);
  const points = scores.map((score, index) => ({
    score,
    x: (index + 0.5) * columnWidth,
    y: getY(score),
    isPass: score >= passMark,
  }));

  return (
    <>
      <Svg width={width} height={PLOT_HEIGHT}>
        <Rect width={width} height={passY} fill={colors.successSurface} />
        <Line x2={width} y1={AXIS_Y} y2={AXIS_Y} stroke={colors.border} />
        {points.map(({ x, y }) => (
          <Line key={x} x1={x} x2={x} y1={y} y2={AXIS_Y} stroke={colors.border} />
        ))}
        <Line x2={width} y1={passY} y2={passY} stroke={colors.successFill} strokeWidth={1.5} />
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {points.map(({ x, y, isPass }) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={5}
            fill={isPass ? colors.primary : colors.surface}
            stroke={colors.primary}
            strokeWidth={2.5}
          />
        ))}
      </Svg>
      {points.map(({ score, x, isPass }) => (
        <AppText
          key={x}
          variant="label"
          color={isPass ? 'success' : 'text'}
          align="center"
          maxScale={1.05}
          tabular
          style={[styles.score, { left: x - columnWidth / 2, width: columnWidth }]}
        >
          {score}
        </AppText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  score: { position: 'absolute', bottom: 0 },
});
