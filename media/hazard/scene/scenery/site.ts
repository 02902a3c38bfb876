import {
  BufferGeometry,
  Float32BufferAttribute,
  Group,
  Vector3,
  type ColorRepresentation,
} from 'three';
import type { Clip } from '../../script/clip';
import { createRange } from '../../script/keyframes';
import { Random } from '../../script/random';
import type { Side } from '../../script/route';
import { getDistance } from '../../script/tracks';
import type { Weather } from '../weather';
import { SceneryBatch } from './sceneryBatch';
import { SURFACES, type SurfaceName } from './surfaces';

/** A stretch of one side of the road, as route distances. */
export interface Span {
  side: Side;
  from: number;
  to: number;
}

export type RoadPoint = readonly [distance: number, offset: number, height: number];
/** A point of a cross-section. */
export type ProfilePoint = readonly [offset: number, height: number];

export interface StripOptions {
  from: number;
  to: number;
  /** The visible face is on top when the points run from left to right. */
  getProfile: (distance: number) => readonly ProfilePoint[];
  colour?: ColorRepresentation;
  step?: number;
  getUv?: (distance: number, offset: number) => readonly [number, number];
}

/** Scenery continues this many metres beyond the bus's final position. */
const SCENERY_REACH = 280;
const STRIP_SECTION_LENGTH = 24;

/** The state that scenery builders share, with primitives that work in road coordinates. */
export class Site {
  readonly batch = new SceneryBatch();
  /** Lamp glows, which cannot be merged into the batch. */
  readonly glows = new Group();
  readonly from = -20;
  readonly to: number;
  /** Offset of the back of the pavement or verge. */
  readonly boundaryOffset: number;
  random = new Random(0);

  constructor(
    readonly clip: Clip,
    readonly weather: Weather,
  ) {
    this.to = getDistance(clip.bus, clip.durationSeconds) + SCENERY_REACH;
    this.boundaryOffset = clip.setting.halfWidth + clip.setting.border.width;
  }

  /** Restarts `random`, so that an edit to one part of a scene leaves the other parts unchanged. */
  seedRandom(key: string): void {
    this.random = new Random(`${this.clip.id} ${key}`);
  }

  /** Sets the batch's local frame: +z faces the approaching bus when `heading` is 0. */
  moveTo(distance: number, offset: number, heading = 0): void {
    this.batch.transform = this.clip.route.getTransform(distance, offset, heading);
  }

  /** Sets the batch's local frame to `setback` metres behind the boundary, with +z facing the road. */
  moveToPlot(side: Side, distance: number, setback: number): void {
    this.moveTo(distance, side * (this.boundaryOffset + setback), (side * Math.PI) / 2);
  }

  /** Sweeps a cross-section along the route. */
  addStrip(surfaceName: SurfaceName, options: StripOptions): void {
    for (const from of createRange(options.from, options.to, STRIP_SECTION_LENGTH)) {
      const section = { ...options, from, to: Math.min(options.to, from + STRIP_SECTION_LENGTH) };
      this.batch.addWorldGeometry(
        surfaceName,
        this.createStripGeometry(surfaceName, section),
        options.colour,
      );
    }
  }

  /** A level strip between two offsets, given in either order. */
  addLevelStrip(
    surfaceName: SurfaceName,
    { from, to }: Omit<Span, 'side'>,
    offsets: readonly [number, number],
    height: number,
    colour?: ColorRepresentation,
  ): void {
    const [left, right] = [Math.min(...offsets), Math.max(...offsets)];
    const profile = [...createRange(left, right, 6), right].map((offset): ProfilePoint => [
      offset,
      height,
    ]);
    this.addStrip(surfaceName, { from, to, colour, getProfile: () => profile });
  }

  /** A level convex polygon, with its corners in either winding order. */
  addPolygon(
    surfaceName: SurfaceName,
    corners: readonly RoadPoint[],
    colour?: ColorRepresentation,
  ): void {
    const { tileSize = 1 } = SURFACES[surfaceName];
    const geometry = new BufferGeometry().setFromPoints(
      corners.map((corner) => this.clip.route.getPoint(...corner)),
    );
    const indices = createRange(1, corners.length - 1).flatMap((index) => [0, index, index + 1]);
    geometry.setIndex(indices).computeVertexNormals();
    if (geometry.getAttribute('normal').getY(0) < 0)
      geometry.setIndex(indices.toReversed()).computeVertexNormals();
    const uvs = corners.flatMap(([distance, offset]) => [offset / tileSize, distance / tileSize]);
    geometry.setAttribute('uv', new Float32BufferAttribute(uvs, 2));
    this.batch.addWorldGeometry(surfaceName, geometry, colour);
  }

  private createStripGeometry(surfaceName: SurfaceName, options: StripOptions): BufferGeometry {
    const { from, to, step = 3, getProfile, getUv } = options;
    const { tileSize = 1 } = SURFACES[surfaceName];
    const columnCount = getProfile(from).length;
    const points: Vector3[] = [];
    const uvs: number[] = [];
    const indices: number[] = [];
    [...createRange(from, to, step), to].forEach((distance, row) => {
      const profile = getProfile(distance);
      let girth = profile[0]?.[0] ?? 0;
      profile.forEach(([offset, height], column) => {
        const [previousOffset, previousHeight] = profile[column - 1] ?? [offset, height];
        girth += Math.hypot(offset - previousOffset, height - previousHeight);
        const index = points.push(this.clip.route.getPoint(distance, offset, height)) - 1;
        uvs.push(...(getUv?.(distance, offset) ?? [distance / tileSize, girth / tileSize]));
        if (row === 0 || column === 0) return;
        indices.push(
          index - columnCount - 1,
          index - columnCount,
          index,
          index - columnCount - 1,
          index,
          index - 1,
        );
      });
    });
    const geometry = new BufferGeometry().setFromPoints(points).setIndex(indices);
    geometry.setAttribute('uv', new Float32BufferAttribute(uvs, 2)).computeVertexNormals();
    return geometry;
  }
}

/** The parts of `span` that no gap on the same side covers. */
export function subtractSpans(span: Span, gaps: readonly Span[]): Span[] {
  return gaps
    .filter((gap) => gap.side === span.side)
    .reduce(
      (parts, gap) =>
        parts
          .flatMap((part) => [
            { ...part, to: Math.min(part.to, gap.from) },
            { ...part, from: Math.max(part.from, gap.to) },
          ])
          .filter((part) => part.to > part.from),
      [span],
    );
}
