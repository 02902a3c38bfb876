import {
  BoxGeometry,
  Color,
  CylinderGeometry,
  Float32BufferAttribute,
  Matrix4,
  Mesh,
  PlaneGeometry,
  Triangle,
  Vector3,
  type BufferGeometry,
  type ColorRepresentation,
  type Material,
} from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import { createRange } from '../../script/keyframes';
import type { MaterialFactory } from '../materials';
import { SURFACES, type SurfaceName } from './surfaces';

export type Triple = readonly [x: number, y: number, z: number];

/** A column of a texture atlas, optionally cropped to a vertical range of it. */
export interface AtlasCell {
  index: number;
  count: number;
  bottom?: number;
  top?: number;
}

const CHUNK_SIZE = 48;

/** An upright quad facing +z, with its origin at the middle of its lower edge. */
export function createPanel(width: number, height: number, cell: AtlasCell): BufferGeometry {
  const { index, count, bottom = 0, top = 1 } = cell;
  const geometry = new PlaneGeometry(width, height).translate(0, height / 2, 0);
  const uv = geometry.getAttribute('uv');
  for (let vertex = 0; vertex < uv.count; vertex++) {
    uv.setXY(vertex, (index + uv.getX(vertex)) / count, uv.getY(vertex) ? top : bottom);
  }
  return geometry;
}

/** Projects the texture along each vertex's dominant normal axis. */
function projectUvs(geometry: BufferGeometry, tileSize: number, shift: number): void {
  const [position, normal, uv] = [
    geometry.getAttribute('position'),
    geometry.getAttribute('normal'),
    geometry.getAttribute('uv'),
  ];
  for (let vertex = 0; vertex < position.count; vertex++) {
    const isLevel = Math.abs(normal.getY(vertex)) > 0.95;
    const isFacingX = !isLevel && Math.abs(normal.getX(vertex)) > Math.abs(normal.getZ(vertex));
    const u = isFacingX ? position.getZ(vertex) : position.getX(vertex);
    const v = isLevel ? position.getZ(vertex) : position.getY(vertex);
    uv.setXY(vertex, (u + shift) / tileSize, v / tileSize);
  }
}

/** Baked ambient occlusion: undersides and the bases of walls are darker. */
function getOcclusion(height: number, normalY: number): number {
  if (normalY < -0.5) return 0.72;
  return normalY > 0.5 ? 1 : 0.76 + 0.24 * Math.min(1, height / 1.3);
}

/** Drops the triangles that face away from every viewpoint, and their vertices. */
function removeBackFaces(geometry: BufferGeometry, viewpoints: Vector3[]): BufferGeometry {
  const position = geometry.getAttribute('position');
  const indices = geometry.getIndex()?.array ?? [];
  const [triangle, normal] = [new Triangle(), new Vector3()];
  const vertexMap = new Map<number, number>();
  const keptIndices: number[] = [];
  for (let start = 0; start < indices.length; start += 3) {
    const corners = [
      indices[start] ?? 0,
      indices[start + 1] ?? 0,
      indices[start + 2] ?? 0,
    ] as const;
    triangle.setFromAttributeAndIndices(position, ...corners).getNormal(normal);
    const planeDistance = normal.dot(triangle.a);
    if (!viewpoints.some((viewpoint) => normal.dot(viewpoint) > planeDistance)) continue;
    for (const corner of corners) {
      const index = vertexMap.get(corner) ?? vertexMap.size;
      vertexMap.set(corner, index);
      keptIndices.push(index);
    }
  }
  const result = geometry.clone().setIndex(keptIndices);
  for (const [name, attribute] of Object.entries(geometry.attributes)) {
    const components = createRange(0, attribute.itemSize);
    const values = [...vertexMap.keys()].flatMap((vertex) =>
      components.map((component) => attribute.getComponent(vertex, component)),
    );
    result.setAttribute(name, new Float32BufferAttribute(values, attribute.itemSize));
  }
  return result;
}

/** Collects static geometry and merges it into one mesh per surface and map chunk. */
export class SceneryBatch {
  /** Applied to the geometry passed to every method except `addWorldGeometry`. */
  transform = new Matrix4();
  private readonly chunks = new Map<
    string,
    { surfaceName: SurfaceName; parts: BufferGeometry[] }
  >();

  /** Adds geometry that already has world positions and final UVs. */
  addWorldGeometry(
    surfaceName: SurfaceName,
    geometry: BufferGeometry,
    colour: ColorRepresentation = '#fff',
  ): void {
    const [position, normal] = [geometry.getAttribute('position'), geometry.getAttribute('normal')];
    const { r, g, b } = new Color(colour);
    const colours = new Float32BufferAttribute(position.count * 3, 3);
    for (let vertex = 0; vertex < position.count; vertex++) {
      const gain = getOcclusion(position.getY(vertex), normal.getY(vertex));
      colours.setXYZ(vertex, r * gain, g * gain, b * gain);
    }
    geometry.setAttribute('color', colours);
    if (!geometry.index) geometry.setIndex(createRange(0, position.count));
    const key = [
      surfaceName,
      Math.round(position.getX(0) / (3 * CHUNK_SIZE)),
      Math.floor(position.getZ(0) / CHUNK_SIZE),
    ].join();
    const chunk = this.chunks.get(key) ?? { surfaceName, parts: [] };
    chunk.parts.push(geometry);
    this.chunks.set(key, chunk);
  }

  addGeometry(
    surfaceName: SurfaceName,
    geometry: BufferGeometry,
    colour?: ColorRepresentation,
  ): void {
    const { tileSize } = SURFACES[surfaceName];
    if (tileSize) projectUvs(geometry, tileSize, this.transform.elements[14] % tileSize);
    this.addWorldGeometry(surfaceName, geometry.applyMatrix4(this.transform), colour);
  }

  /** `base` is the centre of the box's bottom face. */
  addBox(surfaceName: SurfaceName, base: Triple, size: Triple, colour?: ColorRepresentation): void {
    this.addGeometry(
      surfaceName,
      new BoxGeometry(...size).translate(0, size[1] / 2, 0).translate(...base),
      colour,
    );
  }

  addPost(
    base: Triple,
    radius: number,
    height: number,
    colour: ColorRepresentation,
    topRadius = radius,
  ): void {
    const geometry = new CylinderGeometry(topRadius, radius, height, radius > 0.2 ? 10 : 6);
    this.addGeometry('plain', geometry.translate(0, height / 2, 0).translate(...base), colour);
  }

  /** Returns meshes for the camera (layer 0) and, in sunshine, complete copies for the shadow pass. */
  createMeshes(materials: MaterialFactory, viewpoints: Vector3[]): Mesh[] {
    const materialCache = new Map<SurfaceName, Material>();
    return [...this.chunks.values()].flatMap(({ surfaceName, parts }) => {
      const surface = SURFACES[surfaceName];
      const material =
        materialCache.get(surfaceName) ??
        materials.createSurface({ ...surface, map: surface.getMap?.() });
      materialCache.set(surfaceName, material);
      const geometry = mergeGeometries(parts);
      const mesh = new Mesh(
        surface.isCutout ? geometry : removeBackFaces(geometry, viewpoints),
        material,
      );
      mesh.renderOrder = surface.renderOrder ?? 0;
      mesh.matrixAutoUpdate = false;
      if (!surface.shadowLayer || !materials.weather.hasShadows) return [mesh];
      const shadowCaster = new Mesh(geometry, material);
      shadowCaster.layers.set(surface.shadowLayer);
      return [mesh, shadowCaster];
    });
  }
}
