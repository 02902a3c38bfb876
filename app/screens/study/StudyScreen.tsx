import type { ScreenProps } from '@/app/navigation/stack';
import { SearchButton } from '@/app/tabs/SearchButton';
import { DestinationDisplay } from '@/components/Brand/DestinationDisplay';
import { RouteLine } from '@/components/Brand/RouteLine';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { TopicStop } from '@/components/Study/TopicStop';
import { useContent } from '@/context/StorageContext';
import { getRouteProgress } from '@/domain/study/routeProgress';
import { useMarks } from '@/hooks/data/useMarks';

import { PendingScreen } from '../errors/PendingScreen';

export function StudyScreen({ navigation }: ScreenProps<'Study'>) {
  const { studyTopics } = useContent();
  const { query, markedIds } = useMarks('readMark');
  if (!query.data) return <PendingScreen query={query} />;

  const { stops, doneCount, nextItem } = getRouteProgress(studyTopics, markedIds);
  const progress = `${doneCount} of ${studyTopics.length} read`;
  const openTopic = (topicId: string) => navigation.navigate('StudyTopic', { topicId });

  return (
    <Screen>
      <ScreenHeader title="Study" trailing={<SearchButton />} />
      <ScreenBody>
        {nextItem ? (
          <DestinationDisplay
            label={`Next stop · ${progress}`}
            title={nextItem.title}
            onPress={() => openTopic(nextItem.id)}
          />
        ) : (
          <DestinationDisplay
            label={`End of the line · ${progress}`}
            title="Time to practise"
            onPress={() => navigation.popTo('Tabs', { screen: 'Theory' })}
          />
        )}
        <RouteLine
          stops={stops}
          renderStop={(topic, state) => (
            <TopicStop topic={topic} state={state} onPress={() => openTopic(topic.id)} />
          )}
        />
      </ScreenBody>
    </Screen>
  );
}
