/**
 * A running deadline is a time on the monotonic clock, so that changing the phone's clock neither
 * hastens nor delays it. That clock starts anew with the process: wall time bridges a restart.
 */

interface Clocks {
  nowMs(): number;
  monoMs(): number;
}

/** The wall time at which a running deadline falls due, which is the form to store. */
export const storeDeadline = (dueMonoMs: number, clock: Clocks): number =>
  Math.round(clock.nowMs() + dueMonoMs - clock.monoMs());

/** Sets a stored deadline running again. A clock put back cannot leave it over its length away. */
export const resumeDeadline = (dueWallMs: number, lengthMs: number, clock: Clocks): number =>
  clock.monoMs() + Math.min(lengthMs, dueWallMs - clock.nowMs());
