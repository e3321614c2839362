import { turnDeg } from '../angles';
import { UNDER_WAY_KN, type Fix } from '../fix/fix';
import { bearingDeg, distanceM } from '../geodesy';
import { speedKn } from '../units';

/** Movement is judged in strides, which are longer than a receiver's ordinary wander. */
const STRIDE_M = 20;

/** Faster than a boat keeps up on her anchor, where every sheer ends in a pause. */
const BRISK_KN = 1.5;

/** Longer than a reflected signal leads a receiver astray, and farther than one sheer. */
const BRISK_FOR = { ms: 60_000, strides: 5 };

/** Sharper than a tack. */
const TURNING_BACK_DEG = 120;

/** Wider than a yacht's swinging circle. */
export const SWING_M = 200;
const BEYOND_SWING_FOR_MS = 30_000;

const madeGoodKn = (from: Fix, to: Fix) => speedKn(distanceM(from, to), to.timeMs - from.timeMs);

const isOverdue = (strideM: number, elapsedMs: number) =>
  speedKn(strideM, elapsedMs) < UNDER_WAY_KN;

/** Positions that move while the receiver measures no speed are noise. */
const isBrisk = (from: Fix, to: Fix) =>
  madeGoodKn(from, to) >= BRISK_KN && (to.sogKn ?? Infinity) >= UNDER_WAY_KN;

/** The newest fixes that lead steadily away from a place: perhaps the start of a departure. */
function leaving<Point extends Fix>(place: Fix, fixes: Point[]): Point[] {
  const start = fixes.findLastIndex((fix, i) => {
    const before = fixes[i - 1];
    return (
      !before ||
      madeGoodKn(before, fix) < UNDER_WAY_KN ||
      distanceM(place, before) >= distanceM(place, fix)
    );
  });
  return fixes.slice(start);
}

/**
 * Tells sailing from lying still, along one unbroken series of fixes whose first is written.
 *
 * A stride makes way if it is brisk, or reaches 0.5 kn without turning back. One that does not
 * puts the boat at rest. Her fixes are then held until she has clearly left, and only the run of
 * strides that took her away is written.
 */
export function createRestWatch<Point extends Fix>(first: Point) {
  let underWay = (first.sogKn ?? 0) >= BRISK_KN;
  let written: Fix = first;
  let held: Point[] = [];
  let strideStart: Fix = first;
  let lastStrideDeg: number | null = null;
  let runM = 0;
  let brisk = { ms: 0, strides: 0 };
  let beyondSinceMs: number | null = null;

  function comeToRest(): void {
    underWay = false;
    held = leaving(strideStart, held);
    lastStrideDeg = null;
    runM = 0;
    brisk = { ms: 0, strides: 0 };
  }

  /**
   * Near `UNDER_WAY_KN`, position noise puts single legs below it, and they would be excluded from
   * the moving time. A stride with such a leg is therefore written as one leg.
   */
  function mergeSlowLegs(strideEnd: Fix): void {
    const strideFixes = held.filter((fix) => fix.timeMs > strideStart.timeMs);
    const hasSlowLeg = strideFixes.some(
      (fix, index) => madeGoodKn(strideFixes[index - 1] ?? strideStart, fix) < UNDER_WAY_KN,
    );
    if (hasSlowLeg) held = held.filter((fix) => fix === strideEnd || !strideFixes.includes(fix));
  }

  function judgeStride(fix: Fix): void {
    const lengthM = distanceM(strideStart, fix);
    const elapsedMs = fix.timeMs - strideStart.timeMs;
    const fullM = Math.max(STRIDE_M, (strideStart.accM ?? 0) + (fix.accM ?? 0));
    if (lengthM < fullM) {
      if (isOverdue(fullM, elapsedMs)) comeToRest();
      return;
    }

    const strideDeg = bearingDeg(strideStart, fix);
    const turnsBack = Math.abs(turnDeg(lastStrideDeg ?? strideDeg, strideDeg)) > TURNING_BACK_DEG;
    lastStrideDeg = strideDeg;
    runM += lengthM;
    if (isBrisk(strideStart, fix)) brisk = { ms: brisk.ms + elapsedMs, strides: brisk.strides + 1 };
    else if (turnsBack || madeGoodKn(strideStart, fix) < UNDER_WAY_KN) comeToRest();
    else {
      brisk = { ms: 0, strides: 0 };
      mergeSlowLegs(fix);
    }
    strideStart = fix;
  }

  function hasLeft(fix: Fix): boolean {
    beyondSinceMs = distanceM(written, fix) > SWING_M ? (beyondSinceMs ?? fix.timeMs) : null;
    return (
      (brisk.ms >= BRISK_FOR.ms && brisk.strides >= BRISK_FOR.strides) ||
      (beyondSinceMs !== null && fix.timeMs - beyondSinceMs >= BEYOND_SWING_FOR_MS) ||
      runM >= 2 * SWING_M
    );
  }

  return {
    /** Gives the fixes to write now, oldest first. */
    take(fix: Point): Point[] {
      const carriesOn = held.length === 0 && isBrisk(written, fix) && isBrisk(strideStart, fix);
      held.push(fix);
      judgeStride(fix);
      if (!(underWay ? carriesOn || strideStart === fix : hasLeft(fix))) return [];
      underWay = true;
      beyondSinceMs = null;
      written = fix;
      return held.splice(0);
    },
    isUnderWay: (nowMs: number) => underWay && !isOverdue(STRIDE_M, nowMs - strideStart.timeMs),
    /** How far the newest held fix lies from the last written one. */
    heldM: () => distanceM(written, held.at(-1) ?? written),
  };
}
