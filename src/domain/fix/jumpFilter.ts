import { distanceM } from '../geodesy';
import { speedKn } from '../units';
import type { FeedFix, Fix } from './fix';

export const MAX_SPEED_KN = 50;
const FIXES_FOR_BASELINE = 3;

const follows = (from: Fix, to: Fix) =>
  to.timeMs > from.timeMs && speedKn(distanceM(from, to), to.timeMs - from.timeMs) <= MAX_SPEED_KN;

/**
 * Returns a function that passes on each fix unless reaching it takes over 50 kn. Three dropped
 * fixes that agree with each other are passed on together, as a new baseline.
 */
export function createJumpFilter(): (fix: FeedFix) => FeedFix[] {
  let baseline: Fix | null = null;
  let doubted: FeedFix[] = [];

  return (fix) => {
    let passed = [fix];
    if (baseline && !fix.newBaseline && !follows(baseline, fix)) {
      const previous = doubted.at(-1);
      doubted =
        previous && follows(previous, fix) ? [...doubted, fix] : [{ ...fix, newBaseline: true }];
      if (doubted.length < FIXES_FOR_BASELINE) return [];
      passed = doubted;
    }
    baseline = fix;
    doubted = [];
    return passed;
  };
}
