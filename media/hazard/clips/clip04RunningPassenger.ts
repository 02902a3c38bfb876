import { COLOURS, type Actor } from '../script/actors';
import {
  createOncomingCars,
  createParkedRow,
  createParkedVehicle,
  createPavementWalkers,
  createStandingAdult,
} from '../script/background';
import type { Clip } from '../script/clip';
import { LEFT, RIGHT, Route } from '../script/route';
import { SETTINGS } from '../script/settings';
import { createLaneTrack, createWaypointTrack, FACING, getDistance } from '../script/tracks';

const setting = SETTINGS.highStreet;
const bus = createLaneTrack({
  offset: [
    [21, -setting.laneOffset],
    [27, -3.4],
  ],
  speed: [
    [15.3, 6.6],
    [18.9, 0],
    [20.4, 0],
    [24, 3.5],
  ],
});
const crossing = getDistance(bus, 20) + 10;
const stop = crossing + 12;

const passenger: Actor = {
  model: 'adult',
  colour: COLOURS.pink,
  accessory: 'backpack',
  armAngle: [
    [13, 0],
    [13.5, 2.7],
    [14.2, 2.1],
    [14.7, 2.7],
    [15.2, 2.1],
    [15.7, 2.7],
    [16.5, 0],
  ],
  track: createWaypointTrack([
    [0, crossing + 20, 6.4],
    [12.9, crossing + 2, 6.2],
    [13.9, crossing + 1, 4.6],
    [17.2, crossing, -1.6],
    [19.2, crossing + 2, -6.1],
    [22.5, stop - 1.5, -6.1],
    [23, stop - 1.5, -6.1],
  ]),
};

export const clip04: Clip = {
  id: 'clip-04',
  title: 'High street',
  durationSeconds: 25,
  setting,
  weather: 'sun',
  bus,
  route: new Route([
    { from: 10, to: 85, degrees: -16 },
    { from: 175, to: 270, degrees: 32 },
  ]),
  features: [
    { kind: 'sideRoad', side: LEFT, at: 58 },
    { kind: 'busStop', side: LEFT, at: stop },
    { kind: 'yellowLines', side: LEFT, from: 40, to: stop + 20 },
    { kind: 'yellowLines', side: RIGHT, from: 76, to: 165 },
  ],
  background: [
    createStandingAdult(stop + 3, -6.4, FACING.oncoming, COLOURS.navy),
    createStandingAdult(stop + 1.6, -7, FACING.right, COLOURS.tan),
    createStandingAdult(49, 6, FACING.left, COLOURS.green),
    ...createParkedRow(setting, LEFT, 12, 38),
    ...createParkedRow(setting, RIGHT, 16, 44),
    createParkedVehicle(setting, RIGHT, 62, 'van', COLOURS.white),
    ...createParkedRow(setting, RIGHT, 170, 230),
    ...createOncomingCars(bus, { offset: 1.6, speed: 7.5 }, [2, 6, 9.5, 26]),
    ...createPavementWalkers(setting, [18, 52, 70, 98, 88, 170, 160, 190]),
  ],
  hazards: [
    {
      actors: [passenger],
      start: 13.2,
      end: 17.5,
      clue: 'Someone on the right pavement waves at you and breaks into a run.',
      explanation:
        'A passenger runs across the road to reach your stop. People hurrying for a bus think about the bus, not the traffic. As you approach any stop, scan both pavements and be ready to brake smoothly.',
    },
  ],
};
