import {
  Box3,
  CubeCamera,
  DepthTexture,
  DoubleSide,
  LessEqualCompare,
  LinearFilter,
  Matrix4,
  MeshBasicMaterial,
  OrthographicCamera,
  RedFormat,
  WebGLCubeRenderTarget,
  WebGLRenderTarget,
  type Scene,
  type WebGLRenderer,
} from 'three';
import type { Clip } from '../script/clip';
import { createRange } from '../script/keyframes';
import { getDistance } from '../script/tracks';
import { SHADOW_LAYERS, type MaterialFactory } from './materials';
import { getLeafTexture } from './textures/foliage';

const SHADOW_TEXEL_METRES = 0.05;
const MAX_SHADOW_MAP_SIZE = { width: 3072, height: 8192 };
const CORRIDOR_HALF_WIDTH = 22;
/** Shadows extend this many metres beyond the bus's final position. */
const SHADOW_REACH = 170;
const CLIP_TO_TEXTURE_SPACE = new Matrix4()
  .makeTranslation(0.5, 0.5, 0.5)
  .multiply(new Matrix4().makeScale(0.5, 0.5, 0.5));

/** Looks along the sun's direction at the road corridor, rolled so that the corridor is vertical. */
function createShadowCamera(clip: Clip, materials: MaterialFactory): OrthographicCamera {
  const endDistance = getDistance(clip.bus, clip.durationSeconds) + SHADOW_REACH;
  const camera = new OrthographicCamera();
  camera.up.copy(clip.route.getPoint(endDistance)).normalize();
  camera.position.copy(materials.sunDirection);
  camera.lookAt(0, 0, 0);
  camera.updateMatrixWorld();
  const bounds = new Box3();
  for (const distance of createRange(-10, endDistance, 10)) {
    for (const offset of [-CORRIDOR_HALF_WIDTH, CORRIDOR_HALF_WIDTH]) {
      for (const height of [0, 10]) {
        bounds.expandByPoint(
          clip.route.getPoint(distance, offset, height).applyMatrix4(camera.matrixWorldInverse),
        );
      }
    }
  }
  const { min, max } = bounds;
  Object.assign(camera, {
    left: min.x,
    right: max.x,
    bottom: min.y,
    top: max.y,
    near: -max.z - 800,
    far: -min.z + 800,
  });
  camera.updateProjectionMatrix();
  return camera;
}

/** Renders one shadow map for the whole clip from the meshes on `SHADOW_LAYERS`. */
export function bakeShadowMap(
  renderer: WebGLRenderer,
  scene: Scene,
  clip: Clip,
  materials: MaterialFactory,
): void {
  const camera = createShadowCamera(clip, materials);
  const width = Math.min(
    MAX_SHADOW_MAP_SIZE.width,
    Math.ceil((camera.right - camera.left) / SHADOW_TEXEL_METRES),
  );
  const height = Math.min(
    MAX_SHADOW_MAP_SIZE.height,
    Math.ceil((camera.top - camera.bottom) / SHADOW_TEXEL_METRES),
  );
  const depthTexture = new DepthTexture(width, height);
  Object.assign(depthTexture, {
    compareFunction: LessEqualCompare,
    minFilter: LinearFilter,
    magFilter: LinearFilter,
  });
  const target = new WebGLRenderTarget(width, height, { format: RedFormat, depthTexture });
  renderer.setRenderTarget(target);
  renderer.clear();

  // The scissor leaves an empty border, so that clamped lookups outside the map are sunlit.
  target.scissor.set(2, 2, width - 4, height - 4);
  target.scissorTest = true;
  renderer.setRenderTarget(target);
  renderer.autoClear = false;
  const passes = [
    { layer: SHADOW_LAYERS.solid, parameters: {} },
    { layer: SHADOW_LAYERS.cutout, parameters: { map: getLeafTexture(), alphaTest: 0.45 } },
  ];
  for (const { layer, parameters } of passes) {
    camera.layers.set(layer);
    scene.overrideMaterial = new MeshBasicMaterial({ ...parameters, side: DoubleSide });
    renderer.render(scene, camera);
  }
  scene.overrideMaterial = null;
  renderer.autoClear = true;
  renderer.setRenderTarget(null);

  materials.uniforms.shadowMap.value = depthTexture;
  materials.uniforms.shadowMatrix.value
    .copy(CLIP_TO_TEXTURE_SPACE)
    .multiply(camera.projectionMatrix)
    .multiply(camera.matrixWorldInverse);
}

/** Captures the surroundings once, for reflections in paint and glass. */
export function bakeReflectionMap(
  renderer: WebGLRenderer,
  scene: Scene,
  clip: Clip,
  materials: MaterialFactory,
): void {
  const target = new WebGLCubeRenderTarget(128, { generateMipmaps: false });
  const camera = new CubeCamera(0.5, 2000, target);
  camera.position.copy(clip.route.getPoint(40, 0, 2.6));
  camera.update(renderer, scene);
  materials.uniforms.reflectionMap.value = target.texture;
}
