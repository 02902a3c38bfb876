import { Color, ConeGeometry } from 'three';
import { createRange } from '../../script/keyframes';
import { SIDES } from '../../script/route';
import {
  addBayWindow,
  addChimney,
  addDoor,
  addGableWindows,
  addGardenWall,
  addGlazing,
  addShell,
  addWheelieBin,
  addWindow,
  pickWall,
  type Shell,
} from './buildingParts';
import { addRailings, addStoneWall } from './boundaries';
import type { Site, Span } from './site';
import { getPlotCentres } from './townFrontages';
import { addBush, addHedge, addTree, addTreeBackdrop } from './vegetation';

const SEMI_PLOT_WIDTH = 17;
const SEMI_SETBACK = 6.5;
const COTTAGE_PLOT_WIDTH = 12.5;
const GRAVEL_TINT = new Color(1.55, 1.45, 1.28);

function addLawn(site: Site, span: Span, depth: number): void {
  const { boundaryOffset } = site;
  site.addLevelStrip(
    'grass',
    span,
    [span.side * boundaryOffset, span.side * (boundaryOffset + depth)],
    0.09,
  );
}

function addSemiDetachedPair(site: Site): void {
  const { random, batch } = site;
  const wall = pickWall(
    site,
    random.pickItem(['redBrick', 'redBrick', 'render', 'stockBrick'] as const),
  );
  const shell: Shell = {
    wall,
    roof: random.pickItem(['roofTile', 'roofTile', 'slate'] as const),
    width: 12,
    depth: 7.5,
    eavesHeight: 5.5,
    roofRise: 2.6,
  };
  addShell(site, shell);
  addChimney(site, shell, 0, 3);
  addGableWindows(site, shell, [1.2, 3.6]);
  for (const half of SIDES) {
    addBayWindow(site, shell, half * 1.9);
    addDoor(site, half * 4.7, 2.15);
    for (const x of [1.4, 2.4, 4.7]) addWindow(site, [half * x, 3.65, 0], 0.95, 1.25);
    batch.addBox(
      'paving',
      [half * 7, 0, SEMI_SETBACK / 2 - 2],
      [2.8, 0.11, SEMI_SETBACK + 4],
      '#e0dad2',
    );
    if (random.getBoolean()) addWheelieBin(site, half * 6.5, 0.6);
  }
  batch.addBox('plain', [8.5, 0, -4], [5, 1.8, 0.08], '#705a42');
}

export function addSemis(site: Site, span: Span): void {
  const { random, boundaryOffset } = site;
  const { side } = span;
  addLawn(site, span, SEMI_SETBACK + 6);
  for (const distance of getPlotCentres(site, span, SEMI_PLOT_WIDTH, SEMI_SETBACK)) {
    site.moveToPlot(side, distance, SEMI_SETBACK);
    addSemiDetachedPair(site);
    if (random.getBoolean(0.6))
      addGardenWall(site, pickWall(site, 'redBrick'), 0, SEMI_SETBACK - 0.15, 11, 0.65);
    else
      addHedge(
        site,
        { side, from: distance - 5.4, to: distance + 5.4 },
        side * (boundaryOffset + 0.5),
        1.2,
        0,
      );
    addBush(
      site,
      distance + random.getFloat(-4, 4),
      side * (boundaryOffset + 3.5),
      random.getFloat(0.7, 1.2),
    );
    if (random.getBoolean(0.4))
      addTree(
        site,
        distance + random.getFloat(-3, 3),
        side * (boundaryOffset + 2),
        random.getFloat(0.6, 0.9),
      );
  }
  addTreeBackdrop(site, span, [19, 30], 11);
}

export function addCottages(site: Site, span: Span): void {
  const { random, boundaryOffset } = site;
  const { side } = span;
  addLawn(site, span, 10);
  for (const distance of getPlotCentres(site, span, COTTAGE_PLOT_WIDTH, 2)) {
    const setback = random.pickItem([0.6, 2.2, 3.8]);
    const width = random.getFloat(8, 11.5);
    const wall = pickWall(site, random.pickItem(['stone', 'stone', 'render'] as const));
    const shell: Shell = {
      wall,
      roof: random.pickItem(['slate', 'roofTile'] as const),
      width,
      depth: 6,
      eavesHeight: random.getFloat(4.6, 5.3),
      roofRise: 2.7,
    };
    site.moveToPlot(side, distance, setback);
    addShell(site, shell);
    addDoor(site, 0, 2);
    addGableWindows(site, shell, [random.pickItem([1.1, 3.2])]);
    for (const end of SIDES) {
      addChimney(site, shell, end * (width / 2 - 0.4), 2);
      for (const y of [1, 3.1]) addWindow(site, [end * width * 0.29, y, 0], 1.15, 1.1);
    }
    if (setback > 1)
      addGardenWall(
        site,
        pickWall(site, 'stone'),
        0,
        setback - 0.15,
        COTTAGE_PLOT_WIDTH - 1.4,
        0.8,
      );
    addBush(
      site,
      distance + COTTAGE_PLOT_WIDTH / 2,
      side * (boundaryOffset + 1.6),
      random.getFloat(1, 1.5),
    );
    if (width < 9)
      addTree(
        site,
        distance + COTTAGE_PLOT_WIDTH / 2,
        side * (boundaryOffset + 5),
        random.getFloat(0.8, 1.1),
      );
  }
  addTreeBackdrop(site, span, [13, 26], 9);
}

