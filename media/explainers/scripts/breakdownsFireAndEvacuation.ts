import {
  Fire,
  Motorway,
  StoppedBus,
  WarningTriangle,
} from '../illustrations/breakdownsFireAndEvacuation';
import {
  CarAbove,
  CoachSide,
  Countryside,
  Dimension,
  getPassengerOutfit,
  Ground,
  GROUND_Y,
  Group,
  isFlashOn,
  Label,
  Person,
  PersonAbove,
  Pill,
  POSES,
  Prohibition,
  Rect,
  Repeat,
  RoadAbove,
  SpeechBubble,
  Stroke,
  Walker,
  type VideoScript,
} from '../kit';

export const breakdownsFireAndEvacuation: VideoScript = {
  topicId: 'breakdowns-fire-and-evacuation',
  title: 'Breakdowns, fire and evacuation',
  posterSceneIndex: 4,
  scenes: [
    {
      caption:
        'If you cannot leave the motorway, stop as far left as you can. Wheels left, hazard lights on.',
      draw: ({ seconds, getProgress, tweenValue }) => {
        const progress = getProgress(0.5, 4.5);
        return [
          Motorway(),
          StoppedBus({
            x: 100 + 720 * progress,
            y: 328 + 66 * Math.cos(Math.PI * progress),
            rotation: -11 * Math.sin(Math.PI * progress),
            scale: 1.6,
            isLit: seconds > 4.5 && isFlashOn(seconds),
          }),
          CarAbove({ x: tweenValue(-200, 1500, 0, 5), y: 516, scale: 1.7, color: 'sky' }),
          Pill({
            x: 820,
            y: 80,
            text: 'Hazard lights on',
            color: 'amber',
            icon: 'mdiHazardLights',
            enter: 4.8,
          }),
        ];
      },
    },
    {
      caption:
        'If it is safe, get everyone out on the side away from traffic, and well behind the barrier.',
      draw: ({ seconds, tweenValue }) => [
        Motorway(),
        Repeat(7, (index) => {
          const start = 0.4 + index * 0.45;
          const isOverBarrier = seconds > start + 1;
          return PersonAbove({
            x: tweenValue(970, 140 + index * 62, start + 0.9, start + 3.8),
            y: tweenValue(250, 60 + (index % 2) * 40, start, start + 1.4),
            rotation: isOverBarrier ? 180 : -90,
            scale: 1.5,
            outfit: index === 6 ? 'driver' : getPassengerOutfit(index),
          });
        }),
        StoppedBus({ x: 820, y: 262, scale: 1.6, isLit: isFlashOn(seconds) }),
        CarAbove({ x: ((seconds * 420) % 1700) - 200, y: 516, scale: 1.7, color: 'plum' }),
        Pill({
          x: 900,
          y: 76,
          text: 'Behind the barrier',
          color: 'green',
          icon: 'mdiCheckBold',
          enter: 6.4,
        }),
      ],
    },
    {
      caption:
        'Stuck in a live lane with no safe way out? Stay on board with belts and hazards on. Call 999.',
      draw: ({ seconds }) => [
        Motorway(false),
        StoppedBus({ x: 640, y: 396, scale: 1.6, isLit: isFlashOn(seconds) }),
        CarAbove({ x: ((seconds * 420) % 1700) - 200, y: 516, scale: 1.7, color: 'sky' }),
        CarAbove({ x: ((seconds * 340 + 700) % 1700) - 200, y: 272, scale: 1.7, color: 'red' }),
        Pill({ x: 250, y: 76, text: 'Belts on', icon: 'mdiSeatbelt', enter: 3.6 }),
        Pill({
          x: 640,
          y: 76,
          text: 'Hazards on',
          color: 'amber',
          icon: 'mdiHazardLights',
          enter: 4.8,
        }),
        Pill({ x: 1030, y: 76, text: 'Call 999', color: 'red', icon: 'mdiPhone', enter: 6 }),
      ],
    },
    {
      caption:
        'On other roads, put a warning triangle at least 45 metres behind. Never use one on a motorway.',
      draw: ({ seconds, getProgress }) => [
        Countryside(),
        CoachSide({ x: 250, y: GROUND_Y, scale: 0.7, hasHazardLights: isFlashOn(seconds) }),
        Walker({
          fromX: 470,
          toX: 1030,
          y: GROUND_Y,
          size: 0.62,
          pose: POSES.pointing,
          progress: getProgress(0.2, 4.4),
        }),
        WarningTriangle({ x: 1120, y: GROUND_Y, enter: 4.4 }),
        Dimension({ from: [434, 320], to: [1120, 320], progress: getProgress(0.2, 4.4) }),
        Pill({ x: 780, y: 320, text: 'At least 45 m', enter: 2.8 }),
        Pill({
          x: 640,
          y: 110,
          text: 'Never on a motorway',
          color: 'red',
          icon: 'mdiHighway',
          enter: 5.6,
        }),
      ],
    },
    {
      caption:
        'If there is a fire, stop and switch off. Get everyone out and well away, leaving their luggage.',
      draw: ({ seconds, getProgress }) => [
        Countryside(),
        CoachSide({ x: 860, y: GROUND_Y, scale: 1.1, doorOpening: getProgress(1, 1.6) }),
        Fire({ x: 1140, y: 420, seconds }),
        Repeat(5, (index) =>
          Group(
            { enter: 1.6 + index * 0.55 },
            Walker({
              fromX: 630,
              toX: 70 + index * 62,
              y: GROUND_Y + 24,
              size: 0.72,
              outfit: index === 4 ? 'driver' : getPassengerOutfit(index),
              progress: getProgress(1.6 + index * 0.55, 5.6 + index * 0.35),
            }),
          ),
        ),
        Pill({
          x: 260,
          y: 230,
          text: 'Everyone out',
          color: 'green',
          icon: 'mdiExitRun',
          enter: 3,
        }),
        Prohibition({ x: 760, y: 130, icon: 'mdiBagSuitcase', label: 'Leave luggage', enter: 5.6 }),
      ],
    },
    {
      caption:
        'Count your passengers and call the fire service. Do not open the engine bay: air feeds the fire.',
      draw: ({ seconds }) => [
        Ground(),
        Repeat(4, (index) => [
          Person({ x: 70 + index * 80, y: GROUND_Y, outfit: getPassengerOutfit(index) }),
          Label({
            x: 70 + index * 80,
            y: 270,
            text: `${index + 1}`,
            size: 52,
            color: 'teal',
            enter: 0.4 + index * 0.4,
          }),
        ]),
        Person({
          x: 420,
          y: GROUND_Y,
          scale: 1.05,
          isMirrored: true,
          pose: seconds < 2.2 ? POSES.pointing : POSES.phoning,
        }),
        SpeechBubble({ x: 420, y: 220, text: '999: fire', enter: 2.4 }),
        CoachSide({ x: 920, y: GROUND_Y, scale: 0.85 }),
        Fire({ x: 1140, y: 440, seconds }),
        Pill({
          x: 890,
          y: 230,
          text: 'Keep it shut',
          color: 'red',
          icon: 'mdiCancel',
          target: [1090, 430],
          enter: 4.6,
        }),
      ],
    },
    {
      caption:
        'Broken down on a level crossing? Get everyone out and clear first. Then phone the signaller.',
      draw: ({ seconds, tweenValue }) => [
        Rect(0, 0, 1280, 576, 'grass'),
        RoadAbove({ y: 340, laneWidth: 110 }),
        Stroke('M560 0V576', 'brickDark', 110, [14, 20]),
        Rect(490, 230, 140, 220, 'muted'),
        Stroke('M530 0V576M590 0V576', 'ink', 8),
        Repeat(6, (index) =>
          PersonAbove({
            x: tweenValue(730, 1200 - index * 56, 1.9 + index * 0.35, 4.2 + index * 0.2),
            y: tweenValue(280, 194, 1.4 + index * 0.35, 2.1 + index * 0.35),
            scale: 1.4,
            outfit: index === 5 ? 'driver' : getPassengerOutfit(index),
          }),
        ),
        StoppedBus({ x: 580, y: 286, scale: 1.6, isLit: isFlashOn(seconds) }),
        Pill({ x: 250, y: 76, text: '1  Get clear', color: 'green', enter: 2.4 }),
        Pill({
          x: 960,
          y: 76,
          text: '2  Phone the signaller',
          color: 'ink',
          target: [920, 166],
          enter: 5.6,
        }),
      ],
    },
  ],
};
