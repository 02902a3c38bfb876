import { Color } from 'three';
import { getFeatures } from '../../script/clip';
import { createRange } from '../../script/keyframes';
import { SIDES, type Side } from '../../script/route';
import { SIDE_ROAD_HALF_WIDTH } from '../../script/settings';
import { ROAD_TILE_LENGTH } from '../textures/ground';
import { subtractSpans, type ProfilePoint, type RoadPoint, type Site, type Span } from './site';

export const SIDE_ROAD_LENGTH = 70;
const KERB_LENGTH = 0.92;
const FOOTWAY_TARMAC_TINT = new Color(1.27, 1.24, 1.18);

/** The stretches where a side road, with its own pavements, interrupts the roadside. */
export function getJunctionSpans({ clip }: Site): Span[] {
  const reach = SIDE_ROAD_HALF_WIDTH + clip.setting.border.width;
  return getFeatures(clip, 'sideRoad').map(({ side, at }) => ({
    side,
    from: at - reach,
    to: at + reach,
  }));
}

export function addRoadSurface(site: Site, centreOffset: number): void {
  const { halfWidth, isBuiltUp } = site.clip.setting;
  site.addStrip(isBuiltUp ? 'urbanRoad' : 'ruralRoad', {
    from: site.from,
    to: site.to,
    getProfile: () =>
      [-1, -0.5, 0, 0.5, 1].map((ratio): ProfilePoint => [centreOffset + ratio * halfWidth, 0]),
    getUv: (distance, offset) => [
      0.5 + (offset - centreOffset) / (2 * halfWidth),
      distance / ROAD_TILE_LENGTH,
    ],
  });
}

function getBorderTint(site: Site): Color | undefined {
  return site.clip.setting.border.surface === 'tarmac' ? FOOTWAY_TARMAC_TINT : undefined;
}

function addKerbstone(
  site: Site,
  distance: number,
  offset: number,
  heading: number,
  length = KERB_LENGTH,
): void {
  if (!site.clip.setting.isBuiltUp) return;
  site.moveTo(distance, offset, heading);
  const size = [0.15, site.clip.setting.border.height + 0.006, length - 0.015] as const;
  site.batch.addBox(
    'render',
    [0, 0, 0],
    size,
    new Color().setScalar(site.random.getFloat(0.68, 0.8)),
  );
}

function addBorder(site: Site, span: Span): void {
  const { halfWidth, border } = site.clip.setting;
  site.addLevelStrip(
    border.surface,
    span,
    [span.side * halfWidth, span.side * site.boundaryOffset],
    border.height,
    getBorderTint(site),
  );
  for (const distance of createRange(span.from + KERB_LENGTH / 2, span.to, KERB_LENGTH)) {
    addKerbstone(site, distance, span.side * (halfWidth + 0.06), 0);
  }
}

/** One rounded corner of a junction and the side road's border beyond it. */
function addJunctionCorner(site: Site, side: Side, at: number, end: Side): void {
  const { border } = site.clip.setting;
  const pivot = at + end * (SIDE_ROAD_HALF_WIDTH + border.width);
  const getArcPoint = (angle: number): RoadPoint => [
    pivot - end * border.width * Math.sin(angle),
    side * (site.boundaryOffset - border.width * Math.cos(angle)),
    border.height,
  ];
  const angleStep = Math.PI / 12;
  const arc = createRange(0, 7).map((index) => getArcPoint(index * angleStep));
  site.addPolygon(
    border.surface,
    [[pivot, side * site.boundaryOffset, border.height], ...arc],
    getBorderTint(site),
  );
  for (const angle of createRange(angleStep / 2, Math.PI / 2, angleStep)) {
    const [distance, offset] = getArcPoint(angle);
    addKerbstone(site, distance, offset, -side * end * angle, border.width * angleStep + 0.03);
  }
  const kerbDistance = at + end * SIDE_ROAD_HALF_WIDTH;
  const span = { from: Math.min(pivot, kerbDistance), to: Math.max(pivot, kerbDistance) };
  site.addLevelStrip(
    border.surface,
    span,
    [side * site.boundaryOffset, side * SIDE_ROAD_LENGTH],
    border.height,
    getBorderTint(site),
  );
  for (const offset of createRange(site.boundaryOffset + 1, 40, 2))
    addKerbstone(site, kerbDistance, side * offset, Math.PI / 2, 2);
}

/** The road, its pavements or verges, and its side roads. */
export function addCarriageway(site: Site): void {
  site.seedRandom('carriageway');
  addRoadSurface(site, 0);
  const junctions = getJunctionSpans(site);
  for (const side of SIDES) {
    for (const span of subtractSpans({ side, from: site.from, to: site.to }, junctions))
      addBorder(site, span);
  }
  for (const junction of junctions) {
    const { side, from, to } = junction;
    site.addLevelStrip(
      'tarmac',
      junction,
      [side * site.clip.setting.halfWidth, side * SIDE_ROAD_LENGTH],
      0,
      '#f2f2f2',
    );
    for (const end of SIDES) addJunctionCorner(site, side, (from + to) / 2, end);
  }
}
