import type { ActorModel } from '../../script/actors';
import { createBall, createBarrier, createCone } from './objects';
import type { Model, ModelContext } from './parts';
import { createPedestrian } from './pedestrian';
import { createQuadruped, SPECIES } from './quadruped';
import { createCyclist, createHorseRider, createMotorcyclist } from './riders';
import { createTractor } from './tractor';
import { createVehicle } from './vehicle';
import { VEHICLE_SHAPES } from './vehicleShapes';

type ModelFactory = (context: ModelContext) => Model;

const getVehicleFactory =
  (name: keyof typeof VEHICLE_SHAPES): ModelFactory =>
  (context) =>
    createVehicle(context, VEHICLE_SHAPES[name]);

const getAnimalFactory =
  (name: keyof typeof SPECIES): ModelFactory =>
  (context) =>
    createQuadruped(context, SPECIES[name], context.actor.colour);

export const MODEL_FACTORIES: Record<ActorModel, ModelFactory> = {
  hatchback: getVehicleFactory('hatchback'),
  saloon: getVehicleFactory('saloon'),
  suv: getVehicleFactory('suv'),
  van: getVehicleFactory('van'),
  ambulance: getVehicleFactory('ambulance'),
  lorry: getVehicleFactory('lorry'),
  bus: getVehicleFactory('bus'),
  tractor: createTractor,
  adult: createPedestrian,
  child: createPedestrian,
  cyclist: createCyclist,
  motorcyclist: createMotorcyclist,
  horseRider: createHorseRider,
  dog: getAnimalFactory('dog'),
  sheep: getAnimalFactory('sheep'),
  deer: getAnimalFactory('deer'),
  cone: createCone,
  barrier: createBarrier,
  ball: createBall,
};
