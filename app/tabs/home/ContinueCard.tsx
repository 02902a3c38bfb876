import { useNavigation } from '@react-navigation/native';

import { DestinationDisplay } from '@/components/Brand/DestinationDisplay';
import { useContent } from '@/context/StorageContext';
import { describeProgress, getAttemptTitle } from '@/domain/attempts/attemptTitle';
import { useAccess, useAccessGate } from '@/hooks/data/useAccess';
import { useOpenAttempt } from '@/hooks/quiz/useOpenAttempt';
import { useStartQuiz } from '@/hooks/quiz/useStartQuiz';
import type { HomeOverview } from '@/services/overviews/homeOverview';

export type ContinueCardProps = Pick<HomeOverview, 'runningAttempt' | 'weakTopics'>;

/** Resumes the running attempt. With none, it offers the weakest open topic, or a module's tab. */
export function ContinueCard({ runningAttempt, weakTopics }: ContinueCardProps) {
  const navigation = useNavigation();
  const content = useContent();
  const { isLocked } = useAccessGate();
  const { ownedModules } = useAccess();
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
  if (weakBank) {
    return (
      <DestinationDisplay
        label="Up next"
        title={weakBank.shortTitle}
        detail="Practise a weak topic"
        onPress={() => startQuiz({ kind: 'topic', refId: weakBank.id })}
      />
    );
  }

  if (ownedModules.includes(2) && !ownedModules.includes(1)) {
    return (
      <DestinationDisplay
        label="Up next"
        title="Case studies"
        detail="Choose a case or a mock test"
        onPress={() => navigation.navigate('Tabs', { screen: 'CaseStudies' })}
      />
    );
  }

  return (
    <DestinationDisplay
      label="Up next"
      title="Theory practice"
      detail="Choose a topic or a mock test"
      onPress={() => navigation.navigate('Tabs', { screen: 'Theory' })}
    />
  );
}
