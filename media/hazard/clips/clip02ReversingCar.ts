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
  joinTracks,
} from '../script/tracks';

const setting = SETTINGS.suburb;
const lane = -setting.laneOffset;
const bus = createLaneTrack({
  offset: lane,
  speed: [
    [8.3, 8.5],
    [12.5, 0],
    [15.5, 0],
    [21, 8.5],
  ],
});
const drive = getDistance(bus, 13) + 17;

const reversingOut = createWaypointTrack(
  [
    [0, drive, -9],
    [5.4, drive, -9],
    [7, drive, -7.4],
    [11, drive, lane],
    [13.5, drive - 4.5, lane],
    [14, drive - 4.5, lane],
  ],
  { cornerRadius: 3, isReversing: true },
);
const drivingOff = createLaneTrack({
  offset: lane,
  speed: [
    [14.2, 0],
    [19.5, 9.5],
  ],
  anchor: { time: 14, distance: drive - 4.5 },
});
const car: Actor = {
  model: 'hatchback',
  colour: COLOURS.blue,
  track: joinTracks(reversingOut, 14, drivingOff),
};

export const clip02: Clip = {
  id: 'clip-02',
  title: 'Residential avenue',
  durationSeconds: 25,
  setting,
  weather: 'overcast',
  bus,
  route: new Route([
    { from: -10, to: 60, degrees: 10 },
    { from: 140, to: 250, degrees: -30 },
    { from: 290, to: 380, degrees: 35 },
  ]),
  features: [
    { kind: 'frontage', frontage: 'driveway', side: LEFT, from: drive - 38, to: drive + 2.5 },
    { kind: 'sideRoad', side: RIGHT, at: 44 },
    { kind: 'sideRoad', side: LEFT, at: 178 },
    { kind: 'busStop', side: RIGHT, at: 140 },
    { kind: 'sign', sign: 'bendLeft', at: 128 },
  ],
  background: [
    {
      model: 'saloon',
      colour: COLOURS.silver,
      track: createStationaryTrack(179.6, -11, FACING.right),
    },
    createStandingAdult(141, 4.9, FACING.left, COLOURS.green),
    ...createOncomingCars(bus, { offset: 1.8, speed: 10 }, [2.5, 19.5, 24]),
    ...createPavementWalkers(setting, [20, 90, 128, 215]),
  ],
  hazards: [
    {
      actors: [car],
      start: 5.6,
      end: 10.5,
      clue: 'The blue car on the left starts to roll backwards down its drive.',
      explanation:
        'A car reverses out of a drive and into your lane. A reversing driver sits furthest from the road and may not see even a bus until the car is already out. Slow down at the first movement and leave room for them to finish.',
    },
  ],
};
