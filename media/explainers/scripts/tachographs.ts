import { MODES, ModeSymbol, Printout, VehicleUnit } from '../illustrations/tachographs';
import {
  Arrow,
  Badge,
  CellGrid,
  Circle,
  clampFraction,
  CoachSide,
  Cross,
  Ground,
  GROUND_Y,
  Group,
  Icon,
  IdentityCard,
  Label,
  Person,
  Pill,
  POSES,
  Prohibition,
  Rect,
  Repeat,
  Text,
  Timeline,
  type VideoScript,
} from '../kit';

export const tachographs: VideoScript = {
  topicId: 'tachographs',
  title: 'Tachographs',
  posterSceneIndex: 1,
  scenes: [
    {
      caption:
        "Insert your own driver card when you take over the vehicle. Never use anyone else's.",
      draw: ({ seconds, tweenValue }) => [
        VehicleUnit({ x: 640, y: 160, text: seconds < 4 ? 'Insert card' : 'Card read' }),
        Group(
          { clip: 'M0 236H1280V576H0Z', exit: 4 },
          IdentityCard({
            x: 400,
            y: tweenValue(430, 120, 2, 4),
            title: 'Driver card',
            color: 'blue',
          }),
        ),
        Badge({
          x: 400,
          y: 400,
          radius: 66,
          icon: 'mdiCardAccountDetails',
          color: 'greenBright',
          label: 'Your own card',
          enter: 4.1,
        }),
        Prohibition({ x: 880, y: 400, icon: 'mdiAccountSwitch', label: 'No sharing', enter: 5 }),
      ],
    },
    {
      caption: 'It records four activities: driving, other work, availability, and break or rest.',
      draw: ({ seconds }) => {
        const activeIndex = Math.floor(clampFraction((seconds - 1.2) / 4.8) * 3.99);
        const active = MODES[activeIndex];
        return [
          VehicleUnit({ x: 640, y: 150, text: active?.label ?? '', mode: active?.mode }),
          MODES.map(({ mode, label, color }, index) =>
            Group({ x: 205 + index * 290, y: 400 }, [
              Circle(0, 0, 84, index <= activeIndex ? color : 'border'),
              ModeSymbol({ mode, color: 'white' }),
              Text(label, 0, 122, { size: 38 }),
            ]),
          ),
        ];
      },
    },
    {
      caption:
        'Driving is recorded for you. When you stop, it is your job to select the right mode.',
      draw: ({ seconds, tweenValue }) => [
        Ground(),
        VehicleUnit({
          x: 640,
          y: 130,
          scale: 0.85,
          text: seconds < 5 ? 'Driving' : 'Break or rest',
          mode: seconds < 5 ? 'driving' : 'rest',
        }),
        CoachSide({ x: tweenValue(100, 640, 0, 4.4), y: GROUND_Y, scale: 1.1, isMirrored: true }),
        Group(
          { enter: 4.2, exit: 6.2 },
          Icon('mdiHandPointingUp', 780, tweenValue(230, 186, 4.4, 5), 110, 'skinMedium'),
        ),
        Badge({ x: 1090, y: 390, icon: 'mdiCoffee', color: 'amber', enter: 5.2 }),
      ],
    },
    {
      caption: 'Work or rest away from the vehicle leaves a gap. Fill it in with a manual entry.',
      draw: ({ getProgress, tweenValue }) => [
        Rect(100, 250, 590, 104, { stroke: 'red', dash: [12, 10] }, 16),
        Label({ x: 395, y: 302, text: '?', size: 72, color: 'red', exit: 4 }),
        Timeline({
          x: 700,
          y: 302,
          width: 480,
          progress: getProgress(0.3, 2.5),
          vehicle: 'coach',
          segments: [['driving', 1, 'Driving']],
        }),
        Timeline({
          x: 100,
          y: tweenValue(110, 302, 4, 5.5),
          width: 590,
          progress: getProgress(2.2, 3.8),
          segments: [
            ['rest', 1, 'Rest'],
            ['work', 1, 'Yard work'],
          ],
          enter: 2,
        }),
        Pill({
          x: 395,
          y: 450,
          text: 'Manual entry',
          color: 'amber',
          icon: 'mdiPencil',
          enter: 5.4,
        }),
        Pill({
          x: 940,
          y: 450,
          text: 'Card inserted',
          color: 'ink',
          icon: 'mdiCardAccountDetails',
        }),
      ],
    },
    {
      caption: 'At a roadside check, you must show records for today and the previous 28 days.',
      draw: ({ tweenValue }) => {
        const dayCount = Math.round(tweenValue(0, 28, 2, 5.5));
        return [
          Ground(),
          Person({ x: 170, y: GROUND_Y, scale: 1.9, outfit: 'officer', pose: POSES.pointing }),
          CellGrid({
            x: 360,
            y: 130,
            count: 28,
            columnCount: 7,
            pitch: 86,
            getColor: (index) => (index >= 28 - dayCount ? 'teal' : 'border'),
          }),
          Rect(962, 388, 72, 72, 'amber', 17),
          Label({ x: 1052, y: 424, text: 'Today', size: 44, align: 'left' }),
          Label({
            x: 654,
            y: 72,
            text: `Previous ${dayCount} days`,
            size: 52,
            color: 'teal',
            enter: 2.6,
          }),
        ];
      },
    },
    {
      caption:
        'Card lost, stolen or faulty? Apply within 7 days. You may drive for up to 15 days without it.',
      draw: ({ tweenValue }) => {
        const dayCount = tweenValue(0, 7, 1.8, 3.6) + tweenValue(0, 8, 4.6, 6.8);
        return [
          IdentityCard({ x: 230, y: 150, rotation: -5, title: 'Driver card', color: 'blue' }),
          Cross({ x: 380, y: 210, enter: 0.6 }),
          Repeat(15, (index) => [
            Rect(
              72 + index * 76,
              330,
              68,
              96,
              index + 0.5 > dayCount ? 'steel' : index < 7 ? 'blue' : 'teal',
              12,
            ),
            Text(`${index + 1}`, 106 + index * 76, 378, { color: 'white', size: 40 }),
          ]),
          Pill({
            x: 720,
            y: 220,
            text: 'Apply by day 7',
            color: 'blue',
            target: [562, 330],
            enter: 3.4,
          }),
          Pill({ x: 960, y: 510, text: 'Drive until day 15', target: [1170, 426], enter: 6.4 }),
        ];
      },
    },
    {
      caption:
        'Meanwhile, print out at the start and end of each journey. Add your details and sign.',
      draw: ({ getProgress, tweenValue }) => [
        Ground(),
        Printout({
          x: 190,
          y: 80,
          label: 'Start',
          length: tweenValue(0, 320, 0.4, 2),
          signature: getProgress(2, 2.8),
        }),
        CoachSide({ x: tweenValue(520, 760, 2.4, 4.4), y: GROUND_Y, scale: 0.7, isMirrored: true }),
        Arrow({
          from: [400, 240],
          to: [880, 240],
          color: 'steel',
          progress: getProgress(2.4, 4.4),
        }),
        Printout({
          x: 1090,
          y: 80,
          label: 'End',
          length: tweenValue(0, 320, 4.2, 5.8),
          signature: getProgress(5.8, 6.8),
        }),
      ],
    },
  ],
};
