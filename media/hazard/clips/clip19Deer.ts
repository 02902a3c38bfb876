import { COLOURS, type Actor } from '../script/actors';
import { createOncomingCars } from '../script/background';
import type { Clip } from '../script/clip';
import { LEFT, RIGHT, Route } from '../script/route';
import { SETTINGS } from '../script/settings';
import { createLaneTrack, createWaypointTrack, getDistance } from '../script/tracks';

const setting = SETTINGS.countryRoad;
const bus = createLaneTrack({
  offset: -setting.laneOffset,
  speed: [
    [13.7, 10.5],
    [17.8, 0],
    [21.8, 0],
    [27, 6],
  ],
});
const crossing = getDistance(bus, 18) + 11;
const COAT = '#ab8a66';

const leadingDeer: Actor = {
  model: 'deer',
  colour: COAT,
  headYaw: [
    [15, 0],
    [15.8, 1.1],
    [17.6, 1.1],
    [18.1, 0],
  ],
  track: createWaypointTrack([
    [0, crossing, -9],
    [11, crossing, -9],
    [12.5, crossing, -5.6],
    [15.6, crossing, -1],
    [17.8, crossing, -1],
    [19.8, crossing + 1, 6],
    [22, crossing + 3, 17],
  ]),
};
const followingDeer: Actor = {
  model: 'deer',
  colour: COAT,
  track: createWaypointTrack([
    [0, crossing + 2.5, -14],
    [14, crossing + 2.5, -14],
    [17.2, crossing + 2.5, -4.6],
    [18.2, crossing + 2.5, -4.6],
    [20.8, crossing + 3.5, 6],
    [23, crossing + 6, 17],
  ]),
};

export const clip19: Clip = {
  id: 'clip-19',
  title: 'Woodland at dusk',
  durationSeconds: 25,
  setting: { ...setting, frontages: { left: 'woodland', right: 'woodland' } },
  weather: 'dusk',
  bus,
  route: new Route([
    { from: 10, to: 115, degrees: 26 },
    { from: 205, to: 290, degrees: -36 },
  ]),
  features: [
    { kind: 'frontage', frontage: 'hedgerow', side: LEFT, from: -20, to: 70 },
    { kind: 'frontage', frontage: 'fence', side: RIGHT, from: -20, to: 90 },
    { kind: 'sign', sign: 'bendRight', at: 26 },
    { kind: 'sideRoad', side: LEFT, at: 76 },
  ],
  background: [
    followingDeer,
    {
      model: 'hatchback',
      colour: COLOURS.silver,
      track: createWaypointTrack([
        [0, 77.6, -15],
        [4, 77.6, -6.2],
        [5, 77.6, -6.2],
      ]),
    },
    ...createOncomingCars(bus, { offset: 1.6, speed: 13 }, [4, 8.5, 28]),
  ],
  hazards: [
    {
      actors: [leadingDeer],
      start: 11.4,
      end: 16.5,
      clue: 'A deer steps out of the trees on to the left verge.',
      explanation:
        'A deer walks into the road and stops in your headlights. Deer are most active at dawn and dusk, and rarely travel alone. Brake firmly without swerving, and look for others before you move off.',
    },
  ],
};
