import { allocateTasks, getRequiredMinutes } from './allocation';
import { TASK_MINUTES } from './durations';
import type { DailyPlan, PlanInput, PlanItem, Task, TaskKind } from './planTypes';
import { getUpcomingTests } from './testDates';
import { createTrack, type Track } from './tracks';
import { REVIEW_ROUND_SIZE, type ReviewQueue } from '../review/reviewQueue';

const ITEM_ORDER: TaskKind[] = [
  'review',
  'study',
  'question',
  'case',
  'clip',
  'theoryMock',
  'hazardMock',
  'caseMock',
];

/**
 * Returns today's plan, or null if no test is today or later. The tasks depend only on progress
 * made before today, so they stay the same while today's work marks them as done.
 */
export function createDailyPlan(input: PlanInput, reviewQueue: ReviewQueue): DailyPlan | null {
  const { testDays, today, dailyMinutes } = input;
  const tests = getUpcomingTests(testDays, today);
  if (tests.length === 0) return null;

  // A test that is today gets no new material. Its day has no mock, and one round of reviews.
  const laterTests = tests.filter(({ daysLeft }) => daysLeft > 0);
  const isTestToday = laterTests.length < tests.length;
  const reviews = createReviewTasks(reviewQueue).slice(
    0,
    isTestToday ? REVIEW_ROUND_SIZE : undefined,
  );
  const tracks = laterTests.map((test) => createTrack(input, test));

  const mocks = isTestToday ? [] : createMockTasks(input, tracks);
  return {
    items: groupTasks(allocateTasks({ tracks, mocks, reviews, dailyMinutes })),
    requiredMinutes: getRequiredMinutes(tracks),
    laterMocks: tracks
      .flatMap((track) => track.mocks)
      .filter(({ day }) => day > today)
      .sort((first, second) => first.day - second.day),
  };
}

function createReviewTasks({ scheduled, remaining }: ReviewQueue): Task[] {
  return scheduled.map((question) => ({
    kind: 'review',
    refId: question.id,
    minutes: question.caseId ? TASK_MINUTES.caseReview : TASK_MINUTES.theoryReview,
    isDone: !remaining.includes(question),
  }));
}

function createMockTasks({ today, mocks }: PlanInput, tracks: Track[]): Task[] {
  const dueMocks = tracks.flatMap((track) => track.mocks).filter(({ day }) => day === today);
  return dueMocks.map(({ kind, refId }) => {
    const activities = mocks.filter((activity) => activity.kind === kind);
    return {
      kind,
      refId,
      minutes: TASK_MINUTES[kind],
      isDone: activities.some(({ isSubmittedToday }) => isSubmittedToday),
      isRunning: activities.some(({ isRunning }) => isRunning),
    };
  });
}

function groupTasks(tasks: Task[]): PlanItem[] {
  const itemsById = new Map<string, PlanItem>();
  for (const task of tasks) {
    const { kind, bankId } = task;
    const id = bankId ? `${kind}:${bankId}` : kind;
    const item = itemsById.get(id) ?? { id, kind, bankId, tasks: [], remainingTasks: [] };
    item.tasks.push(task);
    if (!task.isDone) item.remainingTasks.push(task);
    itemsById.set(id, item);
  }
  return [...itemsById.values()].sort(
    (first, second) => ITEM_ORDER.indexOf(first.kind) - ITEM_ORDER.indexOf(second.kind),
  );
}
