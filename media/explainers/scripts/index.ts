import type { VideoScript } from '../engine/script';
import { accessibility } from './accessibility';
import { assimilatedDrivingAndBreaks } from './assimilatedDrivingAndBreaks';
import { assimilatedRest } from './assimilatedRest';
import { blindSpotsAndParking } from './blindSpotsAndParking';
import { brakingSystems } from './brakingSystems';
import { breakdownsFireAndEvacuation } from './breakdownsFireAndEvacuation';
import { clandestineEntrants } from './clandestineEntrants';
import { domesticHours } from './domesticHours';
import { drivingAbroad } from './drivingAbroad';
import { firstAid } from './firstAid';
import { howTheTestsWork } from './howTheTestsWork';
import { lowBridges } from './lowBridges';
import { medicalsAndEyesight } from './medicalsAndEyesight';
import { operatorLicensing } from './operatorLicensing';
import { passengerSafetyAndComfort } from './passengerSafetyAndComfort';
import { tachographs } from './tachographs';
import { walkaroundChecks } from './walkaroundChecks';
import { whichHoursRulesApply } from './whichHoursRulesApply';
import { workingTime } from './workingTime';

/** In study order. */
export const SCRIPTS: VideoScript[] = [
  howTheTestsWork,
  medicalsAndEyesight,
  operatorLicensing,
  lowBridges,
  walkaroundChecks,
  brakingSystems,
  whichHoursRulesApply,
  assimilatedDrivingAndBreaks,
  assimilatedRest,
  domesticHours,
  workingTime,
  tachographs,
  passengerSafetyAndComfort,
  accessibility,
  blindSpotsAndParking,
  breakdownsFireAndEvacuation,
  firstAid,
  drivingAbroad,
  clandestineEntrants,
];

/** Returns the scripts for `topicIds`, or every script if the list is empty. */
export function selectScripts(topicIds: string[]): VideoScript[] {
  if (topicIds.length === 0) return SCRIPTS;
  return topicIds.map((topicId) => {
    const script = SCRIPTS.find((candidate) => candidate.topicId === topicId);
    if (!script) throw new Error(`No explainer script has topicId "${topicId}".`);
    return script;
  });
}
