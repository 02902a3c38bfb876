import { CircleGeometry, ConeGeometry, CylinderGeometry, type Group } from 'three';
import type { Accessory } from '../../script/actors';
import { sampleEased } from '../../script/keyframes';
import { LEFT, SIDES } from '../../script/route';
import { getPatrolSignTexture } from '../textures/signs';
import { poseArm, type Figure } from './figure';
import {
  addJoint,
  addParts,
  createBox,
  createEllipsoid,
  createTube,
  RUBBER,
  type ModelContext,
  type Part,
} from './parts';

interface AccessoryModel {
  attach?(root: Group, figure: Figure, context: ModelContext): void;
  /** For an accessory that moves independently of the figure. Returns its per-frame updater. */
  attachAnimated?(root: Group, context: ModelContext): (time: number) => void;
  /** Overrides the walking pose, for an accessory that is held. */
  applyPose?(figure: Figure): void;
}

const getLeftLimbs = ({ limbs }: Figure) => limbs.filter(({ side }) => side === LEFT);

function raiseLeftForearm(figure: Figure): void {
  for (const limbs of getLeftLimbs(figure)) poseArm(limbs, 0.25, 1.55);
}

function createPushchairParts(): Part[] {
  const fabric = '#2b6f8f';
  return [
    [createEllipsoid([0.23, 0.19, 0.42], [0, 0.62, -1]), fabric],
    [createEllipsoid([0.24, 0.27, 0.22], [0, 0.8, -0.82]), fabric],
    [createTube([-0.24, 1.05, -0.42], [0.24, 1.05, -0.42], 0.02), RUBBER],
    ...SIDES.flatMap((side): Part[] => [
      [createTube([side * 0.24, 1.05, -0.42], [side * 0.24, 0.13, -1.3], 0.018), '#b8bcc0'],
      [createTube([side * 0.24, 0.6, -0.85], [side * 0.24, 0.13, -0.66], 0.018), '#b8bcc0'],
      ...[-0.66, -1.3].map((z): Part => [
        createEllipsoid([0.025, 0.13, 0.13], [side * 0.27, 0.13, z]),
        RUBBER,
      ]),
    ]),
  ];
}

export const ACCESSORY_MODELS: Record<Accessory, AccessoryModel> = {
  backpack: {
    attach(_root, { torso }, { plainMaterial, random }) {
      const colour = random.pickItem(['#24262a', '#5a2c2c', '#2c4258']);
      addParts(torso, plainMaterial, [
        [createEllipsoid([0.15, 0.21, 0.1], [0, 0.27, 0.18]), colour],
      ]);
    },
  },
  shopping: {
    attach(_root, figure, { plainMaterial, random }) {
      const colour = random.pickItem(['#d9d4c4', '#c9722c', '#3c6a48']);
      for (const { elbow } of getLeftLimbs(figure)) {
        addParts(elbow, plainMaterial, [
          [createBox([0.12, 0.34, 0.32], [-0.03, -0.53, 0]), colour],
        ]);
      }
    },
    applyPose(figure) {
      for (const limbs of getLeftLimbs(figure))
        poseArm(limbs, limbs.shoulder.rotation.x * 0.3, 0.05);
    },
  },
  phone: {
    attach(_root, figure, { plainMaterial }) {
      for (const { elbow } of getLeftLimbs(figure)) {
        addParts(elbow, plainMaterial, [
          [createBox([0.075, 0.15, 0.015], [0.02, -0.36, -0.04]), RUBBER],
        ]);
      }
    },
    applyPose(figure) {
      raiseLeftForearm(figure);
      figure.head.rotation.x = -0.45;
    },
  },
  umbrella: {
    attach(_root, { torso }, { plainMaterial, random }) {
      addParts(torso, plainMaterial, [
        [createTube([-0.2, 0.2, -0.35], [-0.08, 1.05, -0.08], 0.012), RUBBER],
        [
          new ConeGeometry(0.52, 0.22, 8).translate(-0.08, 1.02, -0.08),
          random.pickItem(['#22262c', '#28406a', '#6e2430']),
        ],
      ]);
    },
    applyPose: raiseLeftForearm,
  },
  pushchair: {
    attach: (root, _figure, { plainMaterial }) =>
      addParts(root, plainMaterial, createPushchairParts()),
    applyPose({ limbs }) {
      for (const arm of limbs) poseArm(arm, 0.4, 0.95);
    },
  },
  hardHat: {
    attach(_root, { head, torso }, { plainMaterial }) {
      addParts(head, plainMaterial, [
        [createEllipsoid([0.105, 0.09, 0.12], [0, 0.19, 0]), '#f4f4f0'],
        [createEllipsoid([0.115, 0.012, 0.16], [0, 0.17, -0.02]), '#f4f4f0'],
      ]);
      const createBand = (y: number): Part => [
        new CylinderGeometry(0.2, 0.2, 0.05, 10).scale(1, 1, 0.74).translate(0, y, 0),
        '#e4e6e6',
      ];
      addParts(torso, plainMaterial, [0.08, 0.24].map(createBand));
    },
  },
  patrolSign: {
    attachAnimated(root, { actor, plainMaterial, materials }) {
      const grip = addJoint(root, [-0.24, 1.22, -0.36]);
      addParts(grip, plainMaterial, [[createTube([0, -0.97, 0], [0, 0.68, 0], 0.022), '#f0e62a']]);
      const createFace = (angle: number): Part => [
        new CircleGeometry(0.27, 18).translate(0, 0.93, 0.01).rotateY(angle),
        '#fff',
      ];
      addParts(
        grip,
        materials.createSurface({ map: getPatrolSignTexture() }),
        SIDES.map((side) => createFace((side * Math.PI) / 2)),
      );
      return (time) => {
        grip.rotation.x = -sampleEased(actor.signAngle, time);
      };
    },
    applyPose: raiseLeftForearm,
  },
};
