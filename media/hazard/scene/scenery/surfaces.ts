import type { Texture } from 'three';
import { RENDER_ORDER, SHADOW_LAYERS, type SurfaceOptions } from '../materials';
import {
  getDoorTexture,
  getLitWindowTexture,
  getShopTexture,
  getWindowTexture,
} from '../textures/facades';
import { getDistantTreeTexture, getHedgeTexture, getLeafTexture } from '../textures/foliage';
import {
  getGrassTexture,
  getMarkingTexture,
  getRoadWordTexture,
  getRuralRoadTexture,
  getTarmacTexture,
  getUrbanRoadTexture,
} from '../textures/ground';
import {
  getPavingTexture,
  getRedBrickTexture,
  getRenderTexture,
  getRoofTileTexture,
  getSlateTexture,
  getStockBrickTexture,
  getStoneTexture,
} from '../textures/masonry';
import { getSignTexture } from '../textures/signs';

export interface Surface extends SurfaceOptions {
  getMap?: () => Texture;
  /** Metres per texture repeat. Without it, the geometry's own UVs are used. */
  tileSize?: number;
  renderOrder?: number;
  shadowLayer?: number;
}

const SOLID = { shadowLayer: SHADOW_LAYERS.solid };
const PAVED = { renderOrder: RENDER_ORDER.ground, isPaved: true };
const CUTOUT = { renderOrder: RENDER_ORDER.cutout, isCutout: true };

const SURFACE_TABLE = {
  plain: SOLID,
  redBrick: { ...SOLID, getMap: getRedBrickTexture, tileSize: 3.6 },
  stockBrick: { ...SOLID, getMap: getStockBrickTexture, tileSize: 3.6 },
  stone: { ...SOLID, getMap: getStoneTexture, tileSize: 3.6 },
  render: { ...SOLID, getMap: getRenderTexture, tileSize: 4 },
  slate: { ...SOLID, getMap: getSlateTexture, tileSize: 2.6 },
  roofTile: { ...SOLID, getMap: getRoofTileTexture, tileSize: 2.6 },
  hedge: { ...SOLID, getMap: getHedgeTexture, tileSize: 2 },
  urbanRoad: { ...PAVED, getMap: getUrbanRoadTexture },
  ruralRoad: { ...PAVED, getMap: getRuralRoadTexture },
  tarmac: { ...PAVED, getMap: getTarmacTexture, tileSize: 5 },
  paving: { ...PAVED, getMap: getPavingTexture, tileSize: 3.6 },
  grass: { renderOrder: RENDER_ORDER.ground, getMap: getGrassTexture, tileSize: 7 },
  field: { renderOrder: RENDER_ORDER.terrain, getMap: getGrassTexture, tileSize: 16 },
  marking: { getMap: getMarkingTexture, tileSize: 1 },
  roadWords: { renderOrder: RENDER_ORDER.decal, getMap: getRoadWordTexture, isBlended: true },
  windows: { getMap: getWindowTexture },
  litWindows: { getMap: getLitWindowTexture, isIlluminated: true },
  doors: { getMap: getDoorTexture },
  shops: { getMap: getShopTexture, isIlluminated: true },
  signs: { ...CUTOUT, getMap: getSignTexture },
  leaves: { ...CUTOUT, getMap: getLeafTexture, shadowLayer: SHADOW_LAYERS.cutout },
  distantTrees: { ...CUTOUT, getMap: getDistantTreeTexture },
} satisfies Record<string, Surface>;

export type SurfaceName = keyof typeof SURFACE_TABLE;
export const SURFACES: Record<SurfaceName, Surface> = SURFACE_TABLE;
