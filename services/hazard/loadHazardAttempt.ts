import { countClipsSeenBefore } from '@/database/progress/clipStatistics';
import { isQuizKind, isResumable, type Attempt } from '@/domain/attempts/attempt';

import type { AppStorage } from '../storage/appStorage';

/** Returns a mock that is submitted, or that this device can resume, and otherwise null. */
export async function loadHazardMock(storage: AppStorage, attemptId: string) {
  const attempt = await storage.attempts.getAttempt(attemptId);
  if (attempt?.kind !== 'hazardMock') return null;

  const canResume = isResumable(attempt, storage.deviceId);
  if (!canResume && attempt.state !== 'submitted') return null;

  const currentClip = canResume ? await loadClip(storage, attempt, attempt.currentIndex) : null;
  return { attempt, currentClip };
}

/** Returns null unless the attempt is submitted, because a running mock holds its feedback. */
export async function loadClipReview(storage: AppStorage, attemptId: string, clipIndex: number) {
  const attempt = await storage.attempts.getAttempt(attemptId);
  if (attempt?.state !== 'submitted' || isQuizKind(attempt.kind)) return null;

  const result = attempt.clipResults[clipIndex];
  const clip = await loadClip(storage, attempt, clipIndex);
  return result && clip ? { attempt, result, clip } : null;
}

export function loadSeenClipCount(
  { progressDatabase }: AppStorage,
  clipIds: string[],
  beforeTime = Number.MAX_SAFE_INTEGER,
): Promise<number> {
  return countClipsSeenBefore(progressDatabase, clipIds, beforeTime);
}

async function loadClip(storage: AppStorage, attempt: Attempt, clipIndex: number) {
  const result = attempt.clipResults[clipIndex];
  return result ? storage.contentRepository.getClip(result.clipId) : null;
}
