import {
  Building,
  BusSide,
  BusStop,
  Circle,
  CoachSide,
  Dimension,
  Ground,
  GROUND_Y,
  Label,
  Line,
  Pill,
  Rect,
  Repeat,
  SeaCrossing,
  Statistic,
  Stroke,
  Text,
  Timeline,
  Town,
  type VideoScript,
} from '../kit';

const KILOMETRE_WIDTH = 13;
const ROUTE_START_X = 120;

/** A regular service's route, drawn to scale against the 50 km threshold. */
function ServiceRoute(lengthKm: number, progress: number, Vehicle: typeof CoachSide) {
  const thresholdX = ROUTE_START_X + 50 * KILOMETRE_WIDTH;
  const x = ROUTE_START_X + lengthKm * KILOMETRE_WIDTH * progress;
  return [
    Rect(0, 0, thresholdX, 576, 'mint'),
    Rect(thresholdX, 0, 1280 - thresholdX, 576, 'bluePale'),
    Stroke(`M${thresholdX} 0V490`, 'ink', 4, [14, 10]),
    Text('50 km', thresholdX, 526, { size: 42 }),
    Line(
      [
        [ROUTE_START_X, 400],
        [ROUTE_START_X + lengthKm * KILOMETRE_WIDTH, 400],
      ],
      'steel',
      14,
    ),
    Line(
      [
        [ROUTE_START_X, 400],
        [x, 400],
      ],
      'teal',
      14,
    ),
    Repeat(5, (index) =>
      Circle(ROUTE_START_X + (index * lengthKm * KILOMETRE_WIDTH) / 4, 400, 17, {
        fill: 'white',
        stroke: 'teal',
        lineWidth: 8,
      }),
    ),
    Vehicle({ x, y: 372, scale: 0.55, isMirrored: true }),
    Text(`${Math.round(lengthKm * progress)} km`, x, 460, { size: 42, color: 'teal' }),
  ];
}

const RULE_SETS = [
  { text: 'GB domestic', color: 'teal', Vehicle: BusSide },
  { text: 'Assimilated', color: 'blue', Vehicle: CoachSide },
  { text: 'AETR', color: 'plum', Vehicle: CoachSide },
] as const;

export const whichHoursRulesApply: VideoScript = {
  topicId: 'which-hours-rules-apply',
  title: 'Which hours rules apply?',
  posterSceneIndex: 0,
  scenes: [
    {
      caption: 'There are three sets of hours rules. The journey decides which one you follow.',
      draw: ({ tweenValue }) =>
        RULE_SETS.map(({ text, color, Vehicle }, index) => {
          const y = 170 + index * 170;
          return [
            Stroke(`M-20 340H60C200 340 180 ${y} 320 ${y}H1000`, color, 14),
            Vehicle({
              x: tweenValue(440, 740, 0.6 + index * 1.4, 2.8 + index * 1.4),
              y: y - 7,
              scale: 0.56,
              isMirrored: true,
              enter: 0.3 + index * 1.4,
            }),
            Pill({ x: 1080, y, text, color }),
          ];
        }),
    },
    {
      caption: 'A regular service on a route of 50 kilometres or less follows GB domestic rules.',
      draw: ({ getProgress }) => [
        ServiceRoute(32, getProgress(0.5, 4.5), BusSide),
        Pill({ x: 385, y: 110, text: 'GB domestic rules', scale: 1.2, enter: 4.6 }),
      ],
    },
    {
      caption:
        'If the route is over 50 kilometres, it follows the assimilated rules, once called the EU rules.',
      draw: ({ getProgress }) => [
        ServiceRoute(72, getProgress(0.3, 4.2), CoachSide),
        Pill({ x: 1025, y: 110, text: 'Assimilated rules', color: 'blue', scale: 1.2, enter: 4 }),
      ],
    },
    {
      caption:
        'The length of the route counts, not your total. Run a short route all day and it is still domestic.',
      draw: ({ tweenValue }) => {
        const legCount = tweenValue(0, 3, 0.3, 6.5);
        const isReturning = Math.floor(legCount) === 1;
        return [
          Town(),
          [150, 1130].map((x) => BusStop({ x, y: GROUND_Y, scale: 0.9 })),
          BusSide({
            x: 640 - 300 * Math.cos(Math.PI * legCount),
            y: GROUND_Y,
            scale: 0.6,
            isMirrored: !isReturning,
          }),
          Dimension({ from: [150, 538], to: [1130, 538] }),
          Pill({ x: 640, y: 538, text: 'Route: 20 km', color: 'ink' }),
          Statistic({
            x: 380,
            y: 110,
            value: `${Math.round(legCount * 20)} km`,
            label: 'driven today',
            color: 'muted',
          }),
          Pill({ x: 900, y: 130, text: 'Still GB domestic', scale: 1.2, enter: 6 }),
        ];
      },
    },
    {
      caption:
        'Private hire, tours and excursions follow the assimilated rules, however short the trip.',
      draw: ({ getProgress, tweenValue }) => [
        Ground(),
        Building({ x: 180, y: GROUND_Y - 4, name: 'Hotel' }),
        Building({ x: 1100, y: GROUND_Y - 4, name: 'Theatre' }),
        CoachSide({
          x: tweenValue(400, 720, 0.5, 4.5),
          y: GROUND_Y + 6,
          scale: 0.85,
          isMirrored: true,
        }),
        Dimension({ from: [340, 260], to: [940, 260], progress: getProgress(0.5, 4.5) }),
        Pill({ x: 640, y: 260, text: 'Just 5 km', color: 'amber', enter: 2.6 }),
        Pill({ x: 640, y: 110, text: 'Assimilated rules', color: 'blue', scale: 1.2, enter: 4.4 }),
      ],
    },
    {
      caption:
        'An international coach journey follows AETR rules for the whole trip, including the UK leg.',
      draw: ({ getProgress }) => [
        SeaCrossing(getProgress(0.5, 6)),
        Dimension({
          from: [60, 150],
          to: [1220, 150],
          color: 'plum',
          progress: getProgress(0.5, 6),
        }),
        Pill({ x: 640, y: 150, text: 'AETR all the way', color: 'plum', scale: 1.2, enter: 3.4 }),
      ],
    },
    {
      caption:
        'If you do both kinds of work, record your local bus driving as other work on the tachograph.',
      draw: ({ getProgress, tweenValue }) => [
        BusSide({ x: tweenValue(220, 320, 0.3, 2.5), y: 270, scale: 0.7, isMirrored: true }),
        CoachSide({
          x: tweenValue(850, 950, 3.6, 6),
          y: 270,
          scale: 0.8,
          isMirrored: true,
          enter: 3.4,
        }),
        Timeline({
          x: 100,
          y: 330,
          progress: getProgress(0.3, 6),
          segments: [
            ['work', 3.5, 'Other work'],
            ['break', 1],
            ['driving', 4, 'Driving'],
          ],
        }),
        Label({ x: 320, y: 440, text: 'Local service', size: 42, color: 'muted' }),
        Label({ x: 930, y: 440, text: 'Private hire', size: 42, color: 'muted', enter: 3.4 }),
      ],
    },
  ],
};
