import {
  Badge,
  DayRing,
  Group,
  Label,
  Panel,
  Person,
  Rect,
  Repeat,
  Statistic,
  Stroke,
  Text,
  Tick,
  Timeline,
  type Segment,
  type VideoScript,
} from '../kit';

const SIX_DAYS = Array.from({ length: 6 }, (): Segment[] => [
  ['duty', 13],
  ['rest', 11],
]).flat();

export const assimilatedRest: VideoScript = {
  topicId: 'assimilated-rest',
  title: 'Assimilated rules: rest',
  posterSceneIndex: 0,
  scenes: [
    {
      caption:
        'Within 24 hours of starting work, fit in 11 hours of daily rest. That leaves 13 for duty.',
      draw: ({ getProgress }) => [
        DayRing({
          x: 640,
          y: 288,
          progress: getProgress(0.4, 5.5),
          segments: [
            ['duty', 13],
            ['rest', 11],
          ],
        }),
        Statistic({ x: 1080, y: 260, value: '13 h', label: 'duty at most', enter: 2.8 }),
        Statistic({
          x: 200,
          y: 260,
          value: '11 h',
          label: 'regular rest',
          color: 'navy',
          enter: 4.6,
        }),
      ],
    },
    {
      caption: 'You may reduce it to 9 hours, at most three times between weekly rests.',
      draw: ({ tweenValue }) => {
        const restHours = tweenValue(11, 9, 0.6, 2.6);
        return [
          DayRing({
            x: 640,
            y: 288,
            progress: 1,
            segments: [
              ['duty', 24 - restHours],
              ['rest', restHours],
            ],
          }),
          Statistic({
            x: 1080,
            y: 260,
            value: `${24 - Math.round(restHours)} h`,
            label: 'duty at most',
          }),
          Statistic({
            x: 200,
            y: 260,
            value: `${Math.round(restHours)} h`,
            label: 'reduced rest',
            color: 'navy',
          }),
          Repeat(3, (index) =>
            Badge({
              x: 105 + index * 95,
              y: 430,
              radius: 40,
              icon: 'mdiBed',
              color: 'amber',
              enter: 3.4 + index * 0.6,
            }),
          ),
        ];
      },
    },
    {
      caption:
        'Or split it: at least 3 hours, then at least 9. That still counts as a regular rest.',
      draw: ({ getProgress }) => [
        DayRing({
          x: 640,
          y: 288,
          progress: getProgress(0.4, 5.5),
          segments: [
            ['duty', 4.5],
            ['rest', 3],
            ['duty', 7.5],
            ['rest', 9],
          ],
        }),
        Statistic({ x: 1080, y: 260, value: '3 h', label: 'first', color: 'navy', enter: 2.2 }),
        Statistic({ x: 200, y: 260, value: '9 h', label: 'second', color: 'navy', enter: 4.6 }),
      ],
    },
    {
      caption: 'With two drivers, each needs 9 hours of rest within 30 hours.',
      draw: ({ getProgress }) => {
        const progress = getProgress(0.4, 5.5);
        return [
          Person({ x: 90, y: 200, scale: 0.8 }),
          Person({ x: 90, y: 390, scale: 0.8, outfit: 'blue' }),
          Timeline({
            x: 160,
            y: 130,
            width: 1060,
            span: 30,
            progress,
            segments: [
              ['driving', 4.5],
              ['waiting', 4.5],
              ['driving', 4.5],
              ['waiting', 4.5],
              ['break', 1],
              ['work', 2],
              ['rest', 9, '9 h'],
            ],
          }),
          Timeline({
            x: 160,
            y: 320,
            width: 1060,
            progress,
            bracket: { from: 0, to: 30, label: '30 hours' },
            segments: [
              ['waiting', 4.5],
              ['driving', 4.5],
              ['waiting', 4.5],
              ['driving', 4.5],
              ['break', 1],
              ['work', 2],
              ['rest', 9, '9 h'],
            ],
          }),
        ];
      },
    },
    {
      caption:
        'Start a weekly rest after no more than six 24-hour periods. A regular one lasts 45 hours.',
      draw: ({ getProgress }) => [
        Repeat(6, (index) =>
          Label({
            x: 168 + index * 137,
            y: 170,
            text: `${index + 1}`,
            size: 56,
            color: 'teal',
            enter: 0.9 + index * 0.6,
          }),
        ),
        Badge({ x: 1050, y: 130, icon: 'mdiHome', color: 'blue', enter: 5.2 }),
        Timeline({
          x: 100,
          y: 280,
          progress: getProgress(0.3, 6),
          bracket: { from: 0, to: 144, label: 'Six 24-hour periods' },
          segments: [...SIX_DAYS, ['weeklyRest', 45, '45 h']],
        }),
      ],
    },
    {
      caption:
        'It can be reduced to 24 hours, but any two weeks in a row need at least one regular rest.',
      draw: ({ getProgress }) => [
        Text('Week 1', 50, 160, { align: 'left', size: 42 }),
        Timeline({
          x: 240,
          y: 160,
          width: 980,
          span: 189,
          progress: getProgress(0.3, 3),
          segments: [...SIX_DAYS, ['weeklyRest', 24, '24 h']],
        }),
        Label({ x: 1050, y: 66, text: 'Reduced', color: 'orange', size: 42, enter: 2.8 }),
        Text('Week 2', 50, 390, { align: 'left', size: 42 }),
        Timeline({
          x: 240,
          y: 390,
          width: 980,
          span: 189,
          progress: getProgress(3.5, 6.2),
          segments: [...SIX_DAYS, ['weeklyRest', 45, '45 h']],
        }),
        Label({ x: 1100, y: 486, text: 'Regular', color: 'blue', size: 42, enter: 6 }),
      ],
    },
    {
      caption:
        'Repay the shortfall in one block by the end of the third week after, joined to a rest of 9 hours or more.',
      draw: ({ getProgress, tweenValue }) => {
        const progress = getProgress(2, 5.5);
        return [
          ['Reduced', 'Week +1', 'Week +2', 'Week +3'].map((label, index) => [
            Panel(50 + index * 300, 260, 280, 220),
            Text(label, 190 + index * 300, 522, { size: 40, color: 'muted' }),
          ]),
          Stroke('M256 310Q698 -150 1141 310', 'steel', 4, [12, 12]),
          Rect(66, 320, 130, 104, 'blue', 14),
          Text('24 h', 131, 372, { color: 'white', size: 42 }),
          Rect(200, 322, 112, 100, { stroke: 'red', dash: [10, 10] }, 14),
          Group({ enter: 4.4 }, [
            Rect(1000, 320, 80, 104, 'navy', 14),
            Text('9 h', 1040, 372, { color: 'white', size: 40 }),
          ]),
          Group({ x: tweenValue(256, 1141, 2, 5.5), y: 372 - 270 * Math.sin(Math.PI * progress) }, [
            Rect(-58, -52, 116, 104, 'red', 14),
            Text('21 h', 0, 0, { color: 'white', size: 42 }),
          ]),
          Label({ x: 50, y: 70, align: 'left', text: '45 − 24 = 21 h', size: 48, enter: 0.6 }),
          Tick({ x: 1200, y: 270, enter: 5.8 }),
        ];
      },
    },
  ],
};
