import type { ScreenProps } from '@/app/navigation/stack';
import { useQuizQuery } from '@/hooks/quiz/useQuiz';

import { QuizRunner } from './QuizRunner';
import { PendingScreen } from '../errors/PendingScreen';
import { LockedScreen } from '../purchases/LockedScreen';

export function QuizScreen({ route }: ScreenProps<'Quiz'>) {
  const query = useQuizQuery(route.params.attemptId);
  if (!query.data) return <PendingScreen query={query} />;

  const { missingModuleId } = query.data;
  if (missingModuleId) {
    return <LockedScreen title="Questions" moduleId={missingModuleId} onUnlocked={query.refetch} />;
  }
  return <QuizRunner quiz={query.data} />;
}
