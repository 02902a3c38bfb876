import { MathUtils } from 'three';

/** `[input, value]` pairs in ascending order of input. The input is usually time in seconds. */
export type Keyframes = readonly (readonly [input: number, value: number])[];

/** Returns the element at `index`, clamped to the array's bounds. */
export function getClampedItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[MathUtils.clamp(index, 0, items.length - 1)];
  if (item === undefined) throw new Error(`Cannot read index ${index} of an empty array.`);
  return item;
}

function sampleSegment(keyframes: Keyframes, input: number, ease: (ratio: number) => number) {
  const index = keyframes.findLastIndex(([keyInput]) => keyInput <= input);
  const [startInput, startValue] = getClampedItem(keyframes, index);
  const [endInput, endValue] = getClampedItem(keyframes, index + 1);
  if (endInput === startInput) return endValue;
  return MathUtils.lerp(startValue, endValue, ease((input - startInput) / (endInput - startInput)));
}

/** Eases between keyframes and holds the end values. Absent keyframes evaluate to 0. */
export function sampleEased(keyframes: Keyframes | undefined, input: number): number {
  if (!keyframes) return 0;
  return sampleSegment(keyframes, input, (ratio) => MathUtils.smoothstep(ratio, 0, 1));
}

/** Interpolates linearly between keyframes and holds the end values. */
export function sampleLinear(keyframes: Keyframes, input: number): number {
  return sampleSegment(keyframes, input, (ratio) => ratio);
}

function getSegmentSlope(keyframes: Keyframes, index: number): number {
  const startIndex = MathUtils.clamp(index, 0, keyframes.length - 2);
  const [startInput, startValue] = getClampedItem(keyframes, startIndex);
  const [endInput, endValue] = getClampedItem(keyframes, startIndex + 1);
  return (endValue - startValue) / (endInput - startInput);
}

/** Interpolates linearly and extrapolates the first and last segments. */
export function sampleExtrapolated(keyframes: Keyframes, input: number): number {
  const index = keyframes.findLastIndex(([keyInput]) => keyInput <= input);
  const [startInput, startValue] = getClampedItem(keyframes, index);
  return startValue + getSegmentSlope(keyframes, index) * (input - startInput);
}

/** Monotone cubic interpolation of non-decreasing values, extrapolated linearly at both ends. */
export function sampleMonotone(keyframes: Keyframes, input: number): number {
  const index = keyframes.findLastIndex(([keyInput]) => keyInput <= input);
  if (index < 0 || index === keyframes.length - 1) return sampleExtrapolated(keyframes, input);
  const getTangent = (keyIndex: number) => {
    const before = getSegmentSlope(keyframes, keyIndex - 1);
    const after = getSegmentSlope(keyframes, keyIndex);
    return before * after > 0 ? (2 * before * after) / (before + after) : 0;
  };
  const [startInput, startValue] = getClampedItem(keyframes, index);
  const [endInput, endValue] = getClampedItem(keyframes, index + 1);
  const span = endInput - startInput;
  const ratio = (input - startInput) / span;
  const tangentTerm = (1 - ratio) * getTangent(index) - ratio * getTangent(index + 1);
  return (
    MathUtils.lerp(startValue, endValue, MathUtils.smoothstep(ratio, 0, 1)) +
    span * ratio * (1 - ratio) * tangentTerm
  );
}

/** `start`, `start + step`, ... up to but excluding `end`. */
export function createRange(start: number, end: number, step = 1): number[] {
  const length = Math.max(0, Math.ceil((end - start) / step - 1e-9));
  return Array.from({ length }, (_, index) => start + index * step);
}
