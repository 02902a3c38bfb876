import { COLOURS, type Actor } from '../script/actors';
import { createOncomingCars } from '../script/background';
import type { Clip } from '../script/clip';
import { LEFT, RIGHT, Route } from '../script/route';
import { OPPOSITE_CARRIAGEWAY_OFFSET, SETTINGS } from '../script/settings';
import { createLaneTrack, getDistance } from '../script/tracks';

const setting = SETTINGS.dualCarriageway;
const lane = -setting.laneOffset;
const bus = createLaneTrack({
  offset: lane,
  speed: [
    [8.4, 17],
    [14, 8],
    [16, 8],
    [25, 15],
  ],
});
const layBy = getDistance(bus, 7) + 81;

const lorry: Actor = {
  model: 'lorry',
  colour: COLOURS.green,
  indicators: [{ side: RIGHT, from: 6.8, to: 14 }],
  track: createLaneTrack({
    speed: [
      [6.3, 0],
      [8.8, 3.8],
      [15, 8.8],
      [24, 16],
    ],
    offset: [
      [6.3, -6],
      [12.2, lane],
    ],
    anchor: { time: 0, distance: layBy },
  }),
};

function createOvertakingCar(model: Actor['model'], colour: string, passingTime: number): Actor {
  const anchor = { time: passingTime, distance: getDistance(bus, passingTime) };
  return {
    model,
    colour,
    track: createLaneTrack({ offset: setting.laneOffset, speed: 25, anchor }),
  };
}

export const clip16: Clip = {
  id: 'clip-16',
  title: 'Dual carriageway',
  durationSeconds: 25,
  setting,
  weather: 'sun',
  bus,
  route: new Route([
    { from: 0, to: 260, degrees: 16 },
    { from: 330, to: 600, degrees: -40 },
  ]),
  features: [
    { kind: 'sign', sign: 'parking', at: 80 },
    { kind: 'frontage', frontage: 'layBy', side: LEFT, from: layBy - 50, to: layBy + 46 },
    { kind: 'frontage', frontage: 'fence', side: LEFT, from: 285, to: 390 },
  ],
  background: [
    createOvertakingCar('saloon', COLOURS.navy, 0),
    createOvertakingCar('hatchback', COLOURS.red, 10.8),
    createOvertakingCar('suv', COLOURS.silver, 14),
    createOvertakingCar('van', COLOURS.white, 20),
    ...createOncomingCars(
      bus,
      { offset: OPPOSITE_CARRIAGEWAY_OFFSET + 1.85, speed: 24 },
      [3, 6, 12, 17, 21, 27],
    ),
  ],
  hazards: [
    {
      actors: [lorry],
      start: 7,
      end: 12,
      clue: 'The lorry in the lay-by signals right and starts to move.',
      explanation:
        'A lorry pulls out of a lay-by while cars are overtaking you, so you cannot change lane. A loaded lorry gathers speed slowly and the gap closes fast. Check your mirrors and slow down as soon as it signals.',
    },
  ],
};
