import { Group } from 'three';
import { ACTOR_SIZES } from '../../script/actors';
import { createRange } from '../../script/keyframes';
import { SIDES } from '../../script/route';
import { createGroundPatch } from '../glow';
import {
  addParts,
  createBox,
  createEllipsoid,
  createTube,
  RUBBER,
  type Model,
  type ModelContext,
  type Part,
} from './parts';

const REFLECTIVE_WHITE = '#f4f4f0';

function createRigidModel({ plainMaterial }: ModelContext, parts: Part[]): Model {
  const root = new Group();
  addParts(root, plainMaterial, parts);
  return { root, animate: () => undefined };
}

export function createCone(context: ModelContext): Model {
  return createRigidModel(context, [
    [createBox([0.4, 0.05, 0.4], [0, 0.025, 0]), RUBBER],
    [createTube([0, 0.05, 0], [0, 0.75, 0], 0.15, 0.03), context.actor.colour],
    [createTube([0, 0.32, 0], [0, 0.56, 0], 0.11, 0.069), REFLECTIVE_WHITE],
  ]);
}

export function createBarrier(context: ModelContext): Model {
  return createRigidModel(context, [
    ...createRange(0, 5).map((index): Part => [
      createBox([0.4, 0.2, 0.04], [index * 0.4 - 0.8, 0.88, 0]),
      index % 2 ? REFLECTIVE_WHITE : '#c8201e',
    ]),
    [createBox([2, 0.16, 0.04], [0, 0.25, 0]), context.actor.colour],
    ...SIDES.map((side): Part => [
      createBox([0.07, 1, 0.07], [side * 0.96, 0.5, 0]),
      context.actor.colour,
    ]),
  ]);
}

export function createBall({ actor, plainMaterial }: ModelContext): Model {
  const radius = ACTOR_SIZES.ball.height / 2;
  const root = new Group();
  const ball = addParts(root, plainMaterial, [
    [createEllipsoid([radius, radius, radius]), actor.colour],
  ]);
  root.add(createGroundPatch('#000', 0.4, 0.4, 0.35));
  return {
    root,
    animate({ time, speed }) {
      ball.position.y = radius + 0.22 * Math.min(speed, 3) * Math.abs(Math.sin(time * 4.5));
    },
  };
}
