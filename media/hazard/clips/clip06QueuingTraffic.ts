import { COLOURS, type Actor } from '../script/actors';
import { createOncomingCars, createStandingAdult } from '../script/background';
import type { Clip } from '../script/clip';
import { LEFT, Route } from '../script/route';
import { OPPOSITE_CARRIAGEWAY_OFFSET, SETTINGS } from '../script/settings';
import { createLaneTrack, createStationaryTrack, FACING } from '../script/tracks';

const setting = SETTINGS.dualCarriageway;
const CRUISING_SPEED = 18;
const bus = createLaneTrack({
  offset: -setting.laneOffset,
  speed: [
    [18.5, CRUISING_SPEED],
    [26, 0],
  ],
});

/** `rank` counts forward from the rearmost vehicle. Those further ahead brake first and hardest. */
function createQueuingVehicle(
  model: Actor['model'],
  colour: string,
  offset: number,
  rank: number,
): Actor {
  const brakingTime = 16.9 - rank * 0.1;
  return {
    model,
    colour,
    indicators: rank < 1 ? [{ side: 'both', from: 19.5, to: 27 }] : [],
    track: createLaneTrack({
      offset,
      speed: [
        [brakingTime, CRUISING_SPEED],
        [brakingTime + 7.6 - rank * 0.85, 0],
      ],
      anchor: { time: 0, distance: 38 + rank * 17 },
    }),
  };
}

const queue = [
  createQueuingVehicle('hatchback', COLOURS.silver, -1.85, 0),
  createQueuingVehicle('suv', COLOURS.navy, 1.85, 0.4),
  createQueuingVehicle('saloon', COLOURS.black, -1.75, 1),
  createQueuingVehicle('hatchback', COLOURS.white, 1.95, 1.5),
  createQueuingVehicle('van', COLOURS.white, -1.9, 2.1),
  createQueuingVehicle('saloon', COLOURS.steel, 1.8, 2.6),
  createQueuingVehicle('lorry', COLOURS.blue, -1.85, 3.6),
  createQueuingVehicle('suv', COLOURS.grey, 1.85, 3.7),
];

export const clip06: Clip = {
  id: 'clip-06',
  title: 'Bypass in the rain',
  durationSeconds: 27,
  setting,
  weather: 'rain',
  bus,
  route: new Route([
    { from: 30, to: 260, degrees: -20 },
    { from: 300, to: 640, degrees: 38 },
  ]),
  features: [
    { kind: 'sign', sign: 'parking', at: 70 },
    { kind: 'frontage', frontage: 'layBy', side: LEFT, from: 110, to: 200 },
  ],
  background: [
    { model: 'saloon', colour: COLOURS.red, track: createStationaryTrack(150, -6.4) },
    createStandingAdult(154, -7.6, FACING.right, COLOURS.tan),
    ...createOncomingCars(
      bus,
      { offset: OPPOSITE_CARRIAGEWAY_OFFSET + 1.85, speed: 22 },
      [2, 5, 9.5, 13, 18, 23, 28],
    ),
    ...createOncomingCars(
      bus,
      { offset: OPPOSITE_CARRIAGEWAY_OFFSET - 1.85, speed: 27 },
      [7, 15, 25],
    ),
  ],
  hazards: [
    {
      actors: queue,
      start: 16.9,
      end: 22,
      clue: 'Brake lights come on in both lanes ahead.',
      explanation:
        'Traffic in both lanes brakes to a standstill. You are only about two seconds behind, and on a wet road you need at least four. Use your high seat to look past the vehicle in front, check your mirrors and start braking early.',
    },
  ],
};
