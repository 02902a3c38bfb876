import type { Task } from './planTypes';
import { sumBy } from '../statistics/sum';

/** Assumed minutes for each kind of work, with the time to read its explanation. */
export const TASK_MINUTES = {
  newQuestion: 0.5,
  theoryReview: 0.4,
  /** Includes finding the relevant part of the scenario again. */
  caseReview: 0.75,
  caseScenario: 2,
  caseQuestion: 0.6,
  clip: 2,
  theoryMock: 40,
  caseMock: 40,
  hazardMock: 15,
} as const;

export const DAILY_MINUTES_RANGE = { min: 15, max: 180, step: 15 } as const;

/** Rounds `requiredMinutes` up to a value that can be chosen, or returns null if none is enough. */
export function getSufficientDailyMinutes(requiredMinutes: number): number | null {
  const { max, step } = DAILY_MINUTES_RANGE;
  return requiredMinutes > max ? null : Math.ceil(requiredMinutes / step) * step;
}

export function sumMinutes(tasks: Task[]): number {
  return sumBy(tasks, (task) => task.minutes);
}
