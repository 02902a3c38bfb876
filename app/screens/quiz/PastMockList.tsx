import { ActionButton } from '@/components/Buttons/ActionButton';
import { MockTrendCard } from '@/components/Charts/MockTrendCard';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { RowList } from '@/components/List/RowList';
import { MockHistoryRow } from '@/components/Quiz/MockHistoryRow';
import type { AttemptSummary, MockKind } from '@/domain/attempts/attempt';
import { MOCK_SCORING } from '@/domain/attempts/mockRules';
import { useOpenAttempt } from '@/hooks/quiz/useOpenAttempt';

export interface PastMockListProps {
  kind: MockKind;
  /** Newest first. */
  pastMocks: AttemptSummary[];
  emptyMessage: string;
  /** The button that an empty list offers. */
  startLabel: string;
  onStart(): void;
}

/** A screen's body: the trend, and a row for each submitted mock. */
export function PastMockList(props: PastMockListProps) {
  const { kind, pastMocks, emptyMessage, startLabel, onStart } = props;
  const openAttempt = useOpenAttempt();

  return (
    <RowList
      items={pastMocks}
      getKey={(mock) => mock.id}
      header={
        pastMocks.length > 1 && <MockTrendCard pastMocks={pastMocks} {...MOCK_SCORING[kind]} />
      }
      renderRow={(mock) => <MockHistoryRow attempt={mock} onPress={() => openAttempt(mock)} />}
      emptyState={
        <EmptyState title="No mocks yet" message={emptyMessage}>
          <ActionButton label={startLabel} onPress={onStart} />
        </EmptyState>
      }
    />
  );
}
