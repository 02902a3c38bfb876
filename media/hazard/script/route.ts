import { MathUtils, Matrix4, Vector3 } from 'three';
import { createRange, getClampedItem, sampleEased, type Keyframes } from './keyframes';

export const LEFT = -1;
export const RIGHT = 1;
export type Side = typeof LEFT | typeof RIGHT;
export const SIDES: readonly Side[] = [LEFT, RIGHT];

/** The road is straight outside its bends. Positive degrees turn right. */
export interface Bend {
  from: number;
  to: number;
  degrees: number;
}

const START_DISTANCE = -200;
const END_DISTANCE = 1600;

/**
 * Maps road coordinates to world space. `distance` is metres along the centre line, `offset` is
 * metres to its right, and a heading is radians clockwise. At distance 0 the road points along -z.
 */
export class Route {
  private readonly headings: Keyframes;
  private readonly centreLine: Vector3[];

  constructor(bends: readonly Bend[]) {
    let heading = 0;
    const headings: [number, number][] = [[START_DISTANCE, 0]];
    for (const bend of bends) {
      headings.push([bend.from, heading]);
      heading += MathUtils.degToRad(bend.degrees);
      headings.push([bend.to, heading]);
    }
    this.headings = headings;

    const position = new Vector3(0, 0, -START_DISTANCE);
    this.centreLine = createRange(START_DISTANCE, END_DISTANCE).map((distance) => {
      const point = position.clone();
      const stepHeading = this.getHeading(distance + 0.5);
      position.add(new Vector3(Math.sin(stepHeading), 0, -Math.cos(stepHeading)));
      return point;
    });
  }

  getHeading(distance: number): number {
    return sampleEased(this.headings, distance);
  }

  getPoint(distance: number, offset = 0, height = 0): Vector3 {
    const index = Math.floor(distance - START_DISTANCE);
    const heading = this.getHeading(distance);
    return getClampedItem(this.centreLine, index)
      .clone()
      .lerp(getClampedItem(this.centreLine, index + 1), distance - START_DISTANCE - index)
      .add(new Vector3(Math.cos(heading) * offset, height, Math.sin(heading) * offset));
  }

  /** The transform of a model that faces -z, turned by `heading` from the road's direction. */
  getTransform(distance: number, offset: number, heading = 0, height = 0): Matrix4 {
    return new Matrix4()
      .makeRotationY(-this.getHeading(distance) - heading)
      .setPosition(this.getPoint(distance, offset, height));
  }

  /** World metres per metre of `distance` at `offset`: above 1 on the outside of a bend. */
  getArcScale(distance: number, offset: number): number {
    return 1 - offset * (this.getHeading(distance + 0.5) - this.getHeading(distance - 0.5));
  }
}
