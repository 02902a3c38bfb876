import type { ScreenProps } from '@/app/navigation/stack';
import { useHazardMock } from '@/hooks/hazard/useHazardQueries';

import { HazardMockResult } from './HazardMockResult';
import { PausedHazardMock } from './PausedHazardMock';
import { PendingScreen } from '../errors/PendingScreen';

export function HazardMockScreen({ route }: ScreenProps<'HazardMock'>) {
  const query = useHazardMock(route.params.attemptId);
  if (!query.data) return <PendingScreen query={query} />;

  const { attempt } = query.data;
  return attempt.state === 'submitted' ? (
    <HazardMockResult attempt={attempt} />
  ) : (
    <PausedHazardMock attempt={attempt} />
  );
}
