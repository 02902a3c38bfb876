import { useServices } from '@/context/ServicesContext';
import { loadQuiz } from '@/services/quiz/loadQuiz';

import { useProgressQuery } from '../data/useProgressQuery';

/** Its data is null unless the attempt is submitted, so a link never reveals a running mock's key. */
export function useSubmittedQuiz(attemptId: string) {
  const { clock } = useServices();
  return useProgressQuery(['submittedQuiz', attemptId], async (storage) => {
    const quiz = await loadQuiz(attemptId, storage, clock.getNow());
    return quiz?.attempt.state === 'submitted' ? quiz : null;
  });
}
