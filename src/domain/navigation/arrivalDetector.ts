import { turnDeg } from '../angles';
import type { FeedFix } from '../fix/fix';
import { bearingDeg, distanceM } from '../geodesy';
import {
  ARRIVAL_RADIUS_M,
  getActiveLeg,
  getNextLeg,
  getTarget,
  type ActiveRoute,
  type ArrivalKind,
} from './activeRoute';
import { getFinalCourseDeg, getLegOffset, type Leg } from './leg';

const ABEAM_RADIUS_M = 200;

/** The boat must have been this far short of abeam, so that GPS noise at rest passes nothing. */
const MIN_APPROACH_M = 15;

/** Over a longer gap between fixes, the boat may not have sailed straight. */
const MAX_INTERPOLATED_GAP_MS = 180_000;

/** Inside a gentler corner, the boat still crosses the line at right angles to the leg. */
const MIN_CORNER_DEG = 45;

const getAngleDeg = (aDeg: number, bDeg: number) => Math.abs(turnDeg(aDeg, bDeg));

/** Whether the target is abaft the beam, with two thirds of the turn onto `nextLeg` made. */
function hasCutCorner(leg: Leg, nextLeg: Leg | null, fix: FeedFix): boolean {
  if (!nextLeg || fix.cogDeg === null) return false;
  const courseDeg = getFinalCourseDeg(leg);
  const nextCourseDeg = bearingDeg(nextLeg.from, nextLeg.to);
  return (
    getAngleDeg(courseDeg, nextCourseDeg) >= MIN_CORNER_DEG &&
    getAngleDeg(fix.cogDeg, bearingDeg(fix, leg.to)) >= 90 &&
    getAngleDeg(fix.cogDeg, nextCourseDeg) < getAngleDeg(courseDeg, nextCourseDeg) / 3
  );
}

interface Detection {
  arrival: ArrivalKind | null;
  /** The target has passed abeam, at any distance. */
  isPastTarget: boolean;
}

/**
 * Returns a function that tests consecutive good fixes against one target. `hasPassedPrevious` says
 * that the first of them has just passed abeam of the previous point.
 */
export function createArrivalDetector(hasPassedPrevious = false) {
  let hasApproached = hasPassedPrevious;
  let hasApproachedClosely = false;
  let previous: { timeMs: number; xteM: number; remainingM: number } | null = null;

  /** The distance at which the boat has just crossed the line at right angles to the leg's end. */
  function measureCrossingM(current: NonNullable<typeof previous>, isContinuous: boolean) {
    if (!hasApproached || !previous || previous.remainingM <= 0 || current.remainingM > 0) {
      return Infinity;
    }
    if (!isContinuous || current.timeMs - previous.timeMs > MAX_INTERPOLATED_GAP_MS) {
      return Math.hypot(current.xteM, current.remainingM);
    }
    const fraction = previous.remainingM / (previous.remainingM - current.remainingM);
    return Math.abs(previous.xteM + fraction * (current.xteM - previous.xteM));
  }

  return (route: ActiveRoute, fix: FeedFix): Detection => {
    const target = getTarget(route);
    const rangeM = target ? distanceM(fix, target) : Infinity;
    if (rangeM <= ARRIVAL_RADIUS_M && !route.needsDeparture) {
      return { arrival: 'arrived', isPastTarget: false };
    }
    const leg = getActiveLeg(route);
    // A repeated point has no leg to be abeam of, so it is passed together with its first copy.
    if (!leg) return { arrival: hasPassedPrevious ? 'passed' : null, isPastTarget: false };

    const current = { timeMs: fix.timeMs, ...getLegOffset(leg, fix) };
    const isClose = rangeM <= ABEAM_RADIUS_M;
    const isCornerCut = hasCutCorner(leg, getNextLeg(route), fix);
    const isPassedBySameFix = hasPassedPrevious && !previous && current.remainingM <= 0;
    const hasPassed =
      (isPassedBySameFix && isClose) ||
      measureCrossingM(current, !fix.newBaseline) <= ABEAM_RADIUS_M ||
      (isCornerCut && isClose && hasApproachedClosely);

    const isClosing = fix.cogDeg !== null && getAngleDeg(fix.cogDeg, bearingDeg(fix, leg.to)) < 90;
    hasApproached ||= current.remainingM >= MIN_APPROACH_M;
    hasApproachedClosely = isClose && hasApproached && (hasApproachedClosely || isClosing);
    previous = current;
    return {
      arrival: hasPassed ? 'passed' : null,
      isPastTarget: current.remainingM <= 0 || isCornerCut,
    };
  };
}
