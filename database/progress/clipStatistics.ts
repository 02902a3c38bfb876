import type { ClipHistory } from '@/domain/hazard/clipScores';

import type { ProgressDatabase } from './progressDatabase';

/** Selects submitted attempts only, so a running mock's scores stay hidden. */
export const SCORED_CLIPS_SQL = `
  SELECT clip_id, clip_results.score, watched_at
  FROM attempts JOIN clip_results ON attempt_id = id
  WHERE kind IN ('hazard', 'hazardMock') AND state = 'submitted' AND deleted_at IS NULL
    AND watched_at IS NOT NULL`;

export async function selectClipHistories(
  database: ProgressDatabase,
): Promise<Map<string, ClipHistory>> {
  const rows = await database.getAll<ClipHistory & { clipId: string }>(
    `WITH scored AS (${SCORED_CLIPS_SQL}),
     -- SQLite takes a bare column from the row that holds the MIN.
     earliest AS (SELECT clip_id, score, MIN(watched_at) FROM scored GROUP BY clip_id),
     totals AS (
       SELECT clip_id, MAX(score) AS bestScore, COUNT(*) AS attemptCount,
         MAX(watched_at) AS lastWatchedAt
       FROM scored GROUP BY clip_id
     )
     SELECT clip_id AS clipId, score AS firstScore, bestScore, attemptCount, lastWatchedAt
     FROM totals JOIN earliest USING (clip_id)`,
  );
  return new Map(rows.map(({ clipId, ...history }) => [clipId, history]));
}

/** Counts those of `clipIds` that were watched to the end, in any attempt, before `time`. */
export async function countClipsSeenBefore(
  database: ProgressDatabase,
  clipIds: string[],
  time: number,
): Promise<number> {
  const [row] = await database.getAll<{ seenCount: number }>(
    `SELECT COUNT(*) AS seenCount FROM json_each(?) AS clip
     WHERE EXISTS (
       SELECT 1 FROM clip_results JOIN attempts ON attempts.id = attempt_id
       WHERE clip_id = clip.value AND watched_at < ? AND deleted_at IS NULL
     )`,
    [JSON.stringify(clipIds), time],
  );
  return row?.seenCount ?? 0;
}
