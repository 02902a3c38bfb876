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

const setting = SETTINGS.terracedStreet;
const bus = createLaneTrack({
  offset: -setting.laneOffset,
  speed: [
    [12.5, 6.7],
    [16.3, 0],
    [18.2, 0],
    [24, 6],
  ],
});
const crossing = getDistance(bus, 17) + 10;

const pedestrian: Actor = {
  model: 'adult',
  colour: COLOURS.yellow,
  accessory: 'phone',
  track: createWaypointTrack([
    [0, crossing + 12.5, -6.7],
    [9.7, crossing + 1, -6.7],
    [10.8, crossing, -5.6],
    [14.6, crossing, -1.6],
    [20.8, crossing + 0.5, 6.2],
    [25, crossing + 5, 6.4],
  ]),
};

export const clip01: Clip = {
  id: 'clip-01',
  title: 'Terraced street',
  durationSeconds: 25,
  isFreeTrial: true,
  setting,
  weather: 'sun',
  bus,
  route: new Route([
    { from: 150, to: 260, degrees: 24 },
    { from: 290, to: 380, degrees: -30 },
  ]),
  features: [
    { kind: 'sign', sign: 'limit20', at: 34 },
    { kind: 'sideRoad', side: RIGHT, at: 62 },
    { kind: 'frontage', frontage: 'shops', side: RIGHT, from: 68, to: 116 },
    { kind: 'yellowLines', side: LEFT, from: 62, to: crossing + 8 },
    { kind: 'yellowLines', side: RIGHT, from: 48, to: 80 },
    { kind: 'slowMarking', at: 88 },
  ],
  background: [
    ...createParkedRow(setting, LEFT, 14, 60),
    ...createParkedRow(setting, RIGHT, 18, 46),
    ...createParkedRow(setting, RIGHT, 86, crossing - 10),
    createParkedVehicle(setting, LEFT, crossing + 16, 'van', COLOURS.white),
    ...createParkedRow(setting, LEFT, crossing + 24, 220),
    ...createParkedRow(setting, RIGHT, crossing + 14, 220),
    ...createOncomingCars(bus, { offset: 1.6, speed: 8 }, [3, 7.5, 27]),
    ...createPavementWalkers(setting, [26, 104, 165, 190]),
  ],
  hazards: [
    {
      actors: [pedestrian],
      start: 10,
      end: 15,
      clue: 'The pedestrian in yellow turns towards the kerb without looking up from their phone.',
      explanation:
        'A pedestrian looking at a phone walks off the left pavement and crosses in front of you. Someone who has not looked has not seen you. Ease off as soon as they turn towards the road, so that you can stop without throwing your passengers forward.',
    },
  ],
};
