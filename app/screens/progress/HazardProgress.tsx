import { useNavigation } from '@react-navigation/native';

import { QueryStatus } from '@/components/Feedback/QueryStatus';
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
        onStart={() => navigation.navigate('HazardMockStart')}
      />
      <HazardProgressSection />
    </>
  );
}
