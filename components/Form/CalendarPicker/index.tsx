import { format } from 'date-fns/format';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/Buttons/IconButton';
import { useAnnouncement } from '@/components/Feedback/useAnnouncement';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { getDayStart, type CalendarDay } from '@/domain/calendar/calendarDay';
import { getMonthGrid, getMonthStart } from '@/domain/calendar/monthGrid';

import { DayCell } from './DayCell';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MAX_SCALE = 1.3;

export interface CalendarPickerProps {
  selectedDay: CalendarDay | null;
  /** The first day that can be chosen. */
  today: CalendarDay;
  /** The last day that can be chosen. */
  maxDay: CalendarDay;
  onSelect(day: CalendarDay): void;
}

/** One month at a time, with weeks from Monday. */
export function CalendarPicker({ selectedDay, today, maxDay, onSelect }: CalendarPickerProps) {
  const [monthStart, setMonthStart] = useState(
    getMonthStart(Math.max(selectedDay ?? today, today)),
  );
  const monthTitle = format(getDayStart(monthStart), 'MMMM yyyy');
  const hasPreviousMonth = monthStart > today;
  const hasNextMonth = getMonthStart(monthStart, 1) <= maxDay;
  useAnnouncement(monthTitle);

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <View style={styles.arrow}>
          {hasPreviousMonth && (
            <IconButton
              icon="chevron-left"
              label="Previous month"
              color="primary"
              onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
            />
          )}
        </View>
        <AppText role="heading" aria-level={2} variant="heading" maxScale={MAX_SCALE}>
          {monthTitle}
        </AppText>
        <View style={styles.arrow}>
          {hasNextMonth && (
            <IconButton
              icon="chevron-right"
              label="Next month"
              color="primary"
              onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
            />
          )}
        </View>
      </View>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAY_LABELS.map((label) => (
          <AppText
            key={label}
            variant="label"
            color="textMuted"
            align="center"
            maxScale={MAX_SCALE}
            style={styles.cell}
          >
            {label}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label={monthTitle}>
        {getMonthGrid(monthStart).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((day, dayIndex) => (
              <View key={dayIndex} style={styles.cell}>
                {day !== null && (
                  <DayCell
                    day={day}
                    isToday={day === today}
                    isSelected={day === selectedDay}
                    isDisabled={day < today || day > maxDay}
                    onSelect={onSelect}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets seven touch targets fit a 320-point screen.
  calendar: { gap: SPACING.xs, marginHorizontal: -SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  arrow: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  weekdays: { flexDirection: 'row' },
  week: { height: MIN_TOUCH_SIZE, flexDirection: 'row' },
  cell: { flex: 1 },
});
