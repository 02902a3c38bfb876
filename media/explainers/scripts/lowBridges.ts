import {
  ArchBridge,
  BusRear,
  GirderBridge,
  HeightLimitSign,
  HeightMarkers,
} from '../illustrations/lowBridges';
import {
  Arrow,
  BusAbove,
  BusSide,
  Countryside,
  Cross,
  Dimension,
  FocusRing,
  Ground,
  GROUND_Y,
  Group,
  Icon,
  Line,
  Person,
  Phone,
  Pill,
  POSES,
  Rect,
  Shape,
  Stroke,
  Text,
  Tick,
  Town,
  type VideoScript,
} from '../kit';

export const lowBridges: VideoScript = {
  topicId: 'low-bridges',
  title: 'Low bridges',
  posterSceneIndex: 4,
  scenes: [
    {
      caption:
        'Know your height before you drive. A bus over 3 metres high needs a notice in the cab.',
      draw: ({ getProgress }) => [
        Town(),
        BusSide({ x: 800, y: GROUND_Y, scale: 1.4 }),
        Dimension({ from: [1215, GROUND_Y], to: [1215, 189], progress: getProgress(0.5, 2.2) }),
        Pill({ x: 1160, y: 120, text: '4.4 m', enter: 2 }),
        Group({ x: 210, y: 200, enter: 3.6 }, [
          Line(
            [
              [0, 0],
              [238, 160],
            ],
            'ink',
          ),
          Rect(-165, -100, 330, 200, { fill: 'amber', stroke: 'ink', lineWidth: 6 }, 16),
          Text('Vehicle height', 0, -52),
          Text('14′ 5″', 0, 28, { size: 88 }),
        ]),
      ],
    },
    {
      caption:
        'A height in a red circle is an order: nothing taller may pass. A triangle warns of low headroom.',
      draw: ({ getProgress }) => [
        Countryside(),
        Rect(382, 300, 16, 196, 'muted'),
        HeightLimitSign({ x: 390, y: 200, scale: 1.45 * getProgress(0, 0.6) }),
        Pill({ x: 390, y: 430, text: 'Prohibits', color: 'red', enter: 1.6 }),
        Group({ x: 890, enter: 4.6 }, [
          Rect(-8, 300, 16, 196, 'muted'),
          Shape('M0 44L178 340H-178Z', { fill: 'white', stroke: 'red', lineWidth: 30 }),
          Group({ y: 236 }, [HeightMarkers(46), Text('13′-0″', 0, 4, { size: 52 })]),
          Pill({ y: 430, text: 'Warns', color: 'amber' }),
        ]),
      ],
    },
    {
      caption:
        'Compare every sign with your own height. If the bridge is lower, or you are unsure, stop.',
      draw: ({ getProgress, tweenValue }) => [
        Ground(),
        GirderBridge(),
        Rect(494, 200, 12, 296, 'muted'),
        Dimension({ from: [200, 490], to: [200, 262], progress: getProgress(0.5, 1.8) }),
        Pill({ x: 200, y: 380, text: '4.0 m', color: 'ink', enter: 1.4 }),
        HeightLimitSign({ x: 500, y: 116, scale: 0.9 }),
        BusSide({ x: tweenValue(1400, 930, 0, 3.5), y: GROUND_Y, scale: 1.22 }),
        Group({ enter: 3.8 }, Shape('M613 256q0 -27 28 -27H1219q28 0 28 27Z', 'red')),
        Line(
          [
            [360, 256],
            [360 + 900 * getProgress(3, 4.2), 256],
          ],
          'red',
          5,
          [16, 10],
        ),
        Pill({
          x: 930,
          y: 150,
          text: '4.4 m: too tall',
          color: 'red',
          icon: 'mdiHandBackRight',
          enter: 4.4,
        }),
      ],
    },
    {
      caption: 'An arch is lower at the sides. Stay by the kerb and your roof can hit the curve.',
      draw: ({ getProgress, tweenValue }) => [
        ArchBridge(),
        BusRear({
          x: tweenValue(430, 465, 0.3, 3.5),
          y: tweenValue(600, 506, 0.3, 3.5),
          scale: tweenValue(2, 1.36, 0.3, 3.5),
        }),
        FocusRing({ x: 396, y: 222, radius: 56, color: 'white', progress: getProgress(3.5, 4) }),
        Cross({ x: 330, y: 160, scale: 1.3, enter: 4 }),
      ],
    },
    {
      caption:
        'The signed height holds only between the markers. When it is clear, move slowly to the centre.',
      draw: ({ getProgress, tweenValue }) => [
        ArchBridge(),
        Group({ opacity: 0.5 * getProgress(0.6, 1.4) }, Rect(520, 176, 240, 324, 'greenBright')),
        Group({ enter: 0.6 }, Stroke('M520 180V500M760 180V500', 'green', 5, [16, 10])),
        Pill({ x: 640, y: 50, text: 'Signed height', color: 'white', enter: 0.8 }),
        BusRear({
          x: tweenValue(440, 640, 3, 5.5),
          y: tweenValue(600, 506, 4.4, 6.6),
          scale: tweenValue(1.8, 1.36, 4.4, 6.6),
        }),
        Tick({ x: 850, y: 380, scale: 1.3, enter: 6.6 }),
      ],
    },
    {
      caption:
        'Diversions and unfamiliar buses cause strikes. Check the route, and never trust a car sat nav.',
      draw: ({ getProgress, tweenValue }) => [
        Rect(0, 0, 1280, 576, 'grass'),
        Stroke('M0 430H1280M330 430V220q0 -70 70 -70H1280', 'road', 96),
        Stroke('M0 430H1280M330 370V220q0 -70 70 -70H1280', 'white', 4, [34, 26]),
        Rect(770, 366, 80, 128, 'brick', 6),
        Stroke('M810 0V576', 'muted', 52, [8, 14]),
        Stroke('M796 0V576M824 0V576', 'ink', 5),
        Rect(750, 94, 120, 112, 'steel', 6),
        Rect(740, 102, 140, 96, 'road'),
        HeightLimitSign({ x: 660, y: 288, scale: 0.9 }),
        Cross({ x: 810, y: 430, enter: 1.5 }),
        Shape('M230 406H280q26 0 26 -26V220q0 -94 94 -94H1240', {
          stroke: 'tealLight',
          lineWidth: 14,
          dash: [1300 * getProgress(2.5, 5.5), 2000],
          lineCap: 'butt',
        }),
        BusAbove({ x: tweenValue(-60, 130, 0, 2), y: 406, scale: 0.72 }),
        Pill({ x: 1070, y: 260, text: 'Checked route', icon: 'mdiCheckBold', enter: 5.2 }),
      ],
    },
    {
      caption:
        "If you hit a railway bridge, call the number on the bridge's plate at once, then the police.",
      draw: ({ getProgress }) => [
        Ground(),
        GirderBridge(),
        Rect(120, 320, 160, 100, { fill: 'white', stroke: 'red', lineWidth: 6 }, 8),
        Icon('mdiPhone', 160, 370, 52, 'ink'),
        Stroke('M200 354h56M200 386h56', 'ink', 9),
        FocusRing({ x: 200, y: 370, radius: 110, progress: getProgress(1.4, 2) }),
        Person({ x: 480, y: GROUND_Y, scale: 1.3, isMirrored: true, pose: POSES.phoning }),
        Phone({ x: 750, y: 270, contact: 'Rail', scale: 1.2, enter: 2.6 }),
        Arrow({ from: [875, 270], to: [975, 270], progress: getProgress(5, 5.6) }),
        Phone({ x: 1100, y: 270, contact: '999', scale: 1.2, enter: 5.6 }),
      ],
    },
  ],
};
