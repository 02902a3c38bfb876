import { Group, TorusGeometry } from 'three';
import { SIDES } from '../../script/route';
import { createGlow, createGroundPatch } from '../glow';
import type { Triple } from '../scenery/sceneryBatch';
import { applyGestures, createFigure, poseArm, poseLeg } from './figure';
import {
  addJoint,
  addParts,
  createBox,
  createEllipsoid,
  createTube,
  RUBBER,
  type Model,
  type ModelContext,
  type Part,
} from './parts';
import { createQuadruped, SPECIES } from './quadruped';
import { addIndicators, HEADLAMP_COLOUR } from './vehicleLamps';

const STEEL = '#aeb2b6';
const WHEEL_RADIUS = 0.33;
const CRANK_LENGTH = 0.16;
/** Metres travelled per turn of the cranks. */
const GEAR_DEVELOPMENT = 3.6;

function addSpokedWheels(
  root: Group,
  context: ModelContext,
  halfWheelbase: number,
  tyreRadius: number,
): Group[] {
  const rimRadius = WHEEL_RADIUS - tyreRadius;
  return SIDES.map((end) => {
    const wheel = addJoint(root, [0, WHEEL_RADIUS, end * halfWheelbase]);
    addParts(wheel, context.plainMaterial, [
      [new TorusGeometry(rimRadius, tyreRadius, 5, 18).rotateY(Math.PI / 2), RUBBER],
      ...[0, 1, 2].map((index): Part => [
        createBox([0.01, 2 * rimRadius, tyreRadius * 0.4], [0, 0, 0]).rotateX(
          (index * Math.PI) / 3,
        ),
        STEEL,
      ]),
    ]);
    return wheel;
  });
}

export function createCyclist(context: ModelContext): Model {
  const root = new Group();
  const wheels = addSpokedWheels(root, context, 0.53, 0.03);
  const crank: Triple = [0, 0.29, 0.1];
  const saddle: Triple = [0, 0.9, 0.26];
  const headTube: Triple = [0, 0.88, -0.36];
  const rearHub: Triple = [0, WHEEL_RADIUS, 0.53];
  const frameTubes = [
    [crank, saddle],
    [crank, headTube],
    [saddle, headTube],
    [saddle, rearHub],
    [crank, rearHub],
    [
      [0, 1.04, -0.32],
      [0, WHEEL_RADIUS, -0.53],
    ],
  ] as const;
  addParts(root, context.plainMaterial, [
    ...frameTubes.map(([start, end]): Part => [createTube(start, end, 0.024), '#2a7fb8']),
    [createTube([-0.29, 1.04, -0.34], [0.29, 1.04, -0.34], 0.018), RUBBER],
  ]);
  const figure = createFigure(context, '#eeeeea');
  figure.pelvis.position.set(0, 0.98, 0.26);
  figure.torso.rotation.x = -0.58;
  figure.head.rotation.x = 0.4;
  root.add(figure.pelvis, createGroundPatch('#000', 0.7, 2, 0.3));
  return {
    root,
    animate({ time, odometer }) {
      for (const wheel of wheels) wheel.rotation.x = -odometer / WHEEL_RADIUS;
      const crankAngle = (odometer / GEAR_DEVELOPMENT) * 2 * Math.PI;
      root.rotation.z = 0.02 * Math.sin(crankAngle);
      for (const limbs of figure.limbs) {
        const pedalRadius = limbs.side * CRANK_LENGTH;
        poseLeg(
          limbs,
          0.14 + pedalRadius * Math.sin(crankAngle),
          0.63 - pedalRadius * Math.cos(crankAngle),
        );
        poseArm(limbs, 1.15, 0.3);
      }
      applyGestures(figure, context, time);
    },
  };
}

export function createMotorcyclist(context: ModelContext): Model {
  const { actor, plainMaterial } = context;
  const root = new Group();
  const wheels = addSpokedWheels(root, context, 0.72, 0.08);
  addParts(root, plainMaterial, [
    [createBox([0.36, 0.36, 0.62], [0, 0.45, 0]), '#3a3c40'],
    [createEllipsoid([0.2, 0.16, 0.34], [0, 0.84, -0.18]), actor.colour],
    [createEllipsoid([0.25, 0.26, 0.24], [0, 0.86, -0.56]), actor.colour],
    [createEllipsoid([0.15, 0.09, 0.5], [0, 0.8, 0.48]), RUBBER],
    [createTube([-0.36, 1.06, -0.38], [0.36, 1.06, -0.38], 0.02), RUBBER],
    [createTube([0.2, 0.32, 0.1], [0.22, 0.48, 0.92], 0.06), STEEL],
    ...SIDES.map((side): Part => [
      createTube([side * 0.1, WHEEL_RADIUS, -0.72], [side * 0.1, 1, -0.45], 0.028),
      STEEL,
    ]),
  ]);
  const figure = createFigure(context);
  addParts(figure.head, plainMaterial, [
    [createEllipsoid([0.135, 0.15, 0.155], [0, 0.12, -0.01]), '#f0f0ec'],
    [createEllipsoid([0.11, 0.055, 0.08], [0, 0.125, -0.1]), '#15181c'],
  ]);
  figure.pelvis.position.set(0, 0.93, 0.26);
  figure.torso.rotation.x = -0.5;
  figure.head.rotation.x = 0.4;
  const headlamp = createGlow(HEADLAMP_COLOUR, 0.45);
  headlamp.position.set(0, 0.88, -0.86);
  root.add(figure.pelvis, headlamp, createGroundPatch('#000', 1, 2.6, 0.5));
  const updateIndicators = addIndicators(root, actor, [
    [0.34, 0.86, -0.8],
    [0.2, 0.8, 1],
  ]);
  return {
    root,
    animate(state) {
      const { time, odometer, speed } = state;
      for (const wheel of wheels) wheel.rotation.x = -odometer / WHEEL_RADIUS;
      const headingChange =
        actor.track.getPose(time + 0.3).heading - actor.track.getPose(time - 0.3).heading;
      root.rotation.z = -Math.atan((speed * Math.sin(headingChange)) / 0.6 / 9.8);
      for (const limbs of figure.limbs) {
        poseLeg(limbs, 0.02, 0.52);
        limbs.hip.rotation.set(limbs.hip.rotation.x, 0, limbs.side * 0.28);
        poseArm(limbs, 1.15, 0.35);
      }
      applyGestures(figure, context, time);
      updateIndicators(state);
    },
  };
}

export function createHorseRider(context: ModelContext): Model {
  const horse = createQuadruped(context, SPECIES.horse, '#7a4526');
  addParts(horse.body, context.plainMaterial, [
    [createEllipsoid([0.345, 0.26, 0.32], [0, 0.16, -0.08]), '#e4e2da'],
  ]);
  const figure = createFigure(context, '#1c1e22');
  figure.pelvis.position.set(0, 0.52, -0.08);
  horse.body.add(figure.pelvis);
  return {
    root: horse.root,
    animate(state) {
      horse.animate(state);
      figure.torso.rotation.x = 0.04 * Math.sin(state.odometer * 6);
      for (const limbs of figure.limbs) {
        poseLeg(limbs, 0.1, 0.76);
        limbs.hip.rotation.z = limbs.side * 0.62;
        limbs.knee.rotation.z = -limbs.side * 0.55;
        poseArm(limbs, 0.3, 1.05);
      }
      applyGestures(figure, context, state.time);
    },
  };
}
