import { Random } from '../../script/random';

const LATTICE_SIZE = 256;
const latticeRandom = new Random('noise');
const lattice = Float32Array.from({ length: LATTICE_SIZE ** 2 }, () => latticeRandom.getFloat());

function getLatticeValue(column: number, row: number, period: number): number {
  const mask = Math.min(period, LATTICE_SIZE) - 1;
  return lattice[(column & mask) + (row & mask) * LATTICE_SIZE] ?? 0;
}

function sampleValueNoise(x: number, y: number, period: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const u = (x - column) ** 2 * (3 - 2 * (x - column));
  const v = (y - row) ** 2 * (3 - 2 * (y - row));
  const top =
    getLatticeValue(column, row, period) * (1 - u) + getLatticeValue(column + 1, row, period) * u;
  const bottom =
    getLatticeValue(column, row + 1, period) * (1 - u) +
    getLatticeValue(column + 1, row + 1, period) * u;
  return top * (1 - v) + bottom * v;
}

/** Fractal noise centred on 0.5. It tiles every `period` units, which must be a power of two. */
export function sampleNoise(x: number, y: number, octaveCount = 4, period = LATTICE_SIZE): number {
  let sum = 0.5;
  let weight = 0.5;
  for (let frequency = 1; frequency < 1 << octaveCount; frequency *= 2) {
    sum += weight * (sampleValueNoise(x * frequency, y * frequency, period * frequency) - 0.5);
    weight *= 0.55;
  }
  return sum;
}
