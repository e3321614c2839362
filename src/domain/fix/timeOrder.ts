import { cleanFix, type Fix } from './fix';

const FIXES_FOR_BASELINE = 3;
const RETAINED_FIX_COUNT = 600;

interface OrderedBatch {
  /** Strictly advancing in time. */
  fixes: Fix[];
  /** The receiver's clock went back, and these fixes start its new timeline. */
  rebased: boolean;
}

const isSameFix = (a: Fix, b: Fix) => a.timeMs === b.timeMs && a.lat === b.lat && a.lon === b.lon;

/** Returns a function that turns each delivered batch into the fixes that move time forward. */
export function createTimeOrder(): (batch: readonly Fix[]) => OrderedBatch {
  let acceptedFixes: Fix[] = [];
  /** Advancing fixes that are all older than the last accepted one. */
  let earlierFixes: Fix[] = [];

  function acceptFixes(fixes: Fix[], rebased: boolean): OrderedBatch {
    if (acceptedFixes.length > 2 * RETAINED_FIX_COUNT)
      acceptedFixes = acceptedFixes.slice(-RETAINED_FIX_COUNT);
    for (const fix of fixes) acceptedFixes.push(fix);
    earlierFixes = [];
    return { fixes, rebased };
  }

  return (batch) => {
    const sorted = batch
      .flatMap((fix) => cleanFix(fix) ?? [])
      .sort((a, b) => a.timeMs - b.timeMs)
      .filter((fix, index, all) => fix.timeMs !== all[index - 1]?.timeMs);
    const latestMs = acceptedFixes.at(-1)?.timeMs ?? -Infinity;
    const later = sorted.filter((fix) => fix.timeMs > latestMs);
    if (later.length > 0) return acceptFixes(later, false);

    for (const fix of sorted) {
      // A batch delivered twice is not a clock that went back.
      if (fix.timeMs === latestMs || acceptedFixes.some((other) => isSameFix(other, fix))) continue;
      earlierFixes = [...earlierFixes.filter((other) => other.timeMs < fix.timeMs), fix];
    }
    return earlierFixes.length >= FIXES_FOR_BASELINE
      ? acceptFixes(earlierFixes, true)
      : { fixes: [], rebased: false };
  };
}
