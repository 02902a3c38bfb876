import type { Clip, Hazard } from '../script/clip';
import { createRange } from '../script/keyframes';
import { getScreenCircle } from './projection';

const SAMPLE_INTERVAL_MS = 200;
const SAMPLE_MARGIN_MS = 1000;

const roundFraction = (value: number) => Number(value.toFixed(4));

function createHazardEntry(clip: Clip, hazard: Hazard) {
  const windowStartMs = Math.round(hazard.start * 1000);
  const windowEndMs = Math.round(hazard.end * 1000);
  const createSample = (timeMs: number) => {
    const { x, y, radius } = getScreenCircle(clip, hazard.actors, timeMs / 1000);
    return { timeMs, x: roundFraction(x), y: roundFraction(y), radius: roundFraction(radius) };
  };
  const { x: hazardX, y: hazardY } = createSample(windowStartMs);
  const sampleTimes = createRange(
    windowStartMs - SAMPLE_MARGIN_MS,
    windowEndMs + SAMPLE_MARGIN_MS + 1,
    SAMPLE_INTERVAL_MS,
  );
  return {
    windowStartMs,
    windowEndMs,
    hazardX,
    hazardY,
    clue: hazard.clue,
    explanation: hazard.explanation,
    positionSamples: sampleTimes.map(createSample),
  };
}

/** The clip's record in content/hazard/clips.json. Asset paths are from the repository root. */
export function createManifestEntry(clip: Clip) {
  return {
    id: clip.id,
    title: clip.title,
    videoAsset: `assets/hazard/${clip.id}.mp4`,
    thumbnailAsset: `assets/hazard/${clip.id}.jpg`,
    durationMs: Math.round(clip.durationSeconds * 1000),
    freeTrial: clip.isFreeTrial ?? false,
    mockOnly: clip.isMockOnly ?? false,
    hazards: clip.hazards.map((hazard) => createHazardEntry(clip, hazard)),
  };
}

export type ManifestEntry = ReturnType<typeof createManifestEntry>;
