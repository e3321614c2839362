import { bearingDeg, distanceM } from '../geodesy';
import { speedKn } from '../units';
import { UNDER_WAY_KN, type FeedFix } from './fix';
import { MAX_SPEED_KN } from './jumpFilter';

/** Over a shorter run, position noise would swamp a derived speed. */
const RUN_MS = 5000;
const LONGEST_RUN_MS = 60_000;

/**
 * Returns a function that completes a fix's speed and course: from recent positions where the
 * receiver gave none, and with no course unless the boat is under way.
 */
export function createGroundVector(): (fix: FeedFix) => FeedFix {
  let run: FeedFix[] = [];

  return (fix) => {
    run = fix.newBaseline ? [] : run.filter((past) => fix.timeMs - past.timeMs <= LONGEST_RUN_MS);
    while (run[1] && fix.timeMs - run[1].timeMs >= RUN_MS) run.shift();
    const from = run[0];
    run.push(fix);

    const givenKn = fix.sogKn !== null && fix.sogKn <= MAX_SPEED_KN ? fix.sogKn : null;
    const sogKn =
      givenKn ?? (from ? speedKn(distanceM(from, fix), fix.timeMs - from.timeMs) : null);
    const underWay = sogKn !== null && sogKn >= UNDER_WAY_KN;
    const madeGoodDeg = from && distanceM(from, fix) > 0 ? bearingDeg(from, fix) : null;
    return { ...fix, sogKn, cogDeg: underWay ? (fix.cogDeg ?? madeGoodDeg) : null };
  };
}
