import { defineComponent, Group } from '../engine/nodes';
import type { Color } from '../engine/palette';
import { Circle, getPolarPoint, getRectPath, Line, Rect, Repeat, Shape, Stroke } from './shapes';

/** Radius 100. */
export const Wheel = defineComponent(() => [
  Circle(0, 0, 100, 'ink'),
  Circle(0, 0, 60, 'border'),
  Circle(0, 0, 22, 'steel'),
  Repeat(8, (index) => Circle(...getPolarPoint(41, index * 45), 7, 'muted')),
]);

function Axles(positions: number[], travel: number) {
  const rotation = (travel / 27) * (180 / Math.PI);
  return positions.map((x) => [
    Shape(`M${x - 34} -15v-12a34 34 0 0 1 68 0v12Z`, 'ink'),
    Wheel({ x, y: -27, scale: 0.27, rotation }),
  ]);
}

function DestinationDisplay(x: number, y: number, width: number) {
  return [
    Rect(x, y, width, 15, 'ink', 4),
    Stroke(`M${x + 8} ${y + 7.5}h${width - 16}`, 'amber', 5, [7, 3]),
  ];
}

function Door(x: number, top: number, opening: number) {
  const leafWidth = 27 - 20 * opening;
  return [
    Rect(x - 3, top - 3, 62, -top - 13, 'ink', 6),
    [x, x + 56 - leafWidth].map((leafX) => Rect(leafX, top, leafWidth, -top - 20, 'glass', 4)),
  ];
}

function Lamps(hasHazardLights = false) {
  return [
    Rect(-261, -50, 10, 13, 'amberPale', 4),
    Rect(253, -72, 8, 24, 'red', 3),
    hasHazardLights &&
      [-258, 258].map((x) => [
        Group({ opacity: 0.4 }, Circle(x, -60, 24, 'amber')),
        Circle(x, -60, 11, 'amber'),
      ]),
  ];
}

interface SideViewProps {
  /** 0 is closed and 1 is open. */
  doorOpening?: number;
  hasHazardLights?: boolean;
}

/**
 * 520 long and 222 high (140 as a single-decker), with its origin on the road. It faces left and
 * shows its nearside; mirrored, it shows its offside, which has no door.
 */
export const BusSide = defineComponent<SideViewProps & { isSingleDeck?: boolean; kneel?: number }>(
  ({ x = 0, scale = 1, isMirrored, isSingleDeck, doorOpening = 0, hasHazardLights, kneel = 0 }) => {
    const top = isSingleDeck ? -140 : -222;
    const body = getRectPath(-260, top, 520, -top - 14, isSingleDeck ? 16 : 24);
    return [
      Rect(-268, -4, 536, 9, 'shadow', 5),
      Group({ y: kneel }, [
        Group({ clip: body }, [
          Shape(body, 'tealBright'),
          Rect(-260, -54, 520, 44, 'teal'),
          Rect(-260, -114, 14, 54, 'glass', 3),
          Repeat(5, (index) => Rect(-166 + index * 80, -112, 72, 46, 'glass', 7)),
          !isSingleDeck && [
            Rect(-270, -202, 96, 48, 'glass', 7),
            Repeat(5, (index) => Rect(-166 + index * 80, -202, 72, 48, 'glass', 7)),
          ],
        ]),
        Stroke(body, 'teal', 4),
        DestinationDisplay(-166, isSingleDeck ? -133 : -140, 112),
        isMirrored ? Rect(-238, -112, 62, 46, 'glass', 7) : Door(-236, -110, doorOpening),
        Stroke('M-258 -118h-14v8', 'ink', 3),
        Rect(-277, -112, 9, 22, 'ink', 3),
        Lamps(hasHazardLights),
      ]),
      Axles([-132, 140], (isMirrored ? -x : x) / scale),
    ];
  },
);

