import type { Group, Mesh } from 'three';
import { getFeatures, type Clip } from '../../script/clip';
import { createRange } from '../../script/keyframes';
import { LEFT, SIDES } from '../../script/route';
import type { Frontage } from '../../script/settings';
import { getDistance } from '../../script/tracks';
import type { MaterialFactory } from '../materials';
import { addChimney, addDoor, addShell, addWindow, pickWall, type Shell } from './buildingParts';
import { addCarriageway, getJunctionSpans, SIDE_ROAD_LENGTH } from './carriageway';
import { addMarkings } from './markings';
import {
  addFencedField,
  addGateway,
  addHedgerow,
  addLayBy,
  addOppositeCarriageway,
  addTreeBelt,
  addWalledField,
  addWoodland,
} from './ruralFrontages';
import { Site, subtractSpans, type Span } from './site';
import { addStreetFurniture } from './streetFurniture';
import {
  addChurch,
  addCottages,
  addDriveway,
  addGreen,
  addPark,
  addSchool,
  addSemis,
} from './suburbFrontages';
import { addTerrain } from './terrain';
import { addCarPark, addShops, addTerrace } from './townFrontages';
import { addDistantTree } from './vegetation';

const FRONTAGE_BUILDERS: Record<Frontage, (site: Site, span: Span) => void> = {
  terrace: addTerrace,
  shops: addShops,
  semis: addSemis,
  cottages: addCottages,
  school: addSchool,
  church: addChurch,
  park: addPark,
  green: addGreen,
  carPark: addCarPark,
  driveway: addDriveway,
  hedgerow: addHedgerow,
  stoneWall: addWalledField,
  fence: addFencedField,
  woodland: addWoodland,
  gateway: addGateway,
  treeBelt: addTreeBelt,
  layBy: addLayBy,
  oppositeCarriageway: addOppositeCarriageway,
};

function addFrontages(site: Site): void {
  const { frontages } = site.clip.setting;
  const overrides = getFeatures(site.clip, 'frontage');
  const defaults = SIDES.flatMap((side) =>
    subtractSpans({ side, from: site.from, to: site.to }, overrides).map((span) => ({
      ...span,
      frontage: side === LEFT ? frontages.left : frontages.right,
    })),
  );
  for (const zone of [...defaults, ...overrides]) {
    for (const span of subtractSpans(zone, getJunctionSpans(site))) {
      site.seedRandom(`frontage ${span.side} ${span.from}`);
      FRONTAGE_BUILDERS[zone.frontage](site, span);
    }
  }
}

/** Houses along the far side of a side road, which is the side that the bus sees. */
function addSideRoadHouses(site: Site, { side, to }: Span): void {
  for (const offset of createRange(site.boundaryOffset + 21, SIDE_ROAD_LENGTH, 10.5)) {
    const wall = pickWall(
      site,
      site.random.pickItem(['redBrick', 'stockBrick', 'render'] as const),
    );
    const shell: Shell = {
      wall,
      roof: 'slate',
      width: 9.5,
      depth: 7,
      eavesHeight: 5.6,
      roofRise: 2.5,
    };
    site.moveTo(to + 2, side * offset);
    addShell(site, shell);
    addChimney(site, shell, 3, 3);
    addDoor(site, 0, 2.1);
    for (const x of [-2.8, 2.8]) for (const y of [1, 3.6]) addWindow(site, [x, y, 0], 1.2, 1.35);
  }
}

/** Trees across the end of the modelled road. */
function addEndScreen(site: Site): void {
  for (const offset of createRange(-30, 30, 4)) {
    site.moveTo(site.to + site.random.getFloat(0, 10), offset);
    addDistantTree(site, site.random.getFloat(9, 15));
  }
}

/** Builds everything in the clip that never moves. */
export function createScenery(
  clip: Clip,
  materials: MaterialFactory,
): { meshes: Mesh[]; glows: Group } {
  const site = new Site(clip, materials.weather);
  addTerrain(site);
  addCarriageway(site);
  addMarkings(site);
  addFrontages(site);
  addStreetFurniture(site);
  addEndScreen(site);
  if (clip.setting.isBuiltUp)
    for (const span of getJunctionSpans(site)) addSideRoadHouses(site, span);

  const viewpoints = createRange(0, getDistance(clip.bus, clip.durationSeconds) + 20, 20).flatMap(
    (distance) => SIDES.map((side) => clip.route.getPoint(distance, side * 2.5, 2.4)),
  );
  return { meshes: site.batch.createMeshes(materials, viewpoints), glows: site.glows };
}
