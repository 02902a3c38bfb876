import { COLOURS, type Actor } from '../script/actors';
import { createGrazingSheep, createOncomingCars, createStandingAdult } from '../script/background';
import type { Clip } from '../script/clip';
import { LEFT, RIGHT, Route } from '../script/route';
import { SETTINGS } from '../script/settings';
import { createLaneTrack, createWaypointTrack, FACING, getDistance } from '../script/tracks';

const setting = SETTINGS.countryRoad;
const lane = -setting.laneOffset;
const bus = createLaneTrack({
  offset: lane,
  speed: [
    [6.4, 11.5],
    [11.8, 3],
    [13, 3],
    [19, 6.6],
  ],
});
const gate = getDistance(bus, 11.8) + 12;

const tractor: Actor = {
  model: 'tractor',
  colour: '#c0261f',
  track: createWaypointTrack(
    [
      [0, gate, -8.4],
      [3.8, gate, -8.4],
      [5.2, gate, -7.2],
      [9, gate, lane],
      [12, gate + 7.5, lane],
      [17, gate + 33, lane],
      [25, gate + 87, lane],
    ],
    { cornerRadius: 3 },
  ),
};

export const clip13: Clip = {
  id: 'clip-13',
  title: 'Farmland',
  durationSeconds: 25,
  setting,
  weather: 'sun',
  bus,
  route: new Route([
    { from: -20, to: 50, degrees: -12 },
    { from: 160, to: 260, degrees: 30 },
    { from: 290, to: 390, degrees: -40 },
  ]),
  features: [
    { kind: 'frontage', frontage: 'fence', side: LEFT, from: gate - 60, to: gate - 3.5 },
    { kind: 'frontage', frontage: 'gateway', side: LEFT, from: gate - 3.5, to: gate + 3.5 },
    { kind: 'frontage', frontage: 'stoneWall', side: RIGHT, from: 110, to: 230 },
    { kind: 'frontage', frontage: 'cottages', side: LEFT, from: 205, to: 233 },
    { kind: 'sign', sign: 'bendRight', at: 165 },
  ],
  background: [
    ...createGrazingSheep(160, 14, 8),
    createStandingAdult(208, -4.9, FACING.right, COLOURS.green),
    ...createOncomingCars(bus, { offset: 1.65, speed: 14 }, [2, 16, 22.5]),
  ],
  hazards: [
    {
      actors: [tractor],
      start: 4,
      end: 9.5,
      clue: 'A tractor starts to roll out of the field gateway on the left.',
      explanation:
        'A tractor pulls out of a field and you close on it quickly. It will take a long time to gather speed, and may drop mud on the road. Brake early and follow far enough back to see past it.',
    },
  ],
};