/** 520 long and 170 high, with the same origin and orientation as `BusSide`. */
export const CoachSide = defineComponent<SideViewProps & { lockerOpening?: number }>(
  ({ x = 0, scale = 1, isMirrored, doorOpening = 0, lockerOpening = 0, hasHazardLights }) => {
    const body =
      'M-260 -26V-90Q-256 -170 -214 -170H240Q260 -170 260 -150V-26Q260 -14 248 -14H-248Q-260 -14 -260 -26Z';
    return [
      Rect(-268, -4, 536, 9, 'shadow', 5),
      Rect(-40, -178, 150, 14, 'steel', 6),
      Group({ clip: body }, [
        Shape(body, 'white'),
        Shape('M-260 -40H60Q180 -40 260 -100V0H-260Z', 'tealBright'),
        Stroke('M-170 -82H90Q170 -82 236 -106', 'amber', 6),
        Shape('M-270 -154H236Q244 -154 244 -146V-124Q200 -100 150 -100H-170L-270 -66Z', 'tealDark'),
        Repeat(5, (index) => Rect(-166 + index * 76, -148, 68, index === 4 ? 34 : 42, 'glass', 6)),
      ]),
      Stroke(body, 'tealDark', 3),
      isMirrored ? Shape('M-238 -148h62v42l-72 24Z', 'glass') : Door(-240, -128, doorOpening),
      Repeat(2, (index) => [
        Rect(-86 + index * 92, -72, 86, 50, 'ink', 4),
        Rect(
          -86 + index * 92,
          -72 - 14 * lockerOpening,
          86,
          50 - 38 * lockerOpening,
          { fill: 'mint', stroke: 'tealDark', lineWidth: 2 },
          4,
        ),
        lockerOpening === 0 && Rect(-53 + index * 92, -35, 20, 5, 'muted', 2),
      ]),
      Stroke('M-240 -156Q-280 -156 -280 -132', 'ink', 5),
      Rect(-285, -136, 10, 26, 'ink', 4),
      Lamps(hasHazardLights),
      Axles([-132, 144], (isMirrored ? -x : x) / scale),
    ];
  },
);

/** 128 wide and 222 high, with its origin on the road. The driver is on the viewer's left. */
export const BusFront = defineComponent<{ hasHeadlights?: boolean; wiperAngle?: number }>(
  ({ hasHeadlights, wiperAngle = 70 }) => [
    Rect(-72, -3, 144, 7, 'shadow', 4),
    [-58, 38].map((x) => Rect(x, -24, 20, 24, 'ink', 5)),
    Rect(-64, -222, 128, 210, 'tealBright', 16),
    Rect(-64, -52, 128, 40, 'teal', 9),
    Rect(-55, -206, 110, 50, 'glass', 9),
    DestinationDisplay(-46, -144, 92),
    Rect(-56, -118, 112, 60, 'glass', 8),
    Circle(-27, -90, 9, 'skinMedium'),
    Shape('M-43 -58v-8q0 -14 16 -14t16 14v8Z', 'navy'),
    [-34, 14].map((x) =>
      Group(
        { x, y: -59, rotation: wiperAngle },
        Line(
          [
            [0, 0],
            [0, -36],
          ],
          'ink',
          2,
        ),
      ),
    ),
    [-1, 1].map((side) => [
      Stroke(`M${side * 64} -122h${side * 11}v8`, 'ink', 3),
      Rect(side * 75 - 5, -116, 10, 22, 'ink', 3),
      hasHeadlights && Circle(side * 44, -37, 13, 'amber'),
      Circle(side * 44, -37, 8, 'amberPale'),
    ]),
    Rect(-17, -28, 34, 9, 'white', 2),
  ],
);

/** 240 long and 52 wide, centred and heading right. The rear axle is at x = -55. */
export const BusAbove = defineComponent(() => [
  Rect(-118, -22, 242, 53, 'shadow', 10),
  [-1, 1].map((side) => Stroke(`M112 ${side * 24}l7 ${side * 9}`, 'ink', 5)),
  Rect(-120, -26, 240, 52, 'tealBright', 10),
  Shape('M103 -22h8q7 22 0 44h-8Z', 'glass'),
  Rect(-112, -20, 208, 40, 'mint', 6),
  Rect(-30, -14, 56, 28, 'glass', 5),
  [-88, 56].map((x) => Rect(x, -9, 20, 18, { stroke: 'steel', lineWidth: 2 }, 3)),
]);

/** 88 long and 38 wide, centred and heading right. */
export const CarAbove = defineComponent<{ color?: Color }>(({ color = 'blue' }) => [
  Rect(-42, -16, 90, 39, 'shadow', 13),
  Rect(-44, -19, 88, 38, color, 13),
  Rect(-32, -15, 54, 30, 'glass', 9),
  Rect(-23, -15, 31, 30, color, 4),
]);

/** 220 long, facing left, with its origin on the road. */
export const CarSide = defineComponent<{ color?: Color }>(({ color = 'blue' }) => [
  Rect(-114, -3, 228, 7, 'shadow', 4),
  Shape(
    'M-110 -22v-14q0 -12 16 -15l38 -6l30 -26h84q14 0 24 16l22 20q6 6 6 25q0 8 -8 8h-204q-8 0 -8 -8Z',
    color,
  ),
  Shape('M-44 -56l22 -20h36v20ZM22 -76h34q10 0 22 20h-56Z', 'glass'),
  [-66, 66].map((x) => Wheel({ x, y: -19, scale: 0.19 })),
]);

/** Centred and heading right. */
export const CyclistAbove = defineComponent(() => [
  Line(
    [
      [-22, 0],
      [22, 0],
    ],
    'ink',
    4,
  ),
  Stroke('M-1 -7L12 -9V9L-1 7', 'ink', 3),
  Rect(-11, -9, 15, 18, 'amber', 7),
  Circle(2, 0, 5.5, 'red'),
]);
