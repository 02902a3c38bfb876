import { QueryStatus } from '@/components/Feedback/QueryStatus';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { TabHeader } from '@/components/Layout/TabHeader';
import { TileRow } from '@/components/Layout/TileRow';
import { RowGroup } from '@/components/List/RowGroup';
import { describeCountdown } from '@/domain/plan/testDates';
import { useHomeOverview } from '@/hooks/data/useOverviews';
import { useRevisionDay } from '@/hooks/plan/useRevisionDay';

import { ContinueCard } from './home/ContinueCard';
import { DueReviewsCard } from './home/DueReviewsCard';
import { FirstUseCard } from './home/FirstUseCard';
import { LastMockCard } from './home/LastMockCard';
import { ModuleChips } from './home/ModuleChips';
import { ModuleList } from './home/ModuleList';
import { TestDatesRow } from './home/TestDatesRow';
import { TodayCard } from './home/TodayCard';
import { WeakTopics } from './home/WeakTopics';
import { SearchButton } from './SearchButton';
import { StudyRow } from '../screens/study/StudyRow';

export function HomeTab() {
  const query = useHomeOverview();
  const overview = query.data;
  // A query of its own, so that rebuilding the schedule after a large sync delays only its cards.
  const { query: revisionQuery, revisionDay, today, testDays } = useRevisionDay();
  const countdown = describeCountdown(testDays, today);
  const todayCard = countdown !== null && <TodayCard plan={revisionDay?.plan ?? null} />;

  return (
    <Screen>
      <ScreenBody>
        <TabHeader
          title="Nearside"
          subtitle={countdown ?? 'Bus licence theory'}
          trailing={<SearchButton />}
        />
        {!overview && <QueryStatus query={query} />}
        {overview?.hasAttempts === false && (
          <>
            <FirstUseCard />
            {todayCard}
          </>
        )}
        {overview?.hasAttempts && (
          <>
            <ContinueCard
              runningAttempt={overview.runningAttempt}
              weakTopics={overview.weakTopics}
            />
            <TileRow>
              <LastMockCard lastMock={overview.lastMock} trendScores={overview.trendScores} />
              <DueReviewsCard
                query={revisionQuery}
                queue={revisionDay?.reviewQueue ?? null}
                today={today}
              />
            </TileRow>
            {todayCard}
            <WeakTopics weakTopics={overview.weakTopics} />
            <RowGroup>
              <StudyRow />
            </RowGroup>
          </>
        )}
        {overview?.hasAttempts === false && <ModuleList />}
        {overview && countdown === null && <TestDatesRow testDays={testDays} />}
        {overview?.hasAttempts && <ModuleChips />}
      </ScreenBody>
    </Screen>
  );
}
