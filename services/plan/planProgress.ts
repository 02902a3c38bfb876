import {
  selectClipActivity,
  selectMockActivity,
  selectReadDays,
} from '@/database/progress/planActivity';
import type { CalendarDay } from '@/domain/calendar/calendarDay';
import type { PlanProgress } from '@/domain/plan/planTypes';

import { loadReviewCards } from '../review/reviewCards';
import type { AppStorage } from '../storage/appStorage';

/** Loads what the review queue and the daily plan are derived from. */
export async function loadPlanProgress(
  storage: AppStorage,
  today: CalendarDay,
): Promise<PlanProgress> {
  const { progressDatabase, deviceId } = storage;
  const [cards, readDays, clips, mocks] = await Promise.all([
    loadReviewCards(storage),
    selectReadDays(progressDatabase),
    selectClipActivity(progressDatabase, today),
    selectMockActivity(progressDatabase, today, deviceId),
  ]);
  return { today, cards, readDays, clips, mocks };
}
