import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useAnnouncement } from '@/components/Feedback/useAnnouncement';
import { ScoreRing } from '@/components/Indicators/ScoreRing';
import { Card } from '@/components/Layout/Card';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import type { Coaching } from '@/domain/hazard/coaching';

import { getClipScoreTone } from '../scoreTone';

export interface ClipScoreCardProps {
  score: number;
  maxScore: number;
  /** One entry for each hazard, or one for the whole clip. */
  coaching: Coaching[];
  isPatternDetected: boolean;
}

export function ClipScoreCard(props: ClipScoreCardProps) {
  const { score, maxScore, coaching, isPatternDetected } = props;
  const { isStacked } = useTheme();
  const scoreLabel = `Score ${score} out of ${maxScore}`;
  useAnnouncement([scoreLabel, ...coaching.map(({ headline }) => headline)].join('. '));

  return (
    <Card style={[styles.card, !isStacked && styles.row]}>
      <View accessible role="img" aria-label={scoreLabel}>
        <ScoreRing size={84} fraction={score / maxScore} tone={getClipScoreTone(score, maxScore)}>
          <View style={styles.figure}>
            <AppText variant="question" maxScale={1} tabular>
              {score}
            </AppText>
            <AppText variant="secondaryStrong" color="textMuted" maxScale={1}>
              /{maxScore}
            </AppText>
          </View>
        </ScoreRing>
      </View>
      <View style={styles.coaching}>
        {coaching.map(({ headline, message }, index) => (
          <View key={index} style={styles.entry}>
            <AppText
              role="heading"
              aria-level={2}
              variant="heading"
              color={isPatternDetected ? 'danger' : 'text'}
            >
              {coaching.length > 1 ? `Hazard ${index + 1}: ${headline.toLowerCase()}` : headline}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              {message}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  figure: { flexDirection: 'row', alignItems: 'baseline' },
  coaching: { flexShrink: 1, gap: SPACING.md },
  entry: { gap: 2 },
});
