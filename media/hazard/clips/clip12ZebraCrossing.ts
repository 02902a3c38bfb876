import { COLOURS, type Actor } from '../script/actors';
import {
  createOncomingCars,
  createParkedRow,
  createParkedVehicle,
  createPavementWalkers,
} from '../script/background';
import type { Clip } from '../script/clip';
import { LEFT, RIGHT, Route } from '../script/route';
import { SETTINGS } from '../script/settings';
import { createLaneTrack, createWaypointTrack, getDistance } from '../script/tracks';

const setting = SETTINGS.highStreet;
const bus = createLaneTrack({
  offset: -setting.laneOffset,
  speed: [
    [20.7, 6.2],
    [24.5, 0],
  ],
});
const crossing = getDistance(bus, 25) + 10;

const parent: Actor = {
  model: 'adult',
  colour: COLOURS.yellow,
  accessory: 'pushchair',
  headYaw: [
    [19.6, 0],
    [20.2, 1.2],
    [21.6, 1.2],
    [22.2, 0],
  ],
  track: createWaypointTrack(
    [
      [0, crossing - 21, -6.9],
      [18.6, crossing, -6.9],
      [20.4, crossing, -6.1],
      [21.2, crossing, -5.9],
      [27, crossing, 0.6],
    ],
    { cornerRadius: 0.6 },
  ),
};

export const clip12: Clip = {
  id: 'clip-12',
  title: 'Shops in the rain',
  durationSeconds: 27,
  setting,
  weather: 'rain',
  bus,
  route: new Route([
    { from: 15, to: 100, degrees: -20 },
    { from: 200, to: 290, degrees: 34 },
  ]),
  features: [
    { kind: 'zebraCrossing', at: crossing },
    { kind: 'sideRoad', side: RIGHT, at: 66 },
    { kind: 'frontage', frontage: 'terrace', side: RIGHT, from: -20, to: 66 },
    { kind: 'yellowLines', side: LEFT, from: 88, to: 230 },
    { kind: 'yellowLines', side: RIGHT, from: 50, to: 90 },
  ],
  background: [
    ...createParkedRow(setting, LEFT, 14, 62),
    {
      ...createParkedVehicle(setting, LEFT, 74, 'van', COLOURS.silver),
      indicators: [{ side: 'both', from: 0, to: 27 }],
    },
    ...createParkedRow(setting, RIGHT, 96, crossing - 24),
    ...createParkedRow(setting, RIGHT, crossing + 24, 230),
    {
      model: 'suv',
      colour: COLOURS.navy,
      track: createWaypointTrack([
        [0, 64.4, 22],
        [5, 64.4, 8.3],
        [6, 64.4, 8.3],
      ]),
    },
    ...createOncomingCars(bus, { offset: 1.6, speed: 7.5 }, [3, 8.5, 12, 17]),
    ...createPavementWalkers(setting, [30, 118, 62, 140, 182], 'umbrella'),
  ],
  hazards: [
    {
      actors: [parent],
      start: 18.4,
      end: 23.5,
      clue: 'The person with a pushchair turns towards the zebra crossing.',
      explanation:
        'Someone turns and wheels a pushchair on to the zebra crossing. The pushchair reaches the road before they do. Give way to people who are waiting to cross, and brake early, because a wet road lengthens your stopping distance.',
    },
  ],
};