/** Open grass with trees set well back, which leaves a long sight line. */
export function addGreen(site: Site, span: Span): void {
  const { random } = site;
  addLawn(site, span, 40);
  for (const distance of createRange(span.from + 6, span.to - 4, 17)) {
    addTree(
      site,
      distance,
      span.side * (site.boundaryOffset + random.getFloat(11, 19)),
      random.getFloat(1, 1.4),
    );
  }
  addHedge(site, span, span.side * (site.boundaryOffset + 38), 2.2, 0.5);
  addTreeBackdrop(site, span, [30, 45], 5);
}

export function addPark(site: Site, span: Span): void {
  addGreen(site, span);
  addRailings(site, span, '#23302a');
}

export function addSchool(site: Site, span: Span): void {
  const { side, from, to } = span;
  site.addLevelStrip(
    'tarmac',
    span,
    [side * site.boundaryOffset, side * (site.boundaryOffset + 24)],
    0.1,
    new Color(1.15, 1.12, 1.1),
  );
  addRailings(site, span, '#1f5a3c');
  const width = Math.min(to - from - 8, 40);
  const shell: Shell = {
    wall: pickWall(site, 'redBrick'),
    roof: 'slate',
    width,
    depth: 11,
    eavesHeight: 5.4,
    roofRise: 4,
  };
  site.moveToPlot(side, (from + to) / 2, 10);
  addShell(site, shell);
  addDoor(site, 0, 2.6);
  for (const end of SIDES) {
    for (const x of createRange(2.8, width / 2 - 1, 2.6))
      addWindow(site, [end * x, 1.3, 0], 1.6, 2.9);
    for (const z of [-3, -5.5, -8])
      addWindow(site, [(end * width) / 2, 1.3, z], 1.5, 3.2, (end * Math.PI) / 2);
  }
  addTreeBackdrop(site, span, [25, 34], 7);
}

export function addChurch(site: Site, span: Span): void {
  const { batch } = site;
  addGreen(site, span);
  addStoneWall(site, span, span.side * (site.boundaryOffset + 0.3));
  const wall = pickWall(site, 'stone');
  site.moveToPlot(span.side, (span.from + span.to) / 2, 7);
  addShell(site, { wall, roof: 'slate', width: 18, depth: 8, eavesHeight: 5.5, roofRise: 4 });
  for (const x of [-6, -2, 2, 6]) addGlazing(site, [x, 1.8, 0.02], 1, 2.7);
  const towerX = span.side * 11;
  batch.addBox('stone', [towerX, 0, -4], [5, 13, 5], wall.tint);
  batch.addGeometry('slate', new ConeGeometry(3.2, 9, 8).translate(towerX, 17.5, -4));
  for (const size of [
    [5.06, 2, 0.9],
    [0.9, 2, 5.06],
  ] as const)
    batch.addBox('plain', [towerX, 9.6, -4], size, '#2c2a26');
  for (const x of createRange(-12, 12, 2.3))
    batch.addBox('render', [x, 0, site.random.getFloat(1.5, 5)], [0.14, 0.95, 0.6], '#a8a8a0');
}

/** A drive with a garage at its far end and lawn either side. The drive is at the span's far end. */
export function addDriveway(site: Site, span: Span): void {
  const { side, to } = span;
  const { boundaryOffset } = site;
  addLawn(site, span, 20);
  site.addLevelStrip(
    'tarmac',
    { from: to - 4.5, to: to - 0.5 },
    [side * boundaryOffset, side * (boundaryOffset + 10)],
    0.12,
    GRAVEL_TINT,
  );
  site.moveToPlot(side, to - 2.5, 10);
  addShell(site, {
    wall: pickWall(site, 'redBrick'),
    roof: 'roofTile',
    width: 4,
    depth: 6,
    eavesHeight: 2.7,
    roofRise: 1.4,
  });
  site.batch.addBox('plain', [0, 0.1, 0], [2.6, 2.1, 0.08], '#e4e2da');
  for (const distance of getPlotCentres(site, { ...span, to: to - 4 }, SEMI_PLOT_WIDTH, 10)) {
    site.moveToPlot(side, distance, 10);
    addSemiDetachedPair(site);
  }
}
