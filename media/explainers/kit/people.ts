import { defineComponent, Group, type Point } from '../engine/nodes';
import type { Color } from '../engine/palette';
import { Circle, getPolarPoint, Line, Rect, Repeat, Shape, Stroke } from './shapes';

/** Angles of the upper and lower limb, in degrees forward of straight down. */
type Limb = readonly [upper: number, lower: number];

export interface Pose {
  hipHeight: number;
  /** Forward lean of the torso, in degrees. */
  lean: number;
  /** The far limb, then the near limb. */
  arms: readonly [Limb, Limb];
  legs: readonly [Limb, Limb];
}

const OUTFITS = {
  driver: { top: 'amber', sleeve: 'navy', trousers: 'navy', skin: 'skinMedium', hair: 'hair' },
  officer: { top: 'navy', sleeve: 'navy', trousers: 'ink', skin: 'skinLight', hair: 'hair' },
  doctor: { top: 'bluePale', sleeve: 'sky', trousers: 'blue', skin: 'skinDark', hair: 'hair' },
  plum: { top: 'plum', sleeve: 'plum', trousers: 'ink', skin: 'skinLight', hair: 'brickDark' },
  blue: { top: 'blue', sleeve: 'blue', trousers: 'muted', skin: 'skinDark', hair: 'hair' },
  red: { top: 'red', sleeve: 'red', trousers: 'navy', skin: 'skinMedium', hair: 'hair' },
  elder: { top: 'orange', sleeve: 'orange', trousers: 'muted', skin: 'skinLight', hair: 'steel' },
} satisfies Record<string, Record<string, Color>>;

export type Outfit = keyof typeof OUTFITS;

const STANDING: Pose = {
  hipHeight: 90,
  lean: 0,
  arms: [
    [12, 22],
    [-8, 4],
  ],
  legs: [
    [5, 2],
    [-4, -4],
  ],
};

export const POSES = {
  standing: STANDING,
  pointing: {
    ...STANDING,
    arms: [
      [-8, 0],
      [70, 95],
    ],
  },
  holding: {
    ...STANDING,
    arms: [
      [20, 90],
      [10, 85],
    ],
  },
  holdingRail: {
    ...STANDING,
    arms: [
      [-8, 0],
      [80, 140],
    ],
  },
  phoning: {
    ...STANDING,
    arms: [
      [-8, 0],
      [72, 216],
    ],
  },
  seated: {
    hipHeight: 52,
    lean: -3,
    arms: [
      [14, 70],
      [8, 62],
    ],
    legs: [
      [90, 6],
      [88, 0],
    ],
  },
  driving: {
    hipHeight: 52,
    lean: 0,
    arms: [
      [48, 96],
      [38, 88],
    ],
    legs: [
      [88, 26],
      [86, 16],
    ],
  },
  kneeling: {
    hipHeight: 50,
    lean: 38,
    arms: [
      [26, 36],
      [14, 30],
    ],
    legs: [
      [6, -90],
      [0, -90],
    ],
  },
} satisfies Record<string, Pose>;

/** The gait phase depends on `distance`, so that the feet do not slide. */
function getWalkingPose(distance: number): Pose {
  const [swing, lift] = [Math.sin(distance / 20), Math.cos(distance / 20)];
  const getLeg = (side: number): Limb => [
    24 * swing * side,
    24 * swing * side - 30 * Math.max(0, lift * side),
  ];
  const getArm = (side: number): Limb => [-20 * swing * side, 18 - 20 * swing * side];
  return {
    hipHeight: 90 - 5 * swing ** 2,
    lean: 3,
    arms: [getArm(1), getArm(-1)],
    legs: [getLeg(1), getLeg(-1)],
  };
}

function getJoints(origin: Point, [upper, lower]: Limb, length: number): [Point, Point, Point] {
  const extendLimb = ([x, y]: Point, degrees: number): Point => {
    const [dx, dy] = getPolarPoint(length, 180 - degrees);
    return [x + dx, y + dy];
  };
  const middle = extendLimb(origin, upper);
  return [origin, middle, extendLimb(middle, lower)];
}

interface PersonProps {
  outfit?: Outfit;
  pose?: Pose;
  /** Replaces `pose` with a gait that follows `x`. */
  isWalking?: boolean;
}

