import { replaceAttempts } from '@/database/progress/attemptRows';
import type { Attempt } from '@/domain/attempts/attempt';
import { createAttempt } from '@/domain/attempts/createAttempt';
import type { ClipSummary } from '@/domain/content/catalogue';
import type { Hazard } from '@/domain/content/hazardClip';
import { createClipEntry, drawMockClips, recordClipResult } from '@/domain/hazard/clipAttempts';
import { getPracticeClips } from '@/domain/hazard/clipList';
import type { Services } from '@/services/services';
import type { AppStorage } from '@/services/storage/appStorage';
import { millisecondsInHour } from 'date-fns/constants';

import { createSeededRandom } from './fakes/seededRandom';

const PRACTICE_CLIPS_PER_ROUND = 8;

/** Stores `roundCount` rounds of hazard attempts, each of eight practice clips and then a mock. */
export async function loadSampleHazardProgress(
  { content, contentRepository, deviceId, progressDatabase }: AppStorage,
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
  roundCount: number,
): Promise<void> {
  const getRandom = createSeededRandom(roundCount);

  /** A click at a potential hazard, then one in the window, or sometimes just before it. */
  function createClickTimes({ windowStartMs, windowEndMs }: Hazard): number[] {
    const windowFraction = getRandom() * 0.7 - 0.08;
    return [windowStartMs - 4_000, windowStartMs + windowFraction * (windowEndMs - windowStartMs)];
  }

  async function playAttempt(clips: ClipSummary[], refId: string, now: number): Promise<Attempt> {
    const kind = refId ? 'hazard' : 'hazardMock';
    const entries = clips.map(createClipEntry);
    let attempt = createAttempt({ id: createId(), kind, refId, deviceId, now, clips: entries });
    for (const { id } of clips) {
      const clip = await contentRepository.getClip(id);
      if (clip)
        attempt = recordClipResult(attempt, clip, clip.hazards.flatMap(createClickTimes), now);
    }
    return attempt;
  }

  const attempts: Attempt[] = [];
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
    const startedAt = clock.getNow() - (roundCount - roundIndex) * 30 * millisecondsInHour;
    for (const clip of getPracticeClips(content.clips).slice(0, PRACTICE_CLIPS_PER_ROUND)) {
      attempts.push(await playAttempt([clip], clip.id, startedAt));
    }
    attempts.push(
      await playAttempt(
        drawMockClips(content.clips, getRandom),
        '',
        startedAt + millisecondsInHour,
      ),
    );
  }
  await progressDatabase.write((transaction) =>
    replaceAttempts(transaction, attempts, { isPending: true }),
  );
}
