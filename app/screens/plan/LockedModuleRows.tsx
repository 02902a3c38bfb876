import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { useOpenPurchaseSheet } from '@/context/PurchaseSheetContext';
import type { ModuleId } from '@/domain/access/access';
import type { CalendarDay } from '@/domain/calendar/calendarDay';
import { getUpcomingTests, type TestDays, type TestId } from '@/domain/plan/testDates';
import { useAccess } from '@/hooks/data/useAccess';

const TEST_MODULE_IDS: Record<TestId, ModuleId> = { theory: 1, hazard: 1, caseStudies: 2 };

/** Says that the plan is incomplete, for each coming test whose module is not owned. */
export function LockedModuleRows({ testDays, today }: { testDays: TestDays; today: CalendarDay }) {
  const { ownedModules } = useAccess();
  const openPurchaseSheet = useOpenPurchaseSheet();
  const moduleIds = getUpcomingTests(testDays, today)
    .map(({ testId }) => TEST_MODULE_IDS[testId])
    .filter((moduleId) => !ownedModules.includes(moduleId));
  if (moduleIds.length === 0) return null;

  return (
    <RowGroup>
      {[...new Set(moduleIds)].sort().map((moduleId) => (
        <ListRow
          key={moduleId}
          icon="layers"
          title={`Add Module ${moduleId} to your plan`}
          subtitle="Only its free part is planned"
          isLocked
          onPress={() => openPurchaseSheet(moduleId)}
        />
      ))}
    </RowGroup>
  );
}
