import { COLOURS, type Actor } from '../script/actors';
import {
  createOncomingCars,
  createPavementWalkers,
  createStandingAdult,
} from '../script/background';
import type { Clip } from '../script/clip';
import { LEFT, RIGHT, Route } from '../script/route';
import { SETTINGS } from '../script/settings';
import {
  createLaneTrack,
  createStationaryTrack,
  createWaypointTrack,
  FACING,
  getDistance,
} from '../script/tracks';

const setting = SETTINGS.suburb;
const bus = createLaneTrack({
  offset: -setting.laneOffset,
  speed: [
    [20.2, 6.6],
    [23.6, 0],
  ],
});
const game = getDistance(bus, 24) + 11;

const ball: Actor = {
  model: 'ball',
  colour: '#f6f6f2',
  track: createWaypointTrack([
    [0, game, -8],
    [18.1, game, -8],
    [19, game, -6],
    [21, game - 0.4, -2],
    [24, game - 0.6, 0.2],
    [25, game - 0.6, 0.2],
  ]),
};
const child: Actor = {
  model: 'child',
  colour: '#e8262a',
  headYaw: [
    [23, 0],
    [23.6, 1.2],
  ],
  track: createWaypointTrack([
    [0, game, -8.8],
    [18.2, game, -8.8],
    [19.3, game, -7],
    [22.2, game - 0.3, -1.7],
    [23.3, game - 0.4, -1],
    [24, game - 0.4, -1],
  ]),
};

export const clip07: Clip = {
  id: 'clip-07',
  title: 'Past the primary school',
  durationSeconds: 26,
  setting,
  weather: 'sun',
  bus,
  route: new Route([
    { from: 15, to: 95, degrees: 20 },
    { from: 190, to: 280, degrees: -36 },
  ]),
  features: [
    { kind: 'sign', sign: 'children', at: 24 },
    { kind: 'sign', sign: 'limit20', at: 52 },
    { kind: 'slowMarking', at: 40 },
    { kind: 'frontage', frontage: 'school', side: RIGHT, from: 62, to: 122 },
    { kind: 'frontage', frontage: 'green', side: LEFT, from: game - 48, to: game + 26 },
    { kind: 'sideRoad', side: LEFT, at: 84 },
    { kind: 'yellowLines', side: RIGHT, from: 55, to: 130 },
  ],
  background: [
    createStandingAdult(78, 5.2, FACING.left, COLOURS.tan),
    {
      model: 'child',
      colour: COLOURS.navy,
      accessory: 'backpack',
      track: createStationaryTrack(77.2, 5, FACING.left),
    },
    {
      model: 'child',
      colour: COLOURS.navy,
      track: createStationaryTrack(game + 5, -13, FACING.right),
    },
    {
      model: 'child',
      colour: COLOURS.white,
      track: createStationaryTrack(game + 9, -11.5, FACING.oncoming),
    },
    ...createOncomingCars(bus, { offset: 1.8, speed: 8 }, [4, 10, 14.5]),
    ...createPavementWalkers(setting, [30, 128, 175, 190]),
  ],
  hazards: [
    {
      actors: [child, ball],
      start: 18.5,
      end: 22.5,
      clue: 'A ball bounces from the grass towards the road, and a child starts after it.',
      explanation:
        'A child chases a ball into your lane. Children watch the ball, not the traffic, and cannot judge your speed. When a ball heads for the road, expect a child to follow and brake straight away.',
    },
  ],
};
