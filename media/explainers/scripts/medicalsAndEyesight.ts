import {
  Arc,
  Arrow,
  Badge,
  Building,
  CarSide,
  defineComponent,
  Dimension,
  Form,
  getPolarPoint,
  Ground,
  GROUND_Y,
  Group,
  Icon,
  IdentityCard,
  Label,
  Line,
  Panel,
  Person,
  PersonAbove,
  Pill,
  POSES,
  Rect,
  RouteLine,
  Seat,
  Sector,
  Shape,
  Text,
  Tick,
  Town,
  Walker,
  type VideoScript,
} from '../kit';

const CHART_ROWS = [
  { letters: 'H', size: 110, y: 108 },
  { letters: 'T V', size: 72, y: 212 },
  { letters: 'A U X', size: 52, y: 294 },
  { letters: 'O H T V', size: 42, y: 362 },
  { letters: 'X A U O H', size: 36, y: 420 },
];

const EyeChart = defineComponent<{ highlightY: number; label: string }>(({ highlightY, label }) => {
  const highlightHeight = 116 - (highlightY - 108) * 0.2;
  return [
    Panel(-160, 34, 320, 430),
    Rect(-146, highlightY - highlightHeight / 2, 292, highlightHeight, 'amber', 14),
    CHART_ROWS.map(({ letters, size, y }) => Text(letters, 0, y, { size })),
    Text(label, 0, 512, { size: 42, color: 'teal' }),
  ];
});

const RENEWAL_STOPS = [
  { mark: '35', label: 'Declare\nhealth' },
  { mark: '40', label: 'Declare\nhealth' },
  ...['45', '50', '55', '60'].map((mark) => ({ mark, label: 'D4' })),
  { mark: '65', label: 'D4 every\nyear' },
];

