import { MAX_SPEED_KN, UNDER_WAY_KN } from '../fix/fix';
import { distanceM } from '../geodesy';
import { speedKn } from '../units';
import type { TrackPoint } from './track';

/** A longer time without a usable fix is a gap, and begins a new segment. */
export const MAX_FIX_INTERVAL_MS = 60_000;

/** A gap this long is never bridged, and the user is asked whether the trip had ended. */
export const LONG_GAP_MS = 30 * 60_000;

/** Whether `at` precedes the long gap that followed `lastSeenAt`. A MOB mark can follow the last fix. */
export const isBeforeLongGap = (at: string, lastSeenAt: string): boolean =>
  Date.parse(at) - Date.parse(lastSeenAt) < LONG_GAP_MS;

/** Any boat may have averaged this, whatever her speed at the two ends of a gap. */
const ALWAYS_PLAUSIBLE_KN = 8;
const MAX_SPEED_RATIO = 1.75;

/** The highest plausible average over a gap, given the boat's speed at its two ends. */
export function getMaxPlausibleKn(fromKn?: number | null, toKn?: number | null): number {
  const endKn = Math.max(fromKn ?? 0, toKn ?? 0);
  return Math.min(MAX_SPEED_KN, Math.max(ALWAYS_PLAUSIBLE_KN, MAX_SPEED_RATIO * endKn));
}

/** Whether a boat under way could have sailed straight from `from` to `to` in `gapMs`. */
export function canBridgeGap(from: TrackPoint, to: TrackPoint, gapMs: number): boolean {
  if (gapMs <= 0 || gapMs >= LONG_GAP_MS) return false;
  const impliedKn = speedKn(distanceM(from, to), gapMs);
  return impliedKn >= UNDER_WAY_KN && impliedKn <= getMaxPlausibleKn(from.sogKn, to.sogKn);
}
