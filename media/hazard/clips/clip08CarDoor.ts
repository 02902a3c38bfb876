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
  offset: -1.6,
  speed: [
    [6.8, 6.5],
    [10.4, 0],
    [13.6, 0],
    [19, 7],
  ],
});
const parkingSpace = getDistance(bus, 11) + 12.5;

const car: Actor = {
  ...createParkedVehicle(setting, LEFT, parkingSpace, 'suv', COLOURS.white),
  doorAngle: [
    [4.6, 0],
    [5.3, 0.85],
    [6.4, 1.15],
    [10, 1.15],
    [11, 0],
  ],
};
const driver: Actor = {
  model: 'adult',
  colour: COLOURS.blue,
  crouch: [
    [6, 1],
    [7.6, 0],
  ],
  track: createWaypointTrack(
    [
      [0, parkingSpace - 0.35, -4],
      [5.3, parkingSpace - 0.35, -4],
      [5.8, parkingSpace - 0.05, -3.95],
      [7.6, parkingSpace - 0.2, -2.85],
      [8.8, parkingSpace - 0.7, -2.1],
      [10.6, parkingSpace - 0.7, -2.1],
      [12.6, parkingSpace - 3.1, -2.9],
      [15, parkingSpace - 3.1, -6.1],
      [20, parkingSpace - 9.5, -6.3],
    ],
    { cornerRadius: 0.25 },
  ),
};

export const clip08: Clip = {
  id: 'clip-08',
  title: 'Wet side street',
  durationSeconds: 25,
  setting,
  weather: 'rain',
  bus,
  route: new Route([
    { from: 90, to: 190, degrees: -26 },
    { from: 220, to: 300, degrees: 34 },
  ]),
  features: [
    { kind: 'sideRoad', side: RIGHT, at: 116 },
    { kind: 'yellowLines', side: RIGHT, from: 100, to: 132 },
  ],
  background: [
    ...createParkedRow(setting, LEFT, 10, parkingSpace - 14),
    ...createParkedRow(setting, LEFT, parkingSpace + 6.5, 200),
    ...createParkedRow(setting, RIGHT, 14, 96),
    ...createParkedRow(setting, RIGHT, 138, 200),
    {
      model: 'hatchback',
      colour: COLOURS.red,
      track: createWaypointTrack([
        [13, 114.4, 24],
        [19, 114.4, 8.2],
        [20, 114.4, 8.2],
      ]),
    },
    ...createOncomingCars(bus, { offset: 1.65, speed: 7 }, [2.5, 11.5, 22]),
    ...createPavementWalkers(setting, [105, 56], 'umbrella'),
  ],
  hazards: [
    {
      actors: [car, driver],
      start: 5,
      end: 9,
      clue: "The driver's door of the white car on the left starts to open.",
      explanation:
        'A driver opens their door and steps into your lane, while an oncoming car stops you moving out. Rain on mirrors and windows makes it harder for them to see you. Look for people inside parked cars, and slow down when you cannot leave the width of a door.',
    },
  ],
};
