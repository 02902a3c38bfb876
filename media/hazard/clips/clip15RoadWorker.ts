import { COLOURS, type Actor } from '../script/actors';
import { createOncomingCars, createParkedRow, createPavementWalkers } from '../script/background';
import type { Clip } from '../script/clip';
import { createRange } from '../script/keyframes';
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

const setting = { ...SETTINGS.village, halfWidth: 4.9 };
const bus = createLaneTrack({
  offset: -1.45,
  speed: [
    [12.8, 6.8],
    [16.4, 0],
    [19.4, 0],
    [25, 5],
  ],
});
const works = getDistance(bus, 17) + 11;

const worker: Actor = {
  model: 'adult',
  colour: COLOURS.highVisibility,
  accessory: 'hardHat',
  headYaw: [
    [15, 0],
    [15.7, -1.3],
    [17, -1.3],
    [17.6, 0],
  ],
  track: joinTracks(
    createWaypointTrack(
      [
        [0, works, -3.7],
        [10.4, works, -3.7],
        [11.5, works, -3],
        [15, works, -1],
        [16, works, -1],
      ],
      { isReversing: true },
    ),
    16,
    createWaypointTrack([
      [16, works, -1],
      [16.6, works, -1],
      [19.6, works, -4.2],
      [20, works, -4.2],
    ]),
  ),
};

const createCone = (distance: number, offset: number): Actor => ({
  model: 'cone',
  colour: COLOURS.orange,
  track: createStationaryTrack(distance, offset),
});

export const clip15: Clip = {
  id: 'clip-15',
  title: 'Village main street',
  durationSeconds: 25,
  setting,
  weather: 'sun',
  bus,
  route: new Route([
    { from: -10, to: 65, degrees: -16 },
    { from: 145, to: 230, degrees: 34 },
  ]),
  features: [
    { kind: 'frontage', frontage: 'church', side: RIGHT, from: 60, to: 112 },
    { kind: 'frontage', frontage: 'green', side: LEFT, from: works - 30, to: works + 14 },
    { kind: 'temporarySign', sign: 'roadWorks', at: works - 52, offset: -4.3 },
    { kind: 'temporarySign', sign: 'keepRight', at: works - 8, offset: -4.5 },
  ],
  background: [
    ...createRange(0, 4).map((index) => createCone(works - 12 + index * 2.4, -4.5 + index * 0.4)),
    ...[-2, 2, 5, 8, 11, 14].map((shift) => createCone(works + shift, -3.25)),
    { model: 'barrier', colour: COLOURS.orange, track: createStationaryTrack(works + 3.4, -4.5) },
    {
      model: 'adult',
      colour: COLOURS.orange,
      accessory: 'hardHat',
      track: createStationaryTrack(works + 1.8, -5.5, FACING.oncoming),
    },
    { model: 'van', colour: COLOURS.white, track: createStationaryTrack(works + 19, -4.05) },
    ...createParkedRow(setting, RIGHT, 22, 52),
    ...createOncomingCars(bus, { offset: 1.6, speed: 8 }, [3.5, 8, 18.5]),
    ...createPavementWalkers(setting, [24, 105]),
  ],
  hazards: [
    {
      actors: [worker],
      start: 11,
      end: 15,
      clue: 'The worker in yellow starts to step backwards through the line of cones.',
      explanation:
        'A road worker backs out of the coned area into your lane. Workers are concentrating on the job and may not hear you over their machinery. Slow down at the first warning sign and be ready to stop.',
    },
  ],
};