export const medicalsAndEyesight: VideoScript = {
  topicId: 'medicals-and-eyesight',
  title: 'Medicals and eyesight',
  posterSceneIndex: 0,
  scenes: [
    {
      caption:
        'A doctor examines you and completes form D4. An optician may do the eyesight section.',
      draw: ({ getProgress, tweenValue }) => [
        Ground(),
        Seat({ x: 170, y: GROUND_Y, scale: 2 }),
        Person({ x: 170, y: GROUND_Y, scale: 2, pose: POSES.seated }),
        Walker({
          fromX: 620,
          toX: 400,
          y: GROUND_Y,
          size: 2,
          outfit: 'doctor',
          pose: POSES.holding,
          progress: getProgress(0.2, 1.8),
        }),
        (['mdiHeartPulse', 'mdiBrain', 'mdiWater', 'mdiEye'] as const).map((icon, index) =>
          Badge({ x: 700, y: 90 + index * 110, icon, radius: 46, enter: 2 + index }),
        ),
        Form({
          x: 1000,
          y: 255,
          scale: 1.4,
          title: 'D4',
          tickCount: Math.floor(tweenValue(0.5, 4.4, 1.2, 6)),
        }),
      ],
    },
    {
      caption:
        'Send it to DVLA with form D2 and your photocard licence. A D4 is valid for 4 months.',
      draw: ({ getProgress, tweenValue }) => [
        Ground(),
        Form({ x: 160, y: 220, rotation: -5, title: 'D4', tickCount: 4 }),
        Form({ x: 390, y: 220, rotation: 4, title: 'D2', tickCount: 4, enter: 0.8 }),
        IdentityCard({ x: 480, y: 370, title: 'Licence', color: 'plum', enter: 1.8 }),
        Arrow({
          from: [680, 380],
          to: [890, 380],
          color: 'steel',
          progress: getProgress(2.6, 4.4),
        }),
        Icon(
          'mdiEmail',
          tweenValue(590, 790, 2.6, 4.4),
          310,
          100 * getProgress(2.4, 2.9),
          'orange',
        ),
        Building({ x: 1070, y: GROUND_Y - 4, scale: 1.15, name: 'DVLA' }),
        Pill({
          x: 900,
          y: 90,
          text: 'D4 valid: 4 months',
          color: 'amber',
          icon: 'mdiCalendarClock',
          enter: 5,
        }),
      ],
    },
    {
      caption:
        'You must read a number plate at 20 metres. If you need glasses for that, wear them to drive.',
      draw: ({ getProgress, tweenValue }) => [
        Town(),
        Shape(
          `M160 270L${tweenValue(160, 880, 0.5, 2.5)} ${tweenValue(270, 410, 0.5, 2.5)}v${60 * getProgress(0.5, 2.5)}Z`,
          'amber',
        ),
        Person({ x: 140, y: GROUND_Y, scale: 1.35 }),
        CarSide({ x: 1040, y: GROUND_Y, scale: 1.5, isMirrored: true }),
        Group({ x: 930, y: 170, enter: 2.4 }, [
          Line(
            [
              [0, 0],
              [-50, 270],
            ],
            'ink',
          ),
          Rect(-220, -56, 440, 112, { fill: 'amber', stroke: 'ink', lineWidth: 6 }, 12),
          Text('NS26 BUS', 0, 0, { size: 76 }),
        ]),
        Dimension({ from: [140, 536], to: [876, 536], progress: getProgress(0.5, 2.5) }),
        Pill({ x: 510, y: 534, text: '20 m', enter: 1.6 }),
        Badge({ x: 140, y: 150, icon: 'mdiGlasses', enter: 4.5 }),
      ],
    },
    {
      caption:
        'On the chart you need at least 6 over 7.5 in your better eye, and 6 over 60 in the other.',
      draw: ({ tweenValue }) => [
        Badge({ x: 130, y: 240, icon: 'mdiEye', label: 'Better\neye' }),
        EyeChart({ x: 410, highlightY: tweenValue(108, 420, 1, 4), label: '6/7.5' }),
        Badge({ x: 1150, y: 240, icon: 'mdiEyeOutline', label: 'Other\neye', enter: 5 }),
        EyeChart({ x: 870, highlightY: 108, label: '6/60', enter: 5 }),
      ],
    },
    {
      caption: 'Your field of vision must span 160 degrees, with at least 70 on each side.',
      draw: ({ tweenValue }) => {
        const halfAngle = tweenValue(2, 80, 0.5, 3.5);
        return Group({ x: 640, y: 490 }, [
          Sector(450, -halfAngle, halfAngle, 'glass'),
          Arc(450, -halfAngle, halfAngle, 'teal', 10),
          Group({ enter: 4.2 }, [
            [-70, 0, 70].map((degrees) =>
              Line([[0, 0], getPolarPoint(degrees ? 450 : 300, degrees)], 'teal', 4, [14, 10]),
            ),
            [-1, 1].map((side) => Text('70°', side * 120, -170, { size: 52, color: 'teal' })),
          ]),
          [-1, 1].map((side) =>
            Badge({
              x: side * 320,
              y: -200,
              radius: 42,
              color: 'amber',
              icon: side < 0 ? 'mdiBike' : 'mdiWalk',
              enter: 2.6,
            }),
          ),
          Text(`${Math.round(halfAngle * 2)}°`, 0, -366, { size: 80 }),
          PersonAbove({ rotation: -90, scale: 4, outfit: 'driver' }),
        ]);
      },
    },
    {
      caption:
        'Renew every 5 years. From 45 each renewal needs a D4, and from 65 you renew every year.',
      draw: ({ getProgress }) => [
        Label({ x: 640, y: 70, text: 'Your age at renewal', size: 44, color: 'muted' }),
        RouteLine({ y: 330, stops: RENEWAL_STOPS, progress: getProgress(0.5, 6.8) }),
      ],
    },
    {
      caption:
        'You must tell DVLA about any health condition that is likely to affect your driving.',
      draw: ({ getProgress }) => [
        Ground(),
        (['mdiHeartPulse', 'mdiBrain', 'mdiNeedle', 'mdiSleep'] as const).map((icon, index) => {
          const [x, y] = getPolarPoint(220, -60 + index * 40);
          return Badge({ x: 300 + x, y: 310 + y, icon, color: 'red', enter: 0.5 + index * 0.6 });
        }),
        Person({ x: 300, y: GROUND_Y, scale: 1.6, pose: POSES.phoning }),
        Arrow({ from: [440, 350], to: [830, 350], color: 'teal', progress: getProgress(3, 4.5) }),
        Building({ x: 1030, y: GROUND_Y - 4, scale: 1.25, name: 'DVLA' }),
        Tick({ x: 640, y: 350, enter: 4.6 }),
      ],
    },
  ],
};
