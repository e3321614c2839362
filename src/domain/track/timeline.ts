import { GOOD_ACCURACY_M, UNDER_WAY_KN, type FeedFix } from '../fix/fix';
import { distanceM } from '../geodesy';
import { MPS_PER_KN } from '../units';
import { MAX_FIX_INTERVAL_MS } from './gaps';

/** A good fix, placed on the recording's own time axis. */
export interface TrackFix extends FeedFix {
  /** Unaffected by steps of the phone's or the receiver's clock. */
  trackMs: number;
  /** Degrees true. */
  hdgDeg: number | null;
}

/** A smaller disagreement between two clocks is delivery latency. */
export const MIN_CLOCK_STEP_MS = 5000;

/** A forward step of both clocks looks like deep sleep, except that the boat has not moved on. */
function isForwardStep(from: FeedFix, to: FeedFix): boolean {
  const receiverMs = to.timeMs - from.timeMs;
  const monoMs = to.monoMs - from.monoMs;
  const sogKn = Math.min(from.sogKn ?? 0, to.sogKn ?? Infinity);
  if (receiverMs - monoMs < MIN_CLOCK_STEP_MS || sogKn < UNDER_WAY_KN) return false;
  const getRunM = (intervalMs: number) => (sogKn * MPS_PER_KN * intervalMs) / 1000;
  const maxLegM = Math.min(getRunM(monoMs) + GOOD_ACCURACY_M, getRunM(receiverMs) / 4);
  return monoMs >= 0 && distanceM(from, to) < maxLegM;
}

/** The true time between two fixes. `elapsedMs` is the phone's measure of it. */
function getIntervalMs(from: FeedFix, to: FeedFix, elapsedMs: number): number {
  const receiverMs = to.timeMs - from.timeMs;
  if (isForwardStep(from, to)) return to.monoMs - from.monoMs;
  const isReceiverStep =
    receiverMs <= 0 || receiverMs > Math.max(MAX_FIX_INTERVAL_MS, elapsedMs + MIN_CLOCK_STEP_MS);
  return isReceiverStep ? Math.max(0, elapsedMs) : receiverMs;
}

/** Measures a recording's time. Every `elapsedMs` is on a clock that counts deep sleep. */
export function createTimeline(startElapsedMs: number) {
  let lastFix: FeedFix | null = null;
  let lastElapsedMs = startElapsedMs;
  let trackMs = 0;

  return {
    /** Returns the `trackMs` of `fix`, which was measured at `elapsedMs`. */
    addFix(fix: FeedFix, elapsedMs: number): number {
      const intervalMs = elapsedMs - lastElapsedMs;
      trackMs += lastFix ? getIntervalMs(lastFix, fix, intervalMs) : intervalMs;
      lastFix = fix;
      lastElapsedMs = elapsedMs;
      return trackMs;
    },
    getTrackMs: (elapsedMs: number): number => trackMs + elapsedMs - lastElapsedMs,
  };
}
