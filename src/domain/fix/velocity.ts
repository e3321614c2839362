import { toDeg, wrap360 } from '../angles';
import {
  bearingDeg,
  destination,
  distanceM,
  EARTH_RADIUS_M,
  projectToTangentPlane,
  type LatLon,
} from '../geodesy';
import { MPS_PER_KN, speedKn } from '../units';
import { getAccuracyM, MAX_SPEED_KN, type Fix } from './fix';

export interface Velocity {
  sogKn: number;
  /** Degrees true. */
  cogDeg: number;
}

/** Each window is twice the previous one. A slower boat or a worse accuracy needs a longer one. */
const WINDOWS_MS = [4000, 8000, 16_000, 32_000, 64_000, 128_000];

export const MAX_WINDOW_MS = Math.max(...WINDOWS_MS);

/** Dead reckoning. A negative `durationMs` gives an earlier position. */
export const advancePosition = (from: LatLon, velocity: Velocity, durationMs: number): LatLon =>
  destination(from, velocity.cogDeg, (velocity.sogKn * MPS_PER_KN * durationMs) / 1000);

/** `to` must be later than `from`. */
export const getLegVelocity = (from: Fix, to: Fix): Velocity => ({
  sogKn: speedKn(distanceM(from, to), to.timeMs - from.timeMs),
  cogDeg: bearingDeg(from, to),
});

/** The least-squares velocity through `fixes`, which are at least two and lie near `origin`. */
function fitVelocity(fixes: readonly Fix[], origin: Fix): Velocity {
  const getOffsetS = (fix: Fix) => (fix.timeMs - origin.timeMs) / 1000;
  const meanOffsetS = fixes.reduce((sum, fix) => sum + getOffsetS(fix), 0) / fixes.length;
  let eastSum = 0;
  let northSum = 0;
  let squareSum = 0;
  for (const fix of fixes) {
    const centeredS = getOffsetS(fix) - meanOffsetS;
    const { east, north } = projectToTangentPlane(origin, fix);
    eastSum += centeredS * east * EARTH_RADIUS_M;
    northSum += centeredS * north * EARTH_RADIUS_M;
    squareSum += centeredS ** 2;
  }
  return {
    sogKn: Math.min(MAX_SPEED_KN, Math.hypot(eastSum, northSum) / squareSum / MPS_PER_KN),
    cogDeg: wrap360(toDeg(Math.atan2(eastSum, northSum))),
  };
}

/** The shortest tail of `history` that reaches back to `startMs`, or else all of it. */
function sliceWindow(history: readonly Fix[], startMs: number): readonly Fix[] {
  const startIndex = history.findLastIndex(({ timeMs }) => timeMs <= startMs);
  return history.slice(Math.max(0, startIndex));
}

/**
 * The velocity at the end of `history`, over the shortest window whose positions are farther apart
 * than their accuracy. Null if there is no such window, or if the boat has stopped within it.
 */
export function deriveVelocity(history: readonly Fix[]): Velocity | null {
  const newest = history.at(-1);
  if (!newest) return null;

  for (const windowMs of WINDOWS_MS) {
    const fixes = sliceWindow(history, newest.timeMs - windowMs);
    const [oldest = newest] = fixes;
    const noiseM = getAccuracyM(oldest) + getAccuracyM(newest);
    if (distanceM(oldest, newest) <= noiseM) continue;
    const velocity = fitVelocity(fixes, newest);
    if (velocity.sogKn <= speedKn(noiseM, newest.timeMs - oldest.timeMs)) continue;

    const secondHalf = fitVelocity(sliceWindow(fixes, newest.timeMs - windowMs / 2), newest);
    return secondHalf.sogKn >= velocity.sogKn / 2 ? velocity : null;
  }
  return null;
}
