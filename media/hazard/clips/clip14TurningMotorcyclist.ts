import { COLOURS, type Actor } from '../script/actors';
import { createOncomingCars, createParkedRow, createPavementWalkers } from '../script/background';
import type { Clip } from '../script/clip';
import { LEFT, RIGHT, Route } from '../script/route';
import { SETTINGS } from '../script/settings';
import { createLaneTrack, createWaypointTrack, getDistance } from '../script/tracks';

const setting = SETTINGS.terracedStreet;
const bus = createLaneTrack({
  offset: -setting.laneOffset,
  speed: [
    [17, 7.2],
    [20.6, 1],
    [21.2, 1],
    [26, 6.5],
  ],
});
const junction = getDistance(bus, 20.6) + 11;
const entryLane = junction - 1.6;

const motorcyclist: Actor = {
  model: 'motorcyclist',
  colour: '#3cc24e',
  indicators: [{ side: RIGHT, from: 15.3, to: 21 }],
  track: createWaypointTrack(
    [
      [0, junction + 115, 1.9],
      [13.5, junction + 18, 1.9],
      [15.5, junction + 7.5, 1],
      [18.3, entryLane, 0.5],
      [20.6, entryLane, -6],
      [24, entryLane, -26],
    ],
    { cornerRadius: 2.2 },
  ),
};

export const clip14: Clip = {
  id: 'clip-14',
  title: 'Victorian terraces',
  durationSeconds: 25,
  setting,
  weather: 'overcast',
  bus,
  route: new Route([
    { from: 10, to: 100, degrees: 22 },
    { from: 185, to: 280, degrees: 30 },
  ]),
  features: [
    { kind: 'sideRoad', side: LEFT, at: junction },
    { kind: 'frontage', frontage: 'park', side: RIGHT, from: 30, to: 92 },
    { kind: 'frontage', frontage: 'shops', side: LEFT, from: junction, to: junction + 28 },
    { kind: 'yellowLines', side: LEFT, from: junction - 26, to: junction + 20 },
  ],
  background: [
    ...createParkedRow(setting, LEFT, 12, junction - 32),
    ...createParkedRow(setting, RIGHT, 20, 50),
    ...createParkedRow(setting, RIGHT, 92, 124),
    ...createParkedRow(setting, LEFT, junction + 26, 225),
    ...createParkedRow(setting, RIGHT, junction + 22, 225),
    {
      model: 'adult',
      colour: COLOURS.white,
      track: createLaneTrack({
        isOncoming: true,
        offset: 6.2,
        speed: 2.8,
        anchor: { time: 0, distance: 84 },
      }),
    },
    ...createOncomingCars(bus, { offset: 1.6, speed: 8 }, [4, 9]),
    ...createPavementWalkers(setting, [36, 130, 160]),
  ],
  hazards: [
    {
      actors: [motorcyclist],
      start: 15.5,
      end: 19.5,
      clue: 'The oncoming motorcyclist moves towards the centre line and signals right.',
      explanation:
        'An oncoming motorcyclist turns right across your path into a side road. A motorcycle is narrow, so its speed and distance are hard to judge. Read its position as well as its signal, and ease off in case the rider does not wait.',
    },
  ],
};
