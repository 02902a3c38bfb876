import { getRouteProgress } from '@/domain/study/routeProgress';

import type { AppStorage } from '../storage/appStorage';

export async function loadChecklistProgress({ contentRepository, marks }: AppStorage) {
  const [steps, tickedIds] = await Promise.all([
    contentRepository.getChecklistSteps(),
    marks.getMarkedIds('checklistTick'),
  ]);
  return getRouteProgress(steps, tickedIds);
}
