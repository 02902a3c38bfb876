import {
  BoxGeometry,
  Color,
  CylinderGeometry,
  ExtrudeGeometry,
  Shape,
  Vector2,
  type ColorRepresentation,
} from 'three';
import { createRange } from '../../script/keyframes';
import { SIDES } from '../../script/route';
import { FACADE_VARIANT_COUNT } from '../textures/facades';
import { createPanel, type Triple } from './sceneryBatch';
import type { Site } from './site';
import type { SurfaceName } from './surfaces';

// Buildings are modelled with x along the facade, the facade at z = 0, and +z towards the road.

export const DRESSED_STONE = '#d9d4c6';
const RENDER_COLOURS = ['#fff', '#f6ecd6', '#e2e8e9', '#f4e2d8'];

export interface Wall {
  surface: SurfaceName;
  tint: ColorRepresentation;
}

export interface Shell {
  wall: Wall;
  roof: SurfaceName;
  width: number;
  depth: number;
  eavesHeight: number;
  roofRise: number;
}

export function pickWall({ random }: Site, surface: SurfaceName): Wall {
  const tint =
    surface === 'render'
      ? random.pickItem(RENDER_COLOURS)
      : new Color().setScalar(random.getFloat(0.88, 1.03));
  return { surface, tint };
}

/** Walls, gables, a pitched roof and the front gutter. */
export function addShell(
  { batch, random }: Site,
  { wall, roof, width, depth, eavesHeight, roofRise }: Shell,
): void {
  const outline = [
    [0, 0],
    [depth, 0],
    [depth, eavesHeight],
    [depth / 2, eavesHeight + roofRise],
    [0, eavesHeight],
  ] as const;
  const body = new ExtrudeGeometry(new Shape(outline.map(([x, y]) => new Vector2(x, y))), {
    depth: width,
    bevelEnabled: false,
  });
  batch.addGeometry(wall.surface, body.rotateY(Math.PI / 2).translate(-width / 2, 0, 0), wall.tint);
  const pitch = Math.atan2(roofRise, depth / 2);
  const roofTint = new Color(random.getFloat(0.92, 1.1), random.getFloat(0.93, 1), 0.95);
  for (const slope of SIDES) {
    const plane = new BoxGeometry(width + 0.24, 0.1, Math.hypot(roofRise, depth / 2) + 0.4).rotateX(
      slope * pitch,
    );
    batch.addGeometry(
      roof,
      plane.translate(0, eavesHeight + roofRise / 2, -depth / 2 + slope * (depth / 4 + 0.15)),
      roofTint,
    );
  }
  batch.addBox('plain', [0, eavesHeight - 0.26, 0.26], [width, 0.11, 0.16], '#222224');
  batch.addBox('plain', [width / 2 - 0.12, 0, 0.06], [0.08, eavesHeight - 0.2, 0.08], '#222224');
}

/** `base` is the middle of the sill. `angle` turns the window from +z about the vertical. */
export function addGlazing(
  site: Site,
  base: Triple,
  width: number,
  height: number,
  angle = 0,
): void {
  const { batch, random } = site;
  const panel = createPanel(width, height, {
    index: random.getIndex(FACADE_VARIANT_COUNT),
    count: FACADE_VARIANT_COUNT,
  });
  const isLit = random.getBoolean(0.4) && site.weather.isDark;
  batch.addGeometry(isLit ? 'litWindows' : 'windows', panel.rotateY(angle).translate(...base));
}

/** Glazing with a projecting sill and lintel, which give relief at grazing angles. */
export function addWindow(
  site: Site,
  base: Triple,
  width: number,
  height: number,
  angle = 0,
): void {
  const [x, y, z] = base;
  addGlazing(
    site,
    [x + 0.02 * Math.sin(angle), y, z + 0.02 * Math.cos(angle)],
    width,
    height,
    angle,
  );
  const sill = new BoxGeometry(width + 0.2, 0.1, 0.24).translate(0, -0.05, 0);
  const lintel = new BoxGeometry(width + 0.3, 0.2, 0.1).translate(0, height + 0.1, 0);
  for (const part of [sill, lintel])
    site.batch.addGeometry('plain', part.rotateY(angle).translate(...base), DRESSED_STONE);
}

export function addGableWindows(site: Site, { width, depth }: Shell, sillHeights: number[]): void {
  for (const end of SIDES) {
    for (const y of sillHeights)
      addWindow(site, [(end * width) / 2, y, -depth * 0.4], 0.9, 1.25, (end * Math.PI) / 2);
  }
}

