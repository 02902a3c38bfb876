import { replaceAttempts } from '@/database/progress/attemptRows';
import type { ModuleId } from '@/domain/access/access';
import type { Attempt, AttemptKind } from '@/domain/attempts/attempt';
import { createAttempt } from '@/domain/attempts/createAttempt';
import { submitAttempt } from '@/domain/attempts/finishing';
import { THEORY_MOCK } from '@/domain/attempts/mockRules';
import { drawSample } from '@/domain/attempts/questionSelection';
import { getCalendarDay } from '@/domain/calendar/calendarDay';
import { findCaseMock, getCaseQuestions } from '@/domain/content/contentIndex';
import type { QuestionRef } from '@/domain/content/question';
import type { PlanItem } from '@/domain/plan/planTypes';
import { createRevisionDay } from '@/domain/plan/revisionDay';
import type { TestDays, TestId } from '@/domain/plan/testDates';
import { loadPlanProgress } from '@/services/plan/planProgress';
import { millisecondsInDay } from 'date-fns/constants';

import { createTestDevice } from './testDevice';
import { unlockModules } from '../unlockModules';

const CLIP_MAX_SCORE = 5;

export interface PlanLearnerOptions {
  /** The days from the first day to each booked test. */
  daysToTests?: Partial<Record<TestId, number>>;
  dailyMinutes?: number;
  ownedModules?: ModuleId[];
  /** The probability of a correct answer. */
  accuracy?: number;
}

/** A learner on a test device, whose work is stored as the app stores it. */
export async function createPlanLearner(options: PlanLearnerOptions = {}) {
  const { daysToTests = {}, dailyMinutes = 90, ownedModules = [1, 2], accuracy = 1 } = options;
  const device = createTestDevice();
  const storage = await device.launch();
  const { content, deviceId } = storage;
  const { clock, createId, getRandom } = device.services;
  await unlockModules(storage, ownedModules);

  const getToday = () => getCalendarDay(clock.getNow());
  const getTestDay = (dayCount?: number) => (dayCount === undefined ? null : getToday() + dayCount);
  const testDays: TestDays = {
    theory: getTestDay(daysToTests.theory),
    hazard: getTestDay(daysToTests.hazard),
    caseStudies: getTestDay(daysToTests.caseStudies),
  };

  function startAttempt(kind: AttemptKind, refId: string, questions: QuestionRef[] = []): Attempt {
    return createAttempt({ id: createId(), kind, refId, deviceId, now: clock.getNow(), questions });
  }

  function saveAttempt(attempt: Attempt): Promise<void> {
    device.clock.advance(1000);
    return storage.progressDatabase.write((transaction) =>
      replaceAttempts(transaction, [submitAttempt(attempt, clock.getNow())], { isPending: true }),
    );
  }

  function answerQuestions(
    questions: QuestionRef[],
    {
      kind = 'customPractice',
      refId = '',
      isCorrect,
    }: { kind?: AttemptKind; refId?: string; isCorrect?: boolean } = {},
  ): Promise<void> {
    const attempt = startAttempt(kind, refId, questions);
    const answers = attempt.answers.map((answer) => ({
      ...answer,
      chosenIndex: 0,
      correct: isCorrect ?? getRandom() < accuracy,
      answeredAt: clock.getNow(),
    }));
    return saveAttempt({ ...attempt, answers });
  }

  function watchClips(kind: AttemptKind, clipIds: string[]): Promise<void> {
    const clipResults = clipIds.map((clipId) => ({
      clipId,
      score: getRandom() < accuracy ? CLIP_MAX_SCORE : 0,
      maxScore: CLIP_MAX_SCORE,
      clickTimesMs: [],
      watchedAt: clock.getNow(),
    }));
    return saveAttempt({ ...startAttempt(kind, ''), clipResults });
  }

  async function completeItem({ kind, remainingTasks }: PlanItem): Promise<void> {
    const refIds = remainingTasks.map((task) => task.refId);
    switch (kind) {
      case 'review':
      case 'question':
        return answerQuestions(refIds.flatMap((id) => content.questionsById.get(id) ?? []));
      case 'study':
        for (const id of refIds) await storage.marks.setMark('readMark', id, true, clock.getNow());
        return;
      case 'case':
        return answerQuestions(getCaseQuestions(content, refIds));
      case 'clip':
        return watchClips('hazard', refIds);
      case 'hazardMock':
        return watchClips(
          kind,
          content.clips.map(({ id }) => id),
        );
      case 'theoryMock':
        return answerQuestions(
          drawSample(content.theoryQuestions, THEORY_MOCK.questionCount, getRandom),
          { kind },
        );
      case 'caseMock': {
        const mock = findCaseMock(content, refIds[0] ?? '');
        return answerQuestions(getCaseQuestions(content, mock?.caseIds ?? []), {
          kind,
          refId: refIds[0],
        });
      }
    }
  }

  async function getRevisionDay() {
    const progress = await loadPlanProgress(storage, getToday());
    const access = await storage.access.getState();
    return createRevisionDay({ ...progress, content, access, testDays, dailyMinutes });
  }

  async function getPlan() {
    const { plan } = await getRevisionDay();
    if (!plan)
      throw new Error('There is no plan, because no test in daysToTests is today or later');
    return plan;
  }

  return {
    device,
    storage,
    content,
    getToday,
    getRevisionDay,
    getPlan,
    answerQuestions,
    completeItem,
    advanceDays: (dayCount: number) => device.clock.advance(dayCount * millisecondsInDay),
  };
}

export type PlanLearner = Awaited<ReturnType<typeof createPlanLearner>>;
