import { Casualty, CasualtyAbove, Compressions, Forearm } from '../illustrations/firstAid';
import {
  Arrow,
  BusSide,
  FocusRing,
  Ground,
  GROUND_Y,
  Group,
  isFlashOn,
  Person,
  Pill,
  POSES,
  Prohibition,
  Rect,
  Shape,
  SpeechBubble,
  Statistic,
  Stopwatch,
  Stroke,
  Text,
  Town,
  Walker,
  type VideoScript,
} from '../kit';

export const firstAid: VideoScript = {
  topicId: 'first-aid',
  title: 'First aid',
  posterSceneIndex: 3,
  scenes: [
    {
      caption: 'Deal with danger first: warn traffic and switch off engines. Then call 999.',
      draw: ({ seconds, getProgress }) => [
        Town(),
        BusSide({ x: 1000, y: GROUND_Y, hasHazardLights: seconds > 1.5 && isFlashOn(seconds) }),
        Casualty({ x: 200, y: GROUND_Y + 16, scale: 1.15 }),
        Walker({
          fromX: 760,
          toX: 480,
          y: GROUND_Y + 16,
          size: 1.1,
          pose: seconds > 4 ? POSES.phoning : POSES.standing,
          progress: getProgress(2.6, 5),
        }),
        Pill({
          x: 960,
          y: 120,
          text: '1  Make it safe',
          color: 'amber',
          target: [960, 278],
          enter: 1,
        }),
        Pill({ x: 440, y: 120, text: '2  Call 999', color: 'red', target: [474, 290], enter: 5 }),
      ],
    },
    {
      caption:
        'Check for a response. If there is none, open the airway and check for normal breathing.',
      draw: ({ seconds, tweenValue }) => [
        Ground(),
        Person({
          x: 330,
          y: GROUND_Y - 4,
          scale: 2.5,
          pose: {
            ...POSES.kneeling,
            hipHeight: 48,
            lean: tweenValue(36, 62, 2.4, 4),
            arms: [
              [30, 50],
              [tweenValue(26, 8, 2.4, 4), 52],
            ],
          },
        }),
        Casualty({ x: 640, y: GROUND_Y, scale: 2.5 }),
        Group(
          { exit: 2.6 },
          SpeechBubble({ x: 440, y: 170, text: 'Can you hear me?', enter: 0.3 }),
        ),
        Pill({ x: 720, y: 200, text: 'Tilt head, lift chin', target: [568, 420], enter: 3.4 }),
        Pill({
          x: 990,
          y: 310,
          text: 'Watch the chest',
          color: 'blue',
          icon: 'mdiLungs',
          target: [660, 420],
          enter: 5.2,
        }),
        seconds > 5.2 &&
          FocusRing({ x: 660, y: 430, radius: 54, progress: tweenValue(0, 1, 5.2, 5.8) }),
      ],
    },
    {
      caption: 'If they are unconscious but breathing normally, put them in the recovery position.',
      draw: ({ getProgress }) => [
        Rect(140, 110, 1000, 420, 'mint', 40),
        CasualtyAbove({
          x: 630,
          y: 270,
          scale: 1.35,
          progress: (getProgress(0.8, 2.2) + getProgress(2.6, 3.8) + getProgress(4.2, 5.8)) / 3,
        }),
        Pill({ x: 290, y: 56, text: '1  Arms', enter: 0.8 }),
        Pill({ x: 620, y: 56, text: '2  Far knee', enter: 2.6 }),
        Pill({ x: 980, y: 56, text: '3  Roll to you', enter: 4.2 }),
      ],
    },
    {
      caption:
        'Not breathing normally? Press the centre of the chest down 5 to 6 centimetres, twice a second.',
      draw: ({ seconds }) => [
        Ground(),
        Compressions({
          x: 330,
          y: GROUND_Y,
          scale: 3,
          depth: (1 - Math.cos(seconds * 4 * Math.PI)) / 2,
        }),
        Arrow({ from: [470, 220], to: [470, 360], color: 'red' }),
        Statistic({ x: 980, y: 110, value: '5 to 6 cm', label: 'deep', color: 'red', enter: 2.6 }),
        Statistic({ x: 980, y: 300, value: '2 a second', label: 'keep going', enter: 5 }),
      ],
    },
    {
      caption:
        'Press firmly on a bleeding wound. If an object is stuck in it, leave it and pad around it.',
      draw: ({ tweenValue }) => [
        Group({ clip: 'M0 0H630V576H0Z' }, [
          Forearm({ x: 300, y: 400, skin: 'skinLight', sleeve: 'plum' }),
          Rect(210, 350, 80, 30, 'red', 15),
          Group({ x: 250, y: tweenValue(-110, 0, 0.4, 2) }, [
            Rect(-70, 326, 140, 52, { fill: 'white', stroke: 'steel', lineWidth: 3 }, 12),
            Stroke('M-10 170V280L-40 310H70', 'skinMedium', 44),
            Rect(-42, -10, 66, 230, 'navy', 8),
          ]),
          Arrow({ from: [400, 170], to: [400, 300], color: 'teal', enter: 1.6 }),
          Text('Press firmly', 300, 516, { size: 42 }),
        ]),
        Group({ clip: 'M650 0H1280V576H650Z', enter: 3.2 }, [
          Forearm({ x: 950, y: 400, skin: 'skinLight', sleeve: 'plum' }),
          Rect(866, 350, 70, 24, 'red', 12),
          Shape('M886 364L868 230L930 272L912 364Z', { fill: 'bluePale', stroke: 'blue' }),
          [780, 932].map((x) =>
            Rect(
              x,
              tweenValue(160, 306, 5, 6.4),
              88,
              60,
              { fill: 'white', stroke: 'steel', lineWidth: 3 },
              24,
            ),
          ),
          Text('Pad around it', 950, 516, { size: 42 }),
        ]),
      ],
    },
    {
      caption:
        'Cool a burn with clean water for at least 20 minutes. Leave anything that is stuck to it.',
      draw: ({ seconds, tweenValue }) => [
        Forearm({ x: 380, y: 400, scale: 1.15, skin: 'skinLight', sleeve: 'teal' }),
        Group({ opacity: tweenValue(0.8, 0.3, 1, 6) }, Rect(300, 362, 140, 60, 'red', 30)),
        Group({ opacity: 0.75 }, Rect(348, 170, 44, tweenValue(0, 420, 0.2, 1.2), 'sky', 14)),
        seconds > 1.2 &&
          [360, 380].map((x, index) =>
            Shape(`M${x} 180V576`, {
              stroke: 'white',
              lineWidth: 5,
              dash: [26, 60],
              dashOffset: -seconds * 240 - index * 40,
            }),
          ),
        Stroke('M-20 90H310q60 0 60 60v10', 'steel', 56),
        Stroke('M200 60V30M164 28h72', 'muted', 16),
        Stopwatch({ x: 1010, y: 190, scale: 1.15, minutes: tweenValue(0, 20, 1, 6) }),
        Statistic({
          x: 1010,
          y: 400,
          value: `${Math.round(tweenValue(0, 20, 1, 6))} min`,
          label: seconds > 6 ? 'at least' : '',
        }),
      ],
    },
    {
      caption:
        'Keep casualties warm and stay with them. Give no food or drink, and move them only if in danger.',
      draw: ({ tweenValue }) => [
        Ground(),
        Person({ x: 190, y: GROUND_Y - 4, scale: 2.2, pose: POSES.kneeling }),
        Casualty({ x: 460, y: GROUND_Y, scale: 2.2 }),
        Group(
          {
            clip: `M${tweenValue(770, 404, 0.4, 2.4)} 380H780V500H${tweenValue(770, 404, 0.4, 2.4)}Z`,
          },
          [
            Shape('M410 498V430q0 -14 16 -14H690l36 -18q34 -6 40 100Z', 'red'),
            [436, 458].map((x) => Rect(x, 416, 8, 82, 'redPale')),
          ],
        ),
        Prohibition({ x: 720, y: 150, icon: 'mdiFood', label: 'Food or drink', enter: 3.4 }),
        Prohibition({ x: 1060, y: 150, icon: 'mdiArrowAll', label: 'Needless moving', enter: 5.4 }),
      ],
    },
  ],
};
