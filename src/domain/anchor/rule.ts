import * as z from 'zod/mini';

import type { FeedFix } from '../fix/fix';
import { distanceM } from '../geodesy';
import type { DeadlineConverter } from './deadline';
import type { WatchCause, WatchState } from './watch';
import { getZone, type SwingArea } from './zone';

export const NO_FIX_TIMEOUT_MS = 60_000;
export const SNOOZE_MS = 120_000;

export const REQUIRED_CONSECUTIVE_FIXES = 3;
/** Fixes closer together than this share one error, so they count as one. */
const MIN_FIX_SPACING_MS = 800;

/** Consecutive fixes on one side of the circle. The keep-out sector counts as outside. */
const runSchema = z.object({
  side: z.enum(['inside', 'outside']),
  /** Capped at `REQUIRED_CONSECUTIVE_FIXES`. */
  count: z.int(),
  lastedMs: z.number(),
  /** The receiver's timestamp of the last fix counted. */
  countedAtMs: z.number(),
});

export const checkpointSchema = z.object({
  run: z.nullable(runSchema),
  /** The run with the sector ignored. It exists from a sector alarm until the boat leaves the circle. */
  circleRun: z.optional(runSchema),
  /** From the anchor to the last usable fix. */
  distM: z.nullable(z.number()),
  /** Deadline for the next usable fix. */
  fixDueMs: z.number(),
  /** Time until which an acknowledged alarm stays silent. */
  quietUntilMs: z.number(),
});

type Run = z.infer<typeof runSchema>;

/** The state of a running watch. Its deadlines are on the monotonic clock. */
export interface AnchorAlarmState extends z.infer<typeof checkpointSchema> {
  state: Exclude<WatchState, 'idle'>;
  cause: WatchCause | null;
}

export interface Limits extends SwingArea {
  /** How long the boat must stay outside, in addition to three fixes. */
  confirmS: number;
}

/** How much of the time between two fixes counts toward `confirmMs`. */
function getConfirmedStepMs(stepMs: number, confirmMs: number): number {
  // One long step may be a clock change. Two are deep sleep, and together complete `confirmMs`.
  if (stepMs > NO_FIX_TIMEOUT_MS) return confirmMs / 2;
  // `stepMs` is negative after the receiver's clock is set back.
  return Math.max(MIN_FIX_SPACING_MS, stepMs);
}

const createRun = (side: Run['side'], timeMs: number): Run => ({
  side,
  count: 1,
  lastedMs: 0,
  countedAtMs: timeMs,
});

function extendRun(run: Run | null, side: Run['side'], timeMs: number, confirmMs: number): Run {
  if (run?.side !== side) return createRun(side, timeMs);
  const stepMs = timeMs - run.countedAtMs;
  if (Math.abs(stepMs) < MIN_FIX_SPACING_MS) return run;
  return {
    side,
    count: Math.min(REQUIRED_CONSECUTIVE_FIXES, run.count + 1),
    lastedMs: run.lastedMs + getConfirmedStepMs(stepMs, confirmMs),
    countedAtMs: timeMs,
  };
}

export const isRunConfirmed = (run: Run | null, side: Run['side'], minDurationMs = 0) =>
  run?.side === side && run.count >= REQUIRED_CONSECUTIVE_FIXES && run.lastedMs >= minDurationMs;

function raiseAlarm(current: AnchorAlarmState, cause: WatchCause): AnchorAlarmState {
  // Fixes inside the circle from before a GPS loss must not count toward re-arming after it.
  const run = current.run?.side === 'inside' ? null : current.run;
  return { ...current, state: 'alarm', cause, run };
}

const rearmIfInside = (current: AnchorAlarmState): AnchorAlarmState =>
  current.state === 'acknowledged' && isRunConfirmed(current.run, 'inside')
    ? { ...current, state: 'armed', cause: null, circleRun: undefined }
    : current;

