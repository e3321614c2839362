import { GOOD_ACCURACY_M, MAX_SPEED_KN, STALE_AFTER_MS } from '../fix/fix';
import { distanceM } from '../geodesy';
import { speedKn } from '../units';
import type { TrackFix } from './timeline';

const QUARANTINE_MS = 180_000;

/** A run of fixes shorter than this, before or after a jump, is taken for the false side of it. */
const MIN_RUN_MS = 45_000;

export interface ReleasedFixes {
  fixes: TrackFix[];
  /** The jump before `fixes`, if any. After a `false-start`, all earlier fixes are invalid. */
  jump: 'confirmed' | 'false-start' | null;
}

function isJump(from: TrackFix, to: TrackFix): boolean {
  const legM = distanceM(from, to);
  return legM > GOOD_ACCURACY_M && speedKn(legM, to.trackMs - from.trackMs) > MAX_SPEED_KN;
}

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
    return { fixes: suspects.splice(0), jump };
  }

  function isSuspect(fix: TrackFix): boolean {
    const lastSuspect = suspects.at(-1);
    if (!accepted) return false;
    if (fix.newBaseline) return isJump(accepted, fix) && isJump(beforeDropout ?? accepted, fix);
    return lastSuspect !== undefined && distanceM(lastSuspect, fix) < distanceM(accepted, fix);
  }

  return {
    addFix(fix: TrackFix): ReleasedFixes {
      firstMs ??= fix.trackMs;
      if (!isSuspect(fix)) {
        suspects = [];
        const isDropout = accepted && fix.trackMs - accepted.trackMs > STALE_AFTER_MS;
        beforeDropout = isDropout ? accepted : null;
        accepted = fix;
        return { fixes: [fix], jump: null };
      }
      if (fix.newBaseline) suspects = [];
      suspects.push(fix);
      return releaseSuspects(isShortStart() ? MIN_RUN_MS : QUARANTINE_MS);
    },

    /** Call at Stop. */
    flushFixes: () => releaseSuspects(MIN_RUN_MS),
    hasSuspects: () => suspects.length > 0,
  };
}
