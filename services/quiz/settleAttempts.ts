import type { Attempt } from '@/domain/attempts/attempt';
import { isExpired } from '@/domain/attempts/deadline';
import { abandonAttempt, submitAttempt } from '@/domain/attempts/finishing';
import { getQuestionRevision, type ContentIndex } from '@/domain/content/contentIndex';

import type { AppStorage } from '../storage/appStorage';

/** Submits this device's mocks whose time has run out, with the answers that were saved. */
export async function submitExpiredAttempts(storage: AppStorage, now: number): Promise<void> {
  for (const summary of await storage.attempts.getRunningSummaries(storage.deviceId)) {
    if (isExpired(summary, now))
      await storage.attempts.updateRunning(summary.id, now, submitAttempt);
  }
}

/** Abandons running attempts whose content an update has changed, and gives back free starts. */
export async function abandonOutdatedAttempts(storage: AppStorage, now: number): Promise<void> {
  for (const { id } of await storage.attempts.getRunningSummaries(storage.deviceId)) {
    const attempt = await storage.attempts.getAttempt(id);
    if (!attempt || hasCurrentContent(attempt, storage.content)) continue;

    await storage.attempts.updateRunning(id, now, abandonAttempt);
    if (attempt.usedFreeStart) await storage.access.adjustMockStarts(-1);
  }
}

function hasCurrentContent(attempt: Attempt, content: ContentIndex): boolean {
  return (
    attempt.answers.every((answer) => getQuestionRevision(content, answer) === 'unchanged') &&
    attempt.clipResults.every(({ clipId }) => content.clipsById.has(clipId))
  );
}
