import { CarSide, Circle, defineComponent, Group, Icon, Rect, Repeat, Shape } from '../kit';

export const SeatingPlan = defineComponent<{ seatCount: number }>(({ seatCount }) => [
  Rect(-250, -100, 500, 200, 'tealBright', 36),
  Rect(-236, -86, 430, 172, 'white', 22),
  Shape('M206 -80h14q22 80 0 160h-14Z', 'glass'),
  Icon('mdiSteering', 160, 48, 52, 'ink'),
  Repeat(16, (index) =>
    Rect(
      -218 + Math.floor(index / 2) * 42,
      index % 2 ? 18 : -72,
      34,
      54,
      index < Math.min(8, seatCount) ? 'teal' : index < seatCount ? 'amber' : 'border',
      9,
    ),
  ),
]);

export const EnforcementCar = defineComponent<{ isLit: boolean }>(({ isLit }) => [
  isLit && Group({ opacity: 0.45 }, Circle(14, -90, 34, 'amber')),
  Rect(-8, -94, 44, 12, 'orange', 5),
  CarSide({ color: 'steel' }),
  Repeat(5, (index) => Rect(-45 + index * 18, -48, 18, 18, index % 2 ? 'ink' : 'amber')),
]);
