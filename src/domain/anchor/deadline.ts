/**
 * A running deadline is a time on the monotonic clock, so that setting the wall clock back cannot
 * delay it. That clock restarts with the process and stops in deep sleep; wall time covers both.
 */

interface Clocks {
  nowMs(): number;
  monoMs(): number;
}

/** Converts one deadline. `durationMs` is the furthest that it can lie ahead. */
export type DeadlineConverter = (dueMs: number, durationMs: number) => number;

/** Converts a monotonic deadline to wall time, which is the form to store. */
export const storeDeadline = (dueMonoMs: number, clock: Clocks): number =>
  Math.round(clock.nowMs() + dueMonoMs - clock.monoMs());

/** Converts a stored deadline to monotonic time, at most `durationMs` ahead. */
export const resumeDeadline = (dueWallMs: number, durationMs: number, clock: Clocks): number =>
  clock.monoMs() + Math.min(durationMs, dueWallMs - clock.nowMs());

/**
 * The time left until a deadline after wall time has jumped `sleptMs` ahead of the monotonic clock.
 * The jump may be a clock change, so it leaves `graceMs` for new input. A deadline that is already
 * within `graceMs` gets no more, so repeated short wake-ups cannot postpone it.
 */
export function getRemainingAfterSleepMs(
  remainingMs: number,
  sleptMs: number,
  graceMs: number,
): number {
  return remainingMs > graceMs ? Math.max(remainingMs - sleptMs, graceMs) : remainingMs - sleptMs;
}
