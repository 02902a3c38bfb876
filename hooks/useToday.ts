import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { getCalendarDay, getDayStart, type CalendarDay } from '@/domain/calendar/calendarDay';

import { useAppStateChange } from './useAppStateChange';

/** Covers a timer that fires slightly before the wall clock reaches midnight. */
const MIDNIGHT_MARGIN_MS = 1000;

/** Returns the local date, and updates it at midnight and on a return to the foreground. */
export function useToday(): CalendarDay {
  const { clock } = useServices();
  const [today, setToday] = useState(() => getCalendarDay(clock.getNow()));
  const [foregroundCount, setForegroundCount] = useState(0);

  useAppStateChange((isActive) => {
    if (!isActive) return;
    setToday(getCalendarDay(clock.getNow()));
    // Timers pause in the background, so the one for midnight is set again.
    setForegroundCount((count) => count + 1);
  });

  useEffect(() => {
    const delayMs = getDayStart(today + 1).getTime() - clock.getNow() + MIDNIGHT_MARGIN_MS;
    const timer = setTimeout(() => setToday(getCalendarDay(clock.getNow())), delayMs);
    return () => clearTimeout(timer);
  }, [clock, today, foregroundCount]);

  return today;
}
