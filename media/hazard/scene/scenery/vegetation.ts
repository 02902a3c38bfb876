import {
  Color,
  PlaneGeometry,
  QuadraticBezierCurve3,
  TubeGeometry,
  Vector3,
  type BufferGeometry,
} from 'three';
import { createRange } from '../../script/keyframes';
import { DISTANT_TREE_COUNT } from '../textures/foliage';
import { sampleNoise } from '../textures/noise';
import { createPanel } from './sceneryBatch';
import type { ProfilePoint, Site, Span } from './site';

const BARK = '#4d4436';
const HEDGE_PROFILE: readonly ProfilePoint[] = [
  [-0.55, 0],
  [-0.62, 0.55],
  [-0.4, 0.95],
  [0.4, 0.95],
  [0.62, 0.55],
  [0.55, 0],
];

function setNormals(geometry: BufferGeometry, { x, y, z }: Vector3): BufferGeometry {
  const normal = geometry.getAttribute('normal');
  for (let vertex = 0; vertex < normal.count; vertex++) normal.setXYZ(vertex, x, y, z);
  return geometry;
}

function pickFoliageTint({ random }: Site): Color {
  return new Color(
    random.getFloat(0.85, 1.12),
    random.getFloat(0.92, 1.04),
    random.getFloat(0.85, 1.05),
  );
}

function pickDirection({ random }: Site): Vector3 {
  return new Vector3(
    random.getFloat(-1, 1),
    random.getFloat(-1, 1),
    random.getFloat(-1, 1),
  ).normalize();
}

/** The normal points away from `crownCentre`, so that a crown is shaded as one volume. */
function addLeafCard(
  site: Site,
  position: Vector3,
  size: number,
  crownCentre: Vector3,
  colour: Color,
): void {
  const { random } = site;
  const card = new PlaneGeometry(size, size)
    .rotateZ(random.getFloat(0, 6))
    .rotateX(random.getFloat(-0.8, 0.8))
    .rotateY(random.getFloat(-1, 1))
    .translate(position.x, position.y, position.z);
  const normal = position
    .clone()
    .sub(crownCentre)
    .normalize()
    .add(new Vector3(0, 0.7, 0))
    .normalize();
  site.batch.addGeometry('leaves', setNormals(card, normal), colour);
}

/** A broadleaf tree about 9 m high at `scale` 1. */
export function addTree(site: Site, distance: number, offset: number, scale: number): void {
  const { random, batch } = site;
  site.moveTo(distance, offset);
  batch.addPost([0, 0, 0], 0.22 * scale, 3.6 * scale, BARK, 0.15 * scale);
  const centre = new Vector3(0, 5.9 * scale, 0);
  const tint = pickFoliageTint(site);
  for (let branch = 0; branch < 16; branch++) {
    // The first clusters fill the middle of the crown.
    const reach = branch < 2 ? 0.25 : random.getFloat(0.55, 1.05);
    const tip = pickDirection(site)
      .multiplyScalar(2.4 * scale * reach)
      .add(centre);
    const base = new Vector3(0, random.getFloat(2.7, 3.6) * scale, 0);
    const bend = base
      .clone()
      .lerp(tip, 0.5)
      .add(new Vector3(0, -0.3, 0));
    if (branch % 2)
      batch.addGeometry(
        'plain',
        new TubeGeometry(new QuadraticBezierCurve3(base, bend, tip), 2, 0.055 * scale, 3),
        BARK,
      );
    for (let card = 0; card < 8; card++) {
      const position = pickDirection(site)
        .multiplyScalar(random.getFloat(0.2, 0.9) * scale)
        .add(tip);
      const exposure =
        (0.3 + (0.26 * position.distanceTo(centre)) / scale) *
        (1 + (0.55 * (position.y - tip.y)) / scale);
      addLeafCard(
        site,
        position,
        1.65 * scale,
        centre,
        tint.clone().multiplyScalar(Math.sqrt(exposure) * random.getFloat(0.9, 1.07)),
      );
    }
  }
}

export function addBush(site: Site, distance: number, offset: number, radius: number): void {
  site.moveTo(distance, offset);
  const centre = new Vector3(0, radius * 0.65, 0);
  const tint = pickFoliageTint(site);
  for (let card = 0; card < 9; card++) {
    const position = pickDirection(site)
      .multiplyScalar(radius * 0.5)
      .add(centre);
    addLeafCard(
      site,
      position,
      radius * 1.5,
      centre,
      tint.clone().multiplyScalar(0.7 + (0.25 * position.y) / radius),
    );
  }
}

/** A one-quad tree at the batch's current origin, facing +z. */
export function addDistantTree(site: Site, height: number): void {
  const cell = {
    index: site.random.getIndex(DISTANT_TREE_COUNT),
    count: DISTANT_TREE_COUNT,
    top: 0.99,
    bottom: 0.02,
  };
  const panel = setNormals(createPanel(height * 1.05, height, cell), new Vector3(0, 0.8, 0.6));
  site.batch.addGeometry('distantTrees', panel, pickFoliageTint(site));
}

/** Scatters one-quad trees between two setbacks from the boundary, one per `spacing` metres. */
export function addTreeBackdrop(
  site: Site,
  { side, from, to }: Span,
  setbacks: readonly [number, number],
  spacing: number,
): void {
  const { random } = site;
  for (const distance of createRange(from, to, spacing)) {
    const offset = side * (site.boundaryOffset + random.getFloat(...setbacks));
    site.moveTo(distance + random.getFloat(0, spacing), offset, side * 0.3);
    addDistantTree(site, random.getFloat(8, 14));
  }
}

/** A hedge centred on `offset`. `roughness` is 0 when clipped and 1 for a field hedge. */
export function addHedge(
  site: Site,
  { from, to }: Span,
  offset: number,
  height: number,
  roughness: number,
): void {
  const getHeight = (distance: number) =>
    height * (1 + roughness * (sampleNoise(distance / 7, offset + 40, 3) - 0.5));
  site.addStrip('hedge', {
    from,
    to,
    step: 0.75,
    getProfile(distance) {
      const taper = Math.min(1, 0.02 + Math.min(distance - from, to - distance) * 3);
      return HEDGE_PROFILE.map(([x, y], index) => {
        const bulge =
          (sampleNoise(distance * 0.9, index * 3.7, 2) - 0.5) * (0.25 + 0.5 * roughness);
        return [
          offset + (x * (0.7 + 0.4 * roughness) + bulge) * taper,
          y * (getHeight(distance) + bulge * 0.6),
        ];
      });
    },
  });
  if (roughness === 0) return;
  for (const distance of createRange(from + 0.5, to - 0.5, 0.6)) {
    const lateralShift = site.random.getFloat(-0.6, 0.6);
    site.moveTo(distance, offset);
    const position = new Vector3(lateralShift, getHeight(distance) * (0.85 - lateralShift ** 2), 0);
    addLeafCard(
      site,
      position,
      site.random.getFloat(0.7, 1.1),
      new Vector3(),
      pickFoliageTint(site).multiplyScalar(0.88),
    );
  }
}