export function addDoor({ batch, random }: Site, x: number, height: number): void {
  const panel = createPanel(1, height, {
    index: random.getIndex(FACADE_VARIANT_COUNT),
    count: FACADE_VARIANT_COUNT,
  });
  batch.addGeometry('doors', panel.translate(x, 0.2, 0.02));
  batch.addBox('plain', [x, height + 0.2, 0.15], [1.4, 0.16, 0.5], DRESSED_STONE);
  for (const side of SIDES)
    batch.addBox('plain', [x + side * 0.57, 0, 0.04], [0.14, height + 0.2, 0.14], DRESSED_STONE);
}

export function addChimney(
  { batch, random }: Site,
  shell: Shell,
  x: number,
  potCount: number,
): void {
  const top = shell.eavesHeight + shell.roofRise + 0.9;
  const z = -shell.depth * 0.42;
  const depth = 0.3 + potCount * 0.32;
  batch.addBox(
    shell.wall.surface === 'render' ? 'redBrick' : shell.wall.surface,
    [x, top - 2.2, z],
    [0.6, 2.2, depth],
    '#dcdcdc',
  );
  batch.addBox('plain', [x, top - 0.1, z], [0.72, 0.12, depth + 0.12], '#6d655b');
  for (const pot of createRange(0, potCount)) {
    batch.addPost(
      [x, top, z + (pot - (potCount - 1) / 2) * 0.35],
      0.12,
      random.getFloat(0.35, 0.6),
      '#a8674a',
      0.09,
    );
  }
  if (random.getBoolean(0.5)) return;
  batch.addBox('plain', [x - 0.3, top - 0.3, z], [0.04, 1.7, 0.04], '#666');
  batch.addBox('plain', [x - 0.3, top + 1.25, z], [0.04, 0.04, 1], '#666');
}

/** A three-sided bay, one storey high, standing on `baseHeight`. */
export function addBayWindow(site: Site, shell: Shell, x: number, baseHeight = 0): void {
  const addTier = (
    surface: SurfaceName,
    y: number,
    height: number,
    radius: number,
    colour: ColorRepresentation,
    topRadius = radius,
  ) => {
    const tier = new CylinderGeometry(
      topRadius,
      radius,
      height,
      3,
      1,
      false,
      -Math.PI / 2,
      Math.PI,
    ).toNonIndexed();
    tier.computeVertexNormals();
    site.batch.addGeometry(
      surface,
      tier.scale(1, 1, 0.62).translate(x, baseHeight + y + height / 2, 0),
      colour,
    );
  };
  addTier(shell.wall.surface, 0, 0.9, 1.35, shell.wall.tint);
  addTier('plain', 0.9, 1.75, 1.35, DRESSED_STONE);
  addTier('plain', 2.65, 0.14, 1.47, DRESSED_STONE);
  addTier(shell.roof, 2.79, 0.45, 1.5, '#fff', 0.7);
  addGlazing(site, [x, baseHeight + 1.02, 0.735], 1.1, 1.5);
  for (const side of SIDES)
    addGlazing(site, [x + side * 1.022, baseHeight + 1.02, 0.372], 0.72, 1.5, side * 0.821);
}

export function addGardenWall(
  { batch }: Site,
  wall: Wall,
  x: number,
  z: number,
  length: number,
  height: number,
): void {
  batch.addBox(wall.surface, [x, 0, z], [length, height, 0.24], wall.tint);
  batch.addBox('plain', [x, height, z], [length, 0.06, 0.32], '#9b968a');
  for (const end of SIDES) {
    batch.addBox(
      wall.surface,
      [x + end * (length / 2 - 0.15), 0, z],
      [0.36, height + 0.3, 0.36],
      wall.tint,
    );
    batch.addBox(
      'plain',
      [x + end * (length / 2 - 0.15), height + 0.3, z],
      [0.44, 0.07, 0.44],
      '#aaa598',
    );
  }
}

export function addWheelieBin({ batch, random }: Site, x: number, z: number): void {
  const colour = random.pickItem(['#2c3032', '#28503a', '#28486a']);
  batch.addBox('plain', [x, 0.1, z], [0.52, 0.98, 0.6], colour);
  batch.addBox('plain', [x, 1.08, z], [0.58, 0.06, 0.68], colour);
}
