import { Color, SphereGeometry, Vector3 } from 'three';
import { getFeatures, type SignName } from '../../script/clip';
import { createRange } from '../../script/keyframes';
import { LEFT, RIGHT, SIDES, type Side } from '../../script/route';
import { createGlow } from '../glow';
import { SIGN_NAMES } from '../textures/signs';
import { getJunctionSpans } from './carriageway';
import { createPanel, type Triple } from './sceneryBatch';
import type { Site } from './site';
import { addTree } from './vegetation';

const POLE_GREY = '#7d8386';
const LAMP_SPACING = 27;
/** The kerb is kept clear for this many metres before a hazard. */
const SIGHT_LINE_LENGTH = 42;

function moveToKerb(site: Site, side: Side, distance: number, inset = 0.45): void {
  site.moveTo(distance, side * (site.clip.setting.halfWidth + inset));
}

function addSignFace(site: Site, sign: SignName, base: Triple, size: number): void {
  const panel = createPanel(size, size, {
    index: SIGN_NAMES.indexOf(sign),
    count: SIGN_NAMES.length,
  });
  site.batch.addGeometry('signs', panel.translate(...base));
}

function addSign(site: Site, sign: SignName, distance: number): void {
  const { isBuiltUp } = site.clip.setting;
  const size = isBuiltUp ? 0.85 : 1.2;
  moveToKerb(site, LEFT, distance, isBuiltUp ? 0.65 : 1.3);
  site.batch.addPost([0, 0, 0], 0.045, 2.2 + size * 0.7, POLE_GREY);
  addSignFace(site, sign, [0, 2.2, 0.06], size);
}

function addTemporarySign(site: Site, sign: SignName, distance: number, offset: number): void {
  site.moveTo(distance, offset);
  for (const side of SIDES)
    site.batch.addBox('plain', [side * 0.3, 0, 0], [0.04, 0.7, 0.04], '#333');
  addSignFace(site, sign, [0, 0.35, 0.05], 0.95);
}

function addLampPost(site: Site, side: Side, distance: number): void {
  const { batch } = site;
  moveToKerb(site, side, distance);
  batch.addPost([0, 0, 0], 0.09, 1.3, '#555b5e');
  batch.addPost([0, 1.3, 0], 0.06, 6.2, POLE_GREY, 0.045);
  batch.addBox('plain', [-side * 0.5, 7.45, 0], [1.1, 0.07, 0.07], POLE_GREY);
  batch.addBox('plain', [-side * 1.3, 7.44, 0], [0.65, 0.1, 0.26], '#8a9093');
  if (!site.weather.isDark) return;
  const glow = createGlow('#ffdca0', 1.7);
  glow.position.copy(new Vector3(-side * 1.3, 7.36, 0.3).applyMatrix4(batch.transform));
  site.glows.add(glow);
}

function addBusStop(site: Site, side: Side, at: number): void {
  const { batch } = site;
  moveToKerb(site, side, at - side * 6);
  batch.addPost([0, 0, 0], 0.045, 3.2, POLE_GREY);
  addSignFace(site, 'busStop', [side * 0.32, 2.5, 0.05], 0.7);
  site.moveToPlot(side, at - side * 2, -0.15);
  batch.addBox('plain', [0, 2.4, 0.6], [4, 0.12, 1.4], '#9c2422');
  batch.addBox('plain', [0, 0.65, 0.15], [2.6, 0.06, 0.3], '#9c2422');
  batch.addBox('plain', [0, 1, 0], [3.8, 1.2, 0.03], '#8fa3a8');
  for (const x of [-1.9, 0, 1.9]) batch.addBox('plain', [x, 0, 0], [0.08, 2.4, 0.08], '#2c3034');
}

function addBelishaBeacon(site: Site, side: Side, distance: number): void {
  moveToKerb(site, side, distance);
  for (const band of createRange(0, 8))
    site.batch.addPost([0, band * 0.35, 0], 0.055, 0.35, band % 2 ? '#eee' : '#111');
  site.batch.addGeometry(
    'plain',
    new SphereGeometry(0.2, 10, 8).translate(0, 2.95, 0),
    new Color(1.6, 0.95, 0.15),
  );
}

function addPillarBox({ batch }: Site): void {
  batch.addPost([0, 0.1, 0], 0.27, 0.35, '#151515');
  batch.addPost([0, 0.45, 0], 0.25, 1.05, '#b0161a');
  batch.addPost([0, 1.5, 0], 0.31, 0.14, '#b0161a', 0.16);
}

function addLitterBin({ batch }: Site): void {
  batch.addBox('plain', [0, 0.1, 0], [0.5, 0.95, 0.5], '#232927');
  batch.addBox('plain', [0, 0.82, 0], [0.51, 0.04, 0.51], '#a8924c');
}

/** True where a kerbside object would block a junction or entrance, or hide a hazard. */
function isKeptClear(site: Site, side: Side, distance: number): boolean {
  const { clip } = site;
  const hazardSpans = clip.hazards.flatMap(({ actors, start }) =>
    actors.map(({ track }) => {
      const pose = track.getPose(start);
      return {
        side: pose.offset < 0 ? LEFT : RIGHT,
        from: pose.distance - SIGHT_LINE_LENGTH,
        to: pose.distance + 6,
      };
    }),
  );
  return [...getJunctionSpans(site), ...hazardSpans].some(
    (span) => span.side === side && distance > span.from - 1 && distance < span.to + 1,
  );
}

function addKerbsideObjects(site: Site): void {
  const { halfWidth, border } = site.clip.setting;
  createRange(site.from + 8, site.to, LAMP_SPACING).forEach((distance, index) => {
    const [side, otherSide] = index % 2 ? ([LEFT, RIGHT] as const) : ([RIGHT, LEFT] as const);
    if (!isKeptClear(site, side, distance)) addLampPost(site, side, distance);
    if (isKeptClear(site, otherSide, distance) || border.width < 2) return;
    moveToKerb(site, otherSide, distance, 0.6);
    if (index % 7 === 3) addPillarBox(site);
    else if (index % 3 === 2) addLitterBin(site);
    else addTree(site, distance, otherSide * (halfWidth + 0.8), site.random.getFloat(0.85, 1.05));
  });
}

export function addStreetFurniture(site: Site): void {
  const { clip } = site;
  site.seedRandom('furniture');
  if (clip.setting.isBuiltUp) addKerbsideObjects(site);
  for (const { sign, at } of getFeatures(clip, 'sign')) addSign(site, sign, at);
  for (const { sign, at, offset } of getFeatures(clip, 'temporarySign'))
    addTemporarySign(site, sign, at, offset);
  for (const { side, at } of getFeatures(clip, 'busStop')) addBusStop(site, side, at);
  for (const { at } of getFeatures(clip, 'zebraCrossing')) {
    for (const side of SIDES) addBelishaBeacon(site, side, at - side * 2);
  }
}
