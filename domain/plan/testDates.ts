import {
  formatDaysAhead,
  formatShortDay,
  parseIsoDate,
  type CalendarDay,
} from '../calendar/calendarDay';
import type { TestDates } from '../preferences/preferences';

export type TestId = keyof TestDates;
export type TestDays = Record<TestId, CalendarDay | null>;

export const TEST_IDS: TestId[] = ['theory', 'hazard', 'caseStudies'];

export const TEST_TITLES: Record<TestId, string> = {
  theory: 'Theory test',
  hazard: 'Hazard perception test',
  caseStudies: 'Case studies test',
};

/** How far ahead a test date can be set. */
export const MAX_DAYS_TO_TEST = 730;

export interface UpcomingTest {
  testId: TestId;
  /** 0 on the day of the test. */
  daysLeft: number;
}

export function getTestDays({ theory, hazard, caseStudies }: TestDates): TestDays {
  const parseDate = (text: string | null) => (text === null ? null : parseIsoDate(text));
  return {
    theory: parseDate(theory),
    hazard: parseDate(hazard),
    caseStudies: parseDate(caseStudies),
  };
}

/** Returns the tests that are today or later, nearest first. */
export function getUpcomingTests(testDays: TestDays, today: CalendarDay): UpcomingTest[] {
  return TEST_IDS.flatMap((testId) => {
    const day = testDays[testId];
    return day !== null && day >= today ? [{ testId, daysLeft: day - today }] : [];
  }).sort((first, second) => first.daysLeft - second.daysLeft);
}

/** Describes the nearest test, such as "Theory test in 18 days". Returns null if there is none. */
export function describeCountdown(testDays: TestDays, today: CalendarDay): string | null {
  const [nearest, ...others] = getUpcomingTests(testDays, today);
  if (!nearest) return null;

  const sameDayCount = others.filter(({ daysLeft }) => daysLeft === nearest.daysLeft).length;
  const subject = [TEST_TITLES[nearest.testId], 'Two tests', 'All three tests'][sameDayCount];
  return `${subject} ${formatDaysAhead(nearest.daysLeft)}`;
}

/** Describes one test's date, such as "Thu 28 Jan · in 18 days". */
export function describeTestDay(day: CalendarDay | null, today: CalendarDay): string {
  if (day === null) return 'Add a date';
  return `${formatShortDay(day)} · ${day < today ? 'this date has gone' : formatDaysAhead(day - today)}`;
}
