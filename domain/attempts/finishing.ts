import { isAnswered, isMockKind, isQuizKind, type Attempt } from './attempt';
import { getPassMark } from './mockRules';
import { sumBy } from '../statistics/sum';

/** A mock on screen is submitted within a timer tick of its deadline; any later means away. */
const AWAY_THRESHOLD_MS = 5_000;

/**
 * Marks an attempt. A mock is out of all its questions, and practice is out of those answered.
 * Practice with no answers has nothing to mark, and is abandoned.
 */
export function submitAttempt(attempt: Attempt, now: number): Attempt {
  const answers = isMockKind(attempt.kind) ? attempt.answers : attempt.answers.filter(isAnswered);
  if (isQuizKind(attempt.kind) && answers.length === 0) return abandonAttempt(attempt, now);

  const { clipResults } = attempt;
  const score =
    answers.filter((answer) => answer.correct).length +
    sumBy(clipResults, (clip) => clip.score ?? 0);
  const passMark = getPassMark(attempt.kind);
  const deadlineAt = attempt.deadlineAt ?? Infinity;

  return {
    ...attempt,
    state: 'submitted',
    answers,
    currentIndex: 0,
    score,
    maxScore: answers.length + sumBy(clipResults, (clip) => clip.maxScore),
    passed: passMark === null ? null : score >= passMark,
    finishedAt: Math.min(now, deadlineAt),
    expiredWhileAway: now - deadlineAt > AWAY_THRESHOLD_MS,
  };
}

export function abandonAttempt(attempt: Attempt, now: number): Attempt {
  const answers = attempt.answers.filter(isAnswered);
  return { ...attempt, state: 'abandoned', answers, currentIndex: 0, finishedAt: now };
}
