import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';

/**
 * A date of the local calendar, as the number of days since 1 January 1970. Differences between
 * two of them are whole days, also where a clock change makes a day 23 or 25 hours long.
 */
export type CalendarDay = number;

export function getCalendarDay(time: number | Date): CalendarDay {
  const date = new Date(time);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / millisecondsInDay;
}

/** Returns the local midnight at which `day` starts. */
export function getDayStart(day: CalendarDay): Date {
  return new Date(1970, 0, 1 + day);
}

/** Takes yyyy-MM-dd, and returns null for any other text or for a date that does not exist. */
export function parseIsoDate(text: string): CalendarDay | null {
  const day = Date.parse(text) / millisecondsInDay;
  return Number.isInteger(day) && formatIsoDate(day) === text ? day : null;
}

export function formatIsoDate(day: CalendarDay): string {
  return new Date(day * millisecondsInDay).toISOString().slice(0, 10);
}

/** Formats as "Sun 10 Jan". */
export function formatShortDay(day: CalendarDay): string {
  return format(getDayStart(day), 'EEE d MMM');
}

/** Formats as "Sunday 10 January 2027". */
export function formatLongDay(day: CalendarDay): string {
  return format(getDayStart(day), 'EEEE d MMMM yyyy');
}

/** Formats a `dayCount` of 0 or more as "today", "tomorrow" or "in 18 days". */
export function formatDaysAhead(dayCount: number): string {
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`;
}
