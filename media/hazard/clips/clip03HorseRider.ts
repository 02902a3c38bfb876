import { COLOURS, type Actor } from '../script/actors';
import { createGrazingSheep, createOncomingCars } from '../script/background';
import type { Clip } from '../script/clip';
import { LEFT, RIGHT, Route } from '../script/route';
import { SETTINGS } from '../script/settings';
import { createLaneTrack, createWaypointTrack, getDistance } from '../script/tracks';

const setting = SETTINGS.countryRoad;
const bus = createLaneTrack({
  offset: -setting.laneOffset,
  speed: [
    [17.3, 10],
    [22.2, 1.4],
  ],
});
const gate = getDistance(bus, 22.2) + 9.5;

const rider: Actor = {
  model: 'horseRider',
  colour: COLOURS.orange,
  headYaw: [
    [16, 0],
    [16.8, 1],
    [18, 1],
    [19, 0],
  ],
  armAngle: [
    [21.5, 0],
    [22.3, 1.4],
    [23, 0.8],
    [23.7, 1.4],
    [24.4, 0.8],
    [25.2, 0],
  ],
  track: createWaypointTrack(
    [
      [0, gate, -7.4],
      [15, gate, -7.4],
      [16.2, gate, -6.2],
      [19.6, gate, -1.9],
      [26, gate + 9.5, -2.1],
    ],
    { cornerRadius: 1.5 },
  ),
};

export const clip03: Clip = {
  id: 'clip-03',
  title: 'Country lane',
  durationSeconds: 26,
  setting,
  weather: 'sun',
  bus,
  route: new Route([
    { from: 20, to: 110, degrees: 24 },
    { from: 112, to: 176, degrees: -24 },
    { from: 270, to: 370, degrees: 36 },
  ]),
  features: [
    { kind: 'sign', sign: 'bendRight', at: 22 },
    { kind: 'sideRoad', side: RIGHT, at: 105 },
    { kind: 'frontage', frontage: 'fence', side: RIGHT, from: 40, to: 104 },
    { kind: 'sign', sign: 'horses', at: 140 },
    { kind: 'frontage', frontage: 'fence', side: LEFT, from: gate - 48, to: gate - 2.5 },
    { kind: 'frontage', frontage: 'gateway', side: LEFT, from: gate - 2.5, to: gate + 2.5 },
  ],
  background: [
    {
      model: 'suv',
      colour: COLOURS.green,
      track: createWaypointTrack([
        [0, 103.4, 19],
        [5, 103.4, 6.6],
        [6, 103.4, 6.6],
      ]),
    },
    ...createGrazingSheep(58, 14, 7),
    ...createOncomingCars(bus, { offset: 1.6, speed: 14 }, [4.5, 11.5]),
  ],
  hazards: [
    {
      actors: [rider],
      start: 15.2,
      end: 20.5,
      clue: 'A horse and rider move forward out of the gateway on the left.',
      explanation:
        'A rider brings a horse out of a field and on to the road ahead of you. Horses are easily frightened by a large vehicle and by the hiss of air brakes. Slow down early, hold well back, and pass only when you can leave at least 2 metres at no more than 10 mph.',
    },
  ],
};
