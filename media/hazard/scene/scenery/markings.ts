import { getFeatures } from '../../script/clip';
import { createRange } from '../../script/keyframes';
import { LEFT, SIDES, type Side } from '../../script/route';
import { SIDE_ROAD_HALF_WIDTH } from '../../script/settings';
import { ROAD_WORDS } from '../textures/ground';
import { getJunctionSpans } from './carriageway';
import { createPanel } from './sceneryBatch';
import { subtractSpans, type Site, type Span } from './site';

const WHITE = '#fff';
const YELLOW = '#f0cc48';
const PAINT_HEIGHT = 0.008;
/** Metres from a zebra crossing's centre to the end of its zigzag lines. */
const CONTROLLED_AREA_REACH = 19;
const BUS_STOP_HALF_LENGTH = 10;

function addLine(
  site: Site,
  from: number,
  to: number,
  offset: number,
  width = 0.12,
  colour = WHITE,
): void {
  site.addLevelStrip(
    'marking',
    { from, to },
    [offset - width / 2, offset + width / 2],
    PAINT_HEIGHT,
    colour,
  );
}

function getControlledAreas(site: Site): Span[] {
  return getFeatures(site.clip, 'zebraCrossing').flatMap(({ at }) =>
    SIDES.map((side) => ({
      side,
      from: at - CONTROLLED_AREA_REACH,
      to: at + CONTROLLED_AREA_REACH,
    })),
  );
}

/** The centre or lane line and, outside built-up areas, edge lines that are broken along `layBys`. */
export function addLaneMarkings(site: Site, centreOffset: number, layBys: Span[] = []): void {
  const { centreLine, laneOffset, halfWidth, isBuiltUp } = site.clip.setting;
  for (const span of subtractSpans(
    { side: LEFT, from: site.from, to: site.to },
    getControlledAreas(site),
  )) {
    for (const from of createRange(
      span.from,
      span.to - centreLine.mark,
      centreLine.mark + centreLine.gap,
    )) {
      addLine(site, from, from + centreLine.mark, centreOffset);
    }
  }
  if (isBuiltUp) return;
  const edgeOffset = Math.min(2 * laneOffset, halfWidth - 0.2);
  for (const side of SIDES) {
    for (const { from, to } of subtractSpans({ side, from: site.from, to: site.to }, [
      ...getJunctionSpans(site),
      ...layBys,
    ])) {
      addLine(site, from, to, centreOffset + side * edgeOffset, 0.14);
    }
  }
  for (const { side, from, to } of layBys) {
    for (const start of createRange(from, to, 2))
      addLine(site, start, start + 1, centreOffset + side * edgeOffset, 0.14);
  }
}

function addWord(
  site: Site,
  word: (typeof ROAD_WORDS)[number],
  distance: number,
  offset: number,
  colour: string,
): void {
  site.moveTo(distance, offset, offset < 0 ? 0 : Math.PI);
  const panel = createPanel(2.3, 2.6, {
    index: ROAD_WORDS.indexOf(word),
    count: ROAD_WORDS.length,
  });
  site.batch.addGeometry(
    'roadWords',
    panel.rotateX(-Math.PI / 2).translate(0, PAINT_HEIGHT, 1.3),
    colour,
  );
}

/** A double broken line across the side road's exit and a single one across its entry. */
function addGiveWayLines(site: Site, side: Side, at: number): void {
  const { halfWidth } = site.clip.setting;
  const reach = SIDE_ROAD_HALF_WIDTH + 1.3;
  for (const from of createRange(at - reach, at + reach, 0.9)) {
    addLine(site, from, from + 0.6, side * (halfWidth + 0.1), 0.2);
    if (side * (from - at) < 0) addLine(site, from, from + 0.6, side * (halfWidth + 0.6), 0.2);
  }
  for (const offset of createRange(halfWidth + 2.7, 50, 6))
    addLine(site, at - 0.06, at + 0.06, side * offset, 4);
}

function addZebraMarkings(site: Site, at: number): void {
  const { halfWidth } = site.clip.setting;
  for (const offset of createRange(0.75 - halfWidth, halfWidth - 0.4, 1.02)) {
    addLine(site, at - 1.6, at + 1.6, offset, 0.52);
    for (const end of SIDES) addLine(site, at + end * 2.8 - 0.1, at + end * 2.8 + 0.1, offset, 0.5);
  }
  for (const from of [at - CONTROLLED_AREA_REACH, at + 3]) {
    for (const offset of [0.5 - halfWidth, 0, halfWidth - 0.5]) {
      site.addStrip('marking', {
        from,
        to: from + CONTROLLED_AREA_REACH - 3,
        step: 2,
        getProfile(distance) {
          const centre = offset + 0.22 * Math.cos(((distance - from) * Math.PI) / 2);
          return [
            [centre - 0.06, PAINT_HEIGHT],
            [centre + 0.06, PAINT_HEIGHT],
          ];
        },
      });
    }
  }
}

function addBusStopCage(site: Site, side: Side, at: number): void {
  const { halfWidth } = site.clip.setting;
  const [from, to] = [at - BUS_STOP_HALF_LENGTH, at + BUS_STOP_HALF_LENGTH];
  const middle = side * (halfWidth - 1.45);
  addLine(site, from, to, side * (halfWidth - 0.3), 0.26, YELLOW);
  for (const start of createRange(from, to, 2))
    addLine(site, start, start + 1, side * (halfWidth - 2.8), 0.12, YELLOW);
  for (const end of [from, to]) addLine(site, end - 0.07, end + 0.07, middle, 2.7, YELLOW);
  addWord(site, 'BUS', at - side * 1.8, middle, YELLOW);
  addWord(site, 'STOP', at + side * 1.8, middle, YELLOW);
}

export function addMarkings(site: Site): void {
  const { clip } = site;
  const layBys = getFeatures(clip, 'frontage').filter(({ frontage }) => frontage === 'layBy');
  addLaneMarkings(site, 0, layBys);
  for (const { side, at } of getFeatures(clip, 'sideRoad')) addGiveWayLines(site, side, at);
  for (const { at } of getFeatures(clip, 'zebraCrossing')) addZebraMarkings(site, at);
  for (const { at } of getFeatures(clip, 'slowMarking'))
    addWord(site, 'SLOW', at, -clip.setting.laneOffset, '#dadad6');
  const busStops = getFeatures(clip, 'busStop');
  for (const { side, at } of busStops) addBusStopCage(site, side, at);

  const gaps = [
    ...getJunctionSpans(site),
    ...getControlledAreas(site),
    ...busStops.map(({ side, at }) => ({
      side,
      from: at - BUS_STOP_HALF_LENGTH,
      to: at + BUS_STOP_HALF_LENGTH,
    })),
  ];
  for (const { side, from, to } of getFeatures(clip, 'yellowLines').flatMap((span) =>
    subtractSpans(span, gaps),
  )) {
    for (const inset of [0.25, 0.44])
      addLine(site, from, to, side * (clip.setting.halfWidth - inset), 0.09, YELLOW);
  }
}
