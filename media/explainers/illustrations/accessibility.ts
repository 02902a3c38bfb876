import {
  Circle,
  defineComponent,
  Ground,
  Group,
  Icon,
  Line,
  Rect,
  Seat,
  Shape,
  Stroke,
} from '../kit';

export const FLOOR_Y = 438;
export const KERB_Y = 474;
export const SILL_X = 560;
export const RAMP_LENGTH = 170;

/** The doorway in section, from the front, with the pavement on the right. `kneel` and `ramp` are 0 to 1. */
export function Doorway(kneel: number, ramp: number) {
  const floorY = 416 + 28 * kneel;
  return [
    Ground(),
    Rect(590, KERB_Y, 700, 110, 'steel', 6),
    [130, 450].map((x) => Rect(x, 420, 76, 78, 'ink', 14)),
    Group({ y: floorY }, [
      Rect(100, -390, 460, 416, 'tealBright', 30),
      Rect(122, -344, 416, 344, 'white', 12),
      Rect(520, -310, 42, 310, 'mint'),
      Rect(170, -316, 310, 130, 'mint', 12),
      Rect(210, -381, 240, 28, 'ink', 6),
      Stroke('M226 -367H434', 'amber', 10, [14, 6]),
      [150, 470].map((x) => Rect(x, 6, 44, 14, 'amberPale', 7)),
      Stroke('M100 -320H78v20', 'ink', 6),
      Rect(68, -304, 20, 50, 'ink', 6),
      Line(
        [
          [504, -300],
          [504, -110],
        ],
        'amber',
        9,
      ),
      Group(
        { x: SILL_X, y: 5, rotation: -180 + 190 * ramp },
        Line(
          [
            [0, 0],
            [RAMP_LENGTH, 0],
          ],
          'amber',
          11,
        ),
      ),
    ]),
  ];
}

export function WheelchairSpace() {
  return [
    Seat({ x: 200, y: FLOOR_Y, scale: 1.3 }),
    Rect(560, 430, 260, 12, 'blue'),
    Rect(800, 250, 26, 150, 'blue', 10),
    Line(
      [
        [830, 120],
        [830, 436],
      ],
      'amber',
      9,
    ),
    Rect(570, 132, 76, 76, 'blue', 12),
    Icon('mdiWheelchairAccessibility', 608, 170, 60, 'white'),
  ];
}

/** A rear-facing wheelchair user behind the backrest, seen from the front of the bus. */
export const WheelchairFromBehind = defineComponent(() => [
  [-44, 36].map((x) => Rect(x, -70, 8, 70, 'ink', 4)),
  Stroke('M-38 -36H38', 'muted', 6),
  Rect(-32, -120, 64, 70, 'plum', 20),
  Circle(0, -138, 17, 'brickDark'),
  Rect(-4, -40, 8, 40, 'steel'),
  Rect(-21, -112, 42, 80, 'blue', 10),
]);

export const Pushchair = defineComponent(() => [
  Stroke('M-50 -100L-30 -90L24 -12M-22 -12L10 -50', 'muted', 5),
  Shape('M-32 -96Q14 -110 14 -66H48Q44 -34 8 -34T-32 -96Z', 'red'),
  [-22, 26].map((x) => Circle(x, -11, 9, { fill: 'white', stroke: 'ink' })),
]);

export const AssistanceDog = defineComponent(({ x = 0 }) => [
  [-26, -18, 20, 28].map((legX, index) =>
    Line(
      [
        [legX, -34],
        [legX + (index % 2 ? 9 : -9) * Math.sin(x / 14), -4],
      ],
      'orange',
      8,
    ),
  ),
  Stroke('M-34 -48q-16 -2 -22 -20M26 -48L42 -66', 'orange', 9),
  Rect(-36, -56, 72, 30, 'orange', 15),
  Circle(42, -68, 14, 'orange'),
  Rect(44, -70, 24, 14, 'orange', 6),
  Rect(31, -76, 11, 22, 'brickDark', 6),
  Circle(67, -67, 3.5, 'ink'),
  Circle(48, -72, 2, 'ink'),
  Rect(8, -57, 14, 32, 'amber', 3),
  Stroke('M15 -54L-34 -100', 'ink', 4),
]);
