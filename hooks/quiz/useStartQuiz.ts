import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { useOpenPurchaseSheet } from '@/context/PurchaseSheetContext';
import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import { startQuiz, type QuizRequest } from '@/services/quiz/startQuiz';

import { invalidateProgress } from '../data/queryClient';
import { showSaveError, showToast } from '../toasts';
import { useSingleFlight } from '../useSingleFlight';

/**
 * Returns a function that starts or resumes a quiz and opens it, or offers the purchase first.
 * With `replace`, the quiz takes the current screen's position in the stack.
 */
export function useStartQuiz({ replace = false } = {}): (request: QuizRequest) => void {
  const navigation = useNavigation();
  const storage = useStorage();
  const services = useServices();
  const queryClient = useQueryClient();
  const openPurchaseSheet = useOpenPurchaseSheet();

  async function openQuiz(request: QuizRequest): Promise<void> {
    const result = await startQuiz(request, storage, services);
    if (result.status === 'locked') {
      openPurchaseSheet(result.moduleId, () => void openQuiz(request).catch(showSaveError));
    } else if (result.status === 'empty') {
      showToast('info', 'There are no questions to practise here');
    } else {
      const createAction = replace ? StackActions.replace : StackActions.push;
      navigation.dispatch(createAction('Quiz', { attemptId: result.attemptId }));
      // The count of free starts is outside the database, whose writes invalidate by themselves.
      void invalidateProgress(queryClient);
    }
  }

  return useSingleFlight((request: QuizRequest) => openQuiz(request).catch(showSaveError));
}
