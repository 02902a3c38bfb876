import { clampFraction } from '../engine/clock';
import { defineComponent, Group } from '../engine/nodes';
import type { Color } from '../engine/palette';
import {
  Arc,
  Circle,
  getPolarPoint,
  Line,
  Rect,
  Repeat,
  Sector,
  Shape,
  Stroke,
  Text,
} from './shapes';
import { BusSide } from './vehicles';

/** A score ring of radius 140. */
export const ProgressRing = defineComponent<{
  fraction: number;
  value: string;
  label: string;
  color?: Color;
}>(({ fraction, value, label, color = 'tealBright' }) => [
  Circle(0, 0, 140, { fill: 'white', stroke: 'border', lineWidth: 28 }),
  Arc(140, 0, 360 * fraction, color, 28),
  Text(value, 0, -22, { size: 76 }),
  Text(label, 0, 46, { color: 'muted' }),
]);

/** A clock of radius 100 whose minute hand shades the time that has elapsed. */
export const Stopwatch = defineComponent<{ minutes: number }>(({ minutes }) => [
  Rect(-18, -126, 36, 26, 'ink', 6),
  Circle(0, 0, 100, { fill: minutes > 60 ? 'amberPale' : 'white', stroke: 'ink', lineWidth: 10 }),
  Sector(90, 0, (minutes % 60) * 6, 'amber'),
  Repeat(12, (index) =>
    Line([getPolarPoint(76, index * 30), getPolarPoint(86, index * 30)], 'ink', 4),
  ),
  Line([[0, 0], getPolarPoint(70, minutes * 6)], 'ink', 8),
  Circle(0, 0, 10, 'ink'),
]);

/** A dial of radius 120. The arc below `dangerFraction` is red. */
export const Gauge = defineComponent<{ fraction: number; dangerFraction?: number }>(
  ({ fraction, dangerFraction = 0.4 }) => [
    Circle(0, 0, 120, { fill: 'white', stroke: 'ink', lineWidth: 12 }),
    Arc(92, -120, 120, 'greenBright', 20),
    Arc(92, -120, -120 + 240 * dangerFraction, 'red', 20),
    Repeat(9, (index) =>
      Line([getPolarPoint(64, index * 30 - 120), getPolarPoint(74, index * 30 - 120)], 'muted', 4),
    ),
    Group({ rotation: -120 + 240 * fraction }, Shape('M-9 10L0 -96L9 10Z', 'ink')),
    Circle(0, 0, 16, 'ink'),
  ],
);

interface CellGridProps {
  count: number;
  columnCount: number;
  pitch: number;
  getColor: (index: number) => Color;
}

/** Rounded squares in reading order, from the top-left origin. */
export const CellGrid = defineComponent<CellGridProps>(({ count, columnCount, pitch, getColor }) =>
  Repeat(count, (index) =>
    Rect(
      (index % columnCount) * pitch,
      Math.floor(index / columnCount) * pitch,
      pitch * 0.84,
      pitch * 0.84,
      getColor(index),
      pitch * 0.2,
    ),
  ),
);

export interface Bar {
  label: string;
  value: number;
  color?: Color;
}

interface BarChartProps {
  bars: Bar[];
  /** Pixels for each unit of `value`. */
  unitHeight: number;
  pitch: number;
  /** Bars grow one after another as this goes from 0 to 1. */
  progress: number;
  limit?: { value: number; label: string };
}

/** The origin is the left end of the baseline. */
export const BarChart = defineComponent<BarChartProps>(
  ({ bars, unitHeight, pitch, progress, limit }) => {
    const width = bars.length * pitch;
    return [
      limit && [
        Stroke(`M0 ${-limit.value * unitHeight}H${width}`, 'ink', 4, [14, 10]),
        Text(limit.label, width + 16, -limit.value * unitHeight, { align: 'left' }),
      ],
      bars.map(({ label, value, color = 'teal' }, index) => {
        const growth = clampFraction(progress * bars.length - index);
        const height = value * unitHeight * growth;
        const centerX = (index + 0.5) * pitch;
        return [
          Rect(centerX - pitch * 0.38, -height, pitch * 0.76, height, color, 10),
          height > 60 &&
            Text(`${growth < 1 ? Math.floor(value * growth) : value}`, centerX, -36, {
              size: 44,
              color: color === 'amber' ? 'ink' : 'white',
            }),
          Text(label, centerX, 36, { color: 'muted' }),
        ];
      }),
      Line(
        [
          [0, 2],
          [width, 2],
        ],
        'steel',
        4,
      ),
    ];
  },
);

/** Evenly spaced stops from x = 160 to 1120, and a bus that travels along them. */
export const RouteLine = defineComponent<{
  stops: { mark: string; label: string }[];
  progress: number;
}>(({ stops, progress }) => {
  const busX = 160 + 960 * progress;
  return [
    Line(
      [
        [160, 0],
        [1120, 0],
      ],
      'border',
      16,
    ),
    Line(
      [
        [160, 0],
        [busX, 0],
      ],
      'teal',
      16,
    ),
    stops.map(({ mark, label }, index) => {
      const x = 160 + (960 * index) / (stops.length - 1);
      const isReached = busX >= x - 20;
      return [
        Circle(x, 0, 46, {
          fill: isReached ? 'teal' : 'white',
          stroke: isReached ? 'teal' : 'steel',
          lineWidth: 8,
        }),
        Text(mark, x, 0, { size: 42, color: isReached ? 'white' : 'muted' }),
        Text(label, x, 70 + 22 * label.split('\n').length, { color: isReached ? 'ink' : 'muted' }),
      ];
    }),
    BusSide({ x: busX, y: -66, scale: 0.5, isMirrored: true }),
  ];
});
