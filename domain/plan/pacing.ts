import { sumMinutes } from './durations';
import type { Task } from './planTypes';
import type { Track } from './tracks';

const QUESTION_BATCH_SIZE = 5;

/** Tasks that are planned together or not at all. */
export interface PacedBatch {
  tasks: Task[];
  track: Track;
  /** The days from now at which an even pace through the backlog starts the batch. */
  dayOffset: number;
}

/** Merges the backlogs day by day. Within a day, a nearer test goes first. */
export function paceBacklogs(tracks: Track[]): PacedBatch[] {
  const batches = tracks.flatMap((track) => {
    const minutesPerDay = sumMinutes(track.backlog) / track.daysLeft;
    let elapsedMinutes = 0;
    return createBatches(track.backlog).map((tasks) => {
      const dayOffset = elapsedMinutes / minutesPerDay;
      elapsedMinutes += sumMinutes(tasks);
      return { tasks, track, dayOffset };
    });
  });
  return batches.sort(
    (first, second) =>
      Math.floor(first.dayOffset) - Math.floor(second.dayOffset) ||
      first.track.daysLeft - second.track.daysLeft ||
      first.dayOffset - second.dayOffset,
  );
}

/** Groups a bank's questions in fives, so that no item is a stray question or two. */
function createBatches(backlog: Task[]): Task[][] {
  const batches: Task[][] = [];
  for (const [index, task] of backlog.entries()) {
    const batch = batches.at(-1);
    const isSameBank = task.bankId !== undefined && batch?.[0]?.bankId === task.bankId;
    const isRemainder = backlog[index + QUESTION_BATCH_SIZE - 1]?.bankId !== task.bankId;
    if (batch && isSameBank && (batch.length < QUESTION_BATCH_SIZE || isRemainder))
      batch.push(task);
    else batches.push([task]);
  }
  return batches;
}
