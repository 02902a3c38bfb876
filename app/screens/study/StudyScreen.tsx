import type { ScreenProps } from '@/app/navigation/stack';
import { SearchButton } from '@/app/tabs/SearchButton';
import { DestinationDisplay } from '@/components/Brand/DestinationDisplay';
import { RouteLine } from '@/components/Brand/RouteLine';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { TopicStop } from '@/components/Study/TopicStop';
import { useStudyProgress } from '@/hooks/study/useStudyProgress';

import { PendingScreen } from '../errors/PendingScreen';

export function StudyScreen({ navigation }: ScreenProps<'Study'>) {
  const { query, stops, nextItem, description } = useStudyProgress();
  if (!query.data) return <PendingScreen query={query} />;

  const openTopic = (topicId: string) => navigation.navigate('StudyTopic', { topicId });

  return (
    <Screen>
      <ScreenHeader title="Study" trailing={<SearchButton />} />
      <ScreenBody>
        {nextItem ? (
          <DestinationDisplay
            label={`Next stop · ${description}`}
            title={nextItem.title}
            onPress={() => openTopic(nextItem.id)}
          />
        ) : (
          <DestinationDisplay
            label={`End of the line · ${description}`}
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