export const createArmedState = (monoMs: number): AnchorAlarmState => ({
  state: 'armed',
  cause: null,
  run: null,
  distM: null,
  fixDueMs: monoMs + NO_FIX_TIMEOUT_MS,
  quietUntilMs: monoMs,
});

/**
 * After a restart, a deferred batch repeats fixes that the previous process has evaluated. A fix
 * must be older on both clocks, since one clock alone may have been changed.
 */
const isAlreadyEvaluated = ({ run, fixDueMs }: AnchorAlarmState, fix: FeedFix) =>
  run !== null && fix.timeMs < run.countedAtMs && fix.monoMs < fixDueMs - NO_FIX_TIMEOUT_MS;

export function applyFix(
  previous: AnchorAlarmState,
  limits: Limits,
  fix: FeedFix,
): AnchorAlarmState {
  const zone = getZone(limits, fix);
  if (!zone || isAlreadyEvaluated(previous, fix)) return previous;
  const side = zone === 'inside' ? 'inside' : 'outside';
  const distM = distanceM(limits, fix);

  // With timers stopped, `fixDueMs` can pass between two fixes without a tick.
  const current = fix.monoMs > previous.fixDueMs ? applyTick(previous, fix.monoMs) : previous;
  const confirmMs = limits.confirmS * 1000;
  const run = extendRun(current.run, side, fix.timeMs, confirmMs);
  const fixDueMs = Math.max(current.fixDueMs, fix.monoMs + NO_FIX_TIMEOUT_MS);
  const next = { ...current, run, distM, fixDueMs };
  if (current.cause !== 'dragging') {
    // These may be old fixes in a late batch, so only a tick can tell that GPS is back.
    if (!isRunConfirmed(run, 'outside', confirmMs)) return next;
    const circleRun = zone === 'sector' ? createRun('inside', fix.timeMs) : undefined;
    return raiseAlarm({ ...next, circleRun }, 'dragging');
  }
  if (!current.circleRun) return rearmIfInside(next);

  // Leaving the circle is a new alarm, which acknowledging the sector's must not delay.
  const circleSide = zone === 'outside' ? 'outside' : 'inside';
  const circleRun = extendRun(current.circleRun, circleSide, fix.timeMs, confirmMs);
  return isRunConfirmed(circleRun, 'outside', confirmMs)
    ? raiseAlarm({ ...next, circleRun: undefined }, 'dragging')
    : rearmIfInside({ ...next, circleRun });
}

/** Compares the deadlines with `monoMs`. The result does not depend on how often it is called. */
export function applyTick(current: AnchorAlarmState, monoMs: number): AnchorAlarmState {
  const { state, cause, run } = current;
  if (state === 'alarm') return current;

  const snoozedCause = monoMs < current.quietUntilMs ? cause : null;
  if (monoMs >= current.fixDueMs) {
    return snoozedCause === 'no-fix' ? current : raiseAlarm(current, 'no-fix');
  }
  const isStillOutside = cause === 'dragging' && run?.side === 'outside';
  return isStillOutside && !snoozedCause ? raiseAlarm(current, 'dragging') : rearmIfInside(current);
}

export const applyAcknowledge = (current: AnchorAlarmState, monoMs: number): AnchorAlarmState =>
  current.state === 'alarm'
    ? { ...current, state: 'acknowledged', quietUntilMs: monoMs + SNOOZE_MS }
    : current;

/** Discards the run, whose fixes were compared with the old circle. */
export const applyCircleChange = (current: AnchorAlarmState): AnchorAlarmState => ({
  ...current,
  run: null,
});

export const convertDeadlines = (
  current: AnchorAlarmState,
  convert: DeadlineConverter,
): AnchorAlarmState => ({
  ...current,
  fixDueMs: convert(current.fixDueMs, NO_FIX_TIMEOUT_MS),
  quietUntilMs: convert(current.quietUntilMs, SNOOZE_MS),
});
