import { toDeg, toRad, wrap360 } from '../../src/domain/angles';
import type { Fix } from '../../src/domain/fix/fix';
import { destination, type LatLon } from '../../src/domain/geodesy';
import { createRandom, scatter } from './noise';
import type { World } from './world';

/** How long the error in a position takes to forget itself. */
const WANDER_S = 90;
const KEPT = Math.exp(-1 / WANDER_S);

/** Standard deviations north and east, and the accuracy that the receiver claims. */
const ERRORS = {
  perfect: { wanderM: 0, jitterM: 0, speedKn: 0, accM: 3 },
  good: { wanderM: 1.6, jitterM: 0.15, speedKn: 0.06, accM: 4 },
  poor: { wanderM: 25, jitterM: 2, speedKn: 0.5, accM: 60 },
};

/** Below this a receiver reports no course. */
const COURSE_FROM_KN = 0.3;

export interface GroundTrack extends LatLon {
  sogKn: number;
  cogDeg: number;
}

/**
 * Returns a function, to be called once a second, that gives the fix for a true position. Its error
 * is a first-order Gauss-Markov process, so it wanders as a real one does instead of averaging out.
 */
export function createReceiver(seed: number) {
  const random = createRandom(seed);
  const noise = (deviation: number) => deviation * scatter(random);
  const wander = (error: number) => KEPT * error + noise(Math.sqrt(1 - KEPT ** 2));
  let north = noise(1);
  let east = noise(1);

  return (truth: GroundTrack, quality: World['receiver'], timeMs: number): Fix | null => {
    north = wander(north);
    east = wander(east);
    if (quality === 'lost') return null;
    const { wanderM, jitterM, speedKn, accM } = ERRORS[quality];
    const northKn = truth.sogKn * Math.cos(toRad(truth.cogDeg)) + noise(speedKn);
    const eastKn = truth.sogKn * Math.sin(toRad(truth.cogDeg)) + noise(speedKn);
    const sogKn = Math.hypot(northKn, eastKn);
    const offNorth = destination(truth, 0, north * wanderM + noise(jitterM));
    return {
      timeMs,
      ...destination(offNorth, 90, east * wanderM + noise(jitterM)),
      accM: accM + 0.3 * wanderM * Math.hypot(north, east),
      sogKn,
      cogDeg: sogKn < COURSE_FROM_KN ? null : wrap360(toDeg(Math.atan2(eastKn, northKn))),
    };
  };
}

/** A logged fix has its own error, so a fault only withholds it or lowers its claimed accuracy. */
export function degradeFix(fix: Fix, quality: World['receiver']): Fix | null {
  if (quality === 'lost') return null;
  return quality === 'poor' ? { ...fix, accM: ERRORS.poor.accM } : fix;
}
