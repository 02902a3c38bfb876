import type { ScreenProps } from '@/app/navigation/stack';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { MockTrendCard } from '@/components/Charts/MockTrendCard';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { Screen } from '@/components/Layout/Screen';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { RowList } from '@/components/List/RowList';
import { MockHistoryRow } from '@/components/Quiz/MockHistoryRow';
import { HAZARD_MOCK } from '@/domain/attempts/mockRules';
import { useHazardOverview } from '@/hooks/hazard/useHazardQueries';
import { useOpenAttempt } from '@/hooks/quiz/useOpenAttempt';

import { PendingScreen } from '../errors/PendingScreen';

export function HazardPastMocksScreen({ navigation }: ScreenProps<'HazardPastMocks'>) {
  const query = useHazardOverview();
  const openAttempt = useOpenAttempt();
  if (!query.data) return <PendingScreen query={query} />;

  return (
    <Screen>
      <ScreenHeader title="Past hazard mocks" />
      <RowList
        items={query.data.pastMocks}
        getKey={(mock) => mock.id}
        header={
          query.data.pastMocks.length > 1 && (
            <MockTrendCard
              pastMocks={query.data.pastMocks}
              passMark={HAZARD_MOCK.passMark}
              maxScore={HAZARD_MOCK.maxScore}
            />
          )
        }
        renderRow={(mock) => <MockHistoryRow attempt={mock} onPress={() => openAttempt(mock)} />}
        emptyState={
          <EmptyState
            title="No mocks yet"
            message="Each mock you finish is kept here, with its score and a replay of every clip."
          >
            <ActionButton
              label="Start hazard mock"
              onPress={() => navigation.replace('HazardMockStart')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
