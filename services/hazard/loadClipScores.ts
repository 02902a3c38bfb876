import { selectClipHistories } from '@/database/progress/clipStatistics';
import { getAccessibleClips } from '@/domain/access/accessibleContent';
import type { ClipScore } from '@/domain/hazard/clipScores';

import type { AppStorage } from '../storage/appStorage';

/** Returns each practice clip that the learner can open, in order, watched or not. */
export async function loadClipScores(storage: AppStorage): Promise<ClipScore[]> {
  const { content, progressDatabase } = storage;
  const [access, historiesByClipId] = await Promise.all([
    storage.access.getState(),
    selectClipHistories(progressDatabase),
  ]);
  return getAccessibleClips(access, content).map((clip) => ({
    clip,
    history: historiesByClipId.get(clip.id) ?? null,
  }));
}
