import { COLOURS, type Actor } from '../script/actors';
import { createOncomingCars, createPavementWalkers } from '../script/background';
import type { Clip } from '../script/clip';
import { LEFT, RIGHT, Route } from '../script/route';
import { SETTINGS } from '../script/settings';
import { createLaneTrack, createWaypointTrack, getDistance } from '../script/tracks';

const setting = SETTINGS.suburb;
const bus = createLaneTrack({
  offset: -setting.laneOffset,
  speed: [
    [8.9, 6.8],
    [12.3, 0],
    [16.4, 0],
    [22, 7.5],
  ],
});
const crossing = getDistance(bus, 13) + 10.5;

const dog: Actor = {
  model: 'dog',
  colour: '#e6c48a',
  track: createWaypointTrack([
    [0, crossing + 9, 6.4],
    [7, crossing + 1, 6.4],
    [8.4, crossing + 0.5, 3.6],
    [10.8, crossing, -1.4],
    [12, crossing + 0.8, -2.2],
    [13.2, crossing + 1.8, -1.2],
    [15.8, crossing + 1.6, 4.6],
    [16.4, crossing + 1.6, 4.6],
  ]),
};
const owner: Actor = {
  model: 'adult',
  colour: COLOURS.navy,
  armAngle: [
    [8.2, 0],
    [8.8, 1.8],
    [11, 1.8],
    [12, 0],
  ],
  track: createWaypointTrack([
    [0, crossing + 11.5, 5.6],
    [7.8, crossing + 3.4, 5.6],
    [9.6, crossing + 2.6, 4.3],
    [10, crossing + 2.6, 4.3],
  ]),
};

export const clip18: Clip = {
  id: 'clip-18',
  title: 'Beside the park',
  durationSeconds: 25,
  setting,
  weather: 'overcast',
  bus,
  route: new Route([
    { from: 100, to: 200, degrees: 28 },
    { from: 230, to: 320, degrees: -36 },
  ]),
  features: [
    { kind: 'frontage', frontage: 'park', side: RIGHT, from: -20, to: 52 },
    { kind: 'frontage', frontage: 'green', side: RIGHT, from: 52, to: 128 },
    { kind: 'sideRoad', side: LEFT, at: 132 },
    { kind: 'sign', sign: 'limit20', at: 22 },
    { kind: 'yellowLines', side: RIGHT, from: -20, to: 128 },
  ],
  background: [
    owner,
    {
      model: 'van',
      colour: COLOURS.white,
      track: createWaypointTrack([
        [17, 133.6, -24],
        [22.5, 133.6, -7.2],
        [23, 133.6, -7.2],
      ]),
    },
    ...createOncomingCars(bus, { offset: 1.8, speed: 9 }, [3, 22, 26]),
    ...createPavementWalkers(setting, [34, 170]),
  ],
  hazards: [
    {
      actors: [dog],
      start: 7.5,
      end: 11.5,
      clue: 'On the right, a dog with no lead turns and runs towards the kerb.',
      explanation:
        'A loose dog runs into the road. It may turn back without warning, and its owner may run after it. Brake in a straight line rather than swerving, and wait until it is under control.',
    },
  ],
};
