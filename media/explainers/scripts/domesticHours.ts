import {
  BarChart,
  buildWeekBars,
  BusSide,
  BusStop,
  DutyTimeline,
  GROUND_Y,
  Group,
  Icon,
  Label,
  Pill,
  Rect,
  Repeat,
  Statistic,
  Stopwatch,
  Stroke,
  Text,
  Timeline,
  Town,
  type VideoScript,
} from '../kit';

export const domesticHours: VideoScript = {
  topicId: 'domestic-hours',
  title: 'GB domestic hours',
  posterSceneIndex: 0,
  scenes: [
    {
      caption: 'Under GB domestic rules you may drive for up to 10 hours in a working day.',
      draw: ({ getProgress }) =>
        DutyTimeline({
          vehicle: 'bus',
          activity: 'driving',
          totalLabel: 'daily driving',
          progress: getProgress(0.4, 5.8),
          segments: [
            ['driving', 4, '4 h'],
            ['break', 1],
            ['driving', 3, '3 h'],
            ['break', 1],
            ['driving', 3, '3 h'],
          ],
          bracket: { from: 0, to: 12, label: 'One working day' },
        }),
    },
    {
      caption:
        'Time at the controls with the engine running counts as driving, even when you are standing still.',
      draw: ({ getProgress, tweenValue }) => [
        Town(),
        BusStop({ x: 130, y: GROUND_Y }),
        BusSide({
          x: tweenValue(800, 560, 0, 2),
          y: GROUND_Y,
          scale: 1.25,
          doorOpening: getProgress(2, 2.6),
        }),
        Pill({ x: 560, y: 130, text: 'Engine running', color: 'ink', icon: 'mdiEngine', enter: 2 }),
        Stopwatch({ x: 1090, y: 190, minutes: tweenValue(0, 25, 0, 7) }),
        Pill({ x: 1090, y: 350, text: 'Driving', icon: 'mdiSteering', enter: 3.4 }),
      ],
    },
    {
      caption:
        'After five and a half hours of driving, take at least 30 minutes for rest and refreshment.',
      draw: ({ getProgress }) =>
        DutyTimeline({
          vehicle: 'bus',
          activity: 'driving',
          totalLabel: 'driving',
          progress: getProgress(0.4, 5.8),
          segments: [
            ['driving', 5.5, '5 h 30'],
            ['break', 0.5, '30 min'],
          ],
        }),
    },
    {
      caption:
        'Or take 45 minutes of breaks within eight and a half hours. Then finish, or take 30 more.',
      draw: ({ getProgress }) =>
        DutyTimeline({
          vehicle: 'bus',
          activity: 'driving',
          totalLabel: 'driving',
          progress: getProgress(0.4, 6.5),
          segments: [
            ['driving', 2],
            ['break', 0.25, '15'],
            ['driving', 2],
            ['break', 0.25, '15'],
            ['driving', 2],
            ['break', 0.25, '15'],
            ['driving', 1.75],
            ['break', 0.5, '30'],
          ],
          bracket: { from: 0, to: 8.5, label: '8 h 30' },
        }),
    },
    {
      caption: 'From start to finish, your working day may spread over no more than 16 hours.',
      draw: ({ getProgress }) => {
        const progress = getProgress(0.4, 6);
        return [
          Stroke('M140 220Q640 -100 1140 220', 'border', 6, [14, 12]),
          Icon(
            progress < 0.9 ? 'mdiWhiteBalanceSunny' : 'mdiWeatherNight',
            140 + 1000 * progress,
            220 - 640 * progress * (1 - progress),
            96,
            progress < 0.9 ? 'amber' : 'navy',
          ),
          Timeline({
            x: 100,
            y: 340,
            progress,
            bracket: { from: 0, to: 16, label: '16 hours at most' },
            segments: [
              ['driving', 4.5],
              ['break', 6.5, 'Time off'],
              ['driving', 5],
            ],
          }),
          Text('06:00', 140, 432),
          Label({ x: 1140, y: 432, text: '22:00', enter: 5.8 }),
        ];
      },
    },
    {
      caption:
        'Rest for 10 hours between working days. Three times a week, that may drop to eight and a half.',
      draw: ({ getProgress }) => [
        Repeat(7, (index) => Icon('mdiWeatherNight', 120 + index * 140, 62, 56, 'navy')),
        BarChart({
          x: 50,
          y: 480,
          pitch: 140,
          unitHeight: 36,
          progress: getProgress(0.3, 6),
          limit: { value: 10, label: '10 h rest' },
          bars: buildWeekBars([10, 10, 8.5, 10, 8.5, 8.5, 10], (hours) =>
            hours < 10 ? 'amber' : 'navy',
          ),
        }),
        Statistic({ x: 1150, y: 300, value: '× 3', label: 'a week', color: 'orange', enter: 5.2 }),
      ],
    },
    {
      caption: 'In every two weeks, you must have at least one period of 24 hours off duty.',
      draw: ({ tweenValue }) => {
        const dayCount = tweenValue(0, 14.5, 0.3, 5);
        return [
          Repeat(14, (index) => {
            const isDayOff = index === 12;
            const isReached = dayCount >= index + 1;
            const activeColor = isDayOff ? 'blue' : 'mint';
            return Group({ x: 160 + (index % 7) * 160, y: 130 + Math.floor(index / 7) * 170 }, [
              Rect(
                -72,
                -76,
                144,
                152,
                { fill: isReached ? activeColor : 'white', stroke: 'border' },
                20,
              ),
              isReached &&
                Icon(
                  isDayOff ? 'mdiHome' : 'mdiBusDoubleDecker',
                  0,
                  0,
                  90,
                  isDayOff ? 'white' : 'teal',
                ),
            ]);
          }),
          Pill({
            x: 960,
            y: 480,
            text: '24 hours off duty',
            color: 'blue',
            target: [960, 376],
            enter: 4.6,
          }),
        ];
      },
    },
  ],
};
