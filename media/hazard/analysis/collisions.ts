import { Vector3, type Matrix4 } from 'three';
import { ACTOR_SIZES, getActorSize, type Actor, type ActorSize } from '../script/actors';
import { getActors, getPoseTransform, type Clip } from '../script/clip';
import { createRange, sampleEased } from '../script/keyframes';

const TIME_STEP = 0.08;
/** The bus's centre is this many metres behind the driver's seat. */
const BUS_CENTRE_SETBACK = 4.4;
/** Metres that must separate the bus from any actor. */
const BUS_CLEARANCE = 0.25;

/** An oriented rectangle on the ground. Each axis has the length of its half extent. */
interface Footprint {
  centre: Vector3;
  axes: [Vector3, Vector3];
}

function createFootprint(transform: Matrix4, size: ActorSize, margin = 0): Footprint {
  return {
    centre: new Vector3().setFromMatrixPosition(transform).setY(0),
    axes: [
      new Vector3().setFromMatrixColumn(transform, 0).multiplyScalar(size.width / 2 + margin),
      new Vector3().setFromMatrixColumn(transform, 2).multiplyScalar(size.length / 2 + margin),
    ],
  };
}

/** Separating axis test. */
function isOverlapping(first: Footprint, second: Footprint): boolean {
  if (first.centre.distanceTo(second.centre) > ACTOR_SIZES.bus.length + 2) return false;
  const separation = second.centre.clone().sub(first.centre);
  const axes = [...first.axes, ...second.axes];
  return axes.every(
    (axis) =>
      Math.abs(separation.dot(axis)) <
      axes.reduce((sum, other) => sum + Math.abs(other.dot(axis)), 0),
  );
}

function describeActor(actor: Actor, index: number): string {
  return `${actor.model} ${index} (distance ${actor.track.getPose(0).distance.toFixed(0)} at 0 s)`;
}

/** Describes the first overlap of each pair: the bus with an actor, or two actors ahead of the bus. */
export function findCollisions(clip: Clip): string[] {
  const firstTimes = new Map<string, number>();
  const actors = getActors(clip).map((actor, index) => ({
    actor,
    name: describeActor(actor, index),
  }));
  for (const time of createRange(0, clip.durationSeconds, TIME_STEP)) {
    const recordOverlap = (pair: string) => firstTimes.set(pair, firstTimes.get(pair) ?? time);
    const busPose = clip.bus.getPose(time);
    const busTransform = getPoseTransform(clip, {
      ...busPose,
      distance: busPose.distance - BUS_CENTRE_SETBACK,
    });
    const busFootprint = createFootprint(busTransform, ACTOR_SIZES.bus, BUS_CLEARANCE);
    const actorsAhead: { name: string; footprint: Footprint }[] = [];
    for (const { actor, name } of actors) {
      const pose = actor.track.getPose(time);
      const footprint = createFootprint(getPoseTransform(clip, pose), getActorSize(actor));
      if (isOverlapping(busFootprint, footprint)) recordOverlap(`the bus and ${name}`);
      const isInsideVehicle = sampleEased(actor.crouch, time) > 0;
      if (pose.distance < busPose.distance || isInsideVehicle) continue;
      for (const other of actorsAhead) {
        if (isOverlapping(other.footprint, footprint)) recordOverlap(`${other.name} and ${name}`);
      }
      actorsAhead.push({ name, footprint });
    }
  }
  return [...firstTimes].map(([pair, time]) => `${pair} overlap at ${time.toFixed(1)} s`);
}
