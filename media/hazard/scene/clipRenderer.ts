import {
  ColorManagement,
  LinearSRGBColorSpace,
  Scene,
  Vector3,
  WebGLRenderer,
  type Mesh,
} from 'three';
import type { Actor } from '../script/actors';
import { createCamera, updateCamera } from '../script/camera';
import { getActors, type Clip } from '../script/clip';
import { Random } from '../script/random';
import { ActorView } from './actorView';
import { Cab } from './cab';
import { bakeReflectionMap, bakeShadowMap } from './lightBaking';
import { MaterialFactory } from './materials';
import { createScenery } from './scenery/scenery';
import { createSky } from './sky';
import { WEATHERS, type Weather } from './weather';

/** The sun is behind the bus, to one side, so that what lies ahead is lit from the front. */
function getSunDirection(clip: Clip): Vector3 {
  const random = new Random(`${clip.id} sun`);
  return new Vector3(random.pickItem([-1, 1]) * random.getFloat(0.3, 0.42), 0.72, 0.58).normalize();
}

function createRenderer(width: number, height: number): WebGLRenderer {
  // The shaders work in gamma space, so colours must pass through unconverted.
  ColorManagement.enabled = false;
  const renderer = new WebGLRenderer({ alpha: false, stencil: true, preserveDrawingBuffer: true });
  renderer.outputColorSpace = LinearSRGBColorSpace;
  renderer.setSize(width, height);
  // Front-to-back order lets the depth test reject hidden fragments early.
  renderer.setOpaqueSort(
    (a: { renderOrder: number; z: number }, b: { renderOrder: number; z: number }) =>
      a.renderOrder - b.renderOrder || a.z - b.z,
  );
  return renderer;
}

/** Draws any frame of one clip as a pure function of time. */
export class ClipRenderer {
  private readonly renderer: WebGLRenderer;
  private readonly scene = new Scene();
  private readonly camera = createCamera();
  private readonly weather: Weather;
  private readonly sky: Mesh;
  private readonly sceneryMeshes: Mesh[];
  private readonly actorViews: ActorView[];
  private readonly cab: Cab;

  constructor(
    private readonly clip: Clip,
    private readonly width: number,
    private readonly height: number,
  ) {
    this.renderer = createRenderer(width, height);
    this.weather = WEATHERS[clip.weather];
    const materials = new MaterialFactory(this.weather, getSunDirection(clip));
    const { meshes, glows } = createScenery(clip, materials);
    this.sceneryMeshes = meshes;
    this.sky = createSky(this.weather, clip.id);
    this.actorViews = getActors(clip).map((actor) => new ActorView(actor, clip, materials));
    this.cab = new Cab(this.weather);
    this.scene.add(this.sky, glows, ...meshes, ...this.actorViews.map((view) => view.object));

    if (this.weather.hasShadows) bakeShadowMap(this.renderer, this.scene, clip, materials);
    for (const view of this.actorViews) view.object.visible = false;
    this.renderer.setClearColor('#55565a');
    bakeReflectionMap(this.renderer, this.scene, clip, materials);
    this.renderer.autoClear = false;
  }

  /** Returns RGBA rows from the bottom up. */
  renderFrame(time: number, hiddenActors: Actor[] = []): Uint8Array<ArrayBuffer> {
    const { renderer, camera } = this;
    updateCamera(camera, this.clip, time);
    this.sky.position.copy(camera.position);
    for (const mesh of this.sceneryMeshes) {
      const range = mesh.geometry.boundingSphere?.distanceToPoint(camera.position) ?? 0;
      mesh.visible = range < this.weather.drawDistance;
    }
    for (const view of this.actorViews) {
      view.update(time, camera);
      if (hiddenActors.includes(view.actor)) view.object.visible = false;
    }
    this.cab.update(time);

    renderer.clear();
    renderer.render(this.scene, camera);
    renderer.render(this.cab.scene, this.cab.camera);
    const gl = renderer.getContext();
    const pixels = new Uint8Array(this.width * this.height * 4);
    gl.readPixels(0, 0, this.width, this.height, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
    return pixels;
  }
}
