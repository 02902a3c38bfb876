import { defineComponent, Group } from '../engine/nodes';
import { getContrastColor, type Color } from '../engine/palette';
import { Circle, getRectPath, Icon, Rect, Repeat, Text, type IconName } from './shapes';

const PAPER = { fill: 'white', stroke: 'steel', lineWidth: 3 } as const;

/** A photocard, 320 by 200, centred. */
export const IdentityCard = defineComponent<{ title?: string; color?: Color }>(
  ({ title = '', color = 'teal' }) => [
    Rect(-156, -92, 320, 200, 'shadow', 18),
    Rect(-160, -100, 320, 200, PAPER, 18),
    Group({ clip: getRectPath(-161, -101, 322, 202, 18) }, Rect(-162, -102, 324, 66, color)),
    Text(title, 0, -68, { color: getContrastColor(color) }),
    Rect(-140, -20, 90, 102, 'mint', 10),
    Icon('mdiAccount', -95, 38, 104, 'muted'),
    [160, 120, 140].map((width, index) => Rect(-28, -10 + index * 34, width, 14, 'border', 7)),
  ],
);

/** A form, 220 by 290, centred. `tickCount` of its four rows are ticked. */
export const Form = defineComponent<{ title?: string; icon?: IconName; tickCount?: number }>(
  ({ title = '', icon, tickCount = 0 }) => [
    Rect(-105, -137, 220, 290, 'shadow', 14),
    Rect(-110, -145, 220, 290, PAPER, 14),
    icon ? Icon(icon, 0, -98, 64, 'teal') : Text(title, 0, -98, { size: 40, color: 'teal' }),
    Repeat(4, (index) => [
      Rect(-86, -50 + index * 46, 30, 30, index + 1 <= tickCount ? 'greenBright' : 'border', 7),
      index + 1 <= tickCount && Icon('mdiCheckBold', -71, -35 + index * 46, 24, 'white'),
      Rect(-42, -42 + index * 46, index % 2 ? 96 : 126, 14, 'border', 7),
    ]),
  ],
);

/** A handset, 170 by 300, centred, calling `contact`. */
export const Phone = defineComponent<{ contact: string }>(({ contact }) => [
  Rect(-85, -150, 170, 300, 'ink', 26),
  Rect(-75, -140, 150, 280, 'white', 18),
  Rect(-24, -132, 48, 10, 'ink', 5),
  Text(contact, 0, -44, { size: contact.length > 3 ? 40 : 64 }),
  Circle(0, 70, 38, 'greenBright'),
  Icon('mdiPhone', 0, 70, 46, 'white'),
]);

export const Panel = (x: number, y: number, width: number, height: number) =>
  Rect(x, y, width, height, { fill: 'white', stroke: 'border', lineWidth: 3 }, 24);
