import { Box2, MathUtils, Vector2, Vector3 } from 'three';
import { getActorSize, type Actor } from '../script/actors';
import { createCamera, updateCamera } from '../script/camera';
import { getPoseTransform, type Clip } from '../script/clip';
import { SIDES } from '../script/route';

/** `x` and `y` are fractions of the frame from its top left; `radius` is a fraction of its height. */
export interface ScreenCircle {
  x: number;
  y: number;
  radius: number;
}

const MAX_RADIUS = 0.5;

/** The bounds of `actors` on screen, as fractions of the frame. They may extend outside it. */
function getScreenBounds(clip: Clip, actors: Actor[], time: number): Box2 {
  const camera = createCamera();
  updateCamera(camera, clip, time);
  const bounds = new Box2();
  for (const actor of actors) {
    const { length, width, height } = getActorSize(actor);
    const transform = getPoseTransform(clip, actor.track.getPose(time));
    const corners = SIDES.flatMap((x) =>
      SIDES.flatMap((z) =>
        [0, height].map((y) => new Vector3((x * width) / 2, y, (z * length) / 2)),
      ),
    );
    for (const corner of corners) {
      corner.applyMatrix4(transform).applyMatrix4(camera.matrixWorldInverse);
      // A point behind the camera would otherwise project to the opposite side.
      corner.z = Math.min(corner.z, -camera.near);
      corner.applyMatrix4(camera.projectionMatrix);
      bounds.expandByPoint(new Vector2((1 + corner.x) / 2, (1 - corner.y) / 2));
    }
  }
  return bounds;
}

/** The circle that encloses the on-screen part of `actors`. Its radius is 0 when they are off screen. */
export function getScreenCircle(clip: Clip, actors: Actor[], time: number): ScreenCircle {
  const bounds = getScreenBounds(clip, actors, time);
  bounds.min.clampScalar(0, 1);
  bounds.max.clampScalar(0, 1);
  const { x, y } = bounds.getCenter(new Vector2());
  const size = bounds.getSize(new Vector2());
  const radius = size.x * size.y === 0 ? 0 : Math.hypot(size.x * createCamera().aspect, size.y) / 2;
  return { x, y, radius: MathUtils.clamp(radius, 0, MAX_RADIUS) };
}
