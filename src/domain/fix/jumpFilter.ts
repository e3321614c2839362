import { distanceM, type LatLon } from '../geodesy';
import { getAccuracyM, MAX_SPEED_KN, STALE_AFTER_MS, type FeedFix, type Fix } from './fix';
import { advancePosition, getLegVelocity, type Velocity } from './velocity';

const FIXES_FOR_BASELINE = 3;
const MIN_TOLERANCE_M = 10;
/** Covers a hard turn or a crash stop between two consecutive fixes. */
const MAX_ACCELERATION_MPS2 = 1;
/** An interval this many times the previous one is a gap. */
const GAP_INTERVAL_RATIO = 2.5;

/** A fix, with what is needed to predict the next one. */
interface Reference {
  fix: FeedFix;
  /** The time since the previous fix. */
  intervalMs: number;
  /** Null if `fix` did not continue from a previous fix. */
  legVelocity: Velocity | null;
}

interface FilterResult {
  /** The fixes that are now known to be good, oldest first. The last is the one passed in. */
  goodFixes: FeedFix[];
  /** How many of the last `goodFixes` were not returned as `unconfirmedFix` before. */
  newFixCount: number;
  /** The fix passed in, if it is neither good nor dropped. */
  unconfirmedFix: FeedFix | null;
}

const isJump = (from: Fix, to: Fix): boolean =>
  to.timeMs <= from.timeMs || getLegVelocity(from, to).sogKn > MAX_SPEED_KN;

const getReportedVelocity = ({ sogKn, cogDeg }: Fix): Velocity | null =>
  sogKn && cogDeg !== null ? { sogKn, cogDeg } : null;

const getNoiseM = (from: Fix, to: Fix) =>
  Math.max(MIN_TOLERANCE_M, getAccuracyM(from) + getAccuracyM(to));

const getToleranceM = (from: Fix, to: Fix) =>
  getNoiseM(from, to) + (MAX_ACCELERATION_MPS2 * ((to.timeMs - from.timeMs) / 1000) ** 2) / 2;

/** Whether `to` lies where dead reckoning expects it. With no velocity, only a jump does not. */
function isPredicted({ fix: from, intervalMs, legVelocity }: Reference, to: Fix): boolean {
  if (isJump(from, to)) return false;
  const elapsedMs = to.timeMs - from.timeMs;
  const reportedVelocity = getReportedVelocity(from);
  const predictions = [reportedVelocity, legVelocity].flatMap((velocity) =>
    velocity ? advancePosition(from, velocity, elapsedMs) : [],
  );
  const isNearAny = (positions: LatLon[], toleranceM: number) =>
    positions.some((position) => distanceM(position, to) <= toleranceM);

  // An allowance for turns during a gap would admit wild fixes, so those turns need corroboration.
  if (elapsedMs > Math.max(STALE_AFTER_MS, GAP_INTERVAL_RATIO * intervalMs)) {
    return isNearAny(reportedVelocity ? predictions : [from, ...predictions], getNoiseM(from, to));
  }
  return predictions.length === 0 || isNearAny([from, ...predictions], getToleranceM(from, to));
}

/** A first fix with no velocity predicts nothing, so it is checked backwards from the next two. */
function dropWildStart(run: Reference[]): Reference[] {
  const [first, second, third] = run;
  if (!first || !second || !third?.legVelocity || getReportedVelocity(first.fix)) return run;
  const elapsedMs = second.fix.timeMs - first.fix.timeMs;
  const expected = advancePosition(second.fix, third.legVelocity, -elapsedMs);
  return distanceM(expected, first.fix) <= getToleranceM(first.fix, second.fix)
    ? run
    : run.slice(1);
}

/**
 * Returns a function that classifies each accurate fix against the baseline, which is the last good
 * fix. A predicted fix is good, a jump of over 50 kn is dropped, and any other is unconfirmed.
 * Three dropped or unconfirmed fixes that agree with each other become good together.
 */
export function createJumpFilter(): (fix: FeedFix) => FilterResult {
  let baseline: Reference | null = null;
  /** Consecutive fixes that agree with each other, but not with `baseline`. */
  let candidates: Reference[] = [];

  function createReference(fix: FeedFix, predecessor?: Reference): Reference {
    const previous = predecessor ?? candidates.at(-1) ?? baseline;
    return {
      fix,
      intervalMs: previous ? fix.timeMs - previous.fix.timeMs : STALE_AFTER_MS,
      legVelocity: predecessor ? getLegVelocity(predecessor.fix, fix) : null,
    };
  }

  function confirmFixes(earlier: FeedFix[], newest: Reference, newFixCount: number): FilterResult {
    const markGood = (fix: FeedFix): FeedFix => ({ ...fix, quality: 'good' });
    baseline = { ...newest, fix: markGood(newest.fix) };
    candidates = [];
    const goodFixes = [...earlier.map(markGood), baseline.fix];
    return { goodFixes, newFixCount, unconfirmedFix: null };
  }

  function restartBaseline(fix: FeedFix): FilterResult {
    baseline = { fix, intervalMs: STALE_AFTER_MS, legVelocity: null };
    candidates = [];
    return { goodFixes: [], newFixCount: 0, unconfirmedFix: fix };
  }

  function addCandidate(fix: FeedFix, baselineFix: FeedFix): FilterResult {
    const isDropped = isJump(baselineFix, fix);
    const last = candidates.at(-1);
    const continuesRun =
      last && isJump(baselineFix, last.fix) === isDropped && isPredicted(last, fix);
    const candidate = createReference(fix, continuesRun ? last : undefined);
    candidates = continuesRun ? dropWildStart([...candidates, candidate]) : [candidate];
    if (candidates.length < FIXES_FOR_BASELINE) {
      return { goodFixes: [], newFixCount: 0, unconfirmedFix: isDropped ? null : fix };
    }

    const newBaseline = isDropped || (baselineFix.newBaseline && baselineFix.quality !== 'good');
    const earlier = candidates
      .slice(0, -1)
      .map((reference, index) => ({ ...reference.fix, newBaseline: newBaseline && index === 0 }));
    return confirmFixes(earlier, candidate, isDropped ? FIXES_FOR_BASELINE : 1);
  }

  return (orderedFix) => {
    const isClockSetBack = baseline !== null && orderedFix.timeMs <= baseline.fix.timeMs;
    const fix = { ...orderedFix, newBaseline: isClockSetBack };
    if (!baseline || isClockSetBack) return restartBaseline(fix);
    if (!isPredicted(baseline, fix)) return addCandidate(fix, baseline.fix);
    const earlier = baseline.fix.quality === 'good' ? [] : [baseline.fix];
    return confirmFixes(earlier, createReference(fix, baseline), 1);
  };
}
