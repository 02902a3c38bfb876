import { useNavigation } from '@react-navigation/native';

import { DestinationDisplay } from '@/components/Brand/DestinationDisplay';
import { useContent } from '@/context/StorageContext';
import { describeProgress, getAttemptTitle } from '@/domain/attempts/attemptTitle';
import { useAccessGate } from '@/hooks/data/useAccess';
import { useOpenAttempt } from '@/hooks/quiz/useOpenAttempt';
import { useStartQuiz } from '@/hooks/quiz/useStartQuiz';
import type { HomeOverview } from '@/services/overviews/homeOverview';

export type ContinueCardProps = Pick<HomeOverview, 'runningAttempt' | 'weakTopics'>;

/** Resumes the running attempt. With none, it offers the weakest open topic, or the topic list. */
export function ContinueCard({ runningAttempt, weakTopics }: ContinueCardProps) {
  const navigation = useNavigation();
  const content = useContent();
  const { isLocked } = useAccessGate();
  const openAttempt = useOpenAttempt();
  const startQuiz = useStartQuiz();

  if (runningAttempt) {
    return (
      <DestinationDisplay
        label="Continue"
        title={getAttemptTitle(runningAttempt, content)}
        detail={describeProgress(runningAttempt)}
        onPress={() => openAttempt(runningAttempt)}
      />
    );
  }

  const weakBank = weakTopics.find(
    ({ bank }) => !isLocked({ kind: 'topic', refId: bank.id }),
  )?.bank;
  return weakBank ? (
    <DestinationDisplay
      label="Up next"
      title={weakBank.shortTitle}
      detail="Practise a weak topic"
      onPress={() => startQuiz({ kind: 'topic', refId: weakBank.id })}
    />
  ) : (
    <DestinationDisplay
      label="Up next"
      title="Theory practice"
      detail="Choose a topic or a mock test"
      onPress={() => navigation.navigate('Tabs', { screen: 'Theory' })}
    />
  );
}
