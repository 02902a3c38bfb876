import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { PlanItemRow } from '@/components/Plan/PlanItemRow';
import { PlanRing } from '@/components/Plan/PlanRing';
import { summarisePlan } from '@/domain/plan/planText';
import type { DailyPlan } from '@/domain/plan/planTypes';
import { useOpenPlanItem } from '@/hooks/plan/useOpenPlanItem';

/** The day's progress and its next item. `plan` is null until it has loaded. */
export function TodayCard({ plan }: { plan: DailyPlan | null }) {
  const navigation = useNavigation();
  const openPlanItem = useOpenPlanItem();
  const summary = plan && summarisePlan(plan);

  return (
    <RowGroup>
      <ListRow
        leading={<PlanRing doneFraction={summary?.doneFraction ?? 0} size={40} />}
        title="Today"
        subtitle={summary?.description ?? 'Your daily plan'}
        onPress={() => navigation.navigate('Plan')}
      />
      {summary?.nextItem && <PlanItemRow item={summary.nextItem} onOpen={openPlanItem} />}
    </RowGroup>
  );
}
