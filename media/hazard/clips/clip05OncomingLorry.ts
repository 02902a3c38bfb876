import { COLOURS, type Actor } from '../script/actors';
import {
  createOncomingCars,
  createParkedVehicle,
  createPavementWalkers,
} from '../script/background';
import type { Clip } from '../script/clip';
import { LEFT, RIGHT, Route } from '../script/route';
import { SETTINGS } from '../script/settings';
import { createLaneTrack, getDistance } from '../script/tracks';

const setting = SETTINGS.village;
const bus = createLaneTrack({
  offset: [
    [9.5, -setting.laneOffset],
    [13, -1.95],
    [20, -1.95],
    [24, -setting.laneOffset],
  ],
  speed: [
    [9.8, 7.6],
    [13.4, 0],
    [18.6, 0],
    [25, 6.5],
  ],
});
const waitingPoint = getDistance(bus, 15);

const lorry: Actor = {
  model: 'lorry',
  colour: COLOURS.red,
  indicators: [{ side: RIGHT, from: 7.7, to: 10.5 }],
  track: createLaneTrack({
    isOncoming: true,
    speed: 5.2,
    offset: [
      [7.4, 1.75],
      [10.2, -0.5],
      [13.9, -0.5],
      [17, 1.8],
    ],
    anchor: { time: 18.2, distance: waitingPoint },
  }),
};

export const clip05: Clip = {
  id: 'clip-05',
  title: 'Stone village',
  durationSeconds: 25,
  setting,
  weather: 'overcast',
  bus,
  route: new Route([
    { from: 0, to: 70, degrees: 14 },
    { from: 175, to: 255, degrees: -34 },
  ]),
  features: [
    { kind: 'slowMarking', at: 56 },
    { kind: 'frontage', frontage: 'church', side: LEFT, from: 118, to: 170 },
    { kind: 'sideRoad', side: LEFT, at: 30 },
  ],
  background: [
    createParkedVehicle(setting, RIGHT, waitingPoint + 28, 'hatchback', COLOURS.silver),
    createParkedVehicle(setting, RIGHT, waitingPoint + 33, 'hatchback', COLOURS.navy),
    ...createOncomingCars(bus, { offset: 1.65, speed: 9 }, [2]),
    ...createPavementWalkers(setting, [42, 75, 122]),
  ],
  hazards: [
    {
      actors: [lorry],
      start: 8,
      end: 12.5,
      clue: 'The oncoming lorry signals and starts to swing out round the cars parked on its side.',
      explanation:
        'An oncoming lorry moves on to your side to pass parked cars. There is no room for two large vehicles, whoever has priority. Slow down at once and wait far enough back for it to return to its own side.',
    },
  ],
};
