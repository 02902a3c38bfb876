import { BoxGeometry } from 'three';
import { createRange, getClampedItem } from '../../script/keyframes';
import { SIDES } from '../../script/route';
import { SHOPS } from '../textures/facades';
import {
  addBayWindow,
  addChimney,
  addDoor,
  addGableWindows,
  addGardenWall,
  addShell,
  addWheelieBin,
  addWindow,
  DRESSED_STONE,
  pickWall,
  type Shell,
} from './buildingParts';
import { createPanel } from './sceneryBatch';
import type { Site, Span } from './site';
import { addBush, addHedge, addTree, addTreeBackdrop } from './vegetation';

const HOUSE_WIDTH = 5.2;
const FRONT_YARD_DEPTH = 2;
/** The fascia is the top 20.5% of a shop's atlas cell. */
const FASCIA_BOTTOM = 0.795;

/** Centre distances of the plots of `width` world metres that fit in `span`, allowing for bends. */
export function getPlotCentres(
  site: Site,
  { side, from, to }: Span,
  width: number,
  setback: number,
): number[] {
  const centres: number[] = [];
  let start = from;
  for (;;) {
    const length =
      width /
      site.clip.route.getArcScale(start + width / 2, side * (site.boundaryOffset + setback + 2));
    if (start + length > to + 0.1) return centres;
    centres.push(start + length / 2);
    start += length;
  }
}

function addUpperFloors(site: Site, shell: Shell, index: number): void {
  for (const y of createRange(3.9, shell.eavesHeight - 1.8, 2.6)) {
    for (const side of SIDES) addWindow(site, [side * 1.25, y, 0], 1, 1.6);
  }
  if (index % 2 === 0) addChimney(site, shell, HOUSE_WIDTH / 2 - 0.35, 4);
  if (site.random.getBoolean(0.35)) {
    site.batch.addBox(
      'plain',
      [0, 4.7, 0.04],
      [0.24, 0.28, 0.1],
      site.random.pickItem(['#b9a94e', '#ddd']),
    );
  }
}

function addTerracedHouse(site: Site, shell: Shell, index: number): void {
  const doorSide = index % 2 ? 1 : -1;
  addShell(site, shell);
  addUpperFloors(site, shell, index);
  addDoor(site, doorSide * 1.65, 2.45);
  addBayWindow(site, shell, -doorSide * 0.85);
  addGardenWall(site, shell.wall, -doorSide * 0.7, FRONT_YARD_DEPTH - 0.1, 3.8, 0.85);
  if (site.random.getBoolean()) addWheelieBin(site, doorSide * 0.5, 1.3);
}

export function addTerrace(site: Site, span: Span): void {
  const { random, boundaryOffset } = site;
  const { side } = span;
  site.addLevelStrip(
    'paving',
    span,
    [side * boundaryOffset, side * (boundaryOffset + 3)],
    0.11,
    '#b4b4b4',
  );
  const blockLength = random.pickItem([48, 58, 69]);
  for (const from of createRange(span.from, span.to, blockLength)) {
    const isLastBlock = from + blockLength >= span.to;
    const block = { side, from, to: isLastBlock ? span.to : from + blockLength - 5 };
    const brick = random.pickItem(['redBrick', 'redBrick', 'stockBrick'] as const);
    const centres = getPlotCentres(site, block, HOUSE_WIDTH, FRONT_YARD_DEPTH);
    centres.forEach((distance, index) => {
      const wall = pickWall(site, random.getBoolean(0.18) ? 'render' : brick);
      const shell: Shell = {
        wall,
        roof: 'slate',
        width: HOUSE_WIDTH + 0.06,
        depth: 8,
        eavesHeight: 6.3,
        roofRise: 2.5,
      };
      site.moveToPlot(side, distance, FRONT_YARD_DEPTH);
      addTerracedHouse(site, shell, index);
      if (index === 0) addGableWindows(site, shell, [3.9]);
      if (random.getBoolean(0.35)) {
        addHedge(
          site,
          { side, from: distance - 1.1, to: distance + 1.1 },
          side * (boundaryOffset + 0.7),
          1.6,
          0,
        );
      }
    });
    if (isLastBlock) continue;
    addTree(site, block.to + 2, side * (boundaryOffset + 3), 1.15);
    addBush(site, block.to + 2, side * (boundaryOffset + 1.2), 1.3);
  }
}

