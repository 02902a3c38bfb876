import {
  getMissingModule,
  isQuestionAccessible,
  type AccessState,
  type ModuleId,
} from '@/domain/access/access';
import { createAttempt } from '@/domain/attempts/createAttempt';
import { submitAttempt } from '@/domain/attempts/finishing';
import { THEORY_MOCK } from '@/domain/attempts/mockRules';
import { drawSample, orderForPractice } from '@/domain/attempts/questionSelection';
import { findCaseMock, getBankQuestions, getCaseQuestions } from '@/domain/content/contentIndex';
import type { QuestionRef } from '@/domain/content/question';

import type { Services } from '../services';
import type { AppStorage } from '../storage/appStorage';

export type QuizRequest =
  | { kind: 'theoryMock' }
  /** `refId` is the bank id, case id, mock number, or the id of the attempt with the mistakes. */
  | { kind: 'topic' | 'caseStudy' | 'caseMock' | 'mistakes'; refId: string }
  | { kind: 'customPractice' | 'spacedRepetition'; questionIds: string[] };

export type StartQuizResult =
  | { status: 'ready'; attemptId: string }
  | { status: 'locked'; moduleId: ModuleId }
  | { status: 'empty' };

type QuizServices = Pick<Services, 'clock' | 'createId' | 'getRandom'>;

/** Resumes this device's running attempt for `request`, or starts a new one. */
export async function startQuiz(
  request: QuizRequest,
  storage: AppStorage,
  services: QuizServices,
): Promise<StartQuizResult> {
  const { kind } = request;
  const refId = 'refId' in request ? request.refId : '';
  const now = services.clock.getNow();
  const access = await storage.access.getState();
  const runningAttempts = await storage.attempts.getRunningSummaries(storage.deviceId);
  const running = runningAttempts.find((other) => other.kind === kind && other.refId === refId);

  // A running theory mock has already used its free start.
  if (running && kind === 'theoryMock') return { status: 'ready', attemptId: running.id };

  const moduleId = getRequestMissingModule(request, access, storage);
  if (moduleId) return { status: 'locked', moduleId };

  const isNewSelection = 'questionIds' in request;
  if (running && !isNewSelection) return { status: 'ready', attemptId: running.id };

  const questions = await selectQuestions(request, access, storage, services);
  if (questions.length === 0) return { status: 'empty' };
  if (running) await storage.attempts.updateRunning(running.id, now, submitAttempt);

  const attempt = createAttempt({
    id: services.createId(),
    kind,
    refId,
    deviceId: storage.deviceId,
    now,
    questions,
    usedFreeStart: kind === 'theoryMock' && !access.ownedModules.includes(1),
  });
  const attemptId = await storage.attempts.insertUnlessRunning(attempt);
  if (attemptId === attempt.id && attempt.usedFreeStart) await storage.access.adjustMockStarts(1);
  return { status: 'ready', attemptId };
}

function getRequestMissingModule(
  request: QuizRequest,
  access: AccessState,
  { content }: AppStorage,
): ModuleId | null {
  switch (request.kind) {
    case 'topic':
    case 'caseStudy':
      return getMissingModule({ kind: request.kind, refId: request.refId }, access, content);
    case 'theoryMock':
    case 'caseMock':
      return getMissingModule({ kind: request.kind }, access, content);
    // Mistakes are always open, and a selection drops its locked questions.
    case 'mistakes':
    case 'customPractice':
    case 'spacedRepetition':
      return null;
  }
}

async function selectQuestions(
  request: QuizRequest,
  access: AccessState,
  { content, attempts, statistics }: AppStorage,
  { getRandom }: QuizServices,
): Promise<QuestionRef[]> {
  const findQuestions = (ids: string[]) => ids.flatMap((id) => content.questionsById.get(id) ?? []);

  switch (request.kind) {
    case 'theoryMock':
      return drawSample(content.theoryQuestions, THEORY_MOCK.questionCount, getRandom);
    case 'topic': {
      const questions = getBankQuestions(content, request.refId);
      return orderForPractice(questions, await statistics.getLatestAnswers(questions));
    }
    case 'caseStudy':
      return getCaseQuestions(content, [request.refId]);
    case 'caseMock':
      return getCaseQuestions(content, findCaseMock(content, request.refId)?.caseIds ?? []);
    case 'mistakes': {
      const source = await attempts.getAttempt(request.refId);
      const answers = source?.state === 'submitted' ? source.answers : [];
      return findQuestions(
        answers.filter(({ correct }) => !correct).map(({ questionId }) => questionId),
      );
    }
    case 'customPractice':
    case 'spacedRepetition':
      return findQuestions(request.questionIds).filter((question) =>
        isQuestionAccessible(question, access, content),
      );
  }
}
