import { COLOURS, type Accessory, type Actor, type ActorModel } from './actors';
import { createRange } from './keyframes';
import { Random } from './random';
import { LEFT, SIDES, type Side } from './route';
import type { Setting } from './settings';
import { createLaneTrack, createStationaryTrack, FACING, getDistance, type Track } from './tracks';

const { silver, black, navy, white, red, grey, steel, green, tan, brown } = COLOURS;
const CAR_MODELS = ['hatchback', 'hatchback', 'saloon', 'suv'] as const;
const CAR_COLOURS = [silver, black, navy, white, red, grey, steel, silver];
const JACKET_COLOURS = [navy, black, grey, green, tan, brown, steel, '#7a3038'];
const ACCESSORIES: (Accessory | undefined)[] = ['backpack', 'shopping', undefined, undefined];
const PARKING_SPACE_LENGTH = 5.9;

function pickCar(random: Random): Pick<Actor, 'model' | 'colour'> {
  return { model: random.pickItem(CAR_MODELS), colour: random.pickItem(CAR_COLOURS) };
}

/** A vehicle at the kerb, facing the direction of traffic on its side. */
export function createParkedVehicle(
  setting: Setting,
  side: Side,
  distance: number,
  model: ActorModel,
  colour: string,
): Actor {
  const heading = side === LEFT ? FACING.ahead : FACING.oncoming;
  return {
    model,
    colour,
    track: createStationaryTrack(distance, side * (setting.halfWidth - 1.05), heading),
  };
}

/** Cars along the kerb between two distances, with occasional empty spaces. */
export function createParkedRow(setting: Setting, side: Side, from: number, to: number): Actor[] {
  const random = new Random(`parked ${side} ${from} ${to}`);
  return createRange(from, to, PARKING_SPACE_LENGTH)
    .filter((_, index) => index === 0 || random.getBoolean(0.78))
    .map((distance) => {
      const { model, colour } = pickCar(random);
      return createParkedVehicle(
        setting,
        side,
        distance + random.getFloat(-0.4, 0.4),
        model,
        colour,
      );
    });
}

/** One oncoming car for each of `passingTimes`, the times at which they pass the bus. */
export function createOncomingCars(
  bus: Track,
  lane: { offset: number; speed: number },
  passingTimes: number[],
): Actor[] {
  return passingTimes.map((time) => {
    const anchor = { time, distance: getDistance(bus, time) };
    return {
      ...pickCar(new Random(`oncoming ${time} ${anchor.distance}`)),
      track: createLaneTrack({ ...lane, anchor, isOncoming: true }),
    };
  });
}

/** People walking along both pavements, starting at `distances`. Each side walks one way. */
export function createPavementWalkers(
  setting: Setting,
  distances: number[],
  accessory?: Accessory,
): Actor[] {
  return distances.map((distance, index) => {
    const random = new Random(`walker ${distance}`);
    const side = SIDES[index % 2] ?? LEFT;
    return {
      model: 'adult',
      colour: random.pickItem(JACKET_COLOURS),
      accessory: accessory ?? random.pickItem(ACCESSORIES),
      track: createLaneTrack({
        speed: random.getFloat(1.2, 1.4),
        offset: side * (setting.halfWidth + setting.border.width - 0.55),
        anchor: { time: 0, distance },
        isOncoming: side !== LEFT,
      }),
    };
  });
}

export function createStandingAdult(
  distance: number,
  offset: number,
  heading: number,
  colour: string,
): Actor {
  return { model: 'adult', colour, track: createStationaryTrack(distance, offset, heading) };
}

/** Sheep standing in a field, scattered around a point. */
export function createGrazingSheep(distance: number, offset: number, count: number): Actor[] {
  const random = new Random(`sheep ${distance}`);
  return createRange(0, count).map((index) => ({
    model: 'sheep',
    colour: '#e4dfd0',
    track: createStationaryTrack(
      distance + index * 3.5,
      offset + random.getFloat(-4, 4),
      random.getFloat(0, 6.3),
    ),
  }));
}
