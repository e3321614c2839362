import * as z from 'zod/mini';

import { toRad } from './angles';
import { getAccuracyM, MAX_SPEED_KN, UNDER_WAY_KN } from './fix/fix';
import { advancePosition } from './fix/velocity';
import { distanceM, type LatLon } from './geodesy';
import { MPS_PER_KN } from './units';

/** A stated accuracy holds 68% of fixes. This multiple of it holds 95%. */
const ACCURACY_FACTOR = 1.6;

/** The limits of what a yacht can do unobserved. One that was already faster may gain a quarter. */
const TOP_SPEED_MPS = 12 * MPS_PER_KN;
const TOP_SPEED_FACTOR = 1.25;
const MAX_ACCELERATION_MPS2 = 0.3;
const MAX_TURN_RAD_PER_S = toRad(20);

/** How far a speed and course lag behind the boat. */
const REPORTED_LAG_S = 0.5;
const DERIVED_LAG_S = 5;

/** Over a longer time, a course and speed say nothing about where the boat went. */
export const MAX_DEAD_RECKONING_MS = 900_000;

/** Fixes that jumped away from their neighbours are trusted once they have lasted this long. */
export const MIN_TRUSTED_RUN_MS = 30_000;
export const MIN_DROPOUT_MS = 10_000;

/** A fix as evidence of where the boat was at a MOB press. Its fields are those of `FeedFix`. */
export const observationSchema = z.object({
  /** When it was measured, counted from the press: negative before it. */
  offsetMs: z.number(),
  lat: z.number(),
  lon: z.number(),
  accM: z.nullable(z.number()),
  sogKn: z.nullable(z.number()),
  cogDeg: z.nullable(z.number()),
  reportedSogKn: z.nullable(z.number()),
  quality: z.enum(['good', 'unconfirmed', 'coarse']),
});

export type Observation = z.infer<typeof observationSchema>;

const getLagS = ({ reportedSogKn }: Observation) =>
  reportedSogKn ? REPORTED_LAG_S : DERIVED_LAG_S;

/** The greatest distance between `observation` and the boat at the press. */
export function getReachM(observation: Observation): number {
  const { sogKn, offsetMs } = observation;
  const durationS = Math.abs(offsetMs) / 1000;
  const lagGainMps = MAX_ACCELERATION_MPS2 * getLagS(observation);
  const startMps = sogKn === null ? TOP_SPEED_MPS : sogKn * MPS_PER_KN + lagGainMps;
  const topMps = Math.max(TOP_SPEED_MPS, startMps * TOP_SPEED_FACTOR);
  const rampS = Math.min(durationS, (topMps - startMps) / MAX_ACCELERATION_MPS2);
  const rampM = startMps * rampS + (MAX_ACCELERATION_MPS2 * rampS ** 2) / 2;
  return ACCURACY_FACTOR * getAccuracyM(observation) + rampM + topMps * (durationS - rampS);
}

/** The position at the press by dead reckoning, or null if the boat's velocity is unknown. */
export function reckonPosition(observation: Observation): LatLon | null {
  const { lat, lon, sogKn, cogDeg, offsetMs } = observation;
  if (sogKn === null || Math.abs(offsetMs) > MAX_DEAD_RECKONING_MS) return null;
  if (offsetMs === 0 || sogKn < UNDER_WAY_KN) return { lat, lon };
  return cogDeg === null ? null : advancePosition(observation, { sogKn, cogDeg }, -offsetMs);
}

/** The greatest distance between `reckonPosition(observation)` and the boat at the press. */
function getReckoningErrorM(observation: Observation): number {
  const durationS = Math.abs(observation.offsetMs) / 1000;
  const turnMps2 = (observation.sogKn ?? 0) * MPS_PER_KN * MAX_TURN_RAD_PER_S;
  const deviationM =
    (MAX_ACCELERATION_MPS2 + turnMps2) * durationS * (durationS / 2 + getLagS(observation));
  return ACCURACY_FACTOR * getAccuracyM(observation) + deviationM;
}

