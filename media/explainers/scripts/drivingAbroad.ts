import { CoachRear, Identifier, Passport } from '../illustrations/drivingAbroad';
import {
  Arc,
  Arrow,
  BusAbove,
  CarAbove,
  CellGrid,
  Circle,
  CoachSide,
  Cross,
  Dimension,
  Form,
  getPassengerOutfit,
  Ground,
  GROUND_Y,
  Group,
  IdentityCard,
  Person,
  PersonAbove,
  Pill,
  POSES,
  Rect,
  Repeat,
  RoadAbove,
  SeaCrossing,
  Shape,
  Statistic,
  Stroke,
  Tick,
  type VideoScript,
} from '../kit';

export const drivingAbroad: VideoScript = {
  topicId: 'driving-abroad',
  title: 'Driving abroad',
  posterSceneIndex: 3,
  scenes: [
    {
      caption:
        'Take your passport, driving licence, International Driver CPC card and tachograph records.',
      draw: () => [
        Ground(),
        Person({ x: 130, y: GROUND_Y, scale: 1.9, pose: POSES.pointing }),
        Passport({ x: 410, y: 250, rotation: -5, scale: 1.1, enter: 0.6 }),
        IdentityCard({ x: 740, y: 135, title: 'Licence', color: 'plum', enter: 1.6 }),
        IdentityCard({ x: 740, y: 360, title: 'Driver CPC', enter: 2.8 }),
        Form({ x: 1080, y: 250, rotation: 4, title: 'Records', tickCount: 4, enter: 4.4 }),
      ],
    },
    {
      caption:
        'The coach needs its registration and insurance papers, and the right permit or journey form.',
      draw: ({ tweenValue }) => [
        Ground(),
        CoachSide({ x: tweenValue(900, 640, 0, 1.5), y: GROUND_Y, scale: 0.8 }),
        ['V5C', 'Insurance', 'Waybill'].map((title, index) =>
          Form({
            x: 340 + index * 300,
            y: 180,
            title,
            tickCount: tweenValue(0, 4, 1.4 + index * 1.6, 2.6 + index * 1.6),
            enter: 1 + index * 1.6,
          }),
        ),
      ],
    },
    {
      caption: 'The identifier on the back must say UK. The old GB sticker is no longer valid.',
      draw: ({ tweenValue }) => [
        Ground(),
        CoachRear({ x: 640, y: GROUND_Y }),
        Identifier({
          x: tweenValue(640, 1040, 0.8, 2.2),
          y: 290,
          scale: tweenValue(0.7, 1.1, 0.8, 2.2),
          letters: 'GB',
        }),
        Cross({ x: 1140, y: 220, enter: 2.2 }),
        Identifier({
          x: tweenValue(240, 640, 2.4, 4),
          y: 290,
          scale: tweenValue(1.1, 0.8, 2.4, 4),
          letters: 'UK',
        }),
        Tick({ x: 740, y: 230, enter: 4 }),
      ],
    },
    {
      caption:
        'International trips follow AETR hours rules from start to finish, including the UK leg.',
      draw: ({ getProgress }) => [
        SeaCrossing(getProgress(0.5, 6)),
        Dimension({
          from: [60, 150],
          to: [1220, 150],
          color: 'plum',
          progress: getProgress(0.5, 6),
        }),
        Pill({ x: 640, y: 150, text: 'AETR rules', color: 'plum', scale: 1.2, enter: 3.4 }),
      ],
    },
    {
      caption: 'In mainland Europe you drive on the right, and go anticlockwise at roundabouts.',
      draw: ({ tweenValue }) => [
        Rect(0, 0, 1280, 576, 'grass'),
        Stroke('M0 288H1280M640 0V576', 'road', 170),
        Stroke('M0 288H1280', 'white', 5, [40, 28]),
        Group({ x: 640, y: 288 }, [
          Circle(0, 0, 246, 'road'),
          Circle(0, 0, 124, { fill: 'leaf', stroke: 'white', lineWidth: 8 }),
          Circle(0, 0, 80, { fill: 'blue', stroke: 'white' }),
          Repeat(3, (index) =>
            Group({ rotation: index * 120 }, [
              Arc(48, 10, 84, 'white', 13),
              Shape('M12 -68L-16 -46L14 -28Z', 'white'),
            ]),
          ),
          Group({ rotation: tweenValue(60, -170, 0.5, 6.8) }, BusAbove({ y: 180, scale: 0.85 })),
        ]),
        Arrow({ from: [80, 332], to: [330, 332], color: 'amber' }),
        Arrow({ from: [1200, 244], to: [950, 244], color: 'white' }),
        Pill({ x: 200, y: 450, text: 'Keep right', color: 'amber', enter: 1.4 }),
        Pill({ x: 1070, y: 100, text: 'Anticlockwise', color: 'blue', enter: 4 }),
      ],
    },
    {
      caption:
        'Your usual door now opens into the traffic. Stop off the road, or use an offside door.',
      draw: ({ seconds, getProgress, tweenValue }) => [
        RoadAbove({ y: 270, laneWidth: 150 }),
        CarAbove({
          x: 1400 - Math.min(seconds, 4.5) * 360,
          y: 190,
          rotation: 180,
          scale: 2,
          color: 'sky',
        }),
        Repeat(3, (index) =>
          PersonAbove({
            x: tweenValue(600, 760 - index * 70, 5 + index * 0.4, 6.2 + index * 0.3),
            y: tweenValue(370, 456, 4.4 + index * 0.4, 5.2 + index * 0.4),
            scale: 1.5,
            outfit: getPassengerOutfit(index),
          }),
        ),
        BusAbove({ x: 620, y: 360, scale: 2 }),
        Arrow({ from: [810, 310], to: [810, 220], color: 'red', progress: getProgress(0.6, 1.4) }),
        Pill({
          x: 900,
          y: 60,
          text: 'Door opens into traffic',
          color: 'red',
          icon: 'mdiAlert',
          enter: 1.4,
        }),
        Pill({
          x: 330,
          y: 520,
          text: 'Offside door',
          color: 'green',
          icon: 'mdiCheckBold',
          target: [580, 412],
          enter: 4.6,
        }),
      ],
    },
    {
      caption:
        'Without a visa, you may spend up to 90 days in any 180 in the Schengen area. Holidays count too.',
      draw: ({ tweenValue }) => {
        const elapsedDays = Math.round(tweenValue(0, 180, 0.5, 6));
        // Alternate 18-day rows are spent abroad, which totals 90 days.
        const isAbroad = (day: number) => day < elapsedDays && Math.floor(day / 18) % 2 === 0;
        const daysAbroad = Array.from({ length: 180 }, (_, day) => day).filter(isAbroad).length;
        return [
          CellGrid({
            x: 60,
            y: 70,
            count: 180,
            columnCount: 18,
            pitch: 44,
            getColor: (day) =>
              isAbroad(day) ? (Math.floor(day / 18) === 6 ? 'amber' : 'blue') : 'border',
          }),
          Statistic({
            x: 1060,
            y: 130,
            value: `${daysAbroad} days`,
            label: 'in 180',
            color: 'blue',
          }),
          Pill({ x: 1060, y: 340, text: 'Work', color: 'blue', icon: 'mdiBusSide', enter: 1 }),
          Pill({ x: 1060, y: 430, text: 'Holiday', color: 'amber', icon: 'mdiBeach', enter: 4 }),
        ];
      },
    },
  ],
};
