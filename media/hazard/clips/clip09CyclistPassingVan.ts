import { COLOURS, type Actor } from '../script/actors';
import {
  createOncomingCars,
  createParkedRow,
  createParkedVehicle,
  createPavementWalkers,
} from '../script/background';
import type { Clip } from '../script/clip';
import { createRange } from '../script/keyframes';
import { LEFT, RIGHT, Route } from '../script/route';
import { SETTINGS } from '../script/settings';
import { createLaneTrack, createStationaryTrack, FACING, getDistance } from '../script/tracks';

const setting = SETTINGS.highStreet;
const bus = createLaneTrack({
  offset: -setting.laneOffset,
  speed: [
    [13.6, 8],
    [17, 3.8],
  ],
});

const cyclist: Actor = {
  model: 'cyclist',
  colour: COLOURS.orange,
  headYaw: [
    [11.6, 0],
    [12.1, 1.4],
    [13, 1.4],
    [13.5, 0],
  ],
  armAngle: [
    [11.8, 0],
    [12.4, 1.5],
    [14.6, 1.5],
    [15.2, 0],
  ],
  track: createLaneTrack({
    speed: 4.2,
    offset: [
      [12.2, -4.4],
      [16, -1.9],
      [21, -1.9],
      [25, -4.2],
    ],
    anchor: { time: 12, distance: getDistance(bus, 12) + 25 },
  }),
};
const loadingPoint = getDistance(cyclist.track, 18.5);

export const clip09: Clip = {
  id: 'clip-09',
  title: 'Town centre',
  durationSeconds: 25,
  setting,
  weather: 'overcast',
  bus,
  route: new Route([
    { from: 20, to: 110, degrees: 18 },
    { from: 190, to: 280, degrees: -34 },
  ]),
  features: [
    { kind: 'zebraCrossing', at: 46 },
    { kind: 'frontage', frontage: 'carPark', side: RIGHT, from: 72, to: 104 },
    { kind: 'sideRoad', side: RIGHT, at: 110 },
    { kind: 'yellowLines', side: LEFT, from: -10, to: 240 },
    { kind: 'yellowLines', side: RIGHT, from: -10, to: 124 },
  ],
  background: [
    {
      ...createParkedVehicle(setting, LEFT, loadingPoint, 'van', COLOURS.white),
      indicators: [{ side: 'both', from: 0, to: 25 }],
    },
    ...createRange(84.25, 100, 5).map((distance): Actor => ({
      model: 'hatchback',
      colour: distance < 90 ? COLOURS.red : COLOURS.silver,
      track: createStationaryTrack(distance, 20, FACING.right),
    })),
    ...createParkedRow(setting, RIGHT, 130, 210),
    ...createOncomingCars(bus, { offset: 1.6, speed: 8 }, [3, 8, 15, 18, 24]),
    ...createPavementWalkers(setting, [22, 70, 66, 100, 112, 165, 150, 200]),
  ],
  hazards: [
    {
      actors: [cyclist],
      start: 12,
      end: 16.5,
      clue: 'The cyclist looks back and puts out their right arm as they near the parked van.',
      explanation:
        'A cyclist moves out in front of you to pass a parked van. A look over the shoulder usually means a change of position is coming. Drop back and wait until you can overtake with at least 1.5 metres to spare.',
    },
  ],
};
