import { GOOD_ACCURACY_M, STALE_AFTER_MS } from '../fix/fix';
import { distanceM, type LatLon } from '../geodesy';
import type { Settings } from '../settings';
import { MPS_PER_KN } from '../units';
import { canBridgeGap, LONG_GAP_MS, MAX_FIX_INTERVAL_MS } from './gaps';
import { createJumpQuarantine, type ReleasedFixes } from './jumpQuarantine';
import { isClearlyUnderWay } from './movingWindow';
import type { Entry, Metadata, SegmentCause } from './pointsFile';
import { createStationaryDetector, type MovingFix } from './stationaryDetector';
import { createSwingDetector, SWING_DIAMETER_M } from './swingDetector';
import type { TrackFix } from './timeline';
import { roundValue, toTrackPoint, type TrackPoint } from './track';

/** A receiver's seconds are not exact: 4.99 s counts as an interval of 5. */
const INTERVAL_TOLERANCE_MS = 100;

/** Closer points of a poorer accuracy would add their zigzag to the distance. */
const POOR_ACCURACY = { fromM: 10, minMoveM: 15 };

/** Faster than a boat sheers on her anchor. */
const MAX_SWING_KN = 2.4;

/** How often a stationary position is saved, so that a restart knows when recording ceased. */
const HELD_INTERVAL_MS = 120_000;

/** How long a boat that shows no moving window must be outside her swinging circle to be adrift. */
const MIN_DRIFT_MS = 30_000;

export interface FilterOptions extends Pick<Settings, 'trackIntervalS' | 'minMoveM'> {
  /** A recovery is slow and confined, and must not be taken for swinging at anchor. */
  isMobActive?: boolean;
}

/** Where a segment ended. */
export interface SegmentEnd {
  lastPoint: LatLon;
  /** The newest usable fix, which may be later than `lastPoint`. */
  lastSeen: TrackPoint;
  isUnderWay: boolean;
}

