import { TorusGeometry } from 'three';
import { SIDES } from '../../script/route';
import type { Triple } from '../scenery/sceneryBatch';
import { HAIR_COLOURS, SKIN_COLOURS } from './figure';
import { createEllipsoid, createTube, RUBBER, type ModelContext, type Part } from './parts';

/** A seated driver's upper body and steering wheel, positioned by the centre of the head. */
export function createDriverParts({ random }: ModelContext, head: Triple): Part[] {
  const shirt = random.pickItem(['#c9ced6', '#7896bc', '#a85a50', '#8a9a84']);
  const parts: Part[] = [
    [createEllipsoid([0.085, 0.11, 0.095]), random.pickItem(SKIN_COLOURS)],
    [createEllipsoid([0.092, 0.085, 0.1], [0, 0.045, 0.025]), random.pickItem(HAIR_COLOURS)],
    [createEllipsoid([0.23, 0.27, 0.13], [0, -0.36, 0.03]), shirt],
    [new TorusGeometry(0.17, 0.02, 4, 12).rotateX(-0.45).translate(0, -0.33, -0.48), RUBBER],
    ...SIDES.map((side): Part => [
      createTube([side * 0.2, -0.24, 0], [side * 0.16, -0.3, -0.46], 0.05, 0.035),
      shirt,
    ]),
  ];
  for (const [geometry] of parts) geometry.translate(...head);
  return parts;
}
