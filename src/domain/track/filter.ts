import { GOOD_ACCURACY_M, type FeedFix } from '../fix/fix';
import { distanceM } from '../geodesy';
import type { Settings } from '../settings';
import type { Entry, SegmentCause } from './pointsFile';
import { createRestWatch } from './rest';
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

  function endSegment(nextCause: SegmentCause): Entry[] {
    // Below deck, fixes may come and go all night; the wander between the gaps is no stretch sailed.
    const onlyWander =
      segment && !segment.rest.isUnderWay(lastFixMs) && segment.rest.heldM() <= GOOD_ACCURACY_M;
    const lastStretch = held && !onlyWander ? [held] : [];
    cause = nextCause;
    segment = held = null;
    return lastStretch;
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
      return [{ segment: cause }, candidate.point];
    }
    segment.last = candidate;
    const released = segment.rest.take(candidate).map(({ point }) => point);
    held = released.length > 0 ? null : candidate.point;
    return held ? [{ held }] : released;
  }

  return {
    take(fix: FeedFix, hdgDeg: number | null, gates: Gates): Entry[] {
      const broken = segment && (fix.newBaseline || fix.timeMs - lastFixMs > LONGEST_SILENCE_MS);
      const ending = broken ? endSegment(fix.newBaseline ? 'baseline' : 'gap') : [];
      lastFixMs = fix.timeMs;
      return [...ending, ...admit(fix, hdgDeg, gates)];
    },
    isUnderWay: () => segment?.rest.isUnderWay(lastFixMs) ?? false,
  };
}
