import { sumMinutes } from './durations';
import type { DailyPlan, PlanItem, Task } from './planTypes';
import type { MockKind } from '../attempts/attempt';
import type { ContentIndex } from '../content/contentIndex';
import { formatCount, formatDuration } from '../text/formatting';

export const MOCK_TITLES: Record<MockKind, string> = {
  theoryMock: 'Theory mock test',
  hazardMock: 'Hazard mock test',
  caseMock: 'Case study mock test',
};

export function formatMinutes(minutes: number): string {
  return formatDuration(minutes * 60_000);
}

export function getItemTitle({ kind, tasks }: PlanItem): string {
  switch (kind) {
    case 'review':
      return `Review ${formatCount(tasks.length, 'question')}`;
    case 'study':
      return `Read ${formatCount(tasks.length, 'study topic')}`;
    case 'question':
      return `Answer ${formatCount(tasks.length, 'new question')}`;
    case 'case':
      return `Do ${formatCount(tasks.length, 'case study', 'case studies')}`;
    case 'clip':
      return `Watch ${formatCount(tasks.length, 'hazard clip')}`;
    default:
      return MOCK_TITLES[kind];
  }
}

/** Gives the time left and what comes next, such as "6 min · 1 of 3 done · Low bridges". */
export function describeItem(item: PlanItem, content: ContentIndex): string | undefined {
  const { tasks, remainingTasks } = item;
  const [nextTask] = remainingTasks;
  if (!nextTask) return content.banksById.get(item.bankId ?? '')?.shortTitle;

  const doneCount = tasks.length - remainingTasks.length;
  return [
    formatMinutes(sumMinutes(remainingTasks)),
    doneCount > 0 && `${doneCount} of ${tasks.length} done`,
    getTaskSubject(nextTask, content),
  ]
    .filter(Boolean)
    .join(' · ');
}

function getTaskSubject({ kind, refId, bankId }: Task, content: ContentIndex): string | undefined {
  switch (kind) {
    case 'review':
      return 'Wrong answers first';
    case 'study':
      return content.studyTopicsById.get(refId)?.title;
    case 'question':
      return content.banksById.get(bankId ?? '')?.shortTitle;
    case 'case':
      return content.casesById.get(refId)?.title;
    case 'clip':
      return content.clipsById.get(refId)?.title;
    case 'caseMock':
      return `Mock ${refId}`;
    default:
      return undefined;
  }
}

export interface PlanSummary {
  /** The share of the planned minutes that is done, from 0 to 1. */
  doneFraction: number;
  /** The first item that is not done, or null if there is none. */
  nextItem: PlanItem | null;
  description: string;
}

export function summarisePlan({ items }: DailyPlan): PlanSummary {
  const openItems = items.filter(({ remainingTasks }) => remainingTasks.length > 0);
  const [nextItem] = openItems;
  if (!nextItem) {
    const description = items.length > 0 ? 'All done for today' : 'Nothing to do today';
    return { doneFraction: 1, nextItem: null, description };
  }

  const remainingMinutes = sumMinutes(openItems.flatMap((item) => item.remainingTasks));
  const doneCount = items.length - openItems.length;
  return {
    doneFraction: 1 - remainingMinutes / sumMinutes(items.flatMap((item) => item.tasks)),
    nextItem,
    description: `${doneCount} of ${items.length} done · ${formatMinutes(remainingMinutes)} left`,
  };
}
