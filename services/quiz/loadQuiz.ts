import { getQuizMissingModule, type ModuleId } from '@/domain/access/access';
import { isQuizKind, type Attempt } from '@/domain/attempts/attempt';
import { indexById } from '@/domain/content/contentIndex';
import type { Question } from '@/domain/content/question';

import { submitExpiredAttempts } from './settleAttempts';
import type { AppStorage } from '../storage/appStorage';

export interface Quiz {
  attempt: Attempt;
  /** Lacks any question that has been removed since the attempt. */
  questionsById: Map<string, Question>;
  scenariosByCaseId: Record<string, string>;
  /** The module that must be bought to resume the attempt, or null where it is open. */
  missingModuleId: ModuleId | null;
}

/** Returns null for an unknown id, and for an attempt that another device is running. */
export async function loadQuiz(
  attemptId: string,
  storage: AppStorage,
  now: number,
): Promise<Quiz | null> {
  await submitExpiredAttempts(storage, now);
  const attempt = await storage.attempts.getAttempt(attemptId);
  if (!attempt || !isQuizKind(attempt.kind)) return null;
  if (attempt.state === 'inProgress' && attempt.deviceId !== storage.deviceId) return null;

  const { contentRepository } = storage;
  const caseIds = new Set(attempt.answers.flatMap((answer) => answer.caseId ?? []));
  const [questions, scenariosByCaseId, access] = await Promise.all([
    contentRepository.getQuestions(attempt.answers.map((answer) => answer.questionId)),
    contentRepository.getScenarios([...caseIds]),
    storage.access.getState(),
  ]);
  return {
    attempt,
    questionsById: indexById(questions),
    scenariosByCaseId,
    missingModuleId: getQuizMissingModule(attempt, access, storage.content),
  };
}
