import { Notice } from '@/components/Feedback/Notice';
import { usePreferences } from '@/context/PreferencesContext';
import { getSufficientDailyMinutes } from '@/domain/plan/durations';
import { formatMinutes } from '@/domain/plan/planText';
import type { DailyPlan } from '@/domain/plan/planTypes';

/** Says whether the learner's minutes a day can cover everything before the tests. */
export function PaceNotice({ plan }: { plan: DailyPlan }) {
  const { dailyMinutes } = usePreferences();
  const dailyTime = formatMinutes(dailyMinutes);
  if (plan.requiredMinutes <= dailyMinutes) {
    const message = `${dailyTime} a day should cover everything in your plan in time.`;
    return <Notice tone="success" icon="check-circle" message={message} />;
  }

  const sufficientMinutes = getSufficientDailyMinutes(plan.requiredMinutes);
  const advice = sufficientMinutes
    ? ` Covering it all would take about ${formatMinutes(sufficientMinutes)} a day.`
    : '';
  return (
    <Notice
      tone="warning"
      icon="clock"
      message={`${dailyTime} a day won't cover everything in time, so the most useful work comes first.${advice}`}
    />
  );
}
