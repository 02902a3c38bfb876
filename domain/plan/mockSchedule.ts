import type { PlanInput } from './planTypes';
import type { TestId, UpcomingTest } from './testDates';
import { getFreeMocksLeft, getMissingModule } from '../access/access';
import type { MockKind } from '../attempts/attempt';
import type { CalendarDay } from '../calendar/calendarDay';

/** The days differ between tests, so that tests booked on one date never share a mock day. */
const MOCK_SCHEDULES: Record<TestId, { kind: MockKind; daysBeforeTest: number[] }> = {
  theory: { kind: 'theoryMock', daysBeforeTest: [12, 6, 2] },
  hazard: { kind: 'hazardMock', daysBeforeTest: [8, 3] },
  caseStudies: { kind: 'caseMock', daysBeforeTest: [10, 4, 1] },
};

/** A mock can be taken this many days early or late. After that, a missed one is dropped. */
const TOLERANCE_DAYS = 1;

export interface ScheduledMock {
  kind: MockKind;
  /** Today or later. */
  day: CalendarDay;
}

/** Returns the mocks that were still to be taken for `test` at the start of today, in order. */
export function scheduleMocks(input: PlanInput, test: UpcomingTest): ScheduledMock[] {
  const { today, access, content } = input;
  const { kind, daysBeforeTest } = MOCK_SCHEDULES[test.testId];
  const activities = input.mocks.filter((mock) => mock.kind === kind);
  const lastSubmittedDay = Math.max(
    ...activities.map(({ earlierSubmittedDay }) => earlierSubmittedDay ?? -Infinity),
  );

  const mocks = daysBeforeTest
    .map((dayCount) => today + test.daysLeft - dayCount)
    .filter((day) => today <= day + TOLERANCE_DAYS && lastSubmittedDay < day - TOLERANCE_DAYS)
    .map((day) => ({ kind, day: Math.max(day, today) }));
  if (kind !== 'theoryMock' || access.ownedModules.includes(1)) {
    return getMissingModule({ kind }, access, content) ? [] : mocks;
  }

  // A free mock that is running or was taken today has used its start, but is still today's work.
  const isStarted = activities.some((mock) => mock.isRunning || mock.isSubmittedToday);
  const isTodayStarted = isStarted && mocks[0]?.day === today;
  return mocks.slice(0, getFreeMocksLeft(access) + Number(isTodayStarted));
}
