import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/Buttons/IconButton';
import { QueryStatus } from '@/components/Feedback/QueryStatus';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { TabHeader } from '@/components/Layout/TabHeader';
import { RowGroup } from '@/components/List/RowGroup';
import { PastMocksRow } from '@/components/Quiz/PastMocksRow';
import { useHazardOverview } from '@/hooks/hazard/useHazardQueries';

import { ClipGrid } from '../screens/hazard/ClipGrid';
import { HazardMockCard } from '../screens/hazard/HazardMockCard';

export function HazardTab() {
  const navigation = useNavigation();
  const query = useHazardOverview();
  const overview = query.data;
  const lastMock = overview?.pastMocks[0];

  return (
    <Screen>
      <ScreenBody>
        <TabHeader
          title="Hazard perception"
          trailing={
            <IconButton
              icon="help-circle"
              label="How it works"
              onPress={() => navigation.navigate('HazardTutorial')}
            />
          }
        />
        {overview ? (
          <>
            <HazardMockCard runningMock={overview.runningMock} />
            {lastMock && (
              <RowGroup>
                <PastMocksRow
                  lastMock={lastMock}
                  mockCount={overview.pastMocks.length}
                  onPress={() => navigation.navigate('HazardPastMocks')}
                />
              </RowGroup>
            )}
            <ClipGrid historiesByClipId={overview.historiesByClipId} />
          </>
        ) : (
          <QueryStatus query={query} />
        )}
      </ScreenBody>
    </Screen>
  );
}