/** Turns good fixes into the lines of a points file. `resumeFrom` continues an existing file. */
export function createTrackFilter(resumeFrom: SegmentEnd | null = null) {
  const quarantine = createJumpQuarantine();
  const isSwinging = createSwingDetector();
  const output: Entry[] = [];
  let detector = createStationaryDetector();
  let pointCount = 0;
  let lastFix: TrackFix | null = null;
  let lastPoint = resumeFrom?.lastPoint ?? null;
  /** From the newest point, or from `deferredStart`, to the newest moving fix. */
  let leg: { from: TrackFix; movingMs: number; maxKn: number } | null = null;
  /** The start of a segment that began at rest. It is written once the boat moves. */
  let deferredStart: { metadata: Metadata; fix: TrackFix } | null = null;
  let lastHeldMs = -Infinity;
  let driftStartMs: number | null = null;

  function writePoint(fix: TrackFix, movingMs = 0, maxKn = 0): void {
    const measured = { movingS: roundValue(movingMs / 1000, 100), maxKn: roundValue(maxKn, 100) };
    output.push({ ...toTrackPoint(fix, fix.hdgDeg), ...measured });
    pointCount += 1;
    lastPoint = fix;
    leg = { from: fix, movingMs: 0, maxKn: 0 };
    lastHeldMs = -Infinity;
    driftStartMs = null;
  }

  function endLeg(fix: TrackFix): void {
    const { movingMs, maxKn } = leg ?? {};
    if (deferredStart) {
      output.push(deferredStart.metadata);
      writePoint(deferredStart.fix);
      deferredStart = null;
    }
    writePoint(fix, movingMs, maxKn);
  }

  /** Writes the newest fix, unless only noise separates it from the newest point. */
  function endSegment(minMoveM: number): void {
    if (!leg || !lastFix || leg.from === lastFix) return;
    const hasMoved =
      leg.movingMs > 0 && detector.isUnderWay()
        ? distanceM(leg.from, lastFix) >= minMoveM
        : distanceM(lastPoint ?? leg.from, lastFix) >= GOOD_ACCURACY_M;
    if (hasMoved) endLeg(lastFix);
  }

  function beginSegment(fix: TrackFix, cause: SegmentCause, end: SegmentEnd, gapMs: number): void {
    const isUnderWay = end.isUnderWay || isClearlyUnderWay(fix);
    const isNearby = distanceM(end.lastPoint, fix) <= SWING_DIAMETER_M;
    const metadata: Metadata = { segment: cause, gapS: roundValue(gapMs / 1000, 100) };
    if (isUnderWay && canBridgeGap(end.lastSeen, fix, gapMs)) metadata.isBridged = true;
    if (gapMs >= LONG_GAP_MS && !isNearby) output.push({ longGapAt: end.lastSeen.t });

    detector = createStationaryDetector();
    leg = { from: fix, movingMs: 0, maxKn: 0 };
    // With intermittent fixes at rest, the position noise between gaps must add no points.
    deferredStart = !isUnderWay && isNearby ? { metadata, fix } : null;
    if (deferredStart) return;
    output.push(metadata);
    writePoint(fix);
  }

  function updateSegment(fix: TrackFix, followsJump: boolean): void {
    if (lastFix && lastPoint) {
      const gapMs = fix.trackMs - lastFix.trackMs;
      const isClockStep = Math.abs(fix.timeMs - lastFix.timeMs - gapMs) > INTERVAL_TOLERANCE_MS;
      const cause = followsJump || isClockStep ? 'baseline' : 'gap';
      if (cause === 'gap' && gapMs <= MAX_FIX_INTERVAL_MS + INTERVAL_TOLERANCE_MS) return;
      endSegment(0);
      const lastSeen = toTrackPoint(lastFix, null);
      beginSegment(fix, cause, { lastPoint, lastSeen, isUnderWay: detector.isUnderWay() }, gapMs);
    } else if (resumeFrom) {
      const { t } = resumeFrom.lastSeen;
      beginSegment(fix, 'restart', resumeFrom, t ? Math.max(0, fix.timeMs - Date.parse(t)) : 0);
    } else {
      output.push({ segment: 'start' });
      writePoint(fix);
    }
  }

  function addMovingFix({ fix, movingMs, speedKn }: MovingFix, options: FilterOptions): void {
    if (!leg || fix.trackMs <= leg.from.trackMs) return;
    leg.movingMs += movingMs;
    leg.maxKn = Math.max(leg.maxKn, speedKn);
    const dueMs = leg.from.trackMs + options.trackIntervalS * 1000 - INTERVAL_TOLERANCE_MS;
    const noiseM = (fix.accM ?? 0) > POOR_ACCURACY.fromM ? POOR_ACCURACY.minMoveM : 0;
    const minMoveM = Math.max(options.minMoveM, noiseM);
    // By position alone, a slow boat's noisiest fixes would be the ones that become points.
    const maxRunM = (leg.maxKn * MPS_PER_KN * (fix.trackMs - leg.from.trackMs)) / 1000;
    // The speeds on either side of a dropout do not limit the distance across it.
    const followsDropout = movingMs > STALE_AFTER_MS;
    const movedM = Math.min(followsDropout ? Infinity : maxRunM, distanceM(leg.from, fix));
    if (fix.trackMs >= dueMs && movedM >= minMoveM) endLeg(fix);
  }

  function addStationaryFix(fix: TrackFix): void {
    const isOutside = leg !== null && distanceM(leg.from, fix) > SWING_DIAMETER_M;
    driftStartMs = isOutside ? (driftStartMs ?? fix.trackMs) : null;
    if (driftStartMs !== null && fix.trackMs - driftStartMs >= MIN_DRIFT_MS) return endLeg(fix);
    if (fix === lastPoint || fix.trackMs - lastHeldMs < HELD_INTERVAL_MS) return;
    lastHeldMs = fix.trackMs;
    output.push({ held: toTrackPoint(fix, fix.hdgDeg) });
  }

  function discardFalseStart(): void {
    output.push({ trim: { fromIndex: pointCount, toIndex: null } });
    detector = createStationaryDetector();
    lastFix = deferredStart = null;
  }

  function addReleasedFixes({ fixes, jump }: ReleasedFixes, options: FilterOptions): void {
    if (jump === 'false-start' && !resumeFrom) discardFalseStart();
    fixes.forEach((fix, index) => {
      updateSegment(fix, index === 0 && jump !== null);
      lastFix = fix;
      const movement = detector.addFix(fix);
      const isMoving =
        movement &&
        (movement.speedKn > MAX_SWING_KN ||
          options.isMobActive ||
          !movement.movingFixes.some((moving) => isSwinging(moving.fix, moving.fix.sogKn ?? 0)));
      if (!isMoving) return addStationaryFix(fix);
      for (const movingFix of movement.movingFixes) addMovingFix(movingFix, options);
    });
  }

  return {
    addFix(fix: TrackFix, options: FilterOptions): Entry[] {
      addReleasedFixes(quarantine.addFix(fix), options);
      return output.splice(0);
    },

    /** Returns what remains to be written at Stop. */
    flushEntries(options: FilterOptions): Entry[] {
      addReleasedFixes(quarantine.flushFixes(), options);
      endSegment(options.minMoveM);
      return output.splice(0);
    },

    isUnderWay: () => detector.isUnderWay() && !quarantine.hasSuspects(),
  };
}
