import { Circle, defineComponent, Group, Rect, Repeat, Stroke, Text, type Color } from '../kit';

type Mode = 'driving' | 'work' | 'availability' | 'rest';

/** The four mode symbols, about 100 wide. */
export const ModeSymbol = defineComponent<{ mode: Mode; color?: Color }>(
  ({ mode, color = 'ink' }) => {
    const outline = { stroke: color, lineWidth: 9 };
    const symbols = {
      driving: [
        Circle(0, 0, 44, outline),
        Circle(0, 0, 10, color),
        Stroke('M-44 0H44M0 0V44', color, 9),
      ],
      work: [-45, 45].map((rotation) =>
        Group({ rotation }, [Rect(-5, -40, 10, 96, color), Rect(-22, -54, 44, 22, color, 3)]),
      ),
      availability: [Rect(-42, -42, 84, 84, outline), Stroke('M-42 42L42 -42', color, 9)],
      rest: Stroke('M-46 -40V40M-46 4H46V40', color, 10),
    };
    return symbols[mode];
  },
);

export const MODES = [
  { mode: 'driving', label: 'Driving', color: 'teal' },
  { mode: 'work', label: 'Other work', color: 'plum' },
  { mode: 'availability', label: 'Availability', color: 'muted' },
  { mode: 'rest', label: 'Break or rest', color: 'navy' },
] as const;

/** The unit in the dashboard, 900 by 240, centred. */
export const VehicleUnit = defineComponent<{ text: string; mode?: Mode }>(({ text, mode }) => [
  Rect(-450, -120, 900, 240, 'ink', 24),
  Rect(-420, -94, 500, 120, 'amber', 12),
  mode && ModeSymbol({ x: -356, y: -34, scale: 0.75, mode }),
  Text(text, mode ? -120 : -170, -34, { size: 52 }),
  Rect(120, -94, 300, 60, 'road', 10),
  Rect(150, -68, 240, 8, 'ink', 4),
  Repeat(4, (index) => Circle(156 + index * 76, 6, 22, 'muted')),
  [-420, 60].map((x) => [Rect(x, 58, 360, 34, 'muted', 10), Rect(x + 16, 70, 328, 10, 'ink', 5)]),
]);

export const Printout = defineComponent<{ length: number; signature: number; label: string }>(
  ({ length, signature, label }) => [
    Group(
      { clip: `M-130 0H130V${length}H-130Z` },
      Group({ y: length - 320 }, [
        Rect(-110, 0, 220, 318, { fill: 'white', stroke: 'steel', lineWidth: 3 }),
        Text(label, 0, 50, { size: 42 }),
        Repeat(4, (index) => Rect(-84, 98 + index * 30, index % 2 ? 120 : 168, 12, 'border', 6)),
        Stroke('M-76 280c30 -80 40 -40 10 0c30 -50 30 10 50 -20s20 30 40 0s20 10 54 0', 'blue', 5, [
          400 * signature,
          400,
        ]),
      ]),
    ),
    Rect(-150, -26, 300, 34, 'ink', 12),
  ],
);
