import {
  Circle,
  defineComponent,
  GROUND_Y,
  Group,
  Icon,
  Rect,
  Repeat,
  Shape,
  Stroke,
  Text,
} from '../kit';

export const HeightMarkers = (offset: number) =>
  [-1, 1].map((side) => Shape(`M0 ${side * offset}l-24 ${side * 24}h48Z`, 'ink'));

export const HeightLimitSign = defineComponent(() => [
  Circle(0, 0, 100, { fill: 'white', stroke: 'red', lineWidth: 22 }),
  HeightMarkers(56),
  Text('4.0 m\n13′-0″', 0, 0, { size: 40 }),
]);

/** The bridge from the driver's approach. The signed height applies between the white markers. */
export function ArchBridge() {
  return [
    Rect(0, 90, 1280, 410, 'brick'),
    Repeat(10, (row) => Shape(`M0 ${110 + row * 40}H1280`, { stroke: 'brickDark', lineWidth: 2 })),
    Repeat(10, (row) =>
      Shape(`M${(row % 2) * 50} ${130 + row * 40}H1280`, {
        stroke: 'brickDark',
        lineWidth: 40,
        dash: [2, 98],
        lineCap: 'butt',
      }),
    ),
    Rect(0, 66, 1280, 34, 'brickDark'),
    Shape('M310 500V420A330 270 0 0 1 970 420V500Z', 'mint'),
    Stroke('M296 500V420A344 284 0 0 1 984 420V500', 'amber', 28),
    Stroke('M296 500V420A344 284 0 0 1 984 420V500', 'ink', 28, [36, 36]),
    Rect(0, GROUND_Y, 1280, 76, 'border'),
    Shape('M310 500H970L1060 576H220Z', 'road'),
    Stroke('M640 504V576', 'white', 6, [22, 14]),
    Stroke('M520 112V176M760 112V176', 'white', 14),
  ];
}

export function GirderBridge() {
  return [
    // The far abutment is faded, so that the road is seen to pass in front of it.
    Group({ opacity: 0.4 }, [
      Shape('M60 250H340L380 494H20Z', 'brick'),
      Repeat(6, (row) =>
        Stroke(`M${56 - row * 6.5} ${280 + row * 40}h${288 + row * 13}`, 'brickDark', 2),
      ),
    ]),
    Rect(40, 176, 320, 80, 'muted', 4),
    Rect(40, 224, 320, 32, 'amber'),
    Stroke('M40 240h320', 'ink', 32, [32, 32]),
    Icon('mdiTrain', 200, 116, 140, 'navy'),
  ];
}

/** The same size and origin as `BusFront`. */
export const BusRear = defineComponent(() => [
  [-58, 38].map((x) => Rect(x, -24, 20, 24, 'ink', 5)),
  Rect(-64, -222, 128, 210, 'tealBright', 14),
  Rect(-64, -60, 128, 48, 'teal', 9),
  Rect(-48, -204, 96, 44, 'glass', 8),
  Rect(-48, -122, 96, 36, 'glass', 8),
  Rect(-20, -148, 40, 16, 'ink', 4),
  [-58, 48].map((x) => Rect(x, -70, 10, 30, 'red', 4)),
  Rect(-18, -34, 36, 10, 'amber', 2),
]);
