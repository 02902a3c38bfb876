import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/List/ListRow';
import { useContent } from '@/context/StorageContext';
import { useMarks } from '@/hooks/data/useMarks';

/** The way in to the study topics, from each tab. */
export function StudyRow() {
  const navigation = useNavigation();
  const { studyTopics } = useContent();
  const { markedIds } = useMarks('readMark');
  const unreadTopics = studyTopics.filter(({ id }) => !markedIds.has(id));
  const progress = `${studyTopics.length - unreadTopics.length} of ${studyTopics.length} read`;
  const [nextTopic] = unreadTopics;

  return (
    <ListRow
      icon="book-open"
      title="Study"
      subtitle={nextTopic ? `Next: ${nextTopic.title} · ${progress}` : progress}
      onPress={() => navigation.navigate('Study')}
    />
  );
}
