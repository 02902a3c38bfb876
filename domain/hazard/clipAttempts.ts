import { getPracticeClips } from './clipList';
import { MAX_HAZARD_SCORE, scoreHazardClip } from './scoring';
import type { Attempt, ClipResult } from '../attempts/attempt';
import { submitAttempt } from '../attempts/finishing';
import { HAZARD_MOCK } from '../attempts/mockRules';
import { drawSample, type RandomSource } from '../attempts/questionSelection';
import type { ClipSummary } from '../content/catalogue';
import type { HazardClip } from '../content/hazardClip';

/** The sync API's limit for one clip. */
const MAX_STORED_CLICK_COUNT = 200;

export function createClipEntry(clip: ClipSummary): Pick<ClipResult, 'clipId' | 'maxScore'> {
  return { clipId: clip.id, maxScore: clip.hazardCount * MAX_HAZARD_SCORE };
}

/** Draws practice clips at random, and shuffles the two-hazard clip in among them. */
export function drawMockClips(clips: ClipSummary[], getRandom: RandomSource): ClipSummary[] {
  const mockOnlyClips = clips.filter(({ mockOnly }) => mockOnly);
  const drawCount = HAZARD_MOCK.clipCount - mockOnlyClips.length;
  const drawnClips = drawSample(getPracticeClips(clips), drawCount, getRandom);
  return drawSample([...drawnClips, ...mockOnlyClips], HAZARD_MOCK.clipCount, getRandom);
}

/**
 * Scores `clip` and moves to the next one, submitting the attempt after its last. The attempt is
 * returned unchanged unless `clip` is at `currentIndex`, so recording twice has one effect.
 */
export function recordClipResult(
  attempt: Attempt,
  clip: HazardClip,
  clickTimesMs: number[],
  now: number,
): Attempt {
  const { currentIndex, clipResults } = attempt;
  const current = clipResults[currentIndex];
  if (current?.clipId !== clip.id) return attempt;

  const storedTimesMs = clickTimesMs.slice(0, MAX_STORED_CLICK_COUNT).map(Math.round);
  const { score } = scoreHazardClip(clip.hazards, storedTimesMs);
  const recorded = { ...current, score, clickTimesMs: storedTimesMs, watchedAt: now };
  const updated = {
    ...attempt,
    clipResults: clipResults.map((result) => (result === current ? recorded : result)),
    currentIndex: currentIndex + 1,
    activeMs: attempt.activeMs + clip.durationMs,
  };
  return updated.currentIndex === clipResults.length ? submitAttempt(updated, now) : updated;
}
