import { GOOD_ACCURACY_M, type FeedFix } from '../fix/fix';
import { distanceM, type LatLon } from '../geodesy';
import type { Settings } from '../settings';
import type { Entry, SegmentCause } from './pointsFile';
import { createRestWatch, SWING_M } from './rest';
import { toTrackPoint, type TrackPoint } from './track';

const LONGEST_SILENCE_MS = 60_000;

/** A receiver's seconds are not exact: 4.99 s counts as an interval of 5. */
const INTERVAL_SLACK_MS = 100;

type Gates = Pick<Settings, 'trackIntervalS' | 'minMoveM'>;
type Candidate = FeedFix & { point: TrackPoint };

/** Turns fixes into the lines of a points file. Its first point begins a segment, for `cause`. */
export function createTrackFilter(cause: SegmentCause) {
  let segment: { last: Candidate; rest: ReturnType<typeof createRestWatch<Candidate>> } | null =
    null;
  let lastFixMs = 0;
  let held: TrackPoint | null = null;
  /** Where the boat has been stationary since before the current segment. */
  let restPosition: LatLon | null = null;
  /** The first point of a segment that began near `restPosition`. Written once the boat moves. */
  let deferredStart: TrackPoint | null = null;

  // With intermittent fixes at rest, the position noise between gaps must not add distance.
  const isStationary = () =>
    segment !== null &&
    !segment.rest.isUnderWay(lastFixMs) &&
    segment.rest.heldM() <= GOOD_ACCURACY_M;

  function endSegment(nextCause: SegmentCause): Entry[] {
    restPosition = segment && isStationary() ? (restPosition ?? segment.last) : null;
    const finalPoints = held && !restPosition ? [held] : [];
    cause = nextCause;
    segment = held = deferredStart = null;
    return finalPoints;
  }

  function writeOrDeferStart(point: TrackPoint): Entry {
    if (restPosition && isStationary() && distanceM(restPosition, point) <= SWING_M) {
      deferredStart = point;
      return { held: point };
    }
    restPosition = null;
    return point;
  }

  function admit(fix: FeedFix, hdgDeg: number | null, gates: Gates): Entry[] {
    if ((fix.accM ?? 0) > GOOD_ACCURACY_M) return [];
    if (segment) {
      const dueMs = segment.last.timeMs + gates.trackIntervalS * 1000 - INTERVAL_SLACK_MS;
      if (fix.timeMs < dueMs || distanceM(segment.last, fix) < gates.minMoveM) return [];
    }

    const candidate = { ...fix, point: toTrackPoint(fix, hdgDeg) };
    if (!segment) {
      segment = { last: candidate, rest: createRestWatch(candidate) };
      return [{ segment: cause }, writeOrDeferStart(candidate.point)];
    }
    segment.last = candidate;
    const released = segment.rest.take(candidate).map(({ point }) => point);
    held = released.length > 0 ? null : candidate.point;
    const entries: Entry[] = held ? [{ held }] : released;
    if (deferredStart && (released.length > 0 || !isStationary())) {
      entries.unshift(deferredStart);
      deferredStart = restPosition = null;
    }
    return entries;
  }

  return {
    take(fix: FeedFix, hdgDeg: number | null, gates: Gates): Entry[] {
      // The caller may have skipped the fix that carried `newBaseline`, so check the time too.
      const isNewBaseline = fix.newBaseline || fix.timeMs < lastFixMs;
      const isSegmentEnd =
        segment && (isNewBaseline || fix.timeMs - lastFixMs > LONGEST_SILENCE_MS);
      const finalPoints = isSegmentEnd ? endSegment(isNewBaseline ? 'baseline' : 'gap') : [];
      lastFixMs = fix.timeMs;
      return [...finalPoints, ...admit(fix, hdgDeg, gates)];
    },
    isUnderWay: () => segment?.rest.isUnderWay(lastFixMs) ?? false,
  };
}
