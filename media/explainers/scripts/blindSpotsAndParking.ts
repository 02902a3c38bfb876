import { BlindZone, TURN_RADIUS, TurningBus } from '../illustrations/blindSpotsAndParking';
import {
  Badge,
  BusAbove,
  BusSide,
  CarAbove,
  Circle,
  CoachSide,
  CyclistAbove,
  Dimension,
  GROUND_Y,
  Group,
  Icon,
  isFlashOn,
  Label,
  Line,
  PersonAbove,
  Pill,
  Rect,
  Repeat,
  RoadAbove,
  Shape,
  Stroke,
  Town,
  Walker,
  type VideoScript,
} from '../kit';

export const blindSpotsAndParking: VideoScript = {
  topicId: 'blind-spots-and-parking',
  title: 'Blind spots and parking',
  posterSceneIndex: 0,
  scenes: [
    {
      caption:
        'Mirrors show only narrow strips. Blind spots lie in front, along both sides and directly behind.',
      draw: ({ getProgress }) => [
        Group(
          { opacity: getProgress(0.2, 1) },
          Shape('M896 222L60 130V226ZM896 354L60 446V350Z', 'tealLight'),
        ),
        BlindZone({ data: 'M904 214L1040 170Q1076 288 1040 406L904 362Z', enter: 3.2 }),
        BlindZone({ data: 'M890 208L380 150V50H800Z', enter: 4.2 }),
        BlindZone({ data: 'M800 376L380 426V526H660Z', enter: 4.8 }),
        BlindZone({ data: 'M410 236H60V340H410Z', enter: 5.8 }),
        BusAbove({ x: 660, y: 288, scale: 2.05 }),
        Icon('mdiSteering', 842, 308, 36, 'ink'),
        Label({ x: 160, y: 188, text: 'Mirror', enter: 0.8 }),
        Label({ x: 160, y: 388, text: 'Mirror', enter: 0.8 }),
        PersonAbove({ x: 980, y: 270, scale: 1.5, rotation: 90, enter: 3.4 }),
        CyclistAbove({ x: 690, y: 124, scale: 2.4, enter: 4.4 }),
        CarAbove({ x: 540, y: 468, scale: 1.6, enter: 5 }),
        CarAbove({ x: 280, y: 288, scale: 1.7, color: 'plum', enter: 6 }),
        Pill({ x: 1080, y: 80, text: 'Blind spots', color: 'red', enter: 3.2 }),
      ],
    },
    {
      caption:
        'A child close in front can be below your line of sight. Look there before you move off.',
      draw: ({ getProgress }) => [
        Town(),
        CoachSide({ x: 1180, y: GROUND_Y, scale: 2.1 }),
        Line(
          [
            [740, 250],
            [740 - 510 * getProgress(0.3, 1.6), 250 + 246 * getProgress(0.3, 1.6)],
          ],
          'ink',
          5,
          [14, 10],
        ),
        BlindZone({ data: 'M630 303L230 496H630Z', enter: 1.6 }),
        Badge({ x: 740, y: 250, icon: 'mdiEye', radius: 34, color: 'ink' }),
        Walker({
          fromX: 120,
          toX: 570,
          y: GROUND_Y,
          size: 0.72,
          outfit: 'red',
          progress: getProgress(1.5, 5),
        }),
        Pill({
          x: 330,
          y: 200,
          text: 'Out of sight',
          color: 'red',
          icon: 'mdiEyeOff',
          target: [550, 372],
          enter: 5,
        }),
      ],
    },
    {
      caption:
        'Before turning left, check the nearside mirror. If a cyclist is there, wait and let them go.',
      draw: ({ seconds, getProgress, tweenValue }) => [
        RoadAbove({ y: 400, laneWidth: 170 }),
        Shape('M760 0V130Q760 232 660 232H1140Q1060 232 1060 130V0Z', 'road'),
        Stroke('M910 0V210', 'white', 5, [34, 24]),
        Group(
          { opacity: 0.45 * getProgress(1.6, 2.2), exit: 5.6 },
          Shape('M690 288L160 200V300Z', 'tealLight'),
        ),
        BusAbove({ x: tweenValue(250, 500, 0, 2), y: 340, scale: 1.6 }),
        isFlashOn(seconds) &&
          [-186, 182].map((offset) =>
            Circle(tweenValue(250, 500, 0, 2) + offset, 302, 12, 'amber'),
          ),
        CyclistAbove({ x: tweenValue(-40, 1170, 0, 7), y: 258, scale: 2 }),
        Pill({ x: 370, y: 80, text: 'Nearside mirror, then wait', icon: 'mdiEye', enter: 2 }),
      ],
    },
    {
      caption:
        'As you steer one way, the rear overhang swings the other. Watch it in your mirrors.',
      draw: ({ getProgress, tweenValue }) => [
        Rect(0, 0, 1280, 576, 'road'),
        Rect(-80, -80, 520, 330, { fill: 'border', stroke: 'steel', lineWidth: 10 }, 80),
        Stroke('M0 440H1280', 'white', 5, [54, 38]),
        Group(
          { opacity: 0.6, x: 480, y: 170 },
          Repeat(
            24,
            (index) =>
              index < 24 * getProgress(1, 4.5) &&
              Group({ rotation: -index * 1.45 }, Rect(-156, TURN_RADIUS + 20, 60, 42, 'red', 12)),
          ),
        ),
        TurningBus({
          x: 480,
          y: 170,
          radius: TURN_RADIUS,
          size: 2.4,
          angle: tweenValue(0, 34, 1, 4.5),
        }),
        CarAbove({ x: 170, y: 505, scale: 2.2, rotation: 180, color: 'sky' }),
        Pill({ x: 900, y: 500, text: 'Tail swing', color: 'red', target: [470, 462], enter: 3.6 }),
      ],
    },
    {
      caption: 'To reverse, get someone to guide you. If you lose sight of them, stop at once.',
      draw: ({ tweenValue }) => {
        const busX = tweenValue(900, 720, 0.4, 4.8);
        const guideY = tweenValue(166, 280, 3.4, 4.8);
        return [
          Rect(0, 0, 1280, 576, 'road'),
          Stroke('M700 200H100V376H700', 'amber', 6),
          Group({ opacity: 0.45 }, Shape(`M${busX + 236} 224L120 96V230Z`, 'tealLight')),
          BusAbove({ x: busX, y: 288, scale: 2 }),
          PersonAbove({ x: 260, y: guideY, scale: 2.2, outfit: 'driver' }),
          Pill({
            x: 640,
            y: 480,
            text: 'Guide in your mirror',
            color: 'green',
            icon: 'mdiEye',
            exit: 4.2,
          }),
          Pill({
            x: 640,
            y: 480,
            text: 'Out of sight: stop',
            color: 'red',
            icon: 'mdiHandBackRight',
            enter: 4.6,
          }),
        ];
      },
    },
    {
      caption: 'When you park, apply the parking brake, switch off the engine and secure the bus.',
      draw: ({ getProgress, tweenValue }) => [
        Town(),
        BusSide({
          x: tweenValue(900, 700, 0, 1.6),
          y: GROUND_Y,
          scale: 1.1,
          doorOpening: getProgress(3.4, 4) - getProgress(5, 5.6),
        }),
        Group(
          { enter: 4 },
          Walker({
            fromX: 470,
            toX: 260,
            y: GROUND_Y + 16,
            size: 0.75,
            progress: getProgress(4.2, 6.4),
          }),
        ),
        Badge({
          x: 340,
          y: 100,
          icon: 'mdiCarBrakeParking',
          label: 'Parking brake',
          color: 'red',
          enter: 1.6,
        }),
        Badge({
          x: 660,
          y: 100,
          icon: 'mdiEngineOff',
          label: 'Engine off',
          color: 'ink',
          enter: 3,
        }),
        Badge({ x: 960, y: 100, icon: 'mdiLock', label: 'Secure', enter: 5.4 }),
      ],
    },
    {
      caption:
        'A bus left on the road at night must show lights. Do not park within 10 metres of a junction.',
      draw: ({ getProgress }) => [
        RoadAbove({ y: 380, laneWidth: 130 }),
        Rect(960, 0, 220, 252, 'road'),
        Group({ opacity: 0.6 * getProgress(0, 1) }, Rect(0, 0, 1280, 576, 'navy')),
        Icon('mdiWeatherNight', 90, 80, 90, 'amber'),
        Group(
          { enter: 1.6 },
          [264, 322].map((y) => [Circle(160, y, 17, 'red'), Circle(560, y, 17, 'amberPale')]),
        ),
        BusAbove({ x: 360, y: 294, scale: 1.6 }),
        Pill({
          x: 360,
          y: 150,
          text: 'Lights on',
          color: 'amber',
          icon: 'mdiCarParkingLights',
          enter: 2,
        }),
        Dimension({
          from: [958, 290],
          to: [620, 290],
          color: 'white',
          progress: getProgress(4.4, 5.6),
        }),
        Pill({ x: 790, y: 200, text: '10 m clear', color: 'white', enter: 5.4 }),
      ],
    },
  ],
};
