import { loadQuiz } from '@/services/quiz/loadQuiz';
import { createQuizController } from '@/services/quiz/quizController';
import { startQuiz, type QuizRequest } from '@/services/quiz/startQuiz';
import type { AppStorage } from '@/services/storage/appStorage';

import type { TestDevice } from './testDevice';

/** Starts or resumes a quiz as its screen does, and returns its controller. */
export async function openQuiz(request: QuizRequest, storage: AppStorage, device: TestDevice) {
  const result = await startQuiz(request, storage, device.services);
  if (result.status !== 'ready') throw new Error(`Quiz ${request.kind} is ${result.status}`);

  const quiz = await loadQuiz(result.attemptId, storage, device.clock.getNow());
  if (!quiz) throw new Error(`Attempt ${result.attemptId} did not load`);

  const saveErrors = { count: 0 };
  const controller = createQuizController({
    initialAttempt: quiz.attempt,
    attempts: storage.attempts,
    clock: device.clock,
    onSaveError: () => saveErrors.count++,
  });

  function answer(isCorrect: boolean): Promise<void> {
    const { answers, currentIndex } = controller.getAttempt();
    const question = quiz?.questionsById.get(answers[currentIndex]?.questionId ?? '');
    if (!question) throw new Error(`There is no question at index ${currentIndex}`);
    device.clock.advance(1);
    return controller.chooseOption(question, (question.correctIndex + (isCorrect ? 0 : 1)) % 4);
  }

  /** Answers a question for each of `outcomes`, moving on after each. */
  async function answerEach(outcomes: boolean[]): Promise<void> {
    for (const isCorrect of outcomes) {
      await answer(isCorrect);
      await controller.moveBy(1);
    }
  }

  return { ...controller, attemptId: result.attemptId, saveErrors, answer, answerEach };
}

export type OpenedQuiz = Awaited<ReturnType<typeof openQuiz>>;
