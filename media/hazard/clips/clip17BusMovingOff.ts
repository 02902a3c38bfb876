import { COLOURS, type Actor } from '../script/actors';
import {
  createOncomingCars,
  createParkedRow,
  createPavementWalkers,
  createStandingAdult,
} from '../script/background';
import type { Clip } from '../script/clip';
import { LEFT, RIGHT, Route } from '../script/route';
import { SETTINGS } from '../script/settings';
import { createLaneTrack, FACING, getDistance } from '../script/tracks';

const setting = SETTINGS.highStreet;
const bus = createLaneTrack({
  offset: -1.3,
  speed: [
    [21.4, 7.2],
    [25, 2],
  ],
});
const stop = getDistance(bus, 20) + 39;

const otherBus: Actor = {
  model: 'bus',
  colour: '#1f7f86',
  indicators: [
    { side: LEFT, from: 0, to: 18.6 },
    { side: RIGHT, from: 19.9, to: 27 },
  ],
  track: createLaneTrack({
    speed: [
      [20.2, 0],
      [23.5, 3],
      [28, 5.5],
    ],
    offset: [
      [20.2, -3.95],
      [26.5, -setting.laneOffset],
    ],
    anchor: { time: 0, distance: stop },
  }),
};

export const clip17: Clip = {
  id: 'clip-17',
  title: 'Evening in town',
  durationSeconds: 27,
  setting,
  weather: 'dusk',
  bus,
  route: new Route([
    { from: 30, to: 130, degrees: -22 },
    { from: 225, to: 310, degrees: 34 },
  ]),
  features: [
    { kind: 'busStop', side: LEFT, at: stop },
    { kind: 'sideRoad', side: RIGHT, at: 84 },
    { kind: 'frontage', frontage: 'terrace', side: LEFT, from: -20, to: 43 },
    { kind: 'yellowLines', side: LEFT, from: 96, to: 260 },
    { kind: 'yellowLines', side: RIGHT, from: 66, to: 104 },
  ],
  background: [
    ...createParkedRow(setting, LEFT, 14, 90),
    ...createParkedRow(setting, RIGHT, 18, 62),
    ...createParkedRow(setting, RIGHT, 110, 225),
    createStandingAdult(118, -5.9, FACING.right, COLOURS.tan),
    ...createOncomingCars(bus, { offset: 1.7, speed: 8 }, [2.5, 7, 12.5, 17, 25.5]),
    ...createPavementWalkers(setting, [48, 66, 96, 140, 150, 205]),
  ],
  hazards: [
    {
      actors: [otherBus],
      start: 20,
      end: 24,
      clue: 'The bus at the stop changes its signal from left to right.',
      explanation:
        'A bus signals and moves away from its stop as you approach. Give priority to buses when you can do so safely. Easing off at the first flash of the indicator lets it out without any harsh braking.',
    },
  ],
};
