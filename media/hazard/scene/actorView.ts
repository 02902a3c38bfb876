import { Group, Mesh, Uniform, type Camera } from 'three';
import { ACTOR_SIZES, type Actor } from '../script/actors';
import { getPoseTransform, type Clip } from '../script/clip';
import { Random } from '../script/random';
import { getAcceleration, getDistance, getSpeed } from '../script/tracks';
import { RENDER_ORDER, SHADOW_LAYERS, type MaterialFactory } from './materials';
import { MODEL_FACTORIES } from './models/modelFactories';
import type { Model } from './models/parts';

/** An actor is culled beyond this many metres per metre of its largest dimension. */
const DRAW_RANGE_PER_METRE = 110;
const MAX_DRAW_RANGE = 380;

/** An actor's model, positioned and animated from its track. */
export class ActorView {
  readonly object = new Group();
  private readonly model: Model;
  private readonly groundHeight = new Uniform(0);
  private readonly drawRange: number;

  constructor(
    readonly actor: Actor,
    private readonly clip: Clip,
    materials: MaterialFactory,
  ) {
    const random = new Random(`${actor.model} ${getDistance(actor.track, 0).toFixed(1)}`);
    this.model = MODEL_FACTORIES[actor.model]({
      actor,
      random,
      materials,
      plainMaterial: materials.createSurface(),
    });
    this.object.add(this.model.root);
    this.object.matrixAutoUpdate = false;
    const { length, height } = ACTOR_SIZES[actor.model];
    this.drawRange = Math.min(MAX_DRAW_RANGE, Math.max(length, height, 1.5) * DRAW_RANGE_PER_METRE);
    if (materials.weather.hasShadows) this.addShadows(materials);
    this.applyPose(0, 0);
  }

  update(time: number, camera: Camera): void {
    const pose = this.actor.track.getPose(time);
    const range = this.clip.route.getPoint(pose.distance, pose.offset).distanceTo(camera.position);
    const isBehindBus = pose.distance < getDistance(this.clip.bus, time) - ACTOR_SIZES.bus.length;
    this.object.visible = !isBehindBus && range < this.drawRange;
    if (this.object.visible) this.applyPose(time, range);
  }

  private applyPose(time: number, range: number): void {
    const { track } = this.actor;
    const pose = track.getPose(time);
    this.object.matrix.copy(getPoseTransform(this.clip, pose));
    this.object.matrixWorldNeedsUpdate = true;
    this.groundHeight.value = this.object.matrix.elements[13];
    this.model.animate({
      time,
      range,
      odometer: pose.odometer,
      speed: getSpeed(track, time),
      acceleration: getAcceleration(track, time),
    });
  }

  /** Stationary actors cast into the static shadow map; moving ones get planar shadows. */
  private addShadows(materials: MaterialFactory): void {
    const casters = this.object
      .getObjectsByProperty('castShadow', true)
      .filter((object) => object instanceof Mesh);
    const material = materials.createPlanarShadow(this.groundHeight);
    for (const caster of casters) {
      if (this.actor.track.isStationary) caster.layers.enable(SHADOW_LAYERS.solid);
      else
        caster.add(
          Object.assign(new Mesh(caster.geometry, material), {
            renderOrder: RENDER_ORDER.decal,
            frustumCulled: false,
          }),
        );
    }
  }
}
