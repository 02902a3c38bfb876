import { QueryStatus } from '@/components/Feedback/QueryStatus';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { TabHeader } from '@/components/Layout/TabHeader';
import { TileRow } from '@/components/Layout/TileRow';
import { RowGroup } from '@/components/List/RowGroup';
import { useHomeOverview } from '@/hooks/data/useOverviews';

import { ContinueCard } from './home/ContinueCard';
import { FirstUseCard } from './home/FirstUseCard';
import { LastMockCard } from './home/LastMockCard';
import { ModuleList } from './home/ModuleList';
import { WeakTopics } from './home/WeakTopics';
import { SearchButton } from './SearchButton';
import { StudyRow } from '../screens/study/StudyRow';

export function HomeTab() {
  const query = useHomeOverview();
  const overview = query.data;

  return (
    <Screen>
      <ScreenBody>
        <TabHeader title="Nearside" subtitle="Bus licence theory" trailing={<SearchButton />} />
        {!overview && <QueryStatus query={query} />}
        {overview?.hasAttempts === false && <FirstUseCard />}
        {overview?.hasAttempts && (
          <>
            <ContinueCard
              runningAttempt={overview.runningAttempt}
              weakTopics={overview.weakTopics}
            />
            <TileRow>
              <LastMockCard lastMock={overview.lastMock} trendScores={overview.trendScores} />
            </TileRow>
            <WeakTopics weakTopics={overview.weakTopics} />
            <RowGroup>
              <StudyRow />
            </RowGroup>
          </>
        )}
        {overview && <ModuleList />}
      </ScreenBody>
    </Screen>
  );
}
