import { useNavigation } from '@react-navigation/native';

import { ActionButton } from '@/components/Buttons/ActionButton';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { useContent } from '@/context/StorageContext';
import { useStartQuiz } from '@/hooks/quiz/useStartQuiz';
import { useStudyProgress } from '@/hooks/study/useStudyProgress';

export function FirstUseCard() {
  const navigation = useNavigation();
  const { banks } = useContent();
  const { doneCount, nextItem: nextTopic } = useStudyProgress();
  const startQuiz = useStartQuiz();
  const freeBank = banks.find((bank) => bank.freeTrial);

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
          label={`Read the ${doneCount === 0 ? 'first' : 'next'} study topic`}
          variant="secondary"
          onPress={() => navigation.navigate('StudyTopic', { topicId: nextTopic.id })}
        />
      )}
    </EmptyState>
  );
}
