import {
  Badge,
  BarChart,
  BusAbove,
  CellGrid,
  clampFraction,
  Cone,
  Dimension,
  FocusRing,
  Form,
  Group,
  IdentityCard,
  Label,
  PersonAbove,
  Pill,
  ProgressRing,
  Rect,
  Repeat,
  RoadAbove,
  RouteLine,
  Statistic,
  Stopwatch,
  Stroke,
  Tick,
  type VideoScript,
} from '../kit';

const TEST_STOPS = [
  { mark: '1', label: 'Theory' },
  { mark: '2', label: 'Case\nstudies' },
  { mark: '3a', label: 'Off-road' },
  { mark: '3b', label: 'On-road' },
  { mark: '4', label: 'Practical\ndemo' },
];

/** The rear axle follows an S-curve backwards, and the body stays tangent to it. */
function ReversingBus(progress: number) {
  const curveProgress = clampFraction(progress / 0.85);
  const y = 290 - 110 * Math.cos(Math.PI * curveProgress);
  const slope = (110 * Math.PI * Math.sin(Math.PI * curveProgress)) / (700 * 0.85);
  const rotation = (-Math.atan(slope) * 180) / Math.PI;
  return Group({ x: 900 - 700 * progress, y, rotation }, BusAbove({ x: 66, scale: 1.2 }));
}

