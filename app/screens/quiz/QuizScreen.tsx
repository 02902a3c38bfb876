import type { ScreenProps } from '@/app/navigation/stack';
import { useQuizQuery } from '@/hooks/quiz/useQuiz';

import { QuizRunner } from './QuizRunner';
import { PendingScreen } from '../errors/PendingScreen';

export function QuizScreen({ route }: ScreenProps<'Quiz'>) {
  const query = useQuizQuery(route.params.attemptId);
  if (!query.data) return <PendingScreen query={query} />;
  return <QuizRunner quiz={query.data} />;
}
