import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Feedback/Notice';
import { Card } from '@/components/Layout/Card';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { TASK_ICONS } from '@/components/Plan/planIcons';
import { PlanItemRow } from '@/components/Plan/PlanItemRow';
import { PlanRing } from '@/components/Plan/PlanRing';
import { SPACING } from '@/constants/layout';
import { usePreferences } from '@/context/PreferencesContext';
import { useTheme } from '@/context/ThemeContext';
import { formatDaysAhead, formatShortDay, type CalendarDay } from '@/domain/calendar/calendarDay';
import { formatMinutes, MOCK_TITLES, summarisePlan } from '@/domain/plan/planText';
import type { DailyPlan } from '@/domain/plan/planTypes';
import { describeCountdown, type TestDays } from '@/domain/plan/testDates';
import { useOpenPlanItem } from '@/hooks/plan/useOpenPlanItem';

import { LockedModuleRows } from './LockedModuleRows';
import { PaceNotice } from './PaceNotice';

const LISTED_MOCK_COUNT = 3;

export interface PlanDetailsProps {
  plan: DailyPlan;
  today: CalendarDay;
  testDays: TestDays;
  onEdit(): void;
}

export function PlanDetails({ plan, today, testDays, onEdit }: PlanDetailsProps) {
  const { isStacked } = useTheme();
  const { dailyMinutes } = usePreferences();
  const openPlanItem = useOpenPlanItem();
  const { doneFraction, description } = summarisePlan(plan);

  return (
    <>
      <Card style={styles.summary}>
        {!isStacked && <PlanRing doneFraction={doneFraction} size={64} />}
        <View style={styles.summaryText}>
          <AppText role="heading" aria-level={2} variant="question">
            {describeCountdown(testDays, today)}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {description}
          </AppText>
        </View>
      </Card>
      {Object.values(testDays).includes(today) && (
        <Notice icon="sun" message="Good luck today. Remember to take your driving licence." />
      )}
      {plan.items.length > 0 && (
        <RowGroup>
          {plan.items.map((item) => (
            <PlanItemRow key={item.id} item={item} onOpen={openPlanItem} />
          ))}
        </RowGroup>
      )}
      {plan.requiredMinutes > dailyMinutes && <PaceNotice plan={plan} />}
      <RowGroup>
        <ListRow
          icon="calendar"
          title="Dates and time"
          subtitle={`Up to ${formatMinutes(dailyMinutes)} a day`}
          onPress={onEdit}
        />
      </RowGroup>
      <LockedModuleRows testDays={testDays} today={today} />
      {plan.laterMocks.length > 0 && (
        <>
          <SectionHeader title="Next mocks" />
          <RowGroup>
            {plan.laterMocks.slice(0, LISTED_MOCK_COUNT).map(({ kind, day }) => (
              <ListRow
                key={`${kind}:${day}`}
                icon={TASK_ICONS[kind]}
                iconTone="neutral"
                title={MOCK_TITLES[kind]}
                subtitle={`${formatShortDay(day)} · ${formatDaysAhead(day - today)}`}
              />
            ))}
          </RowGroup>
        </>
      )}
      <AppText variant="secondary" color="textMuted" align="center">
        Times are estimates. The plan is remade each day from what you&apos;ve done, and can&apos;t
        promise a pass.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  summaryText: { flex: 1, gap: 2 },
});
