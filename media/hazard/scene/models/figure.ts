import { Color, Group, MathUtils } from 'three';
import { sampleEased } from '../../script/keyframes';
import { RIGHT, SIDES, type Side } from '../../script/route';
import { getTexture } from '../textures/painter';
import {
  addJoint,
  addParts,
  createBox,
  createEllipsoid,
  createLathe,
  createLimb,
  type ModelContext,
  type Part,
} from './parts';

export const STANDING_HIP_HEIGHT = 0.92;
const THIGH_LENGTH = 0.44;
const SHIN_LENGTH = 0.42;
export const SKIN_COLOURS = ['#d9ab8e', '#cf9f82', '#e2b89c', '#a9744f', '#7a5038'];
export const HAIR_COLOURS = ['#2a1e16', '#4a3220', '#171412', '#8d7146', '#8e8a84'];
const TROUSER_COLOURS = ['#34445e', '#26282e', '#44546c', '#4a463e'];

export interface Limbs {
  side: Side;
  hip: Group;
  knee: Group;
  ankle: Group;
  shoulder: Group;
  elbow: Group;
}

/** A jointed human body, with its origin at the hips. */
export interface Figure {
  pelvis: Group;
  torso: Group;
  head: Group;
  limbs: Limbs[];
}

function getClothTexture() {
  return getTexture('cloth', 128, 128, (painter) => {
    const { random, context } = painter;
    painter.fillBackground('#f4f4f4');
    context.filter = 'blur(1.5px)';
    for (let fold = 0; fold < 60; fold++) {
      const [x, y] = [random.getFloat(-20, 128), random.getFloat(0, 128)];
      const end = [x + random.getFloat(25, 55), y + random.getFloat(-10, 10)] as const;
      painter.strokeLine('#00000026', random.getFloat(1, 3), [
        [x, y],
        [x + 20, y + random.getFloat(-7, 7)],
        end,
      ]);
    }
  });
}

function createHeadParts({ random }: ModelContext, skin: string, helmetColour?: string): Part[] {
  const hair = random.pickItem(HAIR_COLOURS);
  const parts: Part[] = [
    [createLimb(0.06, [0.046, 0.046, 0.052]).translate(0, 0.04, 0), skin],
    [createEllipsoid([0.079, 0.11, 0.094], [0, 0.11, -0.015]), skin],
    [createEllipsoid([0.014, 0.025, 0.02], [0, 0.1, -0.106]), skin],
    [createEllipsoid([0.024, 0.006, 0.01], [0, 0.058, -0.095]), '#8f544c'],
    [createEllipsoid([0.088, 0.092, 0.1], [0, 0.152, 0.012]), hair],
    ...SIDES.flatMap((side): Part[] => [
      [createEllipsoid([0.013, 0.008, 0.008], [side * 0.033, 0.125, -0.097]), '#2c2420'],
      [createEllipsoid([0.01, 0.026, 0.017], [side * 0.079, 0.105, -0.005]), skin],
    ]),
  ];
  if (random.getBoolean(0.4))
    parts.push([createEllipsoid([0.092, 0.15, 0.07], [0, 0.06, 0.05]), hair]);
  if (helmetColour)
    parts.push([createEllipsoid([0.108, 0.082, 0.13], [0, 0.19, -0.005]), helmetColour]);
  return parts;
}

