import { Group } from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';
import { SIDES } from '../../script/route';
import { createGroundPatch } from '../glow';
import type { Triple } from '../scenery/sceneryBatch';
import { addAxle } from './axle';
import { createDriverParts } from './driver';
import {
  addParts,
  createBox,
  createTube,
  RUBBER,
  type Model,
  type ModelContext,
  type Part,
} from './parts';
import { addLamp, addVehicleLamps, AMBER, setLampState } from './vehicleLamps';

const CHASSIS = '#303234';

function createRoundedBox(size: Triple, centre: Triple) {
  const geometry = new RoundedBoxGeometry(...size, 2, 0.12).translate(...centre);
  // Merging requires every part to be indexed.
  return geometry.setIndex([...Array(geometry.getAttribute('position').count).keys()]);
}

export function createTractor(context: ModelContext): Model {
  const { actor, plainMaterial } = context;
  const root = new Group();
  addParts(root, plainMaterial, [
    [createRoundedBox([0.95, 0.8, 2], [0, 1.42, -0.95]), actor.colour],
    [createBox([0.97, 0.36, 0.9], [0, 1.36, -1.3]), RUBBER],
    [createBox([0.6, 0.55, 0.06], [0, 1.38, -1.95]), RUBBER],
    [createBox([0.7, 0.55, 4.1], [0, 0.82, -0.1]), CHASSIS],
    [createRoundedBox([1.4, 0.6, 1.5], [0, 1.35, 0.75]), actor.colour],
    [createRoundedBox([1.6, 0.24, 1.75], [0, 2.72, 0.72]), '#e6e6e0'],
    [createBox([0.5, 0.7, 0.12], [0, 1.85, 1.1]), RUBBER],
    [createTube([0.6, 1.5, -0.15], [0.6, 2.85, -0.15], 0.055), CHASSIS],
    ...SIDES.flatMap((side): Part[] => [
      [createRoundedBox([0.55, 0.24, 1.45], [side * 0.88, 1.8, 1.1]), actor.colour],
      ...[0.03, 1.45].map((z): Part => [
        createTube([side * 0.68, 1.6, z], [side * 0.7, 2.65, z], 0.045),
        RUBBER,
      ]),
    ]),
    ...createDriverParts(context, [0, 2.28, 0.9]),
  ]);
  const rollers = [
    addAxle(root, context, {
      z: 1.1,
      radius: 0.85,
      tyreWidth: 0.55,
      overallWidth: 2.3,
      rimColour: '#d9d2b8',
    }),
    addAxle(root, context, {
      z: -1.35,
      radius: 0.6,
      tyreWidth: 0.42,
      overallWidth: 2.1,
      rimColour: '#d9d2b8',
    }),
  ];
  root.add(createGroundPatch('#000', 3, 5.6, 0.6));
  const beacon = addLamp(root, AMBER, [0.6, 3, 0.9]);
  const updateLamps = addVehicleLamps(root, context, 1.4, 1.75);
  return {
    root,
    animate(state) {
      for (const rollAxle of rollers) rollAxle(state.odometer);
      setLampState(beacon, (state.time * 1.8) % 1 < 0.5, 0.5, state.range);
      updateLamps(state);
    },
  };
}
