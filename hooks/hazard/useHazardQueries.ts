import { loadClipScores } from '@/services/hazard/loadClipScores';
import { loadClipReview, loadHazardMock } from '@/services/hazard/loadHazardAttempt';
import { loadHazardOverview } from '@/services/hazard/loadHazardOverview';

import { useProgressQuery } from '../data/useProgressQuery';

export const useHazardOverview = () => useProgressQuery(['hazard'], loadHazardOverview);
export const useClipScores = () => useProgressQuery(['clipScores'], loadClipScores);

export function useHazardMock(attemptId: string) {
  return useProgressQuery(['hazardMock', attemptId], (storage) =>
    loadHazardMock(storage, attemptId),
  );
}

export function useClipReview(attemptId: string, clipIndex: number) {
  return useProgressQuery(['clipReview', attemptId, clipIndex], (storage) =>
    loadClipReview(storage, attemptId, clipIndex),
  );
}
