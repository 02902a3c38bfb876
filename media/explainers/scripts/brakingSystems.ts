import {
  AirCircuit,
  Badge,
  BrakeDisc,
  BusAbove,
  BusSide,
  clampFraction,
  CoachSide,
  Cone,
  Gauge,
  Ground,
  GROUND_Y,
  Group,
  isFlashOn,
  Pill,
  Rect,
  RoadAbove,
  SpringBrake,
  Tree,
  type VideoScript,
} from '../kit';

function Descent(progress: number, heat: number) {
  return [
    Group({ y: 270, rotation: 12 }, [
      Rect(-100, 0, 1600, 500, 'grass'),
      [180, 420].map((x) => Tree({ x, y: 250 - x * 0.12, rotation: -12 })),
      Rect(-100, -4, 1600, 22, 'road'),
      CoachSide({ x: 240 + 400 * progress, scale: 0.85, isMirrored: true }),
    ]),
    BrakeDisc({ x: 1080, y: 150, scale: 1.1, heat, angle: progress * 500 }),
  ];
}

export const brakingSystems: VideoScript = {
  topicId: 'braking-systems',
  title: 'Braking systems',
  posterSceneIndex: 1,
  scenes: [
    {
      caption:
        'A compressor pumps air into the tanks. A dryer removes water, which could freeze and block the pipes.',
      draw: ({ seconds, tweenValue }) =>
        AirCircuit({
          pressure: tweenValue(0.05, 0.9, 0.3, 7),
          supplyDistance: Math.min(seconds, 7) * 70,
        }),
    },
    {
      caption: 'The pedal opens a valve. Stored air rushes to each wheel and applies the brake.',
      draw: ({ seconds, getProgress, tweenValue }) =>
        AirCircuit({
          pressure: tweenValue(0.9, 0.8, 1.5, 4),
          supplyDistance: tweenValue(0, 300, 1.2, 6),
          deliveryDistance: tweenValue(0, 300, 1.2, 6),
          pedal: getProgress(1, 2.4),
          discAngle: 600 * (1 - (1 - clampFraction(seconds / 5.5)) ** 2),
        }),
    },
    {
      caption:
        'Never move off with the low air warning on. If it comes on while driving, stop safely at once.',
      draw: ({ seconds, tweenValue }) => [
        Ground(),
        Gauge({ x: 230, y: 200, scale: 1.3, fraction: tweenValue(0.85, 0.25, 0.3, 3) }),
        Pill({ x: 230, y: 420, text: 'Air pressure', color: 'ink' }),
        Badge({
          x: 520,
          y: 130,
          radius: 70,
          icon: 'mdiCarBrakeLowPressure',
          color: seconds > 2.2 ? 'red' : 'border',
        }),
        BusSide({
          x: tweenValue(1350, 860, 0, 6),
          y: GROUND_Y,
          scale: 1.1,
          hasHazardLights: seconds > 5 && isFlashOn(seconds),
        }),
        Pill({ x: 900, y: 130, text: 'Stop and get help', color: 'red', enter: 5.5 }),
      ],
    },
    {
      caption:
        'Air holds the spring brakes off. Park, or lose too much air, and the springs apply them.',
      draw: ({ seconds, tweenValue }) => [
        SpringBrake({ pressure: tweenValue(1, 0, 3, 5.5), discAngle: Math.min(seconds, 5.4) * 90 }),
        Pill({ x: 1050, y: 500, text: 'Brake off', exit: 4.8 }),
        Pill({ x: 1050, y: 500, text: 'Brake on', color: 'red', enter: 5.3 }),
      ],
    },
    {
      caption:
        'Hold the footbrake all the way down a long hill and the brakes overheat. That is brake fade.',
      draw: ({ seconds, getProgress }) => [
        Descent(clampFraction(seconds / 9) ** 1.5, getProgress(1, 5)),
        Pill({ x: 230, y: 60, text: 'Footbrake only', color: 'ink' }),
        Pill({ x: 1080, y: 320, text: 'Hot: fading', color: 'red', icon: 'mdiFire', enter: 4.8 }),
      ],
    },
    {
      caption: 'Choose a low gear first and use the retarder. Take care with it on slippery roads.',
      draw: ({ seconds }) => [
        Descent(seconds / 10, 0),
        Pill({ x: 190, y: 60, text: 'Low gear', icon: 'mdiCarShiftPattern', enter: 0.5 }),
        Pill({ x: 490, y: 60, text: 'Retarder', icon: 'mdiCarBrakeRetarder', enter: 2.2 }),
        Pill({ x: 1080, y: 320, text: 'Cool', color: 'blue', icon: 'mdiCheckBold', enter: 3.2 }),
      ],
    },
    {
      caption:
        'With ABS, keep the pedal pressed firmly. You can still steer, but may not stop any sooner.',
      draw: ({ seconds }) => {
        const travel = 1 - (1 - clampFraction(seconds / 6)) ** 2;
        const swerve = clampFraction((travel - 0.25) / 0.7);
        return [
          RoadAbove({ y: 330, laneWidth: 140 }),
          [230, 290].map((y) => Cone({ x: 1000, y, scale: 1.6 })),
          BusAbove({
            x: 40 + 860 * travel,
            y: 330 - 70 * Math.cos(Math.PI * swerve),
            rotation: 17 * Math.sin(Math.PI * swerve),
            scale: 1.4,
          }),
          Pill({
            x: 400,
            y: 66,
            text: 'Firm pressure',
            color: 'ink',
            icon: 'mdiCarBrakeAbs',
            enter: 0.6,
          }),
          Pill({ x: 880, y: 66, text: 'Still steering', icon: 'mdiSteering', enter: 3 }),
        ];
      },
    },
  ],
};
