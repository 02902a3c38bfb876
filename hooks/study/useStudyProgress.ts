import { useContent } from '@/context/StorageContext';
import { getRouteProgress } from '@/domain/study/routeProgress';

import { useMarks } from '../data/useMarks';

/** Which study topics are read, and the next one. Until `query` has loaded, none is read. */
export function useStudyProgress() {
  const { studyTopics } = useContent();
  const { query, markedIds } = useMarks('readMark');
  const progress = getRouteProgress(studyTopics, markedIds);
  return { query, ...progress, description: `${progress.doneCount} of ${studyTopics.length} read` };
}
