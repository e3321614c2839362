import { createCourseGate } from './courseGate';
import { UNDER_WAY_KN, type FeedFix } from './fix';
import { deriveVelocity, MAX_WINDOW_MS, type Velocity } from './velocity';

/** Positions must stay within their accuracy for this long before the derived speed is zero. */
const MIN_STATIONARY_MS = 5000;

const isMeasuredStop = ({ reportedSogKn }: FeedFix) =>
  reportedSogKn !== null && reportedSogKn > 0 && reportedSogKn < UNDER_WAY_KN;

/** The velocity for a fix with no speed or zero speed, if the positions clearly advance. */
function deriveMovement(history: FeedFix[], fixesSinceStop: number): Velocity | null {
  const velocity = deriveVelocity(history.slice(-fixesSinceStop));
  return velocity && velocity.sogKn >= UNDER_WAY_KN ? velocity : null;
}

/** `history` ends with `fix`, and its last `fixesSinceStop` fixes follow any measured stop. */
function completeVelocity(fix: FeedFix, history: FeedFix[], fixesSinceStop: number): FeedFix {
  if (fix.reportedSogKn) {
    return { ...fix, cogDeg: fix.cogDeg ?? deriveVelocity(history)?.cogDeg ?? null };
  }
  // A receiver that measures no speed has no course either, though it may repeat an old one.
  const velocity = deriveMovement(history, fixesSinceStop);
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
  let fixesSinceStop = 0;
  let isUnderWay = false;

  function listRecentFixes(fix: FeedFix): FeedFix[] {
    const firstIndex = history.findIndex(({ timeMs }) => fix.timeMs - timeMs <= MAX_WINDOW_MS);
    return fix.newBaseline || firstIndex < 0 ? [] : history.slice(firstIndex);
  }

  return {
    /** Call with each good fix, in time order. */
    completeGoodFix(fix: FeedFix): FeedFix {
      history = listRecentFixes(fix);
      if (history.length === 0) isCourseSustained = createCourseGate();
      history.push(fix);
      fixesSinceStop = isMeasuredStop(fix) ? 0 : fixesSinceStop + 1;
      const completed = completeVelocity(fix, history, fixesSinceStop);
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
