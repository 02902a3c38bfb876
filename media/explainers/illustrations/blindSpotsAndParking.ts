import { BusAbove, defineComponent, Group, Shape, Stroke } from '../kit';

export const TURN_RADIUS = 190;

/** A left turn about a fixed centre. The rear axle follows the arc, so the overhang swings outwards. */
export const TurningBus = defineComponent<{ angle: number; radius: number; size: number }>(
  ({ angle, radius, size }) =>
    Group({ rotation: -angle }, BusAbove({ x: 55 * size, y: radius, scale: size })),
);

export const BlindZone = defineComponent<{ data: string }>(({ data }) => [
  Group({ opacity: 0.3 }, Shape(data, 'red')),
  Stroke(data, 'red', 3),
]);
