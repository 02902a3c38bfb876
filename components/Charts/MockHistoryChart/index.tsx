import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/layout';
import type { AttemptSummary } from '@/domain/attempts/attempt';
import { formatDate } from '@/domain/text/dateFormatting';

import { PLOT_HEIGHT, ScorePlot } from './ScorePlot';
import { ChartLegend } from '../ChartLegend';

export interface MockHistoryChartProps {
  /** Submitted mocks of one kind, oldest first. */
  mocks: AttemptSummary[];
  passMark: number;
  maxScore: number;
}

export function MockHistoryChart({ mocks, passMark, maxScore }: MockHistoryChartProps) {
  const [width, setWidth] = useState(0);
  const scores = mocks.map(({ score }) => score);
  const dates = mocks.map(({ startedAt }) => formatDate(startedAt));

  return (
    <View
      accessible
      role="img"
      aria-label={`Mock scores out of ${maxScore}, oldest first: ${scores.join(', ')}. Pass mark ${passMark}.`}
      style={styles.chart}
    >
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <ScorePlot scores={scores} passMark={passMark} maxScore={maxScore} width={width} />
        )}
      </View>
      <View style={styles.footer}>
        <AppText variant="caption" color="textMuted">
          {[...new Set([dates[0], dates.at(-1)])].join(' to ')}
        </AppText>
        <ChartLegend
          entries={[{ label: `Pass mark ${passMark}`, color: 'successFill', isLine: true }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  plot: { height: PLOT_HEIGHT },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
