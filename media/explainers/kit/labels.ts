import { clampFraction, interpolateValue } from '../engine/clock';
import { defineComponent, Group, type Point, type TextStyle } from '../engine/nodes';
import { getContrastColor, type Color } from '../engine/palette';
import { measureText } from '../engine/text';
import { Circle, Icon, Line, Rect, Shape, Text, type IconName } from './shapes';

interface PillProps {
  text: string;
  color?: Color;
  icon?: IconName;
  /** Stage position at which a leader line ends. */
  target?: Point;
}

export const Label = defineComponent<TextStyle & { text: string }>(
  ({ text, size, color, align, weight }) => Text(text, 0, 0, { size, color, align, weight }),
);

export const Pill = defineComponent<PillProps>(
  ({ text, color = 'teal', icon, target, x = 0, y = 0 }) => {
    const iconWidth = icon ? 52 : 0;
    const width = measureText(text, 38) + iconWidth + 48;
    const textColor = getContrastColor(color);
    const leaderEnd: Point | undefined = target && [target[0] - x, target[1] - y];
    return [
      leaderEnd && [
        Line([[0, 0], leaderEnd], 'ink', 4),
        Circle(...leaderEnd, 9, { fill: 'white', stroke: 'ink' }),
      ],
      Rect(-width / 2, -33, width, 66, color, 20),
      icon && Icon(icon, -width / 2 + 42, 0, 44, textColor),
      Text(text, iconWidth / 2, 0, { size: 38, color: textColor }),
    ];
  },
);

/** A key figure with its description underneath. */
export const Statistic = defineComponent<{ value: string; label: string; color?: Color }>(
  ({ value, label, color = 'teal' }) => [
    Text(value, 0, 0, { size: 88, color }),
    Text(label, 0, 72, { color: 'muted', size: 38 }),
  ],
);

export const Badge = defineComponent<{
  icon: IconName;
  label?: string;
  color?: Color;
  radius?: number;
}>(({ icon, label, color = 'teal', radius = 56 }) => [
  Circle(0, 0, radius, color),
  Icon(icon, 0, 0, radius * 1.2, getContrastColor(color)),
  label !== undefined && Text(label, 0, radius + 14 + 22 * label.split('\n').length),
]);

export const Tick = defineComponent(() => [
  Circle(0, 0, 34, { fill: 'greenBright', stroke: 'white' }),
  Icon('mdiCheckBold', 0, 0, 42, 'white'),
]);

export const Cross = defineComponent(() => [
  Circle(0, 0, 34, { fill: 'red', stroke: 'white' }),
  Icon('mdiCloseThick', 0, 0, 42, 'white'),
]);

export const Prohibition = defineComponent<{ icon: IconName; label?: string }>(
  ({ icon, label = '' }) => [
    Circle(0, 0, 62, { fill: 'white', stroke: 'red', lineWidth: 12 }),
    Icon(icon, 0, 0, 74, 'ink'),
    Line(
      [
        [-42, -42],
        [42, 42],
      ],
      'red',
      10,
    ),
    Text(label, 0, 102),
  ],
);

export const SpeechBubble = defineComponent<{ text: string }>(({ text }) => {
  const lines = text.split('\n');
  const width = Math.max(...lines.map((line) => measureText(line, 36))) + 56;
  const height = lines.length * 44 + 32;
  return [
    Rect(-width / 2, -height - 22, width, height, 'ink', 22),
    Shape('M-18 -24L0 0L18 -24Z', 'ink'),
    Text(text, 0, -height / 2 - 22, { color: 'white' }),
  ];
});

interface ArrowProps {
  from: Point;
  to: Point;
  color?: Color;
  /** The fraction of the length that is drawn. */
  progress?: number;
}

export const Arrow = defineComponent<ArrowProps>(({ from, to, color = 'ink', progress = 1 }) => {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]) * clampFraction(progress);
  const rotation = (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
  return (
    length > 20 &&
    Group({ x: from[0], y: from[1], rotation }, [
      Line(
        [
          [0, 0],
          [length - 20, 0],
        ],
        color,
        9,
      ),
      Shape(`M${length} 0l-28 -18v36Z`, color),
    ])
  );
});

/** A measurement line with end stops. */
export const Dimension = defineComponent<ArrowProps>(
  ({ from, to, color = 'ink', progress = 1 }) => {
    const end: Point = [
      interpolateValue(from[0], to[0], progress),
      interpolateValue(from[1], to[1], progress),
    ];
    const [dx, dy] = from[0] === to[0] ? [14, 0] : [0, 14];
    return (
      progress > 0 && [
        Line([from, end], color, 5),
        [from, end].map(([x, y]) =>
          Line(
            [
              [x - dx, y - dy],
              [x + dx, y + dy],
            ],
            color,
            5,
          ),
        ),
      ]
    );
  },
);

/** A ring that closes on a point of interest as `progress` goes from 0 to 1. */
export const FocusRing = defineComponent<{ radius: number; progress: number; color?: Color }>(
  ({ radius, progress, color = 'amber' }) =>
    Group(
      { opacity: progress },
      Circle(0, 0, radius * (1.8 - 0.8 * progress), { stroke: color, lineWidth: 8 }),
    ),
);
