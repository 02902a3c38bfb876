import { defineComponent, Group, type Children } from '../engine/nodes';
import { Circle, Icon, Line, Rect, Repeat, Shape, Stroke, Text } from './shapes';

/** The y coordinate of the road surface in side views. */
export const GROUND_Y = 500;

export const Tree = defineComponent(() => [
  Rect(-5, -70, 10, 70, 'steel'),
  Circle(0, -108, 44, 'leaf'),
  Circle(-28, -80, 28, 'leaf'),
  Circle(28, -82, 30, 'leaf'),
]);

export const Ground = () => [
  Rect(0, GROUND_Y - 6, 1280, 90, 'border'),
  Rect(0, GROUND_Y - 6, 1280, 6, 'steel'),
];

export const Town = () => [
  Shape(
    'M0 500V330h110v-50h120v90h70l60 -50l60 50h60V300h130v60h90V250h110v110h60l55 -44l55 44h60V290h130v60h110V500Z',
    'skyline',
  ),
  Ground(),
];

export const Countryside = () => [
  Shape('M0 500V400Q200 290 440 400T880 390T1280 370V500Z', 'skyline'),
  Tree({ x: 70, y: 496 }),
  Tree({ x: 1215, y: 496, scale: 0.85 }),
  Ground(),
];

export const BusStop = defineComponent(() => [
  Rect(-4, -250, 8, 250, 'muted', 3),
  Rect(-34, -262, 68, 72, { fill: 'white', stroke: 'teal', lineWidth: 5 }, 10),
  Icon('mdiBus', 0, -226, 48, 'teal'),
]);

/** A two-way road across the stage, from above. `y` is its centre line. */
export const RoadAbove = defineComponent<{ laneWidth?: number }>(({ laneWidth = 110 }) => [
  Rect(0, -laneWidth - 64, 1280, laneWidth * 2 + 128, 'border'),
  Rect(0, -laneWidth - 6, 1280, laneWidth * 2 + 12, 'steel'),
  Rect(0, -laneWidth, 1280, laneWidth * 2, 'road'),
  Stroke('M0 0H1280', 'white', 5, [54, 38]),
]);

export const Building = defineComponent<{ name: string }>(({ name }) => [
  Rect(-130, -230, 260, 230, { fill: 'white', stroke: 'steel' }, 6),
  Rect(-144, -262, 288, 68, 'navy', 10),
  Text(name, 0, -228, { color: 'white' }),
  Repeat(3, (index) => Rect(-104 + index * 76, -168, 56, 50, 'bluePale', 5)),
  [-104, 48].map((x) => Rect(x, -92, 56, 50, 'bluePale', 5)),
  Rect(-28, -92, 56, 92, 'navy', 5),
]);

/** A checkpoint whose barrier extends to the left of the booth. `opening` is 0 to 1. */
export const BorderPost = defineComponent<{ opening?: number }>(({ opening = 0 }) => [
  Rect(0, -190, 130, 190, { fill: 'white', stroke: 'steel' }, 6),
  Rect(-14, -214, 158, 32, 'navy', 8),
  Rect(18, -160, 94, 74, 'bluePale', 6),
  Icon('mdiPassport', 65, -123, 56, 'navy'),
  Rect(-34, -90, 26, 90, 'muted', 5),
  Group({ x: -21, y: -76, rotation: 85 * opening }, [
    Line(
      [
        [0, 0],
        [-150, 0],
      ],
      'red',
      14,
    ),
    Stroke('M-20 0H-150', 'white', 10, [22, 22]),
  ]),
]);

export const Ferry = defineComponent(() => [
  Rect(20, -150, 40, 50, 'red', 4),
  Rect(-116, -112, 226, 40, { fill: 'white', stroke: 'steel', lineWidth: 3 }, 8),
  Rect(-130, -78, 250, 44, { fill: 'white', stroke: 'steel', lineWidth: 3 }, 8),
  Repeat(7, (index) => Rect(-112 + index * 32, -66, 20, 14, 'sky', 3)),
  Shape('M-160 -40H180L140 14H-150Z', 'navy'),
]);

/** A vehicle cut open along its length, facing right. Its floor is at y = 440. */
export function BusInterior(contents: Children) {
  return [
    Ground(),
    [330, 930].map((x) => Circle(x, 456, 46, 'ink')),
    Rect(80, 96, 1120, 372, 'tealBright', 40),
    Rect(98, 116, 1084, 324, 'white', 24),
    Repeat(5, (index) => Rect(124 + index * 210, 150, 192, 130, 'mint', 14)),
    contents,
  ];
}

export const Handrail = (x: number) =>
  Line(
    [
      [x, 120],
      [x, 436],
    ],
    'amber',
    9,
  );

/** The driver's wheel and dashboard, for `POSES.driving` at the same origin. */
export const DrivingControls = defineComponent(() => [
  Shape('M84 0V-70L72 -92H112V0Z', 'muted'),
  Line(
    [
      [80, -74],
      [58, -86],
    ],
    'ink',
    6,
  ),
  Line(
    [
      [44, -76],
      [64, -102],
    ],
    'ink',
    7,
  ),
]);

export const Suitcase = defineComponent(() => [
  Rect(-10, -66, 20, 16, { stroke: 'ink' }, 4),
  Rect(-22, -56, 44, 56, 'brick', 7),
  Stroke('M-9 -48v40M9 -48v40', 'brickDark', 3),
]);

export const Cone = defineComponent(() => [
  Rect(-13, -13, 26, 26, 'orange', 5),
  Circle(0, 0, 9, 'white'),
  Circle(0, 0, 5, 'orange'),
]);
