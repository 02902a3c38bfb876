import { useNavigation } from '@react-navigation/native';

import { ActionButton } from '@/components/Buttons/ActionButton';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { useContent } from '@/context/StorageContext';
import { useMarks } from '@/hooks/data/useMarks';
import { useStartQuiz } from '@/hooks/quiz/useStartQuiz';

export function FirstUseCard() {
  const navigation = useNavigation();
  const { banks, studyTopics } = useContent();
  const { markedIds } = useMarks('readMark');
  const startQuiz = useStartQuiz();
  const freeBank = banks.find((bank) => bank.freeTrial);
  const nextTopic = studyTopics.find(({ id }) => !markedIds.has(id));

  return (
    <EmptyState title="Start with a study topic or a free question bank">
      {freeBank && (
        <ActionButton
          label="Try free questions"
          onPress={() => startQuiz({ kind: 'topic', refId: freeBank.id })}
        />
      )}
      {nextTopic && (
        <ActionButton
          label={`Read the ${markedIds.size === 0 ? 'first' : 'next'} study topic`}
          variant="secondary"
          onPress={() => navigation.navigate('StudyTopic', { topicId: nextTopic.id })}
        />
      )}
    </EmptyState>
  );
}
