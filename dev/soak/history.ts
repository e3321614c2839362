import type { PhoneObservation } from './phoneDriver';
import { GPS_ERROR_M } from './receiver';
import type { WorldState } from './world';

export interface Observation {
  /** From the anchor to each fix that reached the boat's app in this second. */
  fixDistancesM: number[];
  hasNetworkGlitch: boolean;
  boat: PhoneObservation;
  watcher: PhoneObservation;
}

/**
 * After a restart, a clock change or a gap of over a minute, a phone whose clock is wrong needs
 * this many deliveries to tell live fixes from cached ones.
 */
const DELIVERIES_TO_VERIFY_CLOCK = 4;

export const isSiren = (sound: string | null): boolean => sound !== null && sound !== 'warning';

/** Returns a function that gives the sound, if any, that a phone has started in this second. */
function createSoundStartDetector() {
  let previousSound: string | null = null;
  return ({ sound, isKilled }: PhoneObservation): string | null => {
    // A siren that continues after a restart is one alarm.
    if (isKilled || sound === previousSound) return null;
    previousSound = sound;
    return sound;
  };
}

/** Records the last second in which each condition that the oracle uses was true. */
export function createHistory() {
  const lastTrueS = {
    fixDelivery: 0,
    sameClockFixDelivery: 0,
    verifiedFixDelivery: 0,
    noFixPossible: 0,
    longFixGap: -Infinity,
    within15M: 0,
    seenNearOrOutside: -Infinity,
    linkFault: -Infinity,
    networkGlitch: -Infinity,
    relayDown: -Infinity,
    boatAlive: 0,
    boatReachable: 0,
    boatAsleep: -Infinity,
    boatClockForward: -Infinity,
    boatSiren: -Infinity,
    boatWatchdogSilent: 0,
    dragAcknowledged: -Infinity,
    noFixAcknowledged: -Infinity,
    linkSiren: -Infinity,
    watcherAsleep: -Infinity,
    watcherClockForward: -Infinity,
    watcherSiren: -Infinity,
    watcherWatchdogSilent: 0,
  };
  const detectBoatSound = createSoundStartDetector();
  const detectWatcherSound = createSoundStartDetector();
  let isSeenNearOrOutside = false;
  let deliveriesOnSameClock = 0;
  let deliveriesWithoutGap = 0;
  let consecutiveOutsideCount = 0;
  let nowS = 0;

  const getAgeS = (condition: keyof typeof lastTrueS) => nowS - lastTrueS[condition];

  function recordCondition(condition: keyof typeof lastTrueS, isTrue: boolean): void {
    if (isTrue) lastTrueS[condition] = nowS;
  }

  function recordFixes(
    { distM, radiusM, faults }: WorldState,
    { fixDistancesM, boat }: Observation,
  ): void {
    const hasFixes = fixDistancesM.length > 0;
    if (boat.isKilled || boat.clockChangeMs !== 0) deliveriesOnSameClock = 0;
    if (getAgeS('fixDelivery') > 60) deliveriesWithoutGap = 0;
    if (hasFixes) {
      deliveriesWithoutGap += 1;
      deliveriesOnSameClock += 1;
      // Fixes from before or during deep sleep can show a drag that is already over.
      const outsideCount = fixDistancesM.filter((fixDistM) => fixDistM > radiusM).length;
      consecutiveOutsideCount += outsideCount;
      isSeenNearOrOutside = distM > radiusM - GPS_ERROR_M || consecutiveOutsideCount >= 3;
      if (outsideCount < fixDistancesM.length) consecutiveOutsideCount = 0;
    }
    // A restart finds the 60 s deadline up to 15 s early, and a batch may have been 5 s old.
    recordCondition('longFixGap', getAgeS('verifiedFixDelivery') >= 40);
    recordCondition('fixDelivery', hasFixes);
    const isOnSameClock = hasFixes && deliveriesOnSameClock >= DELIVERIES_TO_VERIFY_CLOCK;
    recordCondition('sameClockFixDelivery', isOnSameClock);
    recordCondition(
      'verifiedFixDelivery',
      isOnSameClock && deliveriesWithoutGap >= DELIVERIES_TO_VERIFY_CLOCK,
    );
    recordCondition('noFixPossible', boat.isKilled || boat.isAsleep || faults.has('gpsLoss'));
    recordCondition('within15M', distM < radiusM + 15);
    recordCondition('seenNearOrOutside', isSeenNearOrOutside);
  }

  function recordLink(
    { faults }: WorldState,
    { boat, watcher, hasNetworkGlitch }: Observation,
  ): void {
    const isBoatReachable = !boat.isKilled && !boat.isAsleep && !faults.has('noLink');
    recordCondition('boatReachable', isBoatReachable);
    recordCondition(
      'linkFault',
      !isBoatReachable || watcher.isKilled || watcher.isAsleep || faults.has('badLink'),
    );
    recordCondition('networkGlitch', hasNetworkGlitch);
    recordCondition('relayDown', faults.has('relayRestart'));
  }

  function recordPhones({ isBoatPhoneDead }: WorldState, { boat, watcher }: Observation): void {
    recordCondition('boatAlive', !isBoatPhoneDead);
    recordCondition('boatAsleep', boat.isAsleep);
    recordCondition('boatClockForward', boat.clockChangeMs > 0);
    recordCondition('boatSiren', isSiren(boat.sound));
    recordCondition('boatWatchdogSilent', !boat.isWatchdogSounding);
    recordCondition('dragAcknowledged', boat.acknowledgedSound === 'dragging');
    recordCondition('noFixAcknowledged', boat.acknowledgedSound === 'no-fix');
    recordCondition('linkSiren', watcher.sound === 'link-lost');
    recordCondition('watcherAsleep', watcher.isAsleep);
    recordCondition('watcherClockForward', watcher.clockChangeMs > 0);
    recordCondition('watcherSiren', isSiren(watcher.sound));
    recordCondition('watcherWatchdogSilent', !watcher.isWatchdogSounding);
  }

  /** Returns the sounds that started in this second. */
  function recordSecond(world: WorldState, observation: Observation) {
    nowS = world.second;
    recordFixes(world, observation);
    recordLink(world, observation);
    recordPhones(world, observation);
    // Once the boat has been back inside, an earlier acknowledgement no longer applies.
    const safeS = Math.min(
      getAgeS('seenNearOrOutside'),
      getAgeS('noFixPossible'),
      getAgeS('boatSiren'),
    );
    if (safeS >= 10) lastTrueS.dragAcknowledged = lastTrueS.noFixAcknowledged = -Infinity;

    return {
      boat: detectBoatSound(observation.boat),
      watcher: detectWatcherSound(observation.watcher),
    };
  }

  return { getAgeS, recordSecond };
}
