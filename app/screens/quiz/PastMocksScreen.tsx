import type { ScreenProps } from '@/app/navigation/stack';
import { Screen } from '@/components/Layout/Screen';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { useTheoryOverview } from '@/hooks/data/useOverviews';

import { PastMockList } from './PastMockList';
import { PendingScreen } from '../errors/PendingScreen';

export function PastMocksScreen({ navigation }: ScreenProps<'PastMocks'>) {
  const query = useTheoryOverview();
  if (!query.data) return <PendingScreen query={query} />;

  return (
    <Screen>
      <ScreenHeader title="Past mocks" />
      <PastMockList
        kind="theoryMock"
        pastMocks={query.data.pastMocks}
        emptyMessage="Each mock you finish is kept here, with its score and your answers."
        startLabel="Start mock test"
        onStart={() => navigation.replace('TheoryMock')}
      />
    </Screen>
  );
}
