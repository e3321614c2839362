import * as z from 'zod/mini';

import { GOOD_ACCURACY_M, type FeedFix } from '../fix/fix';
import { distanceM } from '../geodesy';
import type { SwingCircle, WatchCause, WatchState } from './watch';

export const NO_FIX_AFTER_MS = 60_000;
export const RING_AGAIN_AFTER_MS = 120_000;

const FIXES_TO_BELIEVE = 3;
/** Fixes closer together than this share one error, so they count as one. */
const LEAST_SPACING_MS = 800;

/** Consecutive fixes on one side of the circle. */
const runSchema = z.object({
  side: z.enum(['inside', 'outside']),
  /** Stops at three. */
  count: z.int(),
  lastedMs: z.number(),
  /** The receiver's timestamp of the last fix counted. */
  countedAtMs: z.number(),
});

export const progressSchema = z.object({
  run: z.nullable(runSchema),
  /** From the anchor to the last fix that could be judged. */
  distM: z.nullable(z.number()),
  /** Deadline for the next fix that can be judged. */
  fixDueMs: z.number(),
  /** Deadline of the quiet that an acknowledgement buys. */
  quietUntilMs: z.number(),
});

type Run = z.infer<typeof runSchema>;

/** All that the rule knows of a running watch. Its deadlines are on the monotonic clock. */
export interface Vigil extends z.infer<typeof progressSchema> {
  state: Exclude<WatchState, 'idle'>;
  cause: WatchCause | null;
}

export interface Limits extends SwingCircle {
  /** How long the boat must stay outside, besides three fixes. */
  confirmS: number;
}

/** Null for a coarse fix whose error reaches both sides of the circle. */
export function sideOf(distM: number, accM: number | null, radiusM: number): Run['side'] | null {
  const doubtM = accM !== null && accM > GOOD_ACCURACY_M ? accM : 0;
  if (distM - doubtM > radiusM) return 'outside';
  return distM + doubtM <= radiusM ? 'inside' : null;
}

function extend(run: Run | null, side: Run['side'], timeMs: number): Run {
  if (run?.side !== side) return { side, count: 1, lastedMs: 0, countedAtMs: timeMs };
  const stepMs = timeMs - run.countedAtMs;
  if (Math.abs(stepMs) < LEAST_SPACING_MS) return run;
  const clockJumped = stepMs < 0 || stepMs > NO_FIX_AFTER_MS;
  return {
    side,
    count: Math.min(FIXES_TO_BELIEVE, run.count + 1),
    lastedMs: run.lastedMs + (clockJumped ? LEAST_SPACING_MS : stepMs),
    countedAtMs: timeMs,
  };
}

const isSure = (run: Run | null, side: Run['side'], forMs = 0) =>
  run?.side === side && run.count >= FIXES_TO_BELIEVE && run.lastedMs >= forMs;

function ring(vigil: Vigil, cause: WatchCause): Vigil {
  // Fixes from before a loss of GPS do not vouch for where the boat is after it.
  const run = vigil.run?.side === 'inside' ? null : vigil.run;
  return { ...vigil, state: 'alarm', cause, run };
}

const rearmIfInside = (vigil: Vigil): Vigil =>
  vigil.state === 'acknowledged' && isSure(vigil.run, 'inside')
    ? { ...vigil, state: 'armed', cause: null }
    : vigil;

export const beginVigil = (monoMs: number): Vigil => ({
  state: 'armed',
  cause: null,
  run: null,
  distM: null,
  fixDueMs: monoMs + NO_FIX_AFTER_MS,
  quietUntilMs: monoMs,
});

export function afterFix(previous: Vigil, limits: Limits, fix: FeedFix): Vigil {
  const distM = distanceM(limits, fix);
  const side = sideOf(distM, fix.accM, limits.radiusM);
  if (!side) return previous;

  // With timers stopped, `fixDueMs` can pass between two fixes without a tick.
  const vigil = fix.monoMs > previous.fixDueMs ? afterTick(previous, fix.monoMs) : previous;
  const run = extend(vigil.run, side, fix.timeMs);
  const fixDueMs = Math.max(vigil.fixDueMs, fix.monoMs + NO_FIX_AFTER_MS);
  const next = { ...vigil, run, distM, fixDueMs };
  if (vigil.cause !== 'dragging' && isSure(run, 'outside', limits.confirmS * 1000)) {
    return ring(next, 'dragging');
  }
  // These may be old fixes in a late batch, so only a tick can tell that GPS is back.
  return vigil.cause === 'dragging' ? rearmIfInside(next) : next;
}

/** Compares the deadlines with the clock. Calling it more often, or less, changes nothing else. */
export function afterTick(vigil: Vigil, monoMs: number): Vigil {
  const { state, cause, run } = vigil;
  if (state === 'alarm') return vigil;

  const hushed = monoMs < vigil.quietUntilMs ? cause : null;
  if (monoMs >= vigil.fixDueMs) return hushed === 'no-fix' ? vigil : ring(vigil, 'no-fix');
  const stillOutside = cause === 'dragging' && run?.side === 'outside';
  return stillOutside && !hushed ? ring(vigil, 'dragging') : rearmIfInside(vigil);
}

export const afterAcknowledge = (vigil: Vigil, monoMs: number): Vigil =>
  vigil.state === 'alarm'
    ? { ...vigil, state: 'acknowledged', quietUntilMs: monoMs + RING_AGAIN_AFTER_MS }
    : vigil;

/** Fixes that were judged against the old circle say nothing about the new one. */
export const afterNewCircle = (vigil: Vigil): Vigil => ({ ...vigil, run: null });
