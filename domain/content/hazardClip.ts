import type { ClipSummary } from './catalogue';

/** `x` and `y` are fractions of the frame; `radius` is a fraction of its height. */
export interface PositionSample {
  timeMs: number;
  x: number;
  y: number;
  radius: number;
}

export interface Hazard {
  windowStartMs: number;
  windowEndMs: number;
  hazardX: number;
  hazardY: number;
  positionSamples: PositionSample[];
  clue: string;
  explanation: string;
}

export interface HazardClip extends ClipSummary {
  videoAsset: string;
  hazards: Hazard[];
}
