import { sumMinutes, TASK_MINUTES } from './durations';
import { paceBacklogs, type PacedBatch } from './pacing';
import type { Task } from './planTypes';
import type { Track } from './tracks';
import { sumBy } from '../statistics/sum';

/** The share of a day that goes to reviews before any new material. */
const FIRST_REVIEW_SHARE = 1 / 3;
/** The minutes of later review that a minute of other work is expected to cause. */
const EXPECTED_REVIEW_RATIO = 0.4;

/** Returns the minutes a day, with reviews, that finish every track by its test. */
export function getRequiredMinutes(tracks: Track[]): number {
  return Math.ceil(getPaceMinutes(tracks) * (1 + EXPECTED_REVIEW_RATIO));
}

/** Returns the minutes a day of new material and mocks. `tracks` are nearest first. */
function getPaceMinutes(tracks: Track[]): number {
  // Two tests share the study topics, which count towards the nearer one.
  const countedTopicIds = new Set<string>();
  let paceMinutes = 0;
  for (const { backlog, mocks, daysLeft } of tracks) {
    const tasks = backlog.filter(
      ({ refId, kind }) => kind !== 'study' || !countedTopicIds.has(refId),
    );
    paceMinutes += (sumMinutes(tasks) + sumBy(mocks, ({ kind }) => TASK_MINUTES[kind])) / daysLeft;
    for (const { kind, refId } of tasks) if (kind === 'study') countedTopicIds.add(refId);
  }
  return paceMinutes;
}

export interface AllocationInput {
  tracks: Track[];
  /** Today's mocks, the nearest test's first. */
  mocks: Task[];
  reviews: Task[];
  dailyMinutes: number;
}

/**
 * Fills `dailyMinutes` in order of use: mocks, the first reviews, today's share of each backlog, the
 * other reviews, then later days' shares up to the required pace. A mock cannot be split, so the
 * first mock is the only task that may exceed `dailyMinutes`.
 */
export function allocateTasks({ tracks, mocks, reviews, dailyMinutes }: AllocationInput): Task[] {
  const selectedTasks = new Map<string, Task>();
  let usedMinutes = 0;

  /** Selects all of `tasks` or none of them, and returns whether they fit. */
  function selectTasks(tasks: Task[], limitMinutes: number): boolean {
    const newTasks = tasks.filter((task) => !selectedTasks.has(getTaskKey(task)));
    if (newTasks.length > 0 && usedMinutes + sumMinutes(newTasks) > limitMinutes) return false;
    for (const task of newTasks) selectedTasks.set(getTaskKey(task), task);
    usedMinutes += sumMinutes(newTasks);
    return true;
  }

  function selectReviews(limitMinutes: number): void {
    for (const task of reviews) if (!selectTasks([task], limitMinutes)) return;
  }

  // A track stops at its first batch that does not fit, so that no practice precedes its topic.
  const stoppedTracks = new Set<Track>();
  function selectBatches(batches: PacedBatch[], limitMinutes: number): void {
    for (const { tasks, track } of batches) {
      if (!stoppedTracks.has(track) && !selectTasks(tasks, limitMinutes)) stoppedTracks.add(track);
    }
  }

  const batches = paceBacklogs(tracks);
  const targetMinutes = Math.max(
    getRequiredMinutes(tracks),
    getPaceMinutes(tracks) + sumMinutes(reviews),
  );

  mocks.forEach((mock, index) => selectTasks([mock], index === 0 ? Infinity : dailyMinutes));
  selectReviews(Math.min(dailyMinutes, usedMinutes + dailyMinutes * FIRST_REVIEW_SHARE));
  selectBatches(
    batches.filter(({ dayOffset }) => dayOffset < 1),
    dailyMinutes,
  );
  selectReviews(dailyMinutes);
  selectBatches(
    batches.filter(({ dayOffset }) => dayOffset >= 1),
    Math.min(dailyMinutes, targetMinutes),
  );
  return [...selectedTasks.values()];
}

function getTaskKey({ kind, refId }: Task): string {
  return `${kind}:${refId}`;
}
