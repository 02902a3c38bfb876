import {
  BoxGeometry,
  Color,
  CylinderGeometry,
  Float32BufferAttribute,
  Group,
  LatheGeometry,
  Mesh,
  Quaternion,
  SphereGeometry,
  SplineCurve,
  Vector2,
  Vector3,
  type BufferGeometry,
  type ColorRepresentation,
  type Material,
  type Object3D,
} from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import type { Actor } from '../../script/actors';
import type { Random } from '../../script/random';
import type { MaterialFactory } from '../materials';
import type { Triple } from '../scenery/sceneryBatch';

// Models face -z, with +x on their right and the ground at y = 0.

export type Part = readonly [geometry: BufferGeometry, colour: ColorRepresentation];

export interface ModelContext {
  actor: Actor;
  random: Random;
  materials: MaterialFactory;
  /** Untextured, coloured per vertex. */
  plainMaterial: Material;
}

export interface AnimationState {
  time: number;
  odometer: number;
  speed: number;
  acceleration: number;
  /** Metres from the camera. */
  range: number;
}

export interface Model {
  root: Group;
  animate(state: AnimationState): void;
}

export const RUBBER = '#1c1c1e';

function mergeParts(parts: readonly Part[]): BufferGeometry {
  return mergeGeometries(
    parts.map(([geometry, colour]) => {
      const rgb = new Color(colour).toArray();
      const colours = Array.from(
        { length: geometry.getAttribute('position').count },
        () => rgb,
      ).flat();
      return geometry.setAttribute('color', new Float32BufferAttribute(colours, 3));
    }),
  );
}

/** Adds `parts` to `parent` as one shadow-casting mesh. */
export function addParts(parent: Object3D, material: Material, parts: readonly Part[]): Mesh {
  const mesh = new Mesh(mergeParts(parts), material);
  mesh.castShadow = true;
  parent.add(mesh);
  return mesh;
}

export function addJoint(parent: Object3D, position: Triple): Group {
  const joint = new Group();
  joint.position.set(...position);
  parent.add(joint);
  return joint;
}

export function createBox(size: Triple, centre: Triple): BufferGeometry {
  return new BoxGeometry(...size).translate(...centre);
}

export function createEllipsoid(radii: Triple, centre: Triple = [0, 0, 0]): BufferGeometry {
  const isSmall = Math.max(...radii) < 0.07;
  return new SphereGeometry(1, isSmall ? 5 : 10, isSmall ? 4 : 7)
    .scale(...radii)
    .translate(...centre);
}

export function createTube(
  start: Triple,
  end: Triple,
  radius: number,
  endRadius = radius,
): BufferGeometry {
  const axis = new Vector3(...end).sub(new Vector3(...start));
  return new CylinderGeometry(endRadius, radius, axis.length(), radius > 0.08 ? 10 : 6)
    .translate(0, axis.length() / 2, 0)
    .applyQuaternion(new Quaternion().setFromUnitVectors(new Vector3(0, 1, 0), axis.normalize()))
    .translate(...start);
}

/** A smooth solid of revolution through `[radius, y]` points, listed from the bottom up. */
export function createLathe(points: readonly (readonly [number, number])[]): BufferGeometry {
  const curve = new SplineCurve(points.map((point) => new Vector2(...point)));
  return new LatheGeometry(curve.getPoints(points.length + 3), 9);
}

/** A rounded limb that hangs from the origin. `radii` are at the top, middle and bottom. */
export function createLimb(length: number, [top, middle, bottom]: Triple): BufferGeometry {
  return createLathe([
    [0, -length - bottom * 0.7],
    [bottom, -length],
    [middle, -length * 0.4],
    [top, 0],
    [0, top * 0.8],
  ]);
}
