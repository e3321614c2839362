import { cleanFix, type Fix } from './fix';

const FIXES_FOR_BASELINE = 3;
const REMEMBERED_FIXES = 600;

interface Ordered {
  /** Strictly advancing in time. */
  fixes: Fix[];
  /** The receiver's clock went back, and these fixes start its new timeline. */
  rebased: boolean;
}

const isSame = (a: Fix, b: Fix) => a.timeMs === b.timeMs && a.lat === b.lat && a.lon === b.lon;

/** Returns a function that turns each delivered batch into the fixes that move time forward. */
export function createTimeOrder(): (batch: readonly Fix[]) => Ordered {
  let passed: Fix[] = [];
  let earlier: Fix[] = [];

  function pass(fixes: Fix[], rebased: boolean): Ordered {
    if (passed.length > 2 * REMEMBERED_FIXES) passed = passed.slice(-REMEMBERED_FIXES);
    for (const fix of fixes) passed.push(fix);
    earlier = [];
    return { fixes, rebased };
  }

  return (batch) => {
    const sorted = batch
      .flatMap((fix) => cleanFix(fix) ?? [])
      .sort((a, b) => a.timeMs - b.timeMs)
      .filter((fix, i, all) => fix.timeMs !== all[i - 1]?.timeMs);
    const latestMs = passed.at(-1)?.timeMs ?? -Infinity;
    const later = sorted.filter((fix) => fix.timeMs > latestMs);
    if (later.length > 0) return pass(later, false);

    for (const fix of sorted) {
      // A batch delivered twice is not a clock that went back.
      if (fix.timeMs === latestMs || passed.some((seen) => isSame(seen, fix))) continue;
      earlier = [...earlier.filter((held) => held.timeMs < fix.timeMs), fix];
    }
    return earlier.length >= FIXES_FOR_BASELINE
      ? pass(earlier, true)
      : { fixes: [], rebased: false };
  };
}
