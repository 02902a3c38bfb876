import {
  Badge,
  BorderPost,
  Circle,
  CoachSide,
  Countryside,
  defineComponent,
  FocusRing,
  Form,
  getPassengerOutfit,
  Ground,
  GROUND_Y,
  Group,
  Icon,
  Label,
  Line,
  Person,
  Phone,
  Pill,
  POSES,
  Repeat,
  Statistic,
  Suitcase,
  Tick,
  Walker,
  type VideoScript,
} from '../kit';

const LARGE_COACH = { x: 660, y: GROUND_Y, scale: 1.8 };

const HiddenPerson = defineComponent(() => [
  Circle(0, 0, 38, { fill: 'red', stroke: 'white' }),
  Icon('mdiAccount', 0, -2, 58, 'white'),
]);

export const clandestineEntrants: VideoScript = {
  topicId: 'clandestine-entrants',
  title: 'Clandestine entrants',
  posterSceneIndex: 1,
  scenes: [
    {
      caption:
        'You can be fined up to £10,000 for each person found hiding on your coach. So can its owner.',
      draw: ({ getProgress, tweenValue }) => [
        Ground(),
        BorderPost({ x: 240, y: GROUND_Y - 4, scale: 1.3, isMirrored: true }),
        CoachSide({
          x: tweenValue(1100, 860, 0, 2),
          y: GROUND_Y,
          scale: 1.25,
          lockerOpening: getProgress(2, 2.6),
        }),
        HiddenPerson({ x: 806, y: 446, scale: 0.8, enter: 2.6 }),
        Statistic({
          x: 800,
          y: 110,
          value: 'Up to £10,000',
          label: 'for each person',
          color: 'red',
          enter: 2.8,
        }),
      ],
    },
    {
      caption:
        'People hide in luggage lockers, the toilet, the engine bay and underneath. It can kill them.',
      draw: ({ getProgress }) => [
        Ground(),
        CoachSide({ ...LARGE_COACH, lockerOpening: getProgress(0.5, 1.2) }),
        (
          [
            ['Lockers', 330, 90, 584, 424],
            ['Toilet', 720, 90, 950, 270],
            ['Engine bay', 1090, 90, 1070, 410],
            ['Underneath', 1030, 536, 780, 506],
          ] as const
        ).map(([text, x, y, spotX, spotY], index) => [
          Pill({ x, y, text, color: 'ink', target: [spotX, spotY], enter: 1 + index * 1.1 }),
          HiddenPerson({ x: spotX, y: spotY, enter: 1 + index * 1.1 }),
        ]),
      ],
    },
    {
      caption:
        'Lock the coach whenever you leave it. Keep the lockers locked when they are not in use.',
      draw: ({ getProgress }) => [
        Countryside(),
        CoachSide({
          ...LARGE_COACH,
          doorOpening: 1 - getProgress(0.6, 1.6),
          lockerOpening: 1 - getProgress(3, 4),
        }),
        (
          [
            [278, 360, 1.6],
            [582, 414, 4],
            [748, 414, 4.5],
          ] as const
        ).map(([x, y, enter]) =>
          Badge({ x, y, enter, icon: 'mdiLock', color: 'amber', radius: 40 }),
        ),
        Walker({
          fromX: 380,
          toX: 900,
          y: GROUND_Y + 44,
          size: 1.05,
          progress: getProgress(1.8, 5.6),
        }),
        Pill({ x: 640, y: 90, text: 'Never leave it unlocked', icon: 'mdiKey', enter: 5 }),
      ],
    },
    {
      caption:
        'Watch the luggage being loaded, and check everyone who boards against your passenger list.',
      draw: ({ getProgress, tweenValue }) => [
        Ground(),
        CoachSide({ x: 960, y: GROUND_Y, scale: 1.7, doorOpening: 1, lockerOpening: 1 }),
        Repeat(3, (index) =>
          Suitcase({ x: 846 + index * 42, y: 460, scale: 0.8, enter: 0.3 + index * 0.5 }),
        ),
        Person({ x: 720, y: GROUND_Y + 30, scale: 1.1, pose: POSES.holding, isMirrored: true }),
        Repeat(4, (index) =>
          Group(
            { exit: 2.8 + index * 1.15 },
            Walker({
              fromX: 400 - index * 110,
              toX: 600,
              y: GROUND_Y + 4,
              size: 1.05,
              outfit: getPassengerOutfit(index),
              progress: getProgress(0.8 + index * 0.4, 2.9 + index * 1.15),
            }),
          ),
        ),
        Form({
          x: 200,
          y: 160,
          scale: 0.92,
          title: 'List',
          tickCount: Math.floor(tweenValue(0.4, 4.3, 1.6, 6.8)),
        }),
      ],
    },
    {
      caption:
        'Just before border control, search the coach. Then lock the toilet and lockers until you are through.',
      draw: ({ getProgress, tweenValue }) => [
        Ground(),
        BorderPost({ x: 170, y: GROUND_Y - 4, isMirrored: true }),
        CoachSide({ x: 800, y: GROUND_Y, scale: 1.6, lockerOpening: 1 - getProgress(4.6, 5.2) }),
        Group(
          {
            x: tweenValue(470, 1130, 0.5, 4.5),
            y: 360 + 50 * Math.sin(getProgress(0.5, 4.5) * 9),
            exit: 4.6,
          },
          [
            Group({ opacity: 0.35 }, Circle(0, 0, 80, 'amber')),
            Circle(0, 0, 80, { stroke: 'ink', lineWidth: 12 }),
            Line(
              [
                [60, 60],
                [112, 112],
              ],
              'ink',
              20,
            ),
          ],
        ),
        [520, 800, 1080].map((x, index) => Tick({ x, y: 150, enter: 1.6 + index * 1.2 })),
        (
          [
            [731, 424],
            [878, 424],
            [1060, 300],
          ] as const
        ).map(([x, y], index) =>
          Badge({ x, y, icon: 'mdiLock', color: 'amber', radius: 38, enter: 5.2 + index * 0.4 }),
        ),
      ],
    },
    {
      caption:
        'If you suspect someone is hiding, call the local police. Do not go on to the border or ferry.',
      draw: ({ getProgress }) => [
        Ground(),
        BorderPost({ x: 170, y: GROUND_Y - 4, isMirrored: true }),
        CoachSide({ x: 900, y: GROUND_Y, scale: 1.3 }),
        FocusRing({ x: 845, y: 440, radius: 66, color: 'red', progress: getProgress(0.6, 1.2) }),
        Label({ x: 845, y: 440, text: '?', size: 64, color: 'red', enter: 1 }),
        Person({ x: 440, y: GROUND_Y + 16, pose: POSES.phoning }),
        Phone({ x: 420, y: 165, contact: 'Police', scale: 0.92, enter: 2.4 }),
        Pill({
          x: 900,
          y: 140,
          text: 'Go no further',
          color: 'red',
          icon: 'mdiHandBackRight',
          enter: 4.8,
        }),
      ],
    },
    {
      caption:
        'Keep a written record of every check with the coach. It can help to reduce a penalty.',
      draw: ({ tweenValue }) => [
        Ground(),
        Form({ x: 250, y: 250, scale: 1.4, title: 'Checks', tickCount: tweenValue(0, 4, 0.3, 3) }),
        Person({ x: 530, y: GROUND_Y, scale: 1.6, pose: POSES.pointing }),
        Form({
          x: tweenValue(650, 730, 3.4, 4.6),
          y: 262,
          scale: 0.32,
          icon: 'mdiBusSide',
          tickCount: 4,
          enter: 3,
        }),
        Person({
          x: 850,
          y: GROUND_Y,
          scale: 1.6,
          outfit: 'officer',
          isMirrored: true,
          pose: POSES.pointing,
        }),
        BorderPost({
          x: 1150,
          y: GROUND_Y - 4,
          scale: 1.6,
          opening: tweenValue(0, 1, 5, 6.4),
          isMirrored: true,
        }),
      ],
    },
  ],
};
