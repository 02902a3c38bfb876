import type { Clip } from '../script/clip';
import type { ClipCapture } from './captureSession';

/** 200 pixels of a 960 by 540 frame: an unobstructed adult at about 50 m. */
const MIN_COVERAGE = 200 / (960 * 540);

/** Measures each hazard in the rendered frame as its window opens, so that occlusion counts. */
export async function findVisibilityErrors(clip: Clip, capture: ClipCapture): Promise<string[]> {
  const errors: string[] = [];
  for (const [index, { start }] of clip.hazards.entries()) {
    const coverage = await capture.measureHazardCoverage(index, start);
    if (coverage < MIN_COVERAGE) {
      errors.push(
        `hazard ${index} covers ${coverage.toFixed(5)} of the frame at ${start} s; expected at least ${MIN_COVERAGE.toFixed(5)}`,
      );
    }
  }
  return errors;
}
