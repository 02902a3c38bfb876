import { useNavigation } from '@react-navigation/native';

import { QueryStatus } from '@/components/Feedback/QueryStatus';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { TabHeader } from '@/components/Layout/TabHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { PastMocksRow } from '@/components/Quiz/PastMocksRow';
import { useContent } from '@/context/StorageContext';
import { formatCount } from '@/domain/text/formatting';
import { useTheoryOverview } from '@/hooks/data/useOverviews';

import { SearchButton } from './SearchButton';
import { TheoryMockCard } from './theory/TheoryMockCard';
import { TopicList } from './theory/TopicList';
import { StudyRow } from '../screens/study/StudyRow';

export function TheoryTab() {
  const navigation = useNavigation();
  const { theoryQuestions } = useContent();
  const query = useTheoryOverview();
  const overview = query.data;
  const lastMock = overview?.pastMocks[0];

  return (
    <Screen>
      <ScreenBody>
        <TabHeader title="Theory" trailing={<SearchButton />} />
        {overview ? (
          <>
            <TheoryMockCard runningMock={overview.runningMock} />
            <RowGroup>
              {lastMock && (
                <PastMocksRow
                  lastMock={lastMock}
                  mockCount={overview.pastMocks.length}
                  onPress={() => navigation.navigate('PastMocks')}
                />
              )}
              <StudyRow />
              <ListRow
                icon="sliders"
                title="Custom practice"
                subtitle="Unseen, wrong or bookmarked"
                onPress={() => navigation.navigate('CustomPractice')}
              />
            </RowGroup>
            <SectionHeader
              title="Topics"
              trailing={formatCount(theoryQuestions.length, 'question')}
            />
            <TopicList topics={overview.topics} />
          </>
        ) : (
          <QueryStatus query={query} />
        )}
      </ScreenBody>
    </Screen>
  );
}
