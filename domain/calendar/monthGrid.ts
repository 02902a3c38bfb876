import { getCalendarDay, getDayStart, type CalendarDay } from './calendarDay';

const DAYS_PER_WEEK = 7;
/** The most weeks that a month can touch. A constant count keeps a calendar's height constant. */
const WEEK_COUNT = 6;

/** Returns the first day of the month that is `monthOffset` months after the month of `day`. */
export function getMonthStart(day: CalendarDay, monthOffset = 0): CalendarDay {
  const date = getDayStart(day);
  return getCalendarDay(new Date(date.getFullYear(), date.getMonth() + monthOffset, 1));
}

/** Returns six weeks from Monday to Sunday, with null for each day of another month. */
export function getMonthGrid(monthStart: CalendarDay): (CalendarDay | null)[][] {
  const firstMonday = monthStart - ((getDayStart(monthStart).getDay() + 6) % DAYS_PER_WEEK);
  const nextMonthStart = getMonthStart(monthStart, 1);

  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const day = firstMonday + weekIndex * DAYS_PER_WEEK + dayIndex;
      return day >= monthStart && day < nextMonthStart ? day : null;
    }),
  );
}
