import type { AttemptSummary } from './attempt';

export function isExpired(attempt: AttemptSummary, now: number): boolean {
  return attempt.deadlineAt !== null && now >= attempt.deadlineAt;
}

export function getRemainingMs(deadlineAt: number, now: number): number {
  return Math.max(0, deadlineAt - now);
}

/** A timed test's clock runs on while the learner is away; an untimed one's does not. */
export function getTimeSpentMs(attempt: AttemptSummary): number {
  const { deadlineAt, finishedAt, startedAt, activeMs } = attempt;
  return deadlineAt !== null && finishedAt !== null ? finishedAt - startedAt : activeMs;
}
