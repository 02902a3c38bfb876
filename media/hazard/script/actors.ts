import type { Keyframes } from './keyframes';
import type { Side } from './route';
import type { Track } from './tracks';

export interface ActorSize {
  length: number;
  width: number;
  height: number;
}

/** Bounding boxes in metres, centred on the actor's track. */
export const ACTOR_SIZES = {
  hatchback: { length: 4.1, width: 1.76, height: 1.48 },
  saloon: { length: 4.65, width: 1.8, height: 1.45 },
  suv: { length: 4.4, width: 1.85, height: 1.66 },
  van: { length: 5.5, width: 2.02, height: 2.48 },
  ambulance: { length: 5.5, width: 2.02, height: 2.48 },
  lorry: { length: 9.5, width: 2.5, height: 3.8 },
  bus: { length: 10.8, width: 2.5, height: 3 },
  tractor: { length: 4.4, width: 2.3, height: 2.9 },
  adult: { length: 0.45, width: 0.55, height: 1.76 },
  child: { length: 0.35, width: 0.4, height: 1.32 },
  cyclist: { length: 1.75, width: 0.6, height: 1.8 },
  motorcyclist: { length: 2.1, width: 0.8, height: 1.65 },
  horseRider: { length: 2.5, width: 0.9, height: 2.55 },
  dog: { length: 1.1, width: 0.35, height: 0.85 },
  sheep: { length: 1.3, width: 0.6, height: 0.95 },
  deer: { length: 1.8, width: 0.5, height: 1.8 },
  cone: { length: 0.4, width: 0.4, height: 0.75 },
  barrier: { length: 0.3, width: 2, height: 1 },
  ball: { length: 0.3, width: 0.3, height: 0.3 },
} satisfies Record<string, ActorSize>;

export type ActorModel = keyof typeof ACTOR_SIZES;

export type Accessory =
  'backpack' | 'shopping' | 'phone' | 'umbrella' | 'pushchair' | 'hardHat' | 'patrolSign';

export interface Indicator {
  side: Side | 'both';
  from: number;
  to: number;
}

export interface Actor {
  model: ActorModel;
  track: Track;
  /** Paint, jacket or fur colour. */
  colour: string;
  indicators?: Indicator[];
  /** Leaves the driver's seat empty. Implied by a stationary track. */
  isUnoccupied?: boolean;
  /** Driver's door angle in radians. */
  doorAngle?: Keyframes;
  accessory?: Accessory;
  /** Head yaw in radians; positive is to the actor's right. */
  headYaw?: Keyframes;
  /** Sideways angle of the right arm in radians: 1.5 is horizontal. */
  armAngle?: Keyframes;
  /** Forward tilt of a patrol sign in radians: 0 is upright and π is inverted. */
  signAngle?: Keyframes;
  /** 0 is standing and 1 is seated at car height. */
  crouch?: Keyframes;
}

/** The dimensions that a large accessory overrides. */
const ACCESSORY_SIZES: Partial<Record<Accessory, Partial<ActorSize>>> = {
  pushchair: { length: 2.8 },
  patrolSign: { height: 2.45 },
};

export function getActorSize({ model, accessory }: Actor): ActorSize {
  return { ...ACTOR_SIZES[model], ...(accessory && ACCESSORY_SIZES[accessory]) };
}

export const COLOURS = {
  silver: '#a9aeb3',
  black: '#1b1d21',
  navy: '#223f70',
  white: '#e2e3e1',
  red: '#b01a1e',
  grey: '#555a61',
  steel: '#5d7585',
  blue: '#2166b8',
  green: '#2f6b3c',
  yellow: '#e6b91e',
  orange: '#f2711c',
  pink: '#dd4f8b',
  tan: '#b9a47e',
  brown: '#6b4128',
  highVisibility: '#d9ee22',
};
