import { TextButton } from '@/components/Buttons/TextButton';
import { CalendarPicker } from '@/components/Form/CalendarPicker';
import { Sheet } from '@/components/Sheets/Sheet';
import type { CalendarDay } from '@/domain/calendar/calendarDay';
import { MAX_DAYS_TO_TEST } from '@/domain/plan/testDates';

export interface TestDateSheetProps {
  title: string;
  selectedDay: CalendarDay | null;
  today: CalendarDay;
  /** Called with null to remove the date. */
  onChange(day: CalendarDay | null): void;
  onClose(): void;
}

export function TestDateSheet({
  title,
  selectedDay,
  today,
  onChange,
  onClose,
}: TestDateSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <CalendarPicker
        selectedDay={selectedDay}
        today={today}
        maxDay={today + MAX_DAYS_TO_TEST}
        onSelect={onChange}
      />
      {selectedDay !== null && (
        <TextButton
          label="Remove date"
          color="danger"
          size="large"
          isCentered
          onPress={() => onChange(null)}
        />
      )}
    </Sheet>
  );
}
