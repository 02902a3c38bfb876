import type { Texture } from 'three';
import type { Actor } from '../../script/actors';
import { createRange } from '../../script/keyframes';
import { SIDES } from '../../script/route';
import { getTexture, type Painter } from '../textures/painter';
import type { VehicleShape } from './vehicleShapes';

// The side is painted in metres. The top and ends use metres lengthwise or upwards, and -1 to 1 across.

const TRIM = '#141517';
const GLASS = '#1b262d';
const LAMP_GLASS = '#59636b';
const TAIL_LAMP = '#7e0c10';
const GLASS_TRANSPARENCY = '#00000094';
const TRADES = [
  ['PLUMBING', '& Heating'],
  ['PARCELS', 'Next-day delivery'],
  ['JOINERY', 'Doors & Windows'],
] as const;

/** Runs `drawShape` twice: to tint the glass, then to make it partly transparent. */
function paintGlass(painter: Painter, drawShape: (style: string) => void): void {
  drawShape(GLASS);
  painter.context.globalCompositeOperation = 'destination-out';
  drawShape(GLASS_TRANSPARENCY);
  painter.context.globalCompositeOperation = 'source-over';
}

function paintFramedGlass(
  painter: Painter,
  x: number,
  y: number,
  width: number,
  height: number,
): void {
  painter.fillBox(TRIM, x, y, width, height, 0.06);
  paintGlass(painter, (style) =>
    painter.fillBox(style, x + 0.045, y + 0.05, width - 0.09, height - 0.1, 0.05),
  );
}

function paintNumberPlate(
  painter: Painter,
  colour: string,
  text: string,
  x: number,
  y: number,
): void {
  painter.fillBox(colour, x - 0.27, y, 0.54, 0.115);
  painter.fillText('#111', text, [x, y + 0.02], 0.11, 0.5);
}

function paintSide(painter: Painter, shape: VehicleShape, { model }: Actor): void {
  const { length, beltHeight, sideGlass, wheelRadius, style } = shape;
  painter.fillBox(
    painter.createGradient(0.2, 0.75, '#00000080', '#00000010', '#00000000'),
    0,
    0,
    length,
    0.75,
  );
  painter.fillBox(TRIM, 0, 0, length, style === 'car' ? 0.26 : 0.42);
  if (model === 'ambulance') {
    for (const index of createRange(0, 9))
      painter.fillBox('#1d8a44', 0.9 + index * 0.5, 0.55 + (index % 2) * 0.36, 0.5, 0.36);
  }
  if (model === 'bus') painter.fillBox('#eee8d8', 0, 2.55, length, 0.5);
  paintGlass(painter, (fill) => painter.fillPolygon(fill, sideGlass));
  painter.strokeLine(TRIM, 0.05, [...sideGlass, ...sideGlass.slice(0, 1)]);
  const glassTop = Math.max(...sideGlass.map(([, y]) => y));
  for (const station of [(sideGlass[0]?.[0] ?? 0) - 0.08, ...shape.pillars]) {
    painter.fillBox('#000000a0', station, 0.3, 0.012, beltHeight - 0.28);
  }
  for (const station of shape.pillars) {
    if (model !== 'bus')
      painter.fillBox('#00000090', station - 0.27, beltHeight - 0.13, 0.19, 0.035, 0.015);
    if (style === 'car' || model === 'bus')
      painter.fillBox(TRIM, station - 0.04, beltHeight + 0.05, 0.09, glassTop - beltHeight - 0.08);
  }
  painter.fillBox('#ffffff22', 0.3, beltHeight - 0.07, length - 0.5, 0.02);
  painter.fillBox('#00000020', 0.3, beltHeight - 0.1, length - 0.5, 0.03);
  if (model === 'van') painter.fillBox('#232425', 1.5, 0.58, 4, 0.12);
  for (const station of shape.axles) {
    painter.fillEllipse('#00000030', station, wheelRadius, wheelRadius + 0.1);
    painter.fillEllipse('#050505', station, wheelRadius, wheelRadius + 0.06);
  }
  const lampY = shape.headlampHeight;
  painter.fillPolygon(LAMP_GLASS, [
    [0, lampY - 0.06],
    [0.3, lampY + 0.03],
    [0.45, lampY + 0.14],
    [0, lampY + 0.07],
  ]);
  if (style === 'car')
    painter.fillBox(TAIL_LAMP, length - 0.38, shape.tailLampHeight - 0.075, 0.5, 0.15, 0.05);
}

function paintTop(painter: Painter, shape: VehicleShape): void {
  for (const [start, end] of shape.topGlass)
    paintFramedGlass(painter, start, -0.89, end - start, 1.78);
  const bonnetLength = shape.topGlass[0]?.[0];
  if (!bonnetLength) return;
  for (const side of SIDES) {
    painter.fillBox('#00000050', 0.15, side * 0.8, bonnetLength - 0.15, 0.015);
    painter.fillPolygon(LAMP_GLASS, [
      [0, side * 0.55],
      [0, side],
      [0.3, side],
    ]);
  }
}

function paintBumper(painter: Painter, { style }: VehicleShape): void {
  painter.fillBox(painter.createGradient(0.2, 0.7, '#00000070', '#00000000'), -1, 0, 2, 0.7);
  painter.fillBox('#1a1b1c', -1, 0, 2, style === 'car' ? 0.33 : 0.56);
}

