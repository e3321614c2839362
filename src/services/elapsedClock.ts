import type { ClockPort } from '../ports/clock';

/** A smaller difference between the two clocks is rounding, and accumulates until it is larger. */
const MIN_JUMP_MS = 1000;

/**
 * Measures time including deep sleep, during which the monotonic clock stops while wall time runs.
 * A clock that is set forward cannot be told from sleep, and counts as sleep.
 */
export function createElapsedClock(clock: ClockPort) {
  let wallOffsetMs = clock.nowMs() - clock.monoMs();
  let sleptMs = 0;

  function getSleptMs(): number {
    const jumpMs = clock.nowMs() - clock.monoMs() - wallOffsetMs;
    if (Math.abs(jumpMs) >= MIN_JUMP_MS) {
      wallOffsetMs += jumpMs;
      sleptMs += Math.max(0, jumpMs);
    }
    return sleptMs;
  }

  return {
    /** The sum of all forward jumps of wall time against the monotonic clock. */
    getSleptMs,
    /** Returns a function that gives the sleep since its previous call, or since its creation. */
    createSleepCounter(): () => number {
      let countedMs = getSleptMs();
      return () => {
        const previousMs = countedMs;
        countedMs = getSleptMs();
        return countedMs - previousMs;
      };
    },
    /** Never goes back and never understates an interval. Its origin is arbitrary. */
    getElapsedMs: (): number => clock.monoMs() + getSleptMs(),
  };
}
