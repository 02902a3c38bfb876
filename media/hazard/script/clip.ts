import { MathUtils, type Matrix4 } from 'three';
import type { Actor } from './actors';
import type { Route, Side } from './route';
import { SIDE_ROAD_HALF_WIDTH, type Frontage, type Setting } from './settings';
import type { Pose, Track } from './tracks';

export const FRAMES_PER_SECOND = 25;

export type WeatherName = 'sun' | 'overcast' | 'rain' | 'dusk' | 'mist';

export type SignName =
  | 'limit20'
  | 'limit30'
  | 'keepRight'
  | 'bendLeft'
  | 'bendRight'
  | 'sideRoadLeft'
  | 'sideRoadRight'
  | 'children'
  | 'horses'
  | 'roadWorks'
  | 'parking'
  | 'busStop';

/** `at`, `from` and `to` are distances along the route. */
export type RoadFeature =
  | { kind: 'frontage'; frontage: Frontage; side: Side; from: number; to: number }
  | { kind: 'sideRoad'; side: Side; at: number }
  | { kind: 'yellowLines'; side: Side; from: number; to: number }
  | { kind: 'zebraCrossing'; at: number }
  | { kind: 'busStop'; side: Side; at: number }
  | { kind: 'slowMarking'; at: number }
  | { kind: 'sign'; sign: SignName; at: number }
  | { kind: 'temporarySign'; sign: SignName; at: number; offset: number };

export interface Hazard {
  /** The actors that the review ring encloses. */
  actors: Actor[];
  /** The scoring window, in seconds. */
  start: number;
  end: number;
  clue: string;
  explanation: string;
}

export interface Clip {
  id: string;
  /** Names the setting, never the hazard. */
  title: string;
  durationSeconds: number;
  isFreeTrial?: boolean;
  isMockOnly?: boolean;
  setting: Setting;
  weather: WeatherName;
  route: Route;
  /** The bus's centre line, level with the driver's seat. */
  bus: Track;
  features: RoadFeature[];
  /** Every actor that is not part of a hazard. */
  background: Actor[];
  hazards: Hazard[];
}

export function getActors(clip: Clip): Actor[] {
  return [...clip.hazards.flatMap((hazard) => hazard.actors), ...clip.background];
}

export function getFrameCount(clip: Clip): number {
  return Math.round(clip.durationSeconds * FRAMES_PER_SECOND);
}

export function getFeatures<Kind extends RoadFeature['kind']>(clip: Clip, kind: Kind) {
  return clip.features.filter(
    (feature): feature is Extract<RoadFeature, { kind: Kind }> => feature.kind === kind,
  );
}

function getGroundHeight(clip: Clip, { distance, offset }: Pose): number {
  const isInSideRoad = getFeatures(clip, 'sideRoad').some(
    ({ side, at }) => side * offset > 0 && Math.abs(distance - at) < SIDE_ROAD_HALF_WIDTH + 1,
  );
  if (isInSideRoad) return 0;
  const { halfWidth, border } = clip.setting;
  return border.height * MathUtils.smoothstep(Math.abs(offset), halfWidth - 0.3, halfWidth + 0.1);
}

/** The world transform of `pose`, standing on the road, pavement or verge. */
export function getPoseTransform(clip: Clip, pose: Pose): Matrix4 {
  return clip.route.getTransform(
    pose.distance,
    pose.offset,
    pose.heading,
    getGroundHeight(clip, pose),
  );
}