/** 186 high when standing, facing right, with its origin on the ground under the hips. */
export const Person = defineComponent<PersonProps>(
  ({ outfit = 'driver', pose = STANDING, isWalking, x = 0, scale = 1, isMirrored }) => {
    const { hipHeight, lean, arms, legs } = isWalking
      ? getWalkingPose((isMirrored ? -x : x) / scale)
      : pose;
    const colors = OUTFITS[outfit];
    const [shoulderX, shoulderY] = getPolarPoint(48, lean);
    const Arm = (limb: Limb) => {
      const joints = getJoints([shoulderX, shoulderY - hipHeight], limb, 29);
      return [
        Line(joints, 'shadow', 15),
        Line(joints, colors.sleeve, 12),
        Circle(...joints[2], 7, colors.skin),
      ];
    };
    return [
      Arm(arms[0]),
      legs.map((limb) => {
        const joints = getJoints([0, -hipHeight], limb, 42);
        return [
          Line(joints, colors.trousers, 17),
          Group(
            { x: joints[2][0], y: joints[2][1], rotation: -limb[1] },
            Rect(-9, -3, 28, 11, 'ink', 5),
          ),
        ];
      }),
      Group({ y: -hipHeight, rotation: lean }, [
        Rect(-5, -68, 11, 14, colors.skin),
        Shape('M-16 4V-42q0 -18 16 -18t17 18V4Z', colors.top),
        outfit === 'driver' && Rect(-16, -18, 33, 7, 'white'),
        Circle(2, -79, 16, colors.skin),
        Circle(17, -77, 3.5, colors.skin),
        Shape('M-12 -69C-24 -96 8 -106 18 -87Q6 -88 -1 -84L-4 -72Z', colors.hair),
        Circle(10, -80, 1.8, 'ink'),
        outfit === 'officer' && [
          Shape('M-16 -88l-3 -14h38l-2 10l10 4Z', 'navy'),
          Rect(-15, -93, 32, 4, 'white'),
        ],
      ]),
      pose === POSES.phoning && Group({ y: -164, rotation: -24 }, Rect(-5, -12, 10, 25, 'ink', 3)),
      Arm(arms[1]),
    ];
  },
);

const PASSENGER_OUTFITS: Outfit[] = ['plum', 'blue', 'elder', 'red'];

export function getPassengerOutfit(index: number): Outfit {
  return PASSENGER_OUTFITS[index % PASSENGER_OUTFITS.length] ?? 'plum';
}

/** A person who walks from `fromX` to `toX` as `progress` goes from 0 to 1, then holds `pose`. */
export const Walker = defineComponent<
  PersonProps & { fromX: number; toX: number; progress: number; size?: number }
>(({ fromX, toX, progress, size, outfit, pose }) =>
  Person({
    x: fromX + (toX - fromX) * progress,
    scale: size,
    isMirrored: toX < fromX,
    isWalking: progress > 0.01 && progress < 0.99,
    outfit,
    pose,
  }),
);

export const PersonAbove = defineComponent<{ outfit?: Outfit }>(({ outfit = 'plum' }) => [
  Rect(-8, -17, 16, 34, { fill: OUTFITS[outfit].top, stroke: 'white', lineWidth: 2 }, 8),
  Circle(3, 0, 8, OUTFITS[outfit].skin),
  Circle(0, 0, 8, OUTFITS[outfit].hair),
]);

export const WheelchairUser = defineComponent(({ x = 0, scale = 1, isMirrored }) => [
  Stroke('M-36 -104h13V-46H34L44 -14H64', 'muted', 6),
  Person({ outfit: 'plum', pose: { ...POSES.seated, hipHeight: 60 } }),
  Circle(42, -9, 7, { fill: 'white', stroke: 'ink' }),
  Group({ x: -8, y: -36, rotation: ((isMirrored ? -x : x) / scale) * 1.6 }, [
    Repeat(8, (index) => Line([[0, 0], getPolarPoint(33, index * 45)], 'steel', 2)),
    Circle(0, 0, 33, { stroke: 'ink', lineWidth: 6 }),
    Circle(0, 0, 5, 'ink'),
  ]),
]);

/** A seat that fits `POSES.seated` at the same origin. */
export const Seat = defineComponent(() => [
  Rect(2, -36, 9, 36, 'steel'),
  Stroke('M-30 -122L-24 -36H34', 'teal', 16),
]);
