import { Group, type Sprite } from 'three';
import { ACTOR_SIZES, type Actor } from '../../script/actors';
import { SIDES, type Side } from '../../script/route';
import { createGlow, createGroundPatch } from '../glow';
import type { Triple } from '../scenery/sceneryBatch';
import type { AnimationState, ModelContext } from './parts';

export const HEADLAMP_COLOUR = '#fff4d8';
const RED = '#ff2414';
export const AMBER = '#ffa010';
const INDICATOR_HERTZ = 1.5;
/** Brake lights show below this acceleration, in m/s². */
const BRAKING_THRESHOLD = -0.5;

type LampUpdater = (state: AnimationState) => void;

export function addLamp(parent: Group, colour: string, position: Triple): Sprite {
  const lamp = createGlow(colour, 1);
  lamp.position.set(...position);
  parent.add(lamp);
  return lamp;
}

/** Glare makes a lamp look larger with range, as it does on video. */
export function setLampState(
  lamp: Sprite,
  isLit: boolean | undefined,
  diameter: number,
  range: number,
): void {
  lamp.visible = Boolean(isLit);
  lamp.scale.setScalar(diameter * (0.8 + Math.min(range, 90) / 70));
}

const mirrorPosition = ([x, y, z]: Triple, side: Side): Triple => [side * x, y, z];

/** `positions` are those of the right-hand lamps. */
export function addIndicators(parent: Group, actor: Actor, positions: Triple[]): LampUpdater {
  const diameter = Math.max(0.42, 0.27 * ACTOR_SIZES[actor.model].width);
  const lamps = SIDES.flatMap((side) =>
    positions.map((position) => ({
      side,
      lamp: addLamp(parent, AMBER, mirrorPosition(position, side)),
    })),
  );
  return ({ time, range }) => {
    const indicator = actor.indicators?.find(({ from, to }) => time >= from && time < to);
    const isFlashOn = indicator && ((time - indicator.from) * INDICATOR_HERTZ) % 1 < 0.58;
    for (const { side, lamp } of lamps) {
      setLampState(
        lamp,
        isFlashOn && (indicator.side === side || indicator.side === 'both'),
        diameter,
        range,
      );
    }
  };
}

function addWetRoadReflections(parent: Group, position: Triple, colour: string): void {
  for (const side of SIDES) {
    const reflection = createGroundPatch(colour, 0.5, 9, 0.22);
    reflection.position.set(side * position[0], 0, position[2] + Math.sign(position[2]) * 4);
    parent.add(reflection);
  }
}

/** Head, tail, brake, reversing and indicator lamps, switched by the weather and the motion. */
export function addVehicleLamps(
  parent: Group,
  { actor, materials }: ModelContext,
  headlampHeight: number,
  tailLampHeight: number,
): LampUpdater {
  const { width, length } = ACTOR_SIZES[actor.model];
  const { hasVehicleLights, isWet, fogDensity } = materials.weather;
  const front: Triple = [width * 0.33, headlampHeight, -length / 2 - 0.05];
  const rear: Triple = [width * 0.36, tailLampHeight, length / 2 + 0.07];
  const group = new Group();
  parent.add(group);
  const addPair = (colour: string, position: Triple) =>
    SIDES.map((side) => addLamp(group, colour, mirrorPosition(position, side)));
  const headlamps = addPair(HEADLAMP_COLOUR, front);
  const tailLamps = addPair(RED, rear);
  const reversingLamps = addPair('#ffffff', [rear[0] - 0.2, rear[1] - 0.1, rear[2] + 0.03]);
  const updateIndicators = addIndicators(group, actor, [
    [width * 0.41, front[1] + 0.04, front[2] - 0.02],
    [width * 0.41, rear[1] + 0.06, rear[2] + 0.03],
  ]);
  const isDriven = !actor.track.isStationary && !actor.isUnoccupied;
  if (isWet && isDriven) {
    addWetRoadReflections(group, front, HEADLAMP_COLOUR);
    addWetRoadReflections(group, rear, RED);
  }

  return (state) => {
    const { speed, acceleration, range } = state;
    const isBraking =
      isDriven && (Math.sign(speed) * acceleration < BRAKING_THRESHOLD || Math.abs(speed) < 0.05);
    const hasLightsOn = isDriven && hasVehicleLights;
    // Light penetrates fog further than a surface's colour does.
    const opacity = Math.exp(-Math.max(0, range - 40) * fogDensity);
    for (const lamp of headlamps) {
      setLampState(lamp, hasLightsOn, 0.55, range);
      lamp.material.opacity = opacity;
    }
    for (const lamp of tailLamps) {
      setLampState(lamp, isBraking || hasLightsOn, isBraking ? 0.66 : 0.24, range);
      lamp.material.opacity = opacity * (isBraking ? 1 : 0.7);
    }
    for (const lamp of reversingLamps) setLampState(lamp, speed < -0.02, 0.34, range);
    updateIndicators(state);
  };
}
