import { CylinderGeometry, type Group, type Mesh } from 'three';
import { SIDES } from '../../script/route';
import { getTexture } from '../textures/painter';
import { addParts, type ModelContext, type Part } from './parts';

const SEGMENT_COUNT = 16;

function getWheelTexture(rimColour: string) {
  return getTexture(`wheel ${rimColour}`, 128, 128, (painter) => {
    painter.fillBackground('#1d1d1f');
    painter.fillEllipse(rimColour, 64, 64, 43);
    painter.fillEllipse('#0c0c0d', 64, 64, 38);
    painter.context.translate(64, 64);
    for (let spoke = 0; spoke < 5; spoke++) {
      painter.context.rotate((2 * Math.PI) / 5);
      painter.fillBox(rimColour, -8, 0, 16, 40);
    }
    painter.fillEllipse(rimColour, 0, 0, 14);
  });
}

export interface AxleOptions {
  z: number;
  radius: number;
  tyreWidth: number;
  /** Between the outer faces of the tyres. */
  overallWidth: number;
  rimColour?: string;
}

/** A pair of wheels. Returns a function that rolls them to an odometer reading. */
export function addAxle(
  parent: Group,
  { materials }: ModelContext,
  options: AxleOptions,
): (odometer: number) => void {
  const { z, radius, tyreWidth, overallWidth, rimColour = '#b0b4b8' } = options;
  const wheels = SIDES.map((side): Part => {
    const wheel = new CylinderGeometry(radius, radius, tyreWidth, SEGMENT_COUNT);
    // The tread's vertices come first; they sample the texture's dark corner.
    const uv = wheel.getAttribute('uv');
    for (let vertex = 0; vertex < 2 * (SEGMENT_COUNT + 1); vertex++) uv.setXY(vertex, 0.03, 0.03);
    return [
      wheel.rotateZ(Math.PI / 2).translate((side * (overallWidth - tyreWidth)) / 2, 0, 0),
      '#fff',
    ];
  });
  const axle: Mesh = addParts(
    parent,
    materials.createSurface({ map: getWheelTexture(rimColour) }),
    wheels,
  );
  axle.position.set(0, radius, z);
  return (odometer) => {
    axle.rotation.x = -odometer / radius;
  };
}
