import { Circuit, LOOSE_NUT_INDEX } from '../illustrations/walkaroundChecks';
import {
  Arc,
  BusFront,
  BusInterior,
  BusSide,
  Circle,
  Cross,
  Dimension,
  DrivingControls,
  FocusRing,
  Form,
  getPolarPoint,
  Ground,
  GROUND_Y,
  Group,
  Handrail,
  Icon,
  Label,
  Line,
  Person,
  Pill,
  POSES,
  Rect,
  Repeat,
  Seat,
  Shape,
  Stroke,
  Tick,
  Town,
  Walker,
  Wheel,
  type VideoScript,
} from '../kit';

export const walkaroundChecks: VideoScript = {
  topicId: 'walkaround-checks',
  title: 'Walkaround checks',
  posterSceneIndex: 4,
  scenes: [
    {
      caption:
        'You are responsible for the bus being safe. Walk round it the same way before every duty.',
      draw: ({ getProgress }) => Circuit(getProgress(0.2, 7)),
    },
    {
      caption: 'At the front, check the mirrors, windscreen, wipers, lights and number plate.',
      draw: ({ seconds, tweenValue }) => [
        Ground(),
        BusFront({
          x: 640,
          y: GROUND_Y + 10,
          scale: 2.15,
          hasHeadlights: seconds > 3.6,
          wiperAngle: 20 + 50 * Math.cos(tweenValue(0, 4 * Math.PI, 2, 5)),
        }),
        Pill({ x: 250, y: 170, text: 'Mirrors', target: [478, 284], enter: 1.2 }),
        Pill({ x: 1030, y: 170, text: 'Windscreen', target: [730, 280], enter: 2 }),
        Pill({ x: 1030, y: 300, text: 'Wipers', target: [720, 368], enter: 2.8 }),
        Pill({ x: 250, y: 380, text: 'Lights', target: [500, 428], enter: 3.6 }),
        Pill({ x: 1030, y: 430, text: 'Number plate', target: [684, 460], enter: 4.4 }),
      ],
    },
    {
      caption:
        'Tyres need at least 1 millimetre of tread across three-quarters of the width, all round.',
      draw: ({ getProgress, tweenValue }) => [
        Ground(),
        Wheel({ x: 250, y: 306, scale: 1.9, rotation: tweenValue(0, 180, 4.5, 7) }),
        Group({ x: 250, y: 306 }, Arc(184, 0, tweenValue(0, 360, 4.5, 7), 'tealLight', 12)),
        Shape('M570 496V320q0 -60 60 -60H1130q60 0 60 60V496Z', 'ink'),
        Repeat(5, (index) => Rect(660 + index * 102, 250, 34, 62, 'background', 8)),
        Group({ x: 881, y: tweenValue(-50, 0, 0.3, 1.5) }, [
          Rect(-6, 220, 12, 90, 'orange'),
          Rect(-54, 246, 108, 14, 'steel', 4),
          Rect(-20, 130, 40, 118, 'steel', 8),
        ]),
        Pill({ x: 880, y: 90, text: 'At least 1 mm', color: 'amber', enter: 1.5 }),
        Dimension({
          from: [648, 370],
          to: [1113, 370],
          color: 'tealLight',
          progress: getProgress(2.4, 3.8),
        }),
        Label({ x: 880, y: 430, text: '¾ of the width', color: 'white', size: 42, enter: 3.4 }),
      ],
    },
    {
      caption:
        'Look for cuts and bulges. A moved indicator or a rust streak can mean a loose wheel nut.',
      draw: ({ getProgress, tweenValue }) => [
        Group({ x: 400, y: 288 }, [
          Circle(0, 0, 256, 'ink'),
          Circle(0, 0, 180, 'border'),
          Circle(0, 0, 56, 'steel'),
          Stroke('M84 -222l26 12l-4 12l30 16', 'redPale', 6),
          Line([[83, 83], getPolarPoint(tweenValue(118, 170, 4.5, 5.5), 135)], 'brick', 20),
          Repeat(8, (index) => {
            const [x, y] = getPolarPoint(118, index * 45);
            const isLoose = index === LOOSE_NUT_INDEX;
            const rotation =
              index * 45 + (index % 2 ? -112 : 112) + (isLoose ? tweenValue(0, 80, 2.6, 4) : 0);
            return Group({ x, y, rotation }, [
              Shape('M-19 -6L0 -44L19 -6A20 20 0 1 1 -19 -6Z', isLoose ? 'red' : 'amber'),
              Icon('mdiHexagon', 0, 0, 30, 'muted'),
            ]);
          }),
          FocusRing({ x: 118, radius: 58, color: 'red', progress: getProgress(3.6, 4.2) }),
        ]),
        Pill({ x: 900, y: 90, text: 'Cut', color: 'red', target: [552, 96], enter: 0.8 }),
        Pill({
          x: 960,
          y: 250,
          text: 'Indicator has moved',
          color: 'red',
          target: [576, 284],
          enter: 4,
        }),
        Pill({
          x: 920,
          y: 440,
          text: 'Rust streak',
          color: 'brickDark',
          target: [540, 418],
          enter: 5.2,
        }),
      ],
    },
    {
      caption:
        'Down each side, try the doors and exits. Check the bodywork and fuel cap, and look for leaks.',
      draw: ({ getProgress, tweenValue }) => [
        Town(),
        BusSide({ x: 640, y: GROUND_Y, scale: 1.6, doorOpening: getProgress(1, 1.8) }),
        Circle(740, 440, 13, { fill: 'steel', stroke: 'ink' }),
        Group({ enter: 5.6 }, Rect(930, 504, 110, 14, 'ink', 7)),
        Walker({
          fromX: 150,
          toX: 1140,
          y: GROUND_Y + 40,
          size: 0.95,
          progress: tweenValue(0, 1, 0.6, 6.8),
        }),
        Pill({ x: 150, y: 80, text: 'Doors', target: [300, 350], enter: 1.2 }),
        Pill({ x: 450, y: 80, text: 'Bodywork', target: [580, 285], enter: 3.6 }),
        Pill({ x: 780, y: 80, text: 'Fuel cap', target: [740, 420], enter: 4.6 }),
        Pill({ x: 1120, y: 80, text: 'Leaks', target: [990, 498], enter: 5.8 }),
      ],
    },
    {
      caption:
        'Inside, check the seats, rails, emergency exit and extinguisher. Then test the brakes and horn.',
      draw: ({ getProgress }) => [
        BusInterior([
          Rect(120, 170, 96, 268, { fill: 'grass', stroke: 'green' }, 8),
          Icon('mdiExitRun', 168, 240, 70, 'green'),
          [320, 460, 600].map((x) => Seat({ x, y: 440, scale: 1.3 })),
          Handrail(700),
          Icon('mdiFireExtinguisher', 850, 394, 100, 'red'),
          Seat({ x: 1030, y: 440, scale: 1.3 }),
          DrivingControls({ x: 1030, y: 440, scale: 1.3 }),
          Walker({ fromX: 250, toX: 935, y: 438, size: 1.4, progress: getProgress(0.3, 6) }),
        ]),
        [168, 460, 700, 850, 1110].map((x, index) => Tick({ x, y: 70, enter: 0.8 + index * 1.25 })),
      ],
    },
    {
      caption:
        'Report every defect in writing. If it could make the bus unsafe, do not drive until it is fixed.',
      draw: ({ getProgress, tweenValue }) => [
        Town(),
        Form({
          x: 230,
          y: 260,
          scale: 1.4,
          title: 'Defects',
          tickCount: Math.floor(tweenValue(0, 3.2, 0.2, 2)),
        }),
        Cross({ x: 131, y: 404, scale: 0.75, enter: 2.4 }),
        BusSide({ x: 900, y: GROUND_Y, scale: 1.2 }),
        Person({ x: 480, y: GROUND_Y + 20, scale: 1.05, pose: POSES.holding, isMirrored: true }),
        FocusRing({ x: 742, y: 468, radius: 52, color: 'red', progress: getProgress(2.6, 3.2) }),
        Pill({
          x: 900,
          y: 140,
          text: 'Out of service',
          color: 'red',
          icon: 'mdiWrench',
          enter: 4.6,
        }),
      ],
    },
  ],
};
