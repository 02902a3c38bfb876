import type { ScreenProps } from '@/app/navigation/stack';
import { Screen } from '@/components/Layout/Screen';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { useHazardOverview } from '@/hooks/hazard/useHazardQueries';

import { PendingScreen } from '../errors/PendingScreen';
import { PastMockList } from '../quiz/PastMockList';

export function HazardPastMocksScreen({ navigation }: ScreenProps<'HazardPastMocks'>) {
  const query = useHazardOverview();
  if (!query.data) return <PendingScreen query={query} />;

  return (
    <Screen>
      <ScreenHeader title="Past hazard mocks" />
      <PastMockList
        kind="hazardMock"
        pastMocks={query.data.pastMocks}
        emptyMessage="Each mock you finish is kept here, with its score and a replay of every clip."
        startLabel="Start hazard mock"
        onStart={() => navigation.replace('HazardMockStart')}
      />
    </Screen>
  );
}
