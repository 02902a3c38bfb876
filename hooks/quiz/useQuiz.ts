import { useQuery } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import type { Attempt } from '@/domain/attempts/attempt';
import { loadQuiz } from '@/services/quiz/loadQuiz';
import { createQuizController, type SaveErrorCause } from '@/services/quiz/quizController';

import { showSaveError, showToast } from '../toasts';

/** Reads an attempt and its questions once. While it runs, its controller holds the state. */
export function useQuizQuery(attemptId: string) {
  const storage = useStorage();
  const { clock, createId } = useServices();
  // A screen's own id keeps it from starting on the copy that an earlier visit loaded.
  const [visitId] = useState(createId);
  return useQuery({
    queryKey: ['quiz', attemptId, visitId],
    queryFn: () => loadQuiz(attemptId, storage, clock.getNow()),
    gcTime: 0,
  });
}

export function useQuizController(initialAttempt: Attempt) {
  const { attempts } = useStorage();
  const { clock } = useServices();
  const [controller] = useState(() =>
    createQuizController({ initialAttempt, attempts, clock, onSaveError: reportSaveError }),
  );
  const attempt = useSyncExternalStore(controller.subscribe, controller.getAttempt);
  return { attempt, controller };
}

function reportSaveError(cause: SaveErrorCause): void {
  if (cause === 'writeFailed') showSaveError();
  else showToast('info', 'This has ended, because your progress was reset on another device.');
}
