import { MathUtils } from 'three';
import {
  createRange,
  getClampedItem,
  sampleEased,
  sampleExtrapolated,
  sampleMonotone,
  type Keyframes,
} from './keyframes';

/** A position in road coordinates (see `Route`). */
export interface Pose {
  distance: number;
  offset: number;
  heading: number;
  /** Signed metres moved in the facing direction. Drives wheel rotation and gait phase. */
  odometer: number;
}

/** Motion as a pure function of time in seconds. */
export interface Track {
  getPose(time: number): Pose;
  isStationary?: boolean;
}

export const FACING = { ahead: 0, right: Math.PI / 2, oncoming: Math.PI, left: -Math.PI / 2 };

const INTEGRATION_STEP = 0.02;
const INTEGRATION_START = -2;
const INTEGRATION_END = 45;
const DERIVATIVE_STEP = 0.2;

/** Metres per second; negative when reversing. */
export function getSpeed(track: Track, time: number): number {
  const change =
    track.getPose(time + DERIVATIVE_STEP).odometer - track.getPose(time - DERIVATIVE_STEP).odometer;
  return change / (2 * DERIVATIVE_STEP);
}

export function getAcceleration(track: Track, time: number): number {
  const change = getSpeed(track, time + DERIVATIVE_STEP) - getSpeed(track, time - DERIVATIVE_STEP);
  return change / (2 * DERIVATIVE_STEP);
}

export function getDistance(track: Track, time: number): number {
  return track.getPose(time).distance;
}

export function createStationaryTrack(distance: number, offset: number, heading = 0): Track {
  return { getPose: () => ({ distance, offset, heading, odometer: 0 }), isStationary: true };
}

function integrateSpeed(speed: number | Keyframes): (time: number) => number {
  if (typeof speed === 'number') return (time) => speed * time;
  let total = 0;
  const totals = createRange(INTEGRATION_START, INTEGRATION_END, INTEGRATION_STEP).map(
    (time) => (total += sampleEased(speed, time - INTEGRATION_STEP / 2) * INTEGRATION_STEP),
  );
  return (time) => {
    const position = (time - INTEGRATION_START) / INTEGRATION_STEP;
    const index = Math.floor(position);
    return MathUtils.lerp(
      getClampedItem(totals, index),
      getClampedItem(totals, index + 1),
      position - index,
    );
  };
}

export interface LaneTrackOptions {
  /** Metres per second: constant, or keyframed by time. */
  speed: number | Keyframes;
  /** Constant, or keyframed by time. */
  offset: number | Keyframes;
  /** The track passes `distance` at `time`. Defaults to the origin. */
  anchor?: { time: number; distance: number };
  isOncoming?: boolean;
}

/** Motion along the road, with optional changes of speed and lateral position. */
export function createLaneTrack(options: LaneTrackOptions): Track {
  const { speed, offset, anchor = { time: 0, distance: 0 }, isOncoming = false } = options;
  const getOdometer = integrateSpeed(speed);
  const direction = isOncoming ? -1 : 1;
  // Keying the offset by odometer prevents sideways movement at zero speed.
  const offsets: Keyframes =
    typeof offset === 'number'
      ? [[0, offset]]
      : offset.map(([time, value]) => [getOdometer(time), value]);
  return {
    getPose(time) {
      const odometer = getOdometer(time);
      const lateralChange = sampleEased(offsets, odometer + 1) - sampleEased(offsets, odometer - 1);
      return {
        distance: anchor.distance + direction * (odometer - getOdometer(anchor.time)),
        offset: sampleEased(offsets, odometer),
        heading: Math.atan2(lateralChange, 2 * direction),
        odometer,
      };
    },
  };
}

export type Waypoint = readonly [time: number, distance: number, offset: number];

export interface WaypointTrackOptions {
  /** Metres before and after a corner over which it is rounded. */
  cornerRadius?: number;
  isReversing?: boolean;
}

const CORNER_SAMPLE_RATIOS = createRange(-0.95, 1, 0.1);

/**
 * Motion through timed waypoints. Repeating a position makes a stop. Before the first waypoint and
 * after the last, the motion continues at that segment's velocity.
 */
export function createWaypointTrack(
  waypoints: readonly Waypoint[],
  { cornerRadius = 0.5, isReversing = false }: WaypointTrackOptions = {},
): Track {
  const progress: [number, number][] = [];
  const distances: [number, number][] = [];
  const offsets: [number, number][] = [];
  let pathLength = 0;
  waypoints.forEach(([time, distance, offset], index) => {
    const [, previousDistance, previousOffset] = getClampedItem(waypoints, index - 1);
    const segmentLength = Math.hypot(distance - previousDistance, offset - previousOffset);
    pathLength += segmentLength;
    progress.push([time, pathLength]);
    if (index > 0 && segmentLength === 0) return;
    distances.push([pathLength, distance]);
    offsets.push([pathLength, offset]);
  });
  if (pathLength === 0) throw new Error('waypoints must contain two distinct positions.');

  const direction = isReversing ? -1 : 1;
  return {
    getPose(time) {
      const arcLength = sampleMonotone(progress, time);
      const sampleAt = (path: Keyframes, ratio: number) =>
        sampleExtrapolated(path, arcLength + ratio * cornerRadius);
      const getMean = (path: Keyframes) =>
        CORNER_SAMPLE_RATIOS.reduce((sum, ratio) => sum + sampleAt(path, ratio), 0) /
        CORNER_SAMPLE_RATIOS.length;
      const getChange = (path: Keyframes) => direction * (sampleAt(path, 1) - sampleAt(path, -1));
      return {
        distance: getMean(distances),
        offset: getMean(offsets),
        heading: Math.atan2(getChange(offsets), getChange(distances)),
        odometer: direction * arcLength,
      };
    },
  };
}

/** Follows `first` until `switchTime`, then `second`. Both must be at rest in the same pose then. */
export function joinTracks(first: Track, switchTime: number, second: Track): Track {
  const odometerShift = first.getPose(switchTime).odometer - second.getPose(switchTime).odometer;
  return {
    getPose(time) {
      if (time < switchTime) return first.getPose(time);
      const pose = second.getPose(time);
      return { ...pose, odometer: pose.odometer + odometerShift };
    },
  };
}
