import { Color, Group, MathUtils } from 'three';
import { ACTOR_SIZES } from '../../script/actors';
import { sampleEased } from '../../script/keyframes';
import { SIDES } from '../../script/route';
import { createGroundPatch } from '../glow';
import type { Triple } from '../scenery/sceneryBatch';
import {
  addJoint,
  addParts,
  createEllipsoid,
  createLimb,
  createTube,
  type Model,
  type ModelContext,
  type Part,
} from './parts';

/** Dimensions in metres; angles in radians. */
export interface Species {
  bodyRadii: Triple;
  bodyHeight: number;
  legRadius: number;
  neck: { length: number; radius: number; tilt: number };
  head: { length: number; radius: number; droop: number };
  earLength: number;
  tail: { length: number; radius: number; lift: number };
  /** Of the lower legs and muzzle. */
  pointColour: string;
  hasMane?: boolean;
  hasAntlers?: boolean;
  hasDarkHead?: boolean;
}

export const SPECIES = {
  horse: {
    bodyRadii: [0.33, 0.37, 0.85],
    bodyHeight: 1.2,
    legRadius: 0.055,
    neck: { length: 0.78, radius: 0.24, tilt: 0.78 },
    head: { length: 0.56, radius: 0.125, droop: 0.85 },
    earLength: 0.09,
    tail: { length: 0.85, radius: 0.09, lift: 0.25 },
    pointColour: '#201814',
    hasMane: true,
  },
  deer: {
    bodyRadii: [0.21, 0.26, 0.6],
    bodyHeight: 0.95,
    legRadius: 0.03,
    neck: { length: 0.52, radius: 0.14, tilt: 0.5 },
    head: { length: 0.32, radius: 0.088, droop: 0.3 },
    earLength: 0.11,
    tail: { length: 0.16, radius: 0.05, lift: 0.5 },
    pointColour: '#6a4c30',
    hasAntlers: true,
  },
  sheep: {
    bodyRadii: [0.3, 0.29, 0.52],
    bodyHeight: 0.6,
    legRadius: 0.03,
    neck: { length: 0.26, radius: 0.19, tilt: 1 },
    head: { length: 0.25, radius: 0.085, droop: 0.5 },
    earLength: 0.06,
    tail: { length: 0.2, radius: 0.05, lift: 0.2 },
    pointColour: '#26221f',
    hasDarkHead: true,
  },
  dog: {
    bodyRadii: [0.14, 0.17, 0.4],
    bodyHeight: 0.52,
    legRadius: 0.03,
    neck: { length: 0.22, radius: 0.11, tilt: 0.8 },
    head: { length: 0.25, radius: 0.092, droop: 0.2 },
    earLength: 0.06,
    tail: { length: 0.34, radius: 0.035, lift: 2 },
    pointColour: '#c9a36a',
  },
} satisfies Record<string, Species>;

function createNeckParts(
  { neck, head, earLength, pointColour, hasMane, hasAntlers, hasDarkHead }: Species,
  coat: string,
): Part[] {
  const headColour = hasDarkHead ? pointColour : coat;
  const poll: Triple = [0, neck.length * Math.cos(neck.tilt), -neck.length * Math.sin(neck.tilt)];
  const muzzle: Triple = [
    0,
    poll[1] - head.length * Math.sin(head.droop) * 0.85,
    poll[2] - head.length * Math.cos(head.droop) * 0.85,
  ];
  const muzzleRadius = head.radius * 0.58;
  const parts: Part[] = [
    [createTube([0, -0.05, 0.05], poll, neck.radius, head.radius).scale(0.75, 1, 1), coat],
    [createEllipsoid([head.radius * 0.9, head.radius * 1.1, head.radius * 1.15], poll), headColour],
    [createTube(poll, muzzle, head.radius * 0.95, muzzleRadius), headColour],
    [createEllipsoid([muzzleRadius, muzzleRadius, muzzleRadius], muzzle), '#2a221e'],
  ];
  if (hasMane)
    parts.push([
      createTube([0, 0.12, 0.16], [0, poll[1] + 0.09, poll[2] + 0.07], 0.07).scale(0.6, 1, 1),
      pointColour,
    ]);
  for (const side of SIDES) {
    const getCrownPoint = (x: number, y: number, z: number): Triple => [
      side * x,
      poll[1] + y,
      poll[2] + z,
    ];
    parts.push([
      createEllipsoid(
        [0.03, earLength, 0.03],
        getCrownPoint(head.radius * 0.75, head.radius, 0.04),
      ),
      headColour,
    ]);
    if (!hasAntlers) continue;
    const fork = getCrownPoint(0.14, 0.28, 0.1);
    const ends = [
      getCrownPoint(0.03, 0.05, 0),
      getCrownPoint(0.26, 0.52, 0.2),
      getCrownPoint(0.16, 0.46, -0.08),
    ];
    parts.push(...ends.map((end): Part => [createTube(fork, end, 0.018), '#cdbf9f']));
  }
  return parts;
}

