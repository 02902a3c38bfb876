import { PerspectiveCamera } from 'three';
import type { Clip } from './clip';
import { getAcceleration } from './tracks';

const VERTICAL_FIELD_OF_VIEW = 30;
const EYE_HEIGHT = 2.3;
/** The driver's seat is this many metres right of the bus's centre line. */
const SEAT_OFFSET = 0.6;
const RESTING_PITCH = -0.046;
/** Radians of pitch per m/s² of acceleration. */
const PITCH_PER_ACCELERATION = 0.0035;
/** The driver looks along the road this many metres ahead, into a bend. */
const LOOK_AHEAD = 6;

export function createCamera(): PerspectiveCamera {
  return new PerspectiveCamera(VERTICAL_FIELD_OF_VIEW, 16 / 9, 1.5, 2000);
}

/** Moves `camera` to the driver's eye at `time`. */
export function updateCamera(camera: PerspectiveCamera, clip: Clip, time: number): void {
  const { distance, offset, heading } = clip.bus.getPose(time);
  const sway = 0.04 * Math.sin(distance * 0.11);
  const bounce = 0.008 * Math.sin(distance * 0.6);
  camera.position.copy(
    clip.route.getPoint(distance, offset + SEAT_OFFSET + sway, EYE_HEIGHT + bounce),
  );
  camera.rotation.set(
    RESTING_PITCH + PITCH_PER_ACCELERATION * getAcceleration(clip.bus, time),
    -clip.route.getHeading(distance + LOOK_AHEAD) - heading * 0.7,
    0.0012 * Math.sin(distance * 0.3),
    'YXZ',
  );
  camera.updateMatrixWorld();
}
