import {
  Badge,
  CoachSide,
  defineComponent,
  Ground,
  GROUND_Y,
  Group,
  Icon,
  Label,
  Pill,
  POSES,
  Rect,
  Statistic,
  Stopwatch,
  Stroke,
  Suitcase,
  Text,
  Timeline,
  Walker,
  type Color,
  type VideoScript,
} from '../kit';

const WEEKLY_HOURS = [44, 52, 60, 40, 48, 56, 36, 50, 46, 58, 42, 48, 54, 38, 52, 44, 48];
const AVERAGE_HOURS = 48;

function ReferencePeriod(
  getHours: (hours: number, index: number) => number,
  getColor: (hours: number) => Color,
) {
  return [
    WEEKLY_HOURS.map((hours, index) => {
      const height = getHours(hours, index) * 6.2;
      return Rect(60 + index * 56, 480 - height, 44, height, getColor(hours), 8);
    }),
    Text('17 weeks', 530, 524, { color: 'muted', size: 40 }),
  ];
}

const LimitLine = defineComponent<{ hours: number; label: string; color: Color }>(
  ({ hours, label, color }) => [
    Stroke(`M50 ${480 - hours * 6.2}H1020`, color, 5, [14, 10]),
    Text(`${hours} h\n${label}`, 1140, 480 - hours * 6.2, { color, size: 42 }),
  ],
);

