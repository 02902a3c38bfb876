import type { ScreenProps } from '@/app/navigation/stack';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { MockTrendCard } from '@/components/Charts/MockTrendCard';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { Screen } from '@/components/Layout/Screen';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { RowList } from '@/components/List/RowList';
import { MockHistoryRow } from '@/components/Quiz/MockHistoryRow';
import { THEORY_MOCK } from '@/domain/attempts/mockRules';
import { useTheoryOverview } from '@/hooks/data/useOverviews';
import { useOpenAttempt } from '@/hooks/quiz/useOpenAttempt';

import { PendingScreen } from '../errors/PendingScreen';

export function PastMocksScreen({ navigation }: ScreenProps<'PastMocks'>) {
  const query = useTheoryOverview();
  const openAttempt = useOpenAttempt();
  if (!query.data) return <PendingScreen query={query} />;

  return (
    <Screen>
      <ScreenHeader title="Past mocks" />
      <RowList
        items={query.data.pastMocks}
        getKey={(mock) => mock.id}
        header={
          query.data.pastMocks.length > 1 && (
            <MockTrendCard
              pastMocks={query.data.pastMocks}
              passMark={THEORY_MOCK.passMark}
              maxScore={THEORY_MOCK.questionCount}
            />
          )
        }
        renderRow={(mock) => <MockHistoryRow attempt={mock} onPress={() => openAttempt(mock)} />}
        emptyState={
          <EmptyState
            title="No mocks yet"
            message="Each mock you finish is kept here, with its score and your answers."
          >
            <ActionButton
              label="Start mock test"
              onPress={() => navigation.replace('TheoryMock')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