function addShopfront({ batch }: Site, shopIndex: number): void {
  const { colour } = getClampedItem(SHOPS, shopIndex);
  const cell = { index: shopIndex, count: SHOPS.length };
  batch.addGeometry(
    'shops',
    createPanel(4.9, 2.7, { ...cell, top: FASCIA_BOTTOM }).translate(0, 0.12, 0.02),
  );
  batch.addBox('plain', [0, 2.8, 0.1], [5, 0.72, 0.22], colour);
  batch.addGeometry(
    'shops',
    createPanel(4.9, 0.7, { ...cell, bottom: FASCIA_BOTTOM }).translate(0, 2.81, 0.22),
  );
  batch.addBox('plain', [0, 3.5, 0.15], [HOUSE_WIDTH, 0.1, 0.4], '#8e8b84');
  for (const side of SIDES)
    batch.addBox(
      'plain',
      [side * 2.5, 0, 0.1],
      [0.2, 3.5, 0.3],
      shopIndex % 2 ? DRESSED_STONE : colour,
    );
  if (shopIndex % 5 !== 1) return;
  batch.addGeometry(
    'plain',
    new BoxGeometry(4.7, 0.04, 1.3).rotateX(0.36).translate(0, 2.62, 0.8),
    colour,
  );
  batch.addBox('plain', [0, 2.22, 1.41], [4.7, 0.18, 0.03], '#ddd8cc');
}

export function addShops(site: Site, span: Span): void {
  const { random, boundaryOffset } = site;
  const { side } = span;
  site.addLevelStrip(
    'paving',
    span,
    [side * boundaryOffset, side * (boundaryOffset + 8)],
    0.11,
    '#c8c8c8',
  );
  const firstShop = random.getIndex(SHOPS.length);
  const createShell = (): Shell => ({
    wall: pickWall(
      site,
      random.pickItem(['redBrick', 'stockBrick', 'render', 'stone', 'redBrick'] as const),
    ),
    roof: random.pickItem(['slate', 'slate', 'roofTile'] as const),
    width: HOUSE_WIDTH + 0.06,
    depth: 9,
    eavesHeight: random.pickItem([6.6, 8.9, 9.3]),
    roofRise: 2.4,
  });
  let shell = createShell();
  getPlotCentres(site, span, HOUSE_WIDTH, 0).forEach((distance, index) => {
    if (index % 3 === 0) shell = createShell();
    site.moveToPlot(side, distance, 0.1);
    addShell(site, shell);
    addUpperFloors(site, shell, index);
    addShopfront(site, (firstShop + index) % SHOPS.length);
    if (index === 0) addGableWindows(site, shell, [1.2, 4]);
  });
}

export function addCarPark(site: Site, span: Span): void {
  const { side, from, to } = span;
  const { boundaryOffset } = site;
  site.addLevelStrip('tarmac', span, [side * boundaryOffset, side * (boundaryOffset + 26)], 0.11);
  for (const distance of createRange(from + 1, to, 2.5)) {
    site.addLevelStrip(
      'marking',
      { from: distance, to: distance + 0.1 },
      [side * (boundaryOffset + 9), side * (boundaryOffset + 14)],
      0.12,
    );
    site.moveToPlot(side, distance, 0.3);
    site.batch.addPost([0, 0, 0], 0.07, 0.9, '#2a2c2e');
  }
  addHedge(site, span, side * (boundaryOffset + 26), 2, 0.5);
  addTreeBackdrop(site, span, [27, 34], 5);
}
