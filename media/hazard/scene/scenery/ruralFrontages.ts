import { Color, MathUtils } from 'three';
import { createRange } from '../../script/keyframes';
import { OPPOSITE_CARRIAGEWAY_OFFSET } from '../../script/settings';
import { addCrashBarrier, addOpenGate, addStoneWall, addTimberFence } from './boundaries';
import { addRoadSurface } from './carriageway';
import { addLaneMarkings } from './markings';
import type { ProfilePoint, Site, Span } from './site';
import { addBush, addHedge, addTree, addTreeBackdrop } from './vegetation';

const MUD_TINT = new Color(1.3, 1.1, 0.82);
const LAY_BY_WIDTH = 3.8;
const LAY_BY_TAPER_LENGTH = 22;

function addTreeRow(
  site: Site,
  { side, from, to }: Span,
  setbacks: readonly [number, number],
  spacing: number,
): void {
  const { random } = site;
  for (const distance of createRange(from + spacing / 2, to - 3, spacing)) {
    const offset = side * (site.boundaryOffset + random.getFloat(...setbacks));
    addTree(
      site,
      Math.min(to - 3, distance + random.getFloat(-0.4, 0.4) * spacing),
      offset,
      random.getFloat(0.95, 1.5),
    );
  }
}

function addBushRow(
  site: Site,
  { side, from, to }: Span,
  setbacks: readonly [number, number],
  spacing: number,
): void {
  const { random } = site;
  for (const distance of createRange(from, to, spacing)) {
    addBush(
      site,
      distance + random.getFloat(0, spacing),
      side * (site.boundaryOffset + random.getFloat(...setbacks)),
      random.getFloat(1, 2),
    );
  }
}

function addTelegraphPoles(site: Site, { side, from, to }: Span): void {
  for (const distance of createRange(from + 12, to, 48)) {
    site.moveToPlot(side, distance, -0.4);
    site.batch.addPost([0, 0, 0], 0.13, 8, '#5a4a38', 0.09);
    site.batch.addBox('plain', [0, 7.4, 0], [0.1, 0.1, 1.2], '#4a3e30');
  }
}

export function addHedgerow(site: Site, span: Span): void {
  addHedge(site, span, span.side * (site.boundaryOffset + 0.6), 1.55, 1);
  addTreeRow(site, span, [0.8, 2], span.side > 0 ? 43 : 34);
  addTreeBackdrop(site, span, [28, 75], 13);
  if (span.side > 0) addTelegraphPoles(site, span);
}

export function addWalledField(site: Site, span: Span): void {
  addStoneWall(site, span, span.side * (site.boundaryOffset + 0.3));
  addTreeRow(site, span, [2, 9], 47);
  addTreeBackdrop(site, span, [30, 75], 19);
}

/** A post-and-rail fence with nothing behind it, which leaves a long sight line. */
export function addFencedField(site: Site, span: Span): void {
  addTimberFence(site, span, span.side * (site.boundaryOffset + 0.3));
  addTreeBackdrop(site, span, [40, 75], 10);
}

export function addWoodland(site: Site, span: Span): void {
  const { side } = span;
  site.addLevelStrip(
    'grass',
    span,
    [side * site.boundaryOffset, side * (site.boundaryOffset + 30)],
    0.02,
    '#b8b0a0',
  );
  addTreeRow(site, span, [1.5, 5], 11);
  addBushRow(site, span, [3, 8], 6);
  addTreeBackdrop(site, span, [9, 26], 3);
}

export function addGateway(site: Site, span: Span): void {
  const { side, from, to } = span;
  const offsets = [side * site.clip.setting.halfWidth, side * (site.boundaryOffset + 45)] as const;
  site.addLevelStrip('tarmac', { from: from + 0.8, to: to - 0.8 }, offsets, 0.04, MUD_TINT);
  addOpenGate(site, span, to - 0.2);
}

export function addTreeBelt(site: Site, span: Span): void {
  addTimberFence(site, span, span.side * (site.boundaryOffset + 2));
  addBushRow(site, span, [3.5, 6], 7);
  addTreeRow(site, span, [4, 8], 27);
  addTreeBackdrop(site, span, [10, 24], 6);
}

/** A lay-by on the left. */
export function addLayBy(site: Site, span: Span): void {
  const { halfWidth } = site.clip.setting;
  const getProfile = (distance: number): ProfilePoint[] => {
    const taper = MathUtils.clamp(
      Math.min(distance - span.from, span.to - distance) / LAY_BY_TAPER_LENGTH,
      0.01,
      1,
    );
    return [
      [-halfWidth - LAY_BY_WIDTH * taper, 0.04],
      [-halfWidth + 0.2, 0.04],
    ];
  };
  site.addStrip('tarmac', { ...span, getProfile });
  addTreeBelt(site, span);
}

/** The central reservation and the other half of a dual carriageway. `span` must be the whole route. */
export function addOppositeCarriageway(site: Site, span: Span): void {
  const { halfWidth } = site.clip.setting;
  addCrashBarrier(site, span, OPPOSITE_CARRIAGEWAY_OFFSET / 2);
  addRoadSurface(site, OPPOSITE_CARRIAGEWAY_OFFSET);
  addLaneMarkings(site, OPPOSITE_CARRIAGEWAY_OFFSET);
  addHedge(site, span, OPPOSITE_CARRIAGEWAY_OFFSET + halfWidth + 5, 1.8, 0.8);
  addTreeBackdrop(site, span, [17, 50], 9);
}
