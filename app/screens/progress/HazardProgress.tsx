import { useNavigation } from '@react-navigation/native';

import { QueryStatus } from '@/components/Feedback/QueryStatus';
import { HAZARD_MOCK } from '@/domain/attempts/mockRules';
import { useHazardMockHistory } from '@/hooks/progress/useProgressReports';

import { MockHistoryCard } from './MockHistoryCard';
import { HazardProgressSection } from '../hazard/HazardProgressSection';

export function HazardProgress() {
  const navigation = useNavigation();
  const query = useHazardMockHistory();
  if (!query.data) return <QueryStatus query={query} />;

  return (
    <>
      <MockHistoryCard
        kind="hazardMock"
        mocks={query.data}
        passMark={HAZARD_MOCK.passMark}
        maxScore={HAZARD_MOCK.maxScore}
        onStart={() => navigation.navigate('HazardMockStart')}
      />
      <HazardProgressSection />
    </>
  );
}