function paintFront(
  painter: Painter,
  shape: VehicleShape,
  { model }: Actor,
  registration: string,
): void {
  const lampY = shape.headlampHeight;
  paintBumper(painter, shape);
  painter.fillBox(TRIM, -0.45, lampY - 0.09, 0.9, 0.13, 0.04);
  painter.fillBox(TRIM, -0.6, 0.27, 1.2, 0.17, 0.05);
  for (const side of SIDES) {
    painter.fillPolygon('#3d464d', [
      [side * 0.5, lampY - 0.06],
      [side, lampY - 0.06],
      [side, lampY + 0.11],
      [side * 0.55, lampY + 0.06],
    ]);
    painter.fillBox('#fff', side * 0.72 - 0.08, lampY - 0.04, 0.16, 0.07, 0.03);
  }
  paintNumberPlate(painter, '#eee', registration, 0, 0.38);
  if (model === 'lorry') {
    paintFramedGlass(painter, -0.92, 1.78, 1.84, 0.9);
    for (const y of createRange(0.95, 1.6, 0.17)) painter.fillBox(TRIM, -0.62, y, 1.24, 0.11, 0.03);
  }
  if (model === 'bus') {
    paintFramedGlass(painter, -0.94, 1.05, 1.88, 1.4);
    painter.fillBox(TRIM, -0.94, 2.42, 1.88, 0.36, 0.05);
    painter.fillText('#ffb326', '38 Town Centre', [0, 2.52], 0.22, 1.6);
  }
}

function paintVanDoors(painter: Painter): void {
  painter.fillBox('#000000b0', -0.008, 0.56, 0.016, 1.75);
  painter.strokeLine('#00000070', 0.014, [
    [-0.84, 0.57],
    [-0.84, 2.3],
    [0.84, 2.3],
    [0.84, 0.57],
  ]);
  for (const side of SIDES)
    painter.fillBox('#00000014', side * 0.42 - 0.34, 1.42, 0.68, 0.68, 0.06);
  painter.fillBox(TRIM, 0.06, 1.08, 0.22, 0.06, 0.02);
}

function paintAmbulanceMarkings(painter: Painter): void {
  for (const y of createRange(0.6, 1.4, 0.3))
    painter.strokeLine('#d8281e', 0.13, [
      [-0.82, y],
      [0, y + 0.4],
      [0.82, y],
    ]);
  painter.fillText('#17703a', 'AMBULANCE', [0, 1.95], 0.24, 1.55);
}

function paintTradeName(painter: Painter): void {
  const [trade, slogan] = painter.random.pickItem(TRADES);
  painter.fillText('#1c4585', trade, [0, 1.8], 0.22, 1.45);
  painter.fillText('#1c4585', slogan, [0, 1.58], 0.14, 1.45);
}

function paintBusRear(painter: Painter): void {
  painter.fillBox('#eee8d8', -1, 2.55, 2, 0.5);
  paintFramedGlass(painter, -0.8, 1.7, 1.6, 0.8);
  painter.fillBox(TRIM, -0.25, 2.56, 0.5, 0.3, 0.03);
  painter.fillText('#ffb326', '38', [0, 2.62], 0.26, 0.45);
  for (const y of createRange(1, 1.5, 0.1)) painter.fillBox('#00000070', -0.55, y, 1.1, 0.04);
}

function paintRear(
  painter: Painter,
  shape: VehicleShape,
  { model }: Actor,
  registration: string,
): void {
  const lampY = shape.tailLampHeight;
  const isCar = shape.style === 'car';
  paintBumper(painter, shape);
  for (const side of SIDES) {
    if (isCar) painter.fillBox(TAIL_LAMP, side * 0.78 - 0.25, lampY - 0.075, 0.5, 0.15, 0.04);
    else painter.fillBox(TAIL_LAMP, side * 0.9 - 0.06, lampY - 0.32, 0.12, 0.62, 0.03);
    painter.fillBox('#d8bdb5', side * (isCar ? 0.68 : 0.9) - 0.06, lampY - 0.04, 0.12, 0.04);
  }
  if (isCar) painter.fillBox('#00000070', -1, 0.55, 2, 0.012);
  if (shape.style === 'van') paintVanDoors(painter);
  if (model === 'van') paintTradeName(painter);
  if (model === 'ambulance') paintAmbulanceMarkings(painter);
  if (model === 'bus') paintBusRear(painter);
  paintNumberPlate(
    painter,
    '#e9c41c',
    registration,
    shape.style === 'van' ? -0.42 : 0,
    isCar ? 0.58 : 0.72,
  );
}

/** The atlas that `createBodyGeometry` addresses. Glass is partly transparent. */
export function getLiveryTexture(shape: VehicleShape, actor: Actor): Texture {
  return getTexture(`livery ${actor.model} ${actor.colour}`, 1024, 1024, (painter) => {
    const { context, random } = painter;
    const verticalScale = (-512 * 0.99) / shape.height;
    // Real area codes never contain Z, so these registrations belong to no vehicle.
    const registration = `${random.pickItem([...'BKLMS'])}Z${60 + random.getIndex(14)} ${random.pickItem([...'DFHR'])}XT`;
    painter.fillBackground(actor.colour);
    context.setTransform(1024 / shape.length, 0, 0, verticalScale, 0, 512);
    paintSide(painter, shape, actor);
    context.setTransform(512 / shape.length, 0, 0, -249, 0, 768);
    paintTop(painter, shape);
    context.setTransform(126, 0, 0, verticalScale, 640, 1024);
    paintFront(painter, shape, actor, registration);
    context.setTransform(126, 0, 0, verticalScale, 896, 1024);
    paintRear(painter, shape, actor, registration);
  });
}
