import {
  Arrow,
  BusInterior,
  DrivingControls,
  Handrail,
  Person,
  POSES,
  Seat,
  Suitcase,
  Text,
  type Color,
  type Outfit,
} from '../kit';

export const FLOOR_Y = 438;
export const SIZE = 1.3;

export function SeatedPerson(x: number, outfit: Outfit, lean = 0) {
  return [
    Seat({ x, y: FLOOR_Y, scale: SIZE }),
    Person({ x, y: FLOOR_Y, scale: SIZE, outfit, pose: { ...POSES.seated, lean } }),
  ];
}

export function Driver() {
  const placement = { x: 1030, y: FLOOR_Y, scale: SIZE };
  return [
    Seat(placement),
    DrivingControls(placement),
    Person({ ...placement, pose: POSES.driving }),
  ];
}

/** `force` is the deceleration, from 0 to 1. */
export function BrakingCabin(force: number, color: Color) {
  return BusInterior([
    SeatedPerson(200, 'plum', force * 34),
    SeatedPerson(370, 'elder', force * 40),
    Handrail(630),
    Person({
      x: 570 + force * 130,
      y: FLOOR_Y - force * 24,
      scale: 1.4,
      outfit: 'blue',
      rotation: force * 26,
      pose:
        force < 0.3
          ? POSES.holdingRail
          : {
              ...POSES.pointing,
              legs: [
                [44, 10],
                [-20, -50],
              ],
              hipHeight: 80,
            },
    }),
    Suitcase({ x: 740 + force * 130, y: FLOOR_Y, scale: 1.1, rotation: force * 8 }),
    Driver(),
    Arrow({ from: [520, 50], to: [540 + force * 520, 50], color }),
    Text('Force on passengers', 100, 50, { align: 'left', size: 38 }),
  ]);
}
