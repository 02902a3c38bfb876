import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import type { AttemptSummary } from '@/domain/attempts/attempt';
import { formatDate } from '@/domain/text/dateFormatting';

import { ChartLegend } from '../ChartLegend';

const PLOT_HEIGHT = 132;
const MIN_BAR_HEIGHT = 3;
const LABEL_MAX_SCALE = 1.15;

export interface MockHistoryChartProps {
  /** Submitted mocks of one kind, oldest first. */
  mocks: AttemptSummary[];
  passMark: number;
  maxScore: number;
}

/** One bar for each mock, drawn from zero, with the pass mark across them. */
export function MockHistoryChart({ mocks, passMark, maxScore }: MockHistoryChartProps) {
  const styles = useStyles();
  const getHeight = (score: number) => Math.max(MIN_BAR_HEIGHT, (score / maxScore) * PLOT_HEIGHT);
  const dates = [
    ...new Set([mocks[0], mocks.at(-1)].map((mock) => mock && formatDate(mock.startedAt))),
  ];
  const scores = mocks.map(({ score }) => score).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={`Mock scores out of ${maxScore}, oldest first: ${scores}. Pass mark ${passMark}.`}
      style={styles.chart}
    >
      <View>
        <View style={styles.plot}>
          {mocks.map(({ id, score, passed }) => (
            <View key={id} style={styles.column}>
              <View
                style={[styles.bar, passed && styles.passedBar, { height: getHeight(score) }]}
              />
            </View>
          ))}
          <View style={[styles.passLine, { bottom: getHeight(passMark) }]} />
        </View>
        <View style={styles.labels}>
          {mocks.map(({ id, score, passed }) => (
            <View key={id} style={styles.column}>
              <AppText
                variant="label"
                color={passed ? 'success' : 'text'}
                maxScale={LABEL_MAX_SCALE}
                numberOfLines={1}
                tabular
              >
                {score}
              </AppText>
            </View>
          ))}
        </View>
      </View>
      <AppText variant="caption" color="textMuted" align="center">
        {dates.join(' to ')}
      </AppText>
      <ChartLegend
        entries={[
          { label: 'Pass', color: 'successFill' },
          { label: 'Fail', color: 'warningFill' },
          { label: `Pass mark ${passMark}`, color: 'text', isLine: true },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { gap: SPACING.sm },
  plot: {
    height: PLOT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  labels: { flexDirection: 'row', marginTop: SPACING.xs },
  column: { flex: 1, alignItems: 'center' },
  bar: {
    width: '56%',
    maxWidth: 28,
    borderTopLeftRadius: RADIUS.control / 2,
    borderTopRightRadius: RADIUS.control / 2,
    backgroundColor: colors.warningFill,
  },
  passedBar: { backgroundColor: colors.successFill },
  passLine: { position: 'absolute', left: 0, right: 0, height: 1.5, backgroundColor: colors.text },
}));
