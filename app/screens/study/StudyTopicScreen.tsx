import type { ScreenProps } from '@/app/navigation/stack';
import { useContentQuery } from '@/hooks/data/useContentQuery';

import { TopicPage } from './TopicPage';
import { PendingScreen } from '../errors/PendingScreen';

export function StudyTopicScreen({ route }: ScreenProps<'StudyTopic'>) {
  const { topicId } = route.params;
  const query = useContentQuery(['studyTopic', topicId], (content) =>
    content.getStudyTopic(topicId),
  );
  if (!query.data) return <PendingScreen query={query} />;

  // The key resets the scroll position and releases the video when the next topic opens.
  return <TopicPage key={topicId} topic={query.data} />;
}
