import { createCourseGate } from './courseGate';
import { UNDER_WAY_KN, type FeedFix } from './fix';
import { deriveVelocity, MAX_WINDOW_MS, type Velocity } from './velocity';

/** Positions must stay within their accuracy for this long before the derived speed is zero. */
const MIN_STATIONARY_MS = 5000;

const isMeasuredStop = ({ reportedSogKn }: FeedFix) =>
  reportedSogKn !== null && reportedSogKn > 0 && reportedSogKn < UNDER_WAY_KN;

/** The velocity for a fix with no speed or zero speed, if the positions clearly advance. */
function deriveMovement(history: FeedFix[]): Velocity | null {
  const velocity = deriveVelocity(history.slice(history.findLastIndex(isMeasuredStop) + 1));
  return velocity && velocity.sogKn >= UNDER_WAY_KN ? velocity : null;
}

/** `history` ends with `fix`. */
function completeVelocity(fix: FeedFix, history: FeedFix[]): FeedFix {
  if (fix.reportedSogKn) {
    return { ...fix, cogDeg: fix.cogDeg ?? deriveVelocity(history)?.cogDeg ?? null };
  }
  // A receiver that measures no speed has no course either, though it may repeat an old one.
  const velocity = deriveMovement(history);
  if (velocity) return { ...fix, ...velocity };
  const [oldest = fix] = history;
  const isStationary = fix.timeMs - oldest.timeMs >= MIN_STATIONARY_MS;
  return { ...fix, sogKn: isStationary ? 0 : fix.reportedSogKn, cogDeg: null };
}

/** Sets `sogKn` and `cogDeg` on accurate fixes, as `FeedFix` describes them. */
export function createMotionEstimator() {
  /** The good fixes of the current baseline within `MAX_WINDOW_MS`. */
  let history: FeedFix[] = [];
  let isCourseSustained = createCourseGate();
  let isUnderWay = false;

  const listRecentFixes = (fix: FeedFix) =>
    fix.newBaseline ? [] : history.filter(({ timeMs }) => fix.timeMs - timeMs <= MAX_WINDOW_MS);

  return {
    /** Call with each good fix, in time order. */
    completeGoodFix(fix: FeedFix): FeedFix {
      history = listRecentFixes(fix);
      if (history.length === 0) isCourseSustained = createCourseGate();
      history.push(fix);
      const completed = completeVelocity(fix, history);
      isUnderWay = isCourseSustained(completed);
      return isUnderWay ? completed : { ...completed, cogDeg: null };
    },

    /** Derives nothing from the position of `fix`, and does not remember it. */
    completeUnconfirmedFix(fix: FeedFix): FeedFix {
      if (!isUnderWay || listRecentFixes(fix).length === 0) return { ...fix, cogDeg: null };
      const sogKn = fix.reportedSogKn || null;
      return { ...fix, sogKn, cogDeg: (sogKn ?? 0) >= UNDER_WAY_KN ? fix.cogDeg : null };
    },
  };
}
