import type { Clip, Hazard } from '../script/clip';
import { createRange } from '../script/keyframes';
import { getAcceleration, getSpeed } from '../script/tracks';
import { findCollisions } from './collisions';
import { getScreenCircle } from './projection';

const MIN_WINDOW_SECONDS = 3;
const MAX_WINDOW_SECONDS = 6;
/** As a fraction of the frame's height: a diameter of 20 points on a 375-point-high screen. */
const MIN_RADIUS = 0.027;
const FRAME_MARGIN = 0.04;
/** The bus must lose this many m/s by 2 s after the window. */
const MIN_SPEED_REDUCTION = 2.5;
/** In m/s². */
const MAX_DECELERATION = 4;

function findHazardErrors(clip: Clip, { actors, start, end }: Hazard): string[] {
  const errors: string[] = [];
  if (end - start < MIN_WINDOW_SECONDS || end - start > MAX_WINDOW_SECONDS) {
    errors.push(
      `window lasts ${end - start} s; expected ${MIN_WINDOW_SECONDS} to ${MAX_WINDOW_SECONDS}`,
    );
  }
  const { radius } = getScreenCircle(clip, actors, start);
  if (radius < MIN_RADIUS) {
    errors.push(
      `hazard radius is ${radius.toFixed(3)} at ${start} s; expected at least ${MIN_RADIUS}`,
    );
  }
  const offScreenTime = createRange(start, end, 0.2).find((time) => {
    const { x, y } = getScreenCircle(clip, actors, time);
    return Math.min(x, y, 1 - x, 1 - y) < FRAME_MARGIN;
  });
  if (offScreenTime !== undefined)
    errors.push(`hazard is out of frame at ${offScreenTime.toFixed(1)} s`);
  const reduction = Math.max(0, getSpeed(clip.bus, start) - getSpeed(clip.bus, end + 2));
  if (reduction < MIN_SPEED_REDUCTION) {
    errors.push(
      `bus slows by ${reduction.toFixed(1)} m/s; expected at least ${MIN_SPEED_REDUCTION}`,
    );
  }
  return errors;
}

function findBrakingErrors(clip: Clip): string[] {
  const time = createRange(0, clip.durationSeconds, 0.2).find(
    (sampleTime) => getAcceleration(clip.bus, sampleTime) < -MAX_DECELERATION,
  );
  return time === undefined
    ? []
    : [`bus deceleration exceeds ${MAX_DECELERATION} m/s² at ${time.toFixed(1)} s`];
}

/** Every staging rule that `clip` breaks, computed from its script without rendering. */
export function findStagingErrors(clip: Clip): string[] {
  return [
    ...clip.hazards.flatMap((hazard) => findHazardErrors(clip, hazard)),
    ...findBrakingErrors(clip),
    ...findCollisions(clip),
  ];
}
