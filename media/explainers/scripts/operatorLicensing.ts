import { EnforcementCar, SeatingPlan } from '../illustrations/operatorLicensing';
import {
  Arrow,
  Badge,
  Building,
  BusSide,
  Circle,
  CoachSide,
  Countryside,
  FocusRing,
  Form,
  getPassengerOutfit,
  Ground,
  GROUND_Y,
  Group,
  isFlashOn,
  Label,
  Line,
  Person,
  Pill,
  POSES,
  Repeat,
  SeaCrossing,
  Statistic,
  Stroke,
  Text,
  Town,
  Walker,
  type VideoScript,
} from '../kit';

export const operatorLicensing: VideoScript = {
  topicId: 'operator-licensing',
  title: 'Operator licensing',
  posterSceneIndex: 0,
  scenes: [
    {
      caption:
        "A bus built for 9 or more passengers needs a PSV operator's licence if anyone pays.",
      draw: ({ tweenValue }) => [
        Town(),
        BusSide({
          x: tweenValue(1150, 930, 0, 2),
          y: GROUND_Y,
          scale: 1.2,
          doorOpening: tweenValue(0, 1, 2, 2.6),
        }),
        Repeat(9, (index) =>
          Person({
            x: 560 - index * 60,
            y: GROUND_Y + 20,
            scale: 0.8,
            outfit: getPassengerOutfit(index),
            enter: 0.4 + index * 0.3,
          }),
        ),
        Pill({
          x: 320,
          y: 290,
          text: 'Built for 9 or more',
          color: 'amber',
          icon: 'mdiCurrencyGbp',
          enter: 3.2,
        }),
        Pill({
          x: 930,
          y: 120,
          text: "Operator's licence",
          icon: 'mdiCertificate',
          target: [930, 232],
          enter: 4.5,
        }),
      ],
    },
    {
      caption:
        'Traffic commissioners grant the licences. A standard licence needs a qualified transport manager.',
      draw: ({ getProgress, tweenValue }) => [
        Ground(),
        Badge({
          x: 190,
          y: 260,
          radius: 90,
          color: 'navy',
          icon: 'mdiScaleBalance',
          label: 'Traffic\ncommissioner',
        }),
        Arrow({
          from: [310, 260],
          to: [620, 260],
          color: 'steel',
          progress: getProgress(0.6, 2.6),
        }),
        Form({
          x: tweenValue(340, 455, 0.6, 2.6),
          y: 260,
          scale: 0.55,
          icon: 'mdiCertificate',
          tickCount: 4,
          enter: 0.5,
        }),
        Building({ x: 800, y: GROUND_Y - 4, scale: 1.15, name: 'Operator' }),
        Walker({
          fromX: 1320,
          toX: 1090,
          y: GROUND_Y,
          size: 1.5,
          outfit: 'blue',
          pose: POSES.holding,
          progress: getProgress(3, 5),
        }),
        Pill({
          x: 1020,
          y: 100,
          text: 'Transport manager',
          color: 'amber',
          target: [1090, 205],
          enter: 5,
        }),
      ],
    },
    {
      caption:
        'A standard national licence is for work in Great Britain. Going abroad needs an international one.',
      draw: ({ getProgress }) => [
        SeaCrossing(0.1 * getProgress(0.3, 2) + 0.9 * getProgress(3.2, 6.8)),
        Arrow({ from: [50, 110], to: [400, 110], color: 'teal', progress: getProgress(0.3, 2) }),
        Label({ x: 50, y: 62, align: 'left', text: 'Standard national', size: 38, color: 'teal' }),
        Arrow({
          from: [50, 226],
          to: [1230, 226],
          color: 'orange',
          progress: getProgress(3.2, 6.8),
        }),
        Label({
          x: 50,
          y: 178,
          align: 'left',
          text: 'Standard international',
          size: 38,
          color: 'orange',
          enter: 3.2,
        }),
      ],
    },
    {
      caption:
        'A restricted licence allows two vehicles for 8 passengers, or 16 if this is not your main business.',
      draw: ({ tweenValue }) => {
        const seatCount = Math.round(tweenValue(0, 8, 1, 3) + tweenValue(0, 8, 4.2, 6));
        return [
          SeatingPlan({ x: 380, y: 160, seatCount }),
          SeatingPlan({ x: 380, y: 410, seatCount, enter: 0.8 }),
          Statistic({ x: 950, y: 120, value: 'Up to 8', label: 'passengers each', enter: 2.6 }),
          Statistic({
            x: 950,
            y: 370,
            value: 'Up to 16',
            label: 'if not the main business',
            color: 'orange',
            enter: 5.2,
          }),
        ];
      },
    },
    {
      caption:
        "The operator's name and address go on the nearside. The licence disc must be on display.",
      draw: ({ getProgress }) => [
        Town(),
        BusSide({ x: 700, y: GROUND_Y, scale: 1.7 }),
        Stroke('M590 436h150M590 454h110', 'white', 8, [18, 5]),
        FocusRing({ x: 665, y: 445, radius: 92, progress: getProgress(0.8, 1.4) }),
        Pill({
          x: 980,
          y: 60,
          text: 'Name and address',
          color: 'ink',
          target: [730, 380],
          enter: 1.4,
        }),
        Group({ x: 120, y: 220, enter: 4 }, [
          Line(
            [
              [0, 0],
              [148, 160],
            ],
            'ink',
          ),
          Circle(0, 0, 80, { fill: 'white', stroke: 'navy', lineWidth: 12 }),
          Text('Disc', 0, 0, { size: 44 }),
        ]),
      ],
    },
    {
      caption:
        'DVSA officers can stop you on any road, using flashing amber lights. You must comply.',
      draw: ({ seconds, tweenValue }) => [
        Countryside(),
        EnforcementCar({
          x: tweenValue(640, 230, 0, 5),
          y: GROUND_Y,
          scale: 1.25,
          isLit: isFlashOn(seconds),
        }),
        CoachSide({ x: tweenValue(1250, 800, 0, 5.4), y: GROUND_Y, scale: 1.25 }),
        Pill({ x: 240, y: 250, text: 'DVSA', color: 'amber', icon: 'mdiAlarmLight', enter: 4.5 }),
      ],
    },
    {
      caption:
        'If they find a defect, they can prohibit the vehicle from being driven until it is fixed.',
      draw: ({ getProgress }) => [
        Countryside(),
        CoachSide({ x: 800, y: GROUND_Y, scale: 1.25 }),
        Walker({
          fromX: 240,
          toX: 540,
          y: GROUND_Y + 24,
          size: 0.95,
          outfit: 'officer',
          pose: POSES.pointing,
          progress: getProgress(0, 2.2),
        }),
        FocusRing({ x: 635, y: 466, radius: 52, color: 'red', progress: getProgress(2.2, 2.8) }),
        Pill({ x: 700, y: 160, text: 'Prohibition', color: 'red', icon: 'mdiCancel', enter: 3.2 }),
        Badge({ x: 960, y: 160, icon: 'mdiWrench', enter: 5.5 }),
      ],
    },
  ],
};
