import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/List/ListRow';
import { useContent } from '@/context/StorageContext';
import { getRouteProgress } from '@/domain/study/routeProgress';
import { useMarks } from '@/hooks/data/useMarks';

/** The way in to the study topics, from each tab. */
export function StudyRow() {
  const navigation = useNavigation();
  const { studyTopics } = useContent();
  const { doneCount, nextItem } = getRouteProgress(studyTopics, useMarks('readMark').markedIds);
  const progress = `${doneCount} of ${studyTopics.length} read`;

  return (
    <ListRow
      icon="book-open"
      title="Study"
      titleNote={progress}
      subtitle={nextItem ? `Next: ${nextItem.title}` : 'Read any topic again'}
      onPress={() => navigation.navigate('Study')}
    />
  );
}
