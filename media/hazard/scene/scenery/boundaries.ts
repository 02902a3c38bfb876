import type { ColorRepresentation } from 'three';
import { createRange } from '../../script/keyframes';
import { sampleNoise } from '../textures/noise';
import type { Site, Span } from './site';

const TIMBER = '#857660';
const GALVANISED_STEEL = '#a9aeb0';

function addRail(
  site: Site,
  { from, to }: Span,
  offset: number,
  bottom: number,
  top: number,
  colour: ColorRepresentation,
): void {
  const [left, right] = [offset - 0.025, offset + 0.025];
  site.addStrip('plain', {
    from,
    to,
    colour,
    getProfile: () => [
      [left, bottom],
      [left, top],
      [right, top],
      [right, bottom],
    ],
  });
}

function addPosts(
  site: Site,
  { from, to }: Span,
  offset: number,
  spacing: number,
  size: readonly [number, number],
  colour: string,
): void {
  const [thickness, height] = size;
  for (const distance of [...createRange(from, to, spacing), to]) {
    site.moveTo(distance, offset);
    site.batch.addBox('plain', [0, 0, 0], [thickness, height, thickness], colour);
  }
}

export function addRailings(site: Site, span: Span, colour: string): void {
  const offset = span.side * (site.boundaryOffset + 0.1);
  addPosts(site, span, offset, 0.3, [0.025, 1.35], colour);
  addPosts(site, span, offset, 3, [0.08, 1.5], colour);
  for (const height of [0.25, 1.2]) addRail(site, span, offset, height, height + 0.05, colour);
}

export function addTimberFence(site: Site, span: Span, offset: number): void {
  addPosts(site, span, offset, 2.5, [0.11, 1.2], TIMBER);
  for (const height of [0.5, 0.95]) addRail(site, span, offset, height, height + 0.1, TIMBER);
}

export function addCrashBarrier(site: Site, span: Span, offset: number): void {
  addPosts(site, span, offset + 0.08, 3.2, [0.1, 0.7], '#7d8284');
  addRail(site, span, offset, 0.44, 0.76, GALVANISED_STEEL);
}

export function addStoneWall(site: Site, span: Span, offset: number): void {
  site.addStrip('stone', {
    ...span,
    step: 0.6,
    colour: '#c4c8c6',
    getProfile(distance) {
      const height = 0.98 + 0.16 * sampleNoise(distance * 1.3, 5, 2);
      return [
        [offset - 0.3, 0],
        [offset - 0.2, 0.92],
        [offset, height],
        [offset + 0.2, 0.92],
        [offset + 0.3, 0],
      ];
    },
  });
  for (const distance of [span.from, span.to]) {
    site.moveTo(distance, offset);
    site.batch.addBox('stone', [0, 0, 0], [0.62, 1.2, 0.5], '#c4c8c6');
  }
}

/** A five-bar gate at `distance`, swung open away from the road. */
export function addOpenGate(site: Site, { side }: Span, distance: number): void {
  site.moveToPlot(side, distance, 0.4);
  for (const z of [0, -3.4]) site.batch.addBox('plain', [0, 0, z], [0.16, 1.4, 0.16], TIMBER);
  for (const y of createRange(0.25, 1.3, 0.24))
    site.batch.addBox('plain', [0, y, -1.7], [0.05, 0.06, 3.4], GALVANISED_STEEL);
}
