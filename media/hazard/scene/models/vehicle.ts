import { BoxGeometry, Group, Mesh } from 'three';
import { ACTOR_SIZES } from '../../script/actors';
import { createRange, sampleEased } from '../../script/keyframes';
import { LEFT, RIGHT, SIDES } from '../../script/route';
import { createGroundPatch } from '../glow';
import { RENDER_ORDER } from '../materials';
import type { Triple } from '../scenery/sceneryBatch';
import { addAxle } from './axle';
import { createDriverParts } from './driver';
import {
  addJoint,
  addParts,
  createBox,
  createEllipsoid,
  createTube,
  RUBBER,
  type AnimationState,
  type Model,
  type ModelContext,
  type Part,
} from './parts';
import { createBodyGeometry, createLiningGeometry } from './vehicleBody';
import { addLamp, addVehicleLamps, setLampState } from './vehicleLamps';
import { getLiveryTexture } from './vehicleLivery';
import type { VehicleShape } from './vehicleShapes';

/** Beyond this many metres the body uses its coarse mesh. */
const DETAIL_RANGE = 60;
const DOOR_LENGTH = 1.15;

type Animator = (state: AnimationState) => void;

/** The lining, seats, driver and door mirrors. */
function createCabinParts(context: ModelContext, shape: VehicleShape): Part[] {
  const { actor } = context;
  const [headStation, headY] = shape.driverHead;
  const headZ = headStation - shape.length / 2;
  const seatX = shape.width * (shape.style === 'car' ? 0.2 : 0.25);
  const mirrorZ = (shape.sideGlass[0]?.[0] ?? 0) + 0.15 - shape.length / 2;
  const mirrorRadii: Triple = shape.style === 'car' ? [0.11, 0.065, 0.05] : [0.1, 0.2, 0.05];
  const mirrorY = shape.style === 'flatFronted' ? 2.2 : shape.beltHeight + 0.12;
  const hasDriver = !actor.track.isStationary && !actor.isUnoccupied;
  return [
    [createLiningGeometry(shape), '#3a3e44'],
    ...SIDES.flatMap((side): Part[] => [
      [createBox([0.22, 0.17, 0.09], [side * seatX, headY - 0.02, headZ + 0.2]), '#1e2023'],
      [createBox([0.44, 0.55, 0.12], [side * seatX, headY - 0.43, headZ + 0.2]), '#24262a'],
      [createEllipsoid(mirrorRadii, [side * (shape.width / 2 + 0.07), mirrorY, mirrorZ]), RUBBER],
    ]),
    ...(hasDriver ? createDriverParts(context, [seatX, headY, headZ]) : []),
  ];
}

function createLoadBodyParts(colour: string): Part[] {
  const { length, width, height } = ACTOR_SIZES.lorry;
  const [bodyLength, rearZ] = [length - 2.35, length / 2];
  const centreZ = rearZ - bodyLength / 2;
  return [
    [
      new BoxGeometry(width, height - 1.15, bodyLength).translate(0, (height + 1.15) / 2, centreZ),
      '#dcdedb',
    ],
    [createBox([width + 0.02, 0.55, bodyLength - 0.3], [0, 1.75, centreZ]), colour],
    [createBox([width + 0.03, 0.12, bodyLength + 0.02], [0, 1.15, centreZ]), '#55595d'],
    [createBox([1.7, 0.6, bodyLength], [0, 0.8, centreZ - 0.1]), RUBBER],
    [createBox([width - 0.1, 0.4, 2.6], [0, 0.65, -0.7]), '#6c7074'],
    [createBox([width - 0.1, 0.22, 0.08], [0, 0.85, rearZ]), '#2c2e30'],
    [createBox([0.52, 0.11, 0.1], [0, 0.85, rearZ]), '#e9c41c'],
    ...createRange(-1.2, 1.3, 0.6).map((x): Part => [
      createBox([0.04, height - 1.25, 0.04], [x, (height + 1.15) / 2, rearZ]),
      '#8b9094',
    ]),
    ...createRange(0, 8).map((index): Part => [
      createBox([0.28, 0.16, 0.06], [index * 0.28 - 0.98, 0.55, rearZ]),
      index % 2 ? '#e9c41c' : '#c8201e',
    ]),
  ];
}

