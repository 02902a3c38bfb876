import { defineComponent, Group, type Point } from '../engine/nodes';
import { Gauge } from './charts';
import {
  Circle,
  getPolarPoint,
  getRectPath,
  Icon,
  Line,
  Rect,
  Repeat,
  Shape,
  Stroke,
  Text,
} from './shapes';

const METAL = { fill: 'white', stroke: 'ink', lineWidth: 6 } as const;

/** `flowDistance` moves the air along the pipe; without it the pipe is empty. */
function Pipe(data: string, flowDistance?: number) {
  return [
    Stroke(data, 'ink', 30),
    Stroke(data, flowDistance === undefined ? 'white' : 'sky', 20),
    flowDistance !== undefined &&
      Shape(data, { stroke: 'white', lineWidth: 10, dash: [1, 29], dashOffset: -flowDistance }),
  ];
}

/** Radius 100. `heat` is 0 to 1. */
export const BrakeDisc = defineComponent<{ angle: number; heat?: number }>(
  ({ angle, heat = 0 }) => [
    Circle(0, 0, 100, { fill: 'steel', stroke: 'ink', lineWidth: 6 }),
    Group({ opacity: heat }, Circle(0, 0, 97, 'red')),
    Circle(0, 0, 40, METAL),
    Group(
      { rotation: angle },
      Repeat(6, (index) => Circle(...getPolarPoint(70, index * 60), 9, 'ink')),
    ),
  ],
);

interface AirCircuitProps {
  /** Tank pressure, 0 to 1. */
  pressure: number;
  supplyDistance: number;
  /** Pedal travel, 0 to 1. */
  pedal?: number;
  deliveryDistance?: number;
  discAngle?: number;
}

/** Compressor, dryer, tank, foot valve and one wheel brake, across the whole stage. */
export const AirCircuit = defineComponent<AirCircuitProps>(
  ({ pressure, supplyDistance, pedal = 0, deliveryDistance, discAngle = 0 }) => [
    Pipe('M130 370H840', supplyDistance),
    Pipe(
      'M840 370H930q30 0 30 -30V120q0 -30 30 -30H1110',
      pedal > 0.3 ? deliveryDistance : undefined,
    ),
    Circle(130, 370, 72, METAL),
    Group({ x: 130, y: 370, rotation: supplyDistance * 2 }, Icon('mdiFan', 0, 0, 110, 'teal')),
    Rect(282, 306, 76, 128, METAL, 18),
    Icon('mdiWaterOff', 320, 370, 54, 'blue'),
    Line(
      [
        [570, 300],
        [570, 230],
      ],
      'ink',
      14,
    ),
    Rect(430, 296, 280, 148, 'white', 70),
    Group(
      { clip: getRectPath(430, 296, 280, 148, 70) },
      Rect(430, 296, 280 * pressure, 148, 'sky'),
    ),
    Rect(430, 296, 280, 148, { stroke: 'ink', lineWidth: 6 }, 70),
    Gauge({ x: 570, y: 146, scale: 0.85, fraction: pressure }),
    Line(
      [
        [840, 330],
        [840, 272 + pedal * 26],
      ],
      'ink',
      12,
    ),
    Group({ x: 890, y: 306, rotation: 38 - pedal * 24 }, [
      Rect(-150, -10, 156, 16, 'ink', 6),
      Shape('M-20 -14v-84h-46v40q-8 12 -50 18q-24 6 -24 26Z', 'navy'),
    ]),
    Rect(792, 326, 96, 88, METAL, 14),
    Rect(806, 340, 68, 60, pedal > 0.3 ? 'sky' : 'border', 8),
    BrakeDisc({ x: 1120, y: 336, scale: 1.05, angle: discAngle }),
    Line(
      [
        [1120, 120],
        [1120, 196 + pedal * 36],
      ],
      'ink',
      14,
    ),
    Rect(1066, 50, 108, 90, METAL, 20),
    Rect(1074, 58, 92, 20 + pedal * 44, 'sky', 13),
    Rect(1066, 186 + pedal * 36, 108, 38, 'orange', 14),
    (
      [
        ['Compressor', 135],
        ['Dryer', 330],
        ['Air tank', 570],
        ['Foot valve', 840],
        ['Brake', 1120],
      ] as const
    ).map(([name, x]) => Text(name, x, 500)),
  ],
);

/** A spring brake chamber in section. At `pressure` 0 the spring presses the pad on the disc. */
export const SpringBrake = defineComponent<{ pressure: number; discAngle: number }>(
  ({ pressure, discAngle }) => {
    const pistonX = 470 - 190 * pressure;
    const coils = Array.from({ length: 12 }, (_, index): Point => [
      124 + ((pistonX - 136) * index) / 11,
      index % 2 ? 370 : 190,
    ]);
    return [
      Pipe('M560 400V490H700', pressure > 0.05 ? pressure * 300 : undefined),
      Rect(100, 160, 500, 240, METAL, 26),
      Group({ opacity: pressure }, Rect(pistonX, 164, 596 - pistonX, 232, 'sky', 22)),
      Line(coils, 'red', 12),
      Rect(pistonX - 12, 164, 28, 232, 'ink', 4),
      Rect(pistonX, 268, 390, 24, 'ink'),
      BrakeDisc({ x: 1050, y: 280, scale: 1.55, angle: discAngle }),
      Rect(pistonX + 386, 210, 44, 140, 'orange', 12),
      Text('Spring', 200, 116, { color: 'red', size: 42 }),
      Text('Air', 520, 116, { color: 'blue', size: 42 }),
    ];
  },
);
