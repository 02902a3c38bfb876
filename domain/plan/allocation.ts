import { TASK_MINUTES } from './durations';
import type { Task } from './planTypes';
import type { Track } from './tracks';
import { sumBy } from '../statistics/sum';

/** The share of a day that goes to reviews before any new material. */
const FIRST_REVIEW_SHARE = 1 / 3;
/** The minutes of later review that a minute of other work is expected to cause. */
const EXPECTED_REVIEW_RATIO = 0.4;

export function sumMinutes(tasks: Task[]): number {
  return sumBy(tasks, (task) => task.minutes);
}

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
  mock: Task | null;
  reviews: Task[];
  dailyMinutes: number;
}

/**
 * Fills `dailyMinutes` in order of use: the mock, the first reviews, today's share of each backlog,
 * the other reviews, then later days' shares up to the required pace. A mock cannot be split, so it
 * is the only task that may exceed `dailyMinutes`.
 */
export function allocateTasks(input: AllocationInput): Task[] {
  const { tracks, mock, reviews, dailyMinutes } = input;
  const selectedTasks = new Map<string, Task>(mock ? [[mock.kind, mock]] : []);
  let usedMinutes = mock?.minutes ?? 0;

  /** Returns whether `task` is now selected. */
  function selectTask(task: Task, limitMinutes: number): boolean {
    const key = `${task.kind}:${task.refId}`;
    if (selectedTasks.has(key)) return true;
    if (usedMinutes + task.minutes > limitMinutes) return false;
    selectedTasks.set(key, task);
    usedMinutes += task.minutes;
    return true;
  }

  function selectReviews(limitMinutes: number): void {
    for (const task of reviews) if (!selectTask(task, limitMinutes)) return;
  }

  // A track stops at its first task that does not fit, so that no practice precedes its topic.
  const stoppedTracks = new Set<Track>();
  function selectNewTasks(entries: PacedTask[], limitMinutes: number): void {
    for (const { task, track } of entries) {
      if (!stoppedTracks.has(track) && !selectTask(task, limitMinutes)) stoppedTracks.add(track);
    }
  }

  const targetMinutes = Math.max(
    getRequiredMinutes(tracks),
    getPaceMinutes(tracks) + sumMinutes(reviews),
  );
  const pacedTasks = paceTasks(tracks);
  selectReviews(Math.min(dailyMinutes, usedMinutes + dailyMinutes * FIRST_REVIEW_SHARE));
  selectNewTasks(
    pacedTasks.filter(({ dayOffset }) => dayOffset < 1),
    dailyMinutes,
  );
  selectReviews(dailyMinutes);
  selectNewTasks(
    pacedTasks.filter(({ dayOffset }) => dayOffset >= 1),
    Math.min(dailyMinutes, targetMinutes),
  );
  return [...selectedTasks.values()];
}

interface PacedTask {
  task: Task;
  track: Track;
  /** The days from now at which an even pace through the backlog starts the task. */
  dayOffset: number;
}

/** Merges the backlogs day by day. Within a day, a nearer test goes first. */
function paceTasks(tracks: Track[]): PacedTask[] {
  const entries = tracks.flatMap((track) => {
    const minutesPerDay = sumMinutes(track.backlog) / track.daysLeft;
    let elapsedMinutes = 0;
    return track.backlog.map((task) => {
      const dayOffset = elapsedMinutes / minutesPerDay;
      elapsedMinutes += task.minutes;
      return { task, track, dayOffset };
    });
  });
  return entries.sort(
    (first, second) =>
      Math.floor(first.dayOffset) - Math.floor(second.dayOffset) ||
      first.track.daysLeft - second.track.daysLeft ||
      first.dayOffset - second.dayOffset,
  );
}
