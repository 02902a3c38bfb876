import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Buttons/Touchable';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { getPercentageTone } from '@/components/Indicators/percentageTone';
import { TONE_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import type { Coverage } from '@/domain/statistics/coverage';
import { getPercentage } from '@/domain/statistics/percentage';

import { ChartLegend } from '../ChartLegend';

export interface CoverageRowProps {
  icon: IconName;
  title: string;
  coverage: Coverage;
  /** The percentage over every answer ever given, where it is shown. */
  lifetimePercentage?: number | null;
  onPress(): void;
}

/** How much of a topic has been seen, and how much of that was right at the latest answer. */
export function CoverageRow(props: CoverageRowProps) {
  const { icon, title, coverage, lifetimePercentage = null, onPress } = props;
  const { questionCount, seenCount, correctCount } = coverage;
  const { isStacked } = useTheme();
  const styles = useStyles();

  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {!isStacked && <IconTile name={icon} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <View style={styles.bar}>
          <View style={[styles.correct, { flex: correctCount }]} />
          <View style={[styles.wrong, { flex: seenCount - correctCount }]} />
          <View style={{ flex: questionCount - seenCount }} />
        </View>
        <View style={styles.figures}>
          <AppText variant="caption" color="textMuted" tabular>
            {seenCount} of {questionCount} seen
          </AppText>
          {seenCount > 0 && (
            <Percentage label="Latest" value={getPercentage(correctCount, seenCount)} />
          )}
          {lifetimePercentage !== null && (
            <Percentage label="All time" value={lifetimePercentage} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

function Percentage({ label, value }: { label: string; value: number }) {
  return (
    <AppText variant="caption" color="textMuted">
      {label}{' '}
      <AppText variant="label" color={TONE_COLORS[getPercentageTone(value)].text} tabular>
        {value}%
      </AppText>
    </AppText>
  );
}

export function CoverageLegend() {
  return (
    <ChartLegend
      entries={[
        { label: 'Right', color: 'primary' },
        { label: 'Wrong', color: 'warningFill' },
        { label: 'Not seen', color: 'border' },
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 6 },
  bar: {
    height: 6,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  correct: { backgroundColor: colors.primary },
  wrong: { backgroundColor: colors.warningFill },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
}));
