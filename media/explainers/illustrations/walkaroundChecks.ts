import { Badge, BusAbove, getPolarPoint, Line, PersonAbove, type Point } from '../kit';

export const LOOSE_NUT_INDEX = 2;

/** The driver's circuit is a superellipse, which keeps clear of the corners of the bus. */
function getCircuitPoint(fraction: number): Point {
  const [x, y] = getPolarPoint(1, 60 + fraction * 360);
  const radius = (x ** 6 + y ** 6) ** (-1 / 6);
  return [640 + 520 * x * radius, 288 + 200 * y * radius];
}

export function Circuit(progress: number) {
  const [x, y] = getCircuitPoint(progress);
  const [nextX, nextY] = getCircuitPoint(progress + 0.005);
  const getTrack = (end: number) =>
    Array.from({ length: 121 }, (_, index) => getCircuitPoint((end * index) / 120));
  const checks = [
    'mdiCarLightHigh',
    'mdiTire',
    'mdiGasStation',
    'mdiCarBrakeAlert',
    'mdiExitRun',
    'mdiDoorSliding',
  ] as const;
  const checkFractions = [0.083, 0.21, 0.42, 0.583, 0.73, 0.93];
  return [
    Line(getTrack(1), 'border', 10),
    Line(getTrack(progress), 'tealLight', 10),
    BusAbove({ x: 640, y: 288, scale: 3.2 }),
    checks.map((icon, index) => {
      const fraction = checkFractions[index] ?? 0;
      const [badgeX, badgeY] = getCircuitPoint(fraction);
      return Badge({
        x: badgeX,
        y: badgeY,
        icon,
        radius: 46,
        color: progress > fraction ? 'greenBright' : 'steel',
      });
    }),
    PersonAbove({
      x,
      y,
      scale: 2.4,
      outfit: 'driver',
      rotation: (Math.atan2(nextY - y, nextX - x) * 180) / Math.PI,
    }),
  ];
}
