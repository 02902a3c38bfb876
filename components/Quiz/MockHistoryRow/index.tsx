import { PassBadge } from '@/components/Indicators/PassBadge';
import { ListRow } from '@/components/List/ListRow';
import type { AttemptSummary } from '@/domain/attempts/attempt';
import { formatDateTime } from '@/domain/text/dateFormatting';

export interface MockHistoryRowProps {
  /** A submitted mock of any kind. */
  attempt: AttemptSummary;
  onPress(): void;
}

export function MockHistoryRow({ attempt, onPress }: MockHistoryRowProps) {
  const isUnfinished = attempt.expiredWhileAway && !attempt.passed;
  return (
    <ListRow
      icon={attempt.passed ? 'award' : 'file-text'}
      iconTone={attempt.passed ? 'success' : 'neutral'}
      title={`${attempt.score}/${attempt.maxScore}`}
      subtitle={formatDateTime(attempt.startedAt) + (isUnfinished ? '\nExpired while away' : '')}
      trailing={!isUnfinished && <PassBadge passed={attempt.passed === true} />}
      onPress={onPress}
    />
  );
}
