import { GOOD_ACCURACY_M, MAX_SPEED_KN, STALE_AFTER_MS } from '../fix/fix';
import { distanceM } from '../geodesy';
import { speedKn } from '../units';
import { getMaxPlausibleKn } from './gaps';
import type { TrackFix } from './timeline';

const QUARANTINE_MS = 180_000;

/** A run of fixes shorter than this, before or after a jump, is taken for the false side of it. */
const MIN_RUN_MS = 45_000;

export interface ReleasedFixes {
  fixes: TrackFix[];
  /** The jump before `fixes`, if any. After a `false-start`, all earlier fixes are invalid. */
  jump: 'confirmed' | 'false-start' | null;
}

function isJump(from: TrackFix, to: TrackFix, maxKn = MAX_SPEED_KN): boolean {
  const legM = distanceM(from, to);
  return legM > GOOD_ACCURACY_M && speedKn(legM, to.trackMs - from.trackMs) > maxKn;
}

const isDropout = (from: TrackFix, to: TrackFix) => to.trackMs - from.trackMs > STALE_AFTER_MS;

/** A dropout hides a jump from the feed, since the implied speed stays under `MAX_SPEED_KN`. */
const isPossibleJump = (from: TrackFix, to: TrackFix) =>
  isDropout(from, to) && isJump(from, to, getMaxPlausibleKn(from.sogKn, to.reportedSogKn));

/**
 * The feed accepts a jump after three fixes. A track is permanent, so it waits longer, and discards
 * the fixes after a jump if the position returns meanwhile.
 */
export function createJumpQuarantine() {
  let firstMs: number | null = null;
  let accepted: TrackFix | null = null;
  /** The fix before `accepted`, if a dropout lies between them: `accepted` may then be wild. */
  let beforeDropout: TrackFix | null = null;
  let suspects: TrackFix[] = [];
  /** False if `suspects` follow only a possible jump. */
  let isJumpCertain = false;

  const isShortStart = () => (accepted?.trackMs ?? 0) - (firstMs ?? 0) < MIN_RUN_MS;

  function releaseSuspects(minDurationMs: number): ReleasedFixes {
    const [first] = suspects;
    const last = suspects.at(-1);
    if (!first || !last || last.trackMs - first.trackMs < minDurationMs) {
      return { fixes: [], jump: null };
    }
    const jump = isShortStart() ? 'false-start' : 'confirmed';
    accepted = last;
    beforeDropout = null;
    return { fixes: suspects.splice(0), jump: isJumpCertain ? jump : null };
  }

  function isSuspect(fix: TrackFix): boolean {
    const lastSuspect = suspects.at(-1);
    if (!accepted) return false;
    if (fix.newBaseline) return isJump(accepted, fix) && isJump(beforeDropout ?? accepted, fix);
    if (!lastSuspect) return isPossibleJump(accepted, fix);
    return distanceM(lastSuspect, fix) < distanceM(accepted, fix);
  }

  return {
    addFix(fix: TrackFix): ReleasedFixes {
      firstMs ??= fix.trackMs;
      if (!isSuspect(fix)) {
        suspects = [];
        beforeDropout = accepted && isDropout(accepted, fix) ? accepted : null;
        accepted = fix;
        return { fixes: [fix], jump: null };
      }
      if (fix.newBaseline) suspects = [];
      if (suspects.length === 0) isJumpCertain = fix.newBaseline;
      suspects.push(fix);
      return releaseSuspects(isJumpCertain && !isShortStart() ? QUARANTINE_MS : MIN_RUN_MS);
    },

    /** Call at Stop. */
    flushFixes: () => releaseSuspects(isJumpCertain ? MIN_RUN_MS : 0),
    hasSuspects: () => suspects.length > 0,
  };
}
