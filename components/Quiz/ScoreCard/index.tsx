import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useAnnouncement } from '@/components/Feedback/useAnnouncement';
import { FigureRow, type FigureRowProps } from '@/components/Indicators/FigureRow';
import { getPercentageTone } from '@/components/Indicators/percentageTone';
import { ScoreRing } from '@/components/Indicators/ScoreRing';
import { Card } from '@/components/Layout/Card';
import { TONE_COLORS, type Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import type { AttemptSummary } from '@/domain/attempts/attempt';
import { getPassMark } from '@/domain/attempts/mockRules';
import { getPercentage } from '@/domain/statistics/percentage';

export interface ScoreCardProps {
  attempt: AttemptSummary;
  figures: FigureRowProps['figures'];
}

/** The headline of a submitted attempt: its score, and for a mock, pass or fail. */
export function ScoreCard({ attempt, figures }: ScoreCardProps) {
  const styles = useStyles();
  const { score, maxScore } = attempt;
  const passMark = getPassMark(attempt.kind);
  const { verdict, tone } = getVerdict(attempt);
  useAnnouncement(`${score} out of ${maxScore}. ${verdict}`);

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={`${score}/${maxScore} ${verdict}`}>
        <ScoreRing
          size={184}
          fraction={score / maxScore}
          markerFraction={passMark === null ? undefined : passMark / maxScore}
          tone={tone}
        >
          <AppText variant="score" tabular>
            {score}
            <AppText variant="heading" color="textMuted" maxScale={1} style={styles.maxScore}>
              /{maxScore}
            </AppText>
          </AppText>
          <AppText variant="heading" color={TONE_COLORS[tone].text} maxScale={1.3}>
            {verdict}
          </AppText>
        </ScoreRing>
      </View>
      {passMark !== null && (
        <AppText variant="secondary" color="textMuted" align="center">
          {describeMargin(score, passMark)}
        </AppText>
      )}
      <View style={styles.divider} />
      <FigureRow figures={figures} />
    </Card>
  );
}

function getVerdict({ passed, score, maxScore }: AttemptSummary): { verdict: string; tone: Tone } {
  if (passed === true) return { verdict: 'Pass', tone: 'success' };
  if (passed === false) return { verdict: 'Fail', tone: 'danger' };
  const percentage = getPercentage(score, maxScore);
  return { verdict: `${percentage}%`, tone: getPercentageTone(percentage) };
}

function describeMargin(score: number, passMark: number): string {
  if (score === passMark) return `Exactly the pass mark of ${passMark}`;
  const direction = score > passMark ? 'above' : 'below';
  return `${Math.abs(score - passMark)} ${direction} the pass mark of ${passMark}`;
}

const useStyles = createThemedStyles((colors) => ({
  card: { alignItems: 'center', gap: SPACING.md },
  // On Android a nested span's line height applies to the whole line.
  maxScore: { lineHeight: 50 },
  divider: { alignSelf: 'stretch', height: 1, backgroundColor: colors.border },
}));
