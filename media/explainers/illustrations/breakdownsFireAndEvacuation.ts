import {
  BusAbove,
  Circle,
  defineComponent,
  Group,
  Icon,
  Rect,
  Repeat,
  Shape,
  Stroke,
} from '../kit';

/** One carriageway from above: verge and barrier at the top, then the hard shoulder and two lanes. */
export function Motorway(hasHardShoulder = true) {
  return [
    Rect(0, 0, 1280, 576, 'grass'),
    Rect(0, 210, 1280, 366, 'road'),
    Stroke('M0 160H1280', 'muted', 20, [10, 70]),
    Stroke('M0 166H1280', 'steel', 10),
    Stroke('M0 334H1280', 'white', 6, hasHardShoulder ? undefined : [50, 70]),
    Stroke('M0 456H1280', 'white', 6, [50, 70]),
  ];
}

export const StoppedBus = defineComponent<{ isLit: boolean }>(({ isLit }) => [
  BusAbove({}),
  isLit && [-118, 118].map((x) => [-23, 23].map((y) => Circle(x, y, 8, 'amber'))),
]);

export const Fire = defineComponent<{ seconds: number }>(({ seconds }) => [
  Repeat(4, (index) => {
    const age = (seconds / 3 + index / 4) % 1;
    return Group(
      { opacity: Math.sin(Math.PI * age) * 0.7 },
      Circle(age * 50, -50 - age * 190, 22 + age * 34, 'steel'),
    );
  }),
  Icon('mdiFire', 0, -20, 130 + 8 * Math.sin(seconds * 7), 'red'),
  Icon('mdiFire', 0, -2, 70, 'amber'),
]);

export const WarningTriangle = defineComponent(() => [
  Stroke('M-40 0L-24 -14H24L40 0', 'ink', 5),
  Shape('M0 -84L40 -16H-40Z', { stroke: 'red', lineWidth: 13 }),
]);
