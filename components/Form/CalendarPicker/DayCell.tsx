import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Buttons/Touchable';
import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { formatLongDay, getDayStart, type CalendarDay } from '@/domain/calendar/calendarDay';

export interface DayCellProps {
  day: CalendarDay;
  isToday: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(day: CalendarDay): void;
}

export function DayCell({ day, isToday, isSelected, isDisabled, onSelect }: DayCellProps) {
  const styles = useStyles();
  const unselectedColor: ColorName = isDisabled ? 'borderStrong' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isToday ? `Today, ${formatLongDay(day)}` : formatLongDay(day)}
      disabled={isDisabled}
      onPress={() => onSelect(day)}
      style={styles.target}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant={isDisabled ? 'body' : 'bodyStrong'}
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxScale={1.3}
          tabular
        >
          {getDayStart(day).getDate()}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
}));
