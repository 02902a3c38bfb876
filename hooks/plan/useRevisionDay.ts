import { usePreferences } from '@/context/PreferencesContext';
import { useContent } from '@/context/StorageContext';
import { createRevisionDay } from '@/domain/plan/revisionDay';
import { getTestDays } from '@/domain/plan/testDates';
import { loadPlanProgress } from '@/services/plan/planProgress';

import { useAccess } from '../data/useAccess';
import { useProgressQuery } from '../data/useProgressQuery';
import { useToday } from '../useToday';

/** Today's reviews and plan. A change of settings applies at once, without another query. */
export function useRevisionDay() {
  const content = useContent();
  const access = useAccess();
  const today = useToday();
  const { testDates, dailyMinutes } = usePreferences();
  const query = useProgressQuery(['plan', today], (storage) => loadPlanProgress(storage, today));

  const progress = query.data;
  const testDays = getTestDays(testDates);
  const revisionDay =
    progress && createRevisionDay({ ...progress, content, access, testDays, dailyMinutes });
  return { query, today, testDays, revisionDay };
}
