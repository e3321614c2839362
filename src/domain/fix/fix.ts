import type { LatLon } from '../geodesy';

/** One position from the receiver. What it does not know is null. */
export interface Fix extends LatLon {
  /** The receiver's timestamp, in ms since 1970. */
  timeMs: number;
  accM: number | null;
  sogKn: number | null;
  /** Degrees true. */
  cogDeg: number | null;
}

/**
 * - `good`: within `GOOD_ACCURACY_M` (or of unstated accuracy), and corroborated by other fixes.
 * - `unconfirmed`: claims that accuracy, but is the first of a run or disagrees with dead reckoning
 *   from the last good fix. Show it, but record nothing from it: if the next fixes corroborate it,
 *   `feed.onGoodFix` emits it again as `good`.
 * - `coarse`: worse than `GOOD_ACCURACY_M`, as from a cell tower. Its `timeMs` may come from another
 *   clock than the receiver's, so compare it with other fixes by `monoMs` only.
 */
type FixQuality = 'good' | 'unconfirmed' | 'coarse';

/** A fix that the feed has ordered and classified. */
export interface FeedFix extends Fix {
  /** When it was measured, on the monotonic clock: in the past for a late batch. */
  monoMs: number;
  /**
   * The position jumped at over 50 kn or the receiver's clock went back, so nothing is drawn or
   * logged between the previous fix and this one. A gap alone does not set it.
   */
  newBaseline: boolean;
  quality: FixQuality;
  /**
   * The speed to show. Where the receiver reports none or zero it is derived from positions, and is
   * 0 until those are farther apart than their accuracy. Null for a coarse fix.
   */
  sogKn: number | null;
  /** Degrees true. Null until movement is sustained, and for a coarse fix. */
  cogDeg: number | null;
  /** The receiver's own speed. Android reports zero as null, and some receivers report 0 under way. */
  reportedSogKn: number | null;
}

/** A fix older than this is no longer shown as live. */
export const STALE_AFTER_MS = 5000;

/** The coarsest accuracy at which a fix is taken as it stands. */
export const GOOD_ACCURACY_M = 30;

/** Below this the boat is not under way and has no course. */
export const UNDER_WAY_KN = 0.5;

/** A faster change of position is a jump, and a higher reported speed is invalid. */
export const MAX_SPEED_KN = 50;

/** Assumed for a receiver that states no accuracy. */
const DEFAULT_ACCURACY_M = 8;

export const getAccuracyM = ({ accM }: Pick<Fix, 'accM'>): number => accM ?? DEFAULT_ACCURACY_M;

export const isCoarseFix = (fix: Pick<Fix, 'accM'>): boolean => getAccuracyM(fix) > GOOD_ACCURACY_M;

const cleanMeasurement = (value: number | null): number | null =>
  value !== null && Number.isFinite(value) && value >= 0 ? value : null;

/** The fix without impossible values, or null if it has no usable time and position. */
export function cleanFix({ timeMs, lat, lon, accM, sogKn, cogDeg }: Fix): Fix | null {
  const isValidPosition = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  if (!isValidPosition || Number.isNaN(new Date(timeMs).getTime())) return null;
  const validCogDeg = cleanMeasurement(cogDeg);
  const validSogKn = cleanMeasurement(sogKn);
  return {
    timeMs,
    lat,
    lon,
    accM: cleanMeasurement(accM),
    sogKn: validSogKn !== null && validSogKn <= MAX_SPEED_KN ? validSogKn : null,
    cogDeg: validCogDeg && validCogDeg % 360,
  };
}
