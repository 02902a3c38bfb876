import type { TestDays } from './testDates';
import type { AccessState } from '../access/access';
import type { MockKind } from '../attempts/attempt';
import type { CalendarDay } from '../calendar/calendarDay';
import type { ContentIndex } from '../content/contentIndex';
import type { ReviewCards } from '../review/reviewCard';

export interface ClipActivity {
  /** Null if the clip had not been watched before today. */
  earlierBestScore: number | null;
  isWatchedToday: boolean;
}

/** The attempts at one kind of mock, or at one numbered case mock. */
export interface MockActivity {
  kind: MockKind;
  refId: string;
  /** The last day before today on which one was submitted. */
  earlierSubmittedDay: CalendarDay | null;
  isSubmittedToday: boolean;
  /** Whether this device can resume one. */
  isRunning: boolean;
}

/** Progress, split at the start of today: what came before sets the plan, and the rest ticks it. */
export interface PlanProgress {
  today: CalendarDay;
  cards: ReviewCards;
  /** The day on which each study topic was marked as read, by topic id. */
  readDays: Map<string, CalendarDay>;
  clips: Map<string, ClipActivity>;
  mocks: MockActivity[];
}

export interface PlanInput extends PlanProgress {
  content: ContentIndex;
  access: AccessState;
  testDays: TestDays;
  dailyMinutes: number;
}

export type TaskKind = 'review' | 'study' | 'question' | 'case' | 'clip' | MockKind;

/** The smallest unit of work: one question, study topic, case, clip or mock. */
export interface Task {
  kind: TaskKind;
  /** The id of the question, topic, case or clip, or the number of the case mock. */
  refId: string;
  /** Set for a new theory question only. */
  bankId?: string;
  minutes: number;
  isDone: boolean;
  /** Set for a mock only. */
  isRunning?: boolean;
}

/** One row of the plan: the day's tasks of one kind, and for new questions, of one bank. */
export interface PlanItem {
  id: string;
  kind: TaskKind;
  bankId?: string;
  tasks: Task[];
  remainingTasks: Task[];
}

export interface DailyPlan {
  items: PlanItem[];
  /** The minutes a day that would cover everything in time. */
  requiredMinutes: number;
  /** The mocks after today, nearest first. */
  laterMocks: { kind: MockKind; day: CalendarDay }[];
}
