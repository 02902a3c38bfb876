import {
  Circle,
  clampFraction,
  defineComponent,
  Group,
  interpolateValue,
  Line,
  Person,
  Rect,
  Repeat,
  Shape,
  Stroke,
  type Color,
  type Point,
  type Pose,
} from '../kit';

const LYING: Pose = {
  hipHeight: 90,
  lean: 0,
  arms: [
    [0, 0],
    [-4, 2],
  ],
  legs: [
    [2, 0],
    [0, 0],
  ],
};

/** On their back, with the head to the left. The origin is the ground under the chest. */
export const Casualty = defineComponent(() =>
  Person({ x: 126, y: -17, rotation: -90, outfit: 'blue', pose: LYING }),
);

/** From above, on their back at `progress` 0 and in the recovery position at 1. */
export const CasualtyAbove = defineComponent<{ progress: number }>(({ progress }) => {
  const armProgress = clampFraction(progress * 3);
  const kneeProgress = clampFraction(progress * 3 - 1);
  const rollProgress = clampFraction(progress * 3 - 2);
  const movePoint = (from: Point, to: Point, fraction: number): Point => [
    interpolateValue(from[0], to[0], fraction),
    interpolateValue(from[1], to[1], fraction),
  ];
  const halfWidth = 52 - 16 * rollProgress;
  const Limb = (joints: [Point, Point, Point], color: Color, width: number, tipColor: Color) => [
    Line(joints, color, width),
    Circle(...joints[2], width * 0.56, tipColor),
  ];
  return [
    Limb(
      [
        [-150, 40],
        movePoint([-60, 76], [-170, 130], armProgress),
        movePoint([30, 76], [-270, 140], armProgress),
      ],
      'navy',
      30,
      'skinDark',
    ),
    Limb(
      [
        [10, 22],
        [150, 24],
        [290, 24],
      ],
      'road',
      44,
      'ink',
    ),
    Rect(-180, -halfWidth, 210, halfWidth * 2, 'blue', 32),
    Limb(
      [
        [20, -22 + 16 * rollProgress],
        movePoint(movePoint([150, -24], [120, -50], kneeProgress), [70, 130], rollProgress),
        movePoint(movePoint([290, -24], [200, -24], kneeProgress), [210, 110], rollProgress),
      ],
      'muted',
      44,
      'ink',
    ),
    Limb(
      [
        [-150, -40 + 26 * rollProgress],
        movePoint(movePoint([-60, -76], [-110, 10], armProgress), [-130, 76], rollProgress),
        movePoint([30, -76], [-216, 52], armProgress),
      ],
      'sky',
      30,
      'skinDark',
    ),
    Group({ x: -222, rotation: 20 * rollProgress }, [
      Circle(0, 0, 42, 'hair'),
      Circle(7, 9 * rollProgress, 35, 'skinDark'),
      Stroke(`M0 ${8 + 14 * rollProgress}v10M0 ${-18 + 40 * rollProgress}v10`, 'ink', 4),
    ]),
  ];
});

/** The rescuer faces the viewer from behind the casualty, with straight arms. `depth` is 0 to 1. */
export const Compressions = defineComponent<{ depth: number }>(({ depth }) => [
  [-1, 1].map((side) =>
    Line(
      [
        [side * 12, -50],
        [side * 20, -8],
      ],
      'navy',
      20,
    ),
  ),
  Group({ y: depth * 7 }, [Rect(-25, -112, 50, 70, 'amber', 16), Rect(-25, -68, 50, 7, 'white')]),
  Casualty({}),
  Group({ y: depth * 7 }, [
    [-1, 1].map((side) =>
      Line(
        [
          [side * 25, -102],
          [side * 4, -44],
        ],
        'navy',
        13,
      ),
    ),
    Rect(-11, -45, 22, 12, 'skinMedium', 6),
    Circle(0, -126, 17, 'hair'),
    Circle(0, -120, 14, 'skinMedium'),
    [-5, 5].map((x) => Circle(x, -118, 1.7, 'ink')),
  ]),
]);

/** A forearm and hand, pointing right. */
export const Forearm = defineComponent<{ skin: Color; sleeve: Color }>(({ skin, sleeve }) => [
  Shape('M-300 -52L130 -36V36L-300 52Z', skin),
  Rect(110, -46, 110, 92, skin, 34),
  Repeat(4, (index) =>
    Line(
      [
        [200, -34 + index * 23],
        [282 - Math.abs(index - 1.2) * 11, -38 + index * 26],
      ],
      skin,
      21,
    ),
  ),
  Line(
    [
      [150, -30],
      [204, -76],
    ],
    skin,
    25,
  ),
  Rect(-700, -64, 460, 128, sleeve, 16),
]);
