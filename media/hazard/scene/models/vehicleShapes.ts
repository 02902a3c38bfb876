import { ACTOR_SIZES, type ActorSize } from '../../script/actors';
import type { Point } from '../textures/painter';

/** Points and positions are in metres, as [distance from the front, height]. */
export interface VehicleShape extends ActorSize {
  style: 'car' | 'van' | 'flatFronted';
  /** Height of the bottom of the side windows. */
  beltHeight: number;
  wheelRadius: number;
  axles: number[];
  roofProfile: Point[];
  sideGlass: Point[];
  pillars: number[];
  /** Glass on the upper surface, as ranges of distance from the front. */
  topGlass: Point[];
  /** The centre of the driver's head. */
  driverHead: Point;
  headlampHeight: number;
  tailLampHeight: number;
}

const VAN: VehicleShape = {
  ...ACTOR_SIZES.van,
  style: 'van',
  beltHeight: 1.3,
  wheelRadius: 0.35,
  axles: [0.98, 4.3],
  roofProfile: [
    [0, 0.95],
    [0.3, 1.12],
    [0.85, 1.3],
    [1.65, 2.08],
    [2.2, 2.42],
    [2.8, 2.48],
    [5.5, 2.48],
  ],
  sideGlass: [
    [1.12, 1.28],
    [1.72, 1.92],
    [2.25, 1.95],
    [2.25, 1.36],
  ],
  pillars: [2.38, 3.7],
  topGlass: [[0.9, 1.6]],
  driverHead: [1.95, 1.76],
  headlampHeight: 0.84,
  tailLampHeight: 1.1,
};

export const VEHICLE_SHAPES = {
  hatchback: {
    ...ACTOR_SIZES.hatchback,
    style: 'car',
    beltHeight: 0.93,
    wheelRadius: 0.31,
    axles: [0.82, 3.38],
    roofProfile: [
      [0, 0.72],
      [0.35, 0.83],
      [1.05, 0.98],
      [1.85, 1.43],
      [2.5, 1.48],
      [3.5, 1.41],
      [3.98, 1.02],
      [4.1, 0.95],
    ],
    sideGlass: [
      [1.3, 0.97],
      [1.95, 1.35],
      [2.6, 1.39],
      [3.3, 1.33],
      [3.58, 1.06],
    ],
    pillars: [2.42, 3.22],
    topGlass: [
      [1.1, 1.84],
      [3.54, 3.94],
    ],
    driverHead: [2.12, 1.2],
    headlampHeight: 0.61,
    tailLampHeight: 0.8,
  },
  saloon: {
    ...ACTOR_SIZES.saloon,
    style: 'car',
    beltHeight: 0.92,
    wheelRadius: 0.32,
    axles: [0.85, 3.65],
    roofProfile: [
      [0, 0.7],
      [0.4, 0.83],
      [1.3, 0.98],
      [2.05, 1.4],
      [2.7, 1.45],
      [3.35, 1.39],
      [4.05, 1.07],
      [4.65, 1],
    ],
    sideGlass: [
      [1.55, 0.96],
      [2.15, 1.32],
      [2.7, 1.36],
      [3.3, 1.3],
      [3.75, 1.02],
    ],
    pillars: [2.62, 3.42],
    topGlass: [
      [1.35, 2.04],
      [3.4, 4],
    ],
    driverHead: [2.32, 1.18],
    headlampHeight: 0.59,
    tailLampHeight: 0.84,
  },
  suv: {
    ...ACTOR_SIZES.suv,
    style: 'car',
    beltHeight: 1.08,
    wheelRadius: 0.36,
    axles: [0.88, 3.55],
    roofProfile: [
      [0, 0.88],
      [0.35, 1],
      [1.15, 1.12],
      [1.85, 1.6],
      [2.6, 1.66],
      [3.9, 1.6],
      [4.3, 1.17],
      [4.4, 1.1],
    ],
    sideGlass: [
      [1.4, 1.12],
      [1.95, 1.51],
      [2.6, 1.56],
      [3.7, 1.5],
      [3.92, 1.22],
    ],
    pillars: [2.5, 3.35],
    topGlass: [
      [1.2, 1.84],
      [3.94, 4.27],
    ],
    driverHead: [2.18, 1.36],
    headlampHeight: 0.77,
    tailLampHeight: 0.94,
  },
  van: VAN,
  ambulance: VAN,
  bus: {
    ...ACTOR_SIZES.bus,
    style: 'flatFronted',
    beltHeight: 1.3,
    wheelRadius: 0.46,
    axles: [2.3, 7.9],
    roofProfile: [
      [0, 2.85],
      [0.5, 3],
      [10.8, 3],
    ],
    sideGlass: [
      [0.3, 1.2],
      [0.3, 2.5],
      [10.2, 2.5],
      [10.2, 1.35],
    ],
    pillars: [1.6, 3, 4.4, 5.8, 7.2, 8.6],
    topGlass: [],
    driverHead: [0.95, 1.95],
    headlampHeight: 0.72,
    tailLampHeight: 1.15,
  },
  // The cab only: the load body is a separate mesh.
  lorry: {
    ...ACTOR_SIZES.lorry,
    length: 2.2,
    height: 3.3,
    style: 'flatFronted',
    beltHeight: 1.85,
    wheelRadius: 0.5,
    axles: [1.3, 6.6, 7.8],
    roofProfile: [
      [0, 2.85],
      [0.6, 3.15],
      [2.2, 3.3],
    ],
    sideGlass: [
      [0.25, 1.75],
      [0.3, 2.55],
      [1.35, 2.55],
      [1.35, 1.9],
    ],
    pillars: [1.5],
    topGlass: [],
    driverHead: [0.9, 2.25],
    headlampHeight: 0.75,
    tailLampHeight: 0.85,
  },
} satisfies Record<string, VehicleShape>;
