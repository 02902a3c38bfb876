import { COLOURS, type Actor } from '../script/actors';
import {
  createOncomingCars,
  createPavementWalkers,
  createStandingAdult,
} from '../script/background';
import type { Clip } from '../script/clip';
import { LEFT, RIGHT, Route } from '../script/route';
import { SETTINGS } from '../script/settings';
import { createLaneTrack, createWaypointTrack, FACING, getDistance } from '../script/tracks';

const setting = SETTINGS.village;
const lane = -setting.laneOffset;
const bus = createLaneTrack({
  offset: lane,
  speed: [
    [19, 8.5],
    [23, 0.8],
    [24, 0.8],
    [28, 5],
  ],
});
const junction = getDistance(bus, 23) + 14;
const exitLane = junction - 1.6;

const ambulance: Actor = {
  model: 'ambulance',
  colour: '#e9e22a',
  indicators: [{ side: RIGHT, from: 15, to: 23 }],
  track: createWaypointTrack(
    [
      [15, exitLane, 32],
      [17.5, exitLane, 11],
      [19.2, exitLane, 5.5],
      [21.8, exitLane, lane],
      [24, exitLane + 10, lane],
      [26, exitLane + 27, lane],
    ],
    { cornerRadius: 3.4 },
  ),
};

export const clip20: Clip = {
  id: 'clip-20',
  title: 'Village on a misty morning',
  durationSeconds: 26,
  setting,
  weather: 'mist',
  bus,
  route: new Route([
    { from: 30, to: 130, degrees: -24 },
    { from: 235, to: 320, degrees: 30 },
  ]),
  features: [
    { kind: 'frontage', frontage: 'hedgerow', side: LEFT, from: -20, to: 40 },
    { kind: 'frontage', frontage: 'stoneWall', side: RIGHT, from: -20, to: 56 },
    { kind: 'sign', sign: 'limit30', at: 32 },
    { kind: 'busStop', side: RIGHT, at: 96 },
    { kind: 'sign', sign: 'sideRoadRight', at: junction - 62 },
    { kind: 'sideRoad', side: RIGHT, at: junction },
    { kind: 'frontage', frontage: 'green', side: RIGHT, from: junction - 19, to: junction },
  ],
  background: [
    createStandingAdult(92, 3.95, FACING.left, COLOURS.red),
    ...createOncomingCars(bus, { offset: 1.65, speed: 9 }, [4, 12.5]),
    ...createPavementWalkers(setting, [58, 150, 112]),
  ],
  hazards: [
    {
      actors: [ambulance],
      start: 16.8,
      end: 21.5,
      clue: 'Blue flashing lights appear in the side road on the right.',
      explanation:
        'An ambulance on an emergency call pulls out of a side road ahead of you. With the doors shut and the engine running, you may see its lights before you hear a siren. Slow down smoothly and leave it room to turn.',
    },
  ],
};
