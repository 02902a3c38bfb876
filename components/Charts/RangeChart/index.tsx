import { View, type DimensionValue } from 'react-native';

import { AppText } from '@/components/AppText';
import { TONE_COLORS, type Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';

const AXIS_MAX = 100;
const AXIS_STEP = 10;
const HIGHEST_AXIS_MIN = 50;
const MARKER_WIDTH = 96;

export interface RangeChartProps {
  /** Scores out of 100. */
  low: number;
  high: number;
  passMark: number;
  tone: Tone;
}

/** Decorative: the range that it shows is always beside it as text. */
export function RangeChart({ low, high, passMark, tone }: RangeChartProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const axisMin = Math.min(HIGHEST_AXIS_MIN, Math.floor(low / AXIS_STEP) * AXIS_STEP);
  const getLength = (marks: number): DimensionValue => `${(marks / (AXIS_MAX - axisMin)) * 100}%`;

  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.track}>
        <View
          style={[
            styles.range,
            {
              left: getLength(low - axisMin),
              width: getLength(high - low),
              backgroundColor: colors[TONE_COLORS[tone].fill],
            },
          ]}
        />
      </View>
      <View style={[styles.marker, { left: getLength(passMark - axisMin) }]}>
        <AppText variant="label" maxScale={1.15}>
          Pass mark {passMark}
        </AppText>
        <View style={styles.tick} />
      </View>
      <View style={styles.axis}>
        {[axisMin, AXIS_MAX].map((value) => (
          <AppText key={value} variant="caption" color="textMuted" maxScale={1.5}>
            {value}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { paddingTop: 27, gap: SPACING.xs },
  track: { height: 14, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  range: { position: 'absolute', top: 0, bottom: 0, borderRadius: RADIUS.pill },
  marker: {
    position: 'absolute',
    top: 0,
    width: MARKER_WIDTH,
    height: 47,
    marginLeft: -MARKER_WIDTH / 2,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  tick: { width: 2, height: 26, borderRadius: RADIUS.pill, backgroundColor: colors.text },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
