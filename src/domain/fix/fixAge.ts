const REQUIRED_DELIVERY_COUNT = 3;
const STREAM_GAP_MS = 60_000;
/** Wall time that advances this much more than monotonic time indicates deep sleep. */
const MIN_SLEEP_MS = 1000;

/**
 * Returns a function that gives the age of a delivery's newest fix.
 *
 * The first fixes are compared with wall time, so that a cached one is never shown as live. In a
 * continuous stream, the lowest lag so far counts as no delay, so that a phone whose clock is wrong
 * still has live instruments.
 */
export function createFixAge(): (fixMs: number, wallMs: number, monoMs: number) => number {
  let deliveryCount = 0;
  let minLagMs = Infinity;
  let previous = { wallMs: -Infinity, monoMs: 0 };

  return (fixMs, wallMs, monoMs) => {
    const wallStepMs = wallMs - previous.wallMs;
    const sleptMs = wallStepMs - (monoMs - previous.monoMs);
    // Lags from before a sleep are not comparable, because the monotonic clock stopped.
    if (wallStepMs > STREAM_GAP_MS || sleptMs >= MIN_SLEEP_MS) {
      deliveryCount = 0;
      minLagMs = Infinity;
    }
    const lagMs = monoMs - fixMs;
    deliveryCount += 1;
    minLagMs = Math.min(minLagMs, lagMs);
    previous = { wallMs, monoMs };

    const wallAgeMs = Math.max(0, wallMs - fixMs);
    if (deliveryCount < REQUIRED_DELIVERY_COUNT) return wallAgeMs;
    return Math.min(wallAgeMs, lagMs - minLagMs);
  };
}
