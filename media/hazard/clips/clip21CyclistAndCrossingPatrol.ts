import { COLOURS, type Actor } from '../script/actors';
import { createOncomingCars, createPavementWalkers } from '../script/background';
import type { Clip } from '../script/clip';
import { createRange } from '../script/keyframes';
import { LEFT, RIGHT, Route } from '../script/route';
import { SETTINGS } from '../script/settings';
import { createLaneTrack, createWaypointTrack, getDistance } from '../script/tracks';

const setting = SETTINGS.suburb;
const bus = createLaneTrack({
  offset: -setting.laneOffset,
  speed: [
    [8.2, 7.2],
    [11.6, 1],
    [12.4, 1],
    [17.5, 6.8],
    [26, 6.8],
    [29.8, 0],
  ],
});
const junction = getDistance(bus, 11.6) + 10;
const patrolPoint = getDistance(bus, 30) + 11;

const cyclist: Actor = {
  model: 'cyclist',
  colour: '#e8262a',
  track: createWaypointTrack(
    [
      [0, junction + 26, -5],
      [6.3, junction + 5.5, -5],
      [10, junction + 1.6, -0.8],
      [12.2, junction + 1.6, 6],
      [17, junction + 1.6, 25],
    ],
    { cornerRadius: 1.4 },
  ),
};
const patrol: Actor = {
  model: 'adult',
  colour: COLOURS.highVisibility,
  accessory: 'patrolSign',
  signAngle: [
    [23.5, Math.PI],
    [24.3, 0],
  ],
  armAngle: [
    [28.2, 0],
    [29, 1.5],
  ],
  track: createWaypointTrack([
    [0, patrolPoint, -4.7],
    [23.5, patrolPoint, -4.7],
    [24.7, patrolPoint, -3.8],
    [28.4, patrolPoint, -0.2],
    [29, patrolPoint, -0.2],
  ]),
};
const pupils = createRange(0, 3).map((rank): Actor => {
  const [distance, offset] = [patrolPoint + 1.2 + rank * 0.7, -4.6 - (rank % 2) * 0.7];
  return {
    model: 'child',
    colour: COLOURS.navy,
    accessory: 'backpack',
    track: createWaypointTrack([
      [0, distance, offset],
      [29.6 + rank * 0.3, distance, offset],
      [31.5, distance, offset + 1.5],
      [34, distance, offset + 4.6],
    ]),
  };
});

export const clip21: Clip = {
  id: 'clip-21',
  title: 'The morning school run',
  durationSeconds: 33,
  isMockOnly: true,
  setting,
  weather: 'sun',
  bus,
  route: new Route([
    { from: 92, to: 160, degrees: -14 },
    { from: 225, to: 310, degrees: 36 },
  ]),
  features: [
    { kind: 'sideRoad', side: RIGHT, at: junction },
    { kind: 'sign', sign: 'children', at: 118 },
    { kind: 'slowMarking', at: 126 },
    {
      kind: 'frontage',
      frontage: 'school',
      side: RIGHT,
      from: patrolPoint - 22,
      to: patrolPoint + 40,
    },
    { kind: 'yellowLines', side: LEFT, from: 130, to: 240 },
    { kind: 'yellowLines', side: RIGHT, from: 130, to: 240 },
  ],
  background: [
    ...pupils,
    ...createOncomingCars(bus, { offset: 1.8, speed: 9 }, [2.5, 17.5, 21.5]),
    ...createPavementWalkers(setting, [18, 58, 112, 165]),
  ],
  hazards: [
    {
      actors: [cyclist],
      start: 6.5,
      end: 10.5,
      clue: 'The cyclist on the left pavement steers towards the kerb.',
      explanation:
        'A cyclist rides off the pavement and across your path to reach a side road. Riders on the pavement can join the road anywhere, without a signal. Slow down as soon as their direction changes.',
    },
    {
      actors: [patrol],
      start: 23.8,
      end: 28.5,
      clue: 'The school crossing patrol raises the sign and steps towards the road.',
      explanation:
        'A school crossing patrol walks out to stop the traffic. You must stop when the sign is shown. Pull up gently, well short of the patrol, and wait until everyone is back on the pavement.',
    },
  ],
};
