import { selectClipHistories } from '@/database/progress/clipStatistics';
import { getMissingModule } from '@/domain/access/access';
import { getPracticeClips } from '@/domain/hazard/clipList';
import type { ClipScore } from '@/domain/hazard/clipScores';

import type { AppStorage } from '../storage/appStorage';

/** Returns each practice clip that the learner can open, in order, watched or not. */
export async function loadClipScores(storage: AppStorage): Promise<ClipScore[]> {
  const { content, progressDatabase } = storage;
  const [access, historiesByClipId] = await Promise.all([
    storage.access.getState(),
    selectClipHistories(progressDatabase),
  ]);
  return getPracticeClips(content.clips)
    .filter(({ id }) => getMissingModule({ kind: 'hazard', refId: id }, access, content) === null)
    .map((clip) => ({ clip, history: historiesByClipId.get(clip.id) ?? null }));
}
