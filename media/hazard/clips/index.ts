import type { Clip } from '../script/clip';
import { clip01 } from './clip01DistractedPedestrian';
import { clip02 } from './clip02ReversingCar';
import { clip03 } from './clip03HorseRider';
import { clip04 } from './clip04RunningPassenger';
import { clip05 } from './clip05OncomingLorry';
import { clip06 } from './clip06QueuingTraffic';
import { clip07 } from './clip07ChildChasingBall';
import { clip08 } from './clip08CarDoor';
import { clip09 } from './clip09CyclistPassingVan';
import { clip10 } from './clip10StraySheep';
import { clip11 } from './clip11EmergingCar';
import { clip12 } from './clip12ZebraCrossing';
import { clip13 } from './clip13Tractor';
import { clip14 } from './clip14TurningMotorcyclist';
import { clip15 } from './clip15RoadWorker';
import { clip16 } from './clip16LorryLeavingLayBy';
import { clip17 } from './clip17BusMovingOff';
import { clip18 } from './clip18LooseDog';
import { clip19 } from './clip19Deer';
import { clip20 } from './clip20Ambulance';
import { clip21 } from './clip21CyclistAndCrossingPatrol';

export const CLIPS: Clip[] = [
  clip01,
  clip02,
  clip03,
  clip04,
  clip05,
  clip06,
  clip07,
  clip08,
  clip09,
  clip10,
  clip11,
  clip12,
  clip13,
  clip14,
  clip15,
  clip16,
  clip17,
  clip18,
  clip19,
  clip20,
  clip21,
];

export function getClip(clipId: string): Clip {
  const clip = CLIPS.find(({ id }) => id === clipId);
  if (!clip)
    throw new Error(`Unknown clip id "${clipId}"; expected clip-01 to clip-${CLIPS.length}.`);
  return clip;
}

/** The clips with the given ids, or every clip when `clipIds` is empty. */
export function selectClips(clipIds: string[]): Clip[] {
  return clipIds.length > 0 ? clipIds.map(getClip) : CLIPS;
}
