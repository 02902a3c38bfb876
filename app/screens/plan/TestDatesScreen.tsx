import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { AppText } from '@/components/AppText';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { Stepper } from '@/components/Form/Stepper';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenFooter } from '@/components/Layout/ScreenFooter';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { TEST_ICONS } from '@/components/Plan/planIcons';
import { usePreferences, useUpdatePreferences } from '@/context/PreferencesContext';
import { formatIsoDate, type CalendarDay } from '@/domain/calendar/calendarDay';
import { DAILY_MINUTES_RANGE } from '@/domain/plan/durations';
import { formatMinutes } from '@/domain/plan/planText';
import {
  describeTestDay,
  getUpcomingTests,
  TEST_IDS,
  TEST_TITLES,
  type TestId,
} from '@/domain/plan/testDates';
import { useRevisionDay } from '@/hooks/plan/useRevisionDay';

import { LockedModuleRows } from './LockedModuleRows';
import { PaceNotice } from './PaceNotice';
import { TestDateSheet } from './TestDateSheet';

export function TestDatesScreen({ navigation }: ScreenProps<'TestDates'>) {
  const { testDates, dailyMinutes } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { revisionDay, today, testDays } = useRevisionDay();
  const [editedTestId, setEditedTestId] = useState<TestId | null>(null);

  function saveTestDay(testId: TestId, day: CalendarDay | null) {
    const date = day === null ? null : formatIsoDate(day);
    updatePreferences({ testDates: { ...testDates, [testId]: date } });
    setEditedTestId(null);
  }

  return (
    <Screen>
      <ScreenHeader title="Dates and time" />
      <ScreenBody>
        <AppText color="textMuted">
          Each test is booked separately. Add the dates you have, and we&apos;ll plan for those.
        </AppText>
        <RowGroup>
          {TEST_IDS.map((testId) => (
            <ListRow
              key={testId}
              icon={TEST_ICONS[testId]}
              title={TEST_TITLES[testId]}
              subtitle={describeTestDay(testDays[testId], today)}
              onPress={() => setEditedTestId(testId)}
            />
          ))}
        </RowGroup>
        <RowGroup>
          <ListRow
            title="Time each day"
            trailing={
              <Stepper
                label="time each day"
                value={dailyMinutes}
                valueText={formatMinutes(dailyMinutes)}
                {...DAILY_MINUTES_RANGE}
                onChange={(minutes) => updatePreferences({ dailyMinutes: minutes })}
              />
            }
          />
        </RowGroup>
        {revisionDay?.plan && <PaceNotice plan={revisionDay.plan} />}
        <LockedModuleRows testDays={testDays} today={today} />
      </ScreenBody>
      <ScreenFooter
        primary={
          <ActionButton
            label="See today's plan"
            disabled={getUpcomingTests(testDays, today).length === 0}
            onPress={() => navigation.popTo('Plan')}
          />
        }
      />
      {editedTestId && (
        <TestDateSheet
          title={TEST_TITLES[editedTestId]}
          selectedDay={testDays[editedTestId]}
          today={today}
          onChange={(day) => saveTestDay(editedTestId, day)}
          onClose={() => setEditedTestId(null)}
        />
      )}
    </Screen>
  );
}
