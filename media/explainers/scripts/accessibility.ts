import {
  AssistanceDog,
  Doorway,
  FLOOR_Y,
  KERB_Y,
  Pushchair,
  RAMP_LENGTH,
  SILL_X,
  WheelchairFromBehind,
  WheelchairSpace,
} from '../illustrations/accessibility';
import {
  Arc,
  Arrow,
  BusInterior,
  BusSide,
  BusStop,
  clampFraction,
  DrivingControls,
  getPassengerOutfit,
  GROUND_Y,
  Group,
  Icon,
  Label,
  Person,
  Pill,
  POSES,
  Rect,
  Repeat,
  Seat,
  SpeechBubble,
  Text,
  Tick,
  Town,
  Walker,
  WheelchairUser,
  type VideoScript,
} from '../kit';

export const accessibility: VideoScript = {
  topicId: 'accessibility',
  title: 'Accessibility',
  posterSceneIndex: 1,
  scenes: [
    {
      caption:
        'Stop close to the kerb. Kneel the bus when asked, or when a disabled person seems to need it.',
      draw: ({ getProgress }) => [
        Doorway(getProgress(2, 4), 0),
        Walker({
          fromX: 1000,
          toX: 680,
          y: KERB_Y,
          size: 1.4,
          outfit: 'elder',
          progress: getProgress(3.6, 6.8),
        }),
        Arrow({ from: [50, 270], to: [50, 430], color: 'orange', progress: getProgress(2, 4) }),
        Pill({
          x: 900,
          y: 100,
          text: 'Kneel for a lower step',
          icon: 'mdiArrowCollapseDown',
          enter: 2.6,
        }),
      ],
    },
    {
      caption:
        'Put out the ramp for a wheelchair user, and help if asked. Ask before you touch the chair.',
      draw: ({ getProgress, tweenValue }) => {
        const x = tweenValue(960, 600, 2.6, 6.5);
        const rearHeight = 30 * clampFraction((SILL_X + RAMP_LENGTH - x - 12) / RAMP_LENGTH);
        const frontHeight = 30 * clampFraction((SILL_X + RAMP_LENGTH - x + 62) / RAMP_LENGTH);
        return [
          Doorway(1, getProgress(0.5, 2.2)),
          WheelchairUser({
            x,
            y: KERB_Y - rearHeight,
            rotation: (frontHeight - rearHeight) * 0.77,
            scale: 1.5,
            isMirrored: true,
          }),
          Person({ x: 1080, y: KERB_Y, scale: 1.5, isMirrored: true }),
          SpeechBubble({ x: 1070, y: 180, text: 'Would you\nlike help?', enter: 2.4 }),
        ];
      },
    },
    {
      caption:
        'If someone else is in the wheelchair space and can reasonably move, ask them to make room.',
      draw: ({ getProgress, tweenValue }) => [
        BusInterior([
          WheelchairSpace(),
          Pushchair({ x: tweenValue(650, 350, 3.4, 6), y: FLOOR_Y, scale: 1.3, isMirrored: true }),
          Person({
            x: tweenValue(756, 456, 3.4, 6),
            y: FLOOR_Y,
            scale: 1.3,
            outfit: 'blue',
            isMirrored: true,
            pose: POSES.holding,
            isWalking: getProgress(3.4, 6) % 1 > 0,
          }),
          WheelchairUser({ x: 970, y: FLOOR_Y, scale: 1.3, isMirrored: true }),
          Person({ x: 1120, y: FLOOR_Y, scale: 1.35, isMirrored: true, pose: POSES.pointing }),
        ]),
        SpeechBubble({ x: 1110, y: 176, text: 'Please make\nroom', enter: 1 }),
      ],
    },
    {
      caption:
        'On a low-floor bus, the chair normally faces the rear, against the backrest, with its brakes on.',
      draw: ({ getProgress, tweenValue }) => [
        BusInterior([
          WheelchairSpace(),
          WheelchairUser({
            x: tweenValue(480, 748, 0.6, 4),
            y: FLOOR_Y,
            scale: 1.45,
            isMirrored: true,
          }),
          Seat({ x: 1030, y: FLOOR_Y, scale: 1.3 }),
          DrivingControls({ x: 1030, y: FLOOR_Y, scale: 1.3 }),
          Person({ x: 1030, y: FLOOR_Y, scale: 1.3, pose: POSES.driving }),
        ]),
        Arrow({ from: [330, 50], to: [130, 50], progress: getProgress(1, 2) }),
        Label({ x: 350, y: 50, align: 'left', text: 'Faces the rear', size: 40, enter: 1 }),
        Pill({ x: 980, y: 50, text: 'Backrest', color: 'blue', target: [814, 266], enter: 4 }),
        Pill({ x: 600, y: 526, text: 'Brakes on', color: 'red', target: [730, 410], enter: 5.6 }),
      ],
    },
    {
      caption:
        'Stow the ramp, and check the passenger is safely in position, before you drive away.',
      draw: ({ getProgress }) => [
        Doorway(1 - getProgress(4.6, 6), 1 - getProgress(0.5, 2.4)),
        WheelchairFromBehind({ x: 250, y: 444 - 28 * getProgress(4.6, 6), scale: 1.5 }),
        Pill({
          x: 940,
          y: 160,
          text: 'Ramp stowed',
          color: 'green',
          icon: 'mdiCheckBold',
          enter: 2.4,
        }),
        Pill({
          x: 940,
          y: 260,
          text: 'Passenger ready',
          color: 'green',
          icon: 'mdiCheckBold',
          enter: 4,
        }),
      ],
    },
    {
      caption:
        'An assistance dog must be allowed on if there is suitable space. Never distract it.',
      draw: ({ getProgress, tweenValue }) => [
        Town(),
        BusSide({ x: 1180, y: GROUND_Y, scale: 2, doorOpening: getProgress(0.5, 1.3) }),
        BusStop({ x: 90, y: GROUND_Y, scale: 1.3 }),
        Walker({
          fromX: 180,
          toX: 460,
          y: GROUND_Y + 24,
          size: 1.4,
          outfit: 'blue',
          progress: getProgress(0.5, 5),
        }),
        AssistanceDog({ x: tweenValue(240, 520, 0.5, 5), y: GROUND_Y + 34, scale: 1.3 }),
        Tick({ x: 764, y: 380, scale: 1.2, enter: 4.4 }),
        Pill({ x: 400, y: 110, text: 'Assistance dog', icon: 'mdiDogService', enter: 1.4 }),
      ],
    },
    {
      caption: 'Most local services must give the route and next stop both aloud and on a display.',
      draw: ({ getProgress }) => [
        BusInterior([
          [220, 420, 620].map((x, index) => [
            Seat({ x, y: FLOOR_Y, scale: 1.3 }),
            Person({
              x,
              y: FLOOR_Y,
              scale: 1.3,
              pose: POSES.seated,
              outfit: getPassengerOutfit(index),
            }),
          ]),
          Rect(700, 126, 460, 84, 'ink', 14),
          Group(
            { clip: `M700 126h${460 * getProgress(0.6, 2.4)}v84H700Z` },
            Text('Next: High Street', 930, 168, { size: 46, color: 'amber' }),
          ),
          Icon('mdiSpeaker', 1090, 330, 110, 'ink'),
          Group(
            { x: 1060, y: 330 },
            Repeat(3, (index) =>
              Group(
                { enter: 3.4 + index * 0.35 },
                Arc(60 + index * 40, 232, 308, 'tealBright', 10),
              ),
            ),
          ),
        ]),
        Pill({ x: 900, y: 50, text: 'Seen', icon: 'mdiEye', enter: 2.2 }),
        Pill({ x: 1070, y: 528, text: 'Heard', icon: 'mdiEarHearing', enter: 4.4 }),
      ],
    },
  ],
};
