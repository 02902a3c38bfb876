import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RangeChart } from '@/components/Charts/RangeChart';
import { Badge } from '@/components/Indicators/Badge';
import { ProgressBar } from '@/components/Indicators/ProgressBar';
import { Card } from '@/components/Layout/Card';
import { SPACING } from '@/constants/layout';
import { THEORY_MOCK } from '@/domain/attempts/mockRules';
import {
  ESTIMATE_MIN_QUESTION_COUNT,
  ESTIMATE_MIN_TOPIC_COUNT,
  type MockEstimate,
} from '@/domain/estimate/mockEstimate';
import { formatCount } from '@/domain/text/formatting';
import { useAccess } from '@/hooks/data/useAccess';

type EstimateWithStatus<Status> = Extract<MockEstimate, { status: Status }>;

export function EstimateCard({ estimate }: { estimate: MockEstimate }) {
  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="secondary" color="textMuted">
        Estimated mock score
      </AppText>
      {estimate.status === 'ready' ? <ScoreRange {...estimate} /> : <MissingData {...estimate} />}
    </Card>
  );
}

function ScoreRange({ low, high, untriedTopicCount }: EstimateWithStatus<'ready'>) {
  const { passMark } = THEORY_MOCK;
  const { label, tone } = compareWithPassMark(low, high);
  return (
    <>
      <View style={styles.headline}>
        <AppText variant="title" tabular>
          {low} to {high}
        </AppText>
        <View style={styles.badge}>
          <Badge label={label} tone={tone} />
        </View>
      </View>
      <RangeChart low={low} high={high} passMark={passMark} tone={tone} />
      <AppText variant="secondary" color="textMuted">
        Based on questions you met for the first time or after a week away, so repeats don&apos;t
        raise it.
        {untriedTopicCount > 0 &&
          ` The range is wider because of ${formatCount(untriedTopicCount, 'topic')} you haven't tried.`}{' '}
        It&apos;s a guide, not a promise of a pass.
      </AppText>
    </>
  );
}

function compareWithPassMark(low: number, high: number) {
  if (low >= THEORY_MOCK.passMark) return { label: 'In the pass range', tone: 'success' } as const;
  if (high < THEORY_MOCK.passMark)
    return { label: 'Below the pass mark', tone: 'warning' } as const;
  return { label: 'Around the pass mark', tone: 'primary' } as const;
}

function MissingData({ answeredCount, triedTopicCount }: EstimateWithStatus<'insufficientData'>) {
  const isTrial = !useAccess().ownedModules.includes(1);
  const questionCount = Math.min(answeredCount, ESTIMATE_MIN_QUESTION_COUNT);
  const topicCount = Math.min(triedTopicCount, ESTIMATE_MIN_TOPIC_COUNT);
  const fraction = Math.min(
    questionCount / ESTIMATE_MIN_QUESTION_COUNT,
    topicCount / ESTIMATE_MIN_TOPIC_COUNT,
  );

  return (
    <>
      <AppText variant="question">Not enough answers yet</AppText>
      <AppText variant="secondary" color="textMuted">
        Answer {ESTIMATE_MIN_QUESTION_COUNT} different questions across {ESTIMATE_MIN_TOPIC_COUNT}{' '}
        or more topics to see your likely range.{isTrial && ' That needs the topics in Module 1.'}
      </AppText>
      {!isTrial && (
        <>
          <ProgressBar fraction={fraction} />
          <AppText variant="secondaryStrong" tabular>
            {questionCount} of {ESTIMATE_MIN_QUESTION_COUNT} questions · {topicCount} of{' '}
            {ESTIMATE_MIN_TOPIC_COUNT} topics
          </AppText>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%' },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
