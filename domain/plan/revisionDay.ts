import { createDailyPlan } from './dailyPlan';
import type { DailyPlan, PlanInput } from './planTypes';
import { getAccessibleQuestions } from '../access/accessibleContent';
import { getReviewQueue, type ReviewQueue } from '../review/reviewQueue';

export interface RevisionDay {
  reviewQueue: ReviewQueue;
  /** Null if no test is today or later. */
  plan: DailyPlan | null;
}

export function createRevisionDay(input: PlanInput): RevisionDay {
  const questions = getAccessibleQuestions(input.access, input.content);
  const reviewQueue = getReviewQueue({ ...input, questions });
  return { reviewQueue, plan: createDailyPlan(input, reviewQueue) };
}
