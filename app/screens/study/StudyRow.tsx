import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/List/ListRow';
import { useStudyProgress } from '@/hooks/study/useStudyProgress';

/** The way in to the study topics, from each tab. */
export function StudyRow() {
  const navigation = useNavigation();
  const { nextItem, description } = useStudyProgress();

  return (
    <ListRow
      icon="book-open"
      title="Study"
      titleNote={description}
      subtitle={nextItem ? `Next: ${nextItem.title}` : 'Read any topic again'}
      onPress={() => navigation.navigate('Study')}
    />
  );
}
