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

/** A fix that the feed has put in order. */
export interface FeedFix extends Fix {
  /** When it was measured, on the monotonic clock: in the past for a late batch. */
  monoMs: number;
  /** It does not continue from the fix before, so nothing is drawn or logged between the two. */
  newBaseline: boolean;
}

/** A fix older than this is no longer shown as live. */
export const STALE_AFTER_MS = 5000;

/** The coarsest accuracy at which a fix is taken as it stands. */
export const GOOD_ACCURACY_M = 30;

/** Below this the boat is not under way and has no course. */
export const UNDER_WAY_KN = 0.5;

const measured = (value: number | null): number | null =>
  value !== null && Number.isFinite(value) && value >= 0 ? value : null;

/** The fix without impossible values, or null if it has no usable time and place. */
export function cleanFix({ timeMs, lat, lon, accM, sogKn, cogDeg }: Fix): Fix | null {
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  if (!onEarth || Number.isNaN(new Date(timeMs).getTime())) return null;
  const course = measured(cogDeg);
  return {
    timeMs,
    lat,
    lon,
    accM: measured(accM),
    sogKn: measured(sogKn),
    cogDeg: course && course % 360,
  };
}