export function createQuadruped(
  context: ModelContext,
  species: Species,
  coat: string,
): Model & { body: Group } {
  const { actor, plainMaterial, random } = context;
  const { bodyRadii, bodyHeight, legRadius, tail, pointColour } = species;
  const [halfWidth, halfDepth, halfLength] = bodyRadii;
  const root = new Group();
  const body = addJoint(root, [0, bodyHeight, 0]);
  addParts(body, plainMaterial, [
    [createEllipsoid(bodyRadii), coat],
    ...SIDES.map((end): Part => [
      createEllipsoid(
        [halfWidth * 0.95, halfDepth * 0.95, halfLength * 0.45],
        [0, 0.03, end * halfLength * 0.56],
      ),
      coat,
    ]),
  ]);
  const neck = addJoint(body, [0, halfDepth * 0.3, -halfLength * 0.7]);
  addParts(neck, plainMaterial, createNeckParts(species, coat));
  const tailJoint = addJoint(body, [0, halfDepth * 0.55, halfLength * 0.95]);
  addParts(tailJoint, plainMaterial, [
    [
      createLimb(tail.length, [tail.radius * 0.6, tail.radius, tail.radius * 0.5]),
      species.hasMane ? pointColour : coat,
    ],
  ]);

  const segmentLength = (bodyHeight - halfDepth * 0.2) / 2;
  const legs = SIDES.flatMap((side) =>
    SIDES.map((end) => {
      const upper = addJoint(body, [
        side * halfWidth * 0.55,
        -halfDepth * 0.2,
        end * halfLength * 0.66,
      ]);
      const lower = addJoint(upper, [0, -segmentLength, 0]);
      addParts(upper, plainMaterial, [
        [
          createLimb(segmentLength, [halfWidth * 0.46, legRadius * 2, legRadius * 1.15]),
          new Color(coat).multiplyScalar(0.93),
        ],
      ]);
      addParts(lower, plainMaterial, [
        [
          createLimb(segmentLength - legRadius * 0.7, [
            legRadius * 1.1,
            legRadius * 0.85,
            legRadius * 1.15,
          ]),
          pointColour,
        ],
      ]);
      // Diagonal pairs move together, as in a trot.
      return { upper, lower, phaseShift: side === end ? 0 : Math.PI };
    }),
  );
  const { width, length } = ACTOR_SIZES[actor.model];
  root.add(createGroundPatch('#000', width * 1.6, length * 1.2, 0.35));
  const startPhase = random.getFloat(0, 6);

  return {
    root,
    body,
    animate({ time, odometer, speed }) {
      const phase = (odometer / (0.5 + bodyHeight * 1.2)) * 2 * Math.PI + startPhase;
      const effort = MathUtils.smoothstep(speed, 0.03, 0.6) * (0.8 + 0.12 * Math.min(speed, 5));
      body.position.y = bodyHeight + 0.02 * effort * Math.cos(2 * phase);
      const grazing = actor.track.isStationary ? 0.9 : 0;
      neck.rotation.set(
        0.06 * effort * Math.sin(2 * phase) - grazing,
        -sampleEased(actor.headYaw, time),
        0,
      );
      tailJoint.rotation.set(-tail.lift, 0, 0.2 * Math.sin(time * 3 + startPhase));
      for (const { upper, lower, phaseShift } of legs) {
        upper.rotation.x = 0.4 * effort * Math.sin(phase + phaseShift);
        lower.rotation.x = -0.85 * effort * Math.max(0, Math.cos(phase + phaseShift));
      }
    },
  };
}
