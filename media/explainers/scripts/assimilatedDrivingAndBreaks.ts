import {
  BarChart,
  buildWeekBars,
  CellGrid,
  Cross,
  Dimension,
  DutyTimeline,
  Label,
  Pill,
  Statistic,
  Tick,
  Timeline,
  type VideoScript,
} from '../kit';

export const assimilatedDrivingAndBreaks: VideoScript = {
  topicId: 'assimilated-driving-and-breaks',
  title: 'Assimilated rules: driving and breaks',
  posterSceneIndex: 4,
  scenes: [
    {
      caption: 'After four and a half hours of driving, you must take a break of 45 minutes.',
      draw: ({ getProgress }) =>
        DutyTimeline({
          vehicle: 'coach',
          activity: 'driving',
          totalLabel: 'driving',
          progress: getProgress(0.4, 5.5),
          segments: [
            ['driving', 4.5, '4 h 30'],
            ['break', 0.75, '45 min'],
          ],
        }),
    },
    {
      caption:
        'The driving adds up. Other work, such as loading cases, is not a break and resets nothing.',
      draw: ({ getProgress }) =>
        DutyTimeline({
          vehicle: 'coach',
          activity: 'driving',
          totalLabel: 'driving',
          progress: getProgress(0.4, 6.5),
          segments: [
            ['driving', 2, '2 h'],
            ['work', 0.75, 'Loading'],
            ['driving', 2.5, '2 h 30'],
            ['break', 0.75, '45 min'],
          ],
        }),
    },
    {
      caption: 'You can split the break: at least 15 minutes first, then at least 30.',
      draw: ({ getProgress }) => [
        DutyTimeline({
          vehicle: 'coach',
          activity: 'driving',
          totalLabel: 'driving',
          progress: getProgress(0.4, 5.5),
          segments: [
            ['driving', 2, '2 h'],
            ['break', 0.25, '15 min'],
            ['driving', 2.5, '2 h 30'],
            ['break', 0.5, '30 min'],
          ],
        }),
        Pill({
          x: 830,
          y: 500,
          text: '15, then 30',
          color: 'green',
          icon: 'mdiCheckBold',
          enter: 5.4,
        }),
      ],
    },
    {
      caption: 'The order matters. Take 30 minutes first and you still need another 30, not 15.',
      draw: ({ getProgress }) => [
        Timeline({
          x: 70,
          y: 110,
          width: 1060,
          span: 5.5,
          progress: getProgress(0.3, 3),
          segments: [
            ['driving', 2, '2 h'],
            ['break', 0.5, '30 min'],
            ['driving', 2.5, '2 h 30'],
            ['break', 0.25, '15 min'],
          ],
        }),
        Cross({ x: 1195, y: 110, enter: 3 }),
        Timeline({
          x: 70,
          y: 380,
          width: 1060,
          progress: getProgress(3.2, 6),
          segments: [
            ['driving', 2, '2 h'],
            ['break', 0.5, '30 min'],
            ['driving', 2.5, '2 h 30'],
            ['break', 0.5, '30 min'],
          ],
        }),
        Tick({ x: 1195, y: 380, enter: 6 }),
      ],
    },
    {
      caption:
        'The daily driving limit is 9 hours, counted from one daily or weekly rest to the next.',
      draw: ({ getProgress }) =>
        DutyTimeline({
          vehicle: 'coach',
          activity: 'driving',
          totalLabel: 'daily driving',
          progress: getProgress(0.4, 6),
          segments: [
            ['rest', 1.3],
            ['driving', 4.5, '4 h 30'],
            ['break', 0.75, '45 min'],
            ['driving', 4.5, '4 h 30'],
            ['rest', 1.3],
          ],
          bracket: { from: 1.3, to: 11.05, label: 'Between two rests' },
        }),
    },
    {
      caption: 'Twice a week you may drive for 10 hours. The most in one week is 56 hours.',
      draw: ({ getProgress }) => [
        BarChart({
          x: 60,
          y: 480,
          pitch: 134,
          unitHeight: 38,
          progress: getProgress(0.3, 4.5),
          limit: { value: 9, label: '9 h' },
          bars: buildWeekBars([9, 10, 9, 9, 10, 9], (hours) => (hours > 9 ? 'amber' : 'teal')),
        }),
        [261, 663].map((x, index) =>
          Label({ x, y: 64, text: '+1 h', color: 'orange', size: 42, enter: 2 + index * 1.3 }),
        ),
        Statistic({ x: 1070, y: 300, value: '56 h', label: 'weekly limit', enter: 4.8 }),
      ],
    },
    {
      caption:
        'Any two weeks in a row may total 90 hours. Drive 56 in one, and 34 are left for the next.',
      draw: ({ tweenValue }) => {
        const hours = Math.round(tweenValue(0, 56, 2.5, 4.5) + tweenValue(0, 34, 5, 7));
        return [
          Dimension({ from: [100, 90], to: [1170, 90] }),
          Pill({ x: 640, y: 90, text: '90 hours in two weeks', color: 'ink' }),
          CellGrid({
            x: 100,
            y: 150,
            count: 90,
            columnCount: 18,
            pitch: 60,
            getColor: (index) => {
              const columnOrder = (index % 18) * 5 + Math.floor(index / 18);
              if (columnOrder >= hours) return 'border';
              return columnOrder < 56 ? 'teal' : 'amber';
            },
          }),
          Pill({ x: 420, y: 505, text: 'This week: 56', enter: 4 }),
          Pill({ x: 970, y: 505, text: 'Next week: 34', color: 'amber', enter: 6.4 }),
        ];
      },
    },
  ],
};
