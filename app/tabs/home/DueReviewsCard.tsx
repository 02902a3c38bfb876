import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { QueryStatusProps } from '@/components/Feedback/QueryStatus';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/Layout/Card';
import { SPACING } from '@/constants/layout';
import { formatDaysAhead, type CalendarDay } from '@/domain/calendar/calendarDay';
import { REVIEW_ROUND_SIZE, type ReviewQueue } from '@/domain/review/reviewQueue';
import { useStartQuiz } from '@/hooks/quiz/useStartQuiz';

export interface DueReviewsCardProps extends QueryStatusProps {
  /** Null until `query` has loaded. */
  queue: ReviewQueue | null;
  today: CalendarDay;
}

export function DueReviewsCard({ query, queue, today }: DueReviewsCardProps) {
  const startQuiz = useStartQuiz();

  if (!queue) {
    return query.isError ? (
      <Tile note="Try again" onPress={query.refetch} />
    ) : (
      <Tile note="Checking…" />
    );
  }
  if (queue.remaining.length === 0) {
    const { nextDueDay } = queue;
    const note =
      nextDueDay === null ? 'Nothing yet' : `More ${formatDaysAhead(nextDueDay - today)}`;
    return <Tile count={0} note={note} />;
  }

  const questionIds = queue.remaining.slice(0, REVIEW_ROUND_SIZE).map(({ id }) => id);
  return (
    <Tile
      count={queue.remaining.length}
      note="Review now"
      onPress={() => startQuiz({ kind: 'spacedRepetition', questionIds })}
    />
  );
}

function Tile({ count, note, onPress }: { count?: number; note: string; onPress?(): void }) {
  return (
    <Card accessible onPress={onPress} style={styles.card}>
      <AppText variant="secondary" color="textMuted">
        Due for review
      </AppText>
      <AppText variant="title" color={count ? 'text' : 'textMuted'} tabular>
        {count ?? '–'}
      </AppText>
      <View style={styles.note}>
        <AppText
          variant={onPress ? 'secondaryStrong' : 'secondary'}
          color={onPress ? 'primary' : 'textMuted'}
          style={styles.noteText}
        >
          {note}
        </AppText>
        {onPress && <Icon name="chevron-right" size={18} color="primary" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs },
  note: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  noteText: { flexShrink: 1 },
});
