import { getAccuracyM, STALE_AFTER_MS, UNDER_WAY_KN } from '../fix/fix';
import { distanceM } from '../geodesy';
import {
  findMovingWindow,
  getLegKn,
  MAX_WINDOW_MS,
  PART_COUNT,
  type MovingWindow,
} from './movingWindow';
import { getMaxSurgeKn, getMedian, SPIKE_WINDOW_SIZE } from './speeds';
import type { TrackFix } from './timeline';

/** A full turn leaves no displacement for most of a window, and must not read as a stop. */
const UNDER_WAY_TIMEOUT_MS = 15_000;

/** The time over which positions give a fix's speed. */
const LOCAL_SPEED_MS = 4000;

/** Within a slow window, noise alone puts single fixes under `UNDER_WAY_KN`. */
const MIN_MOVING_SPEED_RATIO = 1 / 3;

/** A speed derived from a few positions is noisy, so it is held to this multiple of the window's. */
const MAX_DERIVED_RATIO = 1.1;

/** Multipath can fill one window, so without a reported speed a departure must match for this long. */
const DEPARTURE = { durationMs: 8000, matchCount: 4 };
const MAX_MISSED_FIXES = 2;

export interface MovingFix {
  fix: TrackFix;
  /** The time under way since the previous fix. */
  movingMs: number;
  /** Free of spikes. */
  speedKn: number;
}

/** Tells moving from stationary along one segment's fixes. */
export function createStationaryDetector() {
  const history: TrackFix[] = [];
  let lastMovingMs = -Infinity;
  let departure: {
    startMs: number;
    firstMatchMs: number;
    matchCount: number;
    lastFix: TrackFix;
  } | null = null;

  const isUnderWay = (fix?: TrackFix) =>
    fix !== undefined && fix.trackMs - lastMovingMs <= UNDER_WAY_TIMEOUT_MS;

  /** A boat that stops during a dropout leaves no fixes to form a window. */
  function matchDropout(fix: TrackFix): MovingWindow | null {
    const previous = history.at(-2);
    if (!previous || fix.trackMs - previous.trackMs <= STALE_AFTER_MS) return null;
    const speedKn = getLegKn(previous, fix);
    const isMoving =
      isUnderWay(previous) &&
      speedKn >= UNDER_WAY_KN &&
      distanceM(previous, fix) >= getAccuracyM(previous) + getAccuracyM(fix);
    return isMoving ? { startMs: lastMovingMs, speedKn } : null;
  }

  function findConfirmedWindow(fix: TrackFix): MovingWindow | null {
    const wasUnderWay = isUnderWay(history.at(-2));
    const window = findMovingWindow(history, fix, wasUnderWay);
    if (!window?.isPositionOnly || wasUnderWay) return window;
    if (!departure || !history.slice(-2 - MAX_MISSED_FIXES).includes(departure.lastFix)) {
      departure = {
        startMs: window.startMs,
        firstMatchMs: fix.trackMs,
        matchCount: 0,
        lastFix: fix,
      };
    }
    departure.lastFix = fix;
    departure.matchCount += 1;
    const isConfirmed =
      departure.matchCount >= DEPARTURE.matchCount &&
      fix.trackMs - departure.firstMatchMs >= DEPARTURE.durationMs;
    return isConfirmed ? { ...window, startMs: departure.startMs } : null;
  }

  function measureFix(fix: TrackFix, index: number, window: MovingWindow): MovingFix {
    const previous = history[index - 1] ?? fix;
    const earlier = history.findLast(({ trackMs }) => fix.trackMs - trackMs >= LOCAL_SPEED_MS);
    const positionKn = getLegKn(earlier ?? previous, fix);
    const intervalMs = fix.trackMs - previous.trackMs;
    const intervalKn = intervalMs > STALE_AFTER_MS ? positionKn : fix.reportedSogKn || positionKn;
    const isMoving = intervalKn >= Math.min(UNDER_WAY_KN, MIN_MOVING_SPEED_RATIO * window.speedKn);

    const recentFixes = history.slice(Math.max(0, index + 1 - SPIKE_WINDOW_SIZE), index + 1);
    const medianKn = index > 0 ? getMedian(recentFixes.map(({ sogKn }) => sogKn ?? 0)) : 0;
    const derivedKn = Math.min(fix.sogKn || window.speedKn, MAX_DERIVED_RATIO * window.speedKn);
    const sogKn = fix.reportedSogKn || derivedKn;
    const speedKn = sogKn > getMaxSurgeKn(Math.max(medianKn, positionKn)) ? medianKn : sogKn;
    return { fix, movingMs: isMoving ? intervalMs : 0, speedKn };
  }

  return {
    /** Returns the fixes newly found to be moving, oldest first, and the speed made good over them. */
    addFix(fix: TrackFix): { movingFixes: MovingFix[]; speedKn: number } | null {
      history.push(fix);
      const isExpired = (other?: TrackFix) => other && fix.trackMs - other.trackMs > MAX_WINDOW_MS;
      while (history.length > PART_COUNT + 1 && isExpired(history[1])) history.shift();

      const window = findConfirmedWindow(fix) ?? matchDropout(fix);
      if (!window) return null;
      const startIndex =
        history.findLastIndex(
          ({ trackMs }) => trackMs <= lastMovingMs || trackMs < window.startMs,
        ) + 1;
      lastMovingMs = fix.trackMs;
      const movingFixes = history
        .slice(startIndex)
        .map((other, offset) => measureFix(other, startIndex + offset, window));
      return { movingFixes, speedKn: window.speedKn };
    },

    isUnderWay: () => isUnderWay(history.at(-1)),
  };
}
