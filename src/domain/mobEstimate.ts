import { bearingDeg, destination, distanceM, type LatLon } from './geodesy';
import { findDispute, type Dispute } from './mobConflict';
import {
  getErrorBoundM,
  getReachM,
  isJumpBetween,
  listGoodObservations,
  listTrustedObservations,
  reckonPosition,
  type Observation,
} from './mobObservation';
import { speedKn } from './units';

/** A fix farther than this from the press does not tell where the boat was. */
const MAX_RECENT_OFFSET_MS = 120_000;

/** Within this fraction of either end of a gap, dead reckoning beats the straight line across it. */
const NEAR_END_FRACTION = 0.2;

/** The first fixes after a gap have no course yet, so one up to this much later supplies it. */
const MAX_COURSE_DELAY_MS = 20_000;

export interface MobEstimate extends LatLon {
  /** Infinity if no observation bounds it. */
  errorM: number;
  /** The observation nearest to the press of those that gave the position. */
  source: Observation;
  /** Other fixes contradict those that gave the position. `errorM` allows for both. */
  isDisputed?: boolean;
}

export const isRecentObservation = ({ offsetMs }: Observation): boolean =>
  Math.abs(offsetMs) <= MAX_RECENT_OFFSET_MS;

const createEstimate = ({ lat, lon }: LatLon, source: Observation, errorM = Infinity) => ({
  lat,
  lon,
  errorM,
  source,
});

/** Lowers `errorM` to the tightest bound that any of `observations` gives. */
function tightenError(estimate: MobEstimate, observations: Observation[]): MobEstimate {
  const boundsM = observations.map((observation) => getErrorBoundM(estimate, observation));
  return { ...estimate, errorM: Math.min(estimate.errorM, ...boundsM) };
}

/** Raises `errorM` so that it also holds if the opposing side of any of `disputes` is right. */
function widenError(estimate: MobEstimate, disputes: Dispute[]): MobEstimate {
  if (disputes.length === 0) return estimate;
  const boundsM = disputes.map(({ opposing }) =>
    Math.min(...opposing.map((observation) => getErrorBoundM(estimate, observation))),
  );
  return { ...estimate, errorM: Math.max(estimate.errorM, ...boundsM), isDisputed: true };
}

function interpolatePosition(before: Observation, after: Observation): MobEstimate {
  const gapMs = after.offsetMs - before.offsetMs;
  const fraction = -before.offsetMs / gapMs;
  const chordM = distanceM(before, after);
  const getSquaredReach = (observation: Observation) => {
    const { sogKn } = observation;
    const leastKn = speedKn(chordM, gapMs);
    return (
      getReachM({ ...observation, sogKn: sogKn === null ? null : Math.max(sogKn, leastKn) }) ** 2
    );
  };
  // Stewart's theorem bounds the distance to any position that is within reach of both ends.
  const squaredError =
    (1 - fraction) * getSquaredReach(before) +
    fraction * getSquaredReach(after) -
    fraction * (1 - fraction) * chordM ** 2;
  return createEstimate(
    destination(before, bearingDeg(before, after), fraction * chordM),
    fraction <= 0.5 ? before : after,
    squaredError > 0 ? Math.sqrt(squaredError) : Infinity,
  );
}

/** Works back to the press from the first of `later` that has a velocity. */
function reckonBack(later: Observation[], first: Observation): LatLon | null {
  const candidates = later.filter(
    ({ offsetMs }) => offsetMs - first.offsetMs <= MAX_COURSE_DELAY_MS,
  );
  const withVelocity = candidates.find(reckonPosition);
  return withVelocity ? reckonPosition(withVelocity) : null;
}

/** `before` is the last trusted observation up to the press, and `later` are those after it. */
function estimateFromTrusted(
  before: Observation | undefined,
  later: Observation[],
): MobEstimate | null {
  const [after] = later;
  const nearest = before && (!after || -before.offsetMs <= after.offsetMs) ? before : after;
  if (!nearest) return null;

  const reckoned = nearest === before ? reckonPosition(before) : reckonBack(later, nearest);
  if (!before || !after || isJumpBetween(before, after)) {
    return createEstimate(reckoned ?? nearest, nearest);
  }
  const gapMs = after.offsetMs - before.offsetMs;
  const isNearEnd = Math.abs(nearest.offsetMs) <= NEAR_END_FRACTION * gapMs;
  return reckoned && isNearEnd
    ? createEstimate(reckoned, nearest)
    : interpolatePosition(before, after);
}

const findSmallestReach = (observations: Observation[]): Observation | undefined =>
  [...observations].sort((first, second) => getReachM(first) - getReachM(second))[0];

/** The best of the unconfirmed observations that no later good one has overruled. */
function findUnconfirmed(observations: Observation[], trusted: Observation[]) {
  const lastTrustedMs = trusted.at(-1)?.offsetMs ?? -Infinity;
  return findSmallestReach(
    observations.filter(
      ({ quality, offsetMs }) => quality === 'unconfirmed' && offsetMs > lastTrustedMs,
    ),
  );
}

/**
 * The best estimate of the boat's position at the press, or null with no observations. Good fixes
 * decide it. An unconfirmed fix stands in while none of those is recent, and a coarse fix only if it
 * rules that position out and has the smaller error.
 */
export function estimateMobPosition(observations: Observation[]): MobEstimate | null {
  const goodObservations = listGoodObservations(observations);
  const trusted = listTrustedObservations(goodObservations);
  const before = trusted.findLast(({ offsetMs }) => offsetMs <= 0);
  const later = trusted.filter(({ offsetMs }) => offsetMs > 0);
  const neighbors = [before, later[0]].filter((observation) => observation !== undefined);
  const disputes = neighbors.flatMap((neighbor) => findDispute(neighbor, goodObservations) ?? []);
  const refuted = disputes.find(({ isRefuted }) => isRefuted)?.disputed;
  if (refuted) return estimateMobPosition(observations.filter((other) => !refuted.includes(other)));

  const unconfirmed = findUnconfirmed(observations, trusted);
  const coarse = findSmallestReach(observations.filter(({ quality }) => quality === 'coarse'));

  const hasOnlyOldFixes = later.length === 0 && !(before && isRecentObservation(before));
  const candidate =
    unconfirmed && hasOnlyOldFixes
      ? createEstimate(unconfirmed, unconfirmed)
      : estimateFromTrusted(before, later);
  const estimate = candidate && widenError(tightenError(candidate, neighbors), disputes);
  if (!coarse) return estimate;

  const coarseErrorM = getReachM(coarse);
  if (estimate && distanceM(estimate, coarse) <= coarseErrorM) {
    return tightenError(estimate, [coarse]);
  }
  return estimate && estimate.errorM <= coarseErrorM
    ? estimate
    : createEstimate(coarse, coarse, coarseErrorM);
}
