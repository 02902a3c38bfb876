import { BoxGeometry, Color, MathUtils, Matrix4, PlaneGeometry, Vector3 } from 'three';
import { createRange } from '../../script/keyframes';
import { sampleNoise } from '../textures/noise';
import type { Site } from './site';
import { addDistantTree } from './vegetation';

const FIELD_SIZE = 80;
/** Terrain extends this many metres from the road. */
const TERRAIN_REACH = 560;
/** Ground within this many metres of the road is level. */
const LEVEL_REACH = 95;
const FIELD_TINTS = [
  [1, 1, 1],
  [1.1, 1.08, 0.95],
  [0.9, 0.98, 0.9],
  [1.2, 1.12, 1],
  [1.62, 1.28, 1.25],
  [1, 1.06, 0.9],
] as const;

/** Rolling fields, hedges and trees, from under the road to the horizon. */
export function addTerrain(site: Site): void {
  site.seedRandom('terrain');
  const { batch, random, clip } = site;
  const roadPoints = createRange(site.from, site.to + 40, 20).map((distance) =>
    clip.route.getPoint(distance),
  );
  const hillPhase = random.getFloat(10, 100);
  const getRoadDistance = (x: number, z: number) =>
    Math.min(...roadPoints.map((point) => Math.hypot(point.x - x, point.z - z)));
  const getGroundPoint = (x: number, z: number) => {
    const relief = MathUtils.smoothstep(getRoadDistance(x, z), LEVEL_REACH, TERRAIN_REACH);
    const hillHeight =
      (clip.setting.isBuiltUp ? 50 : 105) *
      Math.max(0.05, sampleNoise(x / 420 + hillPhase, z / 420, 2) - 0.15);
    return new Vector3(x, relief * hillHeight - 0.05, z);
  };

  const addField = (x: number, z: number, isBesideRoad: boolean) => {
    // Fog is per vertex, so fields near the camera need finer subdivision.
    const segmentCount = isBesideRoad ? 6 : 2;
    const field = new PlaneGeometry(FIELD_SIZE, FIELD_SIZE, segmentCount, segmentCount)
      .rotateX(-Math.PI / 2)
      .translate(x, 0, z);
    const [position, uv] = [field.getAttribute('position'), field.getAttribute('uv')];
    for (let vertex = 0; vertex < position.count; vertex++) {
      const point = getGroundPoint(position.getX(vertex), position.getZ(vertex));
      position.setY(vertex, point.y);
      uv.setXY(vertex, point.x / 16, point.z / 16);
    }
    field.computeVertexNormals();
    batch.addWorldGeometry(
      'field',
      field,
      isBesideRoad ? '#fff' : new Color(...random.pickItem(FIELD_TINTS)),
    );
  };

  const addFieldBoundary = (start: Vector3, end: Vector3) => {
    const middle = start.clone().lerp(end, 0.5);
    batch.transform = new Matrix4().lookAt(start, end, new Vector3(0, 1, 0)).setPosition(middle);
    batch.addGeometry('hedge', new BoxGeometry(2, 4.5, FIELD_SIZE), '#d8e0d0');
    for (let count = random.getIndex(5); count > 0; count--) {
      const position = start.clone().lerp(end, random.getFloat());
      batch.transform = new Matrix4()
        .makeRotationY(Math.atan2(-position.x, 60 - position.z) * 0.8)
        .setPosition(position);
      addDistantTree(site, random.getFloat(9, 17));
    }
  };

  const half = FIELD_SIZE / 2;
  for (const x of createRange(-1200, 1200, FIELD_SIZE)) {
    for (const z of createRange(-1600, FIELD_SIZE * 2, FIELD_SIZE)) {
      const roadDistance = getRoadDistance(x, z);
      if (roadDistance > TERRAIN_REACH) continue;
      const isBesideRoad = roadDistance < LEVEL_REACH;
      addField(x, z, isBesideRoad);
      if (isBesideRoad) continue;
      const corner = getGroundPoint(x - half, z - half);
      addFieldBoundary(corner, getGroundPoint(x + half, z - half));
      if (random.getBoolean(0.6)) addFieldBoundary(corner, getGroundPoint(x - half, z + half));
    }
  }
}
