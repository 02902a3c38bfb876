export interface BusShape {
  x: number;
  y: number;
  width: number;
  height: number;
  rx: number;
  fill: string;
}

export const BUS_SIZE = { width: 132, height: 74 } as const;

const BODY = '#0A9488';
const SKIRT = '#006A62';
const GLASS = '#DDF7F3';
const BLACK = '#101716';
const AMBER = '#FFB627';

function createWindow(x: number, y: number): BusShape {
  return { x, y, width: 19, height: 14, rx: 3.5, fill: GLASS };
}

function createDisc(centerX: number, centerY: number, radius: number, fill: string): BusShape {
  const size = radius * 2;
  return { x: centerX - radius, y: centerY - radius, width: size, height: size, rx: radius, fill };
}

/** The double-decker, back to front. The app's drawings and its icon are built from it. */
export const BUS_SHAPES: BusShape[] = [
  { x: 0, y: 0, width: 132, height: 64, rx: 10, fill: BODY },
  { x: 0, y: 48, width: 132, height: 16, rx: 8, fill: SKIRT },
  { x: 0, y: 48, width: 132, height: 8, rx: 0, fill: SKIRT },
  ...[7, 32, 57, 82, 107].map((x) => createWindow(x, 7)),
  ...[32, 57, 82, 107].map((x) => createWindow(x, 32)),
  { x: 7, y: 23.5, width: 36, height: 6, rx: 2, fill: BLACK },
  ...[11, 15, 19, 23, 27, 31, 35, 39].map((x) => createDisc(x, 26.5, 1.1, AMBER)),
  ...[7, 17].map((x) => ({ x, y: 32, width: 9, height: 28, rx: 2.5, fill: GLASS })),
  { x: 0, y: 52, width: 3.5, height: 5, rx: 1.5, fill: AMBER },
  ...[43, 106].flatMap((x) => [createDisc(x, 63, 11, BLACK), createDisc(x, 63, 4.6, '#C9D4D2')]),
];
