import type { Attempt } from '@/domain/attempts/attempt';
import { createAttempt } from '@/domain/attempts/createAttempt';
import type { Hazard, HazardClip } from '@/domain/content/hazardClip';
import { createClipEntry } from '@/domain/hazard/clipAttempts';

/** A hazard with a window of 5 s. */
export function buildHazard(windowStartMs = 10_000): Hazard {
  return {
    windowStartMs,
    windowEndMs: windowStartMs + 5_000,
    hazardX: 0.5,
    hazardY: 0.5,
    positionSamples: [],
    clue: 'A pedestrian turns towards the kerb.',
    explanation: 'They cross in front of the bus.',
  };
}

export function buildClip(overrides: Partial<HazardClip> = {}): HazardClip {
  const hazards = overrides.hazards ?? [buildHazard()];
  return {
    id: 'clip',
    title: 'High street',
    thumbnailAsset: 'clip.jpg',
    videoAsset: 'clip.mp4',
    durationMs: 30_000,
    freeTrial: false,
    mockOnly: false,
    hazardCount: hazards.length,
    hazards,
    ...overrides,
  };
}

/** Twenty practice clips, then the two-hazard clip. */
export function buildClipSet(): HazardClip[] {
  return [
    ...Array.from({ length: 20 }, (_item, index) => buildClip({ id: `clip-${index + 1}` })),
    buildClip({ id: 'double', mockOnly: true, hazards: [buildHazard(), buildHazard(20_000)] }),
  ];
}

export function buildHazardMock(clips: HazardClip[]): Attempt {
  return createAttempt({
    id: 'attempt',
    kind: 'hazardMock',
    refId: '',
    deviceId: 'device',
    now: 0,
    clips: clips.map(createClipEntry),
  });
}
