import { defineComponent, Icon, Rect, Shape, Text } from '../kit';

export const Passport = defineComponent(() => [
  Rect(-95, -130, 190, 260, 'navy', 14),
  Icon('mdiWeb', 0, -26, 100, 'amber'),
  Text('Passport', 0, 74, { color: 'amber' }),
]);

export const Identifier = defineComponent<{ letters: string }>(({ letters }) => [
  Shape('M-110 0a110 72 0 1 0 220 0a110 72 0 1 0 -220 0Z', {
    fill: 'white',
    stroke: 'ink',
    lineWidth: 7,
  }),
  Text(letters, 0, 0, { size: 84 }),
]);

export const CoachRear = defineComponent(() => [
  [-150, 100].map((x) => Rect(x, -50, 50, 50, 'ink', 10)),
  Rect(-165, -440, 330, 416, { fill: 'white', stroke: 'tealDark', lineWidth: 6 }, 40),
  Rect(-135, -406, 270, 120, 'glass', 18),
  Rect(-165, -130, 330, 106, 'tealBright', 20),
  [-152, 128].map((x) => Rect(x, -190, 24, 90, 'red', 8)),
  Rect(-60, -90, 120, 30, 'amber', 5),
]);
