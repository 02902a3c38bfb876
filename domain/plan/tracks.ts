import { getCaseBacklog, getClipBacklog, getTheoryBacklog } from './backlog';
import { scheduleMocks, type ScheduledMock } from './mockSchedule';
import type { PlanInput, Task } from './planTypes';
import type { UpcomingTest } from './testDates';

/** Everything that was left to do for one test at the start of today. */
export interface Track {
  daysLeft: number;
  backlog: Task[];
  mocks: (ScheduledMock & { refId: string })[];
}

export function createTrack(input: PlanInput, test: UpcomingTest): Track {
  const { testId, daysLeft } = test;
  const mocks = scheduleMocks(input, test).map((mock) => ({ ...mock, refId: '' }));

  switch (testId) {
    case 'theory':
      return { daysLeft, mocks, backlog: getTheoryBacklog(input) };
    case 'hazard':
      return { daysLeft, mocks, backlog: getClipBacklog(input, mocks.length > 0) };
    case 'caseStudies': {
      const { tasks, mockNumbers } = getCaseBacklog(input, mocks.length);
      return {
        daysLeft,
        mocks: mocks.map((mock, index) => ({ ...mock, refId: String(mockNumbers[index]) })),
        backlog: tasks,
      };
    }
  }
}
