import { getPracticeGroups, type PracticeGroup } from '@/domain/practice/customPractice';

import type { AppStorage } from '../storage/appStorage';

export async function loadPracticeGroups(storage: AppStorage): Promise<PracticeGroup[]> {
  const [access, latestAnswers, bookmarkedIds] = await Promise.all([
    storage.access.getState(),
    storage.statistics.getLatestAnswers(storage.content.questions),
    storage.marks.getMarkedIds('bookmark'),
  ]);
  return getPracticeGroups(storage.content, access, { latestAnswers, bookmarkedIds });
}
