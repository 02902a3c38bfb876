import { useNavigation } from '@react-navigation/native';

import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { useContent } from '@/context/StorageContext';
import type { Question } from '@/domain/content/question';
import { formatCount } from '@/domain/text/formatting';

const SUGGESTION_COUNT = 3;

/** The study topics that teach the most of `mistakes`. */
export function StudySuggestions({ mistakes }: { mistakes: Question[] }) {
  const navigation = useNavigation();
  const suggestions = useContent()
    .studyTopics.map((topic) => ({
      topic,
      mistakeCount: mistakes.filter(({ studyTopicId }) => studyTopicId === topic.id).length,
    }))
    .filter(({ mistakeCount }) => mistakeCount > 0)
    .sort((first, second) => second.mistakeCount - first.mistakeCount)
    .slice(0, SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;

  return (
    <>
      <SectionHeader title="Worth reading" />
      <RowGroup>
        {suggestions.map(({ topic, mistakeCount }) => (
          <ListRow
            key={topic.id}
            icon="book-open"
            title={topic.title}
            subtitle={`Covers ${formatCount(mistakeCount, 'mistake')} · ${topic.readingMinutes} min read`}
            onPress={() => navigation.navigate('StudyTopic', { topicId: topic.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
