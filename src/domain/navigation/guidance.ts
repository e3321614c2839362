import { turnDeg } from '../angles';
import { getAccuracyM, type FeedFix } from '../fix/fix';
import { bearingDeg, distanceM } from '../geodesy';
import { MPS_PER_KN } from '../units';
import { getActiveLeg, getTarget, type ActiveRoute } from './activeRoute';
import { HEADING_AWAY_DEG } from './closingSpeed';
import { getLegOffset } from './leg';

const MIN_ON_TRACK_M = 10;

/** The figures to steer by. Each is null while it is unknown. */
export interface Guidance {
  /** Degrees true, along the great circle. */
  bearingDeg: number | null;
  distanceM: number | null;
  /** Positive to the right of the leg. */
  xteM: number | null;
  /** The way back to the leg. Null while the boat heads away, when the sides would be swapped. */
  steer: 'port' | 'starboard' | 'onTrack' | null;
  timeToGoS: number | null;
}

const UNKNOWN_GUIDANCE: Guidance = {
  bearingDeg: null,
  distanceM: null,
  xteM: null,
  steer: null,
  timeToGoS: null,
};

/** `liveFix` is null if the fix is stale. A coarse fix gives only bearing and distance. */
export function computeGuidance(
  route: ActiveRoute | null,
  liveFix: FeedFix | null,
  closingKn: number | null,
): Guidance {
  const target = route && getTarget(route);
  if (!target || !liveFix) return UNKNOWN_GUIDANCE;
  const range = { bearingDeg: bearingDeg(liveFix, target), distanceM: distanceM(liveFix, target) };
  const leg = getActiveLeg({ ...route, origin: route.origin ?? liveFix });
  if (!leg || route.finish || liveFix.quality === 'coarse')
    return { ...UNKNOWN_GUIDANCE, ...range };

  const { xteM, remainingM } = getLegOffset(leg, liveFix);
  const isHeadingAway =
    liveFix.cogDeg !== null &&
    Math.abs(turnDeg(liveFix.cogDeg, range.bearingDeg)) >= HEADING_AWAY_DEG;
  const isOnTrack = Math.abs(xteM) <= Math.max(MIN_ON_TRACK_M, getAccuracyM(liveFix));
  const side = xteM > 0 ? 'port' : 'starboard';
  return {
    ...range,
    xteM,
    steer: isHeadingAway || remainingM <= 0 ? null : isOnTrack ? 'onTrack' : side,
    timeToGoS: closingKn && range.distanceM / (closingKn * MPS_PER_KN),
  };
}
