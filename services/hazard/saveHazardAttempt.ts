import { createAttempt } from '@/domain/attempts/createAttempt';
import { abandonAttempt } from '@/domain/attempts/finishing';
import type { HazardClip } from '@/domain/content/hazardClip';
import { createClipEntry, drawMockClips, recordClipResult } from '@/domain/hazard/clipAttempts';

import type { Services } from '../services';
import type { AppStorage } from '../storage/appStorage';

type HazardServices = Pick<Services, 'clock' | 'createId' | 'getRandom'>;

export interface WatchedClip {
  clip: HazardClip;
  clickTimesMs: number[];
}

/** Stores a practice clip that has been watched to the end, and returns the attempt's id. */
export function savePracticeClip(
  { clip, clickTimesMs }: WatchedClip,
  { attempts, deviceId }: AppStorage,
  { clock, createId }: HazardServices,
): Promise<string> {
  const now = clock.getNow();
  const attempt = createAttempt({
    id: createId(),
    kind: 'hazard',
    refId: clip.id,
    deviceId,
    now,
    clips: [createClipEntry(clip)],
  });
  return attempts.insertUnlessRunning(recordClipResult(attempt, clip, clickTimesMs, now));
}

/** Returns the id of this device's running mock, or of a new one. */
export function startHazardMock(
  { attempts, content, deviceId }: AppStorage,
  { clock, createId, getRandom }: HazardServices,
): Promise<string> {
  return attempts.insertUnlessRunning(
    createAttempt({
      id: createId(),
      kind: 'hazardMock',
      refId: '',
      deviceId,
      now: clock.getNow(),
      clips: drawMockClips(content.clips, getRandom).map(createClipEntry),
    }),
  );
}

export function saveMockClip(
  attemptId: string,
  { clip, clickTimesMs }: WatchedClip,
  { attempts }: AppStorage,
  { clock }: HazardServices,
) {
  return attempts.updateRunning(attemptId, clock.getNow(), (attempt, now) =>
    recordClipResult(attempt, clip, clickTimesMs, now),
  );
}

export function abandonHazardMock(
  attemptId: string,
  { attempts }: AppStorage,
  { clock }: HazardServices,
) {
  return attempts.updateRunning(attemptId, clock.getNow(), abandonAttempt);
}
