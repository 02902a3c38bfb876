import {
  BrakingCabin,
  Driver,
  FLOOR_Y,
  SeatedPerson,
  SIZE,
} from '../illustrations/passengerSafetyAndComfort';
import {
  Arrow,
  BusAbove,
  BusFront,
  BusInterior,
  Circle,
  clampFraction,
  Cross,
  FocusRing,
  getPassengerOutfit,
  Ground,
  GROUND_Y,
  Group,
  Handrail,
  PersonAbove,
  Pill,
  POSES,
  Prohibition,
  Rect,
  Repeat,
  RoadAbove,
  Seat,
  SpeechBubble,
  Stroke,
  Suitcase,
  Text,
  Tick,
  Walker,
  type VideoScript,
} from '../kit';

export const passengerSafetyAndComfort: VideoScript = {
  topicId: 'passenger-safety-and-comfort',
  title: 'Passenger safety and comfort',
  posterSceneIndex: 1,
  scenes: [
    {
      caption:
        'Pull in close to the kerb and parallel to it, so that nobody has to step into the road.',
      draw: ({ getProgress, tweenValue }) => {
        const approach = getProgress(0, 4.5);
        const lateral = clampFraction(approach / 0.9);
        return [
          RoadAbove({ y: 370, laneWidth: 200 }),
          Rect(0, 0, 1280, 164, 'border'),
          Rect(400, 178, 640, 120, {
            stroke: 'amber',
            lineWidth: 6,
            dash: [26, 18],
            lineCap: 'butt',
          }),
          Rect(620, 30, 220, 60, { fill: 'glass', stroke: 'teal' }, 8),
          Text('BUS STOP', 720, 238, { color: 'amber', size: 52 }),
          Repeat(3, (index) =>
            PersonAbove({
              x: 890 + index * 6,
              y: tweenValue(130 - index * 44, 200, 4.8 + index * 0.5, 6 + index * 0.4),
              rotation: 90,
              scale: 1.6,
              outfit: getPassengerOutfit(index),
            }),
          ),
          BusAbove({
            x: 40 + 680 * approach,
            y: 266 + 40 * Math.cos(Math.PI * lateral),
            rotation: -8 * Math.sin(Math.PI * lateral),
            scale: 1.9,
          }),
          Pill({
            x: 300,
            y: 76,
            text: 'Close and parallel',
            icon: 'mdiCheckBold',
            target: [560, 172],
            enter: 4.4,
          }),
        ];
      },
    },
    {
      caption: 'Before moving off, close the doors and let people sit down or take hold of a rail.',
      draw: ({ seconds, getProgress }) => [
        BusInterior([
          SeatedPerson(200, 'plum'),
          Seat({ x: 400, y: FLOOR_Y, scale: SIZE }),
          Handrail(640),
          Driver(),
          seconds < 4.6
            ? Walker({
                fromX: 800,
                toX: 410,
                y: FLOOR_Y,
                size: SIZE,
                outfit: 'elder',
                progress: getProgress(0, 4.6),
              })
            : SeatedPerson(400, 'elder'),
          Walker({
            fromX: 900,
            toX: 696,
            y: FLOOR_Y,
            size: 1.35,
            outfit: 'blue',
            pose: POSES.holdingRail,
            progress: getProgress(0.8, 3.6),
          }),
        ]),
        Pill({ x: 1030, y: 50, text: 'Wait', color: 'red', icon: 'mdiHandBackRight', exit: 4.8 }),
        Pill({ x: 1030, y: 50, text: 'Now go', color: 'green', icon: 'mdiCheckBold', enter: 5.2 }),
      ],
    },
    {
      caption:
        'Brake harshly and the bus slows, but your passengers keep going. That is how people fall.',
      draw: ({ getProgress }) => [
        BrakingCabin(getProgress(2, 2.9), 'red'),
        Cross({ x: 1140, y: 50, enter: 3 }),
      ],
    },
    {
      caption: 'Look well ahead. Brake early and lightly, then ease off just before you stop.',
      draw: ({ getProgress }) => [
        BrakingCabin(0.14 * (getProgress(0.5, 2.5) - 0.6 * getProgress(4.5, 6)), 'greenBright'),
        Tick({ x: 1140, y: 50, enter: 5 }),
      ],
    },
    {
      caption: 'Corners push people sideways, most of all upstairs. Slow down before the bend.',
      draw: ({ getProgress }) => {
        const force = getProgress(0.5, 2.2);
        return [
          Ground(),
          (
            [
              [340, 1, 'red', 'Too fast'],
              [940, 0.25, 'green', 'Slow in'],
            ] as const
          ).map(([x, strength, color, text], index) =>
            Group({ x, enter: index * 4 - 0.5 }, [
              Group(
                { y: GROUND_Y - force * strength * 8, rotation: force * strength * 5, scale: 1.75 },
                [
                  BusFront({}),
                  [-26, 20].map((seatX) =>
                    Group(
                      {
                        x: seatX,
                        y: -156,
                        rotation: force * strength * 26,
                        clip: 'M-30 -50H30V-2H-30Z',
                      },
                      [
                        Rect(-13, -20, 26, 36, seatX < 0 ? 'plum' : 'blue', 11),
                        Circle(0, -30, 9, 'skinDark'),
                      ],
                    ),
                  ),
                ],
              ),
              Arrow({ from: [160, 180], to: [180 + force * strength * 130, 180], color }),
              Pill({ y: 56, text, color }),
            ]),
          ),
        ];
      },
    },
    {
      caption:
        'Keep doors and gangways clear. Bags in the way trip people up and block their escape.',
      draw: ({ getProgress, tweenValue }) =>
        BusInterior([
          SeatedPerson(200, 'plum'),
          Stroke('M760 436V240M900 436V240M760 380H900', 'steel', 9),
          Driver(),
          Walker({
            fromX: 490,
            toX: 710,
            y: FLOOR_Y,
            size: 1.35,
            outfit: 'red',
            pose: POSES.holding,
            progress: getProgress(3, 5),
          }),
          FocusRing({
            x: 560,
            y: 396,
            radius: 70,
            color: 'red',
            progress: getProgress(0.6, 1.2),
            exit: 2.5,
          }),
          Suitcase({
            x: tweenValue(560, 540, 2.4, 3) + tweenValue(0, 220, 3, 5) + tweenValue(0, 70, 5, 5.8),
            y: tweenValue(FLOOR_Y, 375, 2.4, 3),
            scale: 1.4,
          }),
          Pill({ x: 830, y: 50, text: 'Luggage rack', icon: 'mdiCheckBold', enter: 5.6 }),
        ]),
    },
    {
      caption:
        'While moving, do not chat or hold a microphone. You may speak in an emergency or for safety.',
      draw: () => [
        BusInterior([SeatedPerson(200, 'plum'), SeatedPerson(830, 'elder'), Driver()]),
        Prohibition({ x: 420, y: 230, icon: 'mdiChat', label: 'Chat', enter: 1 }),
        Prohibition({
          x: 630,
          y: 230,
          icon: 'mdiMicrophoneVariant',
          label: 'Hand-held',
          enter: 2.4,
        }),
        SpeechBubble({ x: 1030, y: 236, text: 'Hold tight,\nplease!', enter: 5 }),
      ],
    },
  ],
};