/** The driver's door, drawn only while open, over a dark panel that stands for the opening. */
function addDriverDoor(
  parent: Group,
  { actor, plainMaterial }: ModelContext,
  shape: VehicleShape,
): Animator {
  const { beltHeight, height, width } = shape;
  const hinge = addJoint(parent, [
    width / 2,
    0,
    (shape.sideGlass[0]?.[0] ?? 0) - 0.08 - shape.length / 2,
  ]);
  const door = addJoint(hinge, [0, 0, 0]);
  const panelHeight = beltHeight - 0.3;
  const panelCentre: Triple = [0, 0.3 + panelHeight / 2, DOOR_LENGTH / 2];
  const frameCorners: Triple[] = [
    [0, beltHeight, 0.05],
    [-0.16, height - 0.12, 0.62],
    [-0.16, height - 0.1, DOOR_LENGTH],
    [0, beltHeight, DOOR_LENGTH],
  ];
  addParts(hinge, plainMaterial, [
    [createBox([0.02, panelHeight, DOOR_LENGTH], panelCentre), '#121315'],
  ]);
  addParts(door, plainMaterial, [
    [createBox([0.09, panelHeight, DOOR_LENGTH], panelCentre), actor.colour],
    [
      createBox([0.06, panelHeight * 0.4, DOOR_LENGTH * 0.7], panelCentre).translate(
        -0.04,
        0.05,
        0,
      ),
      '#4a4c50',
    ],
    ...frameCorners
      .slice(1)
      .map((corner, index): Part => [
        createTube(frameCorners[index] ?? corner, corner, 0.035),
        actor.colour,
      ]),
  ]);
  return ({ time }) => {
    door.rotation.y = sampleEased(actor.doorAngle, time);
    hinge.visible = door.rotation.y > 0.01;
  };
}

function addBlueLights(parent: Group, { plainMaterial }: ModelContext): Animator {
  addParts(parent, plainMaterial, [[createBox([1.4, 0.14, 0.3], [0, 2.42, -0.65]), '#2450c8']]);
  const lamps = SIDES.flatMap((side) => [
    { side, lamp: addLamp(parent, '#2a6cff', [side * 0.6, 2.48, -1]) },
    { side: -side, lamp: addLamp(parent, '#2a6cff', [side * 0.35, 0.95, -2.9]) },
  ]);
  return ({ time, range }) => {
    // Two cycles a second stays under the three-flash limit for photosensitive viewers.
    const litSide = (time * 2) % 1 < 0.5 ? LEFT : RIGHT;
    for (const { side, lamp } of lamps) setLampState(lamp, side === litSide, 0.8, range);
  };
}

export function createVehicle(context: ModelContext, shape: VehicleShape): Model {
  const { actor, materials, plainMaterial } = context;
  const { length, width } = ACTOR_SIZES[actor.model];
  const root = new Group();
  const cab = addJoint(root, [0, 0, (shape.length - length) / 2]);
  const [fineBody, coarseBody] = [
    createBodyGeometry(shape, [8, 8, 40]),
    createBodyGeometry(shape, [4, 4, 18]),
  ];
  const map = getLiveryTexture(shape, actor);
  const body = new Mesh(
    fineBody,
    materials.createSurface({ map, hasVertexColours: false, isGlossy: true, isBlended: true }),
  );
  body.renderOrder = RENDER_ORDER.vehicleBody;
  cab.add(body);
  // The lining is the cheaper shadow caster and has the body's outline.
  addParts(cab, plainMaterial, createCabinParts(context, shape));
  if (actor.model === 'lorry') addParts(root, plainMaterial, createLoadBodyParts(actor.colour));
  root.add(createGroundPatch('#000', width * 1.6, length * 1.42, 0.85));

  const animators = [addVehicleLamps(root, context, shape.headlampHeight, shape.tailLampHeight)];
  if (actor.doorAngle) animators.push(addDriverDoor(cab, context, shape));
  if (actor.model === 'ambulance') animators.push(addBlueLights(root, context));
  for (const station of shape.axles) {
    const radius = shape.wheelRadius;
    const rollAxle = addAxle(root, context, {
      z: station - length / 2,
      radius,
      tyreWidth: radius * 0.72,
      overallWidth: width + 0.02,
    });
    animators.push(({ odometer }) => rollAxle(odometer));
  }
  return {
    root,
    animate(state) {
      body.geometry = state.range > DETAIL_RANGE ? coarseBody : fineBody;
      for (const animator of animators) animator(state);
    },
  };
}
