import { COLOURS, type Actor } from '../script/actors';
import { createGrazingSheep, createOncomingCars } from '../script/background';
import type { Clip } from '../script/clip';
import { createRange } from '../script/keyframes';
import { RIGHT, Route } from '../script/route';
import { SETTINGS } from '../script/settings';
import { createLaneTrack, createWaypointTrack, getDistance } from '../script/tracks';

const setting = SETTINGS.countryRoad;
const bus = createLaneTrack({
  offset: -setting.laneOffset,
  speed: [
    [16, 9],
    [20.2, 0],
  ],
});
const gate = getDistance(bus, 21) + 11;

/** Each sheep waits in the gateway, then follows the one ahead across the road. */
const flock = createRange(0, 7).map((rank): Actor => {
  const distance = gate + ((rank % 3) - 1) * 1.1;
  const offset = 5.2 + rank * 0.75;
  const departureTime = 14 + rank * 0.2;
  const endOffset = -4.4 + rank * 0.8;
  return {
    model: 'sheep',
    colour: '#f0ebdc',
    track: createWaypointTrack([
      [0, distance, offset],
      [departureTime, distance, offset],
      [departureTime + 1, distance, offset - 1.1],
      [departureTime + 5.4, distance, endOffset + 2.4],
      [departureTime + 13, distance + 0.6, endOffset],
    ]),
  };
});

export const clip10: Clip = {
  id: 'clip-10',
  title: 'Misty uplands',
  durationSeconds: 25,
  setting: { ...setting, frontages: { left: 'stoneWall', right: 'stoneWall' } },
  weather: 'mist',
  bus,
  route: new Route([
    { from: 15, to: 110, degrees: -24 },
    { from: 200, to: 290, degrees: 30 },
  ]),
  features: [
    { kind: 'sign', sign: 'bendLeft', at: 20 },
    { kind: 'slowMarking', at: 30 },
    { kind: 'frontage', frontage: 'gateway', side: RIGHT, from: gate - 3.5, to: gate + 3.5 },
  ],
  background: [
    ...flock.slice(3),
    ...createGrazingSheep(66, -15, 6),
    {
      model: 'adult',
      colour: COLOURS.red,
      accessory: 'backpack',
      track: createLaneTrack({ offset: 4.6, speed: 1.2, anchor: { time: 0, distance: 62 } }),
    },
    ...createOncomingCars(bus, { offset: 1.6, speed: 11 }, [3.5, 10]),
  ],
  hazards: [
    {
      actors: flock.slice(0, 3),
      start: 14.2,
      end: 19,
      clue: 'Sheep start to move out of the open gateway on the right.',
      explanation:
        'Sheep wander through an open gate and across the road. Where one goes, the rest follow. In mist, keep to a speed that lets you stop within the distance you can see, and wait without using the horn or revving the engine.',
    },
  ],
};