export function createFigure(context: ModelContext, helmetColour?: string): Figure {
  const { actor, random, materials, plainMaterial } = context;
  const cloth = materials.createSurface({ map: getClothTexture() });
  const [jacket, skin, trousers] = [
    actor.colour,
    random.pickItem(SKIN_COLOURS),
    random.pickItem(TROUSER_COLOURS),
  ];
  const trim = new Color(jacket).multiplyScalar(0.7);
  const pelvis = new Group();
  const torso = addJoint(pelvis, [0, 0, 0]);
  const jacketProfile = [
    [0.19, -0.07],
    [0.185, 0.05],
    [0.18, 0.2],
    [0.2, 0.37],
    [0.195, 0.47],
    [0.08, 0.545],
    [0.062, 0.585],
  ] as const;
  addParts(torso, cloth, [
    [createLathe(jacketProfile).scale(1, 1, 0.72), jacket],
    [createEllipsoid([0.175, 0.13, 0.125], [0, -0.04, 0]), trousers],
    [createEllipsoid([0.105, 0.055, 0.085], [0, 0.535, 0.04]), trim],
    [createBox([0.016, 0.46, 0.02], [0, 0.18, -0.132]), trim],
  ]);
  const head = addJoint(torso, [0, 0.58, 0]);
  addParts(head, plainMaterial, createHeadParts(context, skin, helmetColour));

  const shoe = random.pickItem(['#222', '#3c2c20', '#cfcfca']);
  const limbs = SIDES.map((side) => {
    const hip = addJoint(pelvis, [side * 0.088, 0, 0]);
    const knee = addJoint(hip, [0, -THIGH_LENGTH, 0]);
    const ankle = addJoint(knee, [0, -SHIN_LENGTH, 0]);
    const shoulder = addJoint(torso, [side * 0.205, 0.445, 0]);
    const elbow = addJoint(shoulder, [0, -0.29, 0]);
    addParts(hip, cloth, [[createLimb(THIGH_LENGTH, [0.095, 0.088, 0.066]), trousers]]);
    addParts(knee, cloth, [[createLimb(SHIN_LENGTH - 0.02, [0.066, 0.065, 0.05]), trousers]]);
    addParts(ankle, plainMaterial, [
      [createEllipsoid([0.05, 0.045, 0.135], [0, -0.025, -0.055]), shoe],
    ]);
    addParts(shoulder, cloth, [[createLimb(0.29, [0.062, 0.058, 0.05]), jacket]]);
    addParts(elbow, cloth, [
      [createLimb(0.24, [0.05, 0.048, 0.038]), jacket],
      [createEllipsoid([0.026, 0.06, 0.042], [0, -0.3, 0]), skin],
    ]);
    return { side, hip, knee, ankle, shoulder, elbow };
  });
  return { pelvis, torso, head, limbs };
}

/** Two-bone inverse kinematics: puts the ankle `forward` and `down` metres from the hip. */
export function poseLeg({ hip, knee }: Limbs, forward: number, down: number): void {
  const reach = Math.min(Math.hypot(forward, down), THIGH_LENGTH + SHIN_LENGTH - 0.001);
  const getAngle = (a: number, b: number, opposite: number) =>
    Math.acos((a * a + b * b - opposite ** 2) / (2 * a * b));
  hip.rotation.x = Math.atan2(forward, down) + getAngle(THIGH_LENGTH, reach, SHIN_LENGTH);
  knee.rotation.x = getAngle(THIGH_LENGTH, SHIN_LENGTH, reach) - Math.PI;
}

export function poseArm(
  { side, shoulder, elbow }: Limbs,
  shoulderAngle: number,
  elbowAngle: number,
): void {
  shoulder.rotation.set(shoulderAngle, 0, side * 0.09);
  elbow.rotation.x = elbowAngle;
}

/** Applies the script's head turn and raised arm on top of the current pose. */
export function applyGestures(
  { head, limbs }: Figure,
  { actor }: ModelContext,
  time: number,
): void {
  head.rotation.y = -sampleEased(actor.headYaw, time);
  const armAngle = sampleEased(actor.armAngle, time);
  const relaxation = 1 - MathUtils.smoothstep(armAngle, 0, 1);
  for (const { shoulder, elbow } of limbs.filter(({ side }) => side === RIGHT)) {
    shoulder.rotation.z += armAngle;
    shoulder.rotation.x *= relaxation;
    elbow.rotation.x *= relaxation;
  }
}
