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

const setting = SETTINGS.suburb;
const bus = createLaneTrack({
  offset: -setting.laneOffset,
  speed: [
    [10.6, 9],
    [14.6, 1.2],
    [15.6, 1.2],
    [21, 9],
  ],
});
const junction = getDistance(bus, 14.6) + 12;
const exitLane = junction + 1.6;

const car: Actor = {
  model: 'saloon',
  colour: COLOURS.white,
  indicators: [{ side: RIGHT, from: 6, to: 15.5 }],
  track: createWaypointTrack(
    [
      [6, exitLane, -30],
      [9, exitLane, -11],
      [10.6, exitLane, -6],
      [14, exitLane, 1.9],
      [16.6, exitLane - 11, 1.9],
      [20, exitLane - 38, 1.9],
    ],
    { cornerRadius: 3.2 },
  ),
};

export const clip11: Clip = {
  id: 'clip-11',
  title: 'Suburb at dusk',
  durationSeconds: 25,
  setting,
  weather: 'dusk',
  bus,
  route: new Route([
    { from: 0, to: 75, degrees: -14 },
    { from: 165, to: 270, degrees: 32 },
    { from: 310, to: 390, degrees: -30 },
  ]),
  features: [
    { kind: 'sign', sign: 'sideRoadLeft', at: 58 },
    { kind: 'sideRoad', side: LEFT, at: junction },
    { kind: 'frontage', frontage: 'green', side: LEFT, from: junction - 24, to: junction },
    { kind: 'frontage', frontage: 'park', side: RIGHT, from: 140, to: 215 },
    { kind: 'busStop', side: RIGHT, at: 46 },
  ],
  background: [
    createStandingAdult(44, 4.8, FACING.left, COLOURS.tan),
    {
      model: 'cyclist',
      colour: COLOURS.highVisibility,
      track: createLaneTrack({
        isOncoming: true,
        offset: 2.9,
        speed: 4.5,
        anchor: { time: 24, distance: getDistance(bus, 24) },
      }),
    },
    ...createOncomingCars(bus, { offset: 1.8, speed: 10 }, [3, 6.5]),
    ...createPavementWalkers(setting, [24, 100, 160]),
  ],
  hazards: [
    {
      actors: [car],
      start: 7.7,
      end: 13,
      clue: 'A white car comes quickly along the side road on the left, towards the junction.',
      explanation:
        'A car pulls out of a side road and turns right across your path. In fading light, drivers misjudge how close a bus is. Watch the speed of anything approaching a junction, and slow down until you are sure that it is stopping.',
    },
  ],
};