export const workingTime: VideoScript = {
  topicId: 'working-time',
  title: 'Working time',
  posterSceneIndex: 0,
  scenes: [
    {
      caption:
        'Under assimilated rules, working time is limited too. It includes loading, cleaning and paperwork.',
      draw: ({ getProgress }) => [
        Ground(),
        CoachSide({ x: 420, y: GROUND_Y, scale: 1.3, lockerOpening: getProgress(2.5, 3.2) }),
        Walker({
          fromX: 800,
          toX: 540,
          y: GROUND_Y + 30,
          size: 0.95,
          pose: POSES.holding,
          progress: getProgress(1.5, 4),
        }),
        Suitcase({
          x: 780 - 260 * getProgress(1.5, 4) - 40 * getProgress(4, 4.8),
          y: GROUND_Y - 24,
          scale: 0.85,
        }),
        (
          [
            ['mdiSteering', 'Driving'],
            ['mdiBagSuitcase', 'Loading'],
            ['mdiBroom', 'Cleaning'],
            ['mdiClipboardCheck', 'Paperwork'],
          ] as const
        ).map(([icon, label], index) =>
          Badge({
            x: 130 + index * 215,
            y: 100,
            icon,
            label,
            color: index ? 'plum' : 'teal',
            enter: 2 + index * 1.1,
          }),
        ),
        Stopwatch({ x: 1070, y: 250, scale: 1.2, minutes: 55 * getProgress(1, 6.5) }),
        Label({ x: 1070, y: 424, text: 'Working time', size: 42 }),
      ],
    },
    {
      caption:
        'Breaks and rest do not count. Nor does a wait of known length when you need not stay at your post.',
      draw: ({ getProgress, tweenValue }) => [
        Stopwatch({ x: 336, y: 176, minutes: tweenValue(0, 20, 5.6, 7), enter: 5.2 }),
        Badge({
          x: 946,
          y: 176,
          radius: 100,
          icon: 'mdiTimerPauseOutline',
          color: 'border',
          enter: 5.4,
        }),
        (
          [
            ['driving', 'Driving', 100],
            ['break', 'Break', 640],
            ['work', 'Loading', 370],
            ['waiting', 'Waiting', 910],
          ] as const
        ).map(([activity, label, endX], index) =>
          Timeline({
            x: tweenValue(
              100 + index * 270,
              endX + (index % 2 ? 40 : -30),
              0.6 + index * 1.2,
              1.8 + index * 1.2,
            ),
            y: 122 + 250 * getProgress(0.6 + index * 1.2, 1.8 + index * 1.2),
            width: 262,
            progress: 1,
            segments: [[activity, 1, label]],
          }),
        ),
        Stroke('M52 400v46H620v-46', 'teal', 6),
        Stroke('M662 400v46H1230v-46', 'muted', 6),
        Text('Working time', 336, 500, { size: 44, color: 'teal' }),
        Text('Not working time', 946, 500, { size: 44, color: 'muted' }),
      ],
    },
    {
      caption: 'You must not work more than 60 hours in any one week.',
      draw: ({ getProgress }) => [
        ReferencePeriod(
          (hours, index) => hours * getProgress(0.3 + index * 0.2, 1 + index * 0.2),
          (hours) => (hours === 60 ? 'amber' : 'plum'),
        ),
        LimitLine({ hours: 60, label: 'maximum', color: 'red', enter: 1.8 }),
      ],
    },
    {
      caption: 'Your average must be 48 hours a week or less, usually measured over 17 weeks.',
      draw: ({ tweenValue }) => [
        ReferencePeriod(
          (hours) => tweenValue(hours, AVERAGE_HOURS, 2, 5),
          () => 'plum',
        ),
        LimitLine({ hours: AVERAGE_HOURS, label: 'average', color: 'ink', enter: 0.8 }),
      ],
    },
    {
      caption: 'Never work more than 6 hours without a break, even if little of it was driving.',
      draw: ({ getProgress }) => [
        Statistic({
          x: 640,
          y: 110,
          value: `${Math.min(6, Math.floor(6.5 * getProgress(0.4, 5.5)))} h`,
          label: 'working time',
          color: 'plum',
        }),
        Timeline({
          x: 100,
          y: 330,
          progress: getProgress(0.4, 5.5),
          bracket: { from: 0, to: 6, label: '6 hours at most' },
          segments: [
            ['work', 2, 'Work'],
            ['driving', 2, 'Driving'],
            ['work', 2, 'Work'],
            ['break', 0.5, 'Break'],
          ],
        }),
      ],
    },
    {
      caption: 'Work over 6 hours and you need 30 minutes of breaks. Over 9 hours, you need 45.',
      draw: ({ getProgress }) => [
        Text('Over 6 hours, up to 9', 70, 56, { align: 'left', size: 40 }),
        Timeline({
          x: 70,
          y: 144,
          width: 1140,
          span: 10.75,
          progress: getProgress(0.3, 3.4),
          segments: [
            ['work', 3],
            ['break', 0.25, '15'],
            ['work', 3],
            ['break', 0.25, '15'],
            ['work', 2],
          ],
        }),
        Pill({ x: 1100, y: 56, text: '30 min', color: 'amber', icon: 'mdiCoffee', enter: 3 }),
        Text('Over 9 hours', 70, 330, { align: 'left', size: 40 }),
        Timeline({
          x: 70,
          y: 418,
          width: 1140,
          progress: getProgress(3.8, 6.8),
          segments: [
            ['work', 3],
            ['break', 0.25, '15'],
            ['work', 3],
            ['break', 0.25, '15'],
            ['work', 2],
            ['break', 0.25, '15'],
            ['work', 2],
          ],
        }),
        Pill({ x: 1100, y: 330, text: '45 min', color: 'amber', icon: 'mdiCoffee', enter: 6.4 }),
      ],
    },
    {
      caption:
        'Night is 1 to 5 in the morning. Work during it, and you are normally limited to 10 hours in 24.',
      draw: ({ getProgress }) => [
        Group({ enter: 0.3 }, [
          Rect(212, 30, 336, 400, 'navy', 24),
          Icon('mdiWeatherNight', 380, 96, 84, 'amber'),
          Text('01:00 to 05:00', 380, 172, { color: 'white', size: 40 }),
        ]),
        Timeline({
          x: 380,
          y: 350,
          width: 840,
          vehicle: 'coach',
          progress: getProgress(2.5, 6.8),
          segments: [['work', 10, 'Working time']],
          bracket: { from: 0, to: 10, label: '10 hours in 24' },
        }),
      ],
    },
  ],
};