export const howTheTestsWork: VideoScript = {
  topicId: 'how-the-tests-work',
  title: 'How the tests work',
  posterSceneIndex: 0,
  scenes: [
    {
      caption: 'Five tests take you from a provisional bus licence to your Driver CPC card.',
      draw: ({ getProgress }) =>
        RouteLine({ y: 310, stops: TEST_STOPS, progress: getProgress(0.5, 5.5) }),
    },
    {
      caption:
        'Part 1a is 100 multiple-choice questions in 1 hour 55 minutes. You need 85 to pass.',
      draw: ({ tweenValue }) => {
        const score = Math.round(tweenValue(0, 85, 1, 6));
        return [
          CellGrid({
            x: 110,
            y: 52,
            count: 100,
            columnCount: 10,
            pitch: 48,
            getColor: (index) => (index < score ? 'tealBright' : 'border'),
          }),
          Stopwatch({ x: 780, y: 170, scale: 0.85, minutes: tweenValue(0, 115, 1, 6) }),
          Label({ x: 900, y: 170, text: '1 h 55 min', size: 52, align: 'left' }),
          Statistic({
            x: 920,
            y: 380,
            value: `${score} / 100`,
            label: score === 85 ? 'pass mark' : '',
          }),
        ];
      },
    },
    {
      caption:
        'Part 1b is hazard perception: 19 clips with 20 developing hazards. You need 67 out of 100.',
      draw: ({ getProgress, tweenValue }) => {
        const y = tweenValue(105, 215, 1.5, 4.5);
        const score = tweenValue(0, 67, 4, 6.5);
        return [
          RoadAbove({ y: 300, laneWidth: 140 }),
          PersonAbove({ x: 700, y, rotation: 90, scale: 1.7, outfit: 'red' }),
          BusAbove({ x: tweenValue(-60, 380, 0, 4.5), y: 230, scale: 1.6 }),
          FocusRing({ x: 700, y, radius: 58, progress: getProgress(2, 2.5) }),
          Badge({ x: 790, y: 70, icon: 'mdiFlag', color: 'red', radius: 40, enter: 2.6 }),
          ProgressRing({
            x: 1060,
            y: 300,
            fraction: score / 100,
            value: `${Math.round(score)}`,
            label: 'of 100',
            enter: 3.8,
          }),
        ];
      },
    },
    {
      caption:
        'Your first theory pass starts a 2-year clock. Pass the other half, 3a and 3b in that time.',
      draw: ({ getProgress }) => [
        RouteLine({
          y: 250,
          progress: getProgress(0.8, 6),
          stops: [
            { mark: '1a', label: 'Passed first' },
            { mark: '1b', label: 'Other half' },
            { mark: '3a', label: 'Off-road' },
            { mark: '3b', label: 'On-road' },
          ],
        }),
        Dimension({
          from: [160, 460],
          to: [1120, 460],
          color: 'orange',
          progress: getProgress(0.8, 6),
        }),
        Pill({
          x: 640,
          y: 460,
          text: 'Within 2 years',
          color: 'amber',
          icon: 'mdiCalendarClock',
          enter: 3.4,
        }),
      ],
    },
    {
      caption: 'Part 2 is 7 case studies, each with 6 to 8 questions. You need 40 out of 50.',
      draw: ({ getProgress, tweenValue }) => [
        Repeat(7, (index) =>
          Group(
            { x: 440, y: 800, rotation: (index - 3) * 8 * getProgress(0.3, 1.8) },
            Form({ y: -540, icon: 'mdiBusClock', tickCount: tweenValue(0, 4, 2, 5) }),
          ),
        ),
        Label({ x: 420, y: 510, text: '7 case studies', size: 44 }),
        ProgressRing({
          x: 1020,
          y: 280,
          fraction: tweenValue(0, 0.8, 3, 6),
          value: `${Math.round(tweenValue(0, 40, 3, 6))}`,
          label: 'of 50',
        }),
      ],
    },
    {
      caption:
        'Part 3a is off-road: an S-shaped reverse into a bay. Pass it before 3b, your drive on the road.',
      draw: ({ getProgress }) => [
        Rect(50, 40, 1180, 496, 'road', 28),
        Stroke('M400 330H90V470H400', 'amber', 8),
        Stroke('M900 180C680 180 520 400 305 400H200', 'steel', 5, [16, 14]),
        [
          [400, 330],
          [400, 470],
          [780, 340],
          [1160, 110],
          [1160, 250],
        ].map(([x, y]) => Cone({ x, y })),
        ReversingBus(getProgress(0.8, 6.5)),
        Pill({ x: 230, y: 110, text: 'Part 3a', color: 'white' }),
        Tick({ x: 245, y: 270, enter: 6.6 }),
      ],
    },
    {
      caption:
        'Part 4 is a demonstration at the bus. Score 15 out of 20 in all five subjects, and 80 overall.',
      draw: ({ getProgress }) => [
        BarChart({
          x: 50,
          y: 470,
          pitch: 186,
          unitHeight: 18,
          progress: getProgress(0.8, 5.5),
          limit: { value: 15, label: '15 of 20' },
          bars: [
            { label: 'Loading', value: 17 },
            { label: 'Security', value: 15 },
            { label: 'Crime', value: 16 },
            { label: 'Incidents', value: 15 },
            { label: 'Risk', value: 17 },
          ],
        }),
        (
          [
            'mdiBagSuitcase',
            'mdiLock',
            'mdiPoliceBadge',
            'mdiFireExtinguisher',
            'mdiAlert',
          ] as const
        ).map((icon, index) =>
          Badge({
            x: 143 + index * 186,
            y: 96,
            icon,
            color: 'glass',
            radius: 46,
            enter: 1 + index * 0.8,
          }),
        ),
        Statistic({ x: 1120, y: 350, value: '80', label: 'of 100', enter: 5.8 }),
      ],
    },
    {
      caption:
        'Carry your card whenever you drive for work. To keep it, do 35 hours of training every 5 years.',
      draw: ({ tweenValue }) => {
        const hours = Math.round(tweenValue(0, 35, 2.5, 6));
        return [
          IdentityCard({
            x: 330,
            y: 280,
            scale: 1.4,
            rotation: tweenValue(-14, -4, 0, 1.2),
            title: 'Driver CPC',
          }),
          CellGrid({
            x: 700,
            y: 60,
            count: 35,
            columnCount: 7,
            pitch: 66,
            getColor: (index) => (index < hours ? 'amber' : 'border'),
          }),
          Statistic({ x: 926, y: 445, value: `${hours} hours`, label: 'every 5 years' }),
        ];
      },
    },
  ],
};
