import type { MockKind } from '@/domain/attempts/attempt';
import { getCalendarDay, getDayStart, type CalendarDay } from '@/domain/calendar/calendarDay';
import type { ClipActivity, MockActivity } from '@/domain/plan/planTypes';

import { SCORED_CLIPS_SQL } from './clipStatistics';
import type { ProgressDatabase } from './progressDatabase';

export async function selectReadDays(
  database: ProgressDatabase,
): Promise<Map<string, CalendarDay>> {
  const rows = await database.getAll<{ topicId: string; readAt: number }>(
    `SELECT item_id AS topicId, updated_at AS readAt
     FROM marks WHERE kind = 'readMark' AND is_set = 1 AND deleted_at IS NULL`,
  );
  return new Map(rows.map(({ topicId, readAt }) => [topicId, getCalendarDay(readAt)]));
}

interface ClipRow {
  clipId: string;
  earlierBestScore: number | null;
  lastWatchedAt: number;
}

export async function selectClipActivity(
  database: ProgressDatabase,
  today: CalendarDay,
): Promise<Map<string, ClipActivity>> {
  const dayStart = getDayStart(today).getTime();
  const rows = await database.getAll<ClipRow>(
    `SELECT clip_id AS clipId, MAX(score) FILTER (WHERE watched_at < ?) AS earlierBestScore,
       MAX(watched_at) AS lastWatchedAt
     FROM (${SCORED_CLIPS_SQL}) GROUP BY clip_id`,
    [dayStart],
  );
  return new Map(
    rows.map(({ clipId, earlierBestScore, lastWatchedAt }) => [
      clipId,
      { earlierBestScore, isWatchedToday: lastWatchedAt >= dayStart },
    ]),
  );
}

interface MockRow {
  kind: MockKind;
  refId: string;
  earlierFinishedAt: number | null;
  lastFinishedAt: number | null;
  isRunning: number;
}

/** Leaves out abandoned mocks, and those that expired while the learner was away. */
export async function selectMockActivity(
  database: ProgressDatabase,
  today: CalendarDay,
  deviceId: string,
): Promise<MockActivity[]> {
  const dayStart = getDayStart(today).getTime();
  const rows = await database.getAll<MockRow>(
    `SELECT kind, ref_id AS refId,
       MAX(finished_at) FILTER (WHERE finished_at < ?) AS earlierFinishedAt,
       MAX(finished_at) AS lastFinishedAt,
       MAX(state = 'inProgress' AND device_id = ?) AS isRunning
     FROM attempts
     WHERE kind IN ('theoryMock', 'hazardMock', 'caseMock') AND deleted_at IS NULL
       AND state != 'abandoned' AND expired_while_away = 0
     GROUP BY kind, ref_id`,
    [dayStart, deviceId],
  );
  return rows.map(({ kind, refId, earlierFinishedAt, lastFinishedAt, isRunning }) => ({
    kind,
    refId,
    earlierSubmittedDay: earlierFinishedAt === null ? null : getCalendarDay(earlierFinishedAt),
    isSubmittedToday: lastFinishedAt !== null && lastFinishedAt >= dayStart,
    isRunning: isRunning === 1,
  }));
}
