import { BoxGeometry, MathUtils, Vector3, type BufferGeometry } from 'three';
import { sampleLinear } from '../../script/keyframes';
import type { Triple } from '../scenery/sceneryBatch';
import type { VehicleShape } from './vehicleShapes';

const SILL_HEIGHT = 0.2;
/** Fraction of the width lost per metre above the belt line. */
const TUMBLEHOME = { car: 0.4, van: 0.085, flatFronted: 0.025 };
const ROOF_SMOOTHING_OFFSETS = [-0.1, -0.05, 0, 0.05, 0.1];

function getRoofHeight(shape: VehicleShape, station: number): number {
  const sum = ROOF_SMOOTHING_OFFSETS.reduce(
    (total, offset) => total + sampleLinear(shape.roofProfile, station + offset),
    0,
  );
  return sum / ROOF_SMOOTHING_OFFSETS.length;
}

/** Maps a point of the cube [-1, 1]³ (across, up, along) onto the body. */
function deformPoint(shape: VehicleShape, [across, up, along]: Triple): Vector3 {
  const station = ((along + 1) / 2) * shape.length;
  const isSquareEnd = shape.style === 'flatFronted' || (shape.style === 'van' && along > 0);
  const endRounding = Math.abs(along) ** 7 * (isSquareEnd ? 0.25 : 1);
  const crown = MathUtils.smoothstep(up, 0.3, 1) * (0.04 * across ** 2 + 0.055 * across ** 8);
  const y = MathUtils.lerp(SILL_HEIGHT, getRoofHeight(shape, station), (up + 1) / 2) - crown;
  const narrowing =
    0.12 * endRounding +
    Math.max(0, y - shape.beltHeight) * TUMBLEHOME[shape.style] +
    0.1 * Math.max(0, 0.62 - y) +
    0.05 * Math.max(0, up) ** 8;
  const cornerSetback =
    Math.sign(along) * endRounding * (0.12 * across ** 2 + 0.12 * across ** 6 + 0.07 * up ** 4);
  const windscreenCurve = along < 0 ? 0.1 * across ** 2 * MathUtils.smoothstep(y, 0.9, 1.1) : 0;
  return new Vector3(
    ((across * shape.width) / 2) * (1 - narrowing),
    y,
    station - shape.length / 2 - cornerSetback + windscreenCurve,
  );
}

/** Averages the normals of coincident vertices, which hides the cube's edges. */
function weldNormals(geometry: BufferGeometry): void {
  const [position, normal] = [geometry.getAttribute('position'), geometry.getAttribute('normal')];
  const sums = new Map<string, Vector3>();
  const vertexSums = Array.from({ length: position.count }, (_, vertex) => {
    const key = new Vector3()
      .fromBufferAttribute(position, vertex)
      .multiplyScalar(500)
      .round()
      .toArray()
      .join();
    const sum = sums.get(key) ?? new Vector3();
    sums.set(key, sum);
    return sum.add(new Vector3().fromBufferAttribute(normal, vertex));
  });
  vertexSums.forEach((sum, vertex) =>
    normal.setXYZ(vertex, ...(sum.normalize().toArray() as [number, number, number])),
  );
}

/**
 * A subdivided cube deformed to the shape's profile. UVs address the livery atlas: the side in the
 * upper half; the top, front and rear from left to right in the lower half.
 */
export function createBodyGeometry(shape: VehicleShape, segmentCounts: Triple): BufferGeometry {
  const geometry = new BoxGeometry(2, 2, 2, ...segmentCounts);
  const [position, normal, uv] = [
    geometry.getAttribute('position'),
    geometry.getAttribute('normal'),
    geometry.getAttribute('uv'),
  ];
  // Concentrates vertices at the edges, where the curvature is.
  const bias = (value: number) => (Math.sin((value * Math.PI) / 2) + value) / 2;
  for (let vertex = 0; vertex < position.count; vertex++) {
    const [across, along] = [bias(position.getX(vertex)), position.getZ(vertex)];
    const { x, y, z } = deformPoint(shape, [across, bias(position.getY(vertex)), along]);
    const [lengthRatio, heightRatio] = [(along + 1) / 2, (y / shape.height) * 0.99];
    position.setXYZ(vertex, x, y, z);
    if (normal.getX(vertex)) uv.setXY(vertex, 0.004 + lengthRatio * 0.992, 0.5 + heightRatio / 2);
    else if (normal.getY(vertex) > 0)
      uv.setXY(vertex, 0.003 + lengthRatio * 0.494, 0.25 + across * 0.243);
    else if (normal.getY(vertex) < 0) uv.setXY(vertex, 0.5, 0.51);
    else uv.setXY(vertex, 0.75 + along * (0.125 + across * 0.122), heightRatio / 2);
  }
  geometry.computeVertexNormals();
  weldNormals(geometry);
  return geometry;
}

/** The body turned inside out: the cabin lining that is seen through the glass. */
export function createLiningGeometry(shape: VehicleShape): BufferGeometry {
  const geometry = createBodyGeometry(shape, [2, 3, 12]).scale(0.98, 0.985, 0.985);
  return geometry.setIndex([...(geometry.getIndex()?.array ?? [])].reverse());
}