/** The greatest distance between `position` and the boat at the press that `observation` allows. */
export function getErrorBoundM(position: LatLon, observation: Observation): number {
  const reckoned = reckonPosition(observation);
  return Math.min(
    distanceM(position, observation) + getReachM(observation),
    reckoned ? distanceM(position, reckoned) + getReckoningErrorM(observation) : Infinity,
  );
}

/** Whether no boat could have sailed between the two. */
export function isJumpBetween(from: Observation, to: Observation): boolean {
  const maxDistanceM = (MAX_SPEED_KN * MPS_PER_KN * (to.offsetMs - from.offsetMs)) / 1000;
  return distanceM(from, to) > maxDistanceM + getAccuracyM(from) + getAccuracyM(to);
}

/** Whether a dropout lies between the two, in which this boat could not have sailed that far. */
function isHiddenJump(from: Observation, to: Observation): boolean {
  const intervalMs = to.offsetMs - from.offsetMs;
  const getEndReachM = (end: Observation) => getReachM({ ...end, offsetMs: intervalMs });
  return (
    intervalMs > MIN_DROPOUT_MS &&
    distanceM(from, to) > Math.min(getEndReachM(from), getEndReachM(to))
  );
}

/** Consecutive observations with no jump between them. */
interface Run {
  startMs: number;
  endMs: number;
  followsJump: boolean;
  observations: Observation[];
}

function splitIntoRuns(observations: Observation[], splitsAtDropouts: boolean): Run[] {
  const maxIntervalMs = splitsAtDropouts ? MIN_DROPOUT_MS : Infinity;
  const isJump = (from: Observation, to: Observation) =>
    isJumpBetween(from, to) || (splitsAtDropouts && isHiddenJump(from, to));
  const runs: Run[] = [];
  for (const observation of observations) {
    const { offsetMs } = observation;
    const run = runs.at(-1);
    const previous = run?.observations.at(-1);
    const followsJump = previous !== undefined && isJump(previous, observation);
    if (run && !followsJump && offsetMs - run.endMs <= maxIntervalMs) {
      run.observations.push(observation);
      run.endMs = offsetMs;
    } else {
      runs.push({ startMs: offsetMs, endMs: offsetMs, followsJump, observations: [observation] });
    }
  }
  return runs;
}

function isExcursionFrom(run: Run, neighbor: Run | undefined): boolean {
  if (!neighbor) return false;
  const laterRun = neighbor.startMs > run.startMs ? neighbor : run;
  if (!laterRun.followsJump) return false;
  const separationMs = Math.max(run.startMs - neighbor.endMs, neighbor.startMs - run.endMs);
  const requiredMs = Math.min(MIN_TRUSTED_RUN_MS, neighbor.endMs - neighbor.startMs);
  return separationMs < MIN_TRUSTED_RUN_MS && run.endMs - run.startMs < requiredMs;
}

/** A velocity that was derived from positions just after a jump describes the jump. */
const clearJumpVelocities = ({ followsJump, startMs, observations }: Run): Observation[] =>
  observations.map((observation) => {
    const isAffected =
      followsJump &&
      !observation.reportedSogKn &&
      observation.offsetMs - startMs < DERIVED_LAG_S * 1000;
    return isAffected ? { ...observation, sogKn: null, cogDeg: null } : observation;
  });

const dropExcursions = (runs: Run[]): Observation[] =>
  runs.flatMap((run, index) =>
    isExcursionFrom(run, runs[index - 1]) || isExcursionFrom(run, runs[index + 1])
      ? []
      : clearJumpVelocities(run),
  );

/** In time order. */
export const listGoodObservations = (observations: Observation[]): Observation[] =>
  observations
    .filter(({ quality }) => quality === 'good')
    .sort((first, second) => first.offsetMs - second.offsetMs);

/** `goodObservations` without the short runs that jumped away from a longer one. */
export function listTrustedObservations(goodObservations: Observation[]): Observation[] {
  const remaining = dropExcursions(splitIntoRuns(goodObservations, false));
  // The second pass finds an excursion whose jump out or back is hidden by a dropout.
  return dropExcursions(splitIntoRuns(remaining, true));
}
